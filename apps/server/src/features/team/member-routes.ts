import { idSchema, roleInputSchema, teamMemberSchema } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import type { MailParts } from './invitation-mail.ts';
import { changeRole, removeMember } from './leave.ts';
import { listTeam, requireAdmin, requireMember } from './members.ts';

const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });

export function memberRoutes(app: Routes, parts: MailParts & Pick<Services, 'database'>): void {
  const { database } = parts;

  app.get(
    '/films/:id/members',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: "A film's team, in order of joining",
        params: idParamsSchema,
        response: { 200: teamMemberSchema.array() },
      },
    },
    ({ params }) => database.read((db) => listTeam(db, params.id)),
  );

  app.get(
    '/films/:id/members/:userId',
    {
      config: { access: membersOf('film') },
      schema: { summary: 'One member', params: memberParamsSchema, response: { 200: teamMemberSchema } },
    },
    ({ params }) => database.read((db) => requireMember(db, params.id, params.userId)),
  );

  app.patch(
    '/films/:id/members/:userId',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: "Change a member's role",
        params: memberParamsSchema,
        body: roleInputSchema,
        response: { 200: teamMemberSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const { params, body } = request;
        const callerId = callerOf(request).id;
        await requireAdmin(db, params.id, callerId);
        const member = await requireMember(db, params.id, params.userId);
        await changeRole(db, parts, callerId, member, body.role);
        return { ...member, role: body.role };
      }),
  );

  app.delete(
    '/films/:id/members/:userId',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: 'Leave a film or, as its admin, remove a member',
        params: memberParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { id: filmId, userId } = request.params;
      const callerId = callerOf(request).id;
      await database.write(async (db) => {
        if (userId !== callerId) await requireAdmin(db, filmId, callerId);
        await removeMember(db, parts, callerId, await requireMember(db, filmId, userId));
      });
      reply.code(204);
    },
  );
}
