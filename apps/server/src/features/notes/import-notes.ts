import { anchorOfPortable, type PortableNote, type ShotContent } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import { addFileReferences } from '../media/references.ts';

/** For a shot that has just been made from a file, and has no notes yet. Nobody is told of them. */
export async function importNotes(
  db: Queries,
  shotId: string,
  content: ShotContent,
  notes: readonly PortableNote[],
  at: string,
): Promise<void> {
  const rowOf = ({ author, text, createdAt = at }: PortableNote['replies'][number], index: number) => ({
    id: randomUUID(),
    number: index + 1,
    importedAuthor: author,
    text,
    createdAt,
  });
  const rows = notes.map((note, index) => ({
    ...rowOf(note, index),
    ...anchorOfPortable(note, content, randomUUID()),
    shotId,
    drawOver: note.drawOver ? JSON.stringify(note.drawOver) : null,
    resolvedAt: note.resolved ? at : null,
  }));
  const replies = notes.flatMap((note, index) =>
    note.replies.map((reply, i) => ({ ...rowOf(reply, i), noteId: rows[index]!.id })),
  );
  for (const chunk of inChunks(rows)) await db.insertInto('notes').values(chunk).execute();
  for (const chunk of inChunks(replies)) await db.insertInto('noteReplies').values(chunk).execute();
  for (const [index, { drawOver }] of notes.entries()) {
    if (drawOver) await addFileReferences(db, { scopeId: shotId, holderId: rows[index]!.id }, [drawOver.key]);
  }
}
