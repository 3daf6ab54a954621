import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprint, readStamp } from './fingerprint.mjs';
import { onceAcrossProcesses } from './lock.mjs';
import { runQuietly } from './processes.mjs';
import { withProgress } from './report.mjs';

const SOURCES = ['package-lock.json', 'apps/studio', 'packages'];
const NOT_SOURCES = new RegExp(
  [
    String.raw`/(\.[^/]+|node_modules|testing|[^/]+\.test\.tsx?)$`,
    String.raw`^apps/studio/(dist|ios|android|tests|expo-env\.d\.ts|public/canvaskit\.wasm)$`,
  ].join('|'),
);
const STAMP = '.sources';

/** Builds apps/studio/dist if it is missing or its sources have changed. A failed build leaves the old one. */
export async function ensureWebApp(root, toolchain) {
  const studio = join(root, 'apps/studio');
  const [dist, draft] = [join(studio, 'dist'), join(studio, '.expo/web-draft')];
  const wanted = fingerprint(root, SOURCES, NOT_SOURCES);

  const isBuilt = () => readStamp(join(dist, STAMP)) === wanted;
  await onceAcrossProcesses(`${draft}.lock`, isBuilt, () =>
    withProgress('Building the web app', async () => {
      rmSync(draft, { recursive: true, force: true });
      await runQuietly(
        toolchain.npm('run', 'build:web', '--', '--output-dir', draft),
        'The web app could not be built; the reason is above.',
        // This build talks to whichever server serves it.
        { cwd: studio, env: { EXPO_PUBLIC_SERVER_URL: undefined } },
      );
      writeFileSync(join(draft, STAMP), wanted);
      rmSync(join(dist, STAMP), { force: true });
      rmSync(dist, { recursive: true, force: true });
      renameSync(draft, dist);
    }),
  );
}
