import {
  changesBetween,
  emptyContent,
  LIMITS,
  NEW_PRODUCTION,
  SHOT_DEFAULTS,
  type Production,
  type Shot,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import { updateFilm } from '../films/films.ts';
import { announceFilmChange, announceShotRevised, announceShotUpdate } from '../live/announce.ts';
import { requireLivingFilm } from '../media/discard.ts';

export type ShotRow = Tables['shots'];

/** Who changes a shot, and when. */
export interface Edit {
  readonly userId: string;
  readonly at: string;
}

/** The record as the API shows it. */
export function shotOf({ contentStamp: _stamp, ...shot }: ShotRow): Shot {
  return shot;
}

export function findShot(db: Queries, id: string): Promise<ShotRow | undefined> {
  return db.selectFrom('shots').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function requireShot(db: Queries, id: string): Promise<ShotRow> {
  const row = await findShot(db, id);
  if (!row) throw notFound('shot');
  return row;
}

/** For a request that may name the revision which its sender last saw. */
export function requireRevision(
  row: ShotRow,
  revision: number | undefined,
  current: object = shotOf(row),
): void {
  if (revision === undefined || revision === row.revision) return;
  const message = 'The shot has changed since you fetched it.';
  throw new HttpProblem(409, message, { errors: [{ field: 'revision', message }], current });
}

export async function listShots(db: Queries, filmId: string): Promise<Shot[]> {
  const rows = await db
    .selectFrom('shots')
    .selectAll()
    .where('filmId', '=', filmId)
    .orderBy('position')
    .execute();
  return rows.map(shotOf);
}

export async function countShots(db: Queries, filmId: string): Promise<number> {
  const { last } = await db
    .selectFrom('shots')
    .select(db.fn.max<number | null>('position').as('last'))
    .where('filmId', '=', filmId)
    .executeTakeFirstOrThrow();
  return (last ?? -1) + 1;
}

type OwnFields = Partial<Pick<Shot, 'id' | 'width' | 'height' | 'cutFrames' | keyof Production>>;

/** Adds a shot with no sequences at the film's end, of the film's size unless it brings its own. */
export async function appendEmptyShot(
  db: Queries,
  filmId: string,
  name: string,
  edit: Edit,
  { id, ...fields }: OwnFields = {},
): Promise<ShotRow> {
  await requireLivingFilm(db, filmId);
  const position = await countShots(db, filmId);
  if (position >= LIMITS.shotsInFilm) {
    throw new HttpProblem(422, `A film holds at most ${LIMITS.shotsInFilm} shots.`);
  }
  const size = await db
    .selectFrom('films')
    .select(['width', 'height'])
    .where('id', '=', filmId)
    .executeTakeFirstOrThrow();
  announceFilmChange(db, filmId, 'shots');
  return db
    .insertInto('shots')
    .values({
      fps: SHOT_DEFAULTS.fps,
      ...size,
      cutFrames: null,
      ...NEW_PRODUCTION,
      ...fields,
      id: id ?? randomUUID(),
      filmId,
      name,
      position,
      frameCount: 0,
      revision: 0,
      contentStamp: randomUUID(),
      updatedAt: edit.at,
      updatedBy: edit.userId,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function noteShotListChange(db: Queries, filmId: string, at: string): Promise<void> {
  await updateFilm(db, filmId, { updatedAt: at });
  announceFilmChange(db, filmId, 'shots');
}

type RevisedFields = Partial<Pick<ShotRow, 'name' | 'cutFrames' | 'frameCount' | keyof Production>>;

/** Every change to a shot ends here, which raises its revision. Its film's row is left alone, or all saves would share it. */
export async function reviseShot(
  db: Queries,
  row: ShotRow,
  fields: RevisedFields & Partial<Pick<ShotRow, 'contentStamp'>>,
  edit: Edit,
): Promise<ShotRow> {
  const revised = { ...fields, revision: row.revision + 1, updatedAt: edit.at, updatedBy: edit.userId };
  await db.updateTable('shots').set(revised).where('id', '=', row.id).execute();
  announceShotRevised(db, shotOf({ ...row, ...revised }));
  return { ...row, ...revised };
}

/** For a change that leaves the content alone. Those who have the shot open hear of it too. */
export async function reviseRecord(
  db: Queries,
  row: ShotRow,
  fields: RevisedFields,
  edit: Edit,
): Promise<ShotRow> {
  const revised = await reviseShot(db, row, fields, edit);
  const nothing = emptyContent(row.filmId);
  const changes = changesBetween(nothing, nothing);
  announceShotUpdate(db, { shot: shotOf(revised), baseRevision: row.revision, changes });
  return revised;
}
