import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('versions')
    .addColumn('id', 'text', primary)
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('number', 'integer', required)
    .addColumn('name', 'text')
    .addColumn('reason', 'text', required)
    .addColumn('authorIds', 'text', required)
    .addColumn('startedAt', 'text', required)
    .addColumn('changedAt', 'text', required)
    .addColumn('keptAt', 'text', required)
    .addColumn('posterFrame', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('frameCount', 'integer', required)
    .addColumn('cutFrames', 'integer')
    .addColumn('lateOutboxId', 'text')
    .addUniqueConstraint('versions_number', ['shotId', 'number'])
    .execute();

  await schema
    .createTable('versionRecords')
    .addColumn('versionId', 'text', childOf('versions'))
    .addColumn('kind', 'text', required)
    .addColumn('recordId', 'text', required)
    .addColumn('record', 'text')
    .addPrimaryKeyConstraint('versionRecords_key', ['versionId', 'kind', 'recordId'])
    .execute();

  await schema
    .createTable('shotWork')
    .addColumn('shotId', 'text', (column) => childOf('shots')(column).primaryKey())
    .addColumn('authorIds', 'text', required)
    .addColumn('startedAt', 'text')
    .addColumn('changedAt', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('outboxId', 'text')
    .addColumn('posterFrame', 'integer', required)
    .execute();
  await schema.createIndex('shotWork_startedAt').on('shotWork').column('startedAt').execute();
}
