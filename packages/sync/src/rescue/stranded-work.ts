import { nameWithSuffix, picturesWrittenBy, type Shot, type ShotContent } from '@pegbar/model';
import { writeTo } from '../device-store.ts';
import type { Obstacle } from '../refusals.ts';
import type { ShotReplica } from '../shot-replica.ts';
import type { SyncParts } from '../sync-parts.ts';
import type { KeptCopy } from './kept-copies.ts';
import { saveAsNewShot } from './save-as-new-shot.ts';

/** Work on this device that will not reach its shot by itself, or not for now. */
export interface StrandedWork {
  readonly id: string;
  readonly shot: Shot;
  readonly cause: Obstacle | 'restored' | 'refused';
  /** The shot as this device has it, and the drawings that waiting work has painted on; all, for a restore. */
  artwork(): { content: ShotContent; isWanted: (drawingId: string) => boolean };
  /** Afterwards the work is no longer stranded. */
  saveAsNewShot(): Promise<Shot>;
  discard(): Promise<void>;
}

const rescuedName = ({ name }: Shot) => nameWithSuffix(name, '(rescued)');

function drawingsShowing({ sequences }: ShotContent, keys: ReadonlySet<string | null>): Set<string> {
  const showing = sequences
    .flatMap(({ drawings }) => drawings)
    .filter(({ layers }) => layers.some(({ bitmapKey }) => keys.has(bitmapKey)));
  return new Set(showing.map(({ id }) => id));
}

export function strandedOutbox(
  parts: SyncParts,
  replica: ShotReplica,
  cause: StrandedWork['cause'],
): StrandedWork {
  const { shot } = replica.state.getState();
  return {
    id: shot.id,
    shot,
    cause,
    artwork() {
      const { content } = replica.state.getState();
      const keys = new Set(
        replica.waitingOps.flatMap(picturesWrittenBy).map(({ picture }) => picture.bitmapKey),
      );
      keys.delete(null);
      const ids = drawingsShowing(content, keys);
      return { content, isWanted: (drawingId) => cause === 'restored' || ids.has(drawingId) };
    },
    saveAsNewShot: () => replica.moveWork((state) => saveAsNewShot(parts, state, rescuedName(state.shot))),
    discard: () => replica.moveWork(() => Promise.resolve()),
  };
}

export function strandedCopy(
  parts: SyncParts,
  copy: KeptCopy & { readonly key: string },
  onRemoved: () => Promise<void>,
): StrandedWork {
  const discard = () => writeTo(parts.store, { remove: [copy.key] }).then(onRemoved);
  return {
    id: copy.key,
    shot: copy.shot,
    cause: copy.refusedKey === undefined ? 'restored' : 'refused',
    artwork() {
      const { content, refusedKey } = copy;
      const ids = refusedKey === undefined ? undefined : drawingsShowing(content, new Set([refusedKey]));
      return { content, isWanted: (drawingId) => ids?.has(drawingId) ?? true };
    },
    async saveAsNewShot() {
      const shot = await saveAsNewShot(parts, copy, rescuedName(copy.shot));
      await discard();
      return shot;
    },
    discard,
  };
}
