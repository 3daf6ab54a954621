import type { User } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { DAY_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { accountFor, userWithEmail } from '../account/users.ts';
import { invitationAdmits, noteAdmission } from '../team/admission.ts';
import { issueTicket, isTicket } from './tickets.ts';

export const NEEDS_INVITATION =
  'New accounts on this Pegbar server need an invitation. Ask an admin of your film for one, and open its link.';

export type SignUpParts = Pick<Services, 'settings' | 'mailer' | 'clock'>;

interface Applicant {
  /** Only an address that is proven, or is about to be. */
  readonly email: string | undefined;
  /** Of the token in the link that they came by. */
  readonly invitationHash: string | null;
}

/** With console mail alone, every code passes through the operator's hands, which is check enough. */
export function isSignUpOpen({ settings: { signIn }, mailer }: SignUpParts): boolean {
  const hasProvider = signIn.apple !== undefined || signIn.googleClientIds.length > 0;
  return signIn.signUp === 'open' || (mailer.kind === 'console' && !hasProvider);
}

async function hasAccounts(db: Queries): Promise<boolean> {
  return (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The token of the link that lets the first account in. Nothing once there is one. */
export async function inviteFirstAccount(db: Queries, nowMs: number): Promise<string | undefined> {
  return (await hasAccounts(db)) ? undefined : issueTicket(db, 'first account', nowMs, 7 * DAY_MS);
}

/** Whether a link would let an account of any address in. */
export async function linkAdmits(db: Queries, linkHash: string, nowMs: number): Promise<boolean> {
  if (await isTicket(db, 'first account', linkHash, nowMs)) return !(await hasAccounts(db));
  return invitationAdmits(db, { linkHash }, timestamp(nowMs));
}

/** Whether this applicant has an account, or may make one. */
export async function mayEnter(db: Queries, parts: SignUpParts, { email, invitationHash }: Applicant) {
  const nowMs = parts.clock();
  if (isSignUpOpen(parts)) return true;
  if (invitationHash && (await linkAdmits(db, invitationHash, nowMs))) return true;
  if (email === undefined) return false;
  return (
    parts.settings.signIn.signUpDomains.includes(email.split('@')[1]!) ||
    (await userWithEmail(db, email)) !== undefined ||
    invitationAdmits(db, { email }, timestamp(nowMs))
  );
}

/** The account of the applicant's address, or a new one if the rules allow it. */
export async function enter(
  db: Queries,
  parts: SignUpParts,
  applicant: Applicant,
  name?: string,
): Promise<User> {
  const { email, invitationHash } = applicant;
  const known = email && (await userWithEmail(db, email));
  if (known) return known;
  if (!(await mayEnter(db, parts, applicant))) throw new HttpProblem(403, NEEDS_INVITATION);
  const now = timestamp(parts.clock());
  const user = await accountFor(db, email ?? `unproven:${randomUUID()}`, now, name);
  if (invitationHash) await noteAdmission(db, invitationHash, now);
  await db.deleteFrom('tickets').where('purpose', '=', 'first account').execute();
  return user;
}
