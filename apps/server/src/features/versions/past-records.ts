import { changesBetween, withChanges, type ShotChanges, type ShotContent } from '@pegbar/model';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { addFileReferences, keysOfSound, type FileHolder } from '../media/references.ts';
import { SINGLE_KINDS } from '../shots/content-rows.ts';
import type { VersionRow } from './version-rows.ts';

// A version copies nothing when it is kept. The first change to a record after that gives the version the record as
// it was, along with its files. So a version is the present shot, with its own and all newer past records laid over it.

type PastRecord = Omit<Tables['versionRecords'], 'versionId'>;

const LISTS = ['sequences', 'drawings', 'layers', 'soundClips'] as const;

function pastRecordsIn(changes: ShotChanges): PastRecord[] {
  const records = LISTS.flatMap((kind): PastRecord[] => [
    ...changes[kind].put.map((row) => ({ kind, recordId: row.id, record: JSON.stringify(row) })),
    ...changes[kind].deleted.map((recordId) => ({ kind, recordId, record: null })),
  ]);
  const singles = SINGLE_KINDS.filter((kind) => changes[kind]);
  return [
    ...records,
    ...singles.map((kind) => ({ kind, recordId: '', record: JSON.stringify(changes[kind]) })),
  ];
}

/** Records were checked on their way into the shot. A field that the model gains reaches old ones by a migration. */
function changesIn(records: readonly PastRecord[]): ShotChanges {
  function listOf<Kind extends (typeof LISTS)[number]>(kind: Kind) {
    const own = records.filter((each) => each.kind === kind);
    return {
      put: own.flatMap(({ record }): unknown => (record === null ? [] : JSON.parse(record))),
      deleted: own.flatMap(({ recordId, record }) => (record === null ? recordId : [])),
    } as ShotChanges[Kind];
  }
  function onlyOf<Kind extends (typeof SINGLE_KINDS)[number]>(kind: Kind) {
    const record = records.find((each) => each.kind === kind)?.record;
    return (record ? JSON.parse(record) : undefined) as ShotChanges[Kind];
  }
  return {
    sequences: listOf('sequences'),
    drawings: listOf('drawings'),
    layers: listOf('layers'),
    soundClips: listOf('soundClips'),
    soundtrackUse: onlyOf('soundtrackUse'),
    camera: onlyOf('camera'),
  };
}

export function asFileHolder({ id, shotId }: VersionRow): FileHolder {
  return { scopeId: shotId, holderId: id };
}

/** A record that the version has already is from nearer its own time, and stays. */
async function addPastRecords(
  db: Queries,
  version: VersionRow,
  records: readonly PastRecord[],
): Promise<void> {
  for (const chunk of inChunks(records)) {
    const added = await db
      .insertInto('versionRecords')
      .values(chunk.map((record) => ({ ...record, versionId: version.id })))
      .onConflict((conflict) => conflict.doNothing())
      .returning(['kind', 'recordId', 'record'])
      .execute();
    const { layers, soundClips } = changesIn(added);
    await addFileReferences(db, asFileHolder(version), [
      ...layers.put.flatMap(({ bitmapKey }) => bitmapKey ?? []),
      ...soundClips.put.flatMap(({ sound }) => keysOfSound(sound)),
    ]);
  }
}

/** Every change to a shot that has versions must come through here, with the newest of them. */
export function preserveRecords(
  db: Queries,
  newest: VersionRow,
  before: ShotContent,
  after: ShotContent,
): Promise<void> {
  return addPastRecords(db, newest, pastRecordsIn(changesBetween(after, before)));
}

/** Before a version is dropped: the one before it relied on its records. */
export async function handDownRecords(db: Queries, from: VersionRow, older: VersionRow): Promise<void> {
  const records = await db
    .selectFrom('versionRecords')
    .select(['kind', 'recordId', 'record'])
    .where('versionId', '=', from.id)
    .execute();
  await addPastRecords(db, older, records);
}

/** `present` is the shot's content as the same transaction read it. */
export async function contentOfVersion(
  db: Queries,
  { shotId, number, cutFrames }: VersionRow,
  present: ShotContent,
): Promise<ShotContent> {
  const newestFirst = await db
    .selectFrom('versions')
    .innerJoin('versionRecords', 'versionId', 'versions.id')
    .select(['kind', 'recordId', 'record'])
    .where('shotId', '=', shotId)
    .where('number', '>=', number)
    .orderBy('number', 'desc')
    .execute();
  const nearest = new Map(newestFirst.map((each) => [`${each.kind} ${each.recordId}`, each]));
  return { ...withChanges(present, changesIn([...nearest.values()])), cutFrames };
}
