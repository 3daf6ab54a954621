import { sql } from 'kysely';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { localBus } from '../../platform/bus.ts';
import { claimBucket, releaseBucket } from '../../platform/cluster/cluster-storage.ts';
import { openPostgres } from '../../platform/cluster/postgres.ts';
import { s3Store } from '../../platform/cluster/s3-store.ts';
import {
  copyRecords,
  deferringPostgresKeys,
  tablesIn,
  tablesThatDiffer,
} from '../../platform/database/copy-records.ts';
import type { Database, Queries } from '../../platform/database/database.ts';
import { migrate } from '../../platform/database/migrate.ts';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { codeOf, OperatorError } from '../../platform/errors.ts';
import type { FileStore } from '../../platform/file-store.ts';
import { loadInstallation } from '../../platform/installation.ts';
import type { ClusterSettings } from '../../platform/settings/cluster-settings.ts';
import { explainStorageError, MOVED_NAME } from '../../platform/storage.ts';
import { findDatabase } from '../backup/existing-data.ts';
import { copyFiles, type CopyOptions } from './copy-files.ts';

// The files go first, and then all records in one transaction. So until that commits, the cluster holds no studio.

const MOVED_NOTE =
  'This studio has moved to a cluster, so no server starts on this folder.\nDelete this file to go back to the studio as it was before the move.\n';

const LOOKS_FOR_OTHERS = 30;

type Outcome = { readonly rows: number; readonly files: number } | 'already moved';

/** SQLite gives a connection the whole file only if no other has it open, and then keeps all others out. */
async function keepOthersOut(source: Database, dataDir: string): Promise<void> {
  try {
    await source.read((db) => sql`pragma locking_mode = exclusive`.execute(db));
    await source.write(() => Promise.resolve());
  } catch (error) {
    if (codeOf(error) !== 'SQLITE_BUSY') throw error;
    throw new OperatorError(`A server or a command is using ${dataDir}; stop it, and then move the studio.`);
  }
}

const findInstallation = (db: Queries) => db.selectFrom('installation').selectAll().executeTakeFirst();

async function requireNoAccounts(db: Queries): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) throw holdsAStudio();
}

/** A running process would keep the signing secret that it started with. One that has just stopped gets a moment. */
async function requireUnused(target: Database): Promise<void> {
  const others = sql`select 1 from pg_stat_activity
    where datname = current_database() and application_name = 'pegbar' and pid <> pg_backend_pid()`;
  for (let looks = 0; looks < LOOKS_FOR_OTHERS; looks++) {
    if ((await target.read((db) => others.execute(db))).rows.length === 0) return;
    await sleep(100);
  }
  throw new OperatorError("Stop the cluster's servers and workers, and then run this again.");
}

/** Each table is read back and compared before the commit. */
function moveRecords(source: Database, target: Database, { signal }: CopyOptions): Promise<number> {
  return source.read((from) =>
    target.write(
      async (to) => {
        const tables = await tablesIn(from);
        await requireNoAccounts(to);
        const rows = await deferringPostgresKeys(to, () => copyRecords(from, to, tables, signal));
        const [differing] = await tablesThatDiffer(from, to, tables);
        if (differing) throw new OperatorError(`The table ${differing} did not arrive as it was sent.`);
        return rows;
      },
      { alone: true },
    ),
  );
}

const holdsAStudio = () =>
  new OperatorError('The cluster already holds other work, which was left alone; name an empty database.');

async function move(
  { source, target, files }: { source: Database; target: Database; files: FileStore },
  dataDir: string,
  options: CopyOptions,
): Promise<Outcome> {
  await keepOthersOut(source, dataDir);
  for (const database of [source, target]) await migrate(database);
  const [installation, found] = [await loadInstallation(source), await target.read(findInstallation)];
  const note = join(dataDir, MOVED_NAME);
  const writeNote = () => writeFile(note, MOVED_NOTE, { flush: true });

  if (found?.epoch === installation.epoch) {
    // Without the note, the folder may have been worked in since.
    const differing = () =>
      source.read((from) => target.read(async (to) => tablesThatDiffer(from, to, await tablesIn(from))));
    if (!existsSync(note) && (await differing()).length > 0) throw holdsAStudio();
    await writeNote();
    return 'already moved';
  }
  await target.read(requireNoAccounts);
  await requireUnused(target);

  // A server that was only tried out has left its mark.
  if (found) await releaseBucket(files, found);
  await claimBucket(files, installation);
  const fileCount = await copyFiles(source, dataDir, files, options);
  await writeNote();
  const rows = await moveRecords(source, target, options).catch(async (error: unknown) => {
    // If the database cannot say, the records may have arrived. The next run finds out.
    const isAbsent = await target.read(findInstallation).then(
      (now) => now?.epoch !== installation.epoch,
      () => false,
    );
    if (isAbsent) await rm(note);
    throw error;
  });
  return { rows, files: fileCount };
}

/** Copies a data folder's studio into an unused cluster, and verifies it. It can be run again after any failure. */
export async function moveToCluster(
  dataDir: string,
  cluster: ClusterSettings,
  options: CopyOptions = {},
): Promise<Outcome> {
  const { path } = findDatabase(dataDir);
  // With one connection, any other is another process's.
  const target = await openPostgres({ ...cluster, databaseConnections: 1 }, localBus());
  try {
    return await withSqlite(path, (source) =>
      move({ source, target, files: s3Store(cluster.s3) }, dataDir, options),
    );
  } catch (error) {
    throw explainStorageError(error, dataDir);
  } finally {
    await target.close();
  }
}
