import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  const index = (table: string, ...columns: string[]) =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns)
      .execute();

  await schema
    .createTable('installation')
    .addColumn('id', 'integer', primary)
    .addColumn('secret', 'text', required)
    .addColumn('epoch', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();

  await schema
    .createTable('signInMails')
    .addColumn('linkHash', 'text', primary)
    .addColumn('codeHash', 'text')
    .addColumn('email', 'text', required)
    .addColumn('wrongTries', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await index('signInMails', 'email');
  await index('signInMails', 'expiresAt');

  await schema
    .createTable('wrongCodes')
    .addColumn('email', 'text', required)
    .addColumn('triedAt', 'text', required)
    .execute();
  await index('wrongCodes', 'email');
  await index('wrongCodes', 'triedAt');

  // `ownerId` and a shot's `updatedBy` are history, which outlives an account, so they are not foreign keys.
  await schema
    .createTable('films')
    .addColumn('id', 'text', primary)
    .addColumn('title', 'text', required)
    .addColumn('ownerId', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await schema
    .createTable('members')
    .addColumn('filmId', 'text', childOf('films'))
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('role', 'text', required)
    .addColumn('joinedAt', 'text', required)
    .addPrimaryKeyConstraint('members_key', ['filmId', 'userId'])
    .execute();
  await index('members', 'userId');

  await schema
    .createTable('shots')
    .addColumn('id', 'text', primary)
    .addColumn('filmId', 'text', childOf('films'))
    .addColumn('name', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('fps', 'integer', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('frameCount', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('contentStamp', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('updatedBy', 'text', required)
    .execute();
  await index('shots', 'filmId', 'position');

  for (const table of ['sequences', 'drawings', 'layers']) {
    await schema
      .createTable(table)
      .addColumn('id', 'text', primary)
      .addColumn('shotId', 'text', childOf('shots'))
      .addColumn('record', 'text', required)
      .execute();
    await index(table, 'shotId');
  }

  await schema
    .createTable('outboxes')
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('userId', 'text', childOf('users'))
    .addColumn('outboxId', 'text', required)
    .addColumn('lastNumber', 'bigint', required)
    .addPrimaryKeyConstraint('outboxes_key', ['shotId', 'userId', 'outboxId'])
    .execute();

  await schema
    .createTable('files')
    .addColumn('key', 'text', primary)
    .addColumn('filmId', 'text', childOf('films'))
    .addColumn('sizeBytes', 'integer', required)
    .addColumn('sha256', 'text', required)
    .addColumn('uploadedAt', 'text', required)
    .execute();
  await index('files', 'filmId');
}
