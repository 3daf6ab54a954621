import {
  blankSequence,
  shotInputSchema,
  shotLength,
  shotPatchSchema,
  shotSchema,
  type Op,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { firstLineUp } from '../sound/soundtracks.ts';
import { appendEmptyShot, listShots, requireRevision, requireShot, reviseShot, shotOf } from './shot-rows.ts';
import { takeOps } from './take-ops.ts';

type Needs = Pick<Services, 'database' | 'contents' | 'clock'>;

export function shotRoutes(app: Routes, { database, contents, clock }: Needs): void {
  app.get(
    '/films/:id/shots',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: "A film's shots, in order",
        params: idParamsSchema,
        response: { 200: shotSchema.array() },
      },
    },
    ({ params }) => database.read((db) => listShots(db, params.id)),
  );

  app.post(
    '/films/:id/shots',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: 'Add a shot, ready to draw on, at the end of a film',
        params: idParamsSchema,
        body: shotInputSchema,
        response: { 201: shotSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return database.write(async (db) => {
        const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
        const row = await appendEmptyShot(db, request.params.id, request.body.name, edit);
        const sequence = blankSequence('Sequence 1', randomUUID);
        const op: Op = { type: 'addSequence', place: { after: null }, sequence };
        return (await takeOps(db, contents, row, { ops: [op, ...(await firstLineUp(db, row))] }, edit)).shot;
      });
    },
  );

  app.get(
    '/shots/:id',
    {
      config: { access: membersOf('shot') },
      schema: { summary: 'One shot', params: idParamsSchema, response: { 200: shotSchema } },
    },
    async ({ params }) => shotOf(await database.read((db) => requireShot(db, params.id))),
  );

  app.patch(
    '/shots/:id',
    {
      config: { access: adminsOf('shot') },
      schema: {
        summary: 'Rename a shot, or fix its length',
        params: idParamsSchema,
        body: shotPatchSchema,
        response: { 200: shotSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const row = await requireShot(db, request.params.id);
        const { name = row.name, cutFrames = row.cutFrames, revision } = request.body;
        requireRevision(row, revision);
        const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
        if (name === row.name && cutFrames === row.cutFrames) return shotOf(row);
        const frameCount = shotLength(await contents.load(db, { ...row, cutFrames }));
        return shotOf(await reviseShot(db, row, { name, cutFrames, frameCount }, edit));
      }),
  );
}
