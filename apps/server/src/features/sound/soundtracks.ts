import { LIMITS, type Op, type Soundtrack } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { dropFileReferences, keysOfSound, setFileReferences } from '../media/references.ts';
import type { ShotRow } from '../shots/shot-rows.ts';

export async function findSoundtrack(db: Queries, filmId: string): Promise<Soundtrack | null> {
  const row = await db.selectFrom('soundtracks').selectAll().where('filmId', '=', filmId).executeTakeFirst();
  return row ? { name: row.name, sound: { key: row.soundKey, samples: row.samples } } : null;
}

const holderOf = (filmId: string) => ({ scopeId: filmId, holderId: 'soundtrack' });

export async function setSoundtrack(
  db: Queries,
  filmId: string,
  { name, sound }: Soundtrack,
  at: string,
): Promise<void> {
  const fields = { name, soundKey: sound.key, samples: sound.samples };
  await db
    .insertInto('soundtracks')
    .values({ filmId, ...fields })
    .onConflict((conflict) => conflict.column('filmId').doUpdateSet(fields))
    .execute();
  await setFileReferences(db, holderOf(filmId), keysOfSound(sound), at);
}

export async function removeSoundtrack(db: Queries, filmId: string, at: string): Promise<void> {
  await db.deleteFrom('soundtracks').where('filmId', '=', filmId).execute();
  await dropFileReferences(db, holderOf(filmId), at);
}

/** The length of the shots that come before this one. */
export async function placeInFilm(db: Queries, { filmId, position }: ShotRow): Promise<number> {
  const { frames } = await db
    .selectFrom('shots')
    .select(db.fn.sum('frameCount').as('frames'))
    .where('filmId', '=', filmId)
    .where('position', '<', position)
    .executeTakeFirstOrThrow();
  return Number(frames);
}

/** The offset that a shot starts with; none while its film has no soundtrack. */
export async function firstOffset(db: Queries, shot: ShotRow): Promise<number | null> {
  if (!(await findSoundtrack(db, shot.filmId))) return null;
  return Math.min(await placeInFilm(db, shot), LIMITS.soundOffsetFrames);
}

/** The op, if its film has a soundtrack, that gives a shot its first offset into it. */
export async function firstLineUp(db: Queries, shot: ShotRow): Promise<Op[]> {
  const offsetFrames = await firstOffset(db, shot);
  return offsetFrames === null ? [] : [{ type: 'updateSoundtrackUse', set: { offsetFrames } }];
}
