import {
  applyOp,
  bitmapKeysNeededBy,
  layersIn,
  mergeOp,
  opSchema,
  Refusal,
  type Op,
  type Outcome,
  type Shot,
  type ShotContent,
  type ShotSnapshot,
} from '@pegbar/model';
import { createActor } from 'xstate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BitmapFiles, JournalEntry } from './bitmap-files.ts';
import type { Clock } from './clock.ts';
import {
  copyAfterAnswer,
  copyFromSnapshot,
  loadCopy,
  type ConfirmedCopy,
  type CopyChange,
} from './confirmed-copy.ts';
import { describeRescue } from './describe-rescue.ts';
import type { DeviceStore } from './device-store.ts';
import { LeaseLostError } from './lease.ts';
import { Outbox } from './outbox.ts';
import { saveMachine, saveStateOf, type SaveState } from './save-machine.ts';
import { sendBatch } from './send-batch.ts';
import type { ServerApi } from './server-api.ts';

export interface SyncParts {
  readonly store: DeviceStore;
  readonly api: ServerApi;
  readonly files: BitmapFiles;
  readonly clock: Clock;
  readonly newId: () => string;
  readonly random: () => number;
  /** Turns a journalled bitmap into a PNG. */
  readonly encode: (key: string) => Promise<Uint8Array>;
  /** Pixels held in memory for this key are not the server's. */
  readonly forget: (key: string) => void;
  /** Tells the user about work that did not land as it was made. */
  readonly notify: (message: string) => void;
}

export interface ReplicaState {
  readonly shot: Shot;
  /** The last confirmed shot, plus the outbox. */
  readonly content: ShotContent;
  readonly save: SaveState;
}

function fetchSnapshot(api: ServerApi, shotId: string, outbox: Outbox): Promise<ShotSnapshot> {
  return api.json('GET', `/shots/${shotId}/content?outboxId=${outbox.id}`);
}

function replay(content: ShotContent, ops: readonly Op[]): ShotContent {
  return ops.reduce((current, op) => mergeOp(current, op).content, content);
}

/** This device's copy of a shot: it changes at once, and keeps each change until the server has it. */
export class ShotReplica {
  readonly state: StoreApi<ReplicaState>;

  readonly #parts: SyncParts;
  readonly #saver;
  /** Files made here, which are removed once nothing names them. */
  readonly #made = new Set<string>();
  /** Files that another tab found in the outbox. Its undo history may name them, so they stay. */
  readonly #shared = new Set<string>();
  readonly #histories = new Set<() => readonly Op[]>();
  #outbox: Outbox;
  #confirmed: ConfirmedCopy;
  #lastTask: Promise<unknown> = Promise.resolve();
  #retaking: Promise<void> | undefined;

