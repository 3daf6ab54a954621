import { nameWithSuffix, shotFromContentSchema, shotSchema } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem } from '../../platform/http/problem.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { createShotFrom } from './create-shot.ts';
import { requireFilesOf, requireSoundContent } from './sent-content.ts';
import { findShot, requireShot, shotOf } from './shot-rows.ts';

/** About 140,000 layers. */
const CONTENT_BYTES = 64 * 2 ** 20;

type Needs = Pick<Services, 'database' | 'contents' | 'clock'>;

export function shotCopyRoutes(app: Routes, { database, contents, clock }: Needs): void {
  app.post(
    '/shots/:id/duplicate',
    {
      config: { access: adminsOf('shot') },
      schema: {
        summary: 'Copy a shot, to the place right after it. The two share their files',
        params: idParamsSchema,
        response: { 201: shotSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return database.write(async (db) => {
        const row = await requireShot(db, request.params.id);
        const { id: afterShotId, name, ...source } = row;
        // The copy is new work: nobody has it yet, and nobody has judged it.
        const production = { stage: row.stage, brief: row.brief };
        const copy = { ...source, production, afterShotId, name: nameWithSuffix(name, 'copy') };
        const content = await contents.load(db, row);
        const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
        return shotOf(await createShotFrom(db, contents, { ...copy, content }, edit));
      });
    },
  );

  app.post(
    '/films/:id/shots/from-content',
    {
      bodyLimit: CONTENT_BYTES,
      config: { access: membersOf('film') },
      schema: {
        summary:
          'Save what a device holds as a new shot. Sent again with the same id, it answers 200 with that shot',
        params: idParamsSchema,
        body: shotFromContentSchema,
        response: { 200: shotSchema, 201: shotSchema },
      },
    },
    (request, reply) => {
      const filmId = request.params.id;
      const { sequences, camera, soundClips, soundtrackUse, ...fields } = request.body;
      const content = { sequences, camera, soundClips, soundtrackUse };
      requireSoundContent(content);
      return database.write(async (db) => {
        const earlier = await findShot(db, fields.id);
        if (earlier?.filmId === filmId) return shotOf(earlier);
        if (earlier) throw fieldProblem(422, 'id', 'That id is already in use.');
        await requireFilesOf(db, filmId, content);
        const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
        const row = await createShotFrom(db, contents, { ...fields, filmId, content }, edit);
        reply.code(201);
        return shotOf(row);
      });
    },
  );
}
