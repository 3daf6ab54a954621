import { createCanvas, ImageData, loadImage, type Image } from '@napi-rs/canvas';
import type { Size } from '@pegbar/render/compositor';
import type { PlacedPicture } from '../../frames/draw-with-canvas.ts';
import { releaseCanvas, releasePixels } from '../../frames/release.ts';
import { chunksOf, PNG_SIGNATURE, type Chunk } from '../../media/png-chunks.ts';
import { readCel, type Ink } from '../png/read-cel.ts';

export class DamagedFile extends Error {
  readonly key: string;

  constructor(key: string) {
    super(`${key} is damaged.`);
    this.key = key;
  }
}

function celOf(ink: Ink | undefined) {
  if (!ink) return undefined;
  const picture = createCanvas(ink.width, ink.height);
  picture.getContext('2d').putImageData(new ImageData(ink.data, ink.width, ink.height), 0, 0);
  releasePixels(ink.data);
  return { picture, x: ink.x, y: ink.y };
}

/** A layer's PNG, which is decoded when it is first drawn. */
export class LayerFile {
  readonly size: Size;
  readonly #key: string;
  readonly #png: Buffer;
  readonly #chunks: readonly Chunk[];
  #image: Image | undefined;
  #cel: ReturnType<typeof celOf>;

  constructor(key: string, bytes: Uint8Array) {
    this.#key = key;
    this.#png = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    // The decoder would quietly draw as much of a damaged file as it could read.
    this.#chunks =
      (this.#png.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE) && chunksOf(this.#png)) || [];
    const [header] = this.#chunks;
    if (header?.type !== 'IHDR' || header.data.length !== 13) throw new DamagedFile(key);
    this.size = { width: header.data.readUInt32BE(0), height: header.data.readUInt32BE(4) };
  }

  async image(): Promise<Image> {
    this.#image ??= await loadImage(this.#png).catch(() => undefined);
    if (!this.#image) throw new DamagedFile(this.#key);
    return this.#image;
  }

  async ink(): Promise<PlacedPicture> {
    if (!this.#image) this.#cel ??= celOf(readCel(this.#chunks, this.size));
    return this.#cel ?? { picture: await this.image(), x: 0, y: 0 };
  }

  /** Frees what was decoded. */
  release(): void {
    if (this.#cel) releaseCanvas(this.#cel.picture);
    if (this.#image) this.#image.src = '';
    this.#cel = this.#image = undefined;
  }
}
