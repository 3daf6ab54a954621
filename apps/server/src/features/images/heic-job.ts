import decode from 'heic-decode';
import { move, transferableSymbol, valueSymbol } from 'piscina';

// Runs on a worker thread, and reaches nothing but its input.

/** Upright RGBA rows, in the file's own colour space. */
export interface HeicPixels {
  readonly width: number;
  readonly height: number;
  readonly data: Uint8ClampedArray;
}

export default async function decodeHeic(buffer: Uint8Array) {
  const pixels: HeicPixels = await decode({ buffer });
  // Handed over, since a copy would take as much memory again, and the server's own thread would make it.
  return move({ [transferableSymbol]: [pixels.data.buffer as ArrayBuffer], [valueSymbol]: pixels });
}
