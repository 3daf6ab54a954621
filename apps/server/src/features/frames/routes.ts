import type { Routes } from '../../platform/http/create-http-app.ts';
import { pngAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { createShotFrames, frameParamsSchema, frameQuerySchema } from './shot-frames.ts';

type Needs = Pick<Services, 'database' | 'contents' | 'files' | 'jobs'>;

export function frameRoutes(app: Routes, { database, contents, files, jobs }: Needs): void {
  const drawFrame = createShotFrames({ files, jobs });

  app.get(
    '/shots/:id/frames/:n.png',
    {
      config: { access: membersOf('shot') },
      schema: {
        summary: 'One frame of a shot, as last saved',
        params: frameParamsSchema,
        querystring: frameQuerySchema,
        response: { 200: pngAnswer },
      },
    },
    async ({ params, query }, reply) => {
      const shot = await database.read(async (db) => {
        const row = await requireShot(db, params.id);
        return { width: row.width, height: row.height, content: await contents.load(db, row) };
      });
      const png = await drawFrame(shot, params.n, query);
      reply.type('image/png');
      return png;
    },
  );
}
