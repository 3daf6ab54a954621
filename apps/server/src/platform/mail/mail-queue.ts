import { randomUUID } from 'node:crypto';
import { timestamp } from '../clock.ts';
import type { Queries } from '../database/database.ts';
import type { Mail } from './mailer.ts';

export interface QueuedMail {
  readonly id: string;
  readonly recipient: string;
  readonly sealed: string;
  readonly queuedAt: string;
}

/** Forgets the mails on these topics that have not left yet. */
export async function withdrawMail(db: Queries, topics: readonly string[]): Promise<void> {
  if (topics.length > 0) await db.deleteFrom('queuedMails').where('topic', 'in', topics).execute();
}

export async function queueMail(db: Queries, mail: Mail, sealed: string, nowMs: number): Promise<void> {
  const { to: recipient, topic = null, expiresAt } = mail;
  const now = timestamp(nowMs);
  if (topic !== null) await withdrawMail(db, [topic]);
  await db
    .insertInto('queuedMails')
    .values({ id: randomUUID(), recipient, topic, sealed, queuedAt: now, nextTryAt: now, expiresAt })
    .execute();
}

/** A topic whose mail has left has no entry. */
export async function unsentMail(db: Queries, topics: readonly string[]) {
  const rows =
    topics.length > 0
      ? await db
          .selectFrom('queuedMails')
          .select(['topic', 'nextTryAt'])
          .where('topic', 'in', topics)
          .execute()
      : [];
  return new Map(rows.map(({ topic, nextTryAt }) => [topic, nextTryAt ? 'waiting' : 'refused'] as const));
}

/** The most urgent of the mails whose time has come: a sign-in code goes before any invitation. */
export function nextDueMail(
  db: Queries,
  nowMs: number,
  exceptTo: readonly string[],
): Promise<QueuedMail | undefined> {
  return db
    .selectFrom('queuedMails')
    .select(['id', 'recipient', 'sealed', 'queuedAt'])
    .where('nextTryAt', '<=', timestamp(nowMs))
    .where('expiresAt', '>', timestamp(nowMs))
    .$if(exceptTo.length > 0, (query) => query.where('recipient', 'not in', exceptTo))
    .orderBy('expiresAt')
    .limit(1)
    .$narrowType<{ sealed: string }>()
    .executeTakeFirst();
}

export async function postponeMail(db: Queries, id: string, untilMs: number): Promise<void> {
  await db
    .updateTable('queuedMails')
    .set({ nextTryAt: timestamp(untilMs) })
    .where('id', '=', id)
    .execute();
}

export async function markMailRefused(db: Queries, id: string): Promise<void> {
  await db.updateTable('queuedMails').set({ sealed: null, nextTryAt: null }).where('id', '=', id).execute();
}

export async function forgetMail(db: Queries, id: string): Promise<void> {
  await db.deleteFrom('queuedMails').where('id', '=', id).execute();
}

export async function forgetExpiredMail(db: Queries, nowMs: number): Promise<void> {
  await db.deleteFrom('queuedMails').where('expiresAt', '<=', timestamp(nowMs)).execute();
}
