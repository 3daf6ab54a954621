import type { Rect, Size } from '@pegbar/render/compositor';
import { bytesOf } from '../../frames/bitmap.ts';
import type { Encoding } from './picture.ts';
import { evenSize, layYuv420, layYuva444 } from './video-planes.ts';

/** How a frame is kept while it is drawn. A PNG is packed from its RGBA. */
interface RawLayout {
  bytesFor(frame: Size): number;
  lay(raw: Uint8Array, frame: Size, pixels: Int32Array, area: Rect): void;
}

const RGBA: RawLayout = {
  bytesFor: bytesOf,
  lay(raw, frame, pixels, { x, y, width, height }) {
    const words = new Int32Array(raw.buffer);
    for (let row = 0; row < height; row++) {
      words.set(pixels.subarray(row * width, (row + 1) * width), (y + row) * frame.width + x);
    }
  },
};

export const RAW_LAYOUTS: Record<Encoding, RawLayout> = {
  png: RGBA,
  rgba: RGBA,
  yuv420p: { bytesFor: (frame) => (bytesOf(evenSize(frame)) * 3) / 8, lay: layYuv420 },
  yuva444p10le: { bytesFor: (frame) => 2 * bytesOf(frame), lay: layYuva444 },
};
