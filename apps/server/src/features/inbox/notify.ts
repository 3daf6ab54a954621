import type { InboxEntry } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { publishAfterCommit } from '../../platform/database/after-commit.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Edit, ShotRow } from '../shots/shot-rows.ts';

/** A review brings a run of notes and a verdict, which should share one mail. */
const MAIL_AFTER_MS = 10 * MINUTE_MS;
const KEPT_MS = 180 * DAY_MS;
const EXCERPT_CHARACTERS = 160;

export const inboxTopic = (userId: string) => `inbox:${userId}`;

export function announceInboxChange(db: Queries, userIds: readonly string[]): void {
  for (const userId of new Set(userIds)) publishAfterCommit(db, inboxTopic(userId), '');
}

interface Notice extends Pick<InboxEntry, 'kind'> {
  /** Whoever made the edit is left out, and so is anyone who is not in the film. */
  readonly to: readonly string[];
  readonly frame?: number;
  readonly noteId?: string | undefined;
  readonly text?: string;
}

function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  if (characters.length <= EXCERPT_CHARACTERS) return characters.join('');
  return `${characters.slice(0, EXCERPT_CHARACTERS).join('').trimEnd()}…`;
}

/** Puts an entry in each person's inbox. Call it inside `database.write`. */
export async function notify(
  db: Queries,
  shot: Pick<ShotRow, 'id' | 'filmId' | 'stage'>,
  { kind, to, frame = 1, noteId, text = '' }: Notice,
  edit: Edit,
): Promise<void> {
  if (to.length === 0) return;
  const members = await db.selectFrom('members').select('userId').where('filmId', '=', shot.filmId).execute();
  const userIds = members.map(({ userId }) => userId).filter((id) => id !== edit.userId && to.includes(id));
  if (userIds.length === 0) return;
  await db
    .deleteFrom('inboxEntries')
    .where('userId', 'in', userIds)
    .where('createdAt', '<', timestamp(Date.parse(edit.at) - KEPT_MS))
    .execute();
  const entry = {
    shotId: shot.id,
    stage: shot.stage,
    kind,
    actorId: edit.userId,
    noteId: noteId ?? null,
    frame,
    excerpt: excerptOf(text),
    createdAt: edit.at,
    readAt: null,
    mailAt: timestamp(Date.parse(edit.at) + MAIL_AFTER_MS),
  };
  await db
    .insertInto('inboxEntries')
    .values(userIds.map((userId) => ({ ...entry, id: randomUUID(), userId })))
    .execute();
  announceInboxChange(db, userIds);
}

function entriesAbout(db: Queries, shotId: string) {
  return db.deleteFrom('inboxEntries').where('shotId', '=', shotId).returning('userId');
}

/** Takes back the unread entries that no longer hold, such as a request for a review that has been given. */
export async function withdrawUnread(
  db: Queries,
  shotId: string,
  kinds: readonly InboxEntry['kind'][],
): Promise<void> {
  const gone = await entriesAbout(db, shotId)
    .where('kind', 'in', kinds)
    .where('readAt', 'is', null)
    .execute();
  announceInboxChange(
    db,
    gone.map(({ userId }) => userId),
  );
}

/** For a member who leaves: the entries quote a film that they may no longer see. */
export async function clearInboxOfFilm(db: Queries, filmId: string, userId: string): Promise<void> {
  await db
    .deleteFrom('inboxEntries')
    .where('userId', '=', userId)
    .where('shotId', 'in', db.selectFrom('shots').select('id').where('filmId', '=', filmId))
    .execute();
  announceInboxChange(db, [userId]);
}
