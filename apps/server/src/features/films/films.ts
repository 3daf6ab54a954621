import type { Film, FilmInput, MemberFilm } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import { notFound } from '../../platform/http/problem.ts';
import { addMember } from '../team/members.ts';

async function filmsOf(db: Queries, userId: string, onlyId?: string): Promise<MemberFilm[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('films', 'films.id', 'members.filmId')
    .leftJoin('shots as first', (join) =>
      join.onRef('first.filmId', '=', 'films.id').on('first.position', '=', 0),
    )
    .selectAll('films')
    .select(['members.role', 'first.id as shotId', 'first.revision'])
    .select((outer) =>
      outer
        .selectFrom('shots')
        .select(outer.fn.countAll().as('count'))
        .whereRef('shots.filmId', '=', 'films.id')
        .as('shotCount'),
    )
    .where('members.userId', '=', userId)
    .$if(onlyId !== undefined, (query) => query.where('members.filmId', '=', onlyId!))
    .orderBy('films.updatedAt', 'desc')
    .orderBy('films.id')
    .execute();
  return rows.map(({ shotId, revision, shotCount, ...film }) => ({
    ...film,
    shotCount: Number(shotCount),
    cover: shotId === null || revision === null ? null : { shotId, revision },
  }));
}

/** The last changed comes first. */
export function listFilms(db: Queries, userId: string): Promise<MemberFilm[]> {
  return filmsOf(db, userId);
}

export async function requireFilm(db: Queries, userId: string, filmId: string): Promise<MemberFilm> {
  const [film] = await filmsOf(db, userId, filmId);
  if (!film) throw notFound('film');
  return film;
}

export async function createFilm(
  db: Queries,
  ownerId: string,
  input: FilmInput,
  now: string,
): Promise<MemberFilm> {
  const id = randomUUID();
  await db
    .insertInto('films')
    .values({ ...input, id, ownerId, createdAt: now, updatedAt: now })
    .execute();
  await addMember(db, { filmId: id, userId: ownerId, role: 'admin', joinedAt: now });
  return requireFilm(db, ownerId, id);
}

export async function updateFilm(
  db: Queries,
  id: string,
  fields: Pick<Film, 'updatedAt'> & Partial<Pick<Film, 'title'>>,
): Promise<void> {
  await db.updateTable('films').set(fields).where('id', '=', id).execute();
}
