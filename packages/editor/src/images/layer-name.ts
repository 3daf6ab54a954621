import { LIMITS, nameSchema } from '@pegbar/model';

/** A file's name without its extension, made fit for a layer. */
export function layerNameFor(fileName: string): string {
  const stem = fileName.replace(/(?!^)\.[a-z0-9]{2,5}$/i, '').replace(/[\p{Cc}\p{Cs}]/gu, ' ');
  return (
    nameSchema.safeParse(Array.from(stem.trim()).slice(0, LIMITS.nameCharacters).join('')).data ?? 'Image'
  );
}
