import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { ROOT } from '../../bin/launcher/places.mjs';
import embedded from '../../vitest.config.ts';

/** These start no server, so the engines make no difference to them. */
const WITHOUT_STORAGE = [
  'apps/server/src/features/{reading,rendering}/**',
  'apps/server/src/cli/render.test.ts',
];

/** These are about a data folder. `commands.cluster.ts` has their like for a cluster. */
const EMBEDDED_ONLY = ['apps/server/src/features/backup/**', 'apps/server/src/cli/backup.test.ts'];

export default defineConfig({
  root: ROOT,
  test: {
    ...embedded.test,
    include: ['tests/cluster/*.cluster.ts', 'apps/server/**/*.test.ts'],
    exclude: ['**/node_modules/**', ...WITHOUT_STORAGE, ...EMBEDDED_ONLY],
    globalSetup: 'tests/cluster/set-up.ts',
    // Each has servers, and all share one PostgreSQL's connections.
    maxWorkers: Math.min(6, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
