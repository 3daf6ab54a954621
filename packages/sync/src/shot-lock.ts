import { LOCK_LIFE_MS, type HeldLock, type LockInput } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import { oneAtATime } from './one-at-a-time.ts';
import { obstacleIn } from './refusals.ts';
import { ProblemError } from './server-api.ts';
import type { SyncParts } from './sync-parts.ts';

const HEARTBEAT_MS = 10_000;

export interface LockState {
  /** As the server last gave it; null if it is free, or unknown. */
  readonly lock: HeldLock | null;
  /**
   * `editing`: alone, together, or offline with nobody known to hold it. `elsewhere`: the lock is with another of
   * this person's devices, and follows them here if they draw. `locked` out by someone else, or `watching` by choice.
   */
  readonly standing: 'editing' | 'elsewhere' | 'locked' | 'watching';
  /** The holder has answered this person's last request with no. */
  readonly wasDeclined: boolean;
}

interface LockListener {
  /** Whether work is waiting. */
  isBusy(): boolean;
  onFree(): void;
  onGone(): void;
}

/** This device's dealings with a shot's lock. They go over HTTP, so they work without the socket. */
export class ShotLock {
  readonly state = createStore<LockState>(() => ({ lock: null, standing: 'watching', wasDeclined: false }));

  readonly #parts: SyncParts;
  readonly #listener: LockListener;
  readonly #path: string;
  /** New for each opening, so that the release of an earlier one cannot undo this one's taking. */
  readonly #deviceId: string;
  readonly #inTurn = oneAtATime();
  #wantsToEdit = false;
  #isAsking = false;
  #isMoving = false;
  #editedSinceBeat = false;
  #heardAtMs = 0;
  #timer: unknown;
  #isBeating = false;

  constructor(parts: SyncParts, shotId: string, listener: LockListener) {
    this.#parts = parts;
    this.#listener = listener;
    this.#path = `/shots/${shotId}/lock`;
    this.#deviceId = parts.newId();
  }

  /** Why the shot is read-only here, if it is. */
  get reasonReadOnly(): string | undefined {
    const { lock, standing } = this.state.getState();
    if (standing === 'locked') return `${lock!.name} is editing this shot, so you can only watch.`;
    return standing === 'watching' ? 'You are watching this shot. Choose Edit to change it.' : undefined;
  }

  /** The request that gives up what this device holds, has asked for, or is taking with a heartbeat just now. */
  get releasePath(): string | undefined {
    return this.#wantsToEdit ? `${this.#path}?deviceId=${this.#deviceId}` : undefined;
  }

  /** Takes the lock, or brings it to this device. If someone else holds it, it is taken once they leave. */
  edit(): Promise<void> {
    this.#wantsToEdit = true;
    this.#show(this.state.getState().lock);
    this.#keepBeating();
    return this.#take({}).catch(() => undefined);
  }

  /** Follows who holds it, without taking it. */
  watch(): void {
    this.#keepBeating();
    void this.check();
  }

  /** The lock follows the device that its holder draws on. */
  noteEdit(): void {
    this.#editedSinceBeat = true;
    if (this.#isMoving || this.state.getState().standing !== 'elsewhere') return;
    this.#isMoving = true;
    void this.edit().finally(() => (this.#isMoving = false));
  }

  takeOver(): Promise<void> {
    this.#wantsToEdit = true;
    return this.#take({ takeOver: true });
  }

  ask(): Promise<void> {
    this.#wantsToEdit = true;
    return this.#send('POST', '/request', undefined, () => (this.#isAsking = true)).then(() => this.check());
  }

  withdraw(): Promise<void> {
    this.#isAsking = false;
    return this.#send('DELETE', `?deviceId=${this.#deviceId}`).then(() => this.check());
  }

  /** After handing over, this device only watches. */
  async answer(handOver: boolean): Promise<void> {
    await this.#send('POST', '/answer', { handOver }, () => (this.#wantsToEdit = !handOver));
  }

  setTogether(together: boolean): Promise<void> {
    return this.#send('PATCH', '', { together });
  }

  /** The socket's word is only a hint: it may be older than an answer that came another way. */
  receive(lock: HeldLock | null): void {
    const gist = (of: HeldLock | null) =>
      of && [of.userId, of.name, of.deviceId, of.together, of.asker?.userId];
    const isNews = JSON.stringify(gist(lock)) !== JSON.stringify(gist(this.state.getState().lock));
    if (isNews && this.#isBeating) void this.check();
  }

  /** Renews the lock, takes it if it is free, or learns who holds it. */
  check(): Promise<void> {
    if (!this.#isBeating) return Promise.resolve();
    const busy = this.#editedSinceBeat || this.#listener.isBusy();
    this.#editedSinceBeat = false;
    const asked = this.#wantsToEdit ? this.#take({ heartbeat: true, busy }) : this.#send('GET', '');
    return asked.catch(() => {
      // With no word for that long, it may well be free, and drawing must not depend on the server.
      if (this.#parts.clock.now() - this.#heardAtMs > LOCK_LIFE_MS) this.#show(null);
    });
  }

  /** If the server cannot be told, the lock runs out by itself. */
  async release(): Promise<void> {
    const path = this.releasePath;
    this.#wantsToEdit = false;
    this.#isBeating = false;
    this.#parts.clock.clearTimeout(this.#timer);
    this.#show(null);
    if (path) await this.#inTurn(() => this.#parts.api.json('DELETE', path)).catch(() => undefined);
  }

  #keepBeating(): void {
    const { clock } = this.#parts;
    this.#isBeating = true;
    clock.clearTimeout(this.#timer);
    this.#timer = clock.setTimeout(() => {
      void this.check().then(() => this.#isBeating && this.#keepBeating());
    }, HEARTBEAT_MS);
  }

  #take(input: LockInput): Promise<void> {
    return this.#send('POST', '', { ...input, deviceId: this.#deviceId });
  }

  #send(method: 'GET' | 'POST' | 'PATCH' | 'DELETE', suffix: string, body?: object, onDone?: () => void) {
    return this.#inTurn(async () => {
      let lock: HeldLock | null | undefined;
      try {
        lock = await this.#parts.api.json<HeldLock | null | undefined>(method, this.#path + suffix, body);
        onDone?.();
      } catch (error) {
        if (obstacleIn(error) === 'gone') this.#listener.onGone();
        const held = error instanceof ProblemError && error.problem.lock;
        if (!held) throw error;
        lock = held;
      }
      if (lock === undefined || !this.#isBeating) return;
      this.#heardAtMs = this.#parts.clock.now();
      this.#show(lock);
    });
  }

  #standingWith(lock: HeldLock | null): LockState['standing'] {
    if (!this.#wantsToEdit) return 'watching';
    if (!lock || lock.together) return 'editing';
    if (lock.userId !== this.#parts.userId) return 'locked';
    return (lock.deviceId ?? this.#deviceId) === this.#deviceId ? 'editing' : 'elsewhere';
  }

  #show(lock: HeldLock | null): void {
    const barred = (by: HeldLock | null) => by !== null && by.userId !== this.#parts.userId && !by.together;
    const before = this.state.getState();
    const hasEnded = lock?.asker?.userId !== this.#parts.userId;
    const wasDeclined = barred(lock) && hasEnded && (this.#isAsking || before.wasDeclined);
    if (hasEnded) this.#isAsking = false;
    const next = { lock, standing: this.#standingWith(lock), wasDeclined };
    if (JSON.stringify(next) !== JSON.stringify(before)) this.state.setState(next);
    if (this.#isBeating && barred(before.lock) && !barred(lock)) this.#listener.onFree();
  }
}
