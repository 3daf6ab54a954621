import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';
import type { ListTableName, Tables } from '../../platform/database/tables.ts';

export type ListRow = Tables[ListTableName];

export function listRows(db: Queries, table: ListTableName, ownerId: string): Promise<ListRow[]> {
  return db.selectFrom(table).selectAll().where('ownerId', '=', ownerId).orderBy('position').execute();
}

export function findRow(db: Queries, table: ListTableName, id: string): Promise<ListRow | undefined> {
  return db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
}

export async function countRows(db: Queries, table: ListTableName, ownerId: string): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(db.fn.countAll().as('count'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Moves the rows at a position, and all after it, one place on or back. */
async function shift(db: Queries, table: ListTableName, ownerId: string, from: number, by: 1 | -1) {
  await db
    .updateTable(table)
    .set((row) => ({ position: row('position', '+', by) }))
    .where('ownerId', '=', ownerId)
    .where('position', '>=', from)
    .execute();
}

/** A position past the end means the end. */
export async function insertRow(
  db: Queries,
  table: ListTableName,
  {
    id = randomUUID(),
    ownerId,
    fields,
    position = Infinity,
  }: Pick<ListRow, 'ownerId' | 'fields'> & Partial<ListRow>,
): Promise<ListRow> {
  const row = { id, ownerId, fields, position: Math.min(position, await countRows(db, table, ownerId)) };
  await shift(db, table, ownerId, row.position, 1);
  await db.insertInto(table).values(row).execute();
  return row;
}

export async function deleteRow(db: Queries, table: ListTableName, row: ListRow): Promise<void> {
  await db.deleteFrom(table).where('id', '=', row.id).execute();
  await shift(db, table, row.ownerId, row.position, -1);
}
