import { mkdir, readdir, rename, rm, rmdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../../platform/errors.ts';
import { flushFolder } from '../../platform/file-store.ts';
import { RESTORING_NAME, refuseUnfinishedRestore } from '../../platform/storage.ts';
import { flushFoldersIn } from './unpacked-files.ts';

/** What a system leaves in a new volume or folder. */
const NO_ONES = ['lost+found', '.DS_Store'];

async function requireEmpty(dataDir: string): Promise<void> {
  if ((await readdir(dataDir)).every((name) => name === RESTORING_NAME || NO_ONES.includes(name))) return;
  throw new OperatorError(`${dataDir} is not empty; move it aside, or name an empty folder with --data.`);
}

async function removeMadeFolders(folder: string, firstMade: string): Promise<void> {
  await rmdir(folder);
  if (folder.length > firstMade.length) await removeMadeFolders(dirname(folder), firstMade);
}

/**
 * Moves what `fill` wrote into an empty or new `dataDir`, or else leaves it as it was. The staging folder lies inside,
 * since a data folder is often a volume of its own. No command opens the data while it is there, so its removal commits.
 */
export async function fillEmptyFolder<Result>(
  dataDir: string,
  fill: (staging: string) => Promise<Result>,
): Promise<Result> {
  refuseUnfinishedRestore(dataDir);
  const staging = join(dataDir, RESTORING_NAME);
  const firstMade = await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await requireEmpty(dataDir);
  // Of two restores that race, this fails for one.
  await mkdir(staging, { mode: 0o700 });
  const moved: string[] = [];
  try {
    const result = await fill(staging);
    await flushFoldersIn(staging);
    await requireEmpty(dataDir);
    for (const name of await readdir(staging)) {
      await rename(join(staging, name), join(dataDir, name));
      moved.push(join(dataDir, name));
    }
    await flushFolder(dataDir);
    await rmdir(staging);
    await flushFolder(dataDir);
    if (firstMade) await flushFolder(dirname(firstMade));
    return result;
  } catch (error) {
    for (const path of [...moved, staging]) await rm(path, { recursive: true, force: true });
    if (firstMade) await removeMadeFolders(dataDir, firstMade).catch(() => undefined);
    throw error;
  }
}
