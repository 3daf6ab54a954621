import type { Queries } from '../../platform/database/database.ts';

/** For each kind of record that an address can name: the film that it belongs to. */
export const FILM_OF = {
  film: (_db: Queries, id: string) => Promise.resolve(id),
  shot: async (db: Queries, id: string) =>
    (await db.selectFrom('shots').select('filmId').where('id', '=', id).executeTakeFirst())?.filmId,
} satisfies Record<string, (db: Queries, id: string) => Promise<string | undefined>>;

export interface FilmAccess {
  readonly role: 'member' | 'admin';
  readonly of: keyof typeof FILM_OF;
  /** The route's parameter that holds the record's id. */
  readonly param: string;
}

/** Who may call a route. Every route states it as `config.access`, or the server does not start. */
export type Access = 'public' | 'signed-in' | FilmAccess;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
}

export function membersOf(of: FilmAccess['of'], param = 'id'): FilmAccess {
  return { role: 'member', of, param };
}

export function adminsOf(of: FilmAccess['of'], param = 'id'): FilmAccess {
  return { role: 'admin', of, param };
}
