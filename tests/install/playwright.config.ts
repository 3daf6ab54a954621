import { defineConfig } from '@playwright/test';
import browserTests from '../../playwright.config.ts';

export default defineConfig(browserTests, {
  testDir: '.',
  outputDir: '../../test-results',
  // An install from git fetches the whole toolchain, and builds the app with it.
  timeout: 20 * 60_000,
  // That build would starve a browser beside it, and two packs would write one folder.
  workers: 1,
  // The proxy's certificate is from an authority of its own.
  use: {
    ignoreHTTPSErrors: true,
    launchOptions: {
      ...browserTests.use!.launchOptions,
      args: [...browserTests.use!.launchOptions!.args!, '--ignore-certificate-errors'],
    },
  },
});
