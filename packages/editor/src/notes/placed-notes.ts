import { placeOfNote, type ShotContent } from '@pegbar/model';
import type { ShownNote } from '@pegbar/sync';

/** A note, and where it is in the shot as this device shows it. */
export interface PlacedNote {
  readonly note: ShownNote;
  readonly frame: number;
  readonly sequenceId: string | undefined;
  readonly hasLostDrawing: boolean;
}

export interface PlacedNotes {
  /** By frame, and then oldest first. */
  readonly inOrder: readonly PlacedNote[];
  readonly byId: ReadonlyMap<string, PlacedNote>;
  /** Its keys are in order too. */
  readonly byFrame: ReadonlyMap<number, readonly PlacedNote[]>;
}

export const NO_NOTES: PlacedNotes = { inOrder: [], byId: new Map(), byFrame: new Map() };

/** Keeps each entry of `before` that still holds, and `before` itself if all do. So a stroke renders no note. */
export function placeNotes(
  notes: readonly ShownNote[],
  content: ShotContent,
  before: PlacedNotes,
): PlacedNotes {
  const placed = notes.map((note): PlacedNote => {
    const { frame, sequence, drawing } = placeOfNote(note, content);
    const hasLostDrawing = note.drawingId !== null && !drawing;
    const was = before.byId.get(note.id);
    const isSame =
      was?.note === note &&
      was.frame === frame &&
      was.sequenceId === sequence?.id &&
      was.hasLostDrawing === hasLostDrawing;
    return isSame ? was : { note, frame, sequenceId: sequence?.id, hasLostDrawing };
  });
  if (placed.length === before.byId.size && placed.every((each) => before.byId.get(each.note.id) === each))
    return before;

  const inOrder = placed.sort((a, b) => a.frame - b.frame);
  const byFrame = new Map<number, PlacedNote[]>();
  for (const each of inOrder)
    (byFrame.get(each.frame) ?? byFrame.set(each.frame, []).get(each.frame)!).push(each);
  return { inOrder, byId: new Map(inOrder.map((each) => [each.note.id, each])), byFrame };
}
