import { filmInputSchema, filmPatchSchema, memberFilmSchema } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { announceFilmChange } from '../live/announce.ts';
import { finishRemovals } from '../media/collector.ts';
import { requireAdmin } from '../team/members.ts';
import { deleteFilm } from './delete-film.ts';
import { createFilm, listFilms, requireFilm, updateFilm } from './films.ts';

type Needs = Pick<Services, 'database' | 'chores' | 'clock'>;

export function filmRoutes(app: Routes, { database, chores, clock }: Needs): void {
  app.get(
    '/films',
    {
      config: { access: 'signed-in' },
      schema: { summary: 'Your films, the last changed first', response: { 200: memberFilmSchema.array() } },
    },
    (request) => database.read((db) => listFilms(db, callerOf(request).id)),
  );

  app.post(
    '/films',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Create a film, as its admin',
        body: filmInputSchema,
        response: { 201: memberFilmSchema },
      },
    },
    (request, reply) => {
      reply.code(201);
      return database.write((db) => createFilm(db, callerOf(request).id, request.body, timestamp(clock())));
    },
  );

  app.get(
    '/films/:id',
    {
      config: { access: membersOf('film') },
      schema: { summary: 'One film', params: idParamsSchema, response: { 200: memberFilmSchema } },
    },
    (request) => database.read((db) => requireFilm(db, callerOf(request).id, request.params.id)),
  );

  app.patch(
    '/films/:id',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: 'Rename a film',
        params: idParamsSchema,
        body: filmPatchSchema,
        response: { 200: memberFilmSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        await updateFilm(db, request.params.id, { title: request.body.title, updatedAt: timestamp(clock()) });
        announceFilmChange(db, request.params.id, 'film');
        return requireFilm(db, callerOf(request).id, request.params.id);
      }),
  );

  app.delete(
    '/films/:id',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: 'Delete a film, with its shots and files',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await database.write(async (db) => {
        await requireAdmin(db, request.params.id, callerOf(request).id);
        await deleteFilm(db, request.params.id);
      });
      await finishRemovals({ chores });
      reply.code(204);
    },
  );
}
