import type { Kysely } from 'kysely';
import { inChunks } from '../database.ts';
import { childOf, required } from './columns.ts';

interface Earlier {
  layers: { id: string; shotId: string; record: string };
  soundClips: Earlier['layers'];
  soundtracks: { filmId: string; soundKey: string };
  files: { key: string };
  fileReferences: { scopeId: string; holderId: string; key: string };
}

async function referToPresentFiles(db: Kysely<Earlier>): Promise<void> {
  const references: Earlier['fileReferences'][] = [];
  async function addSound(scopeId: string, holderId: string, folder: string) {
    const files = await db.selectFrom('files').select('key').where('key', 'like', `${folder}/%`).execute();
    references.push(...files.map(({ key }) => ({ scopeId, holderId, key })));
  }
  for (const { id, shotId, record } of await db.selectFrom('layers').selectAll().execute()) {
    const { bitmapKey } = JSON.parse(record) as { bitmapKey: string | null };
    if (bitmapKey) references.push({ scopeId: shotId, holderId: id, key: bitmapKey });
  }
  for (const { id, shotId, record } of await db.selectFrom('soundClips').selectAll().execute()) {
    await addSound(shotId, id, (JSON.parse(record) as { sound: { key: string } }).sound.key);
  }
  for (const { filmId, soundKey } of await db.selectFrom('soundtracks').selectAll().execute()) {
    await addSound(filmId, 'soundtrack', soundKey);
  }
  for (const rows of inChunks(references)) await db.insertInto('fileReferences').values(rows).execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  for (const column of ['collectAt', 'releasedBy']) {
    await schema.alterTable('files').addColumn(column, 'text').execute();
    await schema.createIndex(`files_${column}`).on('files').column(column).execute();
  }

  // A scope is a shot, a film or a backup, and a clip may name a sound that is gone, so there are no foreign keys.
  await schema
    .createTable('fileReferences')
    .addColumn('scopeId', 'text', required)
    .addColumn('holderId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('expiresAt', 'text')
    .addPrimaryKeyConstraint('fileReferences_key', ['scopeId', 'holderId', 'key'])
    .execute();
  await schema.createIndex('fileReferences_by_key').on('fileReferences').column('key').execute();

  await schema
    .createTable('fileRemovals')
    .addColumn('key', 'text', (column) => column.notNull().primaryKey())
    .addColumn('state', 'text', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('claimId', 'text')
    .execute();
  await schema.createIndex('fileRemovals_dueAt').on('fileRemovals').column('dueAt').execute();

  await schema
    .createTable('discardedFilms')
    .addColumn('filmId', 'text', (column) => childOf('films')(column).primaryKey())
    .execute();

  await referToPresentFiles(db as Kysely<Earlier>);
}
