import type { Transform } from '@pegbar/model';
import { fitShape, shapeBounds, transformShape, type Shape, type StrokeSample } from '@pegbar/paint';
import { about, type Point } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import { watchForRest } from './rest-watch.ts';

const HOLD_MS = 600;
/** The samples' time and the clock's may disagree by a few events. */
const LEEWAY_MS = 100;
/** A resting hand trembles by this many of the screen's points. */
const TREMBLE = 4;

export interface Snapped {
  readonly shape: Shape;
  /** The stroke's usual pressure, which the shape keeps all round. */
  readonly pressure: number;
}

export interface ShapeSnap {
  /** Gives the samples that belong to the freehand stroke. While a shape is held, the pen pulls that instead. */
  follow(samples: readonly StrokeSample[]): StrokeSample[];
  /** The shape that was held, or with `always` the one that fits. */
  end(timeMs: number, always: boolean): Snapped | undefined;
  cancel(): void;
}

function fitted(samples: readonly StrokeSample[]): Snapped | undefined {
  const shape = fitShape(samples);
  const pressures = samples.map(({ pressure }) => pressure).sort((a, b) => a - b);
  return shape && { shape, pressure: pressures[pressures.length >> 1]! };
}

/** Turns and scales a shape, about a line's start or a closed shape's middle, so that `from` comes to `to`. */
function pull(shape: Shape, from: Point, to: Point): Transform {
  const { x, y, width, height } = shapeBounds(shape);
  const pivot = shape.kind === 'line' ? shape.from : { x: x + width / 2, y: y + height / 2 };
  const [fromX, fromY, toX, toY] = [from.x - pivot.x, from.y - pivot.y, to.x - pivot.x, to.y - pivot.y];
  const squared = Math.max(1, fromX ** 2 + fromY ** 2);
  const [cos, sin] = [(fromX * toX + fromY * toY) / squared, (fromX * toY - fromY * toX) / squared];
  return about(pivot, [cos, sin, -sin, cos, 0, 0]);
}

/** Watches a stroke for the hold that turns it into a shape. `show` is given the shape, or nothing for the stroke. */
export function shapeSnap(
  clock: Clock,
  first: StrokeSample,
  viewScale: number,
  show: (snapped: Snapped | undefined) => void,
): ShapeSnap {
  const drawn = [first];
  let held: { readonly fit: Snapped; shown: Snapped; isPulled: boolean } | undefined;
  const rest = watchForRest(clock, first, { afterMs: HOLD_MS, slopPx: TREMBLE / viewScale }, () => {
    const fit = fitted(drawn);
    held = fit && { fit, shown: fit, isPulled: false };
    if (fit) show(fit);
  });

  /** A busy JS thread can hold events back for so long that the timer takes it for a rest. Their times tell. */
  function dropFalseHold(timeMs: number): void {
    if (!held || held.isPulled || rest.restedMs(timeMs) >= HOLD_MS - LEEWAY_MS) return;
    held = undefined;
    show(undefined);
  }

  return {
    follow(samples) {
      const freehand = samples.filter((sample) => {
        if (rest.hasLeft(sample)) dropFalseHold(sample.timeMs);
        if (held) held.isPulled ||= rest.hasLeft(sample);
        else rest.follow(sample);
        return !held;
      });
      drawn.push(...freehand);
      if (held?.isPulled) {
        const { shape } = held.fit;
        held.shown = {
          ...held.fit,
          shape: transformShape(shape, pull(shape, drawn.at(-1)!, samples.at(-1)!)),
        };
        show(held.shown);
      }
      return freehand;
    },
    end(timeMs, always) {
      rest.stop();
      dropFalseHold(timeMs);
      return held?.shown ?? (always ? fitted(drawn) : undefined);
    },
    cancel: () => rest.stop(),
  };
}
