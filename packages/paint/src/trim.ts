import { readPixels, type Rect } from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

/** Splits a rectangle into a strip along one of its edges, and the rest. */
type Cut = (rect: Rect, depthPx: number) => [strip: Rect, rest: Rect];

const EDGES: readonly { across: 'width' | 'height'; cut: Cut }[] = [
  {
    across: 'height',
    cut: (r, depth) => [
      { ...r, height: depth },
      { ...r, y: r.y + depth, height: r.height - depth },
    ],
  },
  {
    across: 'height',
    cut: (r, depth) => [
      { ...r, y: r.y + r.height - depth, height: depth },
      { ...r, height: r.height - depth },
    ],
  },
  {
    across: 'width',
    cut: (r, depth) => [
      { ...r, width: depth },
      { ...r, x: r.x + depth, width: r.width - depth },
    ],
  },
  {
    across: 'width',
    cut: (r, depth) => [
      { ...r, x: r.x + r.width - depth, width: depth },
      { ...r, width: r.width - depth },
    ],
  },
];

const DEEPEST_STRIP_PX = 64;

/**
 * Cuts blank strips off each edge, or gives undefined if all is blank. It looks only at what it cuts and
 * one strip more, so a rectangle that is nearly tight already costs little more than its outline.
 */
export function trim(rect: Rect, isBlank: (strip: Rect) => boolean): Rect | undefined {
  let kept = rect;
  for (const { across, cut } of EDGES) {
    let hasMetContent = false;
    for (let depth = 1; depth >= 1;) {
      const [strip, rest] = cut(kept, Math.min(depth, kept[across]));
      if (isBlank(strip)) kept = rest;
      else hasMetContent = true;
      if (kept[across] === 0) return undefined;
      depth = hasMetContent ? depth / 2 : Math.min(2 * depth, DEEPEST_STRIP_PX);
    }
  }
  return kept;
}

/** One number for each pixel, which is 0 only where it is transparent. */
export function pixelWords(source: SkImage | SkCanvas, rect: Rect): Int32Array {
  const { data } = readPixels(source, rect);
  return new Int32Array(data.buffer, data.byteOffset, rect.width * rect.height);
}

export function areAllZero(words: Int32Array): boolean {
  for (let n = 0, count = words.length; n < count; n++) if (words[n] !== 0) return false;
  return true;
}

export function areEqual(a: Int32Array, b: Int32Array): boolean {
  for (let n = 0, count = a.length; n < count; n++) if (a[n] !== b[n]) return false;
  return true;
}
