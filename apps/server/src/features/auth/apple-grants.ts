import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { MINUTE_MS } from '../../platform/clock.ts';
import type { Services } from '../../services.ts';
import type { IdentityClaims } from './identity-tokens.ts';
import { APPLE, returnUrl } from './providers.ts';

// Apple requires that deleting an account revokes its token, so each sign-in keeps one.

export const REVOKE_APPLE_GRANTS = 'revoke Apple grants';
const TIMEOUT_MS = 4_000;

type Needs = Pick<Services, 'database' | 'settings' | 'clock' | 'publicUrl'>;

const grantSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

async function postToApple(
  { settings, clock }: Needs,
  path: string,
  clientId: string,
  fields: Record<string, string>,
) {
  const { apple, standIn } = settings.signIn;
  if (!apple) throw new Error('Signing in with Apple is switched off, so its tokens cannot be revoked.');
  const clientSecret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(clientId)
    .setAudience(APPLE)
    .setIssuedAt(new Date(clock()))
    .setExpirationTime(new Date(clock() + 5 * MINUTE_MS))
    .sign(apple.key);
  const response = await fetch((standIn ?? APPLE) + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: clientSecret, ...fields }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (response.ok) return text;
  const reason = /"error" *: *"(\w+)"/.exec(text)?.[1] ?? response.status;
  throw new Error(`Apple refused ${path}: ${reason}.`);
}

export async function keepAppleGrant(
  needs: Needs,
  userId: string,
  { sub, aud }: IdentityClaims,
  code: string,
) {
  const cameByBrowser = aud === needs.settings.signIn.apple?.servicesId;
  const answer = await postToApple(needs, '/auth/token', aud, {
    grant_type: 'authorization_code',
    code,
    ...(cameByBrowser && { redirect_uri: returnUrl(needs.publicUrl(), 'apple') }),
  });
  const grant = grantSchema.parse(JSON.parse(answer));
  if (decodeJwt(grant.id_token).sub !== sub) throw new Error("Apple's code was for another person.");
  const kept = { refreshToken: grant.refresh_token, userId };
  await needs.database.write((db) =>
    db
      .insertInto('appleGrants')
      .values({ subject: sub, clientId: aud, ...kept })
      .onConflict((conflict) => conflict.columns(['subject', 'clientId']).doUpdateSet(kept))
      .execute(),
  );
}

/** Those of deleted accounts. Each stays until Apple has confirmed it. */
export async function revokeAppleGrants(needs: Needs): Promise<void> {
  const grants = await needs.database.read((db) =>
    db.selectFrom('appleGrants').selectAll().where('userId', 'is', null).execute(),
  );
  const outcomes = await Promise.allSettled(
    grants.map(async ({ clientId, refreshToken }) => {
      await postToApple(needs, '/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
      await needs.database.write((db) =>
        db
          .deleteFrom('appleGrants')
          .where('userId', 'is', null)
          .where('refreshToken', '=', refreshToken)
          .execute(),
      );
    }),
  );
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
