import { defineConfig } from '@playwright/test';
import { WINDOW_SIZE } from '../../desktop/host/shell';
import { chromiumPath } from '../../scripts/chromium';

export default defineConfig({
  // The *.test.ts files beside these are Jest's.
  testMatch: '*.spec.ts',
  globalSetup: './support/build.ts',
  outputDir: '../../test-results/desktop',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: WINDOW_SIZE,
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: chromiumPath(),
      // As in the Electron window.
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
});
