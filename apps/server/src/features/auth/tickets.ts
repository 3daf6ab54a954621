import { createHash, randomBytes } from 'node:crypto';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { AccountTables } from '../../platform/database/tables/accounts.ts';

// A ticket is a random secret that works once, for a while. Only its hash is stored.

type Purpose = AccountTables['tickets']['purpose'];

export const sha256 = (text: string) => createHash('sha256').update(text).digest('hex');

export async function issueTicket(db: Queries, purpose: Purpose, nowMs: number, lifeMs: number) {
  const secret = randomBytes(32).toString('base64url');
  await db.deleteFrom('tickets').where('expiresAt', '<=', timestamp(nowMs)).execute();
  await db
    .insertInto('tickets')
    .values({ hash: sha256(secret), purpose, expiresAt: timestamp(nowMs + lifeMs) })
    .execute();
  return secret;
}

export async function isTicket(db: Queries, purpose: Purpose, hash: string, nowMs: number) {
  const ticket = await db.selectFrom('tickets').selectAll().where('hash', '=', hash).executeTakeFirst();
  return ticket?.purpose === purpose && ticket.expiresAt > timestamp(nowMs);
}

export async function spendTicket(db: Queries, purpose: Purpose, secret: string, nowMs: number) {
  const spent = await db
    .deleteFrom('tickets')
    .where('hash', '=', sha256(secret))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', timestamp(nowMs))
    .executeTakeFirstOrThrow();
  return spent.numDeletedRows > 0;
}
