import { open } from 'node:fs/promises';

const WINDOW_BYTES = 2 ** 20;
const [EXTENSION, IMAGE, GRAPHIC_CONTROL] = [0x21, 0x2c, 0xf9];
const [CLEAR_AFTERWARDS, HAS_CLEAR_COLOR] = [0b1000, 0b0001];
/** The place that ffmpeg's palettes keep free. */
const CLEAR_COLOR = 255;

const paletteBytes = (flags: number) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);

/**
 * Marks each frame of a GIF to be cleared before the next is shown. ffmpeg marks only those that have a clear pixel,
 * so a frame with none would show through all that follow it.
 */
export async function clearEveryFrame(path: string): Promise<void> {
  const file = await open(path, 'r+');
  const window = Buffer.alloc(WINDOW_BYTES);
  let [start, end] = [0, 0];

  async function byteAt(at: number): Promise<number> {
    if (at >= end) [start, end] = [at, at + (await file.read(window, 0, WINDOW_BYTES, at)).bytesRead];
    return at < end ? window[at - start]! : 0;
  }

  try {
    for (let at = 13 + paletteBytes(await byteAt(10)); ; at++) {
      const kind = await byteAt(at);
      if (kind !== EXTENSION && kind !== IMAGE) return;
      if (kind === EXTENSION && (await byteAt(at + 1)) === GRAPHIC_CONTROL) {
        // Without a clear colour of its own, some players would clear a frame to a solid one.
        if (!((await byteAt(at + 3)) & HAS_CLEAR_COLOR))
          await file.write(Buffer.of(CLEAR_COLOR), 0, 1, at + 6);
        await file.write(Buffer.of(CLEAR_AFTERWARDS | HAS_CLEAR_COLOR), 0, 1, at + 3);
        at += 7;
        continue;
      }
      at += kind === IMAGE ? 11 + paletteBytes(await byteAt(at + 9)) : 2;
      // The data comes in runs, each after its length, up to an empty one.
      for (let length; (length = await byteAt(at)) > 0;) at += 1 + length;
    }
  } finally {
    await file.close();
  }
}
