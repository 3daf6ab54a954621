import { keysOf, keysSchema, stepsToKeys, together } from '@pegbar/model';
import { z } from 'zod';
import type { Queries } from '../../../platform/database/database.ts';
import type { Routes } from '../../../platform/http/create-http-app.ts';
import { idParamsSchema } from '../../../platform/http/schemas.ts';
import { membersOf } from '../../access/access.ts';
import { requireShot } from '../shot-rows.ts';
import { revisionSchema } from './record-kind.ts';
import { takeChange, type Needs } from './take-change.ts';

const cameraSchema = z.object({ keys: keysSchema, revision: revisionSchema });

export function cameraRoutes(app: Routes, needs: Needs): void {
  const { database, contents } = needs;
  const config = { access: membersOf('shot') };
  const common = { params: idParamsSchema, response: { 200: cameraSchema } };

  async function open(db: Queries, shotId: string) {
    const row = await requireShot(db, shotId);
    return { row, camera: { keys: keysOf(await contents.load(db, row), null), revision: row.revision } };
  }

  app.get('/shots/:id/camera', { config, schema: { summary: "The camera's keys", ...common } }, (request) =>
    database.read(async (db) => (await open(db, request.params.id)).camera),
  );

  app.put(
    '/shots/:id/camera',
    {
      config,
      schema: {
        summary: "Replace the camera's keys",
        body: cameraSchema.partial({ revision: true }),
        ...common,
      },
    },
    (request) =>
      database.write(async (db) => {
        const { keys, revision } = request.body;
        const { row, camera } = await open(db, request.params.id);
        const op = together(stepsToKeys(camera.keys, keys, null));
        await takeChange(db, needs, request, { row, op, revision, current: camera });
        return (await open(db, row.id)).camera;
      }),
  );
}
