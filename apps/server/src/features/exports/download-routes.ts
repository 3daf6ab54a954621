import fastifyStatic from '@fastify/static';
import { signedLinkSchema } from '@pegbar/model';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { fileAnswer, idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { ownerOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { userTopic } from '../live/topics.ts';
import { requireExport } from './export-rows.ts';
import { exportFolders, resultName } from './folders.ts';
import { linkQuerySchema, signLink, userOfLink } from './signed-links.ts';

type Needs = Pick<Services, 'database' | 'bus' | 'installation' | 'tokens' | 'settings' | 'clock'>;

const filePathOf = (id: string) => `/exports/${id}/file`;

export async function addDownloadRoutes(app: Routes, services: Needs): Promise<void> {
  const { database, bus, settings, clock } = services;
  // The folder is made by the first export.
  const root = exportFolders(settings).work;
  await app.register(fastifyStatic, {
    root,
    suppressWarning: true,
    serve: false,
    cacheControl: false,
    index: false,
  });

  async function requireResult(userId: string, id: string) {
    const row = await database.read((db) => requireExport(db, userId, id, timestamp(clock())));
    if (row.status !== 'done') throw new HttpProblem(409, row.failure ?? 'The export is not finished yet.');
    const name = `${row.claimId}/${resultName(row)}`;
    const found = await stat(join(root, name)).catch(() => undefined);
    if (found?.size !== row.sizeBytes)
      throw new HttpProblem(410, 'The server no longer has that file. Export it again.');
    return { name, fileName: row.fileName };
  }

  app.post(
    '/exports/:id/link',
    {
      config: { access: ownerOf('export') },
      schema: {
        summary: 'A link that downloads a finished export, for ten minutes',
        params: idParamsSchema,
        response: { 200: signedLinkSchema },
      },
    },
    async (request) => {
      await requireResult(callerOf(request).id, request.params.id);
      return signLink(services, request, filePathOf(request.params.id));
    },
  );

  app.get(
    filePathOf(':id'),
    {
      config: { access: 'public' },
      schema: {
        summary: 'A finished export, by its signed link',
        params: idParamsSchema,
        querystring: linkQuerySchema,
        response: {
          200: fileAnswer('application/octet-stream', 'The file. A range of it may be asked for.'),
        },
      },
    },
    async ({ params: { id }, query }, reply) => {
      const user = await userOfLink(services, filePathOf(id), query.token);
      const { name, fileName } = await requireResult(user.id, id);
      // A long download ends too, if its reader is removed from the film.
      const checkAgain = () => void requireResult(user.id, id).catch(() => reply.raw.destroy());
      if (!reply.raw.closed) reply.raw.once('close', bus.subscribe(userTopic(user.id), checkAgain));
      return reply.download(name, fileName);
    },
  );
}
