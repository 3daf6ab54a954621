import { exposureAt, sequenceLength, shotLength, startFrames, type DrawingNode } from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import type { Playback } from './playback.ts';

export const isKey = ({ mark }: DrawingNode) => mark === 'key';

export function navigation({ cursor, previews, notify }: Editing, playback: Playback) {
  function seek(frame: number, sequenceId?: string): void {
    playback.pause();
    cursor.seek(frame, sequenceId);
  }

  /** On a loop, stepping goes on through the repeats. */
  function step(by: 1 | -1, isStop: (drawing: DrawingNode) => boolean = () => true): void {
    playback.pause();
    const { sequence, frame } = cursor.current;
    if (!sequence || sequence.drawings.length === 0) return;
    const { drawings } = sequence;
    const [count, length, shotFrames] = [
      drawings.length,
      sequenceLength(sequence),
      shotLength(previews.content),
    ];
    const lastFrame = sequence.loop ? Math.max(length, shotFrames) : length;
    const from = Math.min(frame, lastFrame);
    const here = Math.floor((from - 1) / length) * count + exposureAt(sequence, from, shotFrames)!.index;
    const first = frame > lastFrame && by < 0 ? here : here + by;
    for (let index = first; index >= 0 && Math.abs(index - first) < count; index += by) {
      const start = Math.floor(index / count) * length + startFrames(sequence)[index % count]!;
      if (start > lastFrame) return;
      if (isStop(drawings[index % count]!)) return cursor.seek(start);
    }
  }

  function stepByKey(by: 1 | -1): void {
    if (cursor.current.sequence?.drawings.some(isKey)) step(by, isKey);
    else notify('No drawing of this sequence is marked as a key yet.');
  }

  return {
    seek,
    previousDrawing: () => step(-1),
    nextDrawing: () => step(1),
    previousKey: () => stepByKey(-1),
    nextKey: () => stepByKey(1),
    /** 1 is the sequence above. */
    stepSequence(by: 1 | -1): void {
      const { sequences } = previews.content;
      const { sequence, frame } = cursor.current;
      const next = sequence && sequences[sequences.indexOf(sequence) + by];
      if (next) cursor.seek(frame, next.id);
    },
  };
}
