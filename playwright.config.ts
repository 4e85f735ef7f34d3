import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/serveBuilds.ts',
  outputDir: 'test-results/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: '75%',
  timeout: 90_000,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['notifications'],
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromiumPath() },
  },
});
