import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../../platform/database/database.ts';
import { brokenForeignKeys, brokenPages } from '../../platform/database/sqlite-file.ts';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { OperatorError } from '../../platform/errors.ts';
import type { ClusterSettings } from '../../platform/settings/cluster-settings.ts';
import { explainStorageError } from '../../platform/storage.ts';
import { filmProblems, livingFilms } from './check-film.ts';
import { referencesOfNothing } from './check-references.ts';
import { shotProblems } from './check-shot.ts';
import { withClusterData } from './cluster-data.ts';
import { findDatabase } from './existing-data.ts';
import {
  folderSource,
  mapFiles,
  readVerified,
  recordOf,
  type FileSource,
  type StoredFile,
  type Watcher,
} from './stored-files.ts';

// A server may be writing meanwhile. So each shot and film is judged within one short transaction, and is passed over
// if it has gone. Nothing is written, so this works on a full disk.

type Report = (problem: string) => void;

/** A name is shown in quotes, with any control character escaped. */
const labelOf = (kind: string, name: string, id: string) => `${kind} ${JSON.stringify(name)} (${id})`;

async function checkRecords(database: Database, report: Report, { signal }: Watcher): Promise<number> {
  let shotsChecked = 0;
  for (const problem of await database.read(referencesOfNothing)) report(problem);
  for (const film of await database.read((db) => livingFilms(db).execute())) {
    for (const problem of await database.read((db) => filmProblems(db, film.id))) {
      report(`${labelOf('Film', film.title, film.id)}: ${problem}.`);
    }
    const shots = await database.read((db) =>
      db
        .selectFrom('shots')
        .select(['id', 'name'])
        .where('filmId', '=', film.id)
        .orderBy('position')
        .execute(),
    );
    for (const { id, name } of shots) {
      await nextTurn();
      signal?.throwIfAborted();
      const problems = await database.read(async (db) => {
        const row = await db.selectFrom('shots').selectAll().where('id', '=', id).executeTakeFirst();
        return row ? shotProblems(db, row) : [];
      });
      for (const problem of problems) report(`${labelOf('Shot', name, id)}: ${problem}.`);
      shotsChecked++;
    }
  }
  return shotsChecked;
}

/** A file goes after its row and comes before it. So it is at fault only if one row stood before and after a look. */
async function fileProblem(
  database: Database,
  source: FileSource,
  file: StoredFile,
): Promise<string | undefined> {
  if (typeof (await readVerified(source, file)) !== 'string') return undefined;
  const rowNow = () => database.read((db) => recordOf(db, file.key));
  const row = await rowNow();
  const found = row && (await readVerified(source, row));
  return typeof found === 'string' && JSON.stringify(await rowNow()) === JSON.stringify(row)
    ? found
    : undefined;
}

type Counts = Record<'problems' | 'shots' | 'files', number>;

async function checkAll(database: Database, source: FileSource, report: Report, watcher: Watcher) {
  const counts = { shots: await checkRecords(database, report, watcher), files: 0 };
  const check = (file: StoredFile) => fileProblem(database, source, file);
  for await (const problem of mapFiles(database, watcher, source.atOnce, check)) {
    if (problem) report(problem);
    counts.files++;
  }
  return counts;
}

async function checkFolder(dataDir: string, report: Report, watcher: Watcher) {
  try {
    const { path, isUpToDate } = findDatabase(dataDir);
    if (!isUpToDate) {
      throw new OperatorError(
        'This data is from an older Pegbar; start the server once to upgrade it, then check it.',
      );
    }
    const findings = brokenPages(path);
    for (const finding of findings) report(`The database is damaged: ${finding}.`);
    // Nothing that is read from a damaged database can be trusted.
    if (findings.length > 0) return { shots: 0, files: 0 };
    for (const { table, rowid, parent } of brokenForeignKeys(path)) {
      report(`Row ${rowid} of the table ${table} belongs to a row of ${parent} that is missing.`);
    }
    return await withSqlite(path, (database) => checkAll(database, folderSource(dataDir), report, watcher));
  } catch (error) {
    throw explainStorageError(error, dataDir);
  }
}

/** Reports each problem of a data folder or a cluster as a sentence, and counts them and what it checked. */
export async function checkData(
  place: string | ClusterSettings,
  onProblem: Report,
  watcher: Watcher = {},
): Promise<Counts> {
  let problems = 0;
  const report: Report = (problem) => {
    problems++;
    onProblem(problem);
  };
  const checked = await (typeof place === 'string'
    ? checkFolder(place, report, watcher)
    : withClusterData(place, (database, source) => checkAll(database, source, report, watcher)));
  return { problems, ...checked };
}
