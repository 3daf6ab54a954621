import { FormatError, type ShotDocument } from '@pegbar/formats';
import { layersIn, LIMITS } from '@pegbar/model';
import { bitmapKeysIn, type Size } from '@pegbar/render/compositor';
import type { Painters } from './painters.ts';
import type { Picture } from './picture.ts';

const MB = 2 ** 20;
/** Decoded layers that a thread holds for its next pictures. */
const HELD_BYTES = 28 * MB;
const PICTURE_FILES_MB = 512;

export interface Wanted {
  readonly document: ShotDocument;
  readonly picture: Picture;
}

export const decodedBytes = ({ width, height }: Size) => 4 * width * height;

export function unusable({ name, content }: ShotDocument, key: string, reason: string): FormatError {
  const layer = layersIn(content.sequences).find(({ bitmapKey }) => bitmapKey === key);
  return new FormatError(`The picture of the layer “${layer?.name}” in “${name}” ${reason}.`);
}

export async function readLayers(document: ShotDocument, keys: readonly string[]) {
  const files = new Map<string, Uint8Array>();
  const sizes = new Map<string, number>();
  let totalBytes = 0;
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
    files.set(key, png);
    sizes.set(key, decodedBytes(size));
  }
  return { files, sizes };
}

/** Sends one thread its pictures, each with only the layers that the thread does not hold already. */
export class ThreadFeed {
  readonly #painters: Painters;
  readonly #index: number;
  /** With each one's decoded size, the latest first. */
  #held = new Map<string, number>();
  /** Jobs must reach the thread in the order in which `#held` was worked out. */
  #sent: Promise<unknown> = Promise.resolve();

  constructor(painters: Painters, index: number) {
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

  async #send({ document, picture }: Wanted) {
    const roomBytes = Math.max(HELD_BYTES, 2 * decodedBytes(picture.size));
    const keys = bitmapKeysIn(picture.steps);
    const { files, sizes } = await readLayers(
      document,
      keys.filter((key) => !this.#held.has(key)),
    );
    const held = new Map<string, number>();
    let heldBytes = 0;
    for (const key of new Set([...keys, ...this.#held.keys()])) {
      const bytes = sizes.get(key) ?? this.#held.get(key)!;
      if (heldBytes + bytes > roomBytes) continue;
      held.set(key, bytes);
      heldBytes += bytes;
    }
    this.#held = held;
    return { outcome: this.#painters.paint(this.#index, { picture, files, keep: new Set(held.keys()) }) };
  }
}
