import {
  blankSequence,
  drawingCopier,
  findSequence,
  nameWithSuffix,
  picturesLeavingWith,
  placeAfter,
  placeLast,
  type NewSequence,
  type SequenceNode,
  type StepOf,
} from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import type { PreviewHandle } from '../editing/previews.ts';
import { unusedName } from '../editing/unused-name.ts';
import type { TimelineEdit } from './timeline-edit.ts';

export function sequenceCommands(
  { cursor, previews, queue, history, newId }: Editing,
  { edit }: TimelineEdit,
) {
  let fading: PreviewHandle | undefined;

  function editSequence(sequenceId: string, run: (sequence: SequenceNode) => void): void {
    edit(() => {
      const sequence = findSequence(previews.content, sequenceId);
      if (!sequence) return;
      cursor.seek(cursor.current.frame, sequenceId);
      run(sequence);
    });
  }

  /** Above the current one. */
  function insert(sequence: NewSequence, frame: number): void {
    const { sequences } = previews.content;
    const current = cursor.current.sequence;
    const place = current ? placeAfter(sequences, current.id) : placeLast(sequences);
    history.commit(
      { type: 'addSequence', place, sequence },
      { select: () => cursor.seek(frame, sequence.id) },
    );
  }

  function endOpacityPreview(): void {
    fading?.remove();
    fading = undefined;
  }

  return {
    addSequence: () =>
      edit(() => insert(blankSequence(unusedName('Sequence', previews.content.sequences), newId), 1)),

    duplicateSequence: (sequenceId: string) =>
      editSequence(sequenceId, (original) => {
        const drawings = original.drawings.map(drawingCopier(newId));
        const name = nameWithSuffix(original.name, 'copy');
        insert(
          { ...original, id: newId(), name, locked: false, recovered: false, drawings },
          cursor.current.frame,
        );
      }),

    deleteSequence: (sequenceId: string) =>
      editSequence(sequenceId, (sequence) =>
        history.commit({
          type: 'deleteSequence',
          sequenceId,
          saw: picturesLeavingWith(previews.content, sequence.drawings),
        }),
      ),

    /** `row` is where it ends up, counted from 0 at the top. */
    moveSequence: (sequenceId: string, row: number) =>
      editSequence(sequenceId, (sequence) => {
        const { sequences } = previews.content;
        const others = sequences.filter((each) => each !== sequence);
        const position = Math.max(0, Math.min(others.length - row, others.length));
        if (position === sequences.indexOf(sequence)) return;
        history.commit({
          type: 'moveSequence',
          sequenceId,
          place: placeAfter(others, others[position - 1]?.id ?? null),
        });
      }),

    /** Playback goes on, so that a sequence can be hidden or faded while it is watched. */
    updateSequence(sequenceId: string, set: StepOf<'updateSequence'>['set']): void {
      queue.add(() => history.commit({ type: 'updateSequence', sequenceId, set }));
      endOpacityPreview();
    },

    previewOpacity(sequenceId: string, opacity: number): void {
      const preview = { op: { type: 'updateSequence', sequenceId, set: { opacity } } } as const;
      if (fading) fading.update(preview);
      else fading = previews.show(preview);
    },
    endOpacityPreview,
  };
}
