import type { Rect, Size } from '@pegbar/render/compositor';

// Rec. 709's matrix in the limited range, which is what players assume. It is applied here, and not by ffmpeg,
// so that a held drawing is converted once, and rounded the same by every version.

const [RED, BLUE] = [0.2126, 0.0722];
const GREEN = 1 - RED - BLUE;
const fixed = (weight: number, range: number) => Math.round((weight * range * 2 ** 16) / 255) | 0;
const [Y_R, Y_G, Y_B] = [fixed(RED, 219), fixed(GREEN, 219), fixed(BLUE, 219)];
const [U_R, U_G] = [fixed(RED / (1 - BLUE), 112), fixed(GREEN / (1 - BLUE), 112)];
const [V_G, V_B] = [fixed(GREEN / (1 - RED), 112), fixed(BLUE / (1 - RED), 112)];

// Each gives 2^16 times an 8-bit value, before its offset.
const luma = (pixel: number) =>
  (Math.imul(Y_R, pixel & 255) + Math.imul(Y_G, (pixel >> 8) & 255) + Math.imul(Y_B, (pixel >> 16) & 255)) |
  0;
const blueness = (r: number, g: number, b: number) => (Math.imul(U_R, b - r) + Math.imul(U_G, b - g)) | 0;
const redness = (r: number, g: number, b: number) => (Math.imul(V_G, r - g) + Math.imul(V_B, r - b)) | 0;

/** Colour is kept for each two by two pixels, so an odd side gains a copy of its last row or column. */
export function evenSize({ width, height }: Size): Size {
  return { width: width + (width % 2), height: height + (height % 2) };
}

/** Converts the pixels of an area, which starts at even coordinates, into its place in a frame's planes. */
export function layYuv420(planes: Uint8Array, frame: Size, pixels: Int32Array, area: Rect): void {
  const { width, height } = evenSize(frame);
  const [black, grey] = [(16.5 * 2 ** 16) | 0, (128.5 * 2 ** 18) | 0];
  const [lastX, toRedness] = [area.width - 1, (width * height) >> 2];
  for (let y = 0; y < area.height; y += 2) {
    const upper = y * area.width;
    const lower = Math.min(y + 1, area.height - 1) * area.width;
    let at = (area.y + y) * width + area.x;
    let u = width * height + (((area.y + y) * width) >> 2) + (area.x >> 1);
    for (let x = 0; x <= lastX; x += 2, at += 2, u++) {
      const next = x < lastX ? x + 1 : x;
      const p = pixels[upper + x]!;
      const q = pixels[upper + next]!;
      const s = pixels[lower + x]!;
      const t = pixels[lower + next]!;
      planes[at] = (luma(p) + black) >> 16;
      planes[at + 1] = (luma(q) + black) >> 16;
      planes[at + width] = (luma(s) + black) >> 16;
      planes[at + width + 1] = (luma(t) + black) >> 16;
      const redAndBlue = ((p & 0xff00ff) + (q & 0xff00ff) + (s & 0xff00ff) + (t & 0xff00ff)) | 0;
      const green = ((p & 0xff00) + (q & 0xff00) + (s & 0xff00) + (t & 0xff00)) >> 8;
      planes[u] = (blueness(redAndBlue & 0xffff, green, redAndBlue >> 16) + grey) >> 18;
      planes[u + toRedness] = (redness(redAndBlue & 0xffff, green, redAndBlue >> 16) + grey) >> 18;
    }
  }
}

/** The same in ten bits, with straight alpha. */
export function layYuva444(bytes: Uint8Array, frame: Size, pixels: Int32Array, area: Rect): void {
  const count = frame.width * frame.height;
  const planes = new Uint16Array(bytes.buffer);
  const [black, grey] = [64.5 * 2 ** 14, 512.5 * 2 ** 14];
  for (let y = 0, from = 0; y < area.height; y++) {
    for (let x = 0, i = (area.y + y) * frame.width + area.x; x < area.width; x++, i++) {
      const pixel = pixels[from++]!;
      const [r, g, b, alpha] = [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255, pixel >>> 24];
      planes[i] = (luma(pixel) + black) >> 14;
      planes[count + i] = (blueness(r, g, b) + grey) >> 14;
      planes[2 * count + i] = (redness(r, g, b) + grey) >> 14;
      planes[3 * count + i] = (alpha << 2) | (alpha >> 6);
    }
  }
}
