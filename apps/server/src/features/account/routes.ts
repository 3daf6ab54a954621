import { accountInputSchema, userSchema } from '@pegbar/model';
import type { Routes } from '../../platform/http/create-http-app.ts';
import type { Services } from '../../services.ts';
import { callerOf } from '../access/guard.ts';
import { renameUser } from './users.ts';

export function accountRoutes(app: Routes, { database }: Pick<Services, 'database'>): void {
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
    (request) => database.write((db) => renameUser(db, callerOf(request).id, request.body.displayName)),
  );
}
