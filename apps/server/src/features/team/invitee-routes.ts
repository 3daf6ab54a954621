import { idSchema, invitationTokenSchema, namedInvitationSchema } from '@pegbar/model';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { callerOf } from '../access/guard.ts';
import { acceptInvitation, declineInvitation, invitationWithLink } from './answer.ts';
import { pendingInvitations, requireInvitation } from './invitation-rows.ts';
import { requireAdmin } from './members.ts';

const ANSWERS = [
  { action: 'accept', summary: 'Join a film', answer: acceptInvitation },
  { action: 'decline', summary: 'Decline an invitation', answer: declineInvitation },
];

/** What an invited person does. They are no member yet, so each route checks their claim itself. */
export function inviteeRoutes(app: Routes, { database, clock }: Pick<Services, 'database' | 'clock'>): void {
  const config = { access: 'signed-in' } as const;
  const response = { 200: namedInvitationSchema };

  app.get(
    '/invitations',
    {
      config,
      schema: {
        summary: 'Pending invitations to your address or, for its admins, to a film',
        querystring: z.object({ filmId: idSchema.optional() }),
        response: { 200: namedInvitationSchema.array() },
      },
    },
    (request) =>
      database.read(async (db) => {
        const [{ id, email }, { filmId }] = [callerOf(request), request.query];
        if (filmId) await requireAdmin(db, filmId, id);
        return pendingInvitations(db, filmId ? { filmId } : { email });
      }),
  );

  app.get(
    '/invitations/:id',
    {
      config,
      schema: {
        summary: "One invitation, for its address or the film's admins",
        params: idParamsSchema,
        response,
      },
    },
    (request) =>
      database.read(async (db) => {
        const caller = callerOf(request);
        const row = await requireInvitation(db, request.params.id);
        if (row.email !== caller.email) await requireAdmin(db, row.filmId, caller.id, 'invitation');
        return row;
      }),
  );

  // A POST, to keep the token out of addresses. It changes nothing.
  app.post(
    '/invitations/look-up',
    {
      config: { access: 'public' },
      schema: { summary: 'The invitation that a link leads to', body: invitationTokenSchema, response },
    },
    ({ body }) => database.read((db) => invitationWithLink(db, body.token, timestamp(clock()))),
  );

  for (const { action, summary, answer } of ANSWERS) {
    app.post(
      `/invitations/:id/${action}`,
      {
        config,
        schema: {
          summary: `${summary}, as the invited address or with the link's token`,
          params: idParamsSchema,
          body: invitationTokenSchema.partial().nullish(),
          response,
        },
      },
      (request) => {
        const claim = { id: request.params.id, user: callerOf(request), token: request.body?.token };
        return database.write((db) => answer(db, { ...claim, now: timestamp(clock()) }));
      },
    );
  }
}
