import { defineConfig } from '@playwright/test';
import which from 'which';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ||
  BROWSERS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'out/journeys',
  globalSetup: './e2e/support/exportPreview.ts',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: { executablePath: executablePath ?? undefined },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
});
