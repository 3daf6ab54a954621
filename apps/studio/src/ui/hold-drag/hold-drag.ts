import type { Point } from '@pegbar/render';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const HOLD_MS = 400;
/** A finger that goes further before the hold is scrolling; after it, it is dragging. */
export const FINGER_SLOP_PT = 10;
export const MOUSE_SLOP_PT = 4;

export interface HoldDragHandlers {
  /** The item is picked up, at this point within it. `onDrop` or `onCancel` follows. */
  readonly onLift: (grip: Point) => void;
  /** How far the pointer is from where it was pressed. */
  readonly onDrag: (offset: Point) => void;
  readonly onDrop: () => void;
  readonly onCancel: () => void;
  /** A long press without a drag, or in a browser a right-click or the menu key, at a point of the window. */
  readonly onMenu: (at: Point) => void;
}

export interface HoldDragAreaProps extends HoldDragHandlers {
  readonly children: ReactNode;
  readonly testID: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** Follows an item from its lift, and tells a drag from a long press. It outlives the renders that it causes. */
export class Lift {
  #handlers: HoldDragHandlers;
  #held: { readonly from: Point; hasMoved: boolean } | undefined;

  constructor(handlers: HoldDragHandlers) {
    this.#handlers = handlers;
  }

  reportTo(handlers: HoldDragHandlers): void {
    this.#handlers = handlers;
  }

  openMenu(at: Point): void {
    this.#handlers.onMenu(at);
  }

  get isHeld(): boolean {
    return this.#held !== undefined;
  }

  /** `from` is the press in the window, and `grip` the same within the item. */
  begin(from: Point, grip: Point, hasMoved: boolean): void {
    this.#held = { from, hasMoved };
    this.#handlers.onLift(grip);
  }

  moveTo({ x, y }: Point): void {
    const held = this.#held;
    if (!held) return;
    const offset = { x: x - held.from.x, y: y - held.from.y };
    held.hasMoved ||= Math.hypot(offset.x, offset.y) > FINGER_SLOP_PT;
    if (held.hasMoved) this.#handlers.onDrag(offset);
  }

  end(how: 'released' | 'cancelled'): void {
    const held = this.#held;
    if (!held) return;
    this.#held = undefined;
    if (how === 'released' && held.hasMoved) return this.#handlers.onDrop();
    this.#handlers.onCancel();
    if (how === 'released') this.openMenu(held.from);
  }
}
