import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium } from './bin/tasks/chromium.mjs';

/** WebGL without a GPU. The rest of the page is drawn by the browser's own software path, which is much quicker. */
const SOFTWARE_WEBGL = [
  '--use-gl=angle',
  '--use-angle=swiftshader',
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--disable-gpu-compositing',
  '--disable-gpu-rasterization',
];

/** The browser talks to the test's server and to nothing else. */
const NO_BACKGROUND_TRAFFIC = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

/** `http://studio.test` is the test's server as a tablet on the network sees it: not a secure page. */
const LAN_HOST = ['--host-resolver-rules=MAP studio.test 127.0.0.1', '--no-proxy-server'];

export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.spec.ts',
  outputDir: 'test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  fullyParallel: true,
  // Software GL takes more than one core, so a larger machine gains little from more than a few.
  workers: Math.min(3, availableParallelism()),
  // Drawing in software is slow, and a test that passes never waits this long.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // An 11-inch tablet, held in landscape.
    viewport: { width: 1194, height: 834 },
    hasTouch: true,
    // Each test has a new browser, which would store the whole app. Those about the worker allow it.
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(process.env),
      args: [...SOFTWARE_WEBGL, ...NO_BACKGROUND_TRAFFIC, ...LAN_HOST],
    },
  },
});
