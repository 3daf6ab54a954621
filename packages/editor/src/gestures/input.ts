export type PointerKind = 'pen' | 'touch' | 'mouse';

export interface PointerSample {
  /** Points from the area's top left corner. */
  readonly x: number;
  readonly y: number;
  /** From 0 to 1. Always 1 for a mouse or a finger. */
  readonly pressure: number;
  /** Degrees from upright. */
  readonly tiltX: number;
  readonly tiltY: number;
  /** When it happened, not when it arrived. Comparable only with other samples. */
  readonly timeMs: number;
}

/** What a platform's adapter reports about one pointer. */
export interface PointerInput {
  readonly phase: 'down' | 'move' | 'up' | 'cancel' | 'hover' | 'leave';
  readonly id: number;
  readonly kind: PointerKind;
  /** Oldest first, and at least one. */
  readonly samples: readonly PointerSample[];
  /** Read at `down`, like the modifier keys. The main button if absent. */
  readonly button?: 'main' | 'middle' | 'secondary' | 'eraser';
  readonly alt?: boolean;
  readonly shift?: boolean;
}

export interface WheelInput {
  readonly x: number;
  readonly y: number;
  /** Points. */
  readonly deltaX: number;
  readonly deltaY: number;
  /** Also true for a pinch on a trackpad. */
  readonly ctrl: boolean;
  readonly shift: boolean;
  readonly alt: boolean;
  /** A trackpad's scroll pans, where a mouse's wheel zooms. */
  readonly fromTrackpad?: boolean;
  /** The exact zoom of a pinch since the last report, where the platform gives one in place of deltas. */
  readonly pinchScale?: number;
}
