import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const index = (table: string, column: string) =>
    schema.createIndex(`${table}_${column}`).on(table).column(column).execute();

  await schema.alterTable('signInMails').addColumn('invitationHash', 'text').execute();
  await schema
    .alterTable('signInMails')
    .addColumn('askedFrom', 'text', (column) => column.notNull().defaultTo('browser'))
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index('sessions', 'userId');
  await index('sessions', 'expiresAt');

  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', childOf('users'))
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();
  await index('identities', 'userId');

  await schema
    .createTable('appleGrants')
    .addColumn('subject', 'text', required)
    .addColumn('clientId', 'text', required)
    .addColumn('refreshToken', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addPrimaryKeyConstraint('appleGrants_key', ['subject', 'clientId'])
    .execute();
  await index('appleGrants', 'userId');

  await schema
    .createTable('tickets')
    .addColumn('hash', 'text', primary)
    .addColumn('purpose', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index('tickets', 'expiresAt');

  await schema
    .createTable('allowances')
    .addColumn('key', 'text', primary)
    .addColumn('spent', 'integer', required)
    .addColumn('endsAt', 'text', required)
    .execute();
  await index('allowances', 'endsAt');
}
