import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { restoreBackup } from '../features/backup/restore-backup.ts';
import { writeBackup } from '../features/backup/write-backup.ts';
import { emptyDatabase } from './cluster-place.ts';
import { tempFolder } from './temp-folder.ts';
import type { TestServer } from './test-server.ts';

/** Takes a backup now. The returned function takes the server back to it, at the same address. */
export async function backUp(server: TestServer): Promise<() => Promise<void>> {
  const file = join(await tempFolder(), 'backup');
  const { dataDir, cluster } = server.services.settings;
  await writeBackup(cluster ?? dataDir, file);
  return async () => {
    if (cluster) for (const folder of ['films', 'users']) await server.services.files.removeFolder(folder);
    await server.stop();
    await rm(dataDir, { recursive: true });
    if (cluster) {
      const { restoreToCluster } = await import('../features/move/restore-to-cluster.ts');
      await emptyDatabase(cluster.databaseUrl);
      await restoreToCluster(file, { dataDir, cluster }, { keepSignIns: true });
    } else await restoreBackup(file, dataDir, { keepSignIns: true });
    await server.start();
  };
}
