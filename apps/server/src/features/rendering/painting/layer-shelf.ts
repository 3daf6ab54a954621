import { bitmapKeysIn, type Rect, type Size } from '@pegbar/render/compositor';
import type { CanvasSource } from '../../frames/draw-with-canvas.ts';
import { noteGarbage } from '../../frames/release.ts';
import { bytesOf } from '../../frames/bitmap.ts';
import { LayerFile } from './layer-file.ts';
import type { PaintJob, Picture } from './picture.ts';

/** For decoded layers beside the largest one. A frame that is larger gets its own size. */
const ROOM_BYTES = 24 * 2 ** 20;
const WITH_MIPMAPS = 4 / 3;

/** The layers of the picture in hand. As many as fit stay decoded, for its other parts and for the next picture. */
export class LayerShelf implements CanvasSource {
  #files = new Map<string, LayerFile>();
  /** What each was last seen to take. */
  readonly #taken = new Map<LayerFile, number>();
  #takenBytes = 0;
  #roomBytes = 0;

  stock(picture: Pick<Picture, 'steps' | 'size'>, files: PaintJob['files']): void {
    const keys = new Set(bitmapKeysIn(picture.steps));
    this.keepOnly(keys);
    for (const [key, bytes] of files)
      if (!this.#files.has(key)) this.#files.set(key, new LayerFile(key, bytes));
    const largest = [...this.#files.values()].reduce((most, { size }) => Math.max(most, bytesOf(size)), 0);
    this.#roomBytes = WITH_MIPMAPS * largest + Math.max(ROOM_BYTES, bytesOf(picture.size));
  }

  /** Whether all the layers can stay decoded at once. */
  hasRoomForAll(): boolean {
    const inkBytes = [...this.#files.keys()].reduce((sum, key) => sum + bytesOf(this.inkOf(key)), 0);
    return inkBytes <= this.#roomBytes;
  }

  /** Keeps only small layers decoded, until the next picture. */
  makeRoom(): void {
    this.#roomBytes = ROOM_BYTES;
    for (const key of this.#files.keys()) this.drawn(key);
  }

  keepOnly(keys: ReadonlySet<string>): void {
    for (const [key, file] of this.#files) {
      if (keys.has(key)) continue;
      this.#release(file);
      this.#files.delete(key);
      noteGarbage(file.fileBytes);
    }
  }

  sizeOf(key: string): Size {
    return this.#files.get(key)!.size;
  }

  inkOf(key: string): Rect {
    const rect = this.#files.get(key)!.inkRect();
    this.drawn(key);
    return rect;
  }

  decode(key: string) {
    return this.#files.get(key)!.image();
  }

  decodeInk(key: string) {
    return this.#files.get(key)!.ink();
  }

  /** The newest gives way, and not the oldest: layers are used in a circle, so the oldest is wanted next. */
  drawn(key: string): void {
    const file = this.#files.get(key)!;
    this.#takenBytes += file.decodedBytes - (this.#taken.get(file) ?? 0);
    this.#taken.set(file, file.decodedBytes);
    if (this.#takenBytes > this.#roomBytes) this.#release(file);
  }

  #release(file: LayerFile): void {
    this.#takenBytes -= this.#taken.get(file) ?? 0;
    this.#taken.delete(file);
    file.release();
  }
}
