import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { restoreBackup } from '../features/backup/restore-backup.ts';
import { writeBackup } from '../features/backup/write-backup.ts';
import { tempFolder } from './temp-folder.ts';
import type { TestServer } from './test-server.ts';

/** Takes a backup now. The returned function takes the server back to it, at the same address. */
export async function backUp(server: TestServer): Promise<() => Promise<void>> {
  const file = join(await tempFolder(), 'backup');
  await writeBackup(server.dataDir, file);
  return async () => {
    await server.stop();
    await rm(server.dataDir, { recursive: true });
    await restoreBackup(file, server.dataDir, { keepSignIns: true });
    await server.start();
  };
}
