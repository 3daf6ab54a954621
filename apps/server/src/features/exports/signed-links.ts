import type { SignedLink, User } from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { signedInUser } from '../auth/session-tokens.ts';
import { bearerOf } from '../access/guard.ts';

// A download cannot send a header. Its link stands for one sign-in at one path, and the route checks the rest.

const LINK_MS = 10 * MINUTE_MS;
const ALGORITHM = 'HS256';
const audienceOf = (path: string) => `pegbar:link:${path}`;

type Needs = Pick<Services, 'database' | 'installation' | 'tokens' | 'clock'>;

export const linkQuerySchema = z.object({ token: z.string() });

/** For the caller of `request`. */
export async function signLink(
  { installation, tokens, clock }: Needs,
  request: FastifyRequest,
  path: string,
): Promise<SignedLink> {
  const expiresAt = timestamp(clock() + LINK_MS);
  const token = await new SignJWT({ sid: await tokens.sessionIdIn(bearerOf(request)) })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(audienceOf(path))
    .setExpirationTime(new Date(expiresAt))
    .sign(Buffer.from(installation.secret));
  return { path: `${path}?token=${token}`, expiresAt };
}

export async function userOfLink(
  { database, installation, clock }: Needs,
  path: string,
  token: string,
): Promise<User> {
  const rules = { algorithms: [ALGORITHM], audience: audienceOf(path), currentDate: new Date(clock()) };
  const sessionId = await jwtVerify<{ sid?: string }>(token, Buffer.from(installation.secret), rules).then(
    ({ payload }) => payload.sid,
    (error: unknown) => (error instanceof errors.JOSEError ? undefined : Promise.reject(error)),
  );
  const user = sessionId && (await database.read((db) => signedInUser(db, sessionId)));
  if (!user) throw new HttpProblem(403, 'This link is no longer valid. Start the download again in Pegbar.');
  return user;
}
