import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../../platform/database/database.ts';
import { brokenForeignKeys, brokenPages } from '../../platform/database/sqlite-file.ts';
import { withSqlite } from '../../platform/database/sqlite.ts';
import { OperatorError } from '../../platform/errors.ts';
import { explainStorageError } from '../../platform/storage.ts';
import { filmProblems, livingFilms } from './check-film.ts';
import { referencesOfNothing } from './check-references.ts';
import { shotProblems } from './check-shot.ts';
import { findDatabase } from './existing-data.ts';
import { readVerified, recordOf, storedFiles, type StoredFile, type Watcher } from './stored-files.ts';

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
  dataDir: string,
  file: StoredFile,
): Promise<string | undefined> {
  if (typeof readVerified(dataDir, file) !== 'string') return undefined;
  const rowNow = () => database.read((db) => recordOf(db, file.key));
  const row = await rowNow();
  const found = row && readVerified(dataDir, row);
  return typeof found === 'string' && JSON.stringify(await rowNow()) === JSON.stringify(row)
    ? found
    : undefined;
}

/** Reports each problem as a sentence, and counts them and what it checked. */
export async function checkData(dataDir: string, onProblem: Report, watcher: Watcher = {}) {
  const counts = { problems: 0, shots: 0, files: 0 };
  const report: Report = (problem) => {
    counts.problems++;
    onProblem(problem);
  };
  try {
    const { path, isUpToDate } = findDatabase(dataDir);
    if (!isUpToDate) {
      throw new OperatorError(
        'This data is from an older Pegbar; start the server once to upgrade it, then check it.',
      );
    }
    for (const finding of brokenPages(path)) report(`The database is damaged: ${finding}.`);
    // Nothing that is read from a damaged database can be trusted.
    if (counts.problems > 0) return counts;
    for (const { table, rowid, parent } of brokenForeignKeys(path)) {
      report(`Row ${rowid} of the table ${table} belongs to a row of ${parent} that is missing.`);
    }
    await withSqlite(path, async (database) => {
      counts.shots = await checkRecords(database, report, watcher);
      for await (const file of storedFiles(database, watcher)) {
        const problem = await fileProblem(database, dataDir, file);
        if (problem) report(problem);
        counts.files++;
      }
    });
    return counts;
  } catch (error) {
    throw explainStorageError(error, dataDir);
  }
}
