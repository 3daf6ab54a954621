import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const index = (table: string, column: string) =>
    schema.createIndex(`${table}_${column}`).on(table).column(column).execute();

  // `invitedBy` is history, which outlives an account.
  await schema
    .createTable('invitations')
    .addColumn('id', 'text', primary)
    .addColumn('filmId', 'text', childOf('films'))
    .addColumn('email', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('invitedBy', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('sentAt', 'text', required)
    .addColumn('linkSeed', 'text', required)
    .addColumn('linkHash', 'text', (column) => column.notNull().unique())
    .addColumn('linkExpiresAt', 'text', required)
    .addColumn('linkAdmittedAt', 'text')
    .execute();
  await index('invitations', 'filmId');
  await index('invitations', 'email');

  await schema
    .createTable('queuedMails')
    .addColumn('id', 'text', primary)
    .addColumn('recipient', 'text', required)
    .addColumn('topic', 'text')
    .addColumn('sealed', 'text')
    .addColumn('queuedAt', 'text', required)
    .addColumn('nextTryAt', 'text')
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index('queuedMails', 'topic');
  await index('queuedMails', 'nextTryAt');
  await index('queuedMails', 'expiresAt');
}
