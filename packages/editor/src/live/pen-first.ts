import { isUnchanged, type ShotUpdate } from '@pegbar/model';
import type { Clock, ShotReplica } from '@pegbar/sync';
import type { Previews } from '../editing/previews.ts';

/** Any longer, and strokes that wait for their file would take all the room that there is for new ones. */
const LONGEST_WAIT_MS = 1_000;

/** While this person's pen is down, saves of other layers are gathered: each would draw the timeline again. */
export function penFirst(
  replica: ShotReplica,
  previews: Previews,
  clock: Clock,
  take: (update: ShotUpdate) => void,
) {
  let last: ShotUpdate | undefined;
  let timer: unknown;

  function canWait({ changes }: ShotUpdate): boolean {
    const { inks } = previews.state.getState();
    const isUnderPen = changes.layers.put.some(({ id }) => inks.some(({ layerId }) => layerId === id));
    return (
      inks.length > 0 && !isUnderPen && isUnchanged({ ...changes, layers: { ...changes.layers, put: [] } })
    );
  }

  function takeAll(): void {
    clock.clearTimeout(timer);
    if (last) take(last);
    last = timer = undefined;
  }

  const unsubscribe = previews.state.subscribe(({ inks }) => last && inks.length === 0 && takeAll());
  return {
    receive(update: ShotUpdate): void {
      last = update;
      if (!canWait(update)) return takeAll();
      replica.receiveLater(update);
      timer ??= clock.setTimeout(takeAll, LONGEST_WAIT_MS);
    },
    dispose(): void {
      unsubscribe();
      clock.clearTimeout(timer);
    },
  };
}
