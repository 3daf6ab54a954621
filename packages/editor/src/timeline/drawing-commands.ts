import {
  blankDrawing,
  drawingCopier,
  emptyDrawingLike,
  exposureAt,
  findSequence,
  LIMITS,
  shotLength,
  type DrawingNode,
  type NewDrawing,
  type SequenceNode,
  type Step,
  type StepOf,
} from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import {
  deleteSteps,
  drawingsOf,
  holdSteps,
  insertSteps,
  moveSteps,
  reverseSteps,
  splitSteps,
  type Chosen,
} from './ops/drawing-ops.ts';
import type { DrawingIds, TimelineEdit } from './timeline-edit.ts';
import type { TimelineSession } from './timeline-session.ts';

/** The indexes of the first and the last of them. */
function spanOf(chosen: Chosen): readonly [number, number] {
  const [{ drawings }, some] = [chosen.sequence, drawingsOf(chosen)];
  return [drawings.indexOf(some[0]!), drawings.indexOf(some.at(-1)!)];
}

export function drawingCommands(
  { cursor, previews, newId }: Editing,
  { edit, editDrawings, commit }: TimelineEdit,
  session: TimelineSession,
  addSequence: () => void,
) {
  const keepTiming = () => session.getState().keepTiming;

  /** Shares out the hold of the drawing under the playhead, at the playhead. */
  function split(sequence: SequenceNode, make: (previous: DrawingNode) => NewDrawing): void {
    const { frame } = cursor.current;
    const { drawing, index, firstFrame } = exposureAt(sequence, frame, shotLength(previews.content))!;
    const added = make(drawing);
    commit(splitSteps({ sequence, index: index + 1 }, added, frame - firstFrame), added.id);
  }

  /** The playhead must be on `previous`, unless that is the last drawing. */
  function addAfter(sequence: SequenceNode, previous: DrawingNode | undefined, added: NewDrawing): void {
    const index = previous ? sequence.drawings.indexOf(previous) + 1 : 0;
    if (keepTiming() && index < sequence.drawings.length) split(sequence, () => added);
    else commit(insertSteps({ sequence, index }, [added], false), added.id);
  }

  const update = (drawingIds: DrawingIds, set: StepOf<'updateDrawing'>['set']) =>
    editDrawings(drawingIds, (chosen) =>
      commit(drawingsOf(chosen).map(({ id }): Step => ({ type: 'updateDrawing', drawingId: id, set }))),
    );

  return {
    /** After the current drawing, or at the end of the given sequence. */
    addDrawing: (atEndOf?: string) =>
      edit(() => {
        if (atEndOf !== undefined) cursor.seek(cursor.current.frame, atEndOf);
        const { sequence, drawing } = cursor.current;
        if (!sequence) return addSequence();
        const last = sequence.drawings.at(-1);
        const previous = atEndOf === undefined ? (drawing ?? last) : last;
        addAfter(sequence, previous, previous ? emptyDrawingLike(previous, newId) : blankDrawing(newId));
      }),

    insertInBetween: (afterId: string) =>
      editDrawings(afterId, ({ sequence }) =>
        split(sequence, (previous) => emptyDrawingLike(previous, newId)),
      ),

    duplicateDrawing: (drawingIds: DrawingIds) =>
      editDrawings(drawingIds, (chosen) => {
        const { sequence } = chosen;
        const originals = drawingsOf(chosen);
        const copies = originals.map(drawingCopier(newId));
        if (copies.length === 1) return addAfter(sequence, originals[0], copies[0]!);
        const steps = insertSteps({ sequence, index: spanOf(chosen)[1] + 1 }, copies, keepTiming());
        if (commit(steps, copies[0]!.id)) cursor.selectDrawings(copies.map(({ id }) => id));
      }),

    deleteDrawing: (drawingIds: DrawingIds) =>
      editDrawings(drawingIds, (chosen) => {
        const [first] = spanOf(chosen);
        const staying = chosen.sequence.drawings.filter(({ id }) => !chosen.ids.has(id));
        commit(deleteSteps(previews.content, chosen, keepTiming()), (staying[first] ?? staying.at(-1))?.id);
      }),

    setDrawingHidden: (drawingIds: DrawingIds, hidden: boolean) => update(drawingIds, { hidden }),
    markDrawings: (drawingIds: DrawingIds, mark: DrawingNode['mark']) => update(drawingIds, { mark }),

    setHold: (drawingIds: DrawingIds, frames: number) =>
      editDrawings(drawingIds, (chosen, shownId) => {
        const holdFrames = Math.max(1, Math.min(Math.round(frames), LIMITS.holdFrames));
        commit(holdSteps(chosen, holdFrames, keepTiming()), shownId);
      }),

    reverseDrawings: (drawingIds: DrawingIds) =>
      editDrawings(drawingIds, (chosen, shownId) => commit(reverseSteps(chosen), shownId)),

    /** To the gap before the drawing at `index`, counted before the move. */
    moveDrawings: (drawingIds: DrawingIds, to: { readonly sequenceId: string; readonly index: number }) =>
      editDrawings(drawingIds, (chosen, shownId) => {
        const sequence = findSequence(previews.content, to.sequenceId);
        if (!sequence) return;
        const gap = { sequence, index: Math.min(to.index, sequence.drawings.length) };
        const moved = commit(moveSteps(chosen, gap, keepTiming()), shownId);
        if (moved && chosen.ids.size > 1) cursor.selectDrawings([...chosen.ids]);
      }),

    /** Past one neighbour: -1 is earlier. */
    nudgeDrawings: (drawingIds: DrawingIds, by: 1 | -1) =>
      editDrawings(drawingIds, (chosen, shownId) => {
        const { sequence } = chosen;
        const [first, last] = spanOf(chosen);
        const index = by < 0 ? Math.max(0, first - 1) : Math.min(last + 2, sequence.drawings.length);
        commit(moveSteps(chosen, { sequence, index }, false), shownId);
      }),
  };
}
