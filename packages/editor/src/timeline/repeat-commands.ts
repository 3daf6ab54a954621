import {
  celOf,
  findDrawing,
  linkedCelsIn,
  oneOfEachCel,
  showingsByCel,
  unlinkStep,
  type DrawingNode,
  type SequenceNode,
  type ShotContent,
} from '@pegbar/model';
import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';
import type { Editing } from '../editing/editing.ts';
import { drawingsOf } from './ops/drawing-ops.ts';
import { isPainted, repeatSteps } from './ops/repeat-ops.ts';
import type { DrawingIds, TimelineEdit } from './timeline-edit.ts';

/** One cel of a sequence, under the letter that it has in the picker and on the timeline. */
export interface CelChoice {
  readonly drawing: DrawingNode;
  readonly letter: string;
}

/** A to Z, and then AA. */
function letterAt(index: number): string {
  return (index >= 26 ? letterAt(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
}

export function repeatCommands(
  { cursor, previews, newId, notify }: Editing,
  { edit, editDrawings, commit }: TimelineEdit,
) {
  /** `stepFrames` is how far the playhead moves on after each repeat. */
  const repeating = createStore(() => ({ isOpen: false, stepFrames: 2 }));
  /** By sequence and cel. A cel keeps its place while the shot is open, so that the picker never shifts under a finger. */
  const ranks = new Map<string, Map<string, number>>();
  let linked: { sequences: ShotContent['sequences']; celIds: ReadonlySet<string> } | undefined;

  function rankIn({ id: sequenceId, drawings }: SequenceNode, drawing: DrawingNode): number {
    const known = ranks.get(sequenceId) ?? new Map<string, number>();
    ranks.set(sequenceId, known);
    if (!known.has(celOf(drawing)))
      for (const celId of drawings.map(celOf)) if (!known.has(celId)) known.set(celId, known.size);
    return known.get(celOf(drawing))!;
  }

  /** The cels that several drawings show. It is the same set for as long as they are the same. */
  function linkedCels(): ReadonlySet<string> {
    const { sequences } = previews.content;
    if (linked?.sequences !== sequences) {
      const celIds = linkedCelsIn(sequences);
      linked = {
        sequences,
        celIds: linked && dequal([...celIds], [...linked.celIds]) ? linked.celIds : celIds,
      };
    }
    return linked.celIds;
  }

  return {
    repeating,
    linkedCels,
    toggleRepeating: () => repeating.setState(({ isOpen }) => ({ isOpen: !isOpen })),
    celLetterOf: (sequence: SequenceNode, drawing: DrawingNode) => letterAt(rankIn(sequence, drawing)),

    /** What a sequence offers to repeat. Of its empty drawings, one is enough to show nothing. */
    celChoices(sequence: SequenceNode): CelChoice[] {
      const cels = oneOfEachCel(sequence.drawings).sort((a, b) => rankIn(sequence, a) - rankIn(sequence, b));
      const empty = cels.find((drawing) => !isPainted(drawing));
      return cels
        .filter((drawing) => drawing === empty || isPainted(drawing))
        .map((drawing) => ({ drawing, letter: letterAt(rankIn(sequence, drawing)) }));
    },

    /** Shows that drawing from the playhead on, linked, and steps on. */
    repeatDrawing: (sourceId: string) =>
      edit(() => {
        const { sequence, frame } = cursor.current;
        const source = findDrawing(previews.content, sourceId)?.drawing;
        if (!sequence || !source) return;
        const { stepFrames } = repeating.getState();
        const placing = { sequence, source, frame, holdFrames: stepFrames || source.holdFrames };
        const { steps, displaced } = repeatSteps(previews.content, placing, newId);
        if (steps.length > 0 && !commit(steps, undefined, { at: { frame, sequenceId: sequence.id } })) return;
        if (displaced)
          notify('The drawing that was here is shown nowhere else, so it moved to the end of the sequence.');
        cursor.seek(frame + stepFrames);
      }),

    /** Each becomes a drawing of its own, which looks the same. */
    unlinkDrawings: (drawingIds: DrawingIds) =>
      editDrawings(drawingIds, (chosen, shownId) => {
        const remaining = showingsByCel(previews.content.sequences);
        // The last of a cel is left with it, so that late work on those layers still has a place.
        const leaving = drawingsOf(chosen)
          .reverse()
          .filter((drawing) => {
            const count = remaining.get(celOf(drawing))!;
            remaining.set(celOf(drawing), count - 1);
            return count > 1;
          });
        commit(
          leaving.map((drawing) => unlinkStep(drawing, newId)),
          shownId,
        );
      }),
  };
}
