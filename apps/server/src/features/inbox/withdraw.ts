import type { InboxEntry } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { announceInboxChange, excerptOf } from './notify.ts';

// An entry goes, or is put right, with what it tells of. Otherwise it would still be mailed.

const entries = (db: Queries) => db.deleteFrom('inboxEntries').returning('userId');

const entriesOfFilm = (db: Queries, filmId: string) =>
  entries(db).where('shotId', 'in', db.selectFrom('shots').select('id').where('filmId', '=', filmId));

const entriesOfNote = (db: Queries, { id, shotId }: NoteOfShot) =>
  entries(db).where('shotId', '=', shotId).where('noteId', '=', id);

const changeOfNote = (db: Queries, { id, shotId }: NoteOfShot) =>
  db.updateTable('inboxEntries').where('shotId', '=', shotId).where('noteId', '=', id).returning('userId');

interface NoteOfShot {
  readonly id: string;
  readonly shotId: string;
}

async function applyAndAnnounce(
  db: Queries,
  change: { execute(): Promise<{ userId: string }[]> },
): Promise<void> {
  announceInboxChange(
    db,
    (await change.execute()).map(({ userId }) => userId),
  );
}

/** For those that no longer hold, such as a request for a review that has been given. */
export function withdrawUnread(db: Queries, shotId: string, kinds: readonly InboxEntry['kind'][]) {
  const unread = entries(db).where('shotId', '=', shotId).where('readAt', 'is', null);
  return applyAndAnnounce(db, unread.where('kind', 'in', kinds));
}

export function withdrawShot(db: Queries, shotId: string) {
  return applyAndAnnounce(db, entries(db).where('shotId', '=', shotId));
}

/** From every inbox, or from that of a member who leaves. */
export function withdrawFilm(db: Queries, filmId: string, userId?: string) {
  const all = entriesOfFilm(db, filmId);
  return applyAndAnnounce(db, userId === undefined ? all : all.where('userId', '=', userId));
}

export async function withdrawNote(db: Queries, note: NoteOfShot): Promise<void> {
  // A retake still holds without the note that it opened at.
  await applyAndAnnounce(
    db,
    changeOfNote(db, note).where('kind', '=', 'retake').set({ noteId: null, excerpt: '' }),
  );
  await applyAndAnnounce(db, entriesOfNote(db, note));
}

/** A reply's entries are those that were made with it, and quote it. */
export function withdrawReply(db: Queries, note: NoteOfShot, reply: { createdAt: string; text: string }) {
  const madeWithIt = entriesOfNote(db, note).where('createdAt', '=', reply.createdAt);
  return applyAndAnnounce(db, madeWithIt.where('excerpt', '=', excerptOf(reply.text)));
}

export function requoteNote(db: Queries, note: NoteOfShot & { text: string }, newText: string) {
  const quoting = changeOfNote(db, note).where('excerpt', '=', excerptOf(note.text));
  return applyAndAnnounce(db, quoting.set({ excerpt: excerptOf(newText) }));
}
