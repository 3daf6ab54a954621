import type { Pixels } from '@pegbar/render';

/** A premultiplied pixel in one number, with red in the lowest byte and alpha in the highest. */
export type Rgba = number;

export function rgbaOf({ data, width, height }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height);
}

/** In the channel where they differ most, from 0 to 255. */
export function differenceOf(a: Rgba, b: Rgba): number {
  return Math.max(
    Math.abs((a & 255) - (b & 255)),
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)),
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)),
    Math.abs((a >>> 24) - (b >>> 24)),
  );
}

/** As it looks on white paper. */
export function darknessOf(pixel: Rgba): number {
  return 3 * (pixel >>> 24) - (pixel & 255) - ((pixel >> 8) & 255) - ((pixel >> 16) & 255);
}

/** `pixel` + `share` × (`to` − `from`), kept a valid premultiplied colour. */
export function shifted(pixel: Rgba, share: number, from: Rgba, to: Rgba): Rgba {
  let result = 0;
  for (let shift = 24, most = 255; shift >= 0; shift -= 8) {
    const change = share * (((to >> shift) & 255) - ((from >> shift) & 255));
    const exact = ((pixel >> shift) & 255) + change;
    const level = exact < 0 ? 0 : exact > most ? most : (exact + 0.5) | 0;
    if (shift === 24) most = level;
    result |= level << shift;
  }
  return result;
}

/** How far along the way from `from` to `to` the point nearest to `pixel` lies. */
export function progressOf(pixel: Rgba, from: Rgba, to: Rgba): number {
  let along = 0;
  let whole = 0;
  for (let shift = 0; shift < 32; shift += 8) {
    const start = (from >> shift) & 255;
    const span = ((to >> shift) & 255) - start;
    along += (((pixel >> shift) & 255) - start) * span;
    whole += span * span;
  }
  return along / whole;
}

/** The colour at full cover, from a premultiplied pixel. */
export function solidColorOf(pixel: Rgba): Rgba {
  const alpha = pixel >>> 24;
  const channel = (shift: number) =>
    Math.min(255, Math.round((((pixel >> shift) & 255) * 255) / alpha)) << shift;
  return channel(0) | channel(8) | channel(16) | (255 << 24);
}

export function rgbaOfHex(hex: string): Rgba {
  const channel = (at: number) => parseInt(hex.slice(at, at + 2), 16);
  return channel(1) | (channel(3) << 8) | (channel(5) << 16) | (255 << 24);
}
