import type { Queries } from '../../platform/database/database.ts';
import { notFound } from '../../platform/http/problem.ts';
import { requestRemoval } from './removals.ts';

// After a write that calls one of these, call `finishRemovals`. If the server dies first, the collector does the rest.

/**
 * Deletes a film. It has no members from now on, so it exists for nobody. Its records go a shot at a time, so that
 * a long film holds up no save, and then its row and its folder.
 */
export async function discardFilm(db: Queries, filmId: string): Promise<void> {
  await db.deleteFrom('members').where('filmId', '=', filmId).execute();
  await db
    .insertInto('discardedFilms')
    .values({ filmId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** In the write that deletes the user. */
export function discardFilesOfUser(db: Queries, userId: string, at: string): Promise<void> {
  return requestRemoval(db, [`users/${userId}`], at);
}

/** For a write that adds to a film, which may have been deleted since the request was let in. */
export async function requireLivingFilm(db: Queries, filmId: string): Promise<void> {
  const film = await db
    .selectFrom('films')
    .leftJoin('discardedFilms', 'discardedFilms.filmId', 'films.id')
    .select('discardedFilms.filmId as discardedId')
    .where('films.id', '=', filmId)
    .executeTakeFirst();
  if (!film || film.discardedId) throw notFound('film');
}

/** Takes one short step in clearing away a deleted film. Says whether there was one to take. */
export async function clearSomeOfDiscardedFilm(db: Queries, at: string): Promise<boolean> {
  const { filmId } =
    (await db.selectFrom('discardedFilms').select('filmId').limit(1).executeTakeFirst()) ?? {};
  if (!filmId) return false;

  const shot = await db
    .selectFrom('shots')
    .select('id')
    .where('filmId', '=', filmId)
    .limit(1)
    .executeTakeFirst();
  await db
    .deleteFrom('fileReferences')
    .where('scopeId', '=', shot?.id ?? filmId)
    .execute();
  if (shot) {
    await db.deleteFrom('shots').where('id', '=', shot.id).execute();
    return true;
  }

  await db.deleteFrom('soundtracks').where('filmId', '=', filmId).execute();
  const someFiles = db.selectFrom('files').select('key').where('filmId', '=', filmId).limit(1_000);
  const { numDeletedRows } = await db
    .deleteFrom('files')
    .where('key', 'in', someFiles)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) return true;

  await db.deleteFrom('films').where('id', '=', filmId).execute();
  await requestRemoval(db, [`films/${filmId}`], at);
  return true;
}
