import type { Brush } from '@pegbar/model';
import type { Loss } from '../shot-document.ts';

/** A tip: how much each pixel covers, from 0 to 255. */
export interface Stamp {
  readonly width: number;
  readonly height: number;
  readonly cover: Uint8Array;
}

/** A brush as its file has it, whatever our limits. */
export interface FoundBrush {
  readonly name: string;
  /** Brushes that share a tip have the same object. A word is the key of a built-in tip. */
  readonly tip: Stamp | 'round' | 'soft';
  readonly settings: Pick<Brush, 'width' | 'spacing'> & Partial<Omit<Brush, 'tipKey'>>;
}

export interface FoundBrushes {
  readonly brushes: readonly FoundBrush[];
  readonly losses: readonly Loss[];
}

/** For a brush whose file has no spacing. It is what Photoshop and GIMP start with. */
export const USUAL_SPACING = 0.25;
