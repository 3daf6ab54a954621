import { findDrawing, LIMITS, Refusal, together, type Step } from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import type { Chosen } from './ops/drawing-ops.ts';
import type { Playback } from './playback.ts';

/** One drawing, or several of one sequence. */
export type DrawingIds = string | readonly string[];

export type TimelineEdit = ReturnType<typeof timelineEdit>;

/** What the timeline's commands share: each stops playback, waits its turn, and makes one undo step. */
export function timelineEdit({ cursor, previews, queue, history }: Editing, playback: Playback) {
  function edit(run: () => void): void {
    playback.pause();
    queue.add(run);
  }

  function find(drawingIds: DrawingIds): Chosen | undefined {
    const list = [drawingIds].flat();
    const location = list[0] === undefined ? undefined : findDrawing(previews.content, list[0]);
    return location && { sequence: location.sequence, ids: new Set(list) };
  }

  return {
    edit,
    find,

    /** Edits drawings with the playhead on one of them, so that undo comes back to it. */
    editDrawings: (drawingIds: DrawingIds, run: (chosen: Chosen, shownId: string) => void): void => {
      edit(() => {
        const chosen = find(drawingIds);
        if (!chosen) return;
        const currentId = cursor.current.drawing?.id;
        const shownId =
          currentId !== undefined && chosen.ids.has(currentId) ? currentId : [...chosen.ids][0]!;
        cursor.showDrawing(shownId);
        run(chosen, shownId);
      });
    },

    /** Then puts the playhead on the drawing `showId`. */
    commit: (
      steps: readonly Step[],
      showId?: string,
      options?: Parameters<typeof history.commit>[1],
    ): boolean => {
      if (steps.length > LIMITS.stepsInBatch) {
        throw new Refusal('limit', `Change at most ${LIMITS.stepsInBatch} drawings at a time.`);
      }
      const select = () => showId !== undefined && cursor.showDrawing(showId);
      return steps.length > 0 && history.commit(together(steps), { ...options, select });
    },
  };
}
