import type { Size } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';

export interface DabShape extends Size {
  readonly alpha: number;
  /** The distance to the neighbouring dabs. */
  readonly stepPx: number;
}

/** The mark that a brush repeats along its path. */
export interface Tip {
  readonly key: string;
  /** What it fits within. A `circle` also looks the same at every rotation. */
  readonly outline: 'circle' | 'oval' | 'box';
  /** How far from its outline a pixel's centre may be and still be touched. */
  readonly fringePx: number;
  /** The width past which it shows no more detail. */
  readonly detailPx: number;
  /** Past this width, drawing it costs less than keeping and copying it. */
  readonly cachedUpToPx: number;
  /** How many sizes are kept between one width and its double: the harder its edge, the more it needs. */
  readonly sizesAnOctave: number;
  /** Draws it around the origin. Only the alpha counts. */
  draw(canvas: SkCanvas, dab: DabShape): void;
  dispose(): void;
}
