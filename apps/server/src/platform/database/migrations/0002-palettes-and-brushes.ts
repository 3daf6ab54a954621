import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

const LIST_OWNERS = { paletteColors: 'users', filmColors: 'films', brushPresets: 'users' };

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  for (const [table, owners] of Object.entries(LIST_OWNERS)) {
    await schema
      .createTable(table)
      .addColumn('id', 'text', primary)
      .addColumn('ownerId', 'text', childOf(owners))
      .addColumn('position', 'integer', required)
      .addColumn('fields', 'text', required)
      .execute();
    await schema
      .createIndex(`${table}_ownerId_position`)
      .on(table)
      .columns(['ownerId', 'position'])
      .execute();
  }

  await schema
    .createTable('brushTips')
    .addColumn('key', 'text', primary)
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('uploadedAt', 'text', required)
    .execute();
  await schema.createIndex('brushTips_userId').on('brushTips').column('userId').execute();

  await schema
    .createTable('toolSettings')
    .addColumn('userId', 'text', (column) => childOf('users')(column).primaryKey())
    .addColumn('record', 'text', required)
    .execute();
}
