import {
  applyOp,
  bitmapKeysNeededBy,
  opSchema,
  Refusal,
  withPaintSigned,
  type Op,
  type Outcome,
  type Painter,
  type Shot,
  type ShotContent,
  type ShotUpdate,
} from '@pegbar/model';
import { createActor } from 'xstate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RefusedFileError, type JournalEntry } from './bitmap-files.ts';
import { loadDeviceId } from './device-id.ts';
import { LocalShot } from './local-shot.ts';
import { bitmapKeysShownIn, MadeFiles } from './made-files.ts';
import { oneAtATime } from './one-at-a-time.ts';
import type { Outbox } from './outbox.ts';
import { GONE, obstacleIn } from './refusals.ts';
import { keptCopyPut, loadKeptCopies } from './rescue/kept-copies.ts';
import { saveMachine, saveStateOf, type SaveState } from './save-machine.ts';
import { sendBatch } from './send-batch.ts';
import { ShotLock } from './shot-lock.ts';
import type { SyncParts } from './sync-parts.ts';

export interface ReplicaState {
  readonly shot: Shot;
  /** The last confirmed shot, plus the outbox. */
  readonly content: ShotContent;
  readonly save: SaveState;
  /** The server no longer has it for this person. */
  readonly isGone: boolean;
  /** Counts the times that waiting work was discarded, after which no earlier step can be undone. */
  readonly discards: number;
}

interface ReplicaListener {
  /** A restored server, or a refused file, has made the device set its own copy aside. */
  onKept(): void;
  onRescue(description: string): void;
}

/** This device's copy of a shot: it changes at once, and keeps each change until the server has it. */
export class ShotReplica {
  readonly state: StoreApi<ReplicaState>;
  readonly lock: ShotLock;
  readonly painter: Painter;
  /** Otherwise it was opened from the device's own copy, which may be old: see `refresh`. */
  readonly fromServer: boolean;

  readonly #parts: SyncParts;
  readonly #local: LocalShot;
  readonly #made: MadeFiles;
  readonly #listener: ReplicaListener;
  readonly #saver;
  readonly #inTurn = oneAtATime();
  readonly #uploadHolds = new Set<Promise<void>>();
  #nextRefresh: Promise<void> | undefined;

