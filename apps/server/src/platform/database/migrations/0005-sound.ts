import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const childOf = (table: string, column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('soundClips')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('shotId', 'text', (column) => childOf('shots', column))
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('soundClips_shotId').on('soundClips').column('shotId').execute();

  await schema
    .createTable('soundtrackUses')
    .addColumn('shotId', 'text', (column) => childOf('shots', column).primaryKey())
    .addColumn('record', 'text', required)
    .execute();

  await schema
    .createTable('soundtracks')
    .addColumn('filmId', 'text', (column) => childOf('films', column).primaryKey())
    .addColumn('name', 'text', required)
    .addColumn('soundKey', 'text', required)
    .addColumn('samples', 'integer', required)
    .execute();
}
