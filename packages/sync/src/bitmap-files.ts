import { LIMITS } from '@pegbar/model';
import { JOURNAL, PATCHES, PNGS, UNSENT } from './cache/store-keys.ts';
import { parseStored, writeTo, type DeviceStore, type StorePut, type StoreWrite } from './device-store.ts';
import { ProblemError, type ServerApi } from './server-api.ts';

interface Area {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** A bitmap whose PNG does not exist yet: an earlier one, with a rectangle replaced. Places are in the new bitmap. */
export interface JournalEntry {
  readonly width: number;
  readonly height: number;
  readonly base?: { readonly key: string; readonly x: number; readonly y: number };
  /** Premultiplied RGBA. Absent when the edit only cut the bitmap down. */
  readonly patch?: Area & { readonly data: Uint8Array };
}

type JournalHeader = Omit<JournalEntry, 'patch'> & { readonly patch?: Area };

export type BitmapFile = { readonly png: Uint8Array } | { readonly journal: JournalEntry };

/** Neither this device nor the server has the file. */
export class MissingFileError extends Error {
  constructor() {
    super("A layer's file is missing from the server.");
  }
}

/** The server will not take this file, however often it is sent. */
export class RefusedFileError extends Error {}

/** Answers that are about the file itself. A proxy may give one too. */
const REFUSALS = [400, 413, 415, 422];

const pngKey = (key: string) => PNGS + key;
const headerKey = (key: string) => JOURNAL + key;
const patchKey = (key: string) => PATCHES + key;
/** Marks a file that was made on this device, until the server has it. */
const unsentKey = (key: string) => UNSENT + key;

/** Layer bitmaps on this device, by `bitmapKey`. They never change, so a stored one is never stale. */
export class BitmapFiles {
  readonly #store: DeviceStore;
  readonly #api: ServerApi;
  /** Entries on their way into the store, which may be full. */
  readonly #staged = new Map<string, JournalEntry>();

  constructor(store: DeviceStore, api: ServerApi) {
    this.#store = store;
    this.#api = api;
  }

  /** Gives the puts that store an entry, for the outbox to write along with its op. */
  stage(key: string, entry: JournalEntry): StorePut[] {
    this.#staged.set(key, entry);
    const header = { ...entry, patch: entry.patch && { ...entry.patch, data: undefined } };
    const patch: StorePut[] = entry.patch ? [[patchKey(key), entry.patch.data]] : [];
    return [[headerKey(key), JSON.stringify(header)], [unsentKey(key), ''], ...patch];
  }

  unstage(key: string): void {
    this.#staged.delete(key);
  }

  /** From this device if it is here, or else from the server. */
  async read(key: string): Promise<BitmapFile> {
    const png = this.#staged.has(key) ? undefined : await this.#png(key);
    if (png) return { png };
    const journal = await this.#journal(key);
    if (journal) return { journal };
    // Its entry may have turned into a PNG between those two reads.
    return { png: (await this.#png(key)) ?? (await this.#download(key)) };
  }

  /** Keeps a file that was made on this device, to be uploaded with the op that names it. */
  async addUnsent(key: string, png: Uint8Array): Promise<void> {
    await writeTo(this.#store, {
      put: [
        [pngKey(key), png],
        [unsentKey(key), ''],
      ],
    });
  }

  /** Swaps a journal entry for its PNG. */
  async settle(key: string, encode: (key: string) => Promise<Uint8Array>): Promise<void> {
    if (!(await this.#header(key))) return;
    const png = await encode(key);
    await writeTo(this.#store, { remove: [headerKey(key), patchKey(key)], put: [[pngKey(key), png]] });
    this.unstage(key);
  }

  /** Those of the keys whose files were made on this device, and have not reached the server. */
  async unsentAmong(keys: readonly string[]): Promise<string[]> {
    const unsent = new Set(await this.#store.keys(unsentKey('')));
    return keys.filter((key) => unsent.has(unsentKey(key)));
  }

  /** Uploads a settled file. `taken`: the server holds other bytes under its key. May throw a `RefusedFileError`. */
  async upload(key: string, uploadsAtOnce: number): Promise<'sent' | 'absent' | 'taken'> {
    const png = await this.#png(key);
    if (!png) return 'absent';
    if (png.length > LIMITS.bitmapBytes)
      throw new RefusedFileError(`A layer is at most ${LIMITS.bitmapBytes / 2 ** 20} MB.`);
    try {
      await this.#api.uploadPng(key, png, uploadsAtOnce);
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      if (error.problem.status === 409) return 'taken';
      throw REFUSALS.includes(error.problem.status) ? new RefusedFileError(error.message) : error;
    }
    await writeTo(this.#store, { remove: [unsentKey(key)] });
    return 'sent';
  }

  /** The write that moves a settled file to another key, and the journal entries that build on it. */
  async renaming(key: string, newKey: string): Promise<StoreWrite> {
    const [png, headers] = await Promise.all([this.#png(key), this.#store.entries(headerKey(''))]);
    const put = headers.map(([at, header]): StorePut => [at, (header as string).replace(key, newKey)]);
    if (png) put.push([pngKey(newKey), png], [unsentKey(newKey), '']);
    return { put, remove: [pngKey(key), unsentKey(key)] };
  }

  /** Removes the candidates that are neither needed nor the base of a needed entry, and returns them. */
  async sweep(candidates: readonly string[], needed: readonly string[]): Promise<string[]> {
    const kept = new Set(needed);
    const journalled = new Set(
      [...this.#staged.keys()].map(headerKey).concat(await this.#store.keys(headerKey(''))),
    );
    for (const key of kept) {
      const base = journalled.has(headerKey(key)) ? (await this.#header(key))?.base : undefined;
      if (base) kept.add(base.key);
    }
    const removed = candidates.filter((key) => !kept.has(key));
    const remove = removed.flatMap((key) => [pngKey(key), headerKey(key), patchKey(key), unsentKey(key)]);
    if (remove.length > 0) await writeTo(this.#store, { remove });
    for (const key of removed) this.unstage(key);
    return removed;
  }

  async #png(key: string): Promise<Uint8Array | undefined> {
    return (await this.#store.get(pngKey(key))) as Uint8Array | undefined;
  }

  async #header(key: string): Promise<JournalHeader | undefined> {
    const staged = this.#staged.get(key);
    if (staged) return staged;
    const stored = await this.#store.get(headerKey(key));
    return stored === undefined ? undefined : parseStored(stored);
  }

  async #journal(key: string): Promise<JournalEntry | undefined> {
    const staged = this.#staged.get(key);
    if (staged) return staged;
    const header = await this.#header(key);
    if (!header?.patch) return header && { ...header, patch: undefined };
    const data = (await this.#store.get(patchKey(key))) as Uint8Array | undefined;
    return data && { ...header, patch: { ...header.patch, data } };
  }

  async #download(key: string): Promise<Uint8Array> {
    const png = await this.#api.download(`/media/${key}`).catch((error: unknown) => {
      throw error instanceof ProblemError && error.problem.status === 404 ? new MissingFileError() : error;
    });
    // Only a cache: a full device can still show the picture.
    this.#store.write({ put: [[pngKey(key), png]] }).catch(() => undefined);
    return png;
  }
}
