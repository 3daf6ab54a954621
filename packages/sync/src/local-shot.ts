import {
  changesBetween,
  isUnchanged,
  mergeOp,
  type Op,
  type OpBatchAnswer,
  type ShotContent,
  type ShotSnapshot,
  type ShotUpdate,
} from '@pegbar/model';
import {
  asSnapshot,
  copyAfterUpdate,
  copyFromSnapshot,
  loadCopy,
  type ConfirmedCopy,
  type CopyChange,
} from './confirmed-copy.ts';
import { describeRescue } from './describe-rescue.ts';
import type { StorePut } from './device-store.ts';
import { LeaseLostError } from './lease.ts';
import { oneAtATime } from './one-at-a-time.ts';
import { Outbox, type Unstored } from './outbox.ts';
import { keptCopyPut } from './rescue/kept-copies.ts';
import type { SyncParts } from './sync-parts.ts';

/** Updates that wait behind a gap. Past this many, the fetch that closes the gap covers them. */
const MOST_HEARD = 200;

export interface LocalShotListener {
  onChange(): void;
  /** The outbox holds the op in memory, and the next save stores it first. */
  onUnstored(error: unknown): void;
  /** The lease is back, and the outbox is as another tab left it. `lost` is the one from before. */
  onRetaken(lost: Outbox): void;
  onKept(): void;
  /** Late pixels have gone to a conflict copy, or to "Recovered". */
  onRescue(description: string): void;
}

function fetchSnapshot({ api }: SyncParts, shotId: string, outbox: Outbox): Promise<ShotSnapshot> {
  return api.json('GET', `/shots/${shotId}/content?outboxId=${outbox.id}`);
}

function replay(content: ShotContent, ops: readonly Op[]): ShotContent {
  return ops.reduce((current, op) => mergeOp(current, op).content, content);
}

/** What the device stores of a shot: the last confirmed copy and the outbox, which always change together. */
export class LocalShot {
  readonly #parts: SyncParts;
  readonly #listener: LocalShotListener;
  readonly #inTurn = oneAtATime();
  /** By the revision that they lead on from. */
  readonly #heard = new Map<number, ShotUpdate>();
  #outbox: Outbox;
  #confirmed: ConfirmedCopy;
  #retaking: Promise<void> | undefined;

  constructor(
    parts: SyncParts,
    stored: Awaited<ReturnType<typeof LocalShot.load>>,
    listener: LocalShotListener,
  ) {
    this.#parts = parts;
    this.#outbox = stored.outbox;
    this.#confirmed = stored.copy;
    this.#listener = listener;
  }

  /** From the device's own copy if it has one, which may be old. */
  static async load(
    parts: SyncParts,
    shotId: string,
  ): Promise<{ outbox: Outbox; copy: ConfirmedCopy; fromServer: boolean }> {
    const outbox = await Outbox.open(parts.store, shotId, parts.newId);
    const stored = await loadCopy(parts.store, shotId);
    if (stored) return { outbox, copy: stored, fromServer: false };
    const snapshot = await fetchSnapshot(parts, shotId, outbox);
    const { copy, write } = copyFromSnapshot(undefined, snapshot);
    try {
      await outbox.dropThrough(snapshot.applied, write);
    } catch (error) {
      if (error instanceof LeaseLostError) return LocalShot.load(parts, shotId);
      throw error;
    }
    return { outbox, copy, fromServer: true };
  }

  get confirmed(): ConfirmedCopy {
    return this.#confirmed;
  }

  get outbox(): Outbox {
    return this.#outbox;
  }

