import {
  blankDrawing,
  blankSequence,
  copyOfDrawing,
  emptyDrawingLike,
  findDrawing,
  LIMITS,
  picturesSeenIn,
  placeAfter,
  placeLast,
  sequenceLength,
  shotLength,
  startFrames,
  type DrawingLocation,
  type NewDrawing,
  type SequenceNode,
  type StepOf,
} from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import { unusedName } from '../editing/unused-name.ts';
import type { ShotReplica } from '@pegbar/sync';
import type { Workspace } from '../workspace.ts';
import type { Playback } from './playback.ts';

export function timelineCommands(
  editing: Editing,
  playback: Playback,
  _shot: { replica: ShotReplica; workspace: Workspace },
) {
  const { cursor, previews, queue, history, newId } = editing;

  function edit(run: () => void): void {
    playback.pause();
    queue.add(run);
  }

  /** Edits a drawing with the playhead on it, so that undo comes back to it. */
  function editDrawing(drawingId: string, run: (location: DrawingLocation) => void): void {
    edit(() => {
      const location = findDrawing(previews.content, drawingId);
      if (location && cursor.showDrawing(drawingId)) run(location);
    });
  }

  function insertDrawing(sequence: SequenceNode, after: string | null, drawing: NewDrawing): void {
    const place = placeAfter(sequence.drawings, after);
    history.commit(
      { type: 'addDrawing', sequenceId: sequence.id, place, drawing },
      { select: () => cursor.showDrawing(drawing.id) },
    );
  }

  function insertSequence(): void {
    const { sequences } = previews.content;
    const sequence = blankSequence(unusedName('Sequence', sequences), newId);
    const current = cursor.current.sequence;
    const place = current ? placeAfter(sequences, current.id) : placeLast(sequences);
    history.commit({ type: 'addSequence', place, sequence }, { select: () => cursor.seek(1, sequence.id) });
  }

  function step(by: 1 | -1): void {
    playback.pause();
    const { sequence, drawing, frame } = cursor.current;
    if (!sequence || sequence.drawings.length === 0) return;
    const count = sequence.drawings.length;
    const here = drawing ? sequence.drawings.indexOf(drawing) : count;
    // On a loop, stepping goes on through the repeats.
    const length = sequenceLength(sequence);
    const pass = drawing ? Math.floor((frame - 1) / length) : 0;
    const index = pass * count + here + by;
    const start = Math.floor(index / count) * length + (startFrames(sequence)[index % count] ?? 0);
    if (index >= 0 && start <= (sequence.loop ? Math.max(length, shotLength(previews.content)) : length)) {
      cursor.seek(start);
    }
  }

  return {
    seek(frame: number, sequenceId?: string): void {
      playback.pause();
      cursor.seek(frame, sequenceId);
    },
    previousDrawing: () => step(-1),
    nextDrawing: () => step(1),

    addSequence: () => edit(insertSequence),
    updateSequence: (sequenceId: string, set: StepOf<'updateSequence'>['set']) =>
      queue.add(() => history.commit({ type: 'updateSequence', sequenceId, set })),

    /** After the current drawing, or at the end of the given sequence. */
    addDrawing: (atEndOf?: string) =>
      edit(() => {
        if (atEndOf !== undefined) cursor.seek(cursor.current.frame, atEndOf);
        const { sequence, drawing } = cursor.current;
        if (!sequence) return insertSequence();
        const last = sequence.drawings.at(-1);
        const previous = atEndOf === undefined ? (drawing ?? last) : last;
        insertDrawing(
          sequence,
          previous?.id ?? null,
          previous ? emptyDrawingLike(previous, newId) : blankDrawing(newId),
        );
      }),
    duplicateDrawing: (drawingId: string) =>
      editDrawing(drawingId, ({ sequence, drawing }) =>
        insertDrawing(sequence, drawing.id, copyOfDrawing(drawing, newId)),
      ),
    deleteDrawing: (drawingId: string) =>
      editDrawing(drawingId, ({ sequence, drawing }) => {
        const index = sequence.drawings.indexOf(drawing);
        const neighbour = sequence.drawings[index + 1] ?? sequence.drawings[index - 1];
        history.commit(
          { type: 'deleteDrawing', drawingId, saw: picturesSeenIn(drawing.layers) },
          { select: () => neighbour && cursor.showDrawing(neighbour.id) },
        );
      }),
    setDrawingHidden: (drawingId: string, hidden: boolean) =>
      editDrawing(drawingId, () => history.commit({ type: 'updateDrawing', drawingId, set: { hidden } })),
    setHold: (drawingId: string, frames: number) =>
      editDrawing(drawingId, ({ drawing }) => {
        const holdFrames = Math.max(1, Math.min(Math.round(frames), LIMITS.holdFrames));
        if (holdFrames === drawing.holdFrames) return;
        history.commit(
          { type: 'setHold', drawingId, holdFrames },
          { select: () => cursor.showDrawing(drawingId) },
        );
      }),
  };
}
