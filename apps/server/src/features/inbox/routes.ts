import { inboxReadSchema, inboxSchema, inboxSettingsSchema } from '@pegbar/model';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { callerOf } from '../access/guard.ts';
import { mailDueEntries } from './inbox-mail.ts';
import { inboxOf, inboxSettingsOf, markRead, setInboxSettings } from './inbox-rows.ts';

export const MAIL_INBOXES = 'inbox mail';

const config = { access: 'signed-in' } as const;

export function inboxRoutes(app: Routes, services: Services): void {
  const { database, chores, clock } = services;
  chores.add(MAIL_INBOXES, MINUTE_MS, () => mailDueEntries(services));

  app.get(
    '/me/inbox',
    { config, schema: { summary: 'Your inbox, newest first', response: { 200: inboxSchema } } },
    (request) => database.read((db) => inboxOf(db, callerOf(request).id)),
  );

  app.post(
    '/me/inbox/read',
    {
      config,
      schema: {
        summary: 'Mark entries as read: by their ids, or all up to a time',
        body: inboxReadSchema,
        response: { 200: inboxSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const { id } = callerOf(request);
        await markRead(db, id, request.body, timestamp(clock()));
        return inboxOf(db, id);
      }),
  );

  app.get(
    '/me/inbox/settings',
    {
      config,
      schema: { summary: 'Whether unread entries are mailed', response: { 200: inboxSettingsSchema } },
    },
    (request) => database.read((db) => inboxSettingsOf(db, callerOf(request).id)),
  );

  app.put(
    '/me/inbox/settings',
    {
      config,
      schema: {
        summary: "Turn your inbox's mail on or off",
        body: inboxSettingsSchema,
        response: { 200: inboxSettingsSchema },
      },
    },
    async (request) => {
      await database.write((db) => setInboxSettings(db, callerOf(request).id, request.body));
      return request.body;
    },
  );
}
