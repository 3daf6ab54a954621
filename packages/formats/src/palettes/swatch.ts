import { nameFromText } from '@pegbar/model';
import { formatHex, type Color } from 'culori';
import type { Loss } from '../shot-document.ts';

export interface Swatch {
  readonly hex: string;
  readonly alpha: number;
  readonly name: string | undefined;
}

export interface Palette {
  readonly swatches: readonly Swatch[];
  readonly losses: readonly Loss[];
}

/** A colour outside sRGB is clipped to it. */
export function swatchOf(color: Color, name = ''): Swatch {
  return { hex: formatHex(color).toUpperCase(), alpha: color.alpha ?? 1, name: nameFromText(name) };
}

/** Each ink from 0 to 1. */
export function fromInks(cyan: number, magenta: number, yellow: number, black: number): Color {
  const left = (ink: number) => (1 - ink) * (1 - black);
  return { mode: 'rgb', r: left(cyan), g: left(magenta), b: left(yellow) };
}

export const fromGrey = (light: number): Color => ({ mode: 'rgb', r: light, g: light, b: light });

export function inkLoss(fileName: string): Loss {
  return {
    where: fileName,
    message: 'Its CMYK colours are converted without a profile, so they may look brighter.',
  };
}
