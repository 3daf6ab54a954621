import type { Kysely } from 'kysely';
import { childOf, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('shotLocks')
    .addColumn('shotId', 'text', (column) => childOf('shots')(column).primaryKey())
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('deviceId', 'text')
    .addColumn('acquiredAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addColumn('activeAt', 'text', required)
    .addColumn('togetherUntil', 'text')
    .addColumn('askerId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .execute();
  for (const column of ['userId', 'askerId']) {
    await schema.createIndex(`shotLocks_${column}`).on('shotLocks').column(column).execute();
  }

  await schema
    .createTable('layerClaims')
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('layerId', 'text', required)
    .addColumn('drawingId', 'text', required)
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('peerId', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('layerClaims_key', ['shotId', 'layerId'])
    .execute();
  await schema.createIndex('layerClaims_userId').on('layerClaims').column('userId').execute();
}