  /** The confirmed shot, plus the outbox. */
  content(): ShotContent {
    return replay(this.#confirmed.content, this.#outbox.ops);
  }

  /** The op is queued at once. Says whether it was stored at the first try. */
  append(work: Unstored): Promise<boolean> {
    const outbox = this.#outbox;
    return outbox.append(work).then(
      () => true,
      // At once, or a stroke would be only in memory for as long as a request hangs.
      (error: unknown) =>
        this.#recover(outbox, error)
          .catch((failure: unknown) => this.#noteUnstored(failure))
          .then(() => false),
    );
  }

  /**
   * Runs a task, and once more from the store's state if another tab has taken the lease.
   * Only once, or two tabs could each take it during the other's every request, and neither would finish.
   */
  withOutbox<Result>(task: (outbox: Outbox) => Promise<Result>): Promise<Result> {
    // A task keeps to the outbox that it began with, whose writes fail once another has replaced it.
    const outbox = this.#outbox;
    return task(outbox).catch((error: unknown) =>
      this.#recover(outbox, error).then(() => task(this.#outbox)),
    );
  }

  async fetch(outbox: Outbox): Promise<void> {
    const asked = this.#confirmed;
    const snapshot = await fetchSnapshot(this.#parts, asked.shot.id, outbox);
    await this.#inTurn(async () => {
      const { revision, updatedAt } = snapshot.shot;
      // Without a new epoch, a server goes back when its folder is replaced by a copy.
      const isRestored =
        snapshot.epoch !== asked.epoch ||
        revision < asked.shot.revision ||
        (revision === asked.shot.revision && updatedAt !== asked.shot.updatedAt);
      const change = copyFromSnapshot(this.#confirmed, snapshot);
      if (isRestored) await this.#confirmRestored(outbox, change, snapshot.applied);
      else if (revision >= this.#confirmed.shot.revision)
        await this.#confirm(outbox, change, snapshot.applied);
      await this.#followHeard(outbox);
    });
  }

  /** False if it does not lead on from the copy, which must then be fetched. */
  takeAnswer(outbox: Outbox, outboxId: string, answer: OpBatchAnswer): Promise<boolean> {
    const { epoch, applied, shot, baseRevision, changes } = answer;
    return this.#inTurn(async () => {
      if (epoch !== this.#confirmed.epoch) return false;
      this.hear({ shot, baseRevision, changes, outbox: { id: outboxId, applied } });
      await this.#followHeard(outbox);
      // A copy that is further on has these ops only if they came with an update, or with a fetch.
      if (
        this.#confirmed.shot.updatedAt !== shot.updatedAt ||
        this.#confirmed.shot.revision !== shot.revision
      )
        return outbox.hasDroppedThrough(applied);
      await this.#confirm(outbox, { copy: this.#confirmed, write: {} }, applied);
      return true;
    });
  }

  /** Keeps an update, to be followed along with the next that is taken. */
  hear(update: ShotUpdate): void {
    const isChange = update.shot.revision > update.baseRevision;
    if (isChange && this.#heard.size < MOST_HEARD) this.#heard.set(update.baseRevision, update);
  }

  /** False if updates are missing before it, so that the shot must be fetched. */
  takeUpdate(update: ShotUpdate): Promise<boolean> {
    this.hear(update);
    return this.withOutbox((outbox) =>
      this.#inTurn(async () => {
        await this.#followHeard(outbox);
        return this.#confirmed.shot.revision >= update.shot.revision;
      }),
    );
  }

  /**
   * Notes the ops that wait now. The returned function drops those, unsent, and no others: it gives false,
   * and drops nothing, if another tab has changed them meanwhile.
   */
  markForDiscard(): () => Promise<boolean> {
    const marked = this.#outbox;
    const [mark, ops] = [marked.mark(), JSON.stringify(marked.ops)];
    return () =>
      this.withOutbox(async (outbox) => {
        const isRetaken = outbox !== marked;
        if (isRetaken && outbox.size > 0 && JSON.stringify(outbox.ops) !== ops) return false;
        const through = isRetaken ? outbox.mark() : mark;
        await this.#inTurn(() => outbox.discardThrough(through));
        this.#listener.onChange();
        return true;
      });
  }

  /** Waits for what is under way, and stores what earlier writes could not. */
  async settle(): Promise<void> {
    await Promise.allSettled([this.#retaking, this.#inTurn(() => Promise.resolve())]);
    await this.#outbox.secure();
  }

  /** The updates that lead on from the copy, as one write, so that a busy shot is stored and shown once for many. */
  #nextRun(outboxId: string): CopyChange & { applied: number } {
    let [copy, applied] = [this.#confirmed, 0];
    const put: StorePut[] = [];
    for (let update; (update = this.#heard.get(copy.shot.revision));) {
      const next = copyAfterUpdate(copy, update);
      if (update.outbox?.id === outboxId) ({ applied } = update.outbox);
      // A new snapshot covers the parts that this run has gathered.
      if (next.copy.updates === 0) return { ...next, applied };
      put.push(...next.write.put!);
      ({ copy } = next);
    }
    return { copy, write: { put }, applied };
  }

  async #followHeard(outbox: Outbox): Promise<void> {
    for (;;) {
      const { revision } = this.#confirmed.shot;
      for (const base of this.#heard.keys()) if (base < revision) this.#heard.delete(base);
      if (!this.#heard.has(revision)) return;
      const { applied, ...change } = this.#nextRun(outbox.id);
      try {
        await this.#confirm(outbox, change, applied);
      } catch (error) {
        // A tab with no work of its own only watches: the one that holds the lease stores the same updates.
        if (!(error instanceof LeaseLostError) || outbox !== this.#outbox || outbox.size > 0) throw error;
        this.#show(change.copy);
      }
    }
  }

  async #confirm(outbox: Outbox, { copy, write }: CopyChange, applied: number): Promise<void> {
    await outbox.dropThrough(applied, write);
    if (outbox !== this.#outbox) throw new LeaseLostError();
    const rescue = describeRescue(copy.shot.name, this.#confirmed.content, copy.content);
    if (rescue) this.#listener.onRescue(rescue);
    this.#show(copy);
  }

  /** The server may have lost what this device saw, so that is kept, in the write that replaces it. */
  async #confirmRestored(outbox: Outbox, { copy, write }: CopyChange, applied: number): Promise<void> {
    const kept = { shot: this.#confirmed.shot, content: this.content() };
    const differs = !isUnchanged(
      changesBetween(kept.content, replay(copy.content, outbox.opsAfter(applied))),
    );
    const put = [...(write.put ?? []), ...(differs ? [keptCopyPut(kept, this.#parts.newId())] : [])];
    this.#heard.clear();
    await this.#confirm(outbox, { copy, write: { ...write, put } }, applied);
    if (differs) this.#listener.onKept();
  }

  #show(copy: ConfirmedCopy): void {
    this.#confirmed = copy;
    this.#listener.onChange();
  }

  #noteUnstored(error: unknown): void {
    if (!(error instanceof LeaseLostError)) this.#listener.onUnstored(error);
  }

  /** Takes back a lost lease, once for all who find it gone. Any other error is thrown again. */
  async #recover(outbox: Outbox, error: unknown): Promise<void> {
    if (!(error instanceof LeaseLostError)) throw error;
    if (outbox !== this.#outbox) return;
    this.#retaking ??= this.#retakeLease().finally(() => (this.#retaking = undefined));
    await this.#retaking;
  }

  async #retakeLease(): Promise<void> {
    const { store, newId } = this.#parts;
    const shotId = this.#confirmed.shot.id;
    const outbox = await Outbox.open(store, shotId, newId);
    let copy = await loadCopy(store, shotId);
    if (!copy) {
      // The cache was cleared of it while this tab had it open.
      const change = asSnapshot(this.#confirmed, undefined);
      await outbox.dropThrough(0, change.write);
      ({ copy } = change);
    }
    const lost = this.#outbox;
    this.#outbox = outbox;
    for (const work of lost.unstored)
      outbox.append(work).catch((error: unknown) => this.#noteUnstored(error));
    this.#confirmed = copy;
    this.#listener.onRetaken(lost);
    this.#listener.onChange();
  }
}
