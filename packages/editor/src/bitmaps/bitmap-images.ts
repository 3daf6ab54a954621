import { LIMITS, type Picture } from '@pegbar/model';
import type { Bitmap } from '@pegbar/paint';
import { drawToImage, Mosaic, partsOfRaster, rectOfRaster, type Graphics, type Raster } from '@pegbar/render';
import { MissingFileError, type BitmapFiles, type Clock } from '@pegbar/sync';
import type { SkImage } from '@shopify/react-native-skia';
import { drawInBands } from './draw-in-bands.ts';
import { bytesOf, ImageCache } from './image-cache.ts';
import { replayJournalEntry } from './journal.ts';

const BUDGET_BYTES = 48 * 1024 * 1024;
const LOADS_AT_ONCE = 6;
/** Playback keeps more under way, since each load waits several times for a JS thread that is busy drawing. */
const LOADS_AT_ONCE_IN_PLAYBACK = 18;
const RETRY_AFTER_MS = 3_000;
/** A millisecond or two of copying. */
const BAND_PIXELS = 500_000;
/** The rest is room for the strokes that are made before the file's size is known again. */
const NEARLY_FULL_BYTES = 0.9 * LIMITS.bitmapBytes;

/** In the order in which they are served. Images wanted `ahead` are loaded once, and may be evicted. */
const URGENCIES = ['edit', 'screen', 'ahead', 'thumbnail'] as const;
type Urgency = (typeof URGENCIES)[number];

export type ImageStatus = 'loaded' | 'loading' | 'failed';

/** A standing wish for some images. They are loaded, and stay in memory until the wish changes. */
export interface ImageClaim {
  want(keys: readonly string[]): void;
  release(): void;
}

interface Wish {
  readonly urgency: Urgency;
  readonly onSettled: () => void;
  keys: Set<string>;
}

/** The pixels behind bitmap keys, from memory, the journal, the device's files or the server. */
export class BitmapImages {
  readonly #graphics: Graphics;
  readonly #files: BitmapFiles;
  readonly #clock: Clock;
  readonly #wishes = new Set<Wish>();
  readonly #loading = new Set<string>();
  readonly #failures = new Map<string, unknown>();
  readonly #nearlyFull = new Set<string>();
  readonly #cache: ImageCache;
  #retryTimer: unknown;
  #usualLoadMs = 0;

  constructor(graphics: Graphics, files: BitmapFiles, clock: Clock, budgetBytes = BUDGET_BYTES) {
    this.#graphics = graphics;
    this.#files = files;
    this.#clock = clock;
    this.#cache = new ImageCache(budgetBytes, (key) => [...this.#wishes].some(({ keys }) => keys.has(key)));
  }

  /** Valid until the next `await`, or for as long as it is claimed. */
  rasterOf(key: string): Raster | undefined {
    return this.#cache.get(key);
  }

