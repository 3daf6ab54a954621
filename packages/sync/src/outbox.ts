import { LIMITS, stepsOf, type Op, type OpBatch } from '@pegbar/model';
import { collapseSaves } from './collapse.ts';
import { parseStored, sortable, type DeviceStore, type StorePut, type StoreWrite } from './device-store.ts';
import { Lease } from './lease.ts';
import { oneAtATime } from './one-at-a-time.ts';

interface Head {
  readonly id: string;
  readonly nextNumber: number;
}

interface Entry {
  readonly key: string;
  readonly op: Op;
  /** The revision on which it was made. */
  readonly baseRevision: number;
  /** Given when the op is first sent. From then on the server may hold it, so it is never joined with another. */
  readonly number?: number;
}

/** An op that the device's store has not taken yet, with the journal entries that it needs. */
export interface Unstored extends Pick<Entry, 'op' | 'baseRevision'> {
  readonly journal: readonly StorePut[];
}

const OPS = 'outbox/';
const headKey = (shotId: string) => `outbox-head/${shotId}`;
const toPut = ({ key, ...entry }: Entry): StorePut => [key, JSON.stringify(entry)];

export async function shotsWithWaitingWork(store: DeviceStore): Promise<string[]> {
  return [...new Set((await store.keys(OPS)).map((key) => key.split('/')[1]!))];
}

/** The durable queue of one shot's ops. */
export class Outbox {
  readonly #shotId: string;
  readonly #lease: Lease;
  /** Every write but `append`, which never waits. */
  readonly #inTurn = oneAtATime();
  readonly #unstored = new Map<Entry, Unstored>();
  /**
   * Each opening numbers its ops under a new id. A store can be copied, by a device's backup say, and the server
   * would pass over a copy's new ops as ones that it had seen.
   */
  readonly #ownId: string;
  #head: Head;
  #entries: Entry[];
  #nextIndex: number;

  private constructor(shotId: string, lease: Lease, ownId: string, head: Head | undefined, entries: Entry[]) {
    this.#shotId = shotId;
    this.#lease = lease;
    this.#ownId = ownId;
    this.#head = head ?? { id: ownId, nextNumber: 1 };
    this.#entries = entries;
    this.#nextIndex = Number(entries.at(-1)?.key.split('/')[2] ?? 0) + 1;
  }

  /** Takes the lease, so no other tab can change what is read here. */
  static async open(store: DeviceStore, shotId: string, newId: () => string): Promise<Outbox> {
    const lease = await Lease.take(store, shotId);
    const [head, stored] = await Promise.all([store.get(headKey(shotId)), store.entries(`${OPS}${shotId}/`)]);
    const entries = stored.map(([key, value]) => ({ key, ...parseStored<Omit<Entry, 'key'>>(value) }));
    return new Outbox(shotId, lease, newId(), head ? parseStored(head) : undefined, entries);
  }

  get id(): string {
    return this.#head.id;
  }

  get ops(): Op[] {
    return this.#entries.map(({ op }) => op);
  }

  get size(): number {
    return this.#entries.length;
  }

