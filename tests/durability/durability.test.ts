import { startTestServer } from '@pegbar/server/testing';
import { createServerApi } from '@pegbar/sync';
import { cp, rm } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../apps/server/src/testing/temp-folder.ts';
import { proveBackups } from './backups.ts';
import { FAULTS, proveFullDisks } from './full-disks.ts';
import { proveKills } from './kills.ts';
import { startWorkload } from './workload.ts';

// Each proof throws at its first finding. What is asserted here shows that it met what it is about.

const PATIENCE_MS = 120_000;

test(
  'a server that is killed under writes loses nothing acknowledged, and takes nothing twice',
  async () => {
    const { requestsCutOff, check } = await proveKills(1, 2);
    expect(requestsCutOff).toBeGreaterThan(0);
    expect(check).toContain('no problems');
  },
  PATIENCE_MS,
);

test(
  'a full disk refuses writes whole at any step, and saving goes on once there is room',
  async () => {
    const { refusals } = await proveFullDisks(2, FAULTS.length - 1);
    expect(new Set(Object.keys(refusals))).toEqual(new Set(FAULTS));
  },
  PATIENCE_MS,
);

test(
  'a backup taken under writes restores to a state that the server had meanwhile',
  async () => {
    expect((await proveBackups(3, 1)).filesRestored).toBeGreaterThan(0);
  },
  PATIENCE_MS,
);

test('the proofs notice a server that has lost acknowledged work', async () => {
  const [server, earlier] = [await startTestServer(), await tempFolder()];
  onTestFinished(() => server.close());
  const { token } = await server.signIn('artist@example.com');
  const workload = await startWorkload(
    createServerApi({ address: server.address, token, fetch }),
    4,
    () => false,
  );
  async function afterMoreWork(change: () => Promise<void>): Promise<void> {
    workload.resume();
    await workload.run(30);
    await workload.pause();
    await workload.verifyLatest();
    await server.stop();
    await change();
    await server.start();
  }

  await afterMoreWork(() => cp(server.dataDir, earlier, { recursive: true }));
  await afterMoreWork(async () => {
    await rm(server.dataDir, { recursive: true });
    await cp(earlier, server.dataDir, { recursive: true });
  });
  for (const film of workload.ledger.films) workload.ledger.touched.add(film);
  await expect(workload.verifyLatest()).rejects.toThrow(/has lost|is missing|has come back/);
});
