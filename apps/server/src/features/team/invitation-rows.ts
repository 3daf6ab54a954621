import type { Invitation, NamedInvitation } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import type { Tables } from '../../platform/database/tables.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import { withdrawMail } from '../../platform/mail/mail-queue.ts';
import { announceFilmChange } from '../live/announce.ts';

/** A route's response schema leaves the link's columns out. */
export type InvitationRow = Tables['invitations'] & NamedInvitation;

type ClosedStatus = Exclude<Invitation['status'], 'pending'>;

const WHY_CLOSED: Record<ClosedStatus, string> = {
  accepted: 'This invitation has already been accepted.',
  declined: 'This invitation was declined.',
  revoked: 'This invitation was withdrawn.',
};

export const mailTopicOf = ({ id }: { id: string }) => `invitation ${id}`;

export function selectInvitations(db: Queries) {
  return db
    .selectFrom('invitations')
    .innerJoin('films', 'films.id', 'invitations.filmId')
    .leftJoin('users', 'users.id', 'invitations.invitedBy')
    .selectAll('invitations')
    .select(['films.title as filmTitle', 'users.displayName as invitedByName'])
    .orderBy('invitations.createdAt')
    .orderBy('invitations.email');
}

export function pendingInvitations(
  db: Queries,
  { filmId, email }: { filmId: string; email?: string } | { filmId?: string; email: string },
): Promise<InvitationRow[]> {
  let query = selectInvitations(db).where('status', '=', 'pending');
  if (filmId !== undefined) query = query.where('filmId', '=', filmId);
  if (email !== undefined) query = query.where('invitations.email', '=', email);
  return query.execute();
}

export async function requireInvitation(db: Queries, id: string): Promise<InvitationRow> {
  const row = await selectInvitations(db).where('invitations.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('invitation');
  return row;
}

export function requirePending(row: InvitationRow): InvitationRow {
  if (row.status !== 'pending') throw new HttpProblem(410, WHY_CLOSED[row.status]);
  return row;
}

export async function updateInvitation(
  db: Queries,
  row: InvitationRow,
  fields: Partial<Tables['invitations']>,
): Promise<InvitationRow> {
  await db.updateTable('invitations').set(fields).where('id', '=', row.id).execute();
  announceFilmChange(db, row.filmId, 'team');
  return requireInvitation(db, row.id);
}

export async function closeInvitation(
  db: Queries,
  row: InvitationRow,
  status: ClosedStatus,
): Promise<InvitationRow> {
  await withdrawMail(db, [mailTopicOf(row)]);
  return updateInvitation(db, row, { status });
}
