import type { ShotUpdate, ShotWelcome } from '@pegbar/model';
import type { Clock, ShotReplica } from '@pegbar/sync';

const RETRY_MS = 3_000;

/** Brings the replica to the latest revision that the socket has told of, and keeps trying if a fetch fails. */
export function catchUp(replica: ShotReplica, clock: Clock) {
  /** Infinity asks for one fetch, whatever the revision here. */
  let wanted = 0;
  let epoch: string | undefined;
  let hasBeenDown = false;
  let timer: unknown;

  function check(): void {
    if (wanted <= replica.state.getState().shot.revision) return;
    const asked = wanted;
    replica.refresh(asked).then(
      () => (wanted = wanted === asked ? 0 : wanted),
      () => wanted > 0 && checkLater(),
    );
  }

  function checkLater(): void {
    timer ??= clock.setTimeout(() => ((timer = undefined), check()), RETRY_MS);
  }

  function stop(): void {
    wanted = 0;
    clock.clearTimeout(timer);
    timer = undefined;
  }

  return {
    onWelcome(welcome: ShotWelcome): void {
      // After a backup was restored, a revision may be lower than ours, or the same and yet another shot.
      const isLower = welcome.revision < replica.state.getState().shot.revision;
      wanted = isLower || (hasBeenDown && welcome.epoch !== epoch) ? Infinity : welcome.revision;
      ({ epoch } = welcome);
      check();
      if (hasBeenDown) replica.saveNow();
    },
    onUpdate(update: ShotUpdate): void {
      wanted = Math.max(wanted, update.shot.revision);
      replica.receive(update);
      checkLater();
    },
    onRevised(revision: number): void {
      wanted = Math.max(wanted, revision);
      check();
    },
    onDown(isGone: boolean): void {
      hasBeenDown = true;
      stop();
      // The refusal is how the replica learns it.
      if (isGone) replica.refresh().catch(() => undefined);
    },
    dispose: stop,
  };
}
