export type StoredValue = string | Uint8Array;

/** One atomic write. Removals apply before puts. */
export interface StoreWrite {
  readonly put?: readonly (readonly [key: string, value: StoredValue])[];
  readonly remove?: readonly string[];
  /** If this key exists, nothing is written. It is how a tab finds that another took its lease. */
  readonly unless?: string;
}

/** Durable storage for one person on one server. Calls take effect in the order in which they were made. */
export interface DeviceStore {
  get(key: string): Promise<StoredValue | undefined>;
  /** Keys are ASCII, and come back in order. */
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: StoredValue][]>;
  /** Resolves once the write would survive a crash; with false if `unless` stopped it. */
  write(write: StoreWrite): Promise<boolean>;
}

export type StorePut = NonNullable<StoreWrite['put']>[number];

/** The device would not take a write, most likely because it is full. */
class StorageError extends Error {
  constructor(cause: unknown) {
    super(
      'This device could not store your work. Its storage may be full: free some space, and keep Pegbar open until all is saved.',
      { cause },
    );
  }
}

export function writeTo(store: DeviceStore, write: StoreWrite): Promise<boolean> {
  return store.write(write).catch((error: unknown) => {
    throw new StorageError(error);
  });
}

/** Pads a number so that keys which end in it sort by it. */
export function sortable(count: number): string {
  return String(count).padStart(12, '0');
}

export function parseStored<Value>(stored: StoredValue): Value {
  return JSON.parse(stored as string) as Value;
}
