import type { Op } from '@pegbar/model';
import type { DeviceStore, StorePut, StoreWrite } from '../device-store.ts';
import { HOLDS, idIn, namesIn, startsWithAny, UNSENT, WORK_PREFIXES } from './store-keys.ts';

/** Where the platform cannot tell which tabs are open, one that has been silent this long is taken to be closed. */
const LONGEST_SILENCE_MS = 7 * 24 * 3_600_000;

interface OpenShot {
  readonly shotId: string;
  readonly history: () => readonly Op[];
}

interface Hold {
  isStored: boolean;
  /** A file that was made ahead of its op. */
  awaitsOp: boolean;
}

/**
 * What this run of the app needs beyond its outboxes: its open shots, and the files that their undo histories name.
 * An undo step names only files that its op names, so each op's files are held in the write that stores the op,
 * and let go later. Other tabs therefore never see a moment at which neither outbox nor hold names them.
 */
export class Holds {
  readonly #runId: string;
  readonly #now: () => number;
  readonly #open = new Set<OpenShot>();
  /** By a file's name or a shot's id. */
  readonly #holds = new Map<string, Hold>();

  constructor(runId: string, now: () => number) {
    this.#runId = runId;
    this.#now = now;
  }

  /** Also those that a full device could not store. */
  get names(): string[] {
    return [...this.#holds.keys(), ...[...this.#open].map(({ shotId }) => shotId)];
  }

  open(shot: OpenShot): { put: StorePut[]; close: () => void } {
    this.#open.add(shot);
    this.#holds.set(shot.shotId, { isStored: true, awaitsOp: false });
    return { put: [this.#row(shot.shotId)], close: () => void this.#open.delete(shot) };
  }

  /** The rows to add to a write. */
  rowsFor({ put = [], remove = [] }: StoreWrite): { put: StorePut[]; onStored(): void } {
    const added = new Map<string, Hold>();
    const take = (name: string, awaitsOp: boolean) => {
      const hold = { isStored: false, awaitsOp: awaitsOp && (this.#holds.get(name)?.awaitsOp ?? true) };
      this.#holds.set(name, hold);
      added.set(name, hold);
    };
    for (const [key, value] of put) {
      if (key.startsWith(UNSENT)) take(key.slice(UNSENT.length), true);
      else if (startsWithAny(key, WORK_PREFIXES))
        for (const name of namesIn(String(value))) take(name, false);
    }
    for (const key of remove) {
      const hold = key.startsWith(UNSENT) && this.#holds.get(key.slice(UNSENT.length));
      if (hold && hold.awaitsOp) Object.assign(hold, { isStored: true, awaitsOp: false });
    }
    return {
      put: [...added.keys()].map((name) => this.#row(name)),
      onStored: () => added.forEach((hold) => (hold.isStored = true)),
    };
  }

  /** Lets go of what nothing open names any more, and gives the rows to remove. */
  trim(): string[] {
    const named = new Set(
      [...this.#open].flatMap(({ shotId, history }) => [shotId, ...namesIn(JSON.stringify(history()))]),
    );
    const unneeded = [...this.#holds].filter(
      ([name, { isStored, awaitsOp }]) => isStored && !awaitsOp && !named.has(name),
    );
    for (const [name] of unneeded) this.#holds.delete(name);
    return unneeded.map(([name]) => this.#row(name)[0]);
  }

  #row(name: string): StorePut {
    return [`${HOLDS}${this.#runId}/${name}`, String(this.#now())];
  }
}

/** What all runs hold, and the rows that closed or crashed ones left. */
export async function readHolds(store: DeviceStore, nowMs: number) {
  const rows = await store.entries(HOLDS);
  const heardOf = rows.filter(([, atMs]) => nowMs - Number(atMs) < LONGEST_SILENCE_MS);
  const living = new Set((await store.runs?.living()) ?? heardOf.map(([key]) => idIn(key)));
  const keys = rows.map(([key]) => key);
  return {
    names: keys.flatMap((key) => (living.has(idIn(key)) ? key.split('/').slice(2).join('/') : [])),
    abandoned: keys.filter((key) => !living.has(idIn(key))),
  };
}
