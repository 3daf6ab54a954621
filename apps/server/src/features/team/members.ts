import type { Member, Role, TeamMember } from '@pegbar/model';
import type { Queries } from '../../platform/database/database.ts';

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
