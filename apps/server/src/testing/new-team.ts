import type {
  InvitationLink,
  MemberFilm,
  NamedInvitation,
  Role,
  SentInvitation,
  TeamMember,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { clientOf, signedIn, type Client, type Person } from './client.ts';
import type { TestServer } from './test-server.ts';

export const newAddress = () => `${randomUUID()}@example.com`;

/** A new film with a new admin, and short ways to change and read its team. */
export async function newTeam(server: TestServer, title = 'Pilot') {
  const person = () => signedIn(server, newAddress());
  const admin = await person();
  const { id: filmId } = await admin.json<MemberFilm>('POST', '/films', { title });
  return {
    admin,
    filmId,
    person,
    memberPath: ({ user }: Person) => `/films/${filmId}/members/${user.id}`,
    async member(role: Role) {
      const member = await person();
      await server.addMember(filmId, member.user.id, role);
      return member;
    },
    async invite(email = newAddress(), { by = admin, role }: { by?: Client; role?: Role } = {}) {
      const invitation = await by.json<NamedInvitation>('POST', '/invitations', { filmId, email, role });
      const path = `/invitations/${invitation.id}`;
      const { url } = await by.json<InvitationLink>('GET', `${path}/link`);
      return { ...invitation, path, url, token: url.split('/').at(-1)! };
    },
    lookUp: (token: string) => clientOf(server).send('POST', '/invitations/look-up', { token }),
    pending: () => admin.json<SentInvitation[]>('GET', `/films/${filmId}/invitations`),
    members: (as: Client = admin) => as.json<TeamMember[]>('GET', `/films/${filmId}/members`),
  };
}
