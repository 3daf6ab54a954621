import type { ImportedBrushes } from '@pegbar/formats/brush-tips';
import type { Palette, Swatch } from '@pegbar/formats/palettes';
import { brushPresetSchema, formatTipKey, importedEntriesSchema, LIMITS } from '@pegbar/model';
import { hash, randomUUID } from 'node:crypto';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { addFilmColors, addPersonalColors, addPresets, addTips, listTipHashes } from './add-entries.ts';
import { keepFiles, type NewFile } from './keep-files.ts';
import { readEachOnThread } from './read-on-thread.ts';
import { FORM_TYPE, type AnswerUpload, type Upload } from './uploads.ts';

const PALETTE_JOB = new URL('./palette-job.ts', import.meta.url);
const BRUSHES_JOB = new URL('./brushes-job.ts', import.meta.url);
const ANSWER = { consumes: [FORM_TYPE], response: { 200: importedEntriesSchema } };

/** Palettes and brushes. What is there already is not added again. */
export function libraryImportRoutes(app: Routes, services: Services, answer: AnswerUpload): void {
  const { database, jobs, clock } = services;

  const colorsInto =
    (add: (db: Queries, swatches: Swatch[]) => Promise<number>) => async (upload: Upload) => {
      const palettes = await readEachOnThread<Palette>(jobs, PALETTE_JOB, upload);
      await upload.requireStillWanted();
      const added = await database.write((db) =>
        add(
          db,
          palettes.flatMap(({ swatches }) => swatches),
        ),
      );
      return { added, losses: palettes.flatMap(({ losses }) => losses) };
    };

  const brushesInto = (userId: string, tool: 'brush' | 'eraser') => async (upload: Upload) => {
    const sets = await readEachOnThread<ImportedBrushes>(jobs, BRUSHES_JOB, upload);
    const present = await database.read((db) => listTipHashes(db, userId));
    const keys = new Map(present.map(({ sha256, key }) => [sha256, key]));
    const tips: NewFile[] = [];
    function keyOf(png: Uint8Array): string {
      const sha256 = hash('sha256', png);
      if (!keys.has(sha256)) {
        keys.set(sha256, formatTipKey({ userId, tipId: randomUUID() }));
        tips.push({ key: keys.get(sha256)!, read: async () => Buffer.from(png) });
      }
      return keys.get(sha256)!;
    }
    const presets = sets
      .flatMap(({ brushes }) => brushes)
      .map(({ name, tip, settings }) => ({
        ...settings,
        tool,
        name,
        tipKey: typeof tip === 'string' ? tip : keyOf(tip),
      }));
    const added = await keepFiles(services, upload, tips, async (db, stored) => {
      await addTips(db, userId, stored, timestamp(clock()));
      return addPresets(db, userId, presets);
    });
    return { added, losses: sets.flatMap(({ losses }) => losses) };
  };

  app.post(
    '/palette-colors/import',
    {
      bodyLimit: LIMITS.paletteFileBytes,
      config: { access: 'signed-in' },
      schema: {
        ...ANSWER,
        summary: 'Add the colours of GPL, ASE, ACO, Procreate or hex files to your palette',
      },
    },
    (request, reply) =>
      answer(
        request,
        reply,
        colorsInto((db, colors) => addPersonalColors(db, callerOf(request).id, colors)),
      ),
  );

  app.post(
    '/films/:id/colors/import',
    {
      bodyLimit: LIMITS.paletteFileBytes,
      config: { access: membersOf('film') },
      schema: {
        ...ANSWER,
        summary: "Add the colours of GPL, ASE, ACO, Procreate or hex files to a film's palette",
        params: idParamsSchema,
      },
    },
    (request, reply) =>
      answer(
        request,
        reply,
        colorsInto((db, colors) => addFilmColors(db, request.params.id, colors)),
      ),
  );

  app.post(
    '/brush-presets/import',
    {
      bodyLimit: LIMITS.brushFileBytes,
      config: { access: 'signed-in' },
      schema: {
        ...ANSWER,
        summary: 'Add the brushes of ABR or GBR files to your own, with their tips',
        querystring: z.object({ tool: brushPresetSchema.shape.tool.default('brush') }),
      },
    },
    (request, reply) => answer(request, reply, brushesInto(callerOf(request).id, request.query.tool)),
  );
}
