import { sessionSchema } from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { bearerOf, callerOf } from '../access/guard.ts';
import { announceAccessChange } from '../live/announce.ts';
import { SIGN_IN_ENDED } from './session-tokens.ts';

export function sessionRoutes(
  app: Routes,
  { database, tokens }: Pick<Services, 'database' | 'tokens'>,
): void {
  const config = { access: 'signed-in' } as const;

  async function sessionIdOf(request: FastifyRequest): Promise<string> {
    const id = await tokens.sessionIdIn(bearerOf(request));
    if (!id) throw new HttpProblem(401, SIGN_IN_ENDED);
    return id;
  }

  app.post(
    '/auth/renew',
    { config, schema: { summary: 'Get a later token for this sign-in', response: { 200: sessionSchema } } },
    async (request) => ({ token: await tokens.renew(await sessionIdOf(request)), user: callerOf(request) }),
  );

  app.post(
    '/auth/sign-out',
    { config, schema: { summary: 'End this sign-in', response: NO_CONTENT } },
    async (request, reply) => {
      const sessionId = await sessionIdOf(request);
      await database.write(async (db) => {
        await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
        announceAccessChange(db, callerOf(request).id);
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/sign-out-everywhere',
    { config, schema: { summary: 'End all your sign-ins', response: NO_CONTENT } },
    async (request, reply) => {
      const { id, email } = callerOf(request);
      await database.write(async (db) => {
        await db.deleteFrom('sessions').where('userId', '=', id).execute();
        // A lost device may hold an unused link in its mail.
        await db.deleteFrom('signInMails').where('email', '=', email).execute();
        announceAccessChange(db, id);
      });
      return reply.code(204).send();
    },
  );
}
