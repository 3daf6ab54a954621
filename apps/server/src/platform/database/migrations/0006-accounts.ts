import type { Kysely } from 'kysely';
import { primary, required } from './columns.ts';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('allowances')
    .addColumn('key', 'text', primary)
    .addColumn('spent', 'integer', required)
    .addColumn('endsAt', 'text', required)
    .execute();
  await db.schema.createIndex('allowancesByEnd').on('allowances').column('endsAt').execute();
}
