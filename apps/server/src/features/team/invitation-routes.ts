import {
  invitationInputSchema,
  invitationLinkSchema,
  invitationPatchSchema,
  namedInvitationSchema,
  sentInvitationSchema,
} from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import { unsentMail } from '../../platform/mail/mail-queue.ts';
import type { Services } from '../../services.ts';
import { adminsOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { linkUrl } from './invitation-links.ts';
import type { MailParts } from './invitation-mail.ts';
import {
  closeInvitation,
  mailTopicOf,
  pendingInvitations,
  requireInvitation,
  requirePending,
  updateInvitation,
} from './invitation-rows.ts';
import { invite, resend } from './invite.ts';
import { requireAdmin } from './members.ts';

async function pendingForAdmin(db: Queries, id: string, userId: string) {
  const row = await requireInvitation(db, id);
  await requireAdmin(db, row.filmId, userId, 'invitation');
  return requirePending(row);
}

/** What a film's admins do with its invitations. */
export function invitationRoutes(app: Routes, parts: MailParts & Pick<Services, 'database'>): void {
  const { database, clock } = parts;
  const config = { access: adminsOf('invitation') };
  const params = idParamsSchema;
  const response = { 200: namedInvitationSchema };

  app.get(
    '/films/:id/invitations',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: "A film's pending invitations",
        params,
        response: { 200: sentInvitationSchema.array() },
      },
    },
    (request) =>
      database.read(async (db) => {
        const rows = await pendingInvitations(db, { filmId: request.params.id });
        const unsent = await unsentMail(db, rows.map(mailTopicOf));
        return rows.map((row) => ({ ...row, mail: unsent.get(mailTopicOf(row)) ?? ('sent' as const) }));
      }),
  );

  app.post(
    '/invitations',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: "Invite an address, as the film's admin. A pending address gets its mail again (200)",
        body: invitationInputSchema,
        response: { ...response, 201: namedInvitationSchema },
      },
    },
    async (request, reply) => {
      const { row, isNew } = await database.write(async (db) => {
        await requireAdmin(db, request.body.filmId, callerOf(request).id);
        return invite(db, parts, callerOf(request).id, request.body);
      });
      reply.code(isNew ? 201 : 200);
      return row;
    },
  );

  app.patch(
    '/invitations/:id',
    {
      config,
      schema: {
        summary: "Change an invitation's role, or revoke it",
        params,
        body: invitationPatchSchema,
        response,
      },
    },
    (request) =>
      database.write(async (db) => {
        const callerId = callerOf(request).id;
        const row = await pendingForAdmin(db, request.params.id, callerId);
        const { role, status } = request.body;
        if (status === 'revoked') return closeInvitation(db, row, status);
        if (!role) return row;
        // Whoever chose the role answers for it, should they stop being an admin.
        return updateInvitation(db, row, { role, invitedBy: callerId });
      }),
  );

  app.post(
    '/invitations/:id/resend',
    { config, schema: { summary: 'Mail an invitation again, and renew its link', params, response } },
    (request) =>
      database.write(async (db) => {
        const callerId = callerOf(request).id;
        return resend(db, parts, callerId, await pendingForAdmin(db, request.params.id, callerId));
      }),
  );

  app.get(
    '/invitations/:id/link',
    { config, schema: { summary: "An invitation's link", params, response: { 200: invitationLinkSchema } } },
    async (request, reply) => {
      const row = await database.read((db) => pendingForAdmin(db, request.params.id, callerOf(request).id));
      if (row.linkExpiresAt <= timestamp(clock())) {
        throw new HttpProblem(410, 'That link has expired. Resend the invitation for a new one.');
      }
      reply.header('cache-control', 'no-store');
      return { url: linkUrl(parts, row), expiresAt: row.linkExpiresAt };
    },
  );

  app.delete(
    '/invitations/:id',
    { config, schema: { summary: 'Revoke an invitation', params, response: NO_CONTENT } },
    async (request, reply) => {
      await database.write(async (db) =>
        closeInvitation(db, await pendingForAdmin(db, request.params.id, callerOf(request).id), 'revoked'),
      );
      reply.code(204);
    },
  );
}
