import type { Op } from '@pegbar/model';
import type { Clock } from '../clock.ts';
import { writeTo, type DeviceStore, type StorePut, type StoreWrite } from '../device-store.ts';
import { Holds } from './holds.ts';
import { bytesOf, filesPutBy, isFile, listFiles, rowKeyOf, rowOf, type StoredFile } from './ledger.ts';
import { NEEDING_PREFIXES, NEEDS_VERSION, readNeeds, type Needs } from './needs.ts';
import { findOrphans, oldestBeyond, removeUnneeded } from './removal.ts';
import { retryWhenFull } from './retry-when-full.ts';
import { nameOf, startsWithAny, WORK_PREFIXES } from './store-keys.ts';
import { TidyTimer } from './tidy-timer.ts';

const LIMIT_KEY = 'cache-limit';
const DEFAULT_LIMIT_BYTES = 2e9;
/** A cache that is over its limit is cut to this share of it, so that the next files do not start another scan. */
const SHARE_AFTER_EVICTION = 0.9;
const TRIES = 5;
const NOTE_USES_AFTER_MS = 30_000;

export interface CacheUse {
  /** Files that the server has, and that go when room is needed. The limit is on these. */
  readonly cachedBytes: number;
  readonly keptBytes: number;
  /** The files of shots that are open or have unsent work. */
  readonly workBytes: number;
  readonly limitBytes: number;
}

interface CacheParts {
  readonly store: DeviceStore;
  readonly clock: Clock;
  readonly newId: () => string;
  /** The time of day, which unlike the clock's compares between runs. */
  readonly now?: () => number;
}

/** Keeps the device's files within a limit, by removing those that were used longest ago and that nothing needs. */
export class DeviceCache {
  /** For everything that stores files or work. It keeps the accounts, in the same transactions. */
  readonly store: DeviceStore;

  readonly #plain: DeviceStore;
  readonly #clock: Clock;
  readonly #now: () => number;
  readonly #runId: string;
  readonly #holds: Holds;
  readonly #timer: TidyTimer;
  readonly #leave: (() => void) | undefined;
  readonly #uses = new Map<string, StoredFile>();
  #usesTimer: unknown;
  #versions = 0;
  #lastTidy: Promise<unknown> = Promise.resolve();

