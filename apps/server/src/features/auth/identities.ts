import { nameSchema, type ProviderProof, type User } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { nameFrom } from '../account/users.ts';
import { hashOfLink } from '../team/admission.ts';
import type { IdentityClaims } from './identity-tokens.ts';
import type { ProviderFacts } from './providers.ts';
import { enter, type SignUpParts } from './sign-up.ts';

/** A person is known by provider and subject. Their address counts only the first time, and only if vouched for. */
export async function accountOfIdentity(
  db: Queries,
  parts: SignUpParts,
  provider: ProviderFacts,
  claims: IdentityClaims,
  { name, invitation }: ProviderProof,
): Promise<User> {
  const known = await db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .selectAll('users')
    .where('provider', '=', provider.id)
    .where('subject', '=', claims.sub)
    .executeTakeFirst();
  if (known) return known;

  const email = provider.vouchesFor(claims) ? claims.email : undefined;
  const displayName =
    nameSchema.safeParse(claims.name ?? name).data ?? (claims.email ? nameFrom(claims.email) : 'Artist');
  const invitationHash = invitation ? hashOfLink(invitation) : null;
  const user = await enter(db, parts, { email, invitationHash }, displayName);
  await db
    .insertInto('identities')
    .values({ provider: provider.id, subject: claims.sub, userId: user.id })
    .execute();
  return user;
}
