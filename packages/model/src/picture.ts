import { z } from 'zod';
import { UUID_PATTERN } from './fields.ts';

/** [a, b, c, d, e, f] takes a bitmap's (x, y) to the canvas's (ax + cy + e, bx + dy + f). */
export type Transform = readonly [number, number, number, number, number, number];

export const IDENTITY: Transform = [1, 0, 0, 1, 0, 0];

const coefficient = z.number().min(-1e7).max(1e7);
export const transformSchema = z
  .tuple([coefficient, coefficient, coefficient, coefficient, coefficient, coefficient])
  .readonly();

const BITMAP_KEY = new RegExp(`^films/(${UUID_PATTERN})/layers/(${UUID_PATTERN})/(0|[1-9]\\d{0,14})\\.png$`);

export const bitmapKeySchema = z
  .string()
  .regex(BITMAP_KEY, 'Use the form films/{filmId}/layers/{layerId}/{revision}.png.');

export interface BitmapKeyParts {
  readonly filmId: string;
  readonly layerId: string;
  readonly revision: number;
}

export function formatBitmapKey({ filmId, layerId, revision }: BitmapKeyParts): string {
  return `films/${filmId}/layers/${layerId}/${revision}.png`;
}

export function parseBitmapKey(key: string): BitmapKeyParts | undefined {
  const [, filmId, layerId, revision] = BITMAP_KEY.exec(key) ?? [];
  return filmId && layerId ? { filmId, layerId, revision: Number(revision) } : undefined;
}

/** What a layer shows: an immutable file, and where it lies on the canvas. */
export const pictureSchema = z.object({
  bitmapKey: bitmapKeySchema.nullable(),
  transform: transformSchema.default(IDENTITY),
});
export type Picture = z.infer<typeof pictureSchema>;

export const NO_PICTURE: Picture = { bitmapKey: null, transform: IDENTITY };

export function pictureOf({ bitmapKey, transform }: Picture): Picture {
  return { bitmapKey, transform };
}

export function samePicture(a: Picture, b: Picture): boolean {
  return a.bitmapKey === b.bitmapKey && a.transform.every((value, i) => value === b.transform[i]);
}

export function bitmapRevisionOf({ bitmapKey }: Picture): number {
  return bitmapKey === null ? 0 : (parseBitmapKey(bitmapKey)?.revision ?? 0);
}

/** A random step lets devices name new files offline without agreeing on a counter. `random` is in [0, 1). */
export function nextBitmapKey(filmId: string, layerId: string, previous: Picture, random: number): string {
  // Wraps, so that a revision which a script chose cannot push the next one past the key's 15 digits.
  const revision = (bitmapRevisionOf(previous) + 1 + Math.floor(random * 2 ** 24)) % 1e15;
  return formatBitmapKey({ filmId, layerId, revision });
}
