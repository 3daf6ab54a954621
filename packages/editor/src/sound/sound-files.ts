import { readPiece, type Piece } from '@pegbar/model';
import { ProblemError, SOUNDS } from '@pegbar/sync';
import { LRUCache } from 'lru-cache';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform.ts';
import { waveformOf, type Waveform } from './waveform.ts';

/** Nearly three minutes of stereo. */
const MEMORY_BYTES = 32 * 2 ** 20;
const RETRY_MS = 5_000;

/** The files of the open shot's sounds: in memory, on the device, or on the server. They never change. */
export class SoundFiles {
  /** `waveforms` go by their files' keys, and `missing` holds the keys that the server does not have. */
  readonly state = createStore(() => ({
    waveforms: new Map<string, Waveform>() as ReadonlyMap<string, Waveform>,
    missing: [] as readonly string[],
  }));

  readonly #platform: Pick<Platform, 'store' | 'api' | 'clock'>;
  readonly #onPiece: () => void;
  readonly #pieces = new LRUCache<string, Piece>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: ({ values }) => Math.max(1, values.byteLength),
  });
  /** These stay in memory even beyond the budget, or loading one would push out another, for ever. */
  #wanted = new Map<string, Piece | undefined>();
  readonly #reads = new Map<string, Promise<Uint8Array | undefined>>();
  readonly #retryAtMs = new Map<string, number>();
  #kept: { readonly peaks: readonly string[]; readonly pieces: readonly string[] } | undefined;
  #retryTimer: unknown;

  constructor(platform: Pick<Platform, 'store' | 'api' | 'clock'>, onPiece: () => void) {
    this.#platform = platform;
    this.#onPiece = onPiece;
  }

  readonly pieceOf = (key: string): Piece | undefined => this.#wanted.get(key) ?? this.#pieces.get(key);

  readonly isLoading = (key: string): boolean => this.#reads.has(key) && !this.pieceOf(key);

  /** Brings pieces into memory. */
  want(keys: readonly string[]): void {
    this.#wanted = new Map(keys.map((key) => [key, this.pieceOf(key)]));
    for (const [key, piece] of this.#wanted) if (!piece) void this.#load(key);
  }

  /** Shows these waveforms, and puts them and these pieces on the device, for work offline. */
  keep(peaks: readonly string[], pieces: readonly string[]): void {
    if (JSON.stringify({ peaks, pieces }) === JSON.stringify(this.#kept)) return;
    this.#kept = { peaks, pieces };
    void this.#fetchKept();
  }

  dispose(): void {
    this.#kept = undefined;
    this.#platform.clock.clearTimeout(this.#retryTimer);
  }

  async #load(key: string): Promise<void> {
    const wav = await this.#read(key);
    if (!wav || !this.#kept || this.pieceOf(key)) return;
    const piece = readPiece(wav);
    this.#pieces.set(key, piece);
    if (this.#wanted.has(key)) this.#wanted.set(key, piece);
    this.#onPiece();
  }

  /** One file at a time, which leaves the connection to the pictures. A later call takes over from this one. */
  async #fetchKept(): Promise<void> {
    const { store, clock } = this.#platform;
    const kept = this.#kept;
    clock.clearTimeout(this.#retryTimer);
    if (!kept || kept.peaks.length === 0) return;
    const stored = new Set(await store.keys(SOUNDS).catch(() => []));
    const lacking = [
      ...kept.peaks.filter((key) => !this.state.getState().waveforms.has(key)),
      ...kept.pieces.filter((key) => !stored.has(SOUNDS + key)),
    ];
    let isComplete = true;
    for (const key of lacking) {
      if (this.#kept !== kept) return;
      const bytes = await this.#read(key);
      isComplete &&= bytes !== undefined || this.state.getState().missing.includes(key);
      if (bytes && kept.peaks.includes(key)) {
        this.state.setState(({ waveforms }) => ({
          waveforms: new Map(waveforms).set(key, waveformOf(bytes)),
        }));
      }
    }
    if (!isComplete && this.#kept === kept)
      this.#retryTimer = clock.setTimeout(() => void this.#fetchKept(), RETRY_MS);
  }

  /** Gives nothing if the file cannot be had now. */
  async #read(key: string): Promise<Uint8Array | undefined> {
    const { clock } = this.#platform;
    if (clock.now() < (this.#retryAtMs.get(key) ?? 0)) return undefined;
    const reading =
      this.#reads.get(key) ??
      this.#fromDeviceOrServer(key)
        .catch((error: unknown) => {
          const isMissing = error instanceof ProblemError && error.problem.status === 404;
          this.#retryAtMs.set(key, isMissing ? Infinity : clock.now() + RETRY_MS);
          if (isMissing) this.state.setState(({ missing }) => ({ missing: [...missing, key] }));
          return undefined;
        })
        .finally(() => this.#reads.delete(key));
    this.#reads.set(key, reading);
    return reading;
  }

  async #fromDeviceOrServer(key: string): Promise<Uint8Array> {
    const { store, api } = this.#platform;
    const stored = (await store.get(SOUNDS + key)) as Uint8Array | undefined;
    if (stored) return stored;
    const bytes = await api.download(`/media/${key}`);
    // Only a cache: a full device can still play the sound.
    store.write({ put: [[SOUNDS + key, bytes]] }).catch(() => undefined);
    return bytes;
  }
}
