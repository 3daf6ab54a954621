import { together } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Queries } from '../../../platform/database/database.ts';
import type { Routes } from '../../../platform/http/create-http-app.ts';
import { notFound } from '../../../platform/http/problem.ts';
import { idParamsSchema, NO_CONTENT } from '../../../platform/http/schemas.ts';
import { membersOf } from '../../access/access.ts';
import { requireShot } from '../shot-rows.ts';
import { cameraRoutes } from './camera-routes.ts';
import { DRAWINGS } from './drawings.ts';
import { LAYERS } from './layers.ts';
import { revisionSchema, type RecordKind } from './record-kind.ts';
import { SEQUENCES } from './sequences.ts';
import { takeChange, type Needs, type Revised } from './take-change.ts';

async function shotAround(db: Queries, noun: 'shot' | 'sequence' | 'drawing' | 'layer', id: string) {
  if (noun === 'shot') return requireShot(db, id);
  const row = await db.selectFrom(`${noun}s`).select('shotId').where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound(noun);
  return requireShot(db, row.shotId);
}

function addRecordRoutes<Found, Input extends Revised, Patch extends Revised>(
  app: Routes,
  needs: Needs,
  kind: RecordKind<Found, Input, Patch>,
): void {
  const { database, contents } = needs;
  const { noun, parent } = kind;
  const [listPath, recordPath] = [`/${parent}s/:id/${noun}s`, `/${noun}s/:id`];
  const [ofParent, ofRecord] = [{ access: membersOf(parent) }, { access: membersOf(noun) }];
  const answer = kind.recordSchema.extend({ revision: revisionSchema });
  const params = idParamsSchema;

  async function open(db: Queries, id: string) {
    const row = await shotAround(db, noun, id);
    const content = await contents.load(db, row);
    const found = kind.find(content, id);
    if (!found) throw notFound(noun);
    return {
      row,
      content,
      found,
      record: { ...kind.show({ id: row.id, content }, found), revision: row.revision },
    };
  }

  app.get(
    listPath,
    {
      config: ofParent,
      schema: {
        summary: `A ${parent}'s ${noun}s, ${kind.listOrder}`,
        params,
        response: { 200: answer.array() },
      },
    },
    (request) =>
      database.read(async (db) => {
        const row = await shotAround(db, parent, request.params.id);
        const records = kind.list({ id: row.id, content: await contents.load(db, row) }, request.params.id);
        return records.map((record) => ({ ...record, revision: row.revision }));
      }),
  );

  app.post(
    listPath,
    {
      config: ofParent,
      schema: {
        summary: `Add a ${noun} to a ${parent}`,
        params,
        body: kind.inputSchema,
        response: { 201: answer },
      },
    },
    (request, reply) => {
      reply.code(201);
      return database.write(async (db) => {
        const [id, input] = [randomUUID(), request.body as Input];
        const row = await shotAround(db, parent, request.params.id);
        const op = kind.create(await contents.load(db, row), request.params.id, id, input);
        await takeChange(db, needs, request, { row, op, revision: input.revision });
        return (await open(db, id)).record;
      });
    },
  );

  app.get(
    recordPath,
    { config: ofRecord, schema: { summary: `One ${noun}`, params, response: { 200: answer } } },
    (request) => database.read(async (db) => (await open(db, request.params.id)).record),
  );

  app.patch(
    recordPath,
    {
      config: ofRecord,
      schema: {
        summary: `Change or move a ${noun}`,
        params,
        body: kind.patchSchema,
        response: { 200: answer },
      },
    },
    (request) =>
      database.write(async (db) => {
        const patch = request.body as Patch;
        const { row, content, found, record } = await open(db, request.params.id);
        const op = together(kind.update(content, found, patch));
        await takeChange(db, needs, request, { row, op, revision: patch.revision, current: record });
        return (await open(db, request.params.id)).record;
      }),
  );

  app.delete(
    recordPath,
    {
      config: ofRecord,
      schema: {
        summary: `Delete a ${noun}, with all that is in it`,
        params,
        querystring: z.object({ revision: z.coerce.number().pipe(revisionSchema).optional() }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await database.write(async (db) => {
        const { row, found, record } = await open(db, request.params.id);
        await takeChange(db, needs, request, {
          row,
          op: kind.remove(found),
          ...request.query,
          current: record,
        });
      });
      reply.code(204);
    },
  );
}

/** Sequences, drawings, layers and the camera as ordinary resources. Every change is translated to an op. */
export function recordRoutes(app: Routes, services: Needs): void {
  addRecordRoutes(app, services, SEQUENCES);
  addRecordRoutes(app, services, DRAWINGS);
  addRecordRoutes(app, services, LAYERS);
  cameraRoutes(app, services);
}
