import { formatBitmapKey, formatDrawOverKey, idSchema, LIMITS } from '@pegbar/model';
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

type Needs = Pick<Services, 'database' | 'files' | 'chores' | 'clock'>;

interface PictureKind<Parts extends { filmId: string }> {
  readonly path: string;
  readonly noun: string;
  readonly parts: z.ZodType<Parts>;
  /** A key is rebuilt from the checked parts, and never taken from the address. */
  readonly keyOf: (parts: Parts) => string;
  /** For a key that holds other bytes. */
  readonly advice: string;
}

function pictureRoutes<Parts extends { filmId: string }>(
  app: Routes,
  services: Needs,
  kind: PictureKind<Parts>,
): void {
  const { path, noun, parts, keyOf, advice } = kind;
  const config = { access: membersOf('film', 'filmId') };

  app.put(
    path,
    {
      bodyLimit: LIMITS.bitmapBytes,
      config,
      schema: {
        summary: `Upload ${noun}. A key is written once`,
        consumes: PNG_TYPES,
        params: parts,
        body: bytesSchema('Send a PNG.'),
        response: { 200: storedFileSchema },
      },
    },
    async (request) => {
      const [params, { body }] = [request.params as Parts, request];
      const flaw = await pngFlaw(body);
      if (flaw) throw fieldProblem(400, 'body', flaw);
      return storeAndRecord(services, { key: keyOf(params), bytes: body, advice }, async (db, file, at) => {
        await requireLivingFilm(db, params.filmId);
        await recordFile(db, file, params.filmId, at);
      });
    },
  );

  app.get(
    path,
    { config, schema: { summary: `Download ${noun}`, params: parts, response: { 200: pngAnswer } } },
    async ({ params }, reply) => {
      const png = await services.files.read(keyOf(params as Parts));
      if (!png) throw notFound('file');
      reply.type('image/png');
      return png;
    },
  );
}

export function mediaRoutes(app: Routes, services: Needs): void {
  startCollector(app, services);
  takeBytes(app, PNG_TYPES);

  pictureRoutes(app, services, {
    path: '/media/films/:filmId/layers/:layerId/:revision.png',
    noun: "a layer's bitmap",
    parts: z.object({
      filmId: idSchema,
      layerId: idSchema,
      revision: z
        .string()
        .regex(/^(0|[1-9]\d{0,14})$/, 'Use a whole number of up to 15 digits.')
        .transform(Number),
    }),
    keyOf: formatBitmapKey,
    advice: 'Choose a new revision.',
  });

  pictureRoutes(app, services, {
    path: '/media/films/:filmId/draw-overs/:fileId.png',
    noun: "a note's draw-over",
    parts: z.object({ filmId: idSchema, fileId: idSchema }),
    keyOf: ({ filmId, fileId }) => formatDrawOverKey(filmId, fileId),
    advice: 'Choose a new id.',
  });
}
