import { shotLength, type FrameRange, type ShotContent } from '@pegbar/model';
import type { Clock } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import { FRAMES_PAST_THE_END } from './cursor.ts';

export type Direction = 'forward' | 'backward';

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

/** One spell of playing, from a frame. */
export interface Run {
  readonly frame: number;
  readonly direction: Direction;
}

interface FollowedSound {
  /** How much of the run has reached the ear, or nothing while no sound is keeping time. */
  heardMs(): number | undefined;
  lastFrame(): number;
}

/** As much of a cursor as playing needs. */
export interface Playhead {
  readonly current: { readonly frame: number };
  readonly state: {
    subscribe(listener: (now: { frame: number }, before: { frame: number }) => void): () => void;
  };
  seek(frame: number): void;
}

interface PlaybackParts {
  readonly cursor: Playhead;
  readonly previews: { readonly content: Pick<ShotContent, 'sequences' | 'cutFrames'> };
  readonly clock: Clock;
  readonly fps: number;
}

/** Follows the clock, which is the sound's while sound plays: a slow device drops frames, and never slows the film. */
export class Playback {
  /** Without a `range`, the whole shot plays. */
  readonly state = createStore<{ direction: Direction | undefined; range: FrameRange | undefined }>(() => ({
    direction: undefined,
    range: undefined,
  }));

  readonly #parts: PlaybackParts;
  #sound: FollowedSound | undefined;
  #run: Run | undefined;
  #startedAtMs = 0;
  #playedMs = 0;

  constructor(parts: PlaybackParts) {
    this.#parts = parts;
  }

  get direction(): Direction | undefined {
    return this.state.getState().direction;
  }

  get run(): Run | undefined {
    return this.#run;
  }

  get frameMs(): number {
    return 1000 / this.#parts.fps;
  }

  /** How far a range may reach: the shot's end, or without a cut, that of a sound which goes on after it. */
  get lastPlayable(): number {
    const { content } = this.#parts.previews;
    const length = shotLength(content);
    const soundEnd = content.cutFrames ? 0 : (this.#sound?.lastFrame() ?? 0);
    return Math.max(1, length, Math.min(soundEnd, length + FRAMES_PAST_THE_END));
  }

  /** The frames that loop. */
  get loop(): FrameRange {
    const { range } = this.state.getState();
    const end = this.lastPlayable;
    return range && range.first <= end
      ? { first: range.first, last: Math.min(range.last, end) }
      : { first: 1, last: Math.max(1, shotLength(this.#parts.previews.content)) };
  }

  /** The whole frames that have gone by in this run. It never falls, so the picture waits for a sound that is behind. */
  get framesPlayed(): number {
    const { clock, fps } = this.#parts;
    const heardMs = this.#sound?.heardMs();
    this.#playedMs = Math.max(this.#playedMs, heardMs ?? clock.now() - this.#startedAtMs);
    // So that the device's clock can take over from here.
    if (heardMs !== undefined) this.#startedAtMs = clock.now() - this.#playedMs;
    return Math.floor((this.#playedMs * fps) / 1000);
  }

  frameAt({ frame, direction }: Run, framesPlayed: number): number {
    return frameAfter(frame, framesPlayed, direction, this.loop);
  }

  follow(sound: FollowedSound): void {
    this.#sound = sound;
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
    this.#run = { frame: cursor.current.frame, direction };
    this.#startedAtMs = clock.now();
    this.#playedMs = 0;
    this.state.setState({ direction });
  }

  pause(): void {
    this.#run = undefined;
    if (this.direction) this.state.setState({ direction: undefined });
  }

  toggle(direction: Direction): void {
    if (this.direction === direction) this.pause();
    else this.play(direction);
  }

  /** The screen calls this before each of its frames. */
  advance(): void {
    if (this.#run) this.#parts.cursor.seek(this.frameAt(this.#run, this.framesPlayed));
  }
}
