import { shotsWithWaitingWork } from './outbox.ts';
import { ProblemError } from './server-api.ts';
import { ShotReplica, type SyncParts } from './shot-replica.ts';

/** How long a shot that is on the device waits for the server's newer copy before it opens as it is. */
const FRESH_COPY_WAIT_MS = 1_500;

export interface HeldShot {
  readonly replica: ShotReplica;
  /** The replica lives on until its work is saved. */
  release(): void;
}

interface Slot {
  readonly opening: ReturnType<typeof ShotReplica.open>;
  replica?: ShotReplica;
  holders: number;
}

/** One replica for each shot that is on screen or has waiting work. */
export class OpenShots {
  readonly #parts: SyncParts;
  readonly #slots = new Map<string, Slot>();

  constructor(parts: SyncParts) {
    this.#parts = parts;
  }

  async hold(shotId: string): Promise<HeldShot> {
    const wasOpen = this.#slots.has(shotId);
    const { held, fromServer } = await this.#hold(shotId);
    try {
      if (wasOpen || !fromServer) await this.#freshen(held.replica);
    } catch (error) {
      held.release();
      throw error;
    }
    return held;
  }

  /** Sends what earlier runs of the app left, and what is waiting for the network now. */
  async resume(): Promise<void> {
    for (const replica of this.#replicas()) {
      replica.saveNow();
      // Saving says so if the server is out of reach.
      replica.refresh().catch(() => undefined);
    }
    const waiting = await shotsWithWaitingWork(this.#parts.store);
    await Promise.allSettled(waiting.map(async (shotId) => (await this.#hold(shotId)).held.release()));
  }

  get hasWaitingWork(): boolean {
    return this.#replicas().some((replica) => replica.state.getState().save.status !== 'saved');
  }

  async close(): Promise<void> {
    const slots = [...this.#slots.values()];
    this.#slots.clear();
    await Promise.allSettled(slots.map(async ({ opening }) => (await opening).replica.close()));
  }

  #replicas(): ShotReplica[] {
    return [...this.#slots.values()].flatMap(({ replica }) => replica ?? []);
  }

  async #hold(shotId: string): Promise<{ held: HeldShot; fromServer: boolean }> {
    const slot = this.#slots.get(shotId) ?? { opening: ShotReplica.open(this.#parts, shotId), holders: 0 };
    this.#slots.set(shotId, slot);
    slot.holders++;
    const { replica, fromServer } = await slot.opening.catch((error: unknown) => {
      this.#slots.delete(shotId);
      throw error;
    });
    const closeIfDone = () => {
      const done = slot.holders === 0 && replica.state.getState().save.status === 'saved';
      if (!done || this.#slots.get(shotId) !== slot) return;
      this.#slots.delete(shotId);
      void replica.close();
    };
    if (!slot.replica) replica.state.subscribe(closeIfDone);
    slot.replica = replica;
    const release = () => {
      slot.holders--;
      replica.saveNow();
      closeIfDone();
    };
    return { held: { replica, release }, fromServer };
  }

  async #freshen(replica: ShotReplica): Promise<void> {
    const { clock } = this.#parts;
    const refreshed = replica.refresh().catch((error: unknown) => {
      const isGone = error instanceof ProblemError && error.problem.status === 404;
      // With waiting work the device's copy stays open, so that the drawings can still be seen.
      if (isGone && replica.state.getState().save.pendingOps === 0) throw error;
    });
    let timer: unknown;
    const waited = new Promise<void>((resolve) => (timer = clock.setTimeout(resolve, FRESH_COPY_WAIT_MS)));
    await Promise.race([refreshed, waited]).finally(() => clock.clearTimeout(timer));
  }
}
