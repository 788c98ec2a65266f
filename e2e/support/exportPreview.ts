import type { FullConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Builds the dev entry for the browser, once for all journeys. */
export default function exportPreview({ projects }: FullConfig) {
  if (!projects[0].use.launchOptions?.executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  }
  const expo = require.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [
      expo,
      'export',
      '--platform',
      'web',
      '--no-minify',
      '--output-dir',
      PREVIEW_DIRECTORY,
    ],
    {
      cwd: 'dev',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}