  /** The same in one piece. After a stroke on a large layer that takes a copy, so what only shows it uses `rasterOf`. */
  get(key: string): SkImage | undefined {
    const raster = this.#cache.get(key);
    if (!(raster instanceof Mosaic)) return raster;
    const whole = rectOfRaster(raster);
    const image = drawToImage(this.#graphics, whole, (canvas) =>
      raster.copyTo(this.#graphics.skia, canvas, whole),
    );
    this.#cache.replace(key, image);
    return image;
  }

  /** Whether a file is so close to the most that the server takes that it should be given no more paint. */
  isNearlyFull(key: string): boolean {
    return this.#nearlyFull.has(key);
  }

  bitmapOf({ bitmapKey, transform }: Picture): Bitmap | undefined {
    const image = bitmapKey === null ? undefined : this.get(bitmapKey);
    return image && { image, transform };
  }

  /** Takes over a new bitmap's image. */
  add(key: string, image: Raster): void {
    this.#cache.add(key, image);
  }

  /** For a large bitmap, or one of many: it goes straight to the device's store, and not through the journal. Gives its bytes. */
  async addAsFile(key: string, image: SkImage): Promise<number> {
    const encoding = this.#graphics.encodePng(image);
    this.add(key, image);
    const png = this.#weighed(key, await encoding);
    await this.#files.addUnsent(key, png);
    return png.length;
  }

  /** Takes back files that no op came to name. */
  async discardFiles(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.forget(key);
    await this.#files.sweep(keys, []);
  }

  forget(key: string): void {
    this.#cache.delete(key);
  }

  /** Of those that are loaded. */
  bytesOf(keys: readonly string[]): number {
    const parts = keys.flatMap((key) => this.rasterOf(key) ?? []).flatMap(partsOfRaster);
    return [...new Set(parts)].reduce((sum, part) => sum + bytesOf(part), 0);
  }

  statusOf(keys: readonly string[]): ImageStatus {
    const absent = keys.filter((key) => !this.#cache.has(key));
    if (absent.length === 0) return 'loaded';
    return absent.every((key) => this.#failures.has(key)) ? 'failed' : 'loading';
  }

  /** `onSettled` is called whenever one of the wanted images arrives or fails. */
  claim(urgency: Urgency, onSettled: () => void = () => undefined): ImageClaim {
    const wish: Wish = { urgency, onSettled, keys: new Set() };
    this.#wishes.add(wish);
    return {
      want: (keys) => {
        wish.keys = new Set(keys);
        this.#loadMore();
      },
      release: () => void this.#wishes.delete(wish),
    };
  }

  /** How long an image has lately taken from being asked for to being ready. */
  get usualLoadMs(): number {
    return this.#usualLoadMs;
  }

  /** Starts on as many of the groups as there is room for, each one whole: half of a frame is of no use. */
  loadInTurn(groups: readonly (readonly string[])[]): void {
    for (const group of groups) {
      const hasRoom = this.#loading.size < LOADS_AT_ONCE_IN_PLAYBACK;
      // Reading one that is there keeps it from being evicted first.
      for (const key of group) if (!this.#cache.get(key) && hasRoom && this.#isDue(key)) void this.#load(key);
    }
  }

  async encodePng(key: string): Promise<Uint8Array> {
    return this.#weighed(key, await this.#withImage(key, (image) => this.#graphics.encodePng(image)));
  }

  dispose(): void {
    this.#clock.clearTimeout(this.#retryTimer);
    this.#wishes.clear();
    this.#cache.clear();
  }

  #weighed(key: string, png: Uint8Array): Uint8Array {
    if (png.length > NEARLY_FULL_BYTES) this.#nearlyFull.add(key);
    return png;
  }

  #isDue(key: string): boolean {
    return !this.#cache.has(key) && !this.#loading.has(key) && !this.#failures.has(key);
  }

  #loadMore(): void {
    for (const urgency of URGENCIES) {
      for (const wish of this.#wishes) {
        if (wish.urgency !== urgency) continue;
        for (const key of wish.keys) {
          const isDue = this.#isDue(key);
          // An edit does not queue behind slow downloads that it has no need of.
          if (isDue && urgency !== 'edit' && this.#loading.size >= LOADS_AT_ONCE) return;
          if (urgency === 'ahead') wish.keys.delete(key);
          if (isDue) void this.#load(key);
        }
      }
    }
  }

  async #load(key: string): Promise<void> {
    this.#loading.add(key);
    const startMs = this.#clock.now();
    try {
      this.#cache.add(key, await this.#build(key));
      this.#usualLoadMs += (this.#clock.now() - startMs - this.#usualLoadMs) / 8;
    } catch (error) {
      if (this.#failures.size === 0)
        this.#retryTimer = this.#clock.setTimeout(() => this.#retry(), RETRY_AFTER_MS);
      this.#failures.set(key, error);
    }
    this.#loading.delete(key);
    for (const wish of Array.from(this.#wishes)) if (wish.keys.has(key)) wish.onSettled();
    this.#loadMore();
  }

  #retry(): void {
    this.#failures.clear();
    this.#loadMore();
  }

  /** The caller owns the result. */
  async #build(key: string): Promise<SkImage> {
    const file = await this.#files.read(key);
    if ('png' in file) return this.#graphics.decodeImage(this.#weighed(key, file.png));
    const replay = (base?: SkImage) => replayJournalEntry(this.#graphics, file.journal, base);
    if (!file.journal.base) return replay();
    return this.#withImage(file.journal.base.key, replay).catch((error: unknown) => {
      // With its base gone for good, the entry's own pixels are still worth having.
      if (error instanceof MissingFileError) return replay();
      throw error;
    });
  }

  /** The cache keeps the mosaic, whose base the GPU has already. */
  #joinedInBands(mosaic: Mosaic): Promise<SkImage> {
    const release = this.#cache.hold(mosaic);
    return drawInBands(this.#graphics, rectOfRaster(mosaic), BAND_PIXELS, (canvas, band) =>
      mosaic.copyTo(this.#graphics.skia, canvas, band),
    ).finally(release);
  }

  async #withImage<Result>(key: string, use: (image: SkImage) => Result | Promise<Result>): Promise<Result> {
    const cached = this.#cache.get(key);
    if (cached && !(cached instanceof Mosaic)) return use(cached);
    const image = await (cached ? this.#joinedInBands(cached) : this.#build(key));
    try {
      return await use(image);
    } finally {
      image.dispose();
    }
  }
}
