import { nameWithSuffix, type Shot } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from './one-at-a-time.ts';
import { shotsWithWaitingWork } from './outbox.ts';
import { obstacleIn } from './refusals.ts';
import { checkEpoch } from './rescue/check-epoch.ts';
import { loadKeptCopies } from './rescue/kept-copies.ts';
import { saveAsNewShot } from './rescue/save-as-new-shot.ts';
import { strandedCopy, strandedOutbox, type StrandedWork } from './rescue/stranded-work.ts';
import type { SaveState } from './save-machine.ts';
import { ShotReplica } from './shot-replica.ts';
import type { SyncParts } from './sync-parts.ts';

/** How long a shot that is on the device waits for the server's newer copy before it opens as it is. */
const FRESH_COPY_WAIT_MS = 1_500;

export interface HeldShot {
  readonly replica: ShotReplica;
  /** The replica, and its lock, live on until its work is saved. */
  release(): void;
}

export interface WaitingShot {
  readonly shot: Shot;
  readonly save: SaveState;
}

interface Slot {
  readonly opening: Promise<ShotReplica>;
  replica?: ShotReplica;
  holders: number;
  /** The holders that show it. */
  screens: number;
}

/** One replica for each shot that is on screen or has waiting work. */
export class OpenShots {
  /** The shots that have unsent work. */
  readonly waiting = createStore<readonly WaitingShot[]>(() => []);
  readonly stranded = createStore<readonly StrandedWork[]>(() => []);

  readonly #parts: SyncParts;
  readonly #slots = new Map<string, Slot>();
  readonly #epochChecks = oneAtATime();
  #keptCopies: readonly StrandedWork[] = [];
  /** The server's, once it has been checked. */
  #epoch: string | undefined;
  #isClosed = false;

  constructor(parts: SyncParts) {
    this.#parts = parts;
  }

  /** Takes the shot's lock. With `watch` it only follows who holds it, and is read-only. */
  async hold(shotId: string, { watch = false } = {}): Promise<HeldShot> {
    const wasOpen = this.#slots.has(shotId);
    const held = await this.#hold(shotId, 1);
    const { replica } = held;
    if (watch) await this.#watch(shotId, replica);
    const refreshed = (wasOpen || !replica.fromServer ? replica.refresh() : Promise.resolve()).catch(
      (error: unknown) => {
        // With waiting work the device's copy stays open, so that the drawings can still be seen.
        if (obstacleIn(error) === 'gone' && replica.state.getState().save.pendingOps === 0) throw error;
      },
    );
    try {
      await this.#waitBriefly(Promise.all([refreshed, watch || replica.lock.edit()]));
    } catch (error) {
      held.release();
      throw error;
    }
    return held;
  }

  /** Runs a task on a shot without showing it, and with no word to its lock. */
  async visit<Result>(shotId: string, task: (replica: ShotReplica) => Promise<Result>): Promise<Result> {
    const held = await this.#hold(shotId, 0);
    try {
      return await task(held.replica);
    } finally {
      held.release();
    }
  }

