import type { Kysely } from 'kysely';
import { childOf, primary, required } from './columns.ts';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('soundClips')
    .addColumn('id', 'text', primary)
    .addColumn('shotId', 'text', childOf('shots'))
    .addColumn('record', 'text', required)
    .execute();
  await schema.createIndex('soundClips_shotId').on('soundClips').column('shotId').execute();

  await schema
    .createTable('soundtrackUses')
    .addColumn('shotId', 'text', (column) => childOf('shots')(column).primaryKey())
    .addColumn('record', 'text', required)
    .execute();

  await schema
    .createTable('soundtracks')
    .addColumn('filmId', 'text', (column) => childOf('films')(column).primaryKey())
    .addColumn('name', 'text', required)
    .addColumn('soundKey', 'text', required)
    .addColumn('samples', 'integer', required)
    .execute();
}
