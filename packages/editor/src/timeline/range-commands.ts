import { startFrames, type FrameRange } from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from './playback.ts';

export function rangeCommands({ cursor }: Editing, playback: Playback, fps: number) {
  const playable = (frame: number) => Math.max(1, Math.min(frame, playback.lastPlayable));

  /** The selected drawings, or else a second from the playhead on. */
  function rangeAtHand(): FrameRange {
    const { sequence, selectedDrawings, frame } = cursor.current;
    const [first, last] = [selectedDrawings[0], selectedDrawings.at(-1)];
    if (!sequence || !first || !last) return { first: frame, last: frame + fps - 1 };
    const starts = startFrames(sequence);
    return {
      first: starts[sequence.drawings.indexOf(first)]!,
      last: starts[sequence.drawings.indexOf(last) + 1]! - 1,
    };
  }

  function loopAtHand(): void {
    const { first, last } = rangeAtHand();
    playback.setRange({ first: playable(first), last: playable(last) });
  }

  return {
    loopAtHand,
    toggleRange: () => (playback.state.getState().range ? playback.setRange(undefined) : loopAtHand()),
    /** An end that is put past the other takes it along. */
    setRangeEnd(end: keyof FrameRange, frame: number): void {
      const [{ first, last }, to] = [playback.loop, playable(frame)];
      const range =
        end === 'first' ? { first: to, last: Math.max(last, to) } : { first: Math.min(first, to), last: to };
      const before = playback.state.getState().range;
      if (range.first !== before?.first || range.last !== before.last) playback.setRange(range);
    },
  };
}
