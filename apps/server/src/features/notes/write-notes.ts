import {
  anchorAt,
  findSequence,
  LIMITS,
  noteFrame,
  type DrawOver,
  type NoteAnchor,
  type NoteInput,
  type NotePatch,
  type ShotContent,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem, HttpProblem, notFound } from '../../platform/http/problem.ts';
import { requoteNote, withdrawNote, withdrawReply } from '../inbox/withdraw.ts';
import { announceNoteChange } from '../live/announce.ts';
import { missingAmong } from '../media/file-rows.ts';
import { addFileReferences, dropFileReferences } from '../media/references.ts';
import type { Edit, ShotRow } from '../shots/shot-rows.ts';
import { roleIn } from '../team/members.ts';
import { findNote, type NoteRow } from './note-rows.ts';
import { notifyPeople } from './notify-people.ts';
import { versionSeen } from './version-seen.ts';

// Notes are no part of a shot's content: they take no lock, and do not raise its revision.

export interface NotedShot {
  readonly shot: ShotRow;
  readonly content: ShotContent;
}

const idInUse = () => fieldProblem(422, 'id', 'That id is already in use.');

async function refuseDeleted(db: Queries, shotId: string, id: string): Promise<void> {
  const deleted = db
    .selectFrom('deletedNotes')
    .select('id')
    .where('shotId', '=', shotId)
    .where('id', '=', id);
  if (await deleted.executeTakeFirst())
    throw new HttpProblem(410, 'That was sent before, and has been deleted.');
}

function anchorOf(input: NoteInput, content: ShotContent): NoteAnchor {
  const { frame, sequenceId = null, drawingId, intoHold = 0, repeat = 0 } = input;
  // A device's drawing may be gone by now, or not have arrived yet.
  if (drawingId !== undefined) return { sequenceId, drawingId, intoHold, repeat, frame };
  if (sequenceId && !findSequence(content, sequenceId))
    throw fieldProblem(422, 'sequenceId', 'The shot has no such sequence.');
  return anchorAt(content, frame, sequenceId);
}

async function requireFile(db: Queries, filmId: string, { key }: DrawOver): Promise<void> {
  if (!key.startsWith(`films/${filmId}/`))
    throw fieldProblem(400, 'drawOver.key', 'A note can only show a file of its own film.');
  const missingFiles = await missingAmong(db, [key]);
  if (missingFiles.length > 0)
    throw new HttpProblem(409, 'Upload the draw-over, then send the note again.', { missingFiles });
}

/** Gives its id, and whether it is new. */
export async function addNote(db: Queries, { shot, content }: NotedShot, input: NoteInput, edit: Edit) {
  const { id = randomUUID(), text = '', drawOver } = input;
  const earlier = await findNote(db, id);
  if (earlier && (earlier.shotId !== shot.id || earlier.authorId !== edit.userId)) throw idInUse();
  if (earlier) return { id, isNew: false };
  await refuseDeleted(db, shot.id, id);

  const { count, last } = await db
    .selectFrom('notes')
    .select(({ fn }) => [fn.countAll().as('count'), fn.max('number').as('last')])
    .where('shotId', '=', shot.id)
    .executeTakeFirstOrThrow();
  if (Number(count) >= LIMITS.notesInShot)
    throw new HttpProblem(422, `A shot can have ${LIMITS.notesInShot} notes. Delete some that are resolved.`);
  const anchor = anchorOf(input, content);
  if (drawOver) {
    await requireFile(db, shot.filmId, drawOver);
    await addFileReferences(db, { scopeId: shot.id, holderId: id }, [drawOver.key]);
  }
  const seenAt = timestamp(Date.parse(input.shotUpdatedAt ?? shot.updatedAt));
  await db
    .insertInto('notes')
    .values({
      ...anchor,
      id,
      shotId: shot.id,
      number: (last ?? 0) + 1,
      authorId: edit.userId,
      text,
      createdAt: edit.at,
      drawOver: drawOver ? JSON.stringify(drawOver) : null,
      versionId: await versionSeen(db, shot, seenAt, edit.at),
    })
    .execute();
  await notifyPeople(db, shot, { noteId: id, frame: noteFrame(anchor, content), text }, edit);
  announceNoteChange(db, shot, id);
  return { id, isNew: true };
}

