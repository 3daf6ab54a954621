import { createCanvas, ImageData, loadImage, type Image } from '@napi-rs/canvas';
import type { Size } from '@pegbar/render/compositor';
import type { PlacedPicture } from '../../frames/draw-with-canvas.ts';
import { chunksOf, PNG_SIGNATURE, type Chunk } from '../../media/png-chunks.ts';
import { readCel } from '../png/read-cel.ts';

export class DamagedFile extends Error {
  readonly key: string;

  constructor(key: string) {
    super(`${key} is damaged.`);
    this.key = key;
  }
}

/** A layer's PNG, which is decoded when it is first drawn. */
export class LayerFile {
  readonly size: Size;
  readonly #key: string;
  readonly #png: Buffer;
  readonly #chunks: readonly Chunk[];
  #image: Image | undefined;
  #ink: PlacedPicture | undefined;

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

  async image(keep: boolean): Promise<Image> {
    const image = this.#image ?? (await loadImage(this.#png).catch(() => undefined));
    if (!image) throw new DamagedFile(this.#key);
    if (keep) this.#image = image;
    return image;
  }

  async ink(keep: boolean): Promise<PlacedPicture> {
    const ink = this.#ink ?? this.#celInk() ?? { picture: await this.image(keep), x: 0, y: 0 };
    if (keep) this.#ink = ink;
    return ink;
  }

  #celInk(): PlacedPicture | undefined {
    const ink = readCel(this.#chunks, this.size);
    if (!ink) return undefined;
    const picture = createCanvas(ink.width, ink.height);
    picture.getContext('2d').putImageData(new ImageData(ink.data, ink.width, ink.height), 0, 0);
    return { picture, x: ink.x, y: ink.y };
  }
}
