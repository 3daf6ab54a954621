import { brushTipSchema, formatTipKey, idSchema, LIMITS } from '@pegbar/model';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import { bytesSchema, takeBytes } from '../../platform/http/byte-bodies.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem, HttpProblem, notFound } from '../../platform/http/problem.ts';
import { NO_CONTENT, pngAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { ownerOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { finishRemovals } from '../media/collector.ts';
import { pngFlaw } from '../media/png-check.ts';
import { requestRemoval, withdrawRemoval } from '../media/removals.ts';
import { PNG_TYPES, storeAndRecord, storedFileSchema } from '../media/store-once.ts';

const TIP_PATH = '/media/users/:userId/tips/:tipId.png';
const keyPartsSchema = z.object({
  userId: idSchema,
  tipId: z.string().regex(/^[a-z0-9-]{1,64}$/, 'Use up to 64 lower-case letters, digits and dashes.'),
});
const config = { access: ownerOf('user', 'userId') };

function listTips(db: Queries, userId: string) {
  return db
    .selectFrom('brushTips')
    .select('key')
    .where('userId', '=', userId)
    .orderBy('uploadedAt')
    .orderBy('key')
    .execute();
}

async function requireRoomFor(db: Queries, userId: string, key: string): Promise<void> {
  const tips = await listTips(db, userId);
  if (tips.length >= LIMITS.tipsOfUser && !tips.some((tip) => tip.key === key)) {
    throw new HttpProblem(422, `You can keep at most ${LIMITS.tipsOfUser} brush tips.`);
  }
}

export function tipRoutes(
  app: Routes,
  services: Pick<Services, 'database' | 'files' | 'chores' | 'clock'>,
): void {
  const { database, files, clock } = services;
  takeBytes(app, PNG_TYPES);

  app.get(
    '/brush-tips',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Your own brush tips, the oldest first', response: { 200: brushTipSchema.array() } },
    },
    (request) => database.read((db) => listTips(db, callerOf(request).id)),
  );

  app.put(
    TIP_PATH,
    {
      bodyLimit: LIMITS.tipBytes,
      config,
      schema: {
        summary: 'Upload a brush tip. A key is written once',
        consumes: PNG_TYPES,
        params: keyPartsSchema,
        body: bytesSchema('Send a PNG.'),
        response: { 200: storedFileSchema },
      },
    },
    async ({ params, body }) => {
      const flaw = await pngFlaw(body, { name: 'A brush tip', sidePx: LIMITS.tipSidePx });
      if (flaw) throw fieldProblem(400, 'body', flaw);
      const [key, userId] = [formatTipKey(params), params.userId];
      await database.read((db) => requireRoomFor(db, userId, key));
      return storeAndRecord(
        services,
        { key, bytes: body, advice: 'Choose a new id.' },
        async (db, file, at) => {
          await requireRoomFor(db, userId, key);
          await db
            .insertInto('brushTips')
            .values({ ...file, userId, uploadedAt: at })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
          await withdrawRemoval(db, key, at);
        },
      );
    },
  );

  app.get(
    TIP_PATH,
    {
      config,
      schema: { summary: 'Download a brush tip', params: keyPartsSchema, response: { 200: pngAnswer } },
    },
    async ({ params }, reply) => {
      const png = await files.read(formatTipKey(params));
      if (!png) throw notFound('file');
      reply.type('image/png');
      return png;
    },
  );

  app.delete(
    TIP_PATH,
    {
      config,
      schema: { summary: 'Delete a brush tip, if it is there', params: keyPartsSchema, response: NO_CONTENT },
    },
    async ({ params }, reply) => {
      const key = formatTipKey(params);
      await database.write(async (db) => {
        await db.deleteFrom('brushTips').where('key', '=', key).execute();
        await requestRemoval(db, [key], timestamp(clock()));
      });
      await finishRemovals(services);
      reply.code(204);
    },
  );
}
