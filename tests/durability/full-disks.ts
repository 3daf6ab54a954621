import { Random } from '@pegbar/model/testing';
import { startTestServer } from '@pegbar/server/testing';
import { createServerApi, ProblemError } from '@pegbar/sync';
import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  failFileStep,
  FILE_STEPS,
  fillDatabase,
  type Fault,
} from '../../apps/server/src/testing/disk-faults.ts';
import { now } from './ledger.ts';
import { verifyFolder, verifyServer } from './verify.ts';
import { startWorkload } from './workload.ts';

export const FAULTS: readonly Fault[] = [
  ...FILE_STEPS.slice(0, 3),
  'database',
  ...FILE_STEPS.slice(3),
  'database',
];

/** Fills the disk under writes and frees it again, with no restart. Throws at the first finding. */
export async function proveFullDisks(seed: number, rounds: number) {
  const random = new Random(seed);
  const server = await startTestServer({ PEGBAR_LOG_LEVEL: 'silent' });
  let isFull = false;
  try {
    const { token } = await server.signIn('artist@example.com');
    const api = createServerApi({ address: server.address, token, fetch });
    const isRefusal = (error: unknown) =>
      isFull && error instanceof ProblemError && error.problem.status === 507;
    const workload = await startWorkload(api, seed, isRefusal);
    const refusals: Partial<Record<Fault, number>> = {};
    for (let round = 0; round < rounds; round++) {
      await workload.run(random.integer(8, 30));
      const [fault, before] = [FAULTS[round % FAULTS.length]!, workload.failures()];
      isFull = true;
      const free =
        fault === 'database'
          ? await fillDatabase(server.services.database)
          : failFileStep(server.dataDir, fault);
      try {
        for (let tries = 0; workload.failures() === before; tries++) {
          assert.ok(tries < 1_000, `Nothing was refused at the step "${fault}".`);
          await workload.run(10);
        }
        await workload.pause();
        // All of this only reads, which a full disk must not stop.
        await workload.verifyLatest();
        await verifyFolder(server.dataDir);
        assert.deepEqual(
          await readdir(join(server.dataDir, '.incoming')),
          [],
          'A half-written file was left.',
        );
      } finally {
        await free();
      }
      isFull = false;
      refusals[fault] = (refusals[fault] ?? 0) + workload.failures() - before;
      workload.resume();
    }
    await workload.end();
    await verifyServer(api, workload.ledger, now());
    await verifyFolder(server.dataDir);
    return { rounds, acknowledged: workload.ledger.acknowledged, refusals };
  } finally {
    await server.close();
  }
}
