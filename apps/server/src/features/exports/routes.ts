import { exportJobSchema, exportRequestSchema } from '@pegbar/model';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf, ownerOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { addDownloadRoutes } from './download-routes.ts';
import { deleteExport, exportsOf, jobOf, requireExport } from './export-rows.ts';
import { queueExport } from './queue-export.ts';
import { CLEAR_EXPORTS, startExportWorkers } from './workers.ts';

const forOwner = { access: ownerOf('export') };

export async function exportRoutes(app: Routes, services: Services): Promise<void> {
  const { database, chores, clock } = services;
  const makes = services.settings.cluster?.serversRender ?? true;
  app.addHook('preClose', await startExportWorkers(services, { makes, log: app.log }));
  await addDownloadRoutes(app, services);

  for (const kind of ['shot', 'film'] as const) {
    app.post(
      `/${kind}s/:id/exports`,
      {
        config: { access: membersOf(kind) },
        schema: {
          summary: `Start an export of a ${kind}, as it is saved now`,
          params: idParamsSchema,
          body: exportRequestSchema,
          response: { 201: exportJobSchema },
        },
      },
      async (request, reply) => {
        const order = { userId: callerOf(request).id, id: request.params.id, kind, request: request.body };
        const row = await queueExport(services, order);
        reply.code(201);
        return jobOf(row);
      },
    );
  }

  app.get(
    '/exports',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Your exports, newest first', response: { 200: z.array(exportJobSchema) } },
    },
    async (request) =>
      (await database.read((db) => exportsOf(db, callerOf(request).id, timestamp(clock())).execute())).map(
        jobOf,
      ),
  );

  app.get(
    '/exports/:id',
    {
      config: forOwner,
      schema: {
        summary: 'An export and its progress',
        params: idParamsSchema,
        response: { 200: exportJobSchema },
      },
    },
    (request) =>
      database.read(async (db) =>
        jobOf(await requireExport(db, callerOf(request).id, request.params.id, timestamp(clock()))),
      ),
  );

  app.delete(
    '/exports/:id',
    {
      config: forOwner,
      schema: {
        summary: 'Cancel an export, or remove its result',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ params }, reply) => {
      await database.write((db) => deleteExport(db, params.id));
      void chores.run(CLEAR_EXPORTS);
      reply.code(204);
    },
  );
}
