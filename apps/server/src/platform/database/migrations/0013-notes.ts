import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notes')
    .addColumn('id', 'text', primary)
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('number', 'integer', required)
    .addColumn('authorId', 'text')
    .addColumn('importedAuthor', 'text')
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('sequenceId', 'text')
    .addColumn('drawingId', 'text')
    .addColumn('intoHold', 'integer', required)
    .addColumn('repeat', 'integer', required)
    .addColumn('frame', 'integer', required)
    .addColumn('drawOver', 'text')
    .addColumn('versionId', 'text', (column) => column.references('versions.id').onDelete('set null'))
    .addColumn('resolvedAt', 'text')
    .addUniqueConstraint('notes_number', ['shotId', 'number'])
    .execute();
  await schema.createIndex('notes_versionId').on('notes').column('versionId').execute();

  await schema
    .createTable('noteReplies')
    .addColumn('id', 'text', primary)
    .addColumn('noteId', 'text', childOf('notes'))
    .addColumn('number', 'integer', required)
    .addColumn('authorId', 'text')
    .addColumn('importedAuthor', 'text')
    .addColumn('text', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addUniqueConstraint('noteReplies_number', ['noteId', 'number'])
    .execute();

  await schema
    .createTable('deletedNotes')
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint('deletedNotes_key', ['shotId', 'id'])
    .execute();
}
