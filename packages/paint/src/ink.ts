import { SkiaBlend, type Rect } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';

export type InkMode = 'paint' | 'erase' | 'alphaLocked';

/** How canvas pixels look when the view is zoomed. */
export type InkSampling = 'smooth' | 'pixels';

/** Anything that is laid onto a layer. */
export interface Ink {
  /** The whole pixels that the ink may touch, or undefined while it touches none. */
  readonly bounds: Rect | undefined;
  readonly mode: InkMode;
  /** Draws in canvas coordinates, and applies opacity and the mode's blend once, to the whole. */
  draw(canvas: SkCanvas, sampling?: InkSampling): void;
  /**
   * Gives the same pixels as `draw` on an unzoomed canvas, in more calls but over less empty space:
   * the better trade on a CPU surface, where every blended pixel counts.
   */
  drawSparsely?(canvas: SkCanvas): void;
}

export const BLEND_OF_INK_MODE = {
  paint: SkiaBlend.SrcOver,
  erase: SkiaBlend.DstOut,
  alphaLocked: SkiaBlend.SrcATop,
} as const satisfies Record<InkMode, number>;