  private constructor(
    parts: SyncParts,
    stored: Awaited<ReturnType<typeof LocalShot.load>>,
    deviceId: string,
    listener: ReplicaListener,
  ) {
    const { shot } = stored.copy;
    this.fromServer = stored.fromServer;
    this.painter = { userId: parts.userId, deviceId };
    this.#parts = parts;
    this.#listener = listener;
    this.#made = new MadeFiles(parts.files);
    this.#local = new LocalShot(parts, stored, {
      onChange: () => this.#show(),
      onUnstored: (error) => this.#saver.send({ type: 'storeFailed', error }),
      onRetaken: (lost) => this.#afterRetaking(lost),
      onKept: () => listener.onKept(),
      onRescue: (description) => listener.onRescue(description),
    });
    this.lock = new ShotLock(parts, shot.id, {
      isBusy: () => this.#local.outbox.size > 0,
      onFree: () => this.saveNow(),
      onGone: () => this.state.setState({ isGone: true }),
    });
    this.#saver = createActor(saveMachine, {
      clock: parts.clock,
      input: { save: () => this.#save(), hasWaitingWork: () => this.#local.outbox.size > 0 },
    }).start();
    const content = this.#local.content();
    this.state = createStore<ReplicaState>(() => ({
      shot,
      content,
      save: this.#saveState(),
      isGone: false,
      discards: 0,
    }));
    this.#saver.subscribe(() => this.state.setState({ save: this.#saveState() }));
  }

  static async open(parts: SyncParts, shotId: string, listener: ReplicaListener): Promise<ShotReplica> {
    const [stored, deviceId] = await Promise.all([LocalShot.load(parts, shotId), loadDeviceId(parts)]);
    return new ShotReplica(parts, stored, deviceId, listener);
  }

  /** Why nothing can be changed here at present, if so. */
  get reasonReadOnly(): string | undefined {
    return this.state.getState().isGone ? GONE : this.lock.reasonReadOnly;
  }

  /** Of the server's data, when it last confirmed this shot. */
  get epoch(): string {
    return this.#local.confirmed.epoch;
  }

  get waitingOps(): Op[] {
    return this.#local.outbox.ops;
  }

  /** Applies an op and queues it, with the journal entries of the new bitmaps that it names. */
  submit(op: Op, journal: ReadonlyMap<string, JournalEntry> = new Map()): Outcome | Refusal {
    return this.#queue(withPaintSigned(this.state.getState().content, op, this.painter), journal);
  }

  /** The same for an undo or a redo, which brings back pictures with the painters that they had. */
  revert(inverse: Op): Outcome | Refusal {
    return this.#queue(inverse, new Map());
  }

  /** Brings the outbox to this tab, and the lock to this device, so that the coming edit is stored without delay. */
  expectEdit(): void {
    this.lock.noteEdit();
    // The edit itself reports a store that fails.
    this.#local.withOutbox((outbox) => outbox.secure()).catch(() => undefined);
  }

  /** Keeps on the device the files that an undo history names, until the returned function is called. */
  keepFilesOf(history: () => readonly Op[]): () => void {
    const releases = [
      this.#made.keepFor(history),
      this.#parts.holdFiles?.(this.state.getState().shot.id, history),
    ];
    return () => releases.forEach((release) => release?.());
  }

  /** Takes a revision that the socket has brought. They may come late, twice or not at all. */
  receive(update: ShotUpdate): void {
    this.#local
      .takeUpdate(update)
      .then((hasCaughtUp) => (hasCaughtUp ? undefined : this.refresh(update.shot.revision)))
      // The next update finds the same gap.
      .catch(() => undefined);
  }

  /** The same for one that can wait until the next is received, or until this device's own save is answered. */
  receiveLater(update: ShotUpdate): void {
    this.#local.hear(update);
  }

  /** Fetches the shot, to see what others have saved, unless `revision` has arrived by the time that its turn comes. */
  refresh(revision = Infinity): Promise<void> {
    const fetch = async (outbox: Outbox) => {
      if (this.#local.confirmed.shot.revision >= revision) return;
      await outbox.secure();
      await this.#local.fetch(outbox);
    };
    if (revision < Infinity) return this.#talk(fetch);
    // Calls that come before the request has left share it.
    return (this.#nextRefresh ??= this.#talk((outbox) => ((this.#nextRefresh = undefined), fetch(outbox))));
  }

  /** Sends waiting work now, without sitting out a back-off. */
  saveNow(): void {
    this.#saver.send({ type: 'retry' });
  }

  /** Sends waiting work now, and gives the state in which that ends: saved, or failed. */
  flush(): Promise<SaveState> {
    const { failures } = this.#saver.getSnapshot().context;
    this.saveNow();
    return new Promise((resolve) => {
      const end = () => (following.unsubscribe(), resolve(this.#saveState()));
      const endIfSettled = () => {
        const snapshot = this.#saver.getSnapshot();
        const hasFailed = snapshot.matches({ failed: 'pausing' }) && snapshot.context.failures !== failures;
        if (hasFailed || snapshot.matches('saved')) end();
      };
      const following = this.#saver.subscribe({
        next: endIfSettled,
        complete: () => resolve(this.#saveState()),
      });
      endIfSettled();
    });
  }

  /** No further op leaves the device until the returned function is called. */
  holdUploads(): () => void {
    let letGo!: () => void;
    const hold = new Promise<void>((resolve) => (letGo = resolve));
    this.#uploadHolds.add(hold);
    return () => (this.#uploadHolds.delete(hold), letGo());
  }

  /** Discards the waiting work, and shows the server's copy: offline, the last that it confirmed. */
  async reload(): Promise<void> {
    if (!(await this.#discarding(this.#local.markForDiscard())))
      throw new Error('Another tab has changed the waiting work, so nothing was discarded.');
    await this.refresh();
  }

  /** Has `keep` put the shot as it stands somewhere else, and then drops the waiting work that this took along. */
  async moveWork<Result>(keep: (state: ReplicaState) => Promise<Result>): Promise<Result> {
    const letGo = this.holdUploads();
    try {
      await this.#local.withOutbox((outbox) => outbox.secure());
      const discard = this.#local.markForDiscard();
      const result = await keep(this.state.getState());
      // If another tab has added to the work by now, all of it stays.
      await this.#discarding(discard);
      return result;
    } finally {
      letGo();
    }
  }

  /** Waiting work stays in the outbox. */
  async close(): Promise<void> {
    this.#saver.stop();
    void this.lock.release();
    await this.#inTurn(() => this.#local.settle().then(() => this.#sweep())).catch(() => undefined);
  }

  #queue(unchecked: Op, journal: ReadonlyMap<string, JournalEntry>): Outcome | Refusal {
    const { shot, content } = this.state.getState();
    // Checked here, since the server would refuse its whole batch.
    const { data: op, error } = opSchema.safeParse(unchecked);
    if (!op) return new Refusal('invalid', error.issues[0]!.message);
    const outcome = applyOp(content, op);
    if (outcome instanceof Refusal) return outcome;

    const { files } = this.#parts;
    const puts = [...journal].flatMap(([key, entry]) => files.stage(key, entry));
    void this.#local
      .append({ op, baseRevision: shot.revision, journal: puts })
      .then((isStored) => isStored && journal.forEach((_, key) => files.unstage(key)));
    this.#made.add(journal.keys());
    this.#saver.send({ type: 'edited' });
    this.state.setState({ content: outcome.content, save: this.#saveState() });
    this.lock.noteEdit();
    return outcome;
  }

  async #discarding(discard: () => Promise<boolean>): Promise<boolean> {
    const keys = bitmapKeysNeededBy(this.waitingOps);
    if (!(await discard())) return false;
    this.state.setState(({ discards }) => ({ discards: discards + 1 }));
    this.#made.add(await this.#parts.files.unsentAmong(keys));
    await this.#sweep();
    return true;
  }

  #saveState(): SaveState {
    return saveStateOf(this.#saver.getSnapshot(), this.#local.outbox.size);
  }

  #show(): void {
    const { confirmed, outbox } = this.#local;
    this.state.setState({ shot: confirmed.shot, content: this.#local.content(), save: this.#saveState() });
    // A fetch or the socket can show that the server has it all, though its answer was lost.
    const saver = this.#saver.getSnapshot();
    if (outbox.size === 0 && saver.status === 'active' && !saver.matches('saved'))
      this.#saver.send({ type: 'emptied' });
  }

  #afterRetaking(lost: Outbox): void {
    const unstored = new Set(lost.unstored.map(({ op }) => op));
    // The other tab found these in the outbox, so its undo history may name their files.
    this.#made.spare(bitmapKeysNeededBy(lost.ops.filter((op) => !unstored.has(op))));
    if (this.#local.outbox.size > 0) this.#saver.send({ type: 'edited' });
    // What this tab only watched is not in the store.
    this.refresh(this.state.getState().shot.revision).catch(() => undefined);
  }

  /** Runs tasks that use the network one at a time, and notes what their answers say of the shot. */
  #talk(task: (outbox: Outbox) => Promise<void>): Promise<void> {
    return this.#inTurn(async () => {
      try {
        await this.#local.withOutbox(task);
        if (this.state.getState().isGone) this.state.setState({ isGone: false });
      } catch (error) {
        if (obstacleIn(error) === 'gone') this.state.setState({ isGone: true });
        if (obstacleIn(error) === 'locked') void this.lock.check();
        throw error;
      }
    });
  }

  async #save(): Promise<void> {
    // A try that a hold calls off has not succeeded, and must not clear the failure before it.
    do {
      while (this.#uploadHolds.size > 0) await Promise.all(this.#uploadHolds);
      await this.#talk((outbox) => this.#send(outbox));
    } while (this.#uploadHolds.size > 0 && this.#local.outbox.size > 0);
  }

  async #send(outbox: Outbox): Promise<void> {
    const { files, encode, forget, notify } = this.#parts;
    // The local steps come first, so that the journal stays short while there is no connection.
    await outbox.secure();
    await outbox.collapse();
    for (const key of await files.unsentAmong(bitmapKeysNeededBy(outbox.ops)))
      await files.settle(key, encode);
    await this.#sweep();

    const batch = await outbox.nextBatch();
    if (!batch) return;
    let isSetAside = false;
    const answer = await sendBatch({
      ...this.#parts,
      shotId: this.#local.confirmed.shot.id,
      outbox,
      batch,
      isWanted: () => this.#uploadHolds.size === 0 && !outbox.hasDroppedThrough(batch.outbox.firstNumber),
      setAside: (refusedKey) => {
        const { shot, content } = this.state.getState();
        // If it has been painted over since, its strokes are in the later file.
        isSetAside = bitmapKeysShownIn(content).includes(refusedKey);
        return { put: isSetAside ? [keptCopyPut({ shot, content, refusedKey }, this.#parts.newId())] : [] };
      },
      onRewrite: (key, cause) => {
        if (cause instanceof RefusedFileError && isSetAside) {
          notify(
            `The server refused a layer, so its latest paint is kept on this device only. ${cause.message}`,
          );
          this.#listener.onKept();
        }
        if (cause === 'absent')
          notify('A change was left out, because neither this device nor the server has its file.');
        forget(key);
        this.#show();
      },
    });
    if (!answer) return;
    const skipped = answer.notices.filter(({ rescued }) => !rescued);
    for (const message of new Set(skipped.map((notice) => notice.message)))
      notify(`A change was skipped. ${message}`);
    if (!(await this.#local.takeAnswer(outbox, batch.outbox.id, answer))) await this.#local.fetch(outbox);
  }

  async #sweep(): Promise<void> {
    // Set aside after a restore, perhaps by another tab or an earlier run.
    for (const { content } of await loadKeptCopies(this.#parts.store, this.#local.confirmed.shot.id))
      this.#made.spare(bitmapKeysShownIn(content));
    await this.#made.sweep([this.#local.confirmed.content, this.state.getState().content], this.waitingOps);
  }
}