  get unstored(): Unstored[] {
    return [...this.#unstored.values()];
  }

  opsAfter(applied: number): Op[] {
    return this.#entries.filter(({ number }) => (number ?? Infinity) > applied).map(({ op }) => op);
  }

  hasDroppedThrough(applied: number): boolean {
    return (this.#entries[0]?.number ?? Infinity) > applied;
  }

  /** Stands for the ops that are queued now, whatever is joined or added later. */
  mark(): string {
    return this.#entries.at(-1)?.key ?? '';
  }

  /** The op is queued at once; the promise says whether it would survive a crash. */
  async append(work: Unstored): Promise<void> {
    const { journal, ...fields } = work;
    const entry = { key: `${OPS}${this.#shotId}/${sortable(this.#nextIndex++)}`, ...fields };
    this.#entries.push(entry);
    this.#unstored.set(entry, work);
    await this.#lease.write({ put: [...journal, toPut(entry)] });
    this.#unstored.delete(entry);
  }

  /** Stores what earlier writes could not, and fails if the lease is lost. */
  secure(): Promise<void> {
    return this.#inTurn(async () => {
      // Writes are ordered, so after this one the appends that were under way have ended.
      const earlier = new Set(this.#unstored.keys());
      await this.#lease.write({});
      for (const [entry, { journal }] of this.#unstored) {
        if (!earlier.has(entry)) break;
        await this.#lease.write({ put: [...journal, toPut(entry)] });
        this.#unstored.delete(entry);
      }
    });
  }

  collapse(): Promise<void> {
    return this.#inTurn(async () => {
      const open = this.#stored().filter(({ number }) => number === undefined);
      const ops = collapseSaves(open.map(({ op }) => op));
      const changed = open
        .map((entry, i) => [entry, ops[i]] as const)
        .filter(([entry, op]) => op !== entry.op);
      await this.#replace(new Map(changed.map(([entry, op]) => [entry, op && { ...entry, op }])));
    });
  }

  /** The ops to send now. Until the server takes them, these same ops are given again, under the same numbers. */
  nextBatch(): Promise<Required<OpBatch> | undefined> {
    return this.#inTurn(async () => {
      if (this.#entries[0]?.number === undefined) await this.#numberBatch();
      const numbered = this.#entries.filter(({ number }) => number !== undefined);
      const [first] = numbered;
      if (!first) return undefined;
      return {
        outbox: { id: this.id, firstNumber: first.number!, baseRevision: first.baseRevision },
        ops: numbered.map(({ op }) => op),
      };
    });
  }

  /** Drops what the server has taken, in one transaction with the copy of the shot that now holds it. */
  dropThrough(applied: number, copy: StoreWrite): Promise<void> {
    return this.#inTurn(async () => {
      const taken = this.#entries.filter(({ number }) => number !== undefined && number <= applied);
      await this.#replace(new Map(taken.map((entry) => [entry, undefined])), copy);
    });
  }

  /** Drops ops that the server may never have had. A request that is under way can still deliver them. */
  discardThrough(mark: string): Promise<void> {
    return this.#inTurn(async () => {
      const discarded = this.#entries.filter(({ key }) => key <= mark);
      await this.#replace(new Map(discarded.map((entry) => [entry, undefined])));
      for (const entry of discarded) this.#unstored.delete(entry);
    });
  }

  /** Rewrites ops in place, keeping their numbers. Only for ops that the server cannot have taken. */
  rewrite(change: (op: Op) => Op, also: StoreWrite = {}): Promise<void> {
    return this.#inTurn(async () => {
      await this.#replace(
        new Map(this.#stored().map((entry) => [entry, { ...entry, op: change(entry.op) }])),
        also,
      );
    });
  }

  /** The entries up to the first that is not in the store yet. */
  #stored(): Entry[] {
    const end = this.#entries.findIndex((entry) => this.#unstored.has(entry));
    return this.#entries.slice(0, end < 0 ? undefined : end);
  }

  async #numberBatch(): Promise<void> {
    const numbered = new Map<Entry, Entry>();
    const firstNumber = this.id === this.#ownId ? this.#head.nextNumber : 1;
    let steps = 0;
    for (const entry of this.#stored().slice(0, LIMITS.opsInBatch)) {
      steps += stepsOf(entry.op).length;
      if (steps > LIMITS.stepsInBatch) break;
      numbered.set(entry, { ...entry, number: firstNumber + numbered.size });
      // A whole sequence can be megabytes; it ends its batch, so that a request never holds several.
      if (stepsOf(entry.op).some(({ type }) => type === 'addSequence' || type === 'deleteSequence')) break;
    }
    if (numbered.size === 0) return;
    const head = { id: this.#ownId, nextNumber: firstNumber + numbered.size };
    await this.#replace(numbered, { put: [[headKey(this.#shotId), JSON.stringify(head)]] });
    this.#head = head;
  }

  async #replace(changes: ReadonlyMap<Entry, Entry | undefined>, also: StoreWrite = {}): Promise<void> {
    const put = [...(also.put ?? [])];
    const remove = [...(also.remove ?? [])];
    for (const [entry, next] of changes) {
      if (next) put.push(toPut(next));
      else remove.push(entry.key);
    }
    if (put.length + remove.length === 0) return;
    await this.#lease.write({ put, remove });
    this.#entries = this.#entries.flatMap((entry) =>
      changes.has(entry) ? (changes.get(entry) ?? []) : entry,
    );
  }
}
