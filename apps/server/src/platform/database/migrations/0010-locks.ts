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
}
