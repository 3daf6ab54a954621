import {
  withChanges,
  type OpBatchAnswer,
  type Shot,
  type ShotContent,
  type ShotSnapshot,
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

type Update = Pick<OpBatchAnswer, 'shot' | 'changes'>;

/** Rewriting a long shot after every save would stall the pen; replaying many updates would slow its opening. */
const MOST_UPDATES = 100;

const partKey = (shotId: string, part: number) => `shot/${shotId}/${sortable(part)}`;

function updated(copy: ConfirmedCopy, { shot, changes }: Update): ConfirmedCopy {
  return { shot, epoch: copy.epoch, content: withChanges(copy.content, changes), updates: copy.updates + 1 };
}

function asSnapshot(next: ConfirmedCopy, previous: ConfirmedCopy | undefined): CopyChange {
  const copy = { ...next, updates: 0 };
  const remove = Array.from({ length: previous?.updates ?? 0 }, (_, i) => partKey(copy.shot.id, i + 1));
  return { copy, write: { remove, put: [[partKey(copy.shot.id, 0), JSON.stringify(copy)]] } };
}

export async function loadCopy(store: DeviceStore, shotId: string): Promise<ConfirmedCopy | undefined> {
  const [snapshot, ...updates] = (await store.entries(`shot/${shotId}/`)).map(([, value]) => value);
  if (snapshot === undefined) return undefined;
  return updates.map(parseStored<Update>).reduce(updated, parseStored<ConfirmedCopy>(snapshot));
}

export function copyFromSnapshot(previous: ConfirmedCopy | undefined, snapshot: ShotSnapshot): CopyChange {
  const { shot, epoch, sequences, soundClips, soundtrackUse } = snapshot;
  if (previous?.epoch === epoch && previous.shot.revision === shot.revision)
    return { copy: previous, write: {} };
  return asSnapshot(
    {
      shot,
      epoch,
      content: { filmId: shot.filmId, cutFrames: shot.cutFrames, sequences, soundClips, soundtrackUse },
      updates: 0,
    },
    previous,
  );
}

/** Undefined if the answer does not lead on from the copy, which must then be fetched again. */
export function copyAfterAnswer(previous: ConfirmedCopy, answer: OpBatchAnswer): CopyChange | undefined {
  if (answer.epoch !== previous.epoch || answer.baseRevision !== previous.shot.revision) return undefined;
  const update = { shot: answer.shot, changes: answer.changes };
  const copy = updated(previous, update);
  if (copy.updates > MOST_UPDATES) return asSnapshot(copy, previous);
  return { copy, write: { put: [[partKey(copy.shot.id, copy.updates), JSON.stringify(update)]] } };
}
