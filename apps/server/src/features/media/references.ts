import { peaksKey, pieceIndexAt, pieceKey, type ShotChanges, type Sound } from '@pegbar/model';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import { discardUnnamed, releaseFiles } from './file-rows.ts';

// A file stays for as long as the table `fileReferences` names it. Change that in the write that changes the holder.

/** What names files: a layer, clip or version, whose scope is its shot, or a soundtrack, whose scope is its film. */
export interface FileHolder {
  /** Deleting this shot or film drops the holder's references too. */
  readonly scopeId: string;
  readonly holderId: string;
}

export function keysOfSound({ key, samples }: Sound): string[] {
  const pieces = Array.from({ length: pieceIndexAt(samples - 1) + 1 }, (_, index) => pieceKey(key, index));
  return [...pieces, peaksKey(key)];
}

async function insertReferences(
  db: Queries,
  scopeId: string,
  keysByHolder: ReadonlyMap<string, Iterable<string>>,
): Promise<void> {
  const rows = [...keysByHolder].flatMap(([holderId, keys]) =>
    [...keys].map((key) => ({ scopeId, holderId, key })),
  );
  for (const chunk of inChunks(rows)) {
    await db
      .insertInto('fileReferences')
      .values(chunk)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Writes only what differs. Gives the references that were dropped. */
async function replaceReferences(
  db: Queries,
  scopeId: string,
  keysByHolder: ReadonlyMap<string, readonly string[]>,
): Promise<{ holderId: string; key: string }[]> {
  const toAdd = new Map([...keysByHolder].map(([holderId, keys]) => [holderId, new Set(keys)]));
  const dropped: { holderId: string; key: string }[] = [];
  for (const holderIds of inChunks([...keysByHolder.keys()])) {
    const present = await db
      .selectFrom('fileReferences')
      .select(['holderId', 'key'])
      .where('scopeId', '=', scopeId)
      .where('holderId', 'in', holderIds)
      .execute();
    for (const each of present) if (!toAdd.get(each.holderId)!.delete(each.key)) dropped.push(each);
  }

  // A holder that lost a key is written afresh, which takes one statement for any number of holders.
  const losers = [...new Set(dropped.map(({ holderId }) => holderId))];
  for (const holderIds of inChunks(losers)) {
    await db
      .deleteFrom('fileReferences')
      .where('scopeId', '=', scopeId)
      .where('holderId', 'in', holderIds)
      .execute();
    for (const holderId of holderIds) toAdd.set(holderId, new Set(keysByHolder.get(holderId)));
  }
  await insertReferences(db, scopeId, toAdd);
  return dropped;
}

const keysIn = (rows: readonly { key: string }[]) => rows.map(({ key }) => key);

/** The holder names these files as well as those that it did. */
export function addFileReferences(db: Queries, holder: FileHolder, keys: readonly string[]): Promise<void> {
  return insertReferences(db, holder.scopeId, new Map([[holder.holderId, keys]]));
}

/** From now on the holder names these files, and no others. */
export async function setFileReferences(
  db: Queries,
  { scopeId, holderId }: FileHolder,
  keys: readonly string[],
  at: string,
): Promise<void> {
  const dropped = await replaceReferences(db, scopeId, new Map([[holderId, keys]]));
  await releaseFiles(db, keysIn(dropped), { scopeId, at, paintedOver: false });
}

export function dropFileReferences(db: Queries, holder: FileHolder, at: string): Promise<void> {
  return setFileReferences(db, holder, [], at);
}

/** Each layer and clip is a holder of its own, so this costs as much as the change, whatever the shot's size. */
export async function followShotChanges(
  db: Queries,
  shotId: string,
  { layers, soundClips }: ShotChanges,
  at: string,
): Promise<void> {
  const keysByHolder = new Map<string, string[]>();
  for (const id of [...layers.deleted, ...soundClips.deleted]) keysByHolder.set(id, []);
  for (const { id, bitmapKey } of layers.put) keysByHolder.set(id, bitmapKey ? [bitmapKey] : []);
  for (const { id, sound } of soundClips.put) keysByHolder.set(id, keysOfSound(sound));

  const dropped = await replaceReferences(db, shotId, keysByHolder);
  const living = new Set(layers.put.map(({ id }) => id));
  for (const paintedOver of [true, false]) {
    const keys = keysIn(dropped.filter(({ holderId }) => living.has(holderId) === paintedOver));
    await releaseFiles(db, keys, { scopeId: shotId, at, paintedOver });
  }
}

/** For a shot that is deleted: all that it names or has let go is discarded, unless something else names it. */
export async function discardFilesOf(db: Queries, scopeId: string, at: string): Promise<void> {
  const named = await db
    .selectFrom('fileReferences')
    .select('key')
    .distinct()
    .where('scopeId', '=', scopeId)
    .execute();
  const released = await db.selectFrom('files').select('key').where('releasedBy', '=', scopeId).execute();
  await db.deleteFrom('fileReferences').where('scopeId', '=', scopeId).execute();
  await discardUnnamed(db, keysIn([...named, ...released]), at);
}
