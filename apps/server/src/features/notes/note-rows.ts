import {
  noteFrame,
  placeOfNote,
  type DrawOver,
  type Note,
  type NoteCount,
  type Reply,
  type ShotContent,
} from '@pegbar/model';
import { inChunks, type Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/http/problem.ts';
import { announceNoteChange } from '../live/announce.ts';
import type { ShotRow } from '../shots/shot-rows.ts';

export type NoteRow = Tables['notes'];
type ReplyRow = Tables['noteReplies'];

export function findNote(db: Queries, id: string): Promise<NoteRow | undefined> {
  return db.selectFrom('notes').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function requireNote(db: Queries, id: string): Promise<NoteRow> {
  const row = await findNote(db, id);
  if (!row) throw notFound('note');
  return row;
}

function shownWriting(row: (NoteRow | ReplyRow) & { displayName: string | null }): Reply {
  const { id, authorId, importedAuthor, displayName, text, createdAt } = row;
  return { id, author: { userId: authorId, name: displayName ?? importedAuthor }, text, createdAt };
}

/** A shot's notes, or one of them, as the API shows them: in the order of their arrival, and where they are now. */
export async function shownNotes(
  db: Queries,
  shotId: string,
  content: ShotContent,
  onlyId?: string,
): Promise<Note[]> {
  const chosen = db
    .selectFrom('notes')
    .where('notes.shotId', '=', shotId)
    .$if(onlyId !== undefined, (all) => all.where('notes.id', '=', onlyId!));
  const rows = await chosen
    .leftJoin('users', 'users.id', 'notes.authorId')
    .selectAll('notes')
    .select('users.displayName')
    .orderBy('notes.number')
    .execute();
  const replyRows = await chosen
    .innerJoin('noteReplies as reply', 'reply.noteId', 'notes.id')
    .leftJoin('users', 'users.id', 'reply.authorId')
    .selectAll('reply')
    .select('users.displayName')
    .orderBy('notes.number')
    .orderBy('reply.number')
    .execute();
  const replies = new Map(rows.map(({ id }) => [id, [] as Reply[]]));
  for (const reply of replyRows) replies.get(reply.noteId)!.push(shownWriting(reply));
  return rows.map((row) => {
    const { drawingId, intoHold, repeat, versionId } = row;
    const { frame, sequence } = placeOfNote(row, content);
    return {
      ...shownWriting(row),
      shotId,
      sequenceId: sequence?.id ?? row.sequenceId,
      drawingId,
      intoHold,
      repeat,
      frame,
      drawOver: row.drawOver === null ? null : (JSON.parse(row.drawOver) as DrawOver),
      versionId,
      resolved: row.resolvedAt !== null,
      replies: replies.get(row.id)!,
    };
  });
}

export async function noteCounts(db: Queries, filmId: string): Promise<NoteCount[]> {
  const rows = await db
    .selectFrom('notes')
    .innerJoin('shots', 'shots.id', 'notes.shotId')
    .select(({ fn }) => ['shotId', fn.countAll().as('count')])
    .where('filmId', '=', filmId)
    .where('resolvedAt', 'is', null)
    .groupBy('shotId')
    .orderBy('shotId')
    .execute();
  return rows.map(({ shotId, count }) => ({ shotId, unresolved: Number(count) }));
}

/** Notes on drawings that are being deleted stay on the frames where they last were. */
export async function leaveNotesInPlace(
  db: Queries,
  shot: ShotRow,
  before: ShotContent,
  drawingIds: readonly string[],
): Promise<void> {
  for (const ids of inChunks(drawingIds)) {
    const notes = await db
      .selectFrom('notes')
      .select(['id', 'sequenceId', 'drawingId', 'intoHold', 'repeat', 'frame'])
      .where('shotId', '=', shot.id)
      .where('drawingId', 'in', ids)
      .execute();
    const moved = notes.filter((note) => noteFrame(note, before) !== note.frame);
    for (const note of moved) {
      await db
        .updateTable('notes')
        .set({ frame: noteFrame(note, before) })
        .where('id', '=', note.id)
        .execute();
    }
    if (moved.length > 0) announceNoteChange(db, shot, null);
  }
}

/** Thinning leaves these. */
export async function notedVersionIds(db: Queries, shotId: string): Promise<Set<string | null>> {
  const rows = await db
    .selectFrom('notes')
    .select('versionId')
    .distinct()
    .where('shotId', '=', shotId)
    .execute();
  return new Set(rows.map(({ versionId }) => versionId));
}
