import { Random } from '@pegbar/model/testing';
import { createServerApi, UnreachableError } from '@pegbar/sync';
import { once } from 'node:events';
import { watch } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ServerProcess } from '../browser/support/server-process.ts';
import { now } from './ledger.ts';
import { pegbar } from './pegbar-command.ts';
import { verifyFolder, verifyServer } from './verify.ts';
import { startWorkload } from './workload.ts';

/** Any moment, or one at which the server has just written to its log or begun a file: the narrow ones matter most. */
async function badMoment(random: Random, dataFolder: string): Promise<void> {
  const watched = random.pick([undefined, 'pegbar.sqlite-wal', '.incoming']);
  await sleep(random.integer(0, 10));
  if (!watched) return;
  const watcher = watch(join(dataFolder, watched));
  await Promise.race([once(watcher, 'change'), sleep(1_000, undefined, { ref: false })]);
  watcher.close();
}

/** Kills the real server under writes, again and again on one data folder. Throws at the first finding. */
export async function proveKills(seed: number, kills: number, onKill: () => void = () => undefined) {
  const random = new Random(seed);
  const server = await ServerProcess.create();
  try {
    await server.start();
    const api = createServerApi({
      address: server.url,
      token: await server.token('artist@example.com'),
      fetch,
    });
    const workload = await startWorkload(api, seed, (error) => error instanceof UnreachableError);
    let storedUnanswered = 0;
    for (let kill = 0; kill < kills; kill++) {
      await workload.run(random.integer(10, 90));
      await badMoment(random, server.dataFolder);
      await server.stop('SIGKILL');
      await workload.pause();
      // Whichever opens the database first has to recover it, so both take turns.
      const checksFirst = random.chance(0.3);
      if (checksFirst) await verifyFolder(server.dataFolder);
      await server.start();
      if (!checksFirst) await verifyFolder(server.dataFolder);
      storedUnanswered += await workload.verifyLatest();
      onKill();
      workload.resume();
    }
    await workload.end();
    await verifyServer(api, workload.ledger, now());
    return {
      kills,
      acknowledged: workload.ledger.acknowledged,
      requestsCutOff: workload.failures(),
      batchesStoredButUnanswered: storedUnanswered,
      check: await pegbar('check', '--data', server.dataFolder),
    };
  } finally {
    await server.dispose();
  }
}
