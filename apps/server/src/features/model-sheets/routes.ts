import { modelSheetInputSchema, modelSheetSchema, parseBitmapKey } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { fieldProblem, HttpProblem } from '../../platform/http/problem.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { missingAmong } from '../media/file-rows.ts';
import { addSheet, listSheets, removeSheet, renameSheet, requireSheet } from './sheet-rows.ts';

const ofFilm = { access: membersOf('film') };
const ofSheet = { access: membersOf('model sheet') };

export function modelSheetRoutes(
  app: Routes,
  { database, clock }: Pick<Services, 'database' | 'clock'>,
): void {
  app.get(
    '/films/:id/model-sheets',
    {
      config: ofFilm,
      schema: {
        summary: "List a film's model sheets, oldest first",
        params: idParamsSchema,
        response: { 200: modelSheetSchema.array() },
      },
    },
    ({ params }) => database.read((db) => listSheets(db, params.id)),
  );

  app.post(
    '/films/:id/model-sheets',
    {
      config: ofFilm,
      schema: {
        summary: 'Make an uploaded bitmap a model sheet of its film',
        params: idParamsSchema,
        body: modelSheetInputSchema,
        response: { 201: modelSheetSchema },
      },
    },
    ({ params, body }, reply) => {
      // Refused before any look-up, so the answer cannot tell which files another film has.
      if (parseBitmapKey(body.bitmapKey)?.filmId !== params.id)
        throw fieldProblem(400, 'bitmapKey', 'A model sheet can only show a file of its own film.');
      reply.code(201);
      return database.write(async (db) => {
        const missingFiles = await missingAmong(db, [body.bitmapKey]);
        if (missingFiles.length > 0)
          throw new HttpProblem(409, 'Upload the file that this sheet names, then send it again.', {
            missingFiles,
          });
        return addSheet(db, params.id, body);
      });
    },
  );

  app.get(
    '/model-sheets/:id',
    {
      config: ofSheet,
      schema: { summary: 'One model sheet', params: idParamsSchema, response: { 200: modelSheetSchema } },
    },
    ({ params }) => database.read((db) => requireSheet(db, params.id)),
  );

  app.patch(
    '/model-sheets/:id',
    {
      config: ofSheet,
      schema: {
        summary: 'Rename a model sheet',
        params: idParamsSchema,
        body: modelSheetInputSchema.pick({ name: true }),
        response: { 200: modelSheetSchema },
      },
    },
    ({ params, body }) =>
      database.write(async (db) => renameSheet(db, await requireSheet(db, params.id), body.name)),
  );

  app.delete(
    '/model-sheets/:id',
    {
      config: ofSheet,
      schema: { summary: 'Remove a model sheet from its film', params: idParamsSchema, response: NO_CONTENT },
    },
    async ({ params }, reply) => {
      await database.write(async (db) =>
        removeSheet(db, await requireSheet(db, params.id), timestamp(clock())),
      );
      reply.code(204);
    },
  );
}
