import type { Transform } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import type { PointerKind, PointerSample } from './input.ts';

/** `erase` is the pen's eraser end. `sample` is Alt, or one finger in Pen only. */
export type DragPurpose = 'tool' | 'erase' | 'sample';

/** The editor may give two fingers to the move tool. The others always move the view. */
export type TransformSource = 'twoFingers' | 'threeFingers' | 'mouse';

/**
 * What the user meant. At most one drag or transform is open at a time, each is ended exactly once,
 * and nothing but `hover` comes in between.
 */
export type Gesture =
  | { type: 'dragStart'; purpose: DragPurpose; kind: PointerKind; sample: PointerSample; shift: boolean }
  | { type: 'dragMove'; samples: readonly PointerSample[] }
  | { type: 'dragEnd'; timeMs: number }
  | { type: 'dragCancel' }
  | { type: 'transformStart'; source: TransformSource }
  /** `change` is a similarity in the area's points, since the last one. */
  | { type: 'transformChange'; change: Transform }
  | { type: 'transformEnd' }
  | { type: 'undo' }
  | { type: 'redo' }
  | { type: 'clipboardMenu'; at: Point }
  | { type: 'resetView' }
  | { type: 'hover'; at: Point | undefined };

export type EmitGesture = (gesture: Gesture) => void;
