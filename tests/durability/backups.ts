import { createServerApi } from '@pegbar/sync';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { restoreBackup } from '../../apps/server/src/features/backup/restore-backup.ts';
import { readSettings } from '../../apps/server/src/platform/settings/settings.ts';
import { startServer } from '../../apps/server/src/server.ts';
import { startTestServer } from '@pegbar/server/testing';
import { moment, type Ledger, type Period } from './ledger.ts';
import { pegbar } from './pegbar-command.ts';
import { verifyFolder, verifyServer } from './verify.ts';
import { startWorkload } from './workload.ts';

async function verifyRestored(file: string, data: string, token: string, ledger: Ledger, period: Period) {
  const { files } = await restoreBackup(file, data, { keepSignIns: true });
  await verifyFolder(data);
  const quiet = () => undefined;
  const server = await startServer(readSettings({}, { port: '0', data }), {
    print: quiet,
    log: quiet,
    clock: Date.now,
  });
  try {
    await verifyServer(
      createServerApi({ address: `http://127.0.0.1:${server.port}`, token, fetch }),
      ledger,
      period,
    );
    return files;
  } finally {
    await server.stop();
  }
}

/** Runs `pegbar backup` beside writes and deletes, then restores its file and serves it. Throws at the first finding. */
export async function proveBackups(seed: number, backups: number) {
  const server = await startTestServer();
  const scratch = await mkdtemp(join(tmpdir(), 'pegbar-test-'));
  try {
    const { token } = await server.signIn('artist@example.com');
    const api = createServerApi({ address: server.address, token, fetch });
    const workload = await startWorkload(api, seed, () => false);
    const { ledger } = workload;
    const [file, restored] = [join(scratch, 'backup.tar'), join(scratch, 'restored')];
    let [filesRestored, deletesMeanwhile] = [0, 0];
    for (let backup = 0; backup < backups; backup++) {
      await workload.run(60);
      // Beside a busy server, too, the check must raise no false alarm.
      await verifyFolder(server.dataDir);
      const [from, deletesBefore] = [moment(), ledger.acknowledged.deletes ?? 0];
      await pegbar('backup', file, '--replace', '--data', server.dataDir);
      const period = { from, to: moment() };
      deletesMeanwhile += (ledger.acknowledged.deletes ?? 0) - deletesBefore;
      await workload.pause();
      filesRestored += await verifyRestored(file, restored, token, ledger, period);
      await rm(restored, { recursive: true });
      workload.resume();
    }
    await workload.end();
    return { backups, acknowledged: ledger.acknowledged, deletesMeanwhile, filesRestored };
  } finally {
    await server.close();
    await rm(scratch, { recursive: true, force: true });
  }
}
