import { partsOfRaster, type Raster, type RasterPart } from '@pegbar/render';

export const bytesOf = (part: RasterPart) => part.width() * part.height() * 4;

/**
 * Decoded bitmaps within a byte budget. The least recently used go first, but never one that is in use.
 * What several mosaics share is counted once, and disposed with the last of them.
 */
export class ImageCache<Held extends Raster = Raster> {
  readonly #rasters = new Map<string, Held>();
  readonly #users = new Map<RasterPart, number>();
  readonly #budgetBytes: number;
  readonly #isInUse: (key: string) => boolean;
  #bytes = 0;

  constructor(budgetBytes: number, isInUse: (key: string) => boolean) {
    this.#budgetBytes = budgetBytes;
    this.#isInUse = isInUse;
  }

  has(key: string): boolean {
    return this.#rasters.has(key);
  }

  get(key: string): Held | undefined {
    const raster = this.#rasters.get(key);
    if (raster) {
      this.#rasters.delete(key);
      this.#rasters.set(key, raster);
    }
    return raster;
  }

  /** The cache owns the image from now on. */
  add(key: string, raster: Held): void {
    this.replace(key, raster);
    for (const old of this.#rasters.keys()) {
      if (this.#bytes <= this.#budgetBytes) break;
      if (old !== key && !this.#isInUse(old)) this.delete(old);
    }
  }

  /** As `add`, but it leaves making room until later, so that every other image stays valid. */
  replace(key: string, raster: Held): void {
    this.#count(raster, 1);
    this.delete(key);
    this.#rasters.set(key, raster);
  }

  /** Keeps a raster's pixels, whatever becomes of its key, until the returned function is called. */
  hold(raster: Raster): () => void {
    this.#count(raster, 1);
    return () => this.#count(raster, -1);
  }

  delete(key: string): void {
    const raster = this.#rasters.get(key);
    if (!raster) return;
    this.#rasters.delete(key);
    this.#count(raster, -1);
  }

  clear(): void {
    for (const key of this.#rasters.keys()) this.delete(key);
  }

  #count(raster: Raster, change: 1 | -1): void {
    for (const part of partsOfRaster(raster)) {
      const before = this.#users.get(part) ?? 0;
      if (before === 0) this.#bytes += bytesOf(part);
      if (before + change > 0) {
        this.#users.set(part, before + change);
      } else {
        this.#users.delete(part);
        this.#bytes -= bytesOf(part);
        part.dispose();
      }
    }
  }
}