  constructor({ store, clock, newId, now = Date.now }: CacheParts) {
    this.#plain = store;
    this.#clock = clock;
    this.#now = now;
    this.#runId = newId();
    this.#leave = store.runs?.join(this.#runId);
    this.#holds = new Holds(this.#runId, now);
    this.#timer = new TidyTimer(clock, () => this.tidy());
    const roomy = retryWhenFull(store, (share) => this.#makeRoom(share));
    this.store = {
      ...roomy,
      get: (key) => this.#get(roomy, key),
      write: (write) => this.#write(roomy, write),
    };
  }

  /** No tab removes a shot's files, or those of its undo history, until the returned function is called. */
  readonly holdFiles = (shotId: string, history: () => readonly Op[]): (() => void) => {
    const { put, close } = this.#holds.open({ shotId, history });
    this.store.write({ put }).catch(() => false);
    return () => {
      close();
      this.#trimHolds();
      this.#timer.noteRelease();
    };
  };

  /** Tidies soon, and from then on whenever the cache may be over its limit. */
  startTidying(): void {
    this.#timer.start();
  }

  /** Call it when files that were needed may no longer be. */
  noteRelease(): void {
    this.#timer.noteRelease();
  }

  /** Removes what earlier runs left behind, and what is over the limit. */
  tidy(): Promise<CacheUse> {
    return this.#evict((cached, limit) => (cached > limit ? limit * SHARE_AFTER_EVICTION : cached));
  }

  /** Removes every file that nothing needs. */
  freeUp(): Promise<CacheUse> {
    return this.#evict(() => 0);
  }

  async setLimit(bytes: number): Promise<CacheUse> {
    await writeTo(this.store, { put: [[LIMIT_KEY, String(bytes)]] });
    return this.tidy();
  }

  readNeeds(): Promise<Needs> {
    this.#trimHolds();
    return readNeeds(this.#plain, () => this.#holds.names, this.#now());
  }

  async close(): Promise<void> {
    this.#timer.stop();
    this.#noteUses();
    this.#trimHolds();
    await this.#lastTidy;
    this.#leave?.();
  }

  async #get(store: DeviceStore, key: string) {
    const value = await store.get(key);
    if (value !== undefined && isFile(key)) {
      this.#uses.set(key, { key, bytes: value.length, usedAtMs: this.#now() });
      this.#usesTimer ??= this.#clock.setTimeout(() => this.#noteUses(), NOTE_USES_AFTER_MS);
    }
    return value;
  }

  async #write(store: DeviceStore, write: StoreWrite): Promise<boolean> {
    const { put = [], remove = [] } = write;
    const files = filesPutBy(write, this.#now());
    const holds = this.#holds.rowsFor(write);
    const puts = (prefixes: readonly string[]) => put.some(([key]) => startsWithAny(key, prefixes));
    const version: StorePut[] = puts(NEEDING_PREFIXES)
      ? [[NEEDS_VERSION, `${this.#runId} ${++this.#versions}`]]
      : [];
    if (puts(WORK_PREFIXES)) this.#timer.noteWork();
    for (const key of [...remove, ...files.map((file) => file.key)]) this.#uses.delete(key);
    const isWritten = await store.write({
      ...write,
      put: [...put, ...files.map(rowOf), ...holds.put, ...version],
      remove: [...remove, ...remove.filter(isFile).map(rowKeyOf)],
    });
    if (isWritten) holds.onStored();
    if (isWritten && files.length > 0) this.#timer.noteGrowth(bytesOf(files));
    return isWritten;
  }

  #noteUses(): void {
    this.#clock.clearTimeout(this.#usesTimer);
    this.#usesTimer = undefined;
    const put = [...this.#uses.values()].map(rowOf);
    this.#uses.clear();
    if (put.length > 0) this.#plain.write({ put }).catch(() => false);
  }

  #trimHolds(): void {
    const remove = this.#holds.trim();
    if (remove.length > 0) this.#plain.write({ remove }).catch(() => false);
  }

  async #makeRoom(share: number): Promise<boolean> {
    if (this.#timer.hasNothingToFree) return false;
    await this.#evict((cached) => cached * (1 - share));
    return true;
  }

  #evict(room: (cachedBytes: number, limitBytes: number) => number): Promise<CacheUse> {
    const done = this.#lastTidy.then(async () => {
      for (let tries = 1; ; tries++) {
        const use = await this.#tryToEvict(room);
        if (use) return use;
        if (tries === TRIES) throw new Error('Pegbar is busy saving. Try again in a moment.');
      }
    });
    this.#lastTidy = done.catch(() => undefined);
    return done;
  }

  async #tryToEvict(
    room: (cachedBytes: number, limitBytes: number) => number,
  ): Promise<CacheUse | undefined> {
    const store = this.#plain;
    this.#noteUses();
    const limitBytes = Number((await store.get(LIMIT_KEY)) ?? DEFAULT_LIMIT_BYTES);
    const listed = await listFiles(store);
    const needs = await this.readNeeds();
    const orphans = await findOrphans(store, needs);
    const orphaned = new Set(orphans.flat());
    const [work, kept, cached]: [StoredFile[], StoredFile[], StoredFile[]] = [[], [], []];
    for (const file of listed.filter(({ key }) => !orphaned.has(key))) {
      const name = nameOf(file.key);
      (needs.forWork.has(name) ? work : needs.all.has(name) ? kept : cached).push(file);
    }
    const evicted = oldestBeyond(cached, room(bytesOf(cached), limitBytes));
    const groups = [
      ...needs.abandonedHolds.map((key) => [key]),
      ...orphans,
      ...evicted.map(({ key }) => [key, rowKeyOf(key)]),
    ];
    if (!(await removeUnneeded(store, needs, groups))) return undefined;
    const cachedBytes = bytesOf(cached) - bytesOf(evicted);
    const use = { cachedBytes, keptBytes: bytesOf(kept), workBytes: bytesOf(work), limitBytes };
    this.#timer.noteTidied(use);
    return use;
  }
}
