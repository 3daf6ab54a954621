import { sql } from 'kysely';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import { countShots, listShots, type ShotRow } from './shot-rows.ts';

// A film's positions run from 0 without gaps. A move raises no revision, since it changes nothing in the shot.

/** Directly after that shot; nothing if the film does not have it. */
export async function positionAfter(
  db: Queries,
  filmId: string,
  shotId: string,
): Promise<number | undefined> {
  const row = await db
    .selectFrom('shots')
    .select(['position', 'filmId'])
    .where('id', '=', shotId)
    .executeTakeFirst();
  return row?.filmId === filmId ? row.position + 1 : undefined;
}

/** Where a shot will be once it follows another, or comes first for null. */
export async function positionOnceAfter(
  db: Queries,
  row: ShotRow,
  afterShotId: string | null,
): Promise<number> {
  const gap = afterShotId === null ? 0 : await positionAfter(db, row.filmId, afterShotId);
  if (gap === undefined) throw fieldProblem(409, 'afterShotId', 'The shot that it should follow is gone.');
  return gap > row.position ? gap - 1 : gap;
}

/** A position past the end means the last. */
export async function moveShot(db: Queries, row: ShotRow, wanted: number): Promise<ShotRow> {
  const position = Math.min(wanted, (await countShots(db, row.filmId)) - 1);
  if (position === row.position) return row;
  await db
    .updateTable('shots')
    .set((each) => ({ position: each('position', '+', position < row.position ? 1 : -1) }))
    .where('filmId', '=', row.filmId)
    .where('position', '>=', Math.min(position, row.position))
    .where('position', '<=', Math.max(position, row.position))
    .execute();
  await db.updateTable('shots').set({ position }).where('id', '=', row.id).execute();
  return { ...row, position };
}

/** Takes every shot of the film, once. Says whether any moved. */
export async function reorderShots(db: Queries, filmId: string, ids: readonly string[]): Promise<boolean> {
  const rows = await db.selectFrom('shots').select(['id', 'position']).where('filmId', '=', filmId).execute();
  const positions = new Map(rows.map(({ id, position }) => [id, position]));
  if (ids.length !== rows.length || !ids.every((id) => positions.has(id))) {
    const message = "List all of the film's shots, and no others. One may have been added or deleted.";
    const current = await listShots(db, filmId);
    throw new HttpProblem(409, message, { errors: [{ field: 'ids', message }], current });
  }

  const moves = ids.flatMap((id, position) =>
    positions.get(id) === position ? [] : sql`(${id}, ${sql.lit(position)})`,
  );
  for (const chunk of inChunks(moves)) {
    // SQLite and PostgreSQL both name the columns of a list of values so.
    await sql`update shots set position = moves.column2
      from (values ${sql.join(chunk)}) as moves where shots.id = moves.column1`.execute(db);
  }
  return moves.length > 0;
}
