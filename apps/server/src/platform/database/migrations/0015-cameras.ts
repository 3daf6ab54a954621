import type { Kysely } from 'kysely';
import { childOf, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('cameras')
    .addColumn('shotId', 'text', (column) => childOf('shots')(column).primaryKey())
    .addColumn('record', 'text', required)
    .execute();
}
