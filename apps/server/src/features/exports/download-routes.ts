import fastifyStatic from '@fastify/static';
import { signedLinkSchema } from '@pegbar/model';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { timestamp } from '../../platform/clock.ts';
import { hasAllPieces } from '../../platform/file-pieces.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem } from '../../platform/http/problem.ts';
import { fileAnswer, idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { ownerOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { userTopic } from '../live/topics.ts';
import { sendSharedResult, sharedResultFolder } from './cluster/shared-results.ts';
import { requireExport, type ExportRow } from './export-rows.ts';
import { exportFolders, resultName } from './folders.ts';
import { linkQuerySchema, signLink, userOfLink } from './signed-links.ts';

type Needs = Pick<Services, 'database' | 'files' | 'bus' | 'installation' | 'tokens' | 'settings' | 'clock'>;

const filePathOf = (id: string) => `/exports/${id}/file`;

export async function addDownloadRoutes(app: Routes, services: Needs): Promise<void> {
  const { database, files, bus, settings, clock } = services;
  // The folder is made by the first export.
  const root = exportFolders(settings).work;
  await app.register(fastifyStatic, {
    root,
    suppressWarning: true,
    serve: false,
    cacheControl: false,
    index: false,
  });

  const pathOf = (row: ExportRow) => `${row.claimId}/${resultName(row)}`;
  const findRow = (userId: string, id: string) =>
    database.read((db) => requireExport(db, userId, id, timestamp(clock())));

  async function isWhole(row: ExportRow): Promise<boolean> {
    if (settings.cluster) return hasAllPieces(files, sharedResultFolder(row.claimId!), row.sizeBytes!);
    return (await stat(join(root, pathOf(row))).catch(() => undefined))?.size === row.sizeBytes;
  }

  async function requireResult(userId: string, id: string) {
    const row = await findRow(userId, id);
    if (row.status !== 'done') throw new HttpProblem(409, row.failure ?? 'The export is not finished yet.');
    if (!(await isWhole(row)))
      throw new HttpProblem(410, 'The server no longer has that file. Export it again.');
    return row;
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
      const row = await requireResult(user.id, id);
      // A long download ends too, if its reader is removed from the film.
      const checkAgain = () => void findRow(user.id, id).catch(() => reply.raw.destroy());
      if (!reply.raw.closed) reply.raw.once('close', bus.subscribe(userTopic(user.id), checkAgain));
      return settings.cluster
        ? sendSharedResult(reply, files, row)
        : reply.download(pathOf(row), row.fileName);
    },
  );
}
