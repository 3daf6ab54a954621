import { join } from 'node:path';
import type { Database } from '../../platform/database/database.ts';
import { migrate } from '../../platform/database/migrate.ts';
import { brokenPages, migrationsIn } from '../../platform/database/sqlite-file.ts';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { isFileKey } from '../../platform/file-store.ts';
import { DATABASE_NAME, explainStorageError } from '../../platform/storage.ts';
import { DATABASE_ENTRY, leftOutEntry } from './archive-format.ts';
import { ArchiveDamage, cutShort, readArchive, requireWholeEnd, type Archive } from './archive-reader.ts';
import { fillEmptyFolder } from './empty-folder.ts';
import { startAfresh } from './start-afresh.ts';
import { storedFiles, type Watcher } from './stored-files.ts';
import { UnpackedFiles } from './unpacked-files.ts';

export interface RestoreOptions extends Watcher {
  /** Safe only if nobody has signed out or used an invitation since the backup. */
  readonly keepSignIns?: boolean | undefined;
  readonly onLeftOut?: (key: string) => void;
}

/** An archive can bring only the entries that its database records, so it cannot choose a path of its own. */
async function nextNamed(archive: Archive, ...names: string[]) {
  const entry = await archive.next();
  if (!entry) throw cutShort();
  if (names.includes(entry.path)) return entry;
  throw new ArchiveDamage(`it holds ${JSON.stringify(entry.path)} where ${JSON.stringify(names[0])} belongs`);
}

async function unpackFiles(
  archive: Archive,
  database: Database,
  unpacked: UnpackedFiles,
  options: RestoreOptions,
): Promise<number> {
  let files = 0;
  for await (const file of storedFiles(database, options)) {
    const entry = await nextNamed(archive, file.key, leftOutEntry(file.key));
    if (entry.path !== file.key) {
      options.onLeftOut?.(file.key);
      continue;
    }
    if (!isFileKey(file.key)) throw new ArchiveDamage(`${JSON.stringify(file.key)} is not a file's key`);
    await unpacked.add(entry, file);
    files++;
  }
  const extra = await archive.next();
  if (extra) throw new ArchiveDamage(`it holds ${JSON.stringify(extra.path)}, which is no part of a backup`);
  await unpacked.flush();
  return files;
}

async function unpack(archive: Archive, staging: string, options: RestoreOptions): Promise<number> {
  const unpacked = new UnpackedFiles(staging);
  const path = join(staging, DATABASE_NAME);
  try {
    await unpacked.add(await nextNamed(archive, DATABASE_ENTRY), {
      key: DATABASE_NAME,
      ...archive.manifest.database,
    });
    await unpacked.flush();
    if (brokenPages(path).length > 0 || migrationsIn(path).length === 0) {
      throw new ArchiveDamage('its database cannot be read');
    }
    return await withSqlite(path, async (database) => {
      await migrate(database);
      const files = await unpackFiles(archive, database, unpacked, options);
      await database.write((db) => startAfresh(db, options.keepSignIns ?? false));
      options.signal?.throwIfAborted();
      return files;
    });
  } finally {
    unpacked.close();
  }
}

/** Makes a data folder from a backup: all of it, with every hash verified, or nothing. */
export async function restoreBackup(
  file: string,
  dataDir: string,
  options: RestoreOptions = {},
): Promise<{ files: number; createdAt: string }> {
  try {
    return await readArchive(file, async (archive) => {
      await requireWholeEnd(file);
      const files = await fillEmptyFolder(dataDir, (staging) => unpack(archive, staging, options));
      return { files, createdAt: archive.manifest.createdAt };
    });
  } catch (error) {
    throw explainStorageError(error, dataDir);
  }
}
