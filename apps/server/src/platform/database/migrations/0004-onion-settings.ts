import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('onionSettings')
    .addColumn('shotId', 'text', (column) => column.notNull().references('shots.id').onDelete('cascade'))
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('record', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('onionSettings_key', ['shotId', 'userId'])
    .execute();
  await schema.createIndex('onionSettings_userId').on('onionSettings').column('userId').execute();
}
