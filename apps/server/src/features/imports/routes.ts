import { FILM_FILE, SHOT_FILE } from '@pegbar/formats/shot-folder';
import { importedContentSchema, importedShotsSchema, LIMITS, nameSchema } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import pLimit from 'p-limit';
import { z } from 'zod';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { adminsOf, membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { createFilm, requireFilm } from '../films/films.ts';
import { requireLivingFilm } from '../media/discard.ts';
import { recordFile } from '../media/file-rows.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { findSoundtrack } from '../sound/soundtracks.ts';
import { addShots, contentToAdd } from './add-shots.ts';
import { keepFiles } from './keep-files.ts';
import { libraryImportRoutes } from './library-routes.ts';
import { readApart, type ReaderTask } from './read-apart.ts';
import type { Staged } from './stage-shots.ts';
import { FORM_TYPE, takeUploads, type Upload } from './uploads.ts';

const READERS_AT_ONCE = 2;
const bodyLimit = LIMITS.importedFileBytes;
const consumes = [FORM_TYPE];
/** `npm run sample` draws it. Named in this way, it goes into the packed server too. */
const sampleFilm = () => createRequire(import.meta.url).resolve('./sample-film.pegbar');

const querystring = z.object({
  name: nameSchema.optional().meta({ description: 'For a shot that has none, in place of its file’s.' }),
  panels: z.stringbool().default(false).meta({ description: 'Each image becomes a shot.' }),
});

/** Files that came in folders are read as a folder, whose name a shot may take. */
function pathsOf({ folder, names }: Upload): string[] {
  if (!names.some((name) => name.includes('/'))) return names.map((name) => join(folder, name));
  const [top = ''] = names[0]!.split('/');
  return [names.every((name) => name.startsWith(`${top}/`)) ? join(folder, top) : folder];
}

const isOurOwn = ({ names }: Upload) =>
  names.every((name) => /\.pegbar$/i.test(name)) ||
  names.some((name) => [SHOT_FILE, FILM_FILE].includes(basename(name).toLowerCase()));

export function importRoutes(app: Routes, services: Services): void {
  const { database, contents, clock, settings } = services;
  const answer = takeUploads(app, services);
  const inTurn = pLimit(READERS_AT_ONCE);
  const editBy = (userId: string) => ({ userId, at: timestamp(clock()) });

  function read(
    upload: Upload,
    task: Pick<ReaderTask, 'filmId' | 'name' | 'fitTo' | 'panels'>,
  ): Promise<Staged> {
    const { signal, scratch, onProgress } = upload;
    return new Promise((resolve, reject) => {
      // An import that is cancelled while it waits frees its files at once.
      const leaveQueue = () => reject(signal.reason);
      signal.addEventListener('abort', leaveQueue);
      inTurn(() => {
        signal.removeEventListener('abort', leaveQueue);
        onProgress({ stage: 'reading', done: 0 });
        return readApart({ ...task, paths: pathsOf(upload), scratch, ffmpeg: settings.ffmpeg }, upload);
      }).then(resolve, reject);
    });
  }

  /** One write holds all three steps. `findFilm` makes sure that there is a film to own the files. */
  function keep<Result>(
    upload: Upload,
    { files }: Staged,
    findFilm: (db: Queries) => Promise<string>,
    use: (db: Queries) => Promise<Result>,
  ): Promise<Result> {
    const wanted = files.map(({ key, path }) => ({ key, read: () => readFile(path) }));
    return keepFiles(services, upload, wanted, async (db, stored) => {
      const filmId = await findFilm(db);
      for (const file of stored) await recordFile(db, file, filmId, timestamp(clock()));
      return use(db);
    });
  }

  const living = (filmId: string) => (db: Queries) => requireLivingFilm(db, filmId).then(() => filmId);

  async function addFilm(upload: Upload, userId: string, options: Pick<ReaderTask, 'name' | 'panels'> = {}) {
    const filmId = randomUUID();
    const staged = await read(upload, { ...options, filmId });
    const { name, ...first } = staged.shots[0]!;
    const { title, width, height } = staged.film ?? { ...first, title: options.name ?? name };
    const edit = editBy(userId);
    const create = async (db: Queries) =>
      (await createFilm(db, edit.userId, { title, width, height }, edit.at, filmId)).id;
    return keep(upload, staged, create, (db) => addShots(db, contents, filmId, staged, edit));
  }

  app.post(
    '/films/import',
    {
      bodyLimit,
      config: { access: 'signed-in' },
      schema: {
        summary: 'Create a film from a .pegbar file, or from anything that makes shots',
        consumes,
        querystring,
        response: { 201: importedShotsSchema },
      },
    },
    (request, reply) =>
      answer(request, reply.code(201), (upload) => addFilm(upload, callerOf(request).id, request.query)),
  );

  app.post(
    '/films/sample',
    {
      config: { access: 'signed-in' },
      schema: {
        summary: 'Create a film of one’s own from the sample film',
        response: { 201: importedShotsSchema },
      },
    },
    (request, reply) =>
      answer(request, reply.code(201), (upload) => addFilm(upload, callerOf(request).id), sampleFilm()),
  );

  app.post(
    '/films/:id/shots/import',
    {
      bodyLimit,
      config: { access: adminsOf('film') },
      schema: {
        summary: 'Import files as new shots, at the end of a film',
        consumes,
        params: idParamsSchema,
        querystring,
        response: { 201: importedShotsSchema },
      },
    },
    (request, reply) =>
      answer(request, reply.code(201), async (upload) => {
        const [filmId, userId] = [request.params.id, callerOf(request).id];
        const { width, height } = await database.read((db) => requireFilm(db, userId, filmId));
        const staged = await read(upload, {
          ...request.query,
          filmId,
          fitTo: isOurOwn(upload) ? undefined : { width, height },
        });
        return keep(upload, staged, living(filmId), (db) =>
          addShots(db, contents, filmId, staged, editBy(userId)),
        );
      }),
  );

  app.post(
    '/shots/:id/prepare-import',
    {
      bodyLimit,
      config: { access: membersOf('shot') },
      schema: {
        summary:
          'Read files as sequences and sounds of this shot’s size, for ops to add. The shot does not change',
        consumes,
        params: idParamsSchema,
        response: { 200: importedContentSchema },
      },
    },
    (request, reply) =>
      answer(request, reply, async (upload) => {
        const { filmId, width, height } = await database.read((db) => requireShot(db, request.params.id));
        const staged = await read(upload, { filmId, fitTo: { width, height } });
        const content = contentToAdd(staged, await database.read((db) => findSoundtrack(db, filmId)));
        return keep(upload, staged, living(filmId), async () => content);
      }),
  );

  libraryImportRoutes(app, services, answer);
}
