import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Builds the dev entry for the browser. */
export default function exportPreview(): void {
  const expo = require.resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    // On two cores, Metro would use one.
    [expo, 'export', '--platform=web', '--no-minify', '--max-workers=2'],
    {
      cwd: 'dev',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    }
  );
}