  /** Sends what earlier runs of the app left, and what is waiting for the network now. */
  async resume(): Promise<void> {
    for (const replica of this.#replicas()) {
      replica.saveNow();
      void replica.lock.check();
      // Saving says so if the server is out of reach.
      replica.refresh().catch(() => undefined);
    }
    const waiting = await shotsWithWaitingWork(this.#parts.store);
    await Promise.allSettled(waiting.map((shotId) => this.visit(shotId, () => Promise.resolve())));
    await this.#findKeptCopies();
    this.checkEpoch().catch(() => undefined);
  }

  /** Until this has succeeded, a shot that the server lacks may be one that a restore has lost. */
  checkEpoch(): Promise<void> {
    const refresh = (shotId: string) => this.visit(shotId, (replica) => replica.refresh());
    return this.#epochChecks(async () => {
      try {
        this.#epoch = await checkEpoch(this.#parts, refresh);
      } finally {
        await this.#findKeptCopies();
      }
    });
  }

  /** The copy includes this device's unsent work. */
  async duplicate(shotId: string): Promise<Shot> {
    const onServer = () => this.#parts.api.json<Shot>('POST', `/shots/${shotId}/duplicate`);
    if (!(await shotsWithWaitingWork(this.#parts.store)).includes(shotId) && !this.#slots.has(shotId))
      return onServer();
    return this.visit(shotId, async (replica) => {
      await replica.refresh();
      const { status, obstacle, reason } = await replica.flush();
      if (status === 'saved') return onServer();
      if (obstacle !== 'locked') throw new Error(reason);
      const state = replica.state.getState();
      return saveAsNewShot(this.#parts, state, nameWithSuffix(state.shot.name, 'copy'));
    });
  }

  get hasWaitingWork(): boolean {
    return this.waiting.getState().length > 0;
  }

  /** The requests that would free this device's locks, for a page that is being closed. */
  get lockReleasePaths(): string[] {
    return this.#replicas().flatMap(({ lock }) => lock.releasePath ?? []);
  }

  async close(): Promise<void> {
    const slots = [...this.#slots.values()];
    this.#isClosed = true;
    this.#slots.clear();
    await Promise.allSettled(slots.map(async ({ opening }) => (await opening).close()));
  }

  #replicas(): ShotReplica[] {
    return [...this.#slots.values()].flatMap(({ replica }) => replica ?? []);
  }

  async #hold(shotId: string, screens: 0 | 1): Promise<HeldShot> {
    if (this.#isClosed) throw new Error('You have signed out.');
    const slot: Slot = this.#slots.get(shotId) ?? {
      opening: ShotReplica.open(this.#parts, shotId, {
        onKept: () => void this.checkEpoch().catch(() => undefined),
        // A shot on screen has a banner for it.
        onRescue: (description) => slot.screens === 0 && this.#parts.notify(description),
      }),
      holders: 0,
      screens: 0,
    };
    this.#slots.set(shotId, slot);
    slot.holders++;
    slot.screens += screens;
    const replica = await slot.opening.catch((error: unknown) => {
      this.#slots.delete(shotId);
      throw error;
    });
    if (!slot.replica) {
      slot.replica = replica;
      replica.state.subscribe(
        ({ save }, before) => save !== before.save && this.#review(shotId, slot, replica),
      );
      this.#publish();
    }
    const release = () => {
      slot.holders--;
      slot.screens -= screens;
      replica.saveNow();
      this.#review(shotId, slot, replica);
    };
    return { replica, release };
  }

  async #watch(shotId: string, replica: ShotReplica): Promise<void> {
    // The lock outlives the screen that took it, while that one's work is being sent.
    if (this.#slots.get(shotId)?.screens === 1 && replica.lock.releasePath !== undefined) {
      await this.#waitBriefly(replica.flush());
      void replica.lock.release();
    }
    replica.lock.watch();
  }

  #review(shotId: string, slot: Slot, replica: ShotReplica): void {
    if (this.#slots.get(shotId) !== slot) return;
    const { status } = replica.state.getState().save;
    // Work that cannot be sent must not keep others out of the shot.
    if (slot.screens === 0 && status !== 'saving') void replica.lock.release();
    if (slot.holders === 0 && status === 'saved') {
      this.#slots.delete(shotId);
      void replica.close();
    }
    this.#publish();
  }

  async #findKeptCopies(): Promise<void> {
    const copies = await loadKeptCopies(this.#parts.store);
    this.#keptCopies = copies.map((copy) => strandedCopy(this.#parts, copy, () => this.#findKeptCopies()));
    this.#publish();
  }

  #publish(): void {
    const unsaved = this.#replicas().filter(({ state }) => state.getState().save.status !== 'saved');
    const waiting = unsaved.map(({ state }) => ({
      shot: state.getState().shot,
      save: state.getState().save,
    }));
    const stranded = unsaved.flatMap((replica) => {
      const { obstacle } = replica.state.getState().save;
      if (!obstacle) return [];
      // Then its saved drawings are only on this device too.
      const isLostByRestore = obstacle === 'gone' && replica.epoch !== (this.#epoch ?? replica.epoch);
      return strandedOutbox(this.#parts, replica, isLostByRestore ? 'restored' : obstacle);
    });
    stranded.push(...this.#keptCopies);
    // Each stroke comes through here, and lists that show these should not be drawn again for it.
    const differs = <Item>(a: readonly Item[], b: readonly Item[], gist: (item: Item) => string) =>
      a.map(gist).join() !== b.map(gist).join();
    if (differs(waiting, this.waiting.getState(), ({ shot, save }) => shot.id + JSON.stringify(save)))
      this.waiting.setState(waiting, true);
    if (differs(stranded, this.stranded.getState(), ({ id, cause }) => id + cause))
      this.stranded.setState(stranded, true);
  }

  async #waitBriefly(work: Promise<unknown>): Promise<void> {
    const { clock } = this.#parts;
    let timer: unknown;
    const waited = new Promise<void>((resolve) => (timer = clock.setTimeout(resolve, FRESH_COPY_WAIT_MS)));
    await Promise.race([work, waited]).finally(() => clock.clearTimeout(timer));
  }
}
