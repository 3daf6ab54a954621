/// <reference lib="es2024.arraybuffer" />
import type { Canvas } from '@napi-rs/canvas';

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
