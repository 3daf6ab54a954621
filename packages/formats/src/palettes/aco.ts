import type { Color } from 'culori';
import type { Loss } from '../shot-document.ts';
import { fromGrey, fromInks, inkLoss, swatchOf, type Palette, type Swatch } from './swatch.ts';

const SPACES = { rgb: 0, hsb: 1, cmyk: 2, lab: 7, grey: 8, wideCmyk: 9 };
const HEADER_BYTES = 4;
const COLOR_BYTES = 10;

/** A colour is its space and four 16-bit values. */
function colorOf(bytes: Buffer): Color | undefined {
  const values = (full: number) =>
    [2, 4, 6, 8].map((at) => bytes.readUInt16BE(at) / full) as [number, number, number, number];
  const [x, y, z, w] = values(0xffff);
  switch (bytes.readUInt16BE(0)) {
    case SPACES.rgb:
      return { mode: 'rgb', r: x, g: y, b: z };
    case SPACES.hsb:
      return { mode: 'hsv', h: 360 * x, s: y, v: z };
    case SPACES.cmyk:
      return fromInks(1 - x, 1 - y, 1 - z, 1 - w);
    case SPACES.wideCmyk:
      return fromInks(...values(10_000));
    case SPACES.lab:
      return { mode: 'lab', l: values(100)[0], a: bytes.readInt16BE(4) / 100, b: bytes.readInt16BE(6) / 100 };
    case SPACES.grey:
      return fromGrey(1 - values(10_000)[0]);
    default:
      return undefined;
  }
}

/** Photoshop's swatches: a list without names, most often followed by the same list with them. */
export function readAcoPalette(file: Buffer, fileName: string): Palette {
  const firstEnd = HEADER_BYTES + COLOR_BYTES * file.readUInt16BE(2);
  const hasSecond =
    file.readUInt16BE(0) === 1 && file.length > firstEnd + 1 && file.readUInt16BE(firstEnd) === 2;
  const list = hasSecond ? file.subarray(firstEnd) : file;
  let at = HEADER_BYTES;
  function take(count: number): Buffer {
    if (at + count > list.length) throw new RangeError('The list is cut short.');
    return list.subarray(at, (at += count));
  }

  const [swatches, losses]: [Swatch[], Loss[]] = [[], []];
  let hasInks = false;
  for (let n = 1; n <= list.readUInt16BE(2); n++) {
    const bytes = take(COLOR_BYTES);
    const letters = list.readUInt16BE(0) === 2 ? take(2 * take(4).readUInt32BE()) : undefined;
    const name = new TextDecoder('utf-16be').decode(letters).replaceAll('\0', '');
    const color = colorOf(bytes);
    hasInks ||= [SPACES.cmyk, SPACES.wideCmyk].includes(bytes.readUInt16BE(0));
    if (color) swatches.push(swatchOf(color, name));
    else
      losses.push({ where: name || `Colour ${n}`, message: 'It is from a colour book, so it is left out.' });
  }
  return { swatches, losses: hasInks ? [inkLoss(fileName), ...losses] : losses };
}
