import { createCanvas, ImageData, loadImage } from '@napi-rs/canvas';
import { rectOfSize, type Rect, type Size } from '@pegbar/render/compositor';
import { readFileSync } from 'node:fs';
import type { PlacedBitmap } from '../../frames/draw-with-canvas.ts';
import { Bitmap } from '../../frames/bitmap.ts';
import { chunksOf, PNG_SIGNATURE, type Chunk } from '../../media/png-chunks.ts';
import { noteGarbage } from '../../frames/release.ts';
import { readCel, type Ink } from '../png/read-cel.ts';
import type { LayerPng } from './picture.ts';

export class DamagedFile extends Error {
  readonly key: string;

  constructor(key: string) {
    super(`${key} is damaged.`);
    this.key = key;
  }
}

interface OpenPng {
  readonly png: Buffer;
  /** None if it is damaged. The decoder would quietly draw as much as it could read. */
  readonly chunks: readonly Chunk[];
}

function opened(bytes: Uint8Array): OpenPng {
  const png = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    png,
    chunks: (png.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE) && chunksOf(png)) || [],
  };
}

export function readSetAside(path: string): Uint8Array {
  const png = readFileSync(path);
  noteGarbage(png.length);
  return png;
}

function celOf(ink: Ink | undefined) {
  if (!ink) return undefined;
  const picture = createCanvas(ink.width, ink.height);
  picture.getContext('2d').putImageData(new ImageData(ink.data, ink.width, ink.height), 0, 0);
  return { bitmap: new Bitmap(picture), x: ink.x, y: ink.y };
}

/** A layer's PNG, which is decoded when it is first drawn. */
export class LayerFile {
  readonly size: Size;
  readonly #key: string;
  /** What it holds of the file. */
  readonly fileBytes: number;
  readonly #open: () => OpenPng;
  readonly #whole: Rect;
  #inkRect: Rect | undefined;
  #image: Bitmap | undefined;
  #cel: ReturnType<typeof celOf>;

  constructor(key: string, png: LayerPng) {
    this.#key = key;
    if (typeof png === 'string') {
      this.fileBytes = 0;
      this.#open = () => opened(readSetAside(png));
    } else {
      const kept = opened(png);
      this.fileBytes = png.length;
      this.#open = () => kept;
    }
    const [header] = this.#open().chunks;
    if (header?.type !== 'IHDR' || header.data.length !== 13) throw new DamagedFile(key);
    this.size = { width: header.data.readUInt32BE(0), height: header.data.readUInt32BE(4) };
    this.#whole = rectOfSize(this.size);
  }

  async image(): Promise<Bitmap> {
    this.#image ??= await loadImage(this.#open().png).then(
      (image) => new Bitmap(image),
      () => undefined,
    );
    if (!this.#image) throw new DamagedFile(this.#key);
    return this.#image;
  }

  /** A part that has all the ink. To find it, a cel is decoded. */
  inkRect(): Rect {
    if (this.#inkRect) return this.#inkRect;
    const ink = readCel(this.#open().chunks, this.size);
    this.#cel = celOf(ink);
    return (this.#inkRect = ink ? { x: ink.x, y: ink.y, width: ink.width, height: ink.height } : this.#whole);
  }

  async ink(): Promise<PlacedBitmap> {
    if (this.inkRect() !== this.#whole) this.#cel ??= celOf(readCel(this.#open().chunks, this.size));
    return this.#cel ?? { bitmap: await this.image(), x: 0, y: 0 };
  }

  get decodedBytes(): number {
    return (this.#cel?.bitmap.bytes ?? 0) + (this.#image?.bytes ?? 0);
  }

  /** Frees what was decoded. */
  release(): void {
    this.#cel?.bitmap.release();
    this.#image?.release();
    this.#cel = this.#image = undefined;
  }
}
