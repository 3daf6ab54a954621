import { FormatError, type ShotDocument } from '@pegbar/formats';
import { layersIn, LIMITS } from '@pegbar/model';
import { bitmapKeysIn, type Size } from '@pegbar/render/compositor';
import { hash, randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { noteGarbage } from '../../frames/release.ts';
import type { Painters } from './painters.ts';
import type { LayerPng, Picture } from './picture.ts';

const MB = 2 ** 20;
const PICTURE_FILES_MB = 512;
/** Each is in memory twice while it is sent. The rest of a picture's PNGs wait in the scratch folder. */
const SENT_FILES_MB = 24;

export interface Wanted {
  readonly document: ShotDocument;
  readonly picture: Picture;
}

export const decodedBytes = ({ width, height }: Size) => 4 * width * height;

export function unusable({ name, content }: ShotDocument, key: string, reason: string): FormatError {
  const layer = layersIn(content.sequences).find(({ bitmapKey }) => bitmapKey === key);
  return new FormatError(`The picture of the layer “${layer?.name}” in “${name}” ${reason}.`);
}

/** By way of a draft, since another thread may be reading the same layer. */
async function setAside(key: string, png: Uint8Array, scratch: string): Promise<string> {
  const [draft, path] = [join(scratch, randomUUID()), join(scratch, `layer-${hash('sha256', key)}`)];
  await writeFile(draft, png);
  await rename(draft, path);
  noteGarbage(png.length);
  return path;
}

export async function readLayers(document: ShotDocument, keys: readonly string[], scratch: string) {
  const files = new Map<string, LayerPng>();
  let [totalBytes, largestBytes] = [0, 0];
  for (const key of keys) {
    const png = await document.readFile(key);
    const header = new DataView(png.buffer, png.byteOffset, png.length);
    if (png.length < 24 || header.getUint32(0) !== 0x89504e47) throw unusable(document, key, 'is not a PNG');
    const size = { width: header.getUint32(16), height: header.getUint32(20) };
    if (Math.max(size.width, size.height) > LIMITS.bitmapSidePx) {
      throw unusable(document, key, `is over ${LIMITS.bitmapSidePx} px a side`);
    }
    if ((totalBytes += png.length) > PICTURE_FILES_MB * MB) {
      throw new FormatError(`A frame of “${document.name}” has over ${PICTURE_FILES_MB} MB of layers.`);
    }
    files.set(key, totalBytes > SENT_FILES_MB * MB ? await setAside(key, png, scratch) : png);
    largestBytes = Math.max(largestBytes, decodedBytes(size));
  }
  return { files, totalBytes, largestBytes };
}

/** Sends one thread its pictures, each with only the layers that the thread does not hold already. */
export class ThreadFeed {
  /** Of all that it has been sent, once decoded. */
  largestLayerBytes = 0;
  readonly #painters: Painters;
  readonly #scratch: string;
  readonly #index: number;
  /** The layers of its last picture. */
  #held = new Set<string>();
  /** Jobs must reach the thread in the order in which `#held` was worked out. */
  #sent: Promise<unknown> = Promise.resolve();

  constructor(painters: Painters, scratch: string, index: number) {
    this.#scratch = scratch;
    this.#painters = painters;
    this.#index = index;
  }

  async paint(wanted: Wanted): Promise<Uint8Array> {
    const sent = this.#sent.then(() => this.#send(wanted));
    this.#sent = sent;
    const outcome = await (await sent).outcome;
    if ('bytes' in outcome) return outcome.bytes;
    throw 'error' in outcome ? outcome.error : unusable(wanted.document, outcome.damagedKey, 'is damaged');
  }

  async whenSent(): Promise<void> {
    await this.#sent.catch(() => {});
  }

  async #send({ document, picture }: Wanted) {
    const keys = bitmapKeysIn(picture.steps);
    const { files, totalBytes, largestBytes } = await readLayers(
      document,
      keys.filter((key) => !this.#held.has(key)),
      this.#scratch,
    );
    this.#held = new Set(keys);
    this.largestLayerBytes = Math.max(this.largestLayerBytes, largestBytes);
    const outcome = this.#painters.paint(this.#index, { picture, files });
    // The thread has its own copies.
    files.clear();
    noteGarbage(totalBytes);
    return { outcome };
  }
}
