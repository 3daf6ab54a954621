import { idSchema, LIMITS, peaksKey, pieceKey, soundKey, soundSchema } from '@pegbar/model';
import { z } from 'zod';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem, HttpProblem, notFound } from '../../platform/http/problem.ts';
import { idParamsSchema, fileAnswer } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { admitRequest } from '../access/guard.ts';
import { decodeSound } from './decode-sound.ts';
import { storeSound } from './store-sound.ts';
import { withUploadedFile } from './uploaded-file.ts';

const FILE_TYPE = 'application/octet-stream';
/** Each has a file on disk, and then an ffmpeg. */
const MOST_AT_ONCE = 4;
/** Under the two minutes of silence after which a connection is closed. */
const LONGEST_CONVERSION_MS = 110_000;

const FOLDER = '/media/films/:filmId/sounds/:soundId';
const folderSchema = z.object({ filmId: idSchema, soundId: idSchema });
const pieceSchema = folderSchema.extend({
  n: z
    .string()
    .regex(/^(0|[1-9]\d{0,5})$/, 'Use a whole number.')
    .transform(Number),
});

type Needs = Pick<Services, 'database' | 'files' | 'clock' | 'ffmpeg' | 'tokens'>;

export function soundRoutes(app: Routes, services: Needs): void {
  const { files, ffmpeg } = services;
  let underWay = 0;
  app.removeAllContentTypeParsers();
  // The route reads the body itself.
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  async function convert(filmId: string, path: string, cancelled: AbortSignal) {
    const late = AbortSignal.timeout(LONGEST_CONVERSION_MS);
    try {
      return await storeSound(
        services,
        filmId,
        decodeSound(ffmpeg, path, AbortSignal.any([cancelled, late])),
      );
    } catch (error) {
      throw late.aborted
        ? fieldProblem(422, 'body', 'That sound took too long to convert. Try a shorter one.')
        : error;
    }
  }

  async function requireFile(key: string): Promise<Buffer> {
    const file = await files.read(key);
    if (!file) throw notFound('file');
    return file;
  }

  app.post(
    '/films/:id/sounds',
    {
      bodyLimit: LIMITS.importedSoundBytes,
      config: { access: membersOf('film') },
      schema: {
        summary:
          'Import a sound, for a clip or the soundtrack. The body is a WAV, MP3, M4A, FLAC or Ogg file',
        consumes: [FILE_TYPE],
        params: idParamsSchema,
        response: { 201: soundSchema },
      },
    },
    async (request, reply) => {
      if (underWay >= MOST_AT_ONCE) throw new HttpProblem(503, 'The server is busy. Try again in a moment.');
      const left = new AbortController();
      reply.raw.once('close', () => left.abort());
      underWay++;
      try {
        const sound = await withUploadedFile(request, async (path) => {
          await admitRequest(services, request);
          return convert(request.params.id, path, left.signal);
        });
        reply.code(201);
        return sound;
      } catch (error) {
        throw left.signal.aborted ? new HttpProblem(400, 'The request was cancelled.') : error;
      } finally {
        underWay--;
      }
    },
  );

  app.get(
    `${FOLDER}/:n.wav`,
    {
      config: { access: membersOf('film', 'filmId') },
      schema: {
        summary: 'Download five seconds of a sound. Its pieces count from 0',
        params: pieceSchema,
        response: { 200: fileAnswer('audio/wav', 'The piece.') },
      },
    },
    async ({ params: { filmId, soundId, n } }, reply) => {
      const wav = await requireFile(pieceKey(soundKey(filmId, soundId), n));
      reply.type('audio/wav');
      return wav;
    },
  );

  app.get(
    `${FOLDER}/peaks.bin`,
    {
      config: { access: membersOf('film', 'filmId') },
      schema: {
        summary: "Download a sound's waveform",
        params: folderSchema,
        response: { 200: fileAnswer(FILE_TYPE, 'One byte for each 250 samples.') },
      },
    },
    ({ params: { filmId, soundId } }) => requireFile(peaksKey(soundKey(filmId, soundId))),
  );
}
