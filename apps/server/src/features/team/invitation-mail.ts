import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { spendAllowance } from '../../platform/rate-limit.ts';
import type { Services } from '../../services.ts';
import { linkUrl } from './invitation-links.ts';
import { mailTopicOf, type InvitationRow } from './invitation-rows.ts';

export type MailParts = Pick<Services, 'installation' | 'publicUrl' | 'mailer' | 'clock'>;

const MAILS_BY_SENDER_A_DAY = 500;
const MAILS_BY_SENDER_TO_ADDRESS_AN_HOUR = 20;

const longDate = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

/** Both counts are the sender's own, so nobody can use up another's, and a studio may share one IP address. */
export async function spendInvitationMail(
  db: Queries,
  senderId: string,
  email: string,
  nowMs: number,
): Promise<void> {
  await spendAllowance(db, {
    key: `invite ${senderId} ${email}`,
    most: MAILS_BY_SENDER_TO_ADDRESS_AN_HOUR,
    windowMs: 60 * MINUTE_MS,
    nowMs,
    message: `You can mail one address ${MAILS_BY_SENDER_TO_ADDRESS_AN_HOUR} invitations an hour. Copy the link instead, or try later.`,
  });
  await spendAllowance(db, {
    key: `invite ${senderId}`,
    most: MAILS_BY_SENDER_A_DAY,
    windowMs: DAY_MS,
    nowMs,
    message: `You can send ${MAILS_BY_SENDER_A_DAY} invitations a day. Try again tomorrow.`,
  });
}

export function mailInvitation(
  db: Queries,
  parts: MailParts,
  row: InvitationRow,
  { replacesLink = false } = {},
): Promise<void> {
  const inviter = row.invitedByName ?? 'An admin';
  return parts.mailer.send(db, {
    to: row.email,
    topic: mailTopicOf(row),
    subject: replacesLink
      ? `A new link to join “${row.filmTitle}” on Pegbar`
      : `Join “${row.filmTitle}” on Pegbar`,
    link: { label: 'Open the invitation', url: linkUrl(parts, row) },
    paragraphs: [
      `You are invited by ${inviter} to work on the film “${row.filmTitle}” as an ${row.role}. Pegbar is where its team draws and animates.`,
      ...(replacesLink ? ['The film’s admins have changed, so the earlier link no longer works.'] : []),
      `The link works once, for whoever has it, until ${longDate.format(new Date(row.linkExpiresAt))}. If you did not expect this mail, you can ignore it.`,
    ],
    expiresAt: row.linkExpiresAt,
  });
}
