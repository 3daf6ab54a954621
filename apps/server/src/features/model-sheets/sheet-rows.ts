import { LIMITS, type ModelSheet, type ModelSheetInput } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import { announceFilmChange } from '../live/announce.ts';
import { addFileReferences, dropFileReferences } from '../media/references.ts';

const holderOf = ({ id, filmId }: ModelSheet) => ({ scopeId: filmId, holderId: id });

/** In the order in which they were added. */
export function listSheets(db: Queries, filmId: string) {
  return db
    .selectFrom('modelSheets')
    .selectAll()
    .where('filmId', '=', filmId)
    .orderBy('number')
    .orderBy('id')
    .execute();
}

export async function requireSheet(db: Queries, id: string): Promise<ModelSheet> {
  const sheet = await db.selectFrom('modelSheets').selectAll().where('id', '=', id).executeTakeFirst();
  if (!sheet) throw notFound('model sheet');
  return sheet;
}

/** The film must have the file. One that is a sheet already stays one sheet, so a resend adds nothing. */
export async function addSheet(
  db: Queries,
  filmId: string,
  { name, bitmapKey }: ModelSheetInput,
): Promise<ModelSheet> {
  const present = await listSheets(db, filmId);
  const earlier = present.find((each) => each.bitmapKey === bitmapKey);
  if (earlier) return earlier;
  if (present.length >= LIMITS.modelSheetsInFilm)
    throw new HttpProblem(422, `A film holds at most ${LIMITS.modelSheetsInFilm} model sheets.`);
  const sheet = { id: randomUUID(), filmId, name, bitmapKey, number: (present.at(-1)?.number ?? 0) + 1 };
  await db.insertInto('modelSheets').values(sheet).execute();
  await addFileReferences(db, holderOf(sheet), [bitmapKey]);
  announceFilmChange(db, filmId, 'film');
  return sheet;
}

/** Adds those that the film lacks. One that it has, by name and picture, is not added again. */
export async function addMissingSheets(
  db: Queries,
  filmId: string,
  sheets: readonly ModelSheetInput[],
): Promise<void> {
  async function identityOf({ name, bitmapKey }: ModelSheetInput): Promise<string> {
    const file = await db
      .selectFrom('files')
      .select('sha256')
      .where('key', '=', bitmapKey)
      .executeTakeFirst();
    return `${file?.sha256} ${name}`;
  }
  const known = new Set<string>();
  for (const sheet of sheets.length > 0 ? await listSheets(db, filmId) : [])
    known.add(await identityOf(sheet));
  for (const sheet of sheets) if (!known.has(await identityOf(sheet))) await addSheet(db, filmId, sheet);
}

export async function renameSheet(db: Queries, sheet: ModelSheet, name: string): Promise<ModelSheet> {
  await db.updateTable('modelSheets').set({ name }).where('id', '=', sheet.id).execute();
  announceFilmChange(db, sheet.filmId, 'film');
  return { ...sheet, name };
}

export async function removeSheet(db: Queries, sheet: ModelSheet, at: string): Promise<void> {
  await db.deleteFrom('modelSheets').where('id', '=', sheet.id).execute();
  await dropFileReferences(db, holderOf(sheet), at);
  announceFilmChange(db, sheet.filmId, 'film');
}
