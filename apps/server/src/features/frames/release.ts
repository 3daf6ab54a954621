/// <reference lib="es2024.arraybuffer" />
import type { Canvas } from '@napi-rs/canvas';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

const MOST_GARBAGE_BYTES = 8 * 2 ** 20;

let garbageBytes = 0;
let collect: (() => void) | undefined;

/**
 * Frees a canvas's pixels now. Left to the collector, they pile up to hundreds of megabytes, and each new canvas
 * costs several times as much, since its memory is fresh.
 */
export function releaseCanvas(canvas: Canvas): void {
  canvas.width = 1;
  canvas.height = 1;
}

/** The same for pixels that have a buffer to themselves. */
export function releasePixels({ buffer }: Uint8Array | Uint8ClampedArray): void {
  (buffer as ArrayBuffer).transfer(0);
}

/** For memory that cannot be freed by hand. V8 would put off collecting it until each thread held 64 MB of it. */
export function noteGarbage(bytes: number): void {
  if ((garbageBytes += bytes) < MOST_GARBAGE_BYTES) return;
  garbageBytes = 0;
  setFlagsFromString('--expose-gc');
  (collect ??= runInNewContext('gc') as () => void)();
}
