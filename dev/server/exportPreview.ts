import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Builds the dev entry for the browser. */
export default function exportPreview(): void {
  const expo = require.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--no-minify'],
    {
      cwd: 'dev',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}
