import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('modelSheets')
    .addColumn('id', 'text', primary)
    .addColumn('filmId', 'text', childOf('films'))
    .addColumn('number', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('bitmapKey', 'text', required)
    .execute();
  await schema.createIndex('modelSheets_filmId').on('modelSheets').column('filmId').execute();
}
