import { positionSchema } from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Database, Queries } from '../../platform/database/database.ts';
import type { ListTableName } from '../../platform/database/tables.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import { membersOf, type Access, type FilmAccess, type OwnerAccess } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { countRows, deleteRow, findRow, insertRow, listRows, type ListRow } from './list-rows.ts';

/** A short, ordered list of small records, which belongs to one user or to one film. */
interface OwnedList {
  readonly table: ListTableName;
  /** For a film's list, `:id` is the film's. */
  readonly listPath: string;
  readonly recordPath: string;
  /** Who may reach a record. It also says whether a user or a film owns the list. */
  readonly access: OwnerAccess | FilmAccess;
  /** Such as "your palette". */
  readonly title: string;
  readonly inputSchema: z.ZodObject;
  readonly recordSchema: z.ZodObject;
  readonly most: number;
  readonly messageIfFull: string;
}

const USER_OWNED = {
  field: 'userId',
  listAccess: 'signed-in',
  params: {},
  idIn: (request: FastifyRequest) => callerOf(request).id,
} as const;

const FILM_OWNED = {
  field: 'filmId',
  listAccess: membersOf('film'),
  params: { params: idParamsSchema },
  idIn: ({ params }: FastifyRequest) => idParamsSchema.parse(params).id,
} as const;

/** Zod's own `partial` keeps defaults, which would reset every field that a PATCH leaves out. */
function patchSchemaOf({ shape }: z.ZodObject) {
  const fields = Object.entries<z.ZodType>(shape).map(
    ([name, field]) => [name, z.optional(field instanceof z.ZodDefault ? field.unwrap() : field)] as const,
  );
  return z.object({ ...Object.fromEntries(fields), position: positionSchema.optional() });
}

export function addListRoutes(app: Routes, database: Database, list: OwnedList): void {
  const { table, listPath, recordPath, access, title, recordSchema } = list;
  const owner = access.role === 'owner' ? USER_OWNED : FILM_OWNED;
  const config: { access: Access } = { access: owner.listAccess };
  const { params } = owner;
  const fieldsOf = (row: ListRow) => JSON.parse(row.fields) as Record<string, unknown>;
  // Parsing gives an old record the defaults of fields that were added since.
  const recordOf = (row: ListRow) =>
    recordSchema.parse({ ...fieldsOf(row), id: row.id, position: row.position, [owner.field]: row.ownerId });

  async function requireRow(db: Queries, id: string): Promise<ListRow> {
    const row = await findRow(db, table, id);
    if (!row) throw notFound(access.of);
    return row;
  }

  app.get(
    listPath,
    { config, schema: { summary: `List ${title}`, ...params, response: { 200: recordSchema.array() } } },
    async (request) => (await database.read((db) => listRows(db, table, owner.idIn(request)))).map(recordOf),
  );

  app.post(
    listPath,
    {
      config,
      schema: {
        summary: `Add a ${access.of} at the end of ${title}`,
        ...params,
        body: list.inputSchema,
        response: { 201: recordSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return database.write(async (db) => {
        const ownerId = owner.idIn(request);
        if ((await countRows(db, table, ownerId)) >= list.most)
          throw new HttpProblem(422, list.messageIfFull);
        return recordOf(await insertRow(db, table, { ownerId, fields: JSON.stringify(request.body) }));
      });
    },
  );

  app.get(
    recordPath,
    {
      config: { access },
      schema: {
        summary: `One ${access.of} of ${title}`,
        params: idParamsSchema,
        response: { 200: recordSchema },
      },
    },
    async (request) => recordOf(await database.read((db) => requireRow(db, request.params.id))),
  );

  app.patch(
    recordPath,
    {
      config: { access },
      schema: {
        summary: `Change or move a ${access.of} of ${title}`,
        params: idParamsSchema,
        body: patchSchemaOf(list.inputSchema),
        response: { 200: recordSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const row = await requireRow(db, request.params.id);
        const { position = row.position, ...changes } = request.body;
        const fields = JSON.stringify({ ...fieldsOf(row), ...changes });
        await deleteRow(db, table, row);
        return recordOf(await insertRow(db, table, { ...row, position, fields }));
      }),
  );

  app.delete(
    recordPath,
    {
      config: { access },
      schema: { summary: `Delete a ${access.of} of ${title}`, params: idParamsSchema, response: NO_CONTENT },
    },
    async (request, reply) => {
      await database.write(async (db) => deleteRow(db, table, await requireRow(db, request.params.id)));
      reply.code(204);
    },
  );
}
