import {
  blankSequence,
  shotInputSchema,
  shotOrderSchema,
  shotPatchSchema,
  shotSchema,
  type Op,
} from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT, UNCHECKED_ANSWERS } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { withdrawShot } from '../inbox/withdraw.ts';
import { announceShotDeleted } from '../live/announce.ts';
import { finishRemovals } from '../media/collector.ts';
import { discardFilesOf } from '../media/references.ts';
import { requestRemoval } from '../media/removals.ts';
import { reelFolderOf } from '../reel/picture-store.ts';
import { firstLineUp } from '../sound/soundtracks.ts';
import { shotCopyRoutes } from './copy-routes.ts';
import { patchShot } from './patch-shot.ts';
import { recordRoutes } from './records/routes.ts';
import { moveShot, reorderShots } from './shot-order.ts';
import { appendEmptyShot, listShots, noteShotListChange, requireShot, shotOf } from './shot-rows.ts';
import { takeOps } from './take-ops.ts';

type Needs = Pick<Services, 'database' | 'contents' | 'chores' | 'clock'>;

export function shotRoutes(app: Routes, services: Needs): void {
  const { database, contents, clock } = services;
  shotCopyRoutes(app, services);
  recordRoutes(app, services);

  app.get(
    '/films/:id/shots',
    {
      ...UNCHECKED_ANSWERS,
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

  app.post(
    '/films/:id/shots/reorder',
    {
      ...UNCHECKED_ANSWERS,
      config: { access: adminsOf('film') },
      schema: {
        summary: "Put all of a film's shots in this order",
        params: idParamsSchema,
        body: shotOrderSchema,
        response: { 200: shotSchema.array() },
      },
    },
    ({ params, body }) =>
      database.write(async (db) => {
        if (await reorderShots(db, params.id, body.ids))
          await noteShotListChange(db, params.id, timestamp(clock()));
        return listShots(db, params.id);
      }),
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
      config: { access: membersOf('shot') },
      schema: {
        summary:
          "Change a shot's name, place, length, stage, status, assignee, due date or brief. An artist may only set its status, as far as inReview",
        params: idParamsSchema,
        body: shotPatchSchema,
        response: { 200: shotSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
        const row = await requireShot(db, request.params.id);
        return shotOf(await patchShot(db, contents, row, request.body, edit));
      }),
  );

  app.delete(
    '/shots/:id',
    {
      config: { access: adminsOf('shot') },
      schema: {
        summary: 'Delete a shot, with its versions and the files that nothing else names',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ params }, reply) => {
      await database.write(async (db) => {
        const at = timestamp(clock());
        const { id, filmId } = await moveShot(db, await requireShot(db, params.id), Infinity);
        await withdrawShot(db, id);
        await db.deleteFrom('shots').where('id', '=', id).execute();
        await discardFilesOf(db, id, at);
        await requestRemoval(db, [reelFolderOf({ id, filmId })], at);
        await noteShotListChange(db, filmId, at);
        announceShotDeleted(db, id);
      });
      await finishRemovals(services);
      reply.code(204);
    },
  );
}
