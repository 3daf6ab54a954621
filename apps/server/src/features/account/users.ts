import { LIMITS, type User } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import type { Queries } from '../../platform/database/database.ts';

/** "mary.blair+work@example.com" gives "Mary Blair". */
export function nameFrom(email: string): string {
  const words = email.split(/[+@]/)[0]!.match(/[a-z0-9']+/g) ?? [];
  const name = words.map((word) => word[0]!.toUpperCase() + word.slice(1)).join(' ') || email;
  return name.slice(0, LIMITS.nameCharacters).trimEnd();
}

export function userWithEmail(db: Queries, email: string): Promise<User | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The account of an address as `emailSchema` gives it, created if there is none. */
export async function accountFor(
  db: Queries,
  email: string,
  now: string,
  displayName = nameFrom(email),
): Promise<User> {
  await db
    .insertInto('users')
    .values({ id: randomUUID(), email, displayName, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .execute();
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirstOrThrow();
}

export function renameUser(db: Queries, id: string, displayName: string): Promise<User> {
  return db
    .updateTable('users')
    .set({ displayName })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
