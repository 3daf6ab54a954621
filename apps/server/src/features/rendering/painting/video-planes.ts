import type { Size } from '@pegbar/render/compositor';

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
  (Y_R * (pixel & 255) + Y_G * ((pixel >> 8) & 255) + Y_B * ((pixel >> 16) & 255)) | 0;
const blueness = (r: number, g: number, b: number) => (U_R * (b - r) + U_G * (b - g)) | 0;
const redness = (r: number, g: number, b: number) => (V_G * (r - g) + V_B * (r - b)) | 0;

/** Colour is kept for each two by two pixels, so an odd side gains a copy of its last row or column. */
export function evenSize({ width, height }: Size): Size {
  return { width: width + (width % 2), height: height + (height % 2) };
}

export function yuv420Of(pixels: Int32Array, size: Size): Uint8Array {
  const { width, height } = evenSize(size);
  const planes = new Uint8Array(width * height * 1.5);
  const [black, grey] = [16.5 * 2 ** 16, 128.5 * 2 ** 18];
  let [u, v] = [width * height, (width * height * 1.25) | 0];
  for (let y = 0; y < height; y += 2) {
    const [upper, lower] = [y * size.width, Math.min(y + 1, size.height - 1) * size.width];
    for (let x = 0, at = y * width; x < width; x += 2, at += 2) {
      const next = Math.min(x + 1, size.width - 1);
      const p = pixels[upper + x]!;
      const q = pixels[upper + next]!;
      const s = pixels[lower + x]!;
      const t = pixels[lower + next]!;
      planes[at] = (luma(p) + black) >> 16;
      planes[at + 1] = (luma(q) + black) >> 16;
      planes[at + width] = (luma(s) + black) >> 16;
      planes[at + width + 1] = (luma(t) + black) >> 16;
      const redAndBlue = (p & 0xff00ff) + (q & 0xff00ff) + (s & 0xff00ff) + (t & 0xff00ff);
      const green = ((p & 0xff00) + (q & 0xff00) + (s & 0xff00) + (t & 0xff00)) >> 8;
      planes[u++] = (blueness(redAndBlue & 0xffff, green, redAndBlue >> 16) + grey) >> 18;
      planes[v++] = (redness(redAndBlue & 0xffff, green, redAndBlue >> 16) + grey) >> 18;
    }
  }
  return planes;
}

/** Ten bits, with straight alpha. */
export function yuva444Of(pixels: Int32Array): Uint8Array {
  const count = pixels.length;
  const planes = new Uint16Array(4 * count);
  const [black, grey] = [64.5 * 2 ** 14, 512.5 * 2 ** 14];
  for (let i = 0; i < count; i++) {
    const pixel = pixels[i]!;
    const [r, g, b, alpha] = [pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255, pixel >>> 24];
    planes[i] = (luma(pixel) + black) >> 14;
    planes[count + i] = (blueness(r, g, b) + grey) >> 14;
    planes[2 * count + i] = (redness(r, g, b) + grey) >> 14;
    planes[3 * count + i] = (alpha << 2) | (alpha >> 6);
  }
  return new Uint8Array(planes.buffer);
}
