import { parse } from 'node:path';
import { quoted } from '../archive/index.ts';
import { FormatError } from '../shot-document.ts';
import { USUAL_SPACING, type FoundBrushes } from './found-brush.ts';

const NAME_AT = { first: 20, later: 28 };
const [GREY, RGBA] = [1, 4];

export function isGbr(file: Buffer): boolean {
  return (
    file.toString('latin1', 20, 24) === 'GIMP' ||
    (file.length > 20 && file[0] === 0 && file[1] === 0 && file.readUInt32BE(4) === 1)
  );
}

/** A coloured tip with transparency uses its alpha, and an opaque one its darkness. */
function coverOf(rgba: Buffer): Uint8Array {
  const alphas = new Uint8Array(rgba.length / 4).map((_, i) => rgba[4 * i + 3]!);
  if (alphas.some((alpha) => alpha < 255)) return alphas;
  return alphas.map((_, i) =>
    Math.round(255 - 0.2126 * rgba[4 * i]! - 0.7152 * rgba[4 * i + 1]! - 0.0722 * rgba[4 * i + 2]!),
  );
}

/** GIMP's brush: a header of 32-bit numbers, a name, and plain pixels. */
export function readGbr(file: Buffer, fileName: string): FoundBrushes {
  const field = (index: number) => file.readUInt32BE(4 * index);
  const [pixelsAt, isFirstVersion, width, height, depth] = [
    field(0),
    field(1) === 1,
    field(2),
    field(3),
    field(4),
  ];
  if (depth !== GREY && depth !== RGBA) {
    throw new FormatError(
      `${quoted(fileName)} is neither 8-bit grey nor 8-bit RGBA, so Pegbar cannot read it.`,
    );
  }
  const nameAt = isFirstVersion ? NAME_AT.first : NAME_AT.later;
  const end = pixelsAt + width * height * depth;
  if (pixelsAt < nameAt || end === pixelsAt || end > file.length)
    throw new RangeError('The pixels are missing.');

  const pixels = file.subarray(pixelsAt, end);
  const stated = file.toString('utf8', nameAt, Math.min(pixelsAt, nameAt + 1_024)).split('\0')[0]!;
  const name = /^(GIMP Brush|Untitled|)$/i.test(stated.trim()) ? parse(fileName).name : stated;
  const tip = { width, height, cover: depth === GREY ? pixels : coverOf(pixels) };
  const settings = {
    width: Math.max(width, height),
    spacing: isFirstVersion ? USUAL_SPACING : field(6) / 100,
  };
  return {
    brushes: [{ name, tip, settings }],
    losses:
      depth === RGBA ? [{ where: name, message: 'Its own colours are left out: it paints in yours.' }] : [],
  };
}
