import type { Point } from '@pegbar/render';
import type { PathPoint, PathStage } from './sample.ts';

/** The furthest that the straight pieces may lie from the true curve. */
const FLATNESS_PX = 0.03;
/** A turn of about 85° or more at one sample is meant as a corner, and is not rounded. */
const CORNER_COSINE = 0.09;
/** A pen that moves less than this is resting. */
const REST_PX = 0.01;

/** A straight line between two points, with its unit direction. */
interface Chord extends Point {
  readonly from: PathPoint;
  readonly to: PathPoint;
  readonly lengthPx: number;
}

/**
 * Joins points with cubic curves that pass through them, and hands those on as short straight pieces.
 * A curve's end depends on where the pen goes next, so this runs one point behind.
 */
export class Curve implements PathStage {
  private readonly next: PathStage;
  private latest: PathPoint | undefined;
  private drawn: Chord | undefined;
  private waiting: Chord | undefined;

  constructor(next: PathStage) {
    this.next = next;
  }

  add(to: PathPoint): void {
    const from = this.latest ?? to;
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const lengthPx = Math.sqrt(dx * dx + dy * dy);
    if (lengthPx < REST_PX) {
      this.advance(undefined);
      this.latest = { ...to, x: from.x, y: from.y };
      this.next.add(this.latest);
    } else {
      this.advance({ from, to, lengthPx, x: dx / lengthPx, y: dy / lengthPx });
      this.latest = to;
    }
  }

  end(): void {
    this.advance(undefined);
    this.next.end();
  }

  private advance(following: Chord | undefined): void {
    const chord = this.waiting;
    if (chord) this.flatten(chord, bendOf(chord, this.drawn), bendOf(chord, following));
    this.drawn = chord;
    this.waiting = following;
  }

  /** A Hermite curve, written as its chord plus the bend at each end. */
  private flatten({ from, to }: Chord, start: Point, end: Point): void {
    const bendPx = Math.abs(start.x) + Math.abs(start.y) + Math.abs(end.x) + Math.abs(end.y);
    const pieces = Math.ceil(Math.sqrt(bendPx / (4 * FLATNESS_PX)));
    for (let piece = 1; piece < pieces; piece++) {
      const t = piece / pieces;
      const startWeight = t * (1 - t) * (1 - t);
      const endWeight = t * t * (t - 1);
      this.next.add({
        x: from.x + (to.x - from.x) * t + start.x * startWeight + end.x * endWeight,
        y: from.y + (to.y - from.y) * t + start.y * startWeight + end.y * endWeight,
        pressure: from.pressure + (to.pressure - from.pressure) * t,
        lean: from.lean + (to.lean - from.lean) * t,
      });
    }
    this.next.add(to);
  }
}

const STRAIGHT: Point = { x: 0, y: 0 };

/** How the curve's tangent differs from its chord, at the end that it shares with `neighbour`. */
function bendOf(chord: Chord, neighbour: Chord | undefined): Point {
  if (!neighbour || chord.x * neighbour.x + chord.y * neighbour.y < CORNER_COSINE) return STRAIGHT;
  // Both curves head along the sum of their chords there, so they meet without a corner,
  // and a short, noisy chord cannot swing a long one.
  const x = chord.x * chord.lengthPx + neighbour.x * neighbour.lengthPx;
  const y = chord.y * chord.lengthPx + neighbour.y * neighbour.lengthPx;
  const length = Math.sqrt(x * x + y * y);
  return { x: (x / length - chord.x) * chord.lengthPx, y: (y / length - chord.y) * chord.lengthPx };
}
