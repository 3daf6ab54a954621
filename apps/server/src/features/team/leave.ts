import type { Member, Role, TeamMember } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { deleteFilm } from '../films/delete-film.ts';
import { listFilms } from '../films/films.ts';
import { withdrawFilm } from '../inbox/withdraw.ts';
import { announceAccessChange, announceFilmChange } from '../live/announce.ts';
import { releaseLocksOf } from '../locks/lock-rows.ts';
import { unassignShotsOf } from '../production/change-production.ts';
import type { MailParts } from './invitation-mail.ts';
import { distrustFormerAdmin } from './invite.ts';
import { listTeam } from './members.ts';

type Membership = Pick<Member, 'filmId' | 'userId' | 'role'>;

const titleList = new Intl.ListFormat('en-GB');

function isLastAdmin(team: readonly TeamMember[], { userId, role }: Membership): boolean {
  return role === 'admin' && !team.some((other) => other.role === 'admin' && other.userId !== userId);
}

/** What a removal and a demotion have in common. */
async function stepDown(db: Queries, parts: MailParts, byUserId: string, member: Membership): Promise<void> {
  if (member.role !== 'admin') return;
  if (isLastAdmin(await listTeam(db, member.filmId), member)) {
    throw new HttpProblem(409, 'A film cannot lose its last admin. Make another member an admin first.');
  }
  await distrustFormerAdmin(db, parts, byUserId, member);
}

export async function changeRole(
  db: Queries,
  parts: MailParts,
  byUserId: string,
  member: Membership,
  role: Role,
): Promise<void> {
  const { filmId, userId } = member;
  if (role === member.role) return;
  await stepDown(db, parts, byUserId, member);
  await db
    .updateTable('members')
    .set({ role })
    .where('filmId', '=', filmId)
    .where('userId', '=', userId)
    .execute();
  announceFilmChange(db, filmId, 'team');
  // A film's record holds the reader's role.
  announceFilmChange(db, filmId, 'film');
}

export async function removeMember(
  db: Queries,
  parts: MailParts,
  byUserId: string,
  member: Membership,
): Promise<void> {
  const { filmId, userId } = member;
  await stepDown(db, parts, byUserId, member);
  await db.deleteFrom('members').where('filmId', '=', filmId).where('userId', '=', userId).execute();
  const at = timestamp(parts.clock());
  await releaseLocksOf(db, filmId, userId, at);
  await unassignShotsOf(db, filmId, userId, { userId: byUserId, at });
  await withdrawFilm(db, filmId, userId);
  announceAccessChange(db, userId);
  announceFilmChange(db, filmId, 'team');
}

/** For the write that deletes an account. A film with no other member goes with it. */
export async function leaveAllFilms(db: Queries, parts: MailParts, userId: string): Promise<void> {
  const needingAdmin: string[] = [];
  for (const { id: filmId, role, title } of await listFilms(db, userId)) {
    const team = await listTeam(db, filmId);
    const member = { filmId, userId, role };
    if (team.length === 1) await deleteFilm(db, filmId);
    else if (isLastAdmin(team, member)) needingAdmin.push(`“${title}”`);
    else await removeMember(db, parts, userId, member);
  }
  if (needingAdmin.length > 0) {
    throw new HttpProblem(
      409,
      `You are the last admin of ${titleList.format(needingAdmin)}. Make another member an admin, or delete the film.`,
    );
  }
}
