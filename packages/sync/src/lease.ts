import { sortable, writeTo, type DeviceStore, type StoreWrite } from './device-store.ts';

/** Another tab has taken the shot's outbox. What this one holds in memory may be out of date. */
export class LeaseLostError extends Error {
  constructor() {
    super('Another tab is saving this shot.');
  }
}

/**
 * One tab at a time may write a shot's outbox. Each taking stores the next number, and the holder of number N
 * writes only while N + 1 does not exist. The check needs no read, so a stroke's write commits at once.
 */
export class Lease {
  readonly #store: DeviceStore;
  readonly #successor: string;

  private constructor(store: DeviceStore, successor: string) {
    this.#store = store;
    this.#successor = successor;
  }

  static async take(store: DeviceStore, shotId: string): Promise<Lease> {
    const prefix = `lease/${shotId}/`;
    const taken = (await store.keys(prefix)).length;
    const key = prefix + sortable(taken);
    const won = await writeTo(store, { put: [[key, '']], unless: key });
    return won ? new Lease(store, prefix + sortable(taken + 1)) : Lease.take(store, shotId);
  }

  async write(write: Omit<StoreWrite, 'unless'>): Promise<void> {
    if (!(await writeTo(this.#store, { ...write, unless: this.#successor }))) throw new LeaseLostError();
  }
}
