import { INVITATION_LINK_DAYS, LIMITS, type InvitationInput } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { DAY_MS, timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import { withdrawMail } from '../../platform/mail/mail-queue.ts';
import { announceFilmChange } from '../live/announce.ts';
import { newLink } from './invitation-links.ts';
import { mailInvitation, spendInvitationMail, type MailParts } from './invitation-mail.ts';
import {
  mailTopicOf,
  pendingInvitations,
  requireInvitation,
  updateInvitation,
  type InvitationRow,
} from './invitation-rows.ts';
import { listTeam } from './members.ts';

const sentNow = (nowMs: number) => ({
  sentAt: timestamp(nowMs),
  linkExpiresAt: timestamp(nowMs + INVITATION_LINK_DAYS * DAY_MS),
});

/** A link that is still good is kept, so that the earlier mail works too. */
export async function resend(
  db: Queries,
  parts: MailParts,
  senderId: string,
  row: InvitationRow,
): Promise<InvitationRow> {
  const nowMs = parts.clock();
  await spendInvitationMail(db, senderId, row.email, nowMs);
  const isSpent = row.linkAdmittedAt !== null || row.linkExpiresAt <= timestamp(nowMs);
  const renewed = await updateInvitation(db, row, {
    ...sentNow(nowMs),
    ...(isSpent && newLink(parts)),
    role: row.role,
    invitedBy: senderId,
  });
  await mailInvitation(db, parts, renewed);
  return renewed;
}

export async function invite(
  db: Queries,
  parts: MailParts,
  senderId: string,
  { filmId, email, role }: InvitationInput,
): Promise<{ row: InvitationRow; isNew: boolean }> {
  const team = await listTeam(db, filmId);
  if (team.some((member) => member.email === email)) {
    throw fieldProblem(409, 'email', 'That person is already a member.');
  }
  const pending = await pendingInvitations(db, { filmId });
  const earlier = pending.find((each) => each.email === email);
  if (earlier) {
    return {
      row: await resend(db, parts, senderId, { ...earlier, role: role ?? earlier.role }),
      isNew: false,
    };
  }
  if (team.length + pending.length >= LIMITS.membersInFilm) {
    throw new HttpProblem(422, `A film has at most ${LIMITS.membersInFilm} members, counting those invited.`);
  }

  const nowMs = parts.clock();
  await spendInvitationMail(db, senderId, email, nowMs);
  const id = randomUUID();
  await db
    .insertInto('invitations')
    .values({
      id,
      filmId,
      email,
      role: role ?? 'artist',
      status: 'pending',
      invitedBy: senderId,
      createdAt: timestamp(nowMs),
      ...sentNow(nowMs),
      ...newLink(parts),
    })
    .execute();
  announceFilmChange(db, filmId, 'team');
  const row = await requireInvitation(db, id);
  await mailInvitation(db, parts, row);
  return { row, isNew: true };
}

async function mayMail(db: Queries, senderId: string, email: string, nowMs: number): Promise<boolean> {
  try {
    await spendInvitationMail(db, senderId, email, nowMs);
    return true;
  } catch (error) {
    if (error instanceof HttpProblem) return false;
    throw error;
  }
}

/**
 * A former admin may have copied any link, so all are replaced. They may have invited an address of their own, so their
 * invitations are for artists now, and the Team tab says who sent each.
 * The invited people get the new links, as far as the sender's allowance goes: it must not hold up a removal.
 */
export async function distrustFormerAdmin(
  db: Queries,
  parts: MailParts,
  senderId: string,
  former: { filmId: string; userId: string },
): Promise<void> {
  const nowMs = parts.clock();
  const pending = await pendingInvitations(db, { filmId: former.filmId });
  await withdrawMail(db, pending.map(mailTopicOf));
  for (const row of pending) {
    const role = row.invitedBy === former.userId ? 'artist' : row.role;
    const replaced = await updateInvitation(db, row, { ...newLink(parts), role });
    if (row.linkExpiresAt > timestamp(nowMs) && (await mayMail(db, senderId, row.email, nowMs))) {
      await mailInvitation(db, parts, replaced, { replacesLink: true });
    }
  }
}
