import { formatBitmapKey, idSchema, LIMITS } from '@pegbar/model';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem, notFound } from '../../platform/http/problem.ts';
import { bytesSchema, takeBytes } from '../../platform/http/byte-bodies.ts';
import { pngAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { startCollector } from './collector.ts';
import { requireLivingFilm } from './discard.ts';
import { recordFile } from './file-rows.ts';
import { pngFlaw } from './png-check.ts';
import { PNG_TYPES, storeAndRecord, storedFileSchema } from './store-once.ts';

const BITMAP_PATH = '/media/films/:filmId/layers/:layerId/:revision.png';

// A key is rebuilt from these checked parts, and never taken from the address.
const keyPartsSchema = z.object({
  filmId: idSchema,
  layerId: idSchema,
  revision: z
    .string()
    .regex(/^(0|[1-9]\d{0,14})$/, 'Use a whole number of up to 15 digits.')
    .transform(Number),
});

type Needs = Pick<Services, 'database' | 'files' | 'chores' | 'clock'>;

export function mediaRoutes(app: Routes, services: Needs): void {
  const { files } = services;
  startCollector(app, services);
  takeBytes(app, PNG_TYPES);

  app.put(
    BITMAP_PATH,
    {
      bodyLimit: LIMITS.bitmapBytes,
      config: { access: membersOf('film', 'filmId') },
      schema: {
        summary: "Upload a layer's bitmap. A key is written once",
        consumes: PNG_TYPES,
        params: keyPartsSchema,
        body: bytesSchema('Send a PNG.'),
        response: { 200: storedFileSchema },
      },
    },
    async ({ params, body }) => {
      const flaw = await pngFlaw(body);
      if (flaw) throw fieldProblem(400, 'body', flaw);
      const upload = { key: formatBitmapKey(params), bytes: body, advice: 'Choose a new revision.' };
      return storeAndRecord(services, upload, async (db, file, at) => {
        await requireLivingFilm(db, params.filmId);
        await recordFile(db, file, params.filmId, at);
      });
    },
  );

  app.get(
    BITMAP_PATH,
    {
      config: { access: membersOf('film', 'filmId') },
      schema: { summary: "Download a layer's bitmap", params: keyPartsSchema, response: { 200: pngAnswer } },
    },
    async ({ params }, reply) => {
      const png = await files.read(formatBitmapKey(params));
      if (!png) throw notFound('file');
      reply.type('image/png');
      return png;
    },
  );
}
