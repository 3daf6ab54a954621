import { drawOverKeysOf, layersIn } from '@pegbar/model';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { inChunks, type Database, type Queries } from '../../platform/database/database.ts';
import { discardUnnamed } from '../media/file-rows.ts';
import { addFileReferences, keysOfSound } from '../media/references.ts';
import { findShot } from '../shots/shot-rows.ts';
import type { FilmSource, ShotSource, Sources } from './documents.ts';
import { UNFINISHED, type ExportRow } from './export-rows.ts';

// An export reads only its own copies of the records. They are the holders of its files, and its id is their scope.

async function keep(db: Queries, exportId: string, sourceId: string, source: object, keys: string[]) {
  const record = JSON.stringify(source);
  await db
    .insertInto('exportSources')
    .values({ exportId, sourceId, record })
    .onConflict((conflict) => conflict.columns(['exportId', 'sourceId']).doUpdateSet({ record }))
    .execute();
  await addFileReferences(db, { scopeId: exportId, holderId: sourceId }, keys);
}

export function keysOfShot({ content: { sequences, soundClips }, notes }: ShotSource): string[] {
  return [
    ...layersIn(sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []),
    ...soundClips.flatMap(({ sound }) => keysOfSound(sound)),
    ...drawOverKeysOf(notes),
  ];
}

export function keepShot(db: Queries, exportId: string, source: ShotSource): Promise<void> {
  return keep(db, exportId, source.shot.id, source, keysOfShot(source));
}

export function keepFilm(db: Queries, exportId: string, filmId: string, source: FilmSource): Promise<void> {
  const { soundtrack, facts } = source;
  return keep(db, exportId, filmId, source, [
    ...(soundtrack ? keysOfSound(soundtrack.sound) : []),
    ...(facts.modelSheets ?? []).map(({ bitmapKey }) => bitmapKey),
  ]);
}

export async function loadSource<Source>(
  database: Database,
  exportId: string,
  sourceId: string,
): Promise<Source> {
  await nextTurn();
  const { record } = await database.read((db) =>
    db
      .selectFrom('exportSources')
      .select('record')
      .where('exportId', '=', exportId)
      .where('sourceId', '=', sourceId)
      .executeTakeFirstOrThrow(),
  );
  return JSON.parse(record) as Source;
}

/** A shot at a time, so that other people's saves get in between. */
export async function loadSources(database: Database, { id, filmId }: ExportRow): Promise<Sources> {
  const film = await loadSource<FilmSource>(database, id, filmId);
  const shots = new Map<string, ShotSource>();
  for (const shot of film.shots) shots.set(shot.id, await loadSource(database, id, shot.id));
  return { film, shots };
}

/** The sources of exports that have ended, or are gone. */
export function spentSources(db: Queries) {
  return db
    .selectFrom('exportSources')
    .select(['exportId', 'sourceId'])
    .where('exportId', 'not in', db.selectFrom('exports').select('id').where('status', 'in', UNFINISHED));
}

/** Lets a source's files go, and leaves each as it would be had no export held it. */
export async function dropSource(db: Queries, exportId: string, sourceId: string, at: string): Promise<void> {
  await db
    .deleteFrom('exportSources')
    .where('exportId', '=', exportId)
    .where('sourceId', '=', sourceId)
    .execute();
  const held = await db
    .deleteFrom('fileReferences')
    .where('scopeId', '=', exportId)
    .where('holderId', '=', sourceId)
    .returning('key')
    .execute();
  const isAlive =
    (await findShot(db, sourceId)) ??
    (await db.selectFrom('films').select('id').where('id', '=', sourceId).executeTakeFirst());
  for (const keys of inChunks(held.map(({ key }) => key))) {
    // A deleted shot's files go now. Any other that is waiting for the collector keeps its time.
    const files = db.selectFrom('files').select('key').where('key', 'in', keys);
    const due = await (isAlive ? files.where('collectAt', 'is', null) : files).execute();
    await discardUnnamed(
      db,
      due.map(({ key }) => key),
      at,
    );
  }
}
