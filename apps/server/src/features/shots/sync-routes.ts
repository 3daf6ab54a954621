import { idSchema, opBatchAnswerSchema, opBatchSchema, shotSnapshotSchema } from '@pegbar/model';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, UNCHECKED_ANSWERS } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { requireWriteAccess } from '../locks/lock-rows.ts';
import { lastTaken } from './outboxes.ts';
import { requireShot, shotOf } from './shot-rows.ts';
import { takeOps } from './take-ops.ts';

/** Undoing the deletion of a sequence sends all of it back, at about 450 bytes a layer. */
const BATCH_BYTES = 64 * 2 ** 20;

type Needs = Pick<Services, 'database' | 'contents' | 'installation' | 'clock'>;

export function shotSyncRoutes(
  app: Routes,
  { database, contents, installation: { epoch }, clock }: Needs,
): void {
  app.get(
    '/epoch',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: "A name for the server's data, which changes when a backup is restored",
        response: { 200: shotSnapshotSchema.pick({ epoch: true }) },
      },
    },
    () => ({ epoch }),
  );

  app.get(
    '/shots/:id/content',
    {
      ...UNCHECKED_ANSWERS,
      config: { access: membersOf('shot') },
      schema: {
        summary: 'A shot with all its sequences, drawings, layers and sounds',
        params: idParamsSchema,
        querystring: z.object({ outboxId: idSchema.optional() }),
        response: { 200: shotSnapshotSchema },
      },
    },
    (request) =>
      database.read(async (db) => {
        const { outboxId } = request.query;
        const row = await requireShot(db, request.params.id);
        const { sequences, camera, soundClips, soundtrackUse } = await contents.load(db, row);
        const applied = outboxId
          ? await lastTaken(db, { shotId: row.id, userId: callerOf(request).id, outboxId })
          : 0;
        return { shot: shotOf(row), epoch, applied, sequences, camera, soundClips, soundtrackUse };
      }),
  );

  app.post(
    '/shots/:id/ops',
    {
      ...UNCHECKED_ANSWERS,
      bodyLimit: BATCH_BYTES,
      config: { access: membersOf('shot') },
      schema: {
        summary: "Change a shot's content",
        params: idParamsSchema,
        body: opBatchSchema,
        response: { 200: opBatchAnswerSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const row = await requireShot(db, request.params.id);
        const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
        await requireWriteAccess(db, row, edit);
        return { ...(await takeOps(db, contents, row, request.body, edit)), epoch };
      }),
  );
}
