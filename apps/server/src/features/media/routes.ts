import { formatBitmapKey, idSchema, LIMITS } from '@pegbar/model';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem, HttpProblem, notFound } from '../../platform/http/problem.ts';
import { pngAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { recordFile } from './file-rows.ts';
import { pngFlaw } from './png-check.ts';

const BITMAP_PATH = '/media/films/:filmId/layers/:layerId/:revision.png';
const UPLOAD_TYPES = ['image/png', 'application/octet-stream'];

// A key is rebuilt from these checked parts, and never taken from the address.
const keyPartsSchema = z.object({
  filmId: idSchema,
  layerId: idSchema,
  revision: z
    .string()
    .regex(/^(0|[1-9]\d{0,14})$/, 'Use a whole number of up to 15 digits.')
    .transform(Number),
});

const storedFileSchema = z.object({ key: z.string(), sizeBytes: z.int(), sha256: z.string() });

async function sha256Of(bytes: Buffer<ArrayBuffer>): Promise<string> {
  return Buffer.from(await crypto.subtle.digest('SHA-256', bytes)).toString('hex');
}

type Needs = Pick<Services, 'database' | 'files' | 'clock'>;

export function mediaRoutes(app: Routes, { database, files, clock }: Needs): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(UPLOAD_TYPES, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  app.put(
    BITMAP_PATH,
    {
      bodyLimit: LIMITS.bitmapBytes,
      config: { access: membersOf('film', 'filmId') },
      schema: {
        summary: "Upload a layer's bitmap. A key is written once",
        consumes: UPLOAD_TYPES,
        params: keyPartsSchema,
        body: z
          .custom<Buffer<ArrayBuffer>>((body) => Buffer.isBuffer(body), 'Send a PNG.')
          .meta({ type: 'string', format: 'binary' }),
        response: { 200: storedFileSchema },
      },
    },
    async ({ params, body }) => {
      const flaw = await pngFlaw(body);
      if (flaw) throw fieldProblem(400, 'body', flaw);
      const key = formatBitmapKey(params);
      if ((await files.putOnce(key, body)) === 'conflict') {
        throw new HttpProblem(409, 'That key holds another picture. Choose a new revision.');
      }
      const file = { key, sizeBytes: body.length, sha256: await sha256Of(body) };
      await database.write((db) =>
        recordFile(db, { ...file, filmId: params.filmId, uploadedAt: timestamp(clock()) }),
      );
      return file;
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
