import { INBOX_ENTRIES_SHOWN, type InboxEntry } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { publishAfterCommit } from '../../platform/database/after-commit.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Edit, ShotRow } from '../shots/shot-rows.ts';

/** A review brings a run of notes and a verdict, which should share one mail. */
const MAIL_AFTER_MS = 10 * MINUTE_MS;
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

export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/[\s\p{Cc}]+/gu, ' ').trim());
  if (characters.length <= EXCERPT_CHARACTERS) return characters.join('');
  return `${characters.slice(0, EXCERPT_CHARACTERS).join('').trimEnd()}…`;
}

/** An inbox keeps no more than it shows, so the count of unread entries is always of ones that can be read. */
async function dropOldest(db: Queries, userId: string): Promise<void> {
  const newest = db
    .selectFrom('inboxEntries')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .limit(INBOX_ENTRIES_SHOWN);
  await db.deleteFrom('inboxEntries').where('userId', '=', userId).where('id', 'not in', newest).execute();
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
  for (const userId of userIds) await dropOldest(db, userId);
  announceInboxChange(db, userIds);
}