  private constructor(parts: SyncParts, outbox: Outbox, confirmed: ConfirmedCopy) {
    this.#parts = parts;
    this.#outbox = outbox;
    this.#confirmed = confirmed;
    this.#saver = createActor(saveMachine, {
      clock: parts.clock,
      input: {
        save: () => this.#inTurn((current) => this.#save(current)),
        hasWaitingWork: () => this.#outbox.size > 0,
      },
    }).start();
    const content = replay(confirmed.content, outbox.ops);
    this.state = createStore(() => ({ shot: confirmed.shot, content, save: this.#saveState() }));
    this.#saver.subscribe(() => this.state.setState({ save: this.#saveState() }));
  }

  /** From the device's own copy if it has one, which may be old: see `refresh`. */
  static async open(
    parts: SyncParts,
    shotId: string,
  ): Promise<{ replica: ShotReplica; fromServer: boolean }> {
    const outbox = await Outbox.open(parts.store, shotId, parts.newId);
    const stored = await loadCopy(parts.store, shotId);
    if (stored) return { replica: new ShotReplica(parts, outbox, stored), fromServer: false };
    const snapshot = await fetchSnapshot(parts.api, shotId, outbox);
    const { copy, write } = copyFromSnapshot(undefined, snapshot);
    try {
      await outbox.dropThrough(snapshot.applied, write);
    } catch (error) {
      if (error instanceof LeaseLostError) return ShotReplica.open(parts, shotId);
      throw error;
    }
    return { replica: new ShotReplica(parts, outbox, copy), fromServer: true };
  }

  /** Applies an op and queues it, with the journal entries of the new bitmaps that it names. */
  submit(unchecked: Op, journal: ReadonlyMap<string, JournalEntry> = new Map()): Outcome | Refusal {
    // Checked here, since the server would refuse its whole batch.
    const { data: op, error } = opSchema.safeParse(unchecked);
    if (!op) return new Refusal('invalid', error.issues[0]!.message);
    const outcome = applyOp(this.state.getState().content, op);
    if (outcome instanceof Refusal) return outcome;

    const { files } = this.#parts;
    const puts = [...journal].flatMap(([key, entry]) => files.stage(key, entry));
    const outbox = this.#outbox;
    outbox
      .append({ op, journal: puts })
      .then(
        () => journal.forEach((_, key) => files.unstage(key)),
        // Not in turn, or a stroke would be only in memory for as long as a request hangs.
        (failure: unknown) => this.#recover(outbox, failure),
      )
      .catch((failure: unknown) => this.#noteUnstored(failure));
    for (const key of journal.keys()) this.#made.add(key);
    this.#saver.send({ type: 'edited' });
    this.state.setState({ content: outcome.content, save: this.#saveState() });
    return outcome;
  }

  /** Keeps on the device the files that an undo history names, until the returned function is called. */
  keepFilesOf(history: () => readonly Op[]): () => void {
    this.#histories.add(history);
    return () => void this.#histories.delete(history);
  }

  /** Fetches the shot, to see what others have saved. */
  refresh(): Promise<void> {
    return this.#inTurn(async (outbox) => {
      await outbox.secure();
      await this.#fetch(outbox);
    });
  }

  /** Sends waiting work now, without sitting out a back-off. */
  saveNow(): void {
    this.#saver.send({ type: 'retry' });
  }

  /** Waiting work stays in the outbox. */
  async close(): Promise<void> {
    this.#saver.stop();
    await Promise.allSettled([this.#lastTask, this.#retaking]);
    await this.#outbox
      .secure()
      .then(() => this.#sweep())
      .catch(() => undefined);
  }

  #saveState(): SaveState {
    return saveStateOf(this.#saver.getSnapshot(), this.#outbox.size);
  }

  /** The outbox holds the op in memory, and the next save stores it first. */
  #noteUnstored(error: unknown): void {
    if (!(error instanceof LeaseLostError)) this.#saver.send({ type: 'storeFailed', error });
  }

  /**
   * Runs tasks one at a time, and once more from the store's state if another tab has taken the lease.
   * Only once, or two tabs could each take it during the other's every request, and neither would finish.
   */
  #inTurn(task: (outbox: Outbox) => Promise<void>): Promise<void> {
    const run = () => {
      // A task keeps to the outbox that it began with, whose writes fail once another has replaced it.
      const outbox = this.#outbox;
      return task(outbox).catch((error: unknown) =>
        this.#recover(outbox, error).then(() => task(this.#outbox)),
      );
    };
    const result = this.#lastTask.then(run);
    this.#lastTask = result.catch(() => undefined);
    return result;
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
    this.#confirmed = (await loadCopy(store, shotId)) ?? this.#confirmed;
    const { ops, unstored } = this.#outbox;
    const stored = ops.filter((op) => !unstored.some((work) => work.op === op));
    for (const key of bitmapKeysNeededBy(stored)) this.#shared.add(key);
    this.#outbox = outbox;
    for (const work of unstored) outbox.append(work).catch((error: unknown) => this.#noteUnstored(error));
    if (outbox.size > 0) this.#saver.send({ type: 'edited' });
    this.#show();
  }

  async #save(outbox: Outbox): Promise<void> {
    const { api, files, encode, random, forget, notify } = this.#parts;
    // The local steps come first, so that the journal stays short while there is no connection.
    await outbox.secure();
    await outbox.collapse();
    for (const key of await files.unsentAmong(bitmapKeysNeededBy(outbox.ops)))
      await files.settle(key, encode);
    await this.#sweep();

    const onRewrite = (key: string, cause: 'absent' | 'taken') => {
      if (cause === 'absent')
        notify('A change was left out, because neither this device nor the server has its file.');
      forget(key);
      this.#show();
    };
    const answer = await sendBatch({
      shotId: this.#confirmed.shot.id,
      outbox,
      api,
      files,
      encode,
      random,
      onRewrite,
    });
    if (!answer) return;
    const skipped = answer.notices.filter(({ rescued }) => !rescued);
    for (const message of new Set(skipped.map((notice) => notice.message)))
      notify(`A change was skipped. ${message}`);
    const change = copyAfterAnswer(this.#confirmed, answer);
    await (change ? this.#confirm(outbox, change, answer.applied) : this.#fetch(outbox));
  }

  async #fetch(outbox: Outbox): Promise<void> {
    const snapshot = await fetchSnapshot(this.#parts.api, this.#confirmed.shot.id, outbox);
    await this.#confirm(outbox, copyFromSnapshot(this.#confirmed, snapshot), snapshot.applied);
  }

  async #confirm(outbox: Outbox, { copy, write }: CopyChange, applied: number): Promise<void> {
    await outbox.dropThrough(applied, write);
    if (outbox !== this.#outbox) return;
    const rescue = describeRescue(this.#confirmed.content, copy.content);
    if (rescue) this.#parts.notify(rescue);
    this.#confirmed = copy;
    this.#show();
  }

  #show(): void {
    const { shot, content } = this.#confirmed;
    this.state.setState({ shot, content: replay(content, this.#outbox.ops), save: this.#saveState() });
  }

  async #sweep(): Promise<void> {
    if (this.#made.size === 0) return;
    const layers = layersIn([
      ...this.#confirmed.content.sequences,
      ...this.state.getState().content.sequences,
    ]);
    const needed = [
      ...this.#shared,
      ...layers.flatMap(({ bitmapKey }) =>
        bitmapKey !== null && this.#made.has(bitmapKey) ? bitmapKey : [],
      ),
      ...bitmapKeysNeededBy([...this.#outbox.ops, ...[...this.#histories].flatMap((ops) => ops())]),
    ];
    for (const key of await this.#parts.files.sweep([...this.#made], needed)) this.#made.delete(key);
  }
}
