import type { Film, FilmInput, MemberFilm } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import { notFound } from '../../platform/http/problem.ts';
import { addMember } from '../team/members.ts';

/** Matches a layer's JSON. A name cannot pass for it, since its quotes are escaped. */
const HAS_PIXELS = '%"bitmapKey":"%';

async function filmsOf(db: Queries, userId: string, onlyId?: string): Promise<MemberFilm[]> {
  const rows = await db
    .selectFrom('members')
    .innerJoin('films', 'films.id', 'members.filmId')
    .leftJoin('shots as cover', (join) =>
      join.on((outer) => {
        const firstShot = outer
          .selectFrom('shots')
          .select('shots.id')
          .whereRef('shots.filmId', '=', 'films.id')
          .orderBy('shots.position')
          .limit(1);
        const firstDrawn = firstShot.where((shot) =>
          shot.exists(
            shot
              .selectFrom('layers')
              .select('layers.id')
              .whereRef('layers.shotId', '=', 'shots.id')
              .where('layers.record', 'like', HAS_PIXELS),
          ),
        );
        return outer('cover.id', '=', outer.fn.coalesce(firstDrawn, firstShot));
      }),
    )
    .selectAll('films')
    .select(['members.role', 'cover.id as shotId', 'cover.revision'])
    .select((outer) =>
      outer
        .selectFrom('shots')
        .select(outer.fn.countAll().as('count'))
        .whereRef('shots.filmId', '=', 'films.id')
        .as('shotCount'),
    )
    .select((outer) =>
      outer
        .selectFrom('shots')
        .select((shot) => shot.fn.max('shots.updatedAt').as('at'))
        .whereRef('shots.filmId', '=', 'films.id')
        .as('shotUpdatedAt'),
    )
    .select((outer) =>
      outer
        .selectFrom('members as team')
        .select(outer.fn.countAll().as('count'))
        .whereRef('team.filmId', '=', 'films.id')
        .as('memberCount'),
    )
    .where('members.userId', '=', userId)
    .$if(onlyId !== undefined, (query) => query.where('members.filmId', '=', onlyId!))
    .orderBy('films.id')
    .execute();
  return rows.map(({ shotId, revision, shotCount, memberCount, shotUpdatedAt, ...film }) => ({
    ...film,
    updatedAt: shotUpdatedAt && shotUpdatedAt > film.updatedAt ? shotUpdatedAt : film.updatedAt,
    shotCount: Number(shotCount),
    memberCount: Number(memberCount),
    cover: shotId === null || revision === null ? null : { shotId, revision },
  }));
}

/** The last changed comes first. */
export async function listFilms(db: Queries, userId: string): Promise<MemberFilm[]> {
  return (await filmsOf(db, userId)).sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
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
  id: string = randomUUID(),
): Promise<MemberFilm> {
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
