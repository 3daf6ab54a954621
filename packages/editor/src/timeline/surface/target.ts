import type { Point } from '@pegbar/render';
import type { PointerInput } from '../../gestures/index.ts';

/** `mod` is Ctrl, or Command on a Mac. */
export type SurfaceInput = PointerInput & { readonly mod?: boolean };

/** How a pointer landed. */
export type Landing = Point & Pick<SurfaceInput, 'kind' | 'shift' | 'mod'>;

export interface Drag {
  /** The ways in which the view scrolls while the pointer is near its edges. */
  readonly scrolls: readonly (keyof Point)[];
  /** Also called as the view scrolls under a pointer that is still. */
  moveTo(at: Point): void;
  end(how: 'dropped' | 'cancelled'): void;
}

/** What can be done with the thing under a pointer. Without `slide` or `carry`, a drag scrolls. */
export interface Target {
  readonly isRuler?: boolean;
  readonly tap?: () => void;
  readonly openMenu?: () => void;
  /** A drag that starts at once, sideways. */
  readonly slide?: () => Drag;
  /** A drag that starts after a long press, or with a mouse at once. */
  readonly carry?: () => Drag;
}
