import { mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { prepareIncoming } from '../../platform/file-store.ts';
import type { ClusterSettings } from '../../platform/settings/cluster-settings.ts';
import { restoreBackup, type RestoreOptions } from '../backup/restore-backup.ts';
import { moveToCluster } from './move-to-cluster.ts';

/** Restores into a scratch folder within `dataDir`, and moves that. */
export async function restoreToCluster(
  file: string,
  { dataDir, cluster }: { dataDir: string; cluster: ClusterSettings },
  options: RestoreOptions,
): ReturnType<typeof restoreBackup> {
  const scratch = await mkdtemp(join(await prepareIncoming(dataDir), 'restore-'));
  try {
    const restored = await restoreBackup(file, scratch, options);
    // The restore has named the files that the backup lacks.
    await moveToCluster(scratch, cluster, { ...options, onDamaged: () => undefined });
    return restored;
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
