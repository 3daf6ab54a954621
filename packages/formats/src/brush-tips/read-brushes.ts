import { brushSchema, LIMITS, nameFromText, type Brush } from '@pegbar/model';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import sharp from 'sharp';
import { z } from 'zod';
import { quoted, sizeLabel } from '../archive/index.ts';
import { FormatError, type Loss } from '../shot-document.ts';
import { isAbr, readAbrBrushes } from './abr.ts';
import type { FoundBrush, FoundBrushes, Stamp } from './found-brush.ts';
import { isGbr, readGbr } from './gbr.ts';

const plainBrushSchema = brushSchema.omit({ tipKey: true });

export interface ImportedBrush {
  readonly name: string;
  /** A PNG, which brushes that share a tip have as the same object, or the key of a built-in tip. */
  readonly tip: Uint8Array | string;
  readonly settings: Omit<Brush, 'tipKey'>;
}

export interface ImportedBrushes {
  readonly brushes: readonly ImportedBrush[];
  readonly losses: readonly Loss[];
}

function findBrushes(file: Buffer, name: string): FoundBrushes {
  try {
    if (isGbr(file)) return readGbr(file, name);
    if (isAbr(file)) return readAbrBrushes(file, name);
  } catch (cause) {
    throw cause instanceof FormatError
      ? cause
      : new FormatError(`${quoted(name)} is damaged or cut short.`, { cause });
  }
  throw new FormatError(`${quoted(name)} is not a Photoshop (ABR) or GIMP (GBR) brush.`);
}

/** Each number is brought to the nearest that a brush of ours can have. */
function withinRange({ width, ...others }: FoundBrush['settings']): ImportedBrush['settings'] {
  const settings = { rotation: 0, squash: 1, opacity: 1, ...others, width: Math.round(width) };
  const fields = Object.entries(settings).map(([field, value]) => {
    const schema: z.ZodType = plainBrushSchema.shape[field as keyof typeof settings];
    const range = schema instanceof z.ZodDefault ? schema.unwrap() : schema;
    if (!(range instanceof z.ZodNumber)) return [field, value];
    return [field, Math.min(Math.max(Number(value) || 0, range.minValue!), range.maxValue!)];
  });
  return plainBrushSchema.parse(Object.fromEntries(fields));
}

/** Black, with the tip as its alpha. */
async function pngOf({ width, height, cover }: Stamp): Promise<Uint8Array> {
  if (Math.max(width, height) > LIMITS.importedImageSidePx)
    throw new FormatError(`An imported tip is at most ${LIMITS.importedImageSidePx} px a side.`);
  const { data, info } = await sharp(cover, { raw: { width, height, channels: 1 } })
    .resize(LIMITS.tipSidePx, LIMITS.tipSidePx, { fit: 'inside', withoutEnlargement: true })
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(2 * data.length);
  for (let i = 0; i < data.length; i++) pixels[2 * i + 1] = data[i]!;
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 2 } })
    .png()
    .toBuffer();
}

function lossesInFitting({ name, tip, settings }: FoundBrush, kept: ImportedBrush['settings']): Loss[] {
  const isShrunk =
    settings.width > LIMITS.brushWidthPx ||
    (typeof tip !== 'string' && Math.max(tip.width, tip.height) > LIMITS.tipSidePx);
  return [
    ...(isShrunk ? [`It is made smaller, to ${LIMITS.tipSidePx} px.`] : []),
    ...(settings.spacing > kept.spacing ? [`Its spacing is cut to ${100 * kept.spacing} %.`] : []),
  ].map((message) => ({ where: name, message }));
}

/** Reads an ABR or a GBR, which it tells by their content. */
export async function readBrushes(path: string): Promise<ImportedBrushes> {
  const name = basename(path);
  if ((await stat(path)).size > LIMITS.brushFileBytes) {
    throw new FormatError(
      `A file of brushes is at most ${sizeLabel(LIMITS.brushFileBytes)}, and ${quoted(name)} is larger.`,
    );
  }
  const found = findBrushes(await readFile(path), name);
  const stamps = new Set(found.brushes.flatMap(({ tip }) => (typeof tip === 'string' ? [] : tip)));
  if (found.brushes.length === 0)
    throw new FormatError(`${quoted(name)} has no brushes that Pegbar can read.`);
  if (stamps.size > LIMITS.tipsOfUser || found.brushes.length > LIMITS.presetsOfUser) {
    throw new FormatError(
      `You can keep at most ${LIMITS.presetsOfUser} brushes and ${LIMITS.tipsOfUser} tips, and ${quoted(name)} has ${found.brushes.length} and ${stamps.size}.`,
    );
  }

  const pngs = new Map<Stamp, Uint8Array>();
  for (const stamp of stamps) pngs.set(stamp, await pngOf(stamp));
  const brushes = found.brushes.map(({ name: stated, tip, settings }) => ({
    name: nameFromText(stated) ?? 'Brush',
    tip: typeof tip === 'string' ? tip : pngs.get(tip)!,
    settings: withinRange(settings),
  }));
  const inFitting = found.brushes.flatMap((brush, i) => lossesInFitting(brush, brushes[i]!.settings));
  return { brushes, losses: [...found.losses, ...inFitting] };
}
