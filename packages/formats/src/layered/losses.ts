import { nameFromText } from '@pegbar/model';
import type { Loss } from '../shot-document.ts';

export const OTHER_PROFILE =
  'Its colour profile is not sRGB. The stored numbers are kept, so colours may differ.';

export const reducedDepth = (bits: number) => `Its ${bits} bits a channel were reduced to 8.`;

export const otherBlendMode = (mode: string) => `Its blend mode “${mode}” became Normal.`;

/** A layer's name as Pegbar can hold it. */
export function layerName(stored: string | undefined, fallback: string, losses: Loss[]): string {
  const name = nameFromText(stored ?? '');
  if (name && name.length < stored!.replace(/\p{Cc}/gu, ' ').trim().length)
    losses.push({ where: name, message: 'Its name was shortened.' });
  return name ?? fallback;
}
