import type { ShotWelcome } from '@pegbar/model';
import type { Clock, ShotReplica } from '@pegbar/sync';

const RETRY_MS = 3_000;

/** Fetches the shot when the socket tells of revisions that it did not bring. One fetch at a time, until one works. */
export function catchUp(replica: ShotReplica, clock: Clock) {
  let wanted = 0;
  let isFetching = false;
  let isStopped = false;
  let epoch: string | undefined;
  let hasBeenDown = false;
  let retry: unknown;

  const revision = () => replica.state.getState().shot.revision;

  async function fetchShot(): Promise<void> {
    if (isFetching || isStopped) return;
    clock.clearTimeout(retry);
    isFetching = true;
    const asked = wanted;
    const hasWorked = await replica.refresh().then(
      () => true,
      () => false,
    );
    isFetching = false;
    if (!hasWorked && !isStopped) retry = clock.setTimeout(() => void fetchShot(), RETRY_MS);
    else if (wanted !== asked && wanted > revision()) await fetchShot();
  }

  function reach(next: number): void {
    wanted = next;
    if (next > revision()) void fetchShot();
  }

  function stop(): void {
    isStopped = true;
    clock.clearTimeout(retry);
  }

  return {
    reach,
    onWelcome(welcome: ShotWelcome): void {
      isStopped = false;
      wanted = welcome.revision;
      // After a backup was restored, the same revision is another shot.
      if (wanted !== revision() || (hasBeenDown && welcome.epoch !== epoch)) void fetchShot();
      if (hasBeenDown) replica.saveNow();
      ({ epoch } = welcome);
    },
    onDown(): void {
      hasBeenDown = true;
      stop();
    },
    dispose: stop,
  };
}
