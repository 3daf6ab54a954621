import { LIMITS } from '@pegbar/model';
import { readImageHeader } from '@pegbar/render';
import pLimit from 'p-limit';
import { z } from 'zod';
import { bytesSchema, takeBytes } from '../../platform/http/byte-bodies.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import { pngAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';

const FILE_TYPE = 'application/octet-stream';
const DAMAGED_IMAGE = 'That image is damaged, or of a kind that Pegbar cannot read.';
/** Each holds its file in memory while it waits. */
const MOST_AT_ONCE = 8;

const sideSchema = z.coerce.number().int().min(1).max(LIMITS.bitmapSidePx).default(LIMITS.shotSidePx);

function problemFor(error: unknown): HttpProblem {
  if (error instanceof HttpProblem) return error;
  const isLate =
    error instanceof Error && (error.name === 'AbortError' || error.message.startsWith('timeout'));
  return fieldProblem(
    422,
    'body',
    isLate ? 'That image took too long to convert. Try a smaller one.' : DAMAGED_IMAGE,
  );
}

export function imageRoutes(app: Routes, { jobs }: Pick<Services, 'jobs'>): void {
  // One at a time bounds the memory, and leaves Node's other threads to the files that are being saved.
  const inTurn = pLimit(1);
  let underWay = 0;
  takeBytes(app, [FILE_TYPE, /^image\//]);

  app.post(
    '/images/convert',
    {
      bodyLimit: LIMITS.importedImageBytes,
      config: { access: 'signed-in' },
      schema: {
        summary: 'Turn an image file into an upright sRGB PNG that fits within a size',
        consumes: [FILE_TYPE],
        querystring: z.object({ width: sideSchema, height: sideSchema }),
        body: bytesSchema('Send an image file.'),
        response: { 200: pngAnswer },
      },
      async onRequest(_request, reply) {
        if (underWay >= MOST_AT_ONCE)
          throw new HttpProblem(503, 'The server is busy. Try again in a moment.');
        underWay++;
        reply.raw.once('close', () => underWay--);
      },
    },
    async ({ body, query, log }, reply) => {
      const header = readImageHeader(body);
      if (typeof header === 'string') throw fieldProblem(422, 'body', header);
      // Loaded only now, so that libvips costs a server nothing until it is needed.
      const { convertImage } = await import('./convert-image.ts');
      const png = await inTurn(async () => {
        if (reply.raw.closed) throw new HttpProblem(400, 'The request was cancelled.');
        return convertImage(jobs, header.format, body, query);
      }).catch((error: unknown) => {
        log.warn({ err: error }, 'An image was not converted.');
        throw problemFor(error);
      });
      reply.type('image/png');
      return png;
    },
  );
}
