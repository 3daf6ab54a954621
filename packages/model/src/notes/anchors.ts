import { findSequence, type DrawingNode, type SequenceNode, type ShotContent } from '../content.ts';
import { exposureAt, sequenceLength, shotLength, startFrames } from '../timing.ts';
import type { NoteAnchor } from './note.ts';

const indexesByList = new WeakMap<readonly DrawingNode[], Map<string, number>>();

function indexIn({ drawings }: SequenceNode, drawingId: string): number | undefined {
  let indexes = indexesByList.get(drawings);
  if (!indexes) indexesByList.set(drawings, (indexes = new Map(drawings.map(({ id }, i) => [id, i]))));
  return indexes.get(drawingId);
}

/** The sequences that show a drawing at a frame, top first. */
export function sequencesShownAt(content: ShotContent, frame: number): SequenceNode[] {
  const shotFrames = shotLength(content);
  return content.sequences
    .filter((each) => !each.hidden && exposureAt(each, frame, shotFrames)?.drawing.hidden === false)
    .reverse();
}

/** Without a sequence, it takes the top one that is shown there. */
export function anchorAt(content: ShotContent, frame: number, sequenceId?: string | null): NoteAnchor {
  const sequence = sequenceId ? findSequence(content, sequenceId) : sequencesShownAt(content, frame)[0];
  const exposure = sequence && exposureAt(sequence, frame, shotLength(content));
  return {
    sequenceId: sequence?.id ?? null,
    drawingId: exposure?.drawing.id ?? null,
    intoHold: exposure ? frame - exposure.firstFrame : 0,
    repeat: exposure ? Math.floor((frame - 1) / sequenceLength(sequence)) : 0,
    frame,
  };
}

export interface NotePlace {
  readonly frame: number;
  readonly sequence: SequenceNode | undefined;
  /** Undefined if it was deleted, or the note never had one. */
  readonly drawing: DrawingNode | undefined;
}

/** Where a note is now. A shorter hold, or a loop that repeats less, moves it to the nearest frame of its drawing. */
export function placeOfNote(anchor: NoteAnchor, content: ShotContent): NotePlace {
  const { drawingId, sequenceId } = anchor;
  const own = sequenceId === null ? undefined : findSequence(content, sequenceId);
  const holds = (sequence: SequenceNode) => drawingId !== null && indexIn(sequence, drawingId) !== undefined;
  const sequence = own && holds(own) ? own : content.sequences.find(holds);
  if (!sequence) return { frame: anchor.frame, sequence: own, drawing: undefined };

  const index = indexIn(sequence, drawingId!)!;
  const drawing = sequence.drawings[index]!;
  const start = startFrames(sequence)[index]!;
  const intoHold = Math.min(anchor.intoHold, drawing.holdFrames - 1);
  const [length, last] = [sequenceLength(sequence), sequence.loop ? shotLength(content) : 0];
  const repeat = Math.min(anchor.repeat, Math.floor((last - start) / length));
  const frame = repeat > 0 ? Math.min(start + repeat * length + intoHold, last) : start + intoHold;
  return { frame, sequence, drawing };
}

export function noteFrame(anchor: NoteAnchor, content: ShotContent): number {
  return placeOfNote(anchor, content).frame;
}
