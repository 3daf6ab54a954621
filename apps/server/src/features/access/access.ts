import type { Queries } from '../../platform/database/database.ts';
import type { ListTableName } from '../../platform/database/tables.ts';

type OwnerLookUp = (db: Queries, id: string) => Promise<string | undefined>;

const ownerInList = (table: ListTableName) => async (db: Queries, id: string) =>
  (await db.selectFrom(table).select('ownerId').where('id', '=', id).executeTakeFirst())?.ownerId;

const filmOfContent = (table: 'sequences' | 'drawings' | 'layers') => async (db: Queries, id: string) => {
  const row = await db
    .selectFrom(`${table} as record`)
    .innerJoin('shots', 'shots.id', 'record.shotId')
    .select('filmId')
    .where('record.id', '=', id)
    .executeTakeFirst();
  return row?.filmId;
};

/** For each kind of record that an address can name: the film that it belongs to. */
export const FILM_OF = {
  film: (_db: Queries, id: string) => Promise.resolve(id),
  shot: async (db: Queries, id: string) =>
    (await db.selectFrom('shots').select('filmId').where('id', '=', id).executeTakeFirst())?.filmId,
  invitation: async (db: Queries, id: string) =>
    (await db.selectFrom('invitations').select('filmId').where('id', '=', id).executeTakeFirst())?.filmId,
  colour: ownerInList('filmColors'),
  'model sheet': async (db: Queries, id: string) =>
    (await db.selectFrom('modelSheets').select('filmId').where('id', '=', id).executeTakeFirst())?.filmId,
  sequence: filmOfContent('sequences'),
  drawing: filmOfContent('drawings'),
  layer: filmOfContent('layers'),
  note: async (db: Queries, id: string) => {
    const withShots = db.selectFrom('notes').innerJoin('shots', 'shots.id', 'notes.shotId');
    return (await withShots.select('filmId').where('notes.id', '=', id).executeTakeFirst())?.filmId;
  },
} satisfies Record<string, OwnerLookUp>;

/** The same for what is one person's alone: the user that it belongs to. */
export const USER_OF = {
  user: (_db: Queries, id: string) => Promise.resolve(id),
  colour: ownerInList('paletteColors'),
  brush: ownerInList('brushPresets'),
  export: async (db: Queries, id: string) =>
    (await db.selectFrom('exports').select('userId').where('id', '=', id).executeTakeFirst())?.userId,
} satisfies Record<string, OwnerLookUp>;

export interface FilmAccess {
  readonly role: 'member' | 'admin';
  readonly of: keyof typeof FILM_OF;
  /** The route's parameter that holds the record's id. */
  readonly param: string;
}

export interface OwnerAccess {
  readonly role: 'owner';
  readonly of: keyof typeof USER_OF;
  readonly param: string;
}

/** Who may call a route. Every route states it as `config.access`, or the server does not start. */
export type Access = 'public' | 'signed-in' | FilmAccess | OwnerAccess;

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

export function ownerOf(of: OwnerAccess['of'], param = 'id'): OwnerAccess {
  return { role: 'owner', of, param };
}