export async function updateNote(
  db: Queries,
  { shot, content }: NotedShot,
  note: NoteRow,
  { text = note.text, resolved = note.resolvedAt !== null }: NotePatch,
  edit: Edit,
): Promise<void> {
  if (text !== note.text) {
    if (note.authorId !== edit.userId) throw new HttpProblem(403, "Only a note's author can reword it.");
    if (!text && !note.drawOver) throw fieldProblem(400, 'text', 'A note needs text or a draw-over.');
    await requoteNote(db, note, text);
    const said = { noteId: note.id, frame: noteFrame(note, content), text, earlierText: note.text };
    await notifyPeople(db, shot, said, edit);
  }
  const resolvedAt = resolved ? (note.resolvedAt ?? edit.at) : null;
  await db.updateTable('notes').set({ text, resolvedAt }).where('id', '=', note.id).execute();
  announceNoteChange(db, shot, note.id);
}

/** Says whether it is new. */
export async function addReply(
  db: Queries,
  { shot, content }: NotedShot,
  note: NoteRow,
  { id = randomUUID(), text }: { id?: string | undefined; text: string },
  edit: Edit,
): Promise<boolean> {
  const earlier = await db.selectFrom('noteReplies').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier && (earlier.noteId !== note.id || earlier.authorId !== edit.userId)) throw idInUse();
  if (earlier) return false;
  await refuseDeleted(db, shot.id, id);

  const replies = await db
    .selectFrom('noteReplies')
    .select(['number', 'authorId'])
    .where('noteId', '=', note.id)
    .orderBy('number')
    .execute();
  if (replies.length >= LIMITS.repliesToNote)
    throw new HttpProblem(422, `A note can have ${LIMITS.repliesToNote} replies. Start a new note.`);
  const number = (replies.at(-1)?.number ?? 0) + 1;
  await db
    .insertInto('noteReplies')
    .values({ id, noteId: note.id, number, authorId: edit.userId, text, createdAt: edit.at })
    .execute();
  const thread = [note, ...replies].flatMap(({ authorId }) => authorId ?? []);
  await notifyPeople(db, shot, { noteId: note.id, frame: noteFrame(note, content), text, thread }, edit);
  announceNoteChange(db, shot, note.id);
  return true;
}

async function recordDeletion(
  db: Queries,
  shot: ShotRow,
  { id, authorId }: Pick<NoteRow, 'id' | 'authorId'>,
  { userId }: Edit,
): Promise<void> {
  if (authorId !== userId && (await roleIn(db, shot.filmId, userId)) !== 'admin')
    throw new HttpProblem(403, "Only its author and the film's admins can delete that.");
  await db
    .insertInto('deletedNotes')
    .values({ shotId: shot.id, id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteNote(db: Queries, shot: ShotRow, note: NoteRow, edit: Edit): Promise<void> {
  await recordDeletion(db, shot, note, edit);
  await db.deleteFrom('notes').where('id', '=', note.id).execute();
  await withdrawNote(db, note);
  await dropFileReferences(db, { scopeId: shot.id, holderId: note.id }, edit.at);
  announceNoteChange(db, shot, note.id);
}

export async function deleteReply(
  db: Queries,
  shot: ShotRow,
  { noteId, replyId }: { noteId: string; replyId: string },
  edit: Edit,
): Promise<void> {
  const reply = await db
    .deleteFrom('noteReplies')
    .where('id', '=', replyId)
    .where('noteId', '=', noteId)
    .returning(['id', 'authorId', 'createdAt', 'text'])
    .executeTakeFirst();
  if (!reply) throw notFound('reply');
  await recordDeletion(db, shot, reply, edit);
  await withdrawReply(db, { id: noteId, shotId: shot.id }, reply);
  announceNoteChange(db, shot, noteId);
}
