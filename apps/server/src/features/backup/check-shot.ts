import {
  brokenInvariants,
  celOf,
  drawingsIn,
  drawOverSchema,
  emptyContent,
  shotChangesSchema,
  shotLength,
  withChanges,
  type ShotChanges,
  type ShotContent,
} from '@pegbar/model';
import type { z } from 'zod';
import type { Queries } from '../../platform/database/database.ts';
import { keysOfSound } from '../media/references.ts';
import { SINGLE_KINDS, SINGLES } from '../shots/content-rows.ts';
import type { ShotRow } from '../shots/shot-rows.ts';
import { versionsOfShot } from '../versions/version-rows.ts';
import { referenceProblems, type Use } from './check-references.ts';

// The server trusts its stored records. This reads them as if they came from anywhere.

const LISTS = ['sequences', 'drawings', 'layers', 'soundClips'] as const;

interface StoredRecord {
  readonly kind: keyof ShotChanges;
  readonly recordId: string;
  /** Null in a version that did not have the record. */
  readonly record: string | null;
}

function parsed<Schema extends z.ZodType>(schema: Schema, text: string): z.infer<Schema> | undefined {
  try {
    return schema.safeParse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}

function readRecords(records: readonly StoredRecord[], problems: string[]): ShotChanges {
  const none = () => ({ put: [], deleted: [] });
  const changes: ShotChanges = { sequences: none(), drawings: none(), layers: none(), soundClips: none() };
  for (const { kind, recordId, record } of records) {
    if (kind === 'soundtrackUse') {
      changes.soundtrackUse = parsed(shotChangesSchema.shape.soundtrackUse, record ?? '');
      if (!changes.soundtrackUse) problems.push('its use of the soundtrack cannot be read');
    } else if (kind === 'camera') {
      changes.camera = parsed(shotChangesSchema.shape.camera, record ?? '');
      if (!changes.camera) problems.push('its camera cannot be read');
    } else if (record === null) changes[kind].deleted.push(recordId);
    else {
      const row = parsed(shotChangesSchema.shape[kind].shape.put.element, record);
      if (row?.id === recordId) (changes[kind].put as unknown[]).push(row);
      else problems.push(`the record ${recordId} in ${kind} cannot be read`);
    }
  }
  return changes;
}

async function presentRecords(db: Queries, shotId: string): Promise<StoredRecord[]> {
  const lists: StoredRecord[][] = [];
  for (const kind of LISTS) {
    const rows = await db.selectFrom(kind).select(['id', 'record']).where('shotId', '=', shotId).execute();
    lists.push(rows.map(({ id, record }) => ({ kind, recordId: id, record })));
  }
  for (const kind of SINGLE_KINDS) {
    const rows = await db.selectFrom(SINGLES[kind]).select('record').where('shotId', '=', shotId).execute();
    lists.push(rows.map(({ record }) => ({ kind, recordId: '', record })));
  }
  return lists.flat();
}

function treeProblems(content: ShotContent, changes: ShotChanges, frameCount: number): string[] {
  const sequenceIds = new Set(content.sequences.map(({ id }) => id));
  const celIds = new Set(drawingsIn(content.sequences).map(celOf));
  const frames = shotLength(content);
  return [
    ...changes.drawings.put
      .filter(({ sequenceId }) => !sequenceIds.has(sequenceId))
      .map(({ id }) => `the drawing ${id} is in no sequence`),
    ...changes.layers.put
      .filter(({ drawingId }) => !celIds.has(drawingId))
      .map(({ id }) => `the layer ${id} is in no drawing`),
    ...brokenInvariants(content),
    ...(frames === frameCount ? [] : [`it is recorded with ${frameCount} frames, but has ${frames}`]),
  ];
}

/** A version holds the files of its past records. Otherwise each layer and clip holds its own. */
function usesIn({ layers, soundClips }: ShotChanges, versionId?: string): Use[] {
  return [
    ...layers.put.flatMap(({ id, bitmapKey: key }) => (key ? [{ holderId: versionId ?? id, key }] : [])),
    ...soundClips.put.flatMap(({ id, sound }) =>
      keysOfSound(sound).map((key) => ({ holderId: versionId ?? id, key, mayBeAbsent: true })),
    ),
  ];
}

async function usesByNotes(db: Queries, shotId: string, problems: string[]): Promise<Use[]> {
  const notes = await db
    .selectFrom('notes')
    .select(['id', 'drawOver'])
    .where('shotId', '=', shotId)
    .execute();
  return notes.flatMap(({ id, drawOver }) => {
    if (drawOver === null) return [];
    const key = parsed(drawOverSchema, drawOver)?.key;
    if (key === undefined) problems.push(`the draw-over of the note ${id} cannot be read`);
    return key === undefined ? [] : { holderId: id, key };
  });
}

/** All that is wrong with a shot, its versions and its notes. */
export async function shotProblems(db: Queries, shot: ShotRow): Promise<string[]> {
  const problems: string[] = [];
  const present = readRecords(await presentRecords(db, shot.id), problems);
  let content: ShotContent = {
    ...withChanges(emptyContent(shot.filmId), present),
    cutFrames: shot.cutFrames,
  };
  const found = [problems, treeProblems(content, present, shot.frameCount)];
  const uses = [usesIn(present)];

  // A version is the one after it with its own past records laid over, so it would only repeat that one's faults.
  let isSound = found.flat().length === 0;
  for (const { id, number, cutFrames, frameCount } of await versionsOfShot(db, shot.id).execute()) {
    const unreadable: string[] = [];
    const records = await db.selectFrom('versionRecords').selectAll().where('versionId', '=', id).execute();
    const past = readRecords(records, unreadable);
    content = { ...withChanges(content, past), cutFrames };
    const own: string[] = [...unreadable, ...(isSound ? treeProblems(content, past, frameCount) : [])];
    isSound &&= own.length === 0;
    found.push(own.map((problem) => `in version ${number}, ${problem}`));
    uses.push(usesIn(past, id));
  }
  uses.push(await usesByNotes(db, shot.id, problems));
  return [...found.flat(), ...(await referenceProblems(db, shot.id, uses.flat()))];
}
