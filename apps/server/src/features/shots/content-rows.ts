import { emptyContent, withChanges, type ShotChanges, type ShotContent } from '@pegbar/model';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { ShotRow } from './shot-rows.ts';

const TABLES = ['sequences', 'drawings', 'layers', 'soundClips'] as const;
type Table = (typeof TABLES)[number];

/** The records of which a shot has one at most, and their tables. */
export const SINGLES = { soundtrackUse: 'soundtrackUses', camera: 'cameras' } as const;
type Single = keyof typeof SINGLES;
type SingleTable = (typeof SINGLES)[Single];
export const SINGLE_KINDS = Object.keys(SINGLES) as Single[];

export async function readContent(db: Queries, { id, filmId }: ShotRow): Promise<ShotContent> {
  // Records were checked on their way in. A field that the model gains reaches old ones by a migration.
  async function allOf<Name extends Table>(table: Name) {
    const rows = await db.selectFrom<Table>(table).select('record').where('shotId', '=', id).execute();
    return { put: rows.map(({ record }): unknown => JSON.parse(record)), deleted: [] } as ShotChanges[Name];
  }
  async function onlyOf<Name extends Single>(name: Name) {
    const row = await db
      .selectFrom<SingleTable>(SINGLES[name])
      .select('record')
      .where('shotId', '=', id)
      .executeTakeFirst();
    return (row && JSON.parse(row.record)) as ShotChanges[Name];
  }
  return withChanges(emptyContent(filmId), {
    sequences: await allOf('sequences'),
    drawings: await allOf('drawings'),
    layers: await allOf('layers'),
    soundClips: await allOf('soundClips'),
    soundtrackUse: await onlyOf('soundtrackUse'),
    camera: await onlyOf('camera'),
  });
}

/** Touches this shot's rows only, whatever ids the changes hold. */
export async function writeChanges(db: Queries, shotId: string, changes: ShotChanges): Promise<void> {
  for (const kind of SINGLE_KINDS) {
    if (!changes[kind]) continue;
    const record = JSON.stringify(changes[kind]);
    await db
      .insertInto(SINGLES[kind])
      .values({ shotId, record })
      .onConflict((conflict) => conflict.column('shotId').doUpdateSet({ record }))
      .execute();
  }
  for (const table of TABLES) {
    const { put, deleted } = changes[table];
    for (const ids of inChunks(deleted)) {
      await db.deleteFrom(table).where('id', 'in', ids).where('shotId', '=', shotId).execute();
    }
    for (const records of inChunks<{ id: string }>(put)) {
      await db
        .insertInto(table)
        .values(records.map((record) => ({ id: record.id, shotId, record: JSON.stringify(record) })))
        .onConflict((conflict) =>
          conflict
            .column('id')
            .doUpdateSet((update) => ({ record: update.ref('excluded.record') }))
            .where(`${table}.shotId`, '=', shotId),
        )
        .execute();
    }
  }
}

/** The ids that these changes would store, but that records of other shots have. */
export async function idsOfOtherShots(db: Queries, shotId: string, changes: ShotChanges): Promise<string[]> {
  const taken: string[] = [];
  for (const table of TABLES) {
    for (const ids of inChunks(changes[table].put.map(({ id }) => id))) {
      const rows = await db
        .selectFrom(table)
        .select('id')
        .where('id', 'in', ids)
        .where('shotId', '!=', shotId)
        .execute();
      taken.push(...rows.map(({ id }) => id));
    }
  }
  return taken;
}
