import type { Transform } from '@pegbar/model';
import type { Rect } from '@pegbar/render';

/** A rectangle as it lies on the canvas, which may be turned, stretched or flipped. */
export interface Box {
  readonly rect: Rect;
  readonly transform: Transform;
}

/** One drag of something. Changes are in canvas pixels, and count from where it lay when the drag began. */
export interface Adjustment {
  show(change: Transform): void;
  /** One undo step. */
  commit(change: Transform): void;
  cancel(): void;
}

export interface Movable {
  readonly box: Box;
  adjust(): Adjustment;
}
