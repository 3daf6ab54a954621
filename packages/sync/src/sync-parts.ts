import type { Op } from '@pegbar/model';
import type { BitmapFiles } from './bitmap-files.ts';
import type { Clock } from './clock.ts';
import type { DeviceStore } from './device-store.ts';
import type { ServerApi } from './server-api.ts';

export interface SyncParts {
  readonly userId: string;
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
  /** Keeps an open shot's files, and those of its undo history, from the cache's eviction until released. */
  readonly holdFiles?: (shotId: string, history: () => readonly Op[]) => () => void;
  /** Tells the user about work that did not land as it was made. */
  readonly notify: (message: string) => void;
}
