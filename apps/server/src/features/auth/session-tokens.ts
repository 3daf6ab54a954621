import type { User } from '@pegbar/model';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { randomUUID } from 'node:crypto';
import { DAY_MS, timestamp, type Clock } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Storage } from '../../platform/storage.ts';

export const SIGN_IN_ENDED = 'Your sign-in is no longer valid. Sign in again.';
const TOKEN_MS = 90 * DAY_MS;
const ALGORITHM = 'HS256';
/** Keeps anything else that the same secret signs from passing as a session. */
const AUDIENCE = 'pegbar:session';
const REMEMBERED_TOKENS = 10_000;

/** A token names a session, and is good until it expires or the session's row is deleted. */
export interface SessionTokens {
  /** Starts a session. */
  issue(userId: string): Promise<string>;
  /** A later token for the same session. Earlier ones stay good, since other tabs and sockets hold them. */
  renew(sessionId: string): Promise<string>;
  /** Nothing for a token that is malformed, forged or expired. */
  sessionIdIn(token: string): Promise<string | undefined>;
}

export function signedInUser(db: Queries, sessionId: string): Promise<User | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}

export async function createSessionTokens(
  { database, installation }: Pick<Storage, 'database' | 'installation'>,
  clock: Clock,
): Promise<SessionTokens> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const secret = Buffer.from(installation.secret);
  const key = await crypto.subtle.importKey('raw', secret, hmac, false, ['sign', 'verify']);
  const nextExpiry = () => timestamp(clock() + TOKEN_MS);
  /** Only a signature is remembered. Whether the session lasts is asked of the database each time. */
  const verified = new LRUCache<string, { sid?: string; exp?: number }>({ max: REMEMBERED_TOKENS });

  const tokenFor = (session: { id: string; userId: string; expiresAt: string }) =>
    new SignJWT({ sid: session.id })
      .setProtectedHeader({ alg: ALGORITHM, typ: 'JWT' })
      .setSubject(session.userId)
      .setAudience(AUDIENCE)
      .setIssuedAt(new Date(clock()))
      .setExpirationTime(new Date(session.expiresAt))
      .sign(key);

  return {
    async issue(userId) {
      const session = { id: randomUUID(), userId, expiresAt: nextExpiry() };
      await database.write(async (db) => {
        await db.deleteFrom('sessions').where('expiresAt', '<=', timestamp(clock())).execute();
        await db.insertInto('sessions').values(session).execute();
      });
      return tokenFor(session);
    },

    async renew(sessionId) {
      const session = await database.write((db) =>
        db
          .updateTable('sessions')
          .set({ expiresAt: nextExpiry() })
          .where('id', '=', sessionId)
          .returningAll()
          .executeTakeFirst(),
      );
      if (!session) throw new HttpProblem(401, SIGN_IN_ENDED);
      return tokenFor(session);
    },

    async sessionIdIn(token) {
      const known = verified.get(token);
      if (known && clock() < 1000 * (known.exp ?? 0)) return known.sid;
      try {
        const rules = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: new Date(clock()) };
        const { payload } = await jwtVerify<{ sid?: string }>(token, key, rules);
        verified.set(token, payload);
        return payload.sid;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
