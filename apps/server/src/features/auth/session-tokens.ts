import { errors, jwtVerify, SignJWT } from 'jose';
import { DAY_MS, type Clock } from '../../platform/clock.ts';

const SESSION_MS = 90 * DAY_MS;
const ALGORITHM = 'HS256';
/** Keeps anything else that the same secret signs from passing as a session. */
const AUDIENCE = 'pegbar:session';

export interface SessionTokens {
  issue(userId: string): Promise<string>;
  /** Nothing for a token that is malformed, forged or expired. */
  userIdIn(token: string): Promise<string | undefined>;
}

export async function createSessionTokens(secret: string, clock: Clock): Promise<SessionTokens> {
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), hmac, false, ['sign', 'verify']);
  return {
    issue: (userId) =>
      new SignJWT()
        .setProtectedHeader({ alg: ALGORITHM, typ: 'JWT' })
        .setSubject(userId)
        .setAudience(AUDIENCE)
        .setIssuedAt(new Date(clock()))
        .setExpirationTime(new Date(clock() + SESSION_MS))
        .sign(key),

    async userIdIn(token) {
      try {
        const rules = { algorithms: [ALGORITHM], audience: AUDIENCE, currentDate: new Date(clock()) };
        return (await jwtVerify(token, key, rules)).payload.sub;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
