import { accountInputSchema, userSchema } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { callerOf } from '../access/guard.ts';
import { REVOKE_APPLE_GRANTS } from '../auth/apple-grants.ts';
import { announceAccessChange, announceFilmChange } from '../live/announce.ts';
import { finishRemovals } from '../media/collector.ts';
import { deleteAccount } from './delete-account.ts';
import { renameUser } from './users.ts';

export function accountRoutes(app: Routes, services: Services): void {
  const { database, chores } = services;

  app.get(
    '/me',
    { config: { access: 'signed-in' }, schema: { summary: 'Your account', response: { 200: userSchema } } },
    (request) => callerOf(request),
  );

  app.patch(
    '/me',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Change your name', body: accountInputSchema, response: { 200: userSchema } },
    },
    (request) =>
      database.write(async (db) => {
        const { id } = callerOf(request);
        // Others see the new name in their team lists, and beside this person's cursor.
        const films = await db.selectFrom('members').select('filmId').where('userId', '=', id).execute();
        for (const { filmId } of films) announceFilmChange(db, filmId, 'team');
        announceAccessChange(db, id);
        return renameUser(db, id, request.body.displayName);
      }),
  );

  app.delete(
    '/me',
    { config: { access: 'signed-in' }, schema: { summary: 'Delete your account', response: NO_CONTENT } },
    async (request, reply) => {
      await database.write((db) => deleteAccount(db, services, callerOf(request)));
      void chores.run(REVOKE_APPLE_GRANTS);
      await finishRemovals(services);
      return reply.code(204).send();
    },
  );
}
