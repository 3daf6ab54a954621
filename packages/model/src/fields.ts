import { z } from 'zod';
import { LIMITS } from './limits.ts';

export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** Lower case only: ids are compared as text and appear in file names. */
export const idSchema = z.string().regex(new RegExp(`^${UUID_PATTERN}$`), 'Use a UUID in lower case.');

export const timestampSchema = z.iso.datetime();

const NAME_LENGTH = `Use 1 to ${LIMITS.nameCharacters} characters.`;

export const nameSchema = z
  .string()
  .trim()
  .min(1, NAME_LENGTH)
  // The first test keeps a huge string from being split into characters.
  .refine(
    (name) => name.length <= 2 * LIMITS.nameCharacters && Array.from(name).length <= LIMITS.nameCharacters,
    NAME_LENGTH,
  )
  .refine((name) => !/[\p{Cc}\p{Cs}]/u.test(name), 'Use one line of text, without control characters.');

/** Any text, such as a file's name, made fit to be a name. Nothing, if nothing of it is left. */
export function nameFromText(text: string): string | undefined {
  const plain = text.replace(/[\p{Cc}\p{Cs}]/gu, ' ').trim();
  return nameSchema.safeParse(Array.from(plain).slice(0, LIMITS.nameCharacters).join('')).data;
}

/** "<name> <suffix>", with the name shortened if the whole would pass the limit. */
export function nameWithSuffix(name: string, suffix: string): string {
  const room = LIMITS.nameCharacters - suffix.length - 1;
  return `${Array.from(name).slice(0, room).join('').trimEnd()} ${suffix}`;
}

const EMAIL_FORM = 'Enter an email address, such as name@example.com.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, EMAIL_FORM)
  .regex(z.regexes.html5Email, EMAIL_FORM);

export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Use the form #RRGGBB.');

export const fractionSchema = z.number().min(0).max(1);

const SIDE_RANGE = `Use 1 to ${LIMITS.shotSidePx} pixels.`;
export const sideSchema = z.int(SIDE_RANGE).min(1, SIDE_RANGE).max(LIMITS.shotSidePx, SIDE_RANGE);

export const positionSchema = z.int().min(0);
