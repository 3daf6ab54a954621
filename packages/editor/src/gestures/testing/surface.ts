import { IDENTITY, type Transform } from '@pegbar/model';
import { compose } from '@pegbar/render';
import { manualClock } from '@pegbar/sync/testing';
import type { Gesture } from '../gesture.ts';
import type { PointerInput, PointerKind } from '../input.ts';
import { createGestureRecogniser } from '../recogniser.ts';

export type Position = readonly [x: number, y: number];
type Extras = Pick<PointerInput, 'button' | 'alt' | 'shift'>;

const FRAME_MS = 8;

/** A recogniser with pointers to drive it by. Its events' times are far from its clock's, as they may be. */
export function gestureSurface({ penOnly = false } = {}) {
  const clock = manualClock();
  const gestures: Gesture[] = [];
  const recogniser = createGestureRecogniser({
    clock,
    emit: (gesture) => gestures.push(gesture),
    penOnly: () => penOnly,
  });
  let timeMs = 1_000_000;
  let nextId = 1;

  function pointer(kind: PointerKind, start: Position, id = nextId++) {
    let at = start;
    function send(phase: PointerInput['phase'], to = at, extras: Extras = {}) {
      at = to;
      const sample = { x: at[0], y: at[1], pressure: kind === 'pen' ? 0.5 : 1, tiltX: 0, tiltY: 0, timeMs };
      recogniser.pointer({ phase, id, kind, samples: [sample], ...extras });
    }
    return {
      id,
      at: () => at,
      send,
      move: (to: Position) => send('move', to),
      up: () => send('up'),
      cancel: () => send('cancel'),
    };
  }
  type Pointer = ReturnType<typeof pointer>;

  function land(kind: PointerKind, at: Position, extras?: Extras) {
    const landed = pointer(kind, at);
    landed.send('down', at, extras);
    return landed;
  }

  function wait(ms: number) {
    timeMs += ms;
    clock.advance(ms);
  }

  return {
    recogniser,
    clock,
    gestures,
    pointer,
    wait,
    /** Time passes for the hand, but the thread is too busy to hear of it until later. */
    waitUnheard: (ms: number) => void (timeMs += ms),
    pen: (at: Position, extras?: Extras) => land('pen', at, extras),
    mouse: (at: Position, extras?: Extras) => land('mouse', at, extras),
    finger: (at: Position) => land('touch', at),
    /** Fingers that land at once, 100 points apart along a row. */
    fingers: (count: number) => Array.from({ length: count }, (_, i) => land('touch', [100 + i * 100, 100])),
    lift: (pointers: Pointer[]) => pointers.forEach((each) => each.up()),
    /** Moves pointers together, a frame a step. `path` gives a pointer's place from its start and the progress. */
    glide(pointers: Pointer[], path: (start: Position, progress: number) => Position, steps = 10) {
      const starts = pointers.map((each) => each.at());
      for (let step = 1; step <= steps; step++) {
        wait(FRAME_MS);
        pointers.forEach((each, i) => each.move(path(starts[i]!, step / steps)));
      }
    },
    /** The gestures' types, with each run of moves or changes told once. */
    story: () =>
      gestures
        .map(({ type }) => type)
        .filter((type, i, all) => !(type === all[i - 1] && /Move|Change/.test(type))),
    /** All the changes so far, as one transform. */
    view: () =>
      gestures.reduce<Transform>(
        (view, gesture) => (gesture.type === 'transformChange' ? compose(gesture.change, view) : view),
        IDENTITY,
      ),
  };
}

export function by(dx: number, dy: number) {
  return ([x, y]: Position, progress: number): Position => [x + dx * progress, y + dy * progress];
}

export function about([cx, cy]: Position, { scale = 1, turnDeg = 0 }) {
  return ([x, y]: Position, progress: number): Position => {
    const radius = Math.hypot(x - cx, y - cy) * (1 + (scale - 1) * progress);
    const angle = Math.atan2(y - cy, x - cx) + (turnDeg * progress * Math.PI) / 180;
    return [cx + radius * Math.cos(angle), cy + radius * Math.sin(angle)];
  };
}

export function turnDegOf([a, b]: Transform): number {
  return (Math.atan2(b, a) * 180) / Math.PI;
}

/** Without rounding errors or negative zeros, for comparing. */
export function rounded(transform: Transform): number[] {
  return transform.map((value) => Math.round(value * 1e6) / 1e6 + 0);
}

export const STROKE = ['dragStart', 'dragMove', 'dragEnd'] as const;
export const VANISHED_DOT = ['dragStart', 'dragCancel'] as const;
export const TRANSFORM = ['transformStart', 'transformChange', 'transformEnd'] as const;
