import { findDrawing, together, type DrawingNode, type Step } from '@pegbar/model';
import type { JournalEntry } from '@pegbar/sync';
import type { Editing } from '../editing/editing.ts';

/** One undo step's worth of changes to a drawing's layers. */
export interface LayerEdit {
  readonly steps: readonly Step[];
  readonly journal?: ReadonlyMap<string, JournalEntry>;
  /** The layers to select afterwards, bottom first. The last becomes the current one. */
  readonly select?: readonly string[];
}

/** An edit, the reason why it cannot be made, or nothing if there is nothing to do. */
export type LayerOutcome = LayerEdit | string | undefined;

/** Shows why an edit would change the picture, and calls `proceed` if it is wanted anyway. */
export type Ask = (reason: string, proceed: () => void) => void;

/** Queues an edit of a drawing, which sees the drawing as the edits before it have left it. */
export function editLayers(
  { cursor, previews, queue, history, notify }: Editing,
  drawingId: string,
  make: (drawing: DrawingNode) => LayerOutcome,
  needs: (drawing: DrawingNode) => readonly string[] = () => [],
): void {
  function withDrawing<Result>(use: (drawing: DrawingNode) => Result): Result | undefined {
    const found = findDrawing(previews.content, drawingId);
    return found && use(found.drawing);
  }

  function commit({ steps, journal, select }: LayerEdit): void {
    cursor.showDrawing(drawingId);
    // Chosen again by id, so that the cursor neither slips off a layer that is hidden nor keeps its old name.
    const { layer, selectedLayers } = cursor.current;
    const ids = select ?? [...selectedLayers, ...(layer ? [layer] : [])].map(({ id }) => id);
    const current = ids.at(-1);
    history.commit(together(steps), {
      ...(journal && { journal }),
      select: () => current !== undefined && cursor.selectLayer(current, ids),
    });
  }

  queue.add(
    () => {
      const outcome = withDrawing(make);
      if (typeof outcome === 'string') notify(outcome);
      else if (outcome && outcome.steps.length > 0) commit(outcome);
    },
    () => withDrawing(needs) ?? [],
  );
}
