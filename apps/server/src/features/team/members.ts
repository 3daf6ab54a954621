import type { Member, Role, TeamMember } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';

export async function addMember(db: Queries, member: Member): Promise<void> {
  await db.insertInto('members').values(member).execute();
}

export async function roleIn(db: Queries, filmId: string, userId: string): Promise<Role | undefined> {
  const member = await db
    .selectFrom('members')
    .select('role')
    .where('filmId', '=', filmId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return member?.role;
}

/**
 * The guard's check, for a film that the address does not name. Changes to a team also repeat it inside their write,
 * since the caller may have lost their role while their request was arriving.
 */
export async function requireAdmin(
  db: Queries,
  filmId: string,
  userId: string,
  thing = 'film',
): Promise<void> {
  const role = await roleIn(db, filmId, userId);
  if (!role) throw notFound(thing);
  if (role !== 'admin') throw new HttpProblem(403, "Only the film's admins can do that.");
}

export function listTeam(db: Queries, filmId: string): Promise<TeamMember[]> {
  return db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('members')
    .select(['users.displayName', 'users.email'])
    .where('filmId', '=', filmId)
    .orderBy('joinedAt')
    .orderBy('users.email')
    .execute();
}

export async function requireMember(db: Queries, filmId: string, userId: string): Promise<TeamMember> {
  const member = (await listTeam(db, filmId)).find((each) => each.userId === userId);
  if (!member) throw notFound('member');
  return member;
}
