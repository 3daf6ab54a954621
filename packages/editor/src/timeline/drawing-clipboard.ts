import { drawingCopier, findSequence, type NewDrawing } from '@pegbar/model';
import type { JournalEntry, ShotReplica } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import type { Workspace } from '../workspace.ts';
import { bringFiles } from './bring-files.ts';
import { CopiedDrawings } from './copied-drawings.ts';
import type { CursorPlace } from './cursor.ts';
import { insertSteps } from './ops/drawing-ops.ts';
import type { DrawingIds, TimelineEdit } from './timeline-edit.ts';
import type { TimelineSession } from './timeline-session.ts';

interface ClipboardParts {
  readonly replica: ShotReplica;
  readonly workspace: Workspace;
  readonly session: TimelineSession;
}

/** A paste from another film, while its files are being copied. */
interface SlowPaste {
  readonly fraction: number;
  readonly cancel: () => void;
}

export function drawingClipboard(
  editing: Editing,
  { edit, find, commit }: TimelineEdit,
  { replica, workspace, session }: ClipboardParts,
) {
  const { cursor, previews, queue, newId, notify } = editing;
  const pasting = createStore<{ slow: SlowPaste | undefined }>(() => ({ slow: undefined }));

  function insert(
    place: CursorPlace,
    added: readonly NewDrawing[],
    journal?: ReadonlyMap<string, JournalEntry>,
  ) {
    const sequence =
      place.sequenceId === undefined ? undefined : findSequence(previews.content, place.sequenceId);
    if (!sequence) return notify('Add a sequence to paste the drawings into.');
    const index =
      sequence.drawings.findIndex(({ id }) => id === place.drawingId) + 1 || sequence.drawings.length;
    const steps = insertSteps({ sequence, index }, added, session.getState().keepTiming);
    const isSelecting = added.length > 1 || cursor.current.selectedDrawings.length > 0;
    if (commit(steps, added[0]!.id, { journal }) && isSelecting)
      cursor.selectDrawings(added.map(({ id }) => id));
  }

  async function pasteFromAnotherFilm(place: CursorPlace, copies: readonly NewDrawing[]): Promise<void> {
    const abort = new AbortController();
    const onProgress = (fraction: number) =>
      pasting.setState({ slow: { fraction, cancel: () => abort.abort() } });
    try {
      const brought = await bringFiles(editing, workspace.platform.api, copies, {
        signal: abort.signal,
        onProgress,
      });
      if (brought) edit(() => insert(place, brought.drawings, brought.journal));
    } catch (error) {
      notify(`Nothing was pasted. ${error instanceof Error ? error.message : String(error)}`);
    } finally {
      pasting.setState({ slow: undefined });
    }
  }

  return {
    pasting,

    copyDrawings: (drawingIds: DrawingIds) =>
      queue.add(() => {
        const chosen = find(drawingIds);
        if (!chosen) return;
        session.getState().copied?.discard();
        session.setState({ copied: new CopiedDrawings(chosen, replica, workspace.clipboard) });
      }),

    /** After the given drawing, or the current one. Past the end of a sequence, at its end. */
    pasteDrawings: (afterId?: string) =>
      edit(() => {
        const { copied } = session.getState();
        if (!copied || pasting.getState().slow) return;
        if (afterId !== undefined) cursor.showDrawing(afterId);
        const copies = copied.drawings.map(drawingCopier(newId));
        copied.notePasteIn(replica.state.getState().shot.id);
        if (copied.filmId === previews.content.filmId) insert(cursor.place(), copies);
        else void pasteFromAnotherFilm(cursor.place(), copies);
      }),
  };
}
