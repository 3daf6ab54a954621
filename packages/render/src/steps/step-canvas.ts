import type { BlendMode } from '@pegbar/model';
import type { Rect } from '../geometry.ts';
import type { BitmapStep, LiveStep } from './draw-step.ts';

/** A layer's blend modes, and three of Porter and Duff's operators under their names on the web. */
export type Operator = BlendMode | 'source-atop' | 'destination-in' | 'destination-over';

/** How pixels join those that are already there. */
export interface Mix {
  readonly operator: Operator;
  readonly opacity: number;
}

export interface Group extends Mix {
  /** Whole canvas pixels. The group changes nothing outside them. */
  readonly bounds: Rect;
  /** Starts as a copy of what lies below with every pixel made opaque, instead of empty. */
  readonly onSolidBackdrop?: boolean;
}

/** Bounds for what may be anywhere. */
export const EVERYWHERE: Rect = { x: -(2 ** 24), y: -(2 ** 24), width: 2 ** 25, height: 2 ** 25 };

/** All that the compositor asks of a graphics library. */
export interface StepCanvas {
  /** The whole canvas pixels that a bitmap can touch, smoothing included; none if it is not at hand. */
  boundsOf(bitmap: BitmapStep): Rect | undefined;
  drawBitmap(bitmap: BitmapStep, mix: Mix): void;
  drawLive?(live: LiveStep): void;
  /** Whether a live layer neither erases nor cuts anything, and so needs no group of its own. */
  readonly liveOnlyAdds?: ((layerId: string) => boolean) | undefined;
  /** Sends drawing to a buffer of its own, which `endGroup` mixes into the one before. */
  beginGroup(group: Group): void;
  endGroup(): void;
}
