import { emailSchema, PROVIDER_NAMES } from '@pegbar/model';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Clock } from '../../platform/clock.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { ProviderFacts } from './providers.ts';

const KEYS_TIMEOUT_MS = 4_000;

const claimsSchema = z.object({
  sub: z.string().min(1).max(255),
  // One string. A token that is also meant for others is not ours alone.
  aud: z.string(),
  exp: z.number(),
  nonce: z.string(),
  email: emailSchema.optional().catch(undefined),
  email_verified: z.unknown().optional(),
  hd: z.unknown().optional(),
  name: z.string().optional().catch(undefined),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

export function notConfirmed({ id }: ProviderFacts): HttpProblem {
  return new HttpProblem(
    401,
    `That sign-in with ${PROVIDER_NAMES[id]} is not valid, or took too long. Try again.`,
  );
}

/** Gives a function that checks a token's signature, issuer, audience, expiry and nonce. */
export function identityTokenReader(provider: ProviderFacts, clock: Clock) {
  const keys = createRemoteJWKSet(new URL(provider.keysUrl), { timeoutDuration: KEYS_TIMEOUT_MS });

  const keyFor: JWTVerifyGetKey = (header, token) =>
    keys(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys)
        throw error;
      const problem = new HttpProblem(
        502,
        `The server cannot reach ${PROVIDER_NAMES[provider.id]}. Try again, or use your email address.`,
      );
      throw Object.assign(problem, { cause: error });
    });

  return async (idToken: string, nonce: string): Promise<IdentityClaims> => {
    const verified = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: provider.issuers,
      audience: provider.audiences,
      currentDate: new Date(clock()),
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? notConfirmed(provider) : error;
    });
    const claims = claimsSchema.safeParse(verified.payload).data;
    if (claims?.nonce !== nonce) throw notConfirmed(provider);
    return claims;
  };
}
