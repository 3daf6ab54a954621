import { LIMITS, shotLength } from '@pegbar/model';
import { frameSteps, withoutGuides } from '@pegbar/render';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { idParamsSchema, pngAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { createFrameRenderer } from './frame-renderer.ts';

const FRAME_RANGE = 'Frames are whole numbers, counted from 1.';
const WIDTH_RANGE = `Use a whole number of pixels from 1 to ${LIMITS.shotSidePx}.`;

const frameParamsSchema = idParamsSchema.extend({
  n: z.coerce.number(FRAME_RANGE).int(FRAME_RANGE).min(1, FRAME_RANGE),
});

const switchSchema = z
  .stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'], error: 'Use true or false.' })
  .optional();

const frameQuerySchema = z.object({
  width: z.coerce
    .number(WIDTH_RANGE)
    .int(WIDTH_RANGE)
    .min(1, WIDTH_RANGE)
    .max(LIMITS.shotSidePx, WIDTH_RANGE)
    .optional()
    .describe('Scales the frame down to this many pixels wide. It is never enlarged.'),
  transparent: switchSchema.describe('Leaves out the white paper.'),
  guides: switchSchema.describe('Includes guide sequences.'),
});

type Needs = Pick<Services, 'database' | 'contents' | 'files' | 'jobs'>;

export function frameRoutes(app: Routes, { database, contents, files, jobs }: Needs): void {
  const render = createFrameRenderer(files, jobs);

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
      const { width, height, content } = await database.read(async (db) => {
        const row = await requireShot(db, params.id);
        return { width: row.width, height: row.height, content: await contents.load(db, row) };
      });
      // A shot with no drawings still has a blank first frame, for its card.
      const lastFrame = Math.max(1, shotLength(content));
      if (params.n > lastFrame) {
        throw new HttpProblem(404, `There is no frame ${params.n}: the shot ends at frame ${lastFrame}.`);
      }
      const png = await render({
        steps: frameSteps(query.guides ? content : withoutGuides(content), params.n),
        size: { width, height },
        widthPx: Math.min(width, query.width ?? width),
        transparent: query.transparent ?? false,
      });
      reply.type('image/png');
      return png;
    },
  );
}
