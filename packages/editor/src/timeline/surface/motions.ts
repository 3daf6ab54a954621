import type { Point } from '@pegbar/render';
import type { PointerSample } from '../../gestures/index.ts';
import { SWIPE_PT, TAP_MS } from '../../gestures/thresholds.ts';
import type { Drag } from './target.ts';
import { RULER_HEIGHT, type Viewport } from './viewport.ts';

/** What one pointer does, once that has been decided. */
export interface Motion {
  move(sample: PointerSample): void;
  /** Without a sample, it was cancelled. */
  end(sample?: PointerSample): void;
}

/** Points a second, for a pointer at `positionPt` along a view of `lengthPt`. */
export type EdgeScrollSpeed = (positionPt: number, lengthPt: number) => number;

/** A fling has the speed of the last moments before the lift. */
const FLING_WINDOW_MS = 80;
/** The rows are few, so they scroll only at their very edge. */
const ROWS_EDGE_INSET_PT = 28;
const LEAST_SPREAD_PT = 24;

export function scrolling(viewport: Viewport, axis: keyof Point, from: PointerSample): Motion {
  let recent = [from];
  return {
    move(sample) {
      viewport.scrollBy({ x: 0, y: 0, [axis]: recent.at(-1)![axis] - sample[axis] });
      recent = [...recent.filter(({ timeMs }) => sample.timeMs - timeMs <= FLING_WINDOW_MS), sample];
    },
    end(lift) {
      const first = lift && recent.find(({ timeMs }) => lift.timeMs - timeMs <= FLING_WINDOW_MS);
      if (first && lift.timeMs > first.timeMs) {
        viewport.fling(axis, (first[axis] - lift[axis]) / (lift.timeMs - first.timeMs));
      }
    },
  };
}

/** Resets the zoom if it goes far enough, soon enough. A slower one turns into `otherwise`. */
export function swiping(
  viewport: Viewport,
  from: PointerSample,
  otherwise: () => Motion | undefined,
): Motion {
  let isDecided = false;
  let instead: Motion | undefined;
  return {
    move(sample) {
      const isLate = sample.timeMs - from.timeMs >= TAP_MS;
      if (!isDecided && (isLate || Math.abs(sample.y - from.y) >= SWIPE_PT)) {
        isDecided = true;
        if (isLate) instead = otherwise();
        else viewport.resetZoom();
      }
      instead?.move(sample);
    },
    end: (sample) => instead?.end(sample),
  };
}

export function dragging(viewport: Viewport, drag: Drag, from: Point, speedAt: EdgeScrollSpeed): Motion {
  let at = from;
  viewport.animate((elapsedMs) => {
    const before = viewport.current;
    const speed = {
      x: speedAt(at.x - before.namesWidth, before.width),
      y: speedAt(at.y - RULER_HEIGHT + ROWS_EDGE_INSET_PT, before.height + 2 * ROWS_EDGE_INSET_PT),
    };
    const along = (axis: keyof Point) => (drag.scrolls.includes(axis) ? (speed[axis] * elapsedMs) / 1000 : 0);
    viewport.scrollBy({ x: along('x'), y: along('y') });
    if (viewport.current !== before) drag.moveTo(at);
    return true;
  });
  return {
    move: (sample) => drag.moveTo((at = sample)),
    end(sample) {
      viewport.stop();
      drag.end(sample ? 'dropped' : 'cancelled');
    },
  };
}

/** Keeps the time that was between two fingers between them. */
export function pinching(viewport: Viewport, first: Point, second: Point): (a: Point, b: Point) => void {
  const spreadOf = (a: Point, b: Point) => Math.max(LEAST_SPREAD_PT, Math.hypot(a.x - b.x, a.y - b.y));
  const frames = viewport.framesAt((first.x + second.x) / 2);
  const widthPerSpread = viewport.current.frameWidth / spreadOf(first, second);
  return (a, b) => viewport.zoomTo(widthPerSpread * spreadOf(a, b), frames, (a.x + b.x) / 2);
}
