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
import type { DeviceStore } from './device-store.ts';
import { LeaseLostError } from './lease.ts';
import { Outbox, type Unstored } from './outbox.ts';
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
  readonly #histories = new Set<() => readonly Op[]>();
  #outbox: Outbox;
  #confirmed: ConfirmedCopy;
  #lastTask: Promise<unknown> = Promise.resolve();

  private constructor(parts: SyncParts, outbox: Outbox, confirmed: ConfirmedCopy) {
    this.#parts = parts;
    this.#outbox = outbox;
    this.#confirmed = confirmed;
    this.#saver = createActor(saveMachine, {
      clock: parts.clock,
      input: { save: () => this.#inTurn(() => this.#save()), hasWaitingWork: () => this.#outbox.size > 0 },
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
    this.#append({ op, journal: puts }, () => journal.forEach((_, key) => files.unstage(key)));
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
    return this.#inTurn(async () => {
      await this.#outbox.secure();
      await this.#fetch();
    });
  }

  /** Sends waiting work now, without sitting out a back-off. */
  saveNow(): void {
    this.#saver.send({ type: 'retry' });
  }

  /** Waiting work stays in the outbox. */
  async close(): Promise<void> {
    this.#saver.stop();
    await this.#lastTask;
    await this.#outbox
      .secure()
      .then(() => this.#sweep())
      .catch(() => undefined);
  }

  #saveState(): SaveState {
    return saveStateOf(this.#saver.getSnapshot(), this.#outbox.size);
  }

  #append(work: Unstored, onStored?: () => void): void {
    this.#outbox.append(work).then(onStored, (error: unknown) => {
      // Either way the outbox holds the op in memory, and the next save stores it first.
      this.#saver.send(error instanceof LeaseLostError ? { type: 'retry' } : { type: 'storeFailed', error });
    });
  }

  /** Runs tasks one at a time, and again from the store's state if another tab has taken the lease. */
  #inTurn(task: () => Promise<void>): Promise<void> {
    const run = (): Promise<void> =>
      task().catch((error: unknown) => {
        if (error instanceof LeaseLostError) return this.#retakeLease().then(run);
        throw error;
      });
    const result = this.#lastTask.then(run);
    this.#lastTask = result.catch(() => undefined);
    return result;
  }

  async #retakeLease(): Promise<void> {
    const { store, newId } = this.#parts;
    const shotId = this.#confirmed.shot.id;
    const outbox = await Outbox.open(store, shotId, newId);
    this.#confirmed = (await loadCopy(store, shotId)) ?? this.#confirmed;
    const { unstored } = this.#outbox;
    this.#outbox = outbox;
    for (const work of unstored) this.#append(work);
    if (outbox.size > 0) this.#saver.send({ type: 'edited' });
    this.#show();
  }

  async #save(): Promise<void> {
    const { api, files, encode, random, forget, notify } = this.#parts;
    const outbox = this.#outbox;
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
    for (const message of new Set(answer.notices.map(describeNotice))) notify(message);
    const change = copyAfterAnswer(this.#confirmed, answer);
    await (change ? this.#confirm(change, answer.applied) : this.#fetch());
  }

  async #fetch(): Promise<void> {
    const snapshot = await fetchSnapshot(this.#parts.api, this.#confirmed.shot.id, this.#outbox);
    await this.#confirm(copyFromSnapshot(this.#confirmed, snapshot), snapshot.applied);
  }

  async #confirm({ copy, write }: CopyChange, applied: number): Promise<void> {
    await this.#outbox.dropThrough(applied, write);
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
      ...layers.flatMap(({ bitmapKey }) =>
        bitmapKey !== null && this.#made.has(bitmapKey) ? bitmapKey : [],
      ),
      ...bitmapKeysNeededBy([...this.#outbox.ops, ...[...this.#histories].flatMap((ops) => ops())]),
    ];
    for (const key of await this.#parts.files.sweep([...this.#made], needed)) this.#made.delete(key);
  }
}

function describeNotice({ message, rescued }: { message: string; rescued: boolean }): string {
  return rescued
    ? `${message} Your pixels are kept on a hidden copy of the layer, or in the hidden sequence “Recovered”.`
    : `A change was skipped. ${message}`;
}
