import {
  idSchema,
  nameWithSuffix,
  restoreAnswerSchema,
  shotSchema,
  versionContentSchema,
  versionInputSchema,
  versionPatchSchema,
  versionSchema,
} from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, pngAnswer, UNCHECKED_ANSWERS } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { createShotFrames, frameParamsSchema, frameQuerySchema } from '../frames/shot-frames.ts';
import { createShotFrom } from '../shots/create-shot.ts';
import { requireShot, shotOf } from '../shots/shot-rows.ts';
import { keepVersion } from './keep-version.ts';
import { contentOfVersion } from './past-records.ts';
import { restoreVersion } from './restore.ts';
import { startVersionUpkeep } from './upkeep.ts';
import {
  requireVersion,
  shownVersion,
  shownVersions,
  updateVersion,
  versionsOfShot,
} from './version-rows.ts';

const ONE = '/shots/:id/versions/:versionId';
const versionParamsSchema = idParamsSchema.extend({ versionId: idSchema });
const forMembers = { access: membersOf('shot') };

type Needs = Pick<Services, 'database' | 'contents' | 'chores' | 'clock' | 'files' | 'jobs'>;

export function versionRoutes(app: Routes, services: Needs): void {
  const { database, contents, clock } = services;
  const editOf = (request: FastifyRequest) => ({ userId: callerOf(request).id, at: timestamp(clock()) });
  const drawFrame = createShotFrames(services);
  startVersionUpkeep(app, services);

  async function loadVersion(db: Queries, { id, versionId }: { id: string; versionId: string }) {
    const [row, version] = [await requireShot(db, id), await requireVersion(db, id, versionId)];
    return { row, version, content: await contentOfVersion(db, version, await contents.load(db, row)) };
  }

  app.get(
    '/shots/:id/versions',
    {
      config: forMembers,
      schema: {
        summary: "A shot's versions, newest first",
        params: idParamsSchema,
        response: { 200: versionSchema.array() },
      },
    },
    ({ params }) =>
      database.read(async (db) => shownVersions(db, await versionsOfShot(db, params.id).execute())),
  );

  app.post(
    '/shots/:id/versions',
    {
      config: forMembers,
      schema: {
        summary: 'Keep a shot as it is now, under a name',
        params: idParamsSchema,
        body: versionInputSchema,
        response: { 201: versionSchema },
      },
    },
    ({ params, body: { name } }, reply) => {
      reply.code(201);
      return database.write(async (db) => {
        const row = await requireShot(db, params.id);
        return shownVersion(
          db,
          await keepVersion(db, row, { reason: 'named', name, keptAt: timestamp(clock()) }),
        );
      });
    },
  );

  app.get(
    ONE,
    {
      config: forMembers,
      schema: { summary: 'One version', params: versionParamsSchema, response: { 200: versionSchema } },
    },
    ({ params }) =>
      database.read(async (db) => shownVersion(db, await requireVersion(db, params.id, params.versionId))),
  );

  app.patch(
    ONE,
    {
      config: forMembers,
      schema: {
        summary: 'Name a version, or with null take its name away',
        params: versionParamsSchema,
        body: versionPatchSchema,
        response: { 200: versionSchema },
      },
    },
    ({ params, body }) =>
      database.write(async (db) => {
        const version = await requireVersion(db, params.id, params.versionId);
        return shownVersion(db, await updateVersion(db, version, body));
      }),
  );

  app.get(
    `${ONE}/content`,
    {
      ...UNCHECKED_ANSWERS,
      config: forMembers,
      schema: {
        summary: 'A version with all its sequences, drawings, layers and sounds',
        params: versionParamsSchema,
        response: { 200: versionContentSchema },
      },
    },
    ({ params }) =>
      database.read(async (db) => {
        const { version, content } = await loadVersion(db, params);
        const { sequences, camera, soundClips, soundtrackUse } = content;
        return { version: await shownVersion(db, version), sequences, camera, soundClips, soundtrackUse };
      }),
  );

  app.get(
    `${ONE}/frames/:n.png`,
    {
      config: forMembers,
      schema: {
        summary: 'One frame of a version',
        params: frameParamsSchema.extend(versionParamsSchema.shape),
        querystring: frameQuerySchema,
        response: { 200: pngAnswer },
      },
    },
    async ({ params, query }, reply) => {
      const { row, content } = await database.read((db) => loadVersion(db, params));
      const png = await drawFrame({ ...row, content }, params.n, query);
      reply.type('image/png');
      return png;
    },
  );

  app.post(
    `${ONE}/restore`,
    {
      ...UNCHECKED_ANSWERS,
      config: forMembers,
      schema: {
        summary: 'Make a shot as it was, keeping a version of it first',
        params: versionParamsSchema,
        response: { 200: restoreAnswerSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const { id, versionId } = request.params;
        const [row, version] = [await requireShot(db, id), await requireVersion(db, id, versionId)];
        return restoreVersion(db, contents, row, version, editOf(request));
      }),
  );

  app.post(
    `${ONE}/duplicate`,
    {
      config: { access: adminsOf('shot') },
      schema: {
        summary: 'Open a version as a new shot, right after its own',
        params: versionParamsSchema,
        response: { 201: shotSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return database.write(async (db) => {
        const { row, version, content } = await loadVersion(db, request.params);
        const { id: afterShotId, filmId, width, height } = row;
        const name = nameWithSuffix(row.name, `v${version.number}`);
        const source = { filmId, afterShotId, name, width, height, cutFrames: version.cutFrames, content };
        return shotOf(await createShotFrom(db, contents, source, editOf(request)));
      });
    },
  );
}
