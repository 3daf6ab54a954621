import { shotLength } from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Previews } from '../editing/previews.ts';
import type { Cursor } from './cursor.ts';

export type Direction = 'forward' | 'backward';

/** The frame that lies `count` frames on from `frame`, looping within the shot. */
export function frameAfter(frame: number, count: number, direction: Direction, shotFrames: number): number {
  const length = Math.max(1, shotFrames);
  const index = frame - 1 + (direction === 'forward' ? count : -count);
  return (((index % length) + length) % length) + 1;
}

interface PlaybackParts {
  readonly cursor: Cursor;
  readonly previews: Previews;
  readonly clock: Clock;
  readonly fps: number;
}

/** Follows the clock: a slow device drops frames, and never slows the film. */
export class Playback {
  readonly state = createStore<{ direction: Direction | undefined }>(() => ({ direction: undefined }));

  readonly #parts: PlaybackParts;
  #start = { frame: 1, atMs: 0 };

  constructor(parts: PlaybackParts) {
    this.#parts = parts;
  }

  get direction(): Direction | undefined {
    return this.state.getState().direction;
  }

  play(direction: Direction): void {
    const { cursor, previews, clock } = this.#parts;
    const length = shotLength(previews.content);
    if (cursor.current.frame > length) cursor.seek(direction === 'forward' ? 1 : length);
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
    const { cursor, previews, clock, fps } = this.#parts;
    if (!this.direction) return;
    const played = Math.floor(((clock.now() - this.#start.atMs) * fps) / 1000);
    cursor.seek(frameAfter(this.#start.frame, played, this.direction, shotLength(previews.content)));
  }
}
