import { startFrames } from '@pegbar/model';
import { bitmapKeysIn } from '@pegbar/render';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { ImageClaim } from '../bitmaps/bitmap-images.ts';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from '../timeline/playback.ts';
import { artworkOf, neighboursAt, type Neighbour } from './neighbours.ts';

/** How many drawings a flip reaches to each side. */
export const FLIP_REACH = 3;
/** A roll goes through five sheets, one for each finger, about as fast as a hand does. */
const ROLL_REACH = 2;
const ROLL_MS = 125;

type Grip = 'back' | 'forward' | 'roll' | 'thumb';

interface FlipperParts extends Pick<Editing, 'images' | 'previews' | 'cursor'> {
  readonly playback: Playback;
  readonly clock: Clock;
}

/** Shows a neighbouring drawing for as long as something holds it. The cursor stays put, and so does a stroke's target. */
export class Flipper {
  /** `offset` is undefined while nothing is held. `before` and `after` count the drawings within reach. */
  readonly state = createStore<{ offset: number | undefined; before: number; after: number }>(() => ({
    offset: undefined,
    before: 0,
    after: 0,
  }));

  readonly #parts: FlipperParts;
  readonly #ahead: ImageClaim;
  readonly #stops: (() => void)[];
  /** The latest counts, so that rocking between two keys works however their presses overlap. */
  readonly #grips = new Map<Grip, number>();
  #neighbours: readonly Neighbour[] = [];
  #rollTimer: unknown;

  constructor(parts: FlipperParts) {
    this.#parts = parts;
    this.#ahead = parts.images.claim('ahead');
    this.#stops = [
      parts.cursor.state.subscribe((now, before) => {
        if (now.frame !== before.frame || now.sequence?.id !== before.sequence?.id) this.#letGo();
        // Controls hold still during playback.
        if (!parts.playback.direction) this.#update();
      }),
      parts.playback.state.subscribe(({ direction }) => {
        if (direction) this.#letGo();
        this.#update();
      }),
    ];
    this.#update();
  }

  /** The frame that the current sequence shows in place of the playhead's. */
  get frame(): number | undefined {
    const { sequence } = this.#parts.cursor.current;
    const shown = this.#neighbours.find(({ offset }) => offset === this.state.getState().offset);
    return sequence && shown && startFrames(sequence)[shown.index];
  }

  /** An offset beyond the drawings that there are shows the furthest. */
  hold(grip: Grip, offset: number): void {
    if (this.#grips.get(grip) === offset) return;
    this.#parts.playback.pause();
    this.#grips.set(grip, offset);
    this.#update();
  }

  /** Runs through the neighbours in order, again and again, until `release('roll')`. */
  roll(): void {
    if (this.#grips.has('roll')) return;
    const turn = (offset: number) => {
      const { before, after } = this.state.getState();
      const next = offset > Math.min(after, ROLL_REACH) ? -Math.min(before, ROLL_REACH) : offset;
      this.hold('roll', next);
      this.#rollTimer = this.#parts.clock.setTimeout(() => turn(next + 1), ROLL_MS);
    };
    turn(Infinity);
  }

  release(grip: Grip): void {
    if (grip === 'roll') this.#parts.clock.clearTimeout(this.#rollTimer);
    if (this.#grips.delete(grip)) this.#update();
  }

  dispose(): void {
    this.#letGo();
    for (const stop of this.#stops) stop();
    this.#ahead.release();
  }

  #letGo(): void {
    this.#parts.clock.clearTimeout(this.#rollTimer);
    this.#grips.clear();
  }

  #update(): void {
    const { previews, cursor } = this.#parts;
    const { sequence, frame } = cursor.current;
    const toSide = (side: -1 | 1) =>
      sequence && !sequence.hidden ? neighboursAt(previews.content, sequence, frame, side, FLIP_REACH) : [];
    const [earlier, later] = [toSide(-1), toSide(1)];
    const [before, after] = [earlier.length, later.length];
    this.#neighbours = [...earlier, ...later];

    const held = [...this.#grips.values()].at(-1);
    // Adding 0 turns -0 into 0.
    const offset = held === undefined ? undefined : Math.max(-before, Math.min(held, after)) + 0;
    const shown = this.state.getState();
    if (offset === shown.offset && before === shown.before && after === shown.after) return;
    this.state.setState({ offset, before, after });
    const next = this.#neighbours.filter(
      (each) => offset !== undefined && Math.abs(each.offset - offset) === 1,
    );
    this.#ahead.want(next.flatMap(({ drawing }) => bitmapKeysIn(artworkOf(drawing).steps)));
  }
}
