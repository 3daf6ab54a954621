import {
  copyOfDrawing,
  drawingCopier,
  type ImportedContent,
  type SequenceNode,
  type ShotContent,
  type Step,
} from '@pegbar/model';
import type { Editing } from '../editing/editing.ts';
import { insertSteps } from './ops/drawing-ops.ts';
import { placesAt } from './ops/places.ts';
import type { TimelineEdit } from './timeline-edit.ts';
import type { TimelineSession } from './timeline-session.ts';

type Imported = Pick<ImportedContent, 'sequences' | 'soundClips'>;

/** One picture, such as a PSD, is a drawing. All else keeps its own timing. */
export function isOneDrawing({ sequences, soundClips }: Imported): boolean {
  const [only, another] = sequences;
  return only?.drawings.length === 1 && !only.keys && !another && soundClips.length === 0;
}

export function importCommands(
  { cursor, previews, newId }: Editing,
  { edit, commit }: TimelineEdit,
  session: TimelineSession,
) {
  /** After the current drawing, and with its hold, as a new one is. */
  function addDrawing({ drawings }: SequenceNode, sequence: SequenceNode): boolean {
    const current = cursor.current.drawing;
    const drawing = {
      ...copyOfDrawing(drawings[0]!, newId),
      ...(current && { holdFrames: current.holdFrames }),
    };
    const index = sequence.drawings.findIndex(({ id }) => id === current?.id) + 1 || sequence.drawings.length;
    return commit(insertSteps({ sequence, index }, [drawing], session.getState().keepTiming), drawing.id);
  }

  /** Above the current sequence. */
  function addSequences(imported: Imported, { sequences, soundClips }: ShotContent): boolean {
    const copy = drawingCopier(newId);
    const added = imported.sequences.map(({ order: _order, drawings, ...fields }) => ({
      ...fields,
      id: newId(),
      drawings: drawings.map(copy),
    }));
    const clips = imported.soundClips.map(({ order: _order, ...fields }) => ({ ...fields, id: newId() }));
    const index = sequences.findIndex(({ id }) => id === cursor.current.sequence?.id) + 1 || sequences.length;
    const places = placesAt(
      sequences,
      index,
      added.map(({ id }) => id),
    );
    const clipPlaces = placesAt(
      soundClips,
      soundClips.length,
      clips.map(({ id }) => id),
    );
    const steps: Step[] = [
      ...added.map((sequence, i): Step => ({ type: 'addSequence', place: places[i]!, sequence })),
      ...clips.map((clip, i): Step => ({ type: 'addSoundClip', place: clipPlaces[i]!, clip })),
    ];
    return commit(steps, added.at(-1)?.drawings[0]?.id);
  }

  return {
    /** Adds what the server has read from a file, as one undo step. If the shot refuses, the editor says why. */
    addImported: (imported: Imported) =>
      new Promise<boolean>((resolve) =>
        edit(() => {
          let isAdded = false;
          try {
            const { sequence } = cursor.current;
            isAdded =
              sequence && isOneDrawing(imported)
                ? addDrawing(imported.sequences[0]!, sequence)
                : addSequences(imported, previews.content);
          } finally {
            resolve(isAdded);
          }
        }),
      ),
  };
}
