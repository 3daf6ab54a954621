import type { Kysely } from 'kysely';
import { primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('exports')
    .addColumn('id', 'text', primary)
    .addColumn('filmId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('shotId', 'text')
    .addColumn('revision', 'integer')
    .addColumn('request', 'text', required)
    .addColumn('fileName', 'text', required)
    .addColumn('frames', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('percent', 'integer', required)
    .addColumn('sizeBytes', 'bigint')
    .addColumn('losses', 'text', required)
    .addColumn('failure', 'text')
    .addColumn('claimId', 'text')
    .addColumn('claimedUntil', 'text')
    .addColumn('attempts', 'integer', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addForeignKeyConstraint('exports_member', ['filmId', 'userId'], 'members', ['filmId', 'userId'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();
  await schema.createIndex('exports_userId').on('exports').columns(['userId', 'filmId']).execute();
  await schema.createIndex('exports_status').on('exports').column('status').execute();

  await schema
    .createTable('exportSources')
    .addColumn('exportId', 'text', required)
    .addColumn('sourceId', 'text', required)
    .addColumn('record', 'text', required)
    .addPrimaryKeyConstraint('exportSources_key', ['exportId', 'sourceId'])
    .execute();
}
