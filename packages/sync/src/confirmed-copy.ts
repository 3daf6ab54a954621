import {
  NEW_PRODUCTION,
  withCamera,
  withChanges,
  type Shot,
  type ShotContent,
  type ShotSnapshot,
  type ShotUpdate,
} from '@pegbar/model';
import { parseStored, sortable, type DeviceStore, type StoreWrite } from './device-store.ts';

/** A shot as the server last confirmed it. It is stored as one snapshot and the changes since. */
export interface ConfirmedCopy {
  readonly shot: Shot;
  readonly epoch: string;
  readonly content: ShotContent;
  /** How many sets of changes are stored after the snapshot. */
  readonly updates: number;
}

/** A new copy, and the write that stores it. */
export interface CopyChange {
  readonly copy: ConfirmedCopy;
  readonly write: StoreWrite;
}

type Update = Pick<ShotUpdate, 'shot' | 'changes'>;

/** Rewriting a long shot after every save would stall the pen; replaying many updates would slow its opening. */
const MOST_UPDATES = 100;

const COPIES = 'shot/';
export const copyPrefix = (shotId: string) => `${COPIES}${shotId}/`;
const partKey = (shotId: string, part: number) => copyPrefix(shotId) + sortable(part);

function updated(copy: ConfirmedCopy, { shot, changes }: Update): ConfirmedCopy {
  const content = { ...withChanges(copy.content, changes), cutFrames: shot.cutFrames };
  return { shot, epoch: copy.epoch, content, updates: copy.updates + 1 };
}

export function asSnapshot(next: ConfirmedCopy, previous: ConfirmedCopy | undefined): CopyChange {
  const copy = { ...next, updates: 0 };
  const remove = Array.from({ length: previous?.updates ?? 0 }, (_, i) => partKey(copy.shot.id, i + 1));
  return { copy, write: { remove, put: [[partKey(copy.shot.id, 0), JSON.stringify(copy)]] } };
}

export async function shotsWithCopies(store: DeviceStore): Promise<string[]> {
  return [...new Set((await store.keys(COPIES)).map((key) => key.split('/')[1]!))];
}

export async function loadCopy(store: DeviceStore, shotId: string): Promise<ConfirmedCopy | undefined> {
  const [snapshot, ...updates] = (await store.entries(copyPrefix(shotId))).map(([, value]) => value);
  if (snapshot === undefined) return undefined;
  const copy = updates.map(parseStored<Update>).reduce(updated, parseStored<ConfirmedCopy>(snapshot));
  // An older app stored its shots without these fields.
  return { ...copy, shot: { ...NEW_PRODUCTION, ...copy.shot } };
}

export function copyFromSnapshot(previous: ConfirmedCopy | undefined, snapshot: ShotSnapshot): CopyChange {
  const { shot, epoch, sequences, camera, soundClips, soundtrackUse } = snapshot;
  const isSame = previous?.shot.revision === shot.revision && previous.shot.updatedAt === shot.updatedAt;
  if (isSame && previous.epoch === epoch) return { copy: previous, write: {} };
  const content = { filmId: shot.filmId, cutFrames: shot.cutFrames, sequences, soundClips, soundtrackUse };
  return asSnapshot({ shot, epoch, content: withCamera(content, camera), updates: 0 }, previous);
}

/** For an update that leads on from the copy's revision. */
export function copyAfterUpdate(previous: ConfirmedCopy, { shot, changes }: Update): CopyChange {
  const copy = updated(previous, { shot, changes });
  if (copy.updates > MOST_UPDATES) return asSnapshot(copy, previous);
  return { copy, write: { put: [[partKey(shot.id, copy.updates), JSON.stringify({ shot, changes })]] } };
}
