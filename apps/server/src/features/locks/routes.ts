import {
  deviceIdSchema,
  heldLockSchema,
  lockAnswerSchema,
  lockInputSchema,
  lockPatchSchema,
} from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { lockDesk } from './lock-desk.ts';
import { currentLock } from './lock-rows.ts';

type Needs = Pick<Services, 'database' | 'clock'>;
type ShotRequest = FastifyRequest<{ Params: { id: string } }>;
type Desk = Awaited<ReturnType<typeof lockDesk>>;

const config = { access: membersOf('shot') };
const params = idParamsSchema;
const response = { 200: heldLockSchema.nullable() };

export function lockRoutes(app: Routes, { database, clock }: Needs): void {
  /** Gives the lock as the change leaves it. */
  const change = (request: ShotRequest, act: (desk: Desk) => Promise<void>) =>
    database.write(async (db) => {
      const visit = { shotId: request.params.id, userId: callerOf(request).id, nowMs: clock() };
      await act(await lockDesk(db, visit));
      return currentLock(db, visit.shotId, timestamp(visit.nowMs));
    });

  app.get(
    '/shots/:id/lock',
    { config, schema: { summary: "A shot's lock, or null while nobody holds it", params, response } },
    (request) => database.read((db) => currentLock(db, request.params.id, timestamp(clock()))),
  );

  app.post(
    '/shots/:id/lock',
    {
      config,
      schema: { summary: "Take or renew a shot's lock", params, body: lockInputSchema.nullish(), response },
    },
    (request) => change(request, (desk) => desk.take(request.body ?? {})),
  );

  app.patch(
    '/shots/:id/lock',
    {
      config,
      schema: {
        summary: 'As its holder, switch Draw together on or off',
        params,
        body: lockPatchSchema,
        response,
      },
    },
    (request) => change(request, (desk) => desk.setTogether(request.body.together)),
  );

  app.delete(
    '/shots/:id/lock',
    {
      config,
      schema: {
        summary: 'Release your lock, or withdraw your request for it',
        params,
        querystring: z.object({ deviceId: deviceIdSchema.optional() }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await change(request, (desk) => desk.release(request.query.deviceId));
      reply.code(204);
    },
  );

  app.post(
    '/shots/:id/lock/request',
    { config, schema: { summary: 'Ask to edit a shot', params, response } },
    (request) => change(request, (desk) => desk.ask()),
  );

  app.post(
    '/shots/:id/lock/answer',
    {
      config,
      schema: {
        summary: 'As its holder, hand the lock over or decline',
        params,
        body: lockAnswerSchema,
        response,
      },
    },
    (request) => change(request, (desk) => desk.answer(request.body.handOver)),
  );
}
