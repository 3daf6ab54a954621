import type { FrameRange, ShotPresence } from '@pegbar/model';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from '../timeline/playback.ts';
import type { People } from './people.ts';

/** Playback that is this near to the leader's is left alone, since each correction makes the sound stutter. */
const DRIFT_FRAMES = 6;

interface FollowingParts extends Pick<Editing, 'cursor' | 'previews'> {
  readonly people: People;
  readonly playback: Playback;
}

/** Keeps the playhead with someone else's, until this person moves it, plays, pauses or draws. */
export class Following {
  readonly state = createStore<{ userId: string | undefined }>(() => ({ userId: undefined }));
  readonly dispose: () => void;

  readonly #parts: FollowingParts;
  #leader: ShotPresence | undefined;
  #ownRange: FrameRange | undefined;
  #borrowedRange: FrameRange | undefined;
  #isSteering = false;

  constructor(parts: FollowingParts) {
    const { cursor, previews, people, playback } = parts;
    const stopIfOwn = () => this.#isSteering || this.stop();
    let { content } = previews;
    this.#parts = parts;
    const stops = [
      people.state.subscribe(() => this.#keepUp()),
      playback.state.subscribe(stopIfOwn),
      cursor.state.subscribe(({ frame }, before) => {
        const isRetimed = content !== previews.content;
        ({ content } = previews);
        if (frame === before.frame || playback.direction) return;
        // A change of timing moves the playhead along with its drawing, which was not this person's doing.
        if (isRetimed) this.#steer();
        else stopIfOwn();
      }),
      previews.state.subscribe(() => previews.isShowing && this.stop()),
    ];
    this.dispose = () => stops.forEach((stop) => stop());
  }

  start(userId: string): void {
    this.stop();
    this.#ownRange = this.#parts.playback.state.getState().range;
    this.state.setState({ userId });
    this.#keepUp();
  }

  stop(): void {
    const { playback } = this.#parts;
    if (this.state.getState().userId === undefined) return;
    this.#leader = undefined;
    this.state.setState({ userId: undefined });
    const { range } = playback.state.getState();
    if (range && range === this.#borrowedRange) playback.setRange(this.#ownRange);
  }

  #keepUp(): void {
    const { userId } = this.state.getState();
    if (userId === undefined) return;
    const leader = this.#parts.people.state.getState().others.find((each) => each.userId === userId);
    // Just after a shot opens, nobody has been heard of yet.
    if (!leader) return this.#leader && this.stop();
    if (leader === this.#leader) return;
    this.#leader = leader;
    this.#steer();
  }

  #steer(): void {
    if (!this.#leader) return;
    this.#isSteering = true;
    try {
      this.#goTo(this.#leader);
    } finally {
      this.#isSteering = false;
    }
  }

  #goTo({ frame, sequenceId, playing }: ShotPresence): void {
    const { cursor, playback } = this.#parts;
    const { loop } = playback;
    const isSameLoop = playing?.first === loop.first && playing.last === loop.last;
    if (isSameLoop && playing.direction === playback.direction) {
      const apart = Math.abs(frame - cursor.current.frame);
      if (Math.min(apart, loop.last - loop.first + 1 - apart) <= DRIFT_FRAMES) return;
    }
    playback.pause();
    cursor.seek(frame, sequenceId);
    if (!playing) return playback.setRange(this.#ownRange);
    if (!isSameLoop) playback.setRange((this.#borrowedRange = { first: playing.first, last: playing.last }));
    playback.play(playing.direction);
  }
}
