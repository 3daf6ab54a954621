import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { timestamp } from '../../platform/clock.ts';
import type { Database } from '../../platform/database/database.ts';
import { copyDatabase, isDamagedDatabase } from '../../platform/database/sqlite-file.ts';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { codeOf, isStorageFull, OperatorError } from '../../platform/errors.ts';
import type { ClusterSettings } from '../../platform/settings/cluster-settings.ts';
import { explainStorageError } from '../../platform/storage.ts';
import {
  DATABASE_ENTRY,
  FORMAT_VERSION,
  leftOutEntry,
  MANIFEST_ENTRY,
  type Manifest,
} from './archive-format.ts';
import { writeArchive, type AddEntry } from './archive-writer.ts';
import { copyToSqlite, withClusterData } from './cluster-data.ts';
import { writeThroughDraft } from './draft-file.ts';
import { findDatabase } from './existing-data.ts';
import { holdingFiles } from './hold-files.ts';
import {
  folderSource,
  mapFiles,
  readVerified,
  type FileSource,
  type StoredFile,
  type Watcher,
} from './stored-files.ts';

interface BackupOptions extends Watcher {
  readonly replace?: boolean | undefined;
  /** Given this, a stored file that is missing or damaged is left out. Otherwise the backup fails. */
  readonly onDamaged?: ((problem: string) => void) | undefined;
}

interface BackupSummary {
  readonly files: number;
  readonly sizeBytes: number;
}

async function addDatabase(add: AddEntry, copy: string, createdAt: string): Promise<void> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(copy), hash);
  const database = { sizeBytes: (await stat(copy)).size, sha256: hash.digest('hex') };
  const manifest: Manifest = { pegbarBackup: FORMAT_VERSION, createdAt, database };
  const text = Buffer.from(JSON.stringify(manifest, null, 2));
  await add(MANIFEST_ENTRY, text.length, [text]);
  await add(DATABASE_ENTRY, database.sizeBytes, createReadStream(copy));
}

function refuseDamage(problem: string): never {
  throw new OperatorError(
    `${problem.slice(0, -1)}; run "pegbar check" to list all damage, or add --skip-damaged to back up the rest.`,
  );
}

function addFiles(add: AddEntry, copy: string, source: FileSource, options: BackupOptions): Promise<number> {
  return withSqlite(copy, async (database) => {
    let files = 0;
    const read = async (file: StoredFile) => ({ file, found: await readVerified(source, file) });
    for await (const { file, found } of mapFiles(database, options, source.atOnce, read)) {
      if (typeof found === 'string') {
        (options.onDamaged ?? refuseDamage)(found);
        await add(leftOutEntry(file.key), 0, []);
      } else {
        await add(file.key, found.length, [found]);
        files++;
      }
    }
    return files;
  });
}

function explainWriteError(error: unknown, file: string): unknown {
  const code = codeOf(error);
  if (isStorageFull(error)) return new OperatorError(`There is no room for ${file} on its disk.`);
  if (code === 'ENOENT') return new OperatorError(`There is no folder ${dirname(file)}.`);
  return code && !isDamagedDatabase(error) ? new OperatorError(`Cannot write ${file} (${code}).`) : error;
}

/**
 * Writes one committed state of a data folder's or a cluster's database, and every file that it records. Both give the
 * same kind of file. Servers may be running meanwhile.
 */
export async function writeBackup(
  place: string | ClusterSettings,
  file: string,
  options: BackupOptions = {},
): Promise<BackupSummary> {
  function backUp(database: Database, source: FileSource, copyTo: (path: string) => unknown) {
    async function write(draft: string, scratch: string): Promise<BackupSummary> {
      const [createdAt, copy] = [timestamp(Date.now()), join(scratch, DATABASE_ENTRY)];
      await copyTo(copy);
      let files = 0;
      const sizeBytes = await writeArchive(draft, async (add) => {
        await addDatabase(add, copy, createdAt);
        files = await addFiles(add, copy, source, options);
      });
      options.signal?.throwIfAborted();
      return { files, sizeBytes };
    }
    // The hold comes before the copy, so no file that the copy records can have been removed.
    return holdingFiles(database, () =>
      writeThroughDraft(file, options.replace ?? false, write).catch((error: unknown) =>
        Promise.reject(explainWriteError(error, file)),
      ),
    );
  }

  if (typeof place !== 'string') {
    return withClusterData(place, (database, source) =>
      backUp(database, source, (copy) => copyToSqlite(database, copy, options.signal)),
    );
  }
  try {
    const { path } = findDatabase(place);
    return await withSqlite(path, (database) =>
      backUp(database, folderSource(place), (copy) => copyDatabase(path, copy)),
    );
  } catch (error) {
    throw explainStorageError(error, place);
  }
}
