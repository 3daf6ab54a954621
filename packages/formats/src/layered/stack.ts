import { LIMITS, type BlendMode } from '@pegbar/model';
import { intersectionOf, rectOfSize, unionOf, type Rect, type Size } from '@pegbar/render';
import type { Bitmap } from './bitmap.ts';

// A drawing as a tree, which is how layered files hold one. It is composited by Pegbar's rules.

/** Pixels that are unpacked only when asked for, so that limits come first and one layer is in memory at a time. */
export interface Pixels {
  readonly rect: Rect;
  /** The caller may change what it gets. */
  load(): Bitmap | undefined | Promise<Bitmap | undefined>;
}

/** Its alpha reveals, so with no pixels it hides everything. */
export interface StackMask {
  readonly name: string;
  readonly visible: boolean;
  readonly opacity: number;
  readonly pixels?: Pixels | undefined;
}

export interface StackLayer extends StackMask {
  readonly blendMode: BlendMode;
  readonly passThrough: boolean;
  readonly clipped: boolean;
  readonly alphaLocked: boolean;
  readonly mask?: StackMask | undefined;
  /** Only a group has them. Bottom first. */
  readonly children?: readonly StackLayer[] | undefined;
  /** On export: what it shows within the canvas, masked but not faded. */
  readonly flattened?: Pixels;
}

export const PLAIN_LAYER = {
  visible: true,
  opacity: 1,
  blendMode: 'normal',
  passThrough: false,
  clipped: false,
  alphaLocked: false,
} as const;

/** The part of a rectangle that one bitmap can hold, keeping what is nearest to the canvas. */
export function withinReach(rect: Rect, canvas: Size): Rect | undefined {
  const side = LIMITS.bitmapSidePx;
  if (rect.width <= side && rect.height <= side) return rect;
  const [x, y] = [(canvas.width - side) >> 1, (canvas.height - side) >> 1];
  return intersectionOf(rect, { x, y, width: side, height: side });
}

function boundsWith(rect: Rect, { pixels, children = [] }: Pick<StackLayer, 'pixels' | 'children'>): Rect {
  return children.reduce(boundsWith, pixels ? unionOf(rect, pixels.rect) : rect);
}

/** What a mask must cover to hide nothing of a layer, or of what is later painted on it. */
export function areaToReveal(layer: Pick<StackLayer, 'pixels' | 'children'>, canvas: Size): Rect {
  return withinReach(boundsWith(rectOfSize(canvas), layer), canvas) ?? rectOfSize(canvas);
}
