import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const shots = schema.alterTable('shots');
  for (const [name, value] of Object.entries({ stage: 'boards', status: 'todo', brief: '' })) {
    await shots.addColumn(name, 'text', (column) => column.notNull().defaultTo(value)).execute();
  }
  await shots.addColumn('dueDate', 'text').execute();
  await shots
    .addColumn('assigneeId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .execute();
  await schema.createIndex('shots_assigneeId').on('shots').column('assigneeId').execute();

  await schema
    .createTable('inboxEntries')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('kind', 'text', required)
    .addColumn('stage', 'text', required)
    .addColumn('actorId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('noteId', 'text')
    .addColumn('frame', 'integer', required)
    .addColumn('excerpt', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('readAt', 'text')
    .addColumn('mailAt', 'text')
    .execute();
  for (const columns of [['userId', 'createdAt'], ['shotId'], ['actorId'], ['mailAt']]) {
    await schema.createIndex(`inboxEntries_${columns[0]}`).on('inboxEntries').columns(columns).execute();
  }

  await schema
    .createTable('inboxMailOptOuts')
    .addColumn('userId', 'text', (column) => childOf('users')(column).primaryKey())
    .execute();
}
