import type { ShotContent } from '../content.ts';
import { anchorAt, placeOfNote } from './anchors.ts';
import type { DrawOver, Note, NoteAnchor, Reply } from './note.ts';

interface PortableWriting {
  /** Only a name, since accounts belong to one server. */
  readonly author: string | null;
  readonly text: string;
  /** Without one, it dates from its import. */
  readonly createdAt?: string | undefined;
}

/** A note apart from any server. It names no record, because an import gives them all new ids. */
export interface PortableNote extends PortableWriting {
  readonly frame: number;
  /** Its place among the shot's sequences, from 1 at the bottom. */
  readonly sequence?: number | undefined;
  readonly drawingDeleted: boolean;
  readonly resolved: boolean;
  readonly drawOver?: DrawOver | undefined;
  readonly replies: readonly PortableWriting[];
}

const writingOf = ({ author, text, createdAt }: Reply) => ({ author: author.name, text, createdAt });

export function portableNote(note: Note, content: ShotContent): PortableNote {
  const { frame, sequence, drawing } = placeOfNote(note, content);
  return {
    ...writingOf(note),
    frame,
    sequence: sequence && content.sequences.indexOf(sequence) + 1,
    drawingDeleted: note.drawingId !== null && !drawing,
    resolved: note.resolved,
    drawOver: note.drawOver ?? undefined,
    replies: note.replies.map(writingOf),
  };
}

/** `unusedId` stands for a drawing that was deleted. */
export function anchorOfPortable(note: PortableNote, content: ShotContent, unusedId: string): NoteAnchor {
  const sequenceId = content.sequences[(note.sequence ?? 0) - 1]?.id;
  const anchor = anchorAt(content, note.frame, sequenceId);
  return note.drawingDeleted ? { ...anchor, sequenceId: sequenceId ?? null, drawingId: unusedId } : anchor;
}

export function drawOverKeysOf(notes: readonly Pick<PortableNote, 'drawOver'>[] = []): string[] {
  return notes.flatMap(({ drawOver }) => drawOver?.key ?? []);
}

/** The notes with each draw-over changed. */
export function withDrawOvers(
  notes: readonly PortableNote[] | undefined,
  change: (drawOver: DrawOver) => DrawOver,
) {
  return notes?.map((note) => (note.drawOver ? { ...note, drawOver: change(note.drawOver) } : note));
}
