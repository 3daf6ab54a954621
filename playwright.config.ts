import { defineConfig } from '@playwright/test';
import { findChromium } from './bin/tasks/chromium.mjs';

/** WebGL without a GPU. `--enable-gpu` takes the paths, colour handling included, that a real one would. */
const SOFTWARE_WEBGL = [
  '--use-gl=angle',
  '--use-angle=swiftshader',
  '--enable-gpu',
  '--ignore-gpu-blocklist',
];

/** The browser talks to the test's server and to nothing else. */
const NO_BACKGROUND_TRAFFIC = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.spec.ts',
  outputDir: 'test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  fullyParallel: true,
  // Drawing in software is slow, and a test that passes never waits this long.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // An 11-inch tablet, held in landscape.
    viewport: { width: 1194, height: 834 },
    hasTouch: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(process.env),
      args: [...SOFTWARE_WEBGL, ...NO_BACKGROUND_TRAFFIC],
    },
  },
});
