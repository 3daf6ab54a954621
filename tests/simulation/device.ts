import type { DeviceStore, StoreWrite } from '@pegbar/sync';
import { memoryStore } from '@pegbar/sync/testing';
import type { Person } from './simulated-server.ts';
import type { World } from './world.ts';

interface StoreUser {
  readonly isAlive: boolean;
  /** Called as a write is asked for. What it returns is called once that write is durable. */
  watchWrite(write: StoreWrite): () => void;
}

/** A person's tablet or browser: storage that outlives its tabs, and a connection. */
export class Device {
  readonly name: string;
  readonly person: Person;
  isOnline = true;
  isFull = false;

  readonly #world: World;
  readonly #stored = memoryStore();
  #busyUntilMs = 0;

  constructor(world: World, name: string, person: Person) {
    this.#world = world;
    this.name = name;
    this.person = person;
  }

  /** Calls take time and keep their order. Those that a dead tab left never happen, and never end. */
  storeFor(user: StoreUser): DeviceStore {
    const { random, timeline } = this.#world;
    const inTurn = <Result>(call: () => Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        if (!user.isAlive) return;
        const takesMs = random.chance(0.02) ? random.integer(20, 400) : random.integer(0, 3);
        this.#busyUntilMs = Math.max(this.#busyUntilMs, timeline.nowMs) + takesMs;
        timeline.after(this.#busyUntilMs - timeline.nowMs, async () => {
          if (!user.isAlive) return;
          const ended = call();
          await ended.catch(() => undefined);
          if (user.isAlive) ended.then(resolve, reject);
        });
      });
    const stored = this.#stored;
    return {
      ...stored,
      get: (key) => inTurn(() => stored.get(key)),
      keys: (prefix) => inTurn(() => stored.keys(prefix)),
      entries: (prefix) => inTurn(() => stored.entries(prefix)),
      write: (write) => {
        const onDurable = user.watchWrite(write);
        return inTurn(async () => {
          if (this.isFull && write.put?.length) throw new Error('QuotaExceededError');
          const isWritten = await stored.write(write);
          if (isWritten) onDurable();
          return isWritten;
        });
      },
    };
  }
}
