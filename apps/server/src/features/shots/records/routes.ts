import { together, type Op } from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { timestamp } from '../../../platform/clock.ts';
import type { Queries } from '../../../platform/database/database.ts';
import type { Routes } from '../../../platform/http/create-http-app.ts';
import { fieldProblem, HttpProblem, notFound } from '../../../platform/http/problem.ts';
import { idParamsSchema, NO_CONTENT } from '../../../platform/http/schemas.ts';
import type { Services } from '../../../services.ts';
import { membersOf } from '../../access/access.ts';
import { callerOf } from '../../access/guard.ts';
import { requireWriteAccess } from '../../locks/lock-rows.ts';
import { requireRevision, requireShot, type ShotRow } from '../shot-rows.ts';
import { takeOps } from '../take-ops.ts';
import { DRAWINGS } from './drawings.ts';
import { LAYERS } from './layers.ts';
import { revisionSchema, type RecordKind } from './record-kind.ts';
import { SEQUENCES } from './sequences.ts';

type Needs = Pick<Services, 'database' | 'contents' | 'clock'>;
type Revised = { readonly revision?: number | undefined };

async function shotAround(db: Queries, noun: 'shot' | 'sequence' | 'drawing' | 'layer', id: string) {
  if (noun === 'shot') return requireShot(db, id);
  const row = await db.selectFrom(`${noun}s`).select('shotId').where('id', '=', id).executeTakeFirst();
  if (!row) throw notFound(noun);
  return requireShot(db, row.shotId);
}

/** The caller sent no ops, so a refusal must not speak of any. */
function withoutOps(error: unknown): unknown {
  if (!(error instanceof HttpProblem)) return error;
  const { status, detail, missingFiles } = error.body;
  if (missingFiles) return new HttpProblem(status, 'Upload that bitmap first.', { missingFiles });
  return fieldProblem(status, 'body', detail);
}

function addRecordRoutes<Found, Input extends Revised, Patch extends Revised>(
  app: Routes,
  { database, contents, clock }: Needs,
  kind: RecordKind<Found, Input, Patch>,
): void {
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

  /** `current` is what a stale `revision` is answered with. */
  async function change(
    db: Queries,
    request: FastifyRequest,
    { row, op, revision, current }: Revised & { row: ShotRow; op: Op; current?: object },
  ): Promise<void> {
    const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
    await requireWriteAccess(db, row, edit);
    requireRevision(row, revision, current);
    await takeOps(db, contents, row, { ops: [op] }, edit).catch((error: unknown) => {
      throw withoutOps(error);
    });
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
        await change(db, request, { row, op, revision: input.revision });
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
        await change(db, request, { row, op, revision: patch.revision, current: record });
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
        await change(db, request, { row, op: kind.remove(found), ...request.query, current: record });
      });
      reply.code(204);
    },
  );
}

/** Sequences, drawings and layers as ordinary resources. Every change is translated to an op. */
export function recordRoutes(app: Routes, services: Needs): void {
  addRecordRoutes(app, services, SEQUENCES);
  addRecordRoutes(app, services, DRAWINGS);
  addRecordRoutes(app, services, LAYERS);
}
