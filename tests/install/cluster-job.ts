import { expect } from '@playwright/test';
import { startEngines } from '../cluster/engines/start-engines.ts';
import { startWorkerProcess } from '../cluster/support/worker-process.ts';
import type { Installation } from './installation.ts';
import { ARTIST } from './main-job.ts';

const until = (end: () => Promise<unknown>) => ({ [Symbol.asyncDispose]: () => end().then(() => undefined) });

/** Moves a stopped studio, and has a worker export its film of several shots. That runs each engine's bundled client. */
export async function growIntoCluster(installed: Installation, dataFolder: string, filmId: string) {
  const token = await installed.pegbar(['token', ARTIST, '--data', dataFolder]);
  const { env, close } = await startEngines({ flushes: false });
  await using _engines = until(close);

  expect(await installed.pegbar(['move', '--data', dataFolder], env)).toContain('Moved and verified');
  const server = await installed.serve({ ...env, PEGBAR_SERVERS_RENDER: 'off' });
  await using _server = until(() => server.stop());
  const worker = await startWorkerProcess(env, installed.command);
  await using _worker = until(() => worker.stop('SIGTERM'));
  expect(await (await fetch(`${server.url}/ready`)).json()).toEqual({ status: 'ok' });

  const asArtist = { PEGBAR_URL: server.url, PEGBAR_TOKEN: token };
  await installed.pegbar(['export', '--film', filmId, '--out', 'moved.mp4'], asArtist);
  expect(worker.log()).toContain('A shot was taken.');
  expect(await installed.pegbar(['check'], env)).toContain('no problems');
}
