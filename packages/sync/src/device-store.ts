export type StoredValue = string | Uint8Array;

/** One atomic write. Removals apply before puts. */
export interface StoreWrite {
  readonly put?: readonly (readonly [key: string, value: StoredValue])[];
  readonly remove?: readonly string[];
  /** If this key exists, nothing is written. It is how a tab finds that another took its lease. */
  readonly unless?: string;
  /** Nothing is written unless this key still has this value. It waits for a read, so it is not for strokes. */
  readonly onlyIf?: readonly [key: string, value: string | undefined];
}

/** The runs of the app, such as tabs, that are using a store now. */
export interface Runs {
  /** The run counts until the returned function is called, or it crashes. */
  join(runId: string): () => void;
  living(): Promise<string[]>;
}

/** Durable storage for one person on one server. Calls take effect in the order in which they were made. */
export interface DeviceStore {
  get(key: string): Promise<StoredValue | undefined>;
  /** Keys are ASCII, and come back in order. */
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: StoredValue][]>;
  /** Resolves once the write would survive a crash; with false if `unless` or `onlyIf` stopped it. */
  write(write: StoreWrite): Promise<boolean>;
  /** Absent where the platform cannot tell. */
  readonly runs?: Runs | undefined;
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
