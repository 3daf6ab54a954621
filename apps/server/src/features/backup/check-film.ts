import type { Queries } from '../../platform/database/database.ts';
import { keysOfSound } from '../media/references.ts';
import { listSheets } from '../model-sheets/sheet-rows.ts';
import { findSoundtrack } from '../sound/soundtracks.ts';
import { referenceProblems } from './check-references.ts';

/** A deleted film is cleared away a piece at a time, so it is no fault that pieces are missing. */
export function livingFilms(db: Queries) {
  return db
    .selectFrom('films')
    .select(['id', 'title'])
    .where('id', 'not in', db.selectFrom('discardedFilms').select('filmId'));
}

/** All that is wrong with a film, apart from its shots' contents. */
export async function filmProblems(db: Queries, filmId: string): Promise<string[]> {
  if (!(await livingFilms(db).where('id', '=', filmId).executeTakeFirst())) return [];
  const members = await db.selectFrom('members').select('role').where('filmId', '=', filmId).execute();
  const shots = await db
    .selectFrom('shots')
    .select('position')
    .where('filmId', '=', filmId)
    .orderBy('position')
    .execute();
  const soundtrack = await findSoundtrack(db, filmId);
  const uses = (soundtrack ? keysOfSound(soundtrack.sound) : []).map((key) => ({
    holderId: 'soundtrack',
    key,
  }));
  for (const { id, bitmapKey } of await listSheets(db, filmId)) uses.push({ holderId: id, key: bitmapKey });
  return [
    ...(members.some(({ role }) => role === 'admin') ? [] : ['it has no admin']),
    ...(shots.every(({ position }, i) => position === i)
      ? []
      : ["its shots' positions have a gap or a repeat"]),
    ...(await referenceProblems(db, filmId, uses)),
  ];
}
