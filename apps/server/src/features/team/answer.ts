import type { User } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import { hashOfLink } from './admission.ts';
import {
  closeInvitation,
  pendingInvitations,
  requireInvitation,
  requirePending,
  selectInvitations,
  type InvitationRow,
} from './invitation-rows.ts';
import { addMember, roleIn } from './members.ts';

/** Someone's claim to an invitation: their own address, or its link's token. */
export interface Claim {
  readonly id: string;
  readonly user: User;
  readonly token: string | undefined;
  readonly now: string;
}

function requireLiveLink(row: InvitationRow, now: string): InvitationRow {
  if (requirePending(row).linkExpiresAt <= now) throw new HttpProblem(410, 'This link has expired.');
  return row;
}

export async function invitationWithLink(db: Queries, token: string, now: string): Promise<InvitationRow> {
  const row = await selectInvitations(db).where('linkHash', '=', hashOfLink(token)).executeTakeFirst();
  if (!row) throw new HttpProblem(404, 'This link is incomplete, or has been replaced by a newer one.');
  return requireLiveLink(row, now);
}

async function claimedInvitation(db: Queries, { id, user, token, now }: Claim): Promise<InvitationRow> {
  const row = await requireInvitation(db, id);
  if (row.email === user.email) requirePending(row);
  else if (token !== undefined && row.linkHash === hashOfLink(token)) requireLiveLink(row, now);
  else throw notFound('invitation');

  if (await roleIn(db, row.filmId, user.id)) {
    throw new HttpProblem(409, 'You are already a member of this film.');
  }
  return row;
}

export async function acceptInvitation(db: Queries, claim: Claim): Promise<InvitationRow> {
  const claimed = await claimedInvitation(db, claim);
  const { filmId } = claimed;
  // Someone who was invited too, and opens a colleague's link, uses up their own invitation.
  const [row = claimed] = await pendingInvitations(db, { filmId, email: claim.user.email });
  await addMember(db, { filmId, userId: claim.user.id, role: row.role, joinedAt: claim.now });
  return closeInvitation(db, row, 'accepted');
}

export async function declineInvitation(db: Queries, claim: Claim): Promise<InvitationRow> {
  return closeInvitation(db, await claimedInvitation(db, claim), 'declined');
}
