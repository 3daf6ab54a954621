import { INBOX_ENTRIES_SHOWN, type Inbox, type InboxRead, type InboxSettings } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { announceInboxChange } from './notify.ts';

/** Newest first, with today's names. */
export function entriesOf(db: Queries, userId: string) {
  return db
    .selectFrom('inboxEntries as entry')
    .innerJoin('shots', 'shots.id', 'entry.shotId')
    .innerJoin('films', 'films.id', 'shots.filmId')
    .leftJoin('users', 'users.id', 'entry.actorId')
    .select([
      'entry.id',
      'entry.kind',
      'shots.filmId',
      'films.title as filmTitle',
      'entry.shotId',
      'shots.name as shotName',
      'entry.stage',
      'entry.actorId',
      'users.displayName as actorName',
      'entry.noteId',
      'entry.frame',
      'entry.excerpt',
      'entry.createdAt',
      'entry.readAt',
    ])
    .where('entry.userId', '=', userId)
    .orderBy('entry.createdAt', 'desc')
    .orderBy('entry.id');
}

export async function inboxOf(db: Queries, userId: string): Promise<Inbox> {
  const { unread } = await db
    .selectFrom('inboxEntries')
    .select(db.fn.countAll().as('unread'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return {
    unread: Number(unread),
    entries: await entriesOf(db, userId).limit(INBOX_ENTRIES_SHOWN).execute(),
  };
}

/** What has been read is not mailed. */
export async function markRead(db: Queries, userId: string, which: InboxRead, at: string): Promise<void> {
  await db
    .updateTable('inboxEntries')
    .set({ readAt: at, mailAt: null })
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where((is) =>
      'ids' in which
        ? is('id', 'in', which.ids)
        : is('createdAt', '<=', new Date(which.through).toISOString()),
    )
    .execute();
  announceInboxChange(db, [userId]);
}

export async function inboxSettingsOf(db: Queries, userId: string): Promise<InboxSettings> {
  const optOut = db.selectFrom('inboxMailOptOuts').select('userId').where('userId', '=', userId);
  return { email: (await optOut.executeTakeFirst()) === undefined };
}

export async function setInboxSettings(db: Queries, userId: string, { email }: InboxSettings): Promise<void> {
  await db.deleteFrom('inboxMailOptOuts').where('userId', '=', userId).execute();
  if (!email) await db.insertInto('inboxMailOptOuts').values({ userId }).execute();
}
