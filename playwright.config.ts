import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/server/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/journeys',
  globalSetup: './dev/server/exportPreview.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // A page lives for seconds, so a software GPU and optimizing compilers only cost time.
      args: ['--disable-gpu', '--js-flags=--max-opt=1 --no-flush-bytecode'],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
