import { unzlibSync } from 'fflate';
import { jpegSegments, pngChunks, textAt, viewOf, webpChunks, type FilePart } from './file-parts.ts';
import type { ImageFormat } from './image-file.ts';

const TOLERANCE = 0.008;
/** sRGB's primaries as a profile gives them: in XYZ, adapted to D50. */
const COLORANTS = { r: [0.436, 0.222, 0.014], g: [0.385, 0.717, 0.097], b: [0.143, 0.061, 0.714] };
/** The light that sRGB gives a value of one half. */
const MID_GREY = 0.214;
/** White, red, green and blue, as PNG's `cHRM` gives them. */
const CHROMATICITIES = [0.3127, 0.329, 0.64, 0.33, 0.3, 0.6, 0.15, 0.06];
/** Far more than any sRGB profile, and quick to unpack. */
const LARGEST_PACKED_PROFILE_BYTES = 2 ** 16;

const isNear = (value: number, expected: number) => Math.abs(value - expected) < TOLERANCE;

function midGreyOfCurve(icc: Uint8Array, at: number): number {
  const view = viewOf(icc);
  if (textAt(icc, at) === 'para') {
    const parameter = (i: number) => view.getInt32(at + 12 + 4 * i) / 2 ** 16;
    return (view.getUint16(at + 8) === 0 ? 0.5 : parameter(1) * 0.5 + parameter(2)) ** parameter(0);
  }
  const count = view.getUint32(at + 8);
  const entry = (i: number) => view.getUint16(at + 12 + 2 * i);
  if (count < 2) return 0.5 ** (count === 0 ? 1 : entry(0) / 2 ** 8);
  return (entry((count - 1) >> 1) + entry(count >> 1)) / 2 / 0xffff;
}

/** By its numbers, since a profile's name says little: "linear sRGB" is not sRGB, and "c2" is. */
function hasSrgbNumbers(icc: Uint8Array): boolean {
  const view = viewOf(icc);
  const tags = new Map<string, number>();
  for (let i = 0; i < view.getUint32(128); i++)
    tags.set(textAt(icc, 132 + 12 * i), view.getUint32(136 + 12 * i));
  return Object.entries(COLORANTS).every(([channel, xyz]) => {
    const [colorant, curve] = [tags.get(`${channel}XYZ`), tags.get(`${channel}TRC`)];
    if (colorant === undefined || curve === undefined) return false;
    return (
      xyz.every((value, i) => isNear(view.getInt32(colorant + 8 + 4 * i) / 2 ** 16, value)) &&
      isNear(midGreyOfCurve(icc, curve), MID_GREY)
    );
  });
}

function isSrgbPng(chunks: readonly FilePart[]): boolean {
  const [profile, srgb, gamma, primaries] = ['iCCP', 'sRGB', 'gAMA', 'cHRM'].map(
    (wanted) => chunks.find(({ name }) => name === wanted)?.data,
  );
  if (profile) {
    const packed = profile.subarray(profile.indexOf(0) + 2);
    return packed.length <= LARGEST_PACKED_PROFILE_BYTES && hasSrgbNumbers(unzlibSync(packed));
  }
  const holds = (chunk: Uint8Array | undefined, values: readonly number[]) =>
    !chunk || values.every((value, i) => isNear(viewOf(chunk).getUint32(4 * i) / 1e5, value));
  return srgb !== undefined || (holds(gamma, [1 / 2.2]) && holds(primaries, CHROMATICITIES));
}

function isSrgbJpeg(segments: readonly FilePart[]): boolean {
  const isCmyk = segments.some(({ name, data }) => /^c[0-2]$/.test(name) && data[5] === 4);
  const profile = segments.find(({ name, data }) => name === 'e2' && textAt(data, 0, 11) === 'ICC_PROFILE');
  return !isCmyk && (!profile || hasSrgbNumbers(profile.data.subarray(14)));
}

/** Whether a file's stored numbers are sRGB already. If that cannot be told, they count as not. */
export function isPlainSrgb(format: ImageFormat, bytes: Uint8Array): boolean {
  try {
    if (format === 'png') return isSrgbPng([...pngChunks(bytes)]);
    if (format === 'jpeg') return isSrgbJpeg([...jpegSegments(bytes)]);
    if (format !== 'webp') return format === 'gif' || format === 'bmp';
    const profile = [...webpChunks(bytes)].find(({ name }) => name === 'ICCP');
    return !profile || hasSrgbNumbers(profile.data);
  } catch {
    return false;
  }
}

/** Whether an ICC profile is sRGB. One that cannot be read counts as not. */
export function isSrgbProfile(icc: Uint8Array): boolean {
  try {
    return hasSrgbNumbers(icc);
  } catch {
    return false;
  }
}
