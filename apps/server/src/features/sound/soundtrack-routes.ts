import { filmSoundtrackSchema, shotSoundtrackSchema, soundtrackSchema } from '@pegbar/model';
import { timestamp } from '../../platform/clock.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { updateFilm } from '../films/films.ts';
import { announceFilmChange } from '../live/announce.ts';
import { findShot, listShots, requireShot, type Edit } from '../shots/shot-rows.ts';
import { takeOps } from '../shots/take-ops.ts';
import { roleIn } from '../team/members.ts';
import { requireSound } from './sound-rows.ts';
import { findSoundtrack, firstLineUp, placeInFilm, removeSoundtrack, setSoundtrack } from './soundtracks.ts';

type Needs = Pick<Services, 'database' | 'contents' | 'clock'>;

export function soundtrackRoutes(app: Routes, { database, contents, clock }: Needs): void {
  /** A shot that has an offset keeps it. Each takes a write of its own, so that a long film holds up no save. */
  async function lineUpShots(filmId: string, edit: Edit): Promise<void> {
    for (const { id } of await database.read((db) => listShots(db, filmId))) {
      await database.write(async (db) => {
        const row = await findShot(db, id);
        if (!row || (await contents.load(db, row)).soundtrackUse.offsetFrames !== null) return;
        await takeOps(db, contents, row, { ops: await firstLineUp(db, row) }, edit);
      });
    }
  }

  app.get(
    '/shots/:id/soundtrack',
    {
      config: { access: membersOf('shot') },
      schema: {
        summary: "The soundtrack of a shot's film, and the shot's place in that film",
        params: idParamsSchema,
        response: { 200: shotSoundtrackSchema },
      },
    },
    (request) =>
      database.read(async (db) => {
        const shot = await requireShot(db, request.params.id);
        return {
          soundtrack: await findSoundtrack(db, shot.filmId),
          placeFrames: await placeInFilm(db, shot),
          mayChange: (await roleIn(db, shot.filmId, callerOf(request).id)) === 'admin',
        };
      }),
  );

  app.get(
    '/films/:id/soundtrack',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: "A film's soundtrack",
        params: idParamsSchema,
        response: { 200: filmSoundtrackSchema },
      },
    },
    ({ params }) => database.read(async (db) => ({ soundtrack: await findSoundtrack(db, params.id) })),
  );

  app.put(
    '/films/:id/soundtrack',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: "Set or replace a film's soundtrack",
        params: idParamsSchema,
        body: soundtrackSchema,
        response: { 200: soundtrackSchema },
      },
    },
    async (request) => {
      const { params, body } = request;
      const edit = { userId: callerOf(request).id, at: timestamp(clock()) };
      await database.write(async (db) => {
        await requireSound(db, params.id, body.sound, 'sound');
        await setSoundtrack(db, params.id, body, edit.at);
        await updateFilm(db, params.id, { updatedAt: edit.at });
        announceFilmChange(db, params.id, 'film');
      });
      await lineUpShots(params.id, edit);
      return body;
    },
  );

  app.delete(
    '/films/:id/soundtrack',
    {
      config: { access: adminsOf('film') },
      schema: {
        summary: "Remove a film's soundtrack. Its shots keep their offsets",
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ params }, reply) => {
      await database.write(async (db) => {
        const at = timestamp(clock());
        await removeSoundtrack(db, params.id, at);
        await updateFilm(db, params.id, { updatedAt: at });
        announceFilmChange(db, params.id, 'film');
      });
      reply.code(204);
    },
  );
}
