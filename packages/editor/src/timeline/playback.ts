import { shotLength } from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Previews } from '../editing/previews.ts';
import type { Cursor } from './cursor.ts';

export type Direction = 'forward' | 'backward';

/** Both ends are included. */
export interface FrameRange {
  readonly first: number;
  readonly last: number;
}

/** The frame that lies `count` frames on from `frame`, looping within a range. */
export function frameAfter(
  frame: number,
  count: number,
  direction: Direction,
  { first, last }: FrameRange,
): number {
  const length = last - first + 1;
  const index = frame - first + (direction === 'forward' ? count : -count);
  return (((index % length) + length) % length) + first;
}

interface PlaybackParts {
  readonly cursor: Cursor;
  readonly previews: Previews;
  readonly clock: Clock;
  readonly fps: number;
}

/** Follows the clock: a slow device drops frames, and never slows the film. */
export class Playback {
  /** Without a `range`, the whole shot plays. */
  readonly state = createStore<{ direction: Direction | undefined; range: FrameRange | undefined }>(() => ({
    direction: undefined,
    range: undefined,
  }));

  readonly #parts: PlaybackParts;
  #start = { frame: 1, atMs: 0 };

  constructor(parts: PlaybackParts) {
    this.#parts = parts;
  }

  get direction(): Direction | undefined {
    return this.state.getState().direction;
  }

  /** The frames that loop, which never run past the shot's end. */
  get loop(): FrameRange {
    const { range } = this.state.getState();
    const length = Math.max(1, shotLength(this.#parts.previews.content));
    return range && range.first <= length
      ? { first: range.first, last: Math.min(range.last, length) }
      : { first: 1, last: length };
  }

  setRange(range: FrameRange | undefined): void {
    this.state.setState({ range });
    if (this.direction) this.play(this.direction);
  }

  play(direction: Direction): void {
    const { cursor, clock } = this.#parts;
    const { first, last } = this.loop;
    const { frame } = cursor.current;
    if (frame < first || frame > last) cursor.seek(direction === 'forward' ? first : last);
    this.#start = { frame: cursor.current.frame, atMs: clock.now() };
    this.state.setState({ direction });
  }

  pause(): void {
    if (this.direction) this.state.setState({ direction: undefined });
  }

  toggle(direction: Direction): void {
    if (this.direction === direction) this.pause();
    else this.play(direction);
  }

  /** The screen calls this before each of its frames. */
  advance(): void {
    const { cursor, clock, fps } = this.#parts;
    if (!this.direction) return;
    const played = Math.floor(((clock.now() - this.#start.atMs) * fps) / 1000);
    cursor.seek(frameAfter(this.#start.frame, played, this.direction, this.loop));
  }
}
