import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,bin,tests}/**/*.test.{ts,mjs}'],
    // Files share a worker's modules, so that Skia and the server load once.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
