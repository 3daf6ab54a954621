import { filmColorInputSchema, portableNote, type ExportRequest } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { publishAfterCommit } from '../../platform/database/after-commit.ts';
import type { Queries } from '../../platform/database/database.ts';
import { HttpProblem, notFound } from '../../platform/http/problem.ts';
import type { Services } from '../../services.ts';
import { requireFilm } from '../films/films.ts';
import { listRows } from '../lists/list-rows.ts';
import { listSheets } from '../model-sheets/sheet-rows.ts';
import { shownNotes } from '../notes/note-rows.ts';
import { exportFlaw } from '../rendering/export-flaw.ts';
import { findShot, listShots, requireShot, shotOf } from '../shots/shot-rows.ts';
import { findSoundtrack } from '../sound/soundtracks.ts';
import { documentsOf, type FilmSource, type ShotSource } from './documents.ts';
import { deleteExport, KEPT_MS, QUEUE_TOPIC, UNFINISHED, type ExportRow } from './export-rows.ts';
import { exportFileName, isStill } from './file-name.ts';
import { keepFilm, keepShot } from './sources.ts';

const MOST_UNFINISHED = { ofUser: 8, inAll: 200 };
/** After this, a server that died while it was copying has left nothing. */
const COPYING_MS = 10 * MINUTE_MS;
const COPIED_IN_WRITE_MS = 5;

type Needs = Pick<Services, 'database' | 'contents' | 'clock'>;

interface Order {
  readonly userId: string;
  /** A shot's id, or a film's. */
  readonly id: string;
  readonly kind: 'shot' | 'film';
  readonly request: ExportRequest;
}

async function requireRoom(db: Queries, userId: string, at: string): Promise<void> {
  const unfinished = await db
    .selectFrom('exports')
    .select('userId')
    .where('status', 'in', UNFINISHED)
    .where('expiresAt', '>', at)
    .execute();
  if (unfinished.filter((row) => row.userId === userId).length >= MOST_UNFINISHED.ofUser) {
    const message = `You have ${MOST_UNFINISHED.ofUser} exports under way. Wait for one, or cancel it.`;
    throw new HttpProblem(429, message);
  }
  if (unfinished.length >= MOST_UNFINISHED.inAll) {
    throw new HttpProblem(503, 'The server has too many exports waiting. Try again later.');
  }
}

async function addRow(db: Queries, { userId, id, kind, request }: Order, nowMs: number): Promise<ExportRow> {
  const filmId = kind === 'film' ? id : (await requireShot(db, id)).filmId;
  await requireFilm(db, userId, filmId);
  await requireRoom(db, userId, timestamp(nowMs));
  return db
    .insertInto('exports')
    .values({
      id: randomUUID(),
      filmId,
      userId,
      shotId: kind === 'shot' ? id : null,
      request: JSON.stringify(request),
      fileName: '',
      frames: 0,
      status: 'copying',
      percent: 0,
      losses: '[]',
      attempts: 0,
      createdAt: timestamp(nowMs),
      expiresAt: timestamp(nowMs + COPYING_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function readFilm(db: Queries, { filmId, userId, shotId }: ExportRow) {
  const { title, width, height } = await requireFilm(db, userId, filmId);
  const colors = await listRows(db, 'filmColors', filmId);
  const palette = colors.map(({ fields }) => filmColorInputSchema.parse(JSON.parse(fields)));
  let end = 0;
  const shots = (await listShots(db, filmId))
    .map(({ id, revision, frameCount }) => ({
      id,
      revision,
      frameCount,
      placeFrames: (end += frameCount) - frameCount,
    }))
    .filter(({ id }) => shotId === null || id === shotId);
  if (shots.length === 0)
    throw shotId ? notFound('shot') : new HttpProblem(422, 'The film has no shots yet.');
  const soundtrack = await findSoundtrack(db, filmId);
  const modelSheets = shotId === null ? await listSheets(db, filmId) : [];
  return { facts: { title, width, height, palette, modelSheets }, soundtrack, shots } satisfies FilmSource;
}

/**
 * Copies the shots in short writes, so that a long film holds up no save. The last write copies again those that
 * have changed meanwhile, so the export is of the film as it stands in that one write.
 */
async function copyAndQueue({ database, contents, clock }: Needs, row: ExportRow, request: ExportRequest) {
  const copied = new Map<string, ShotSource>();
  /** Adds to `copies`, which count only once their write has committed. */
  async function copy(db: Queries, shotId: string, copies: Map<string, ShotSource>): Promise<void> {
    const shot = await findShot(db, shotId);
    if (!shot) return;
    const content = await contents.load(db, shot);
    const notes = request.format === 'pegbar' ? await shownNotes(db, shotId, content) : [];
    const source = {
      shot: shotOf(shot),
      content,
      ...(notes.length > 0 && { notes: notes.map((note) => portableNote(note, content)) }),
    };
    await keepShot(db, row.id, source);
    copies.set(shotId, source);
  }

  const toCopy = row.shotId ? [] : await database.read((db) => listShots(db, row.filmId));
  for (let start = 0; start < toCopy.length;) {
    const done = await database.write(async (db) => {
      const [copies, untilMs] = [new Map<string, ShotSource>(), performance.now() + COPIED_IN_WRITE_MS];
      let end = start;
      do await copy(db, toCopy[end++]!.id, copies);
      while (end < toCopy.length && performance.now() < untilMs);
      return { copies, end };
    });
    for (const [id, source] of done.copies) copied.set(id, source);
    start = done.end;
  }

  return database.write(async (db) => {
    const [film, shots] = [await readFilm(db, row), new Map(copied)];
    for (const { id, revision } of film.shots)
      if (shots.get(id)?.shot.revision !== revision) await copy(db, id, shots);
    await keepFilm(db, row.id, row.filmId, film);
    const unread = () => Promise.reject(new Error('No file is read before the export runs.'));
    const flaw = exportFlaw(documentsOf({ film, shots }, unread), request);
    if (flaw) throw new HttpProblem(422, flaw);

    const shot = row.shotId ? shots.get(row.shotId)!.shot : undefined;
    const length = film.shots.reduce((sum, { frameCount }) => sum + frameCount, 0);
    const { first, last } = request.frames ?? { first: 1, last: length };
    publishAfterCommit(db, QUEUE_TOPIC, '');
    return db
      .updateTable('exports')
      .set({
        status: 'queued',
        revision: shot?.revision ?? null,
        fileName: exportFileName(shot?.name ?? film.facts.title, request),
        frames: isStill(request) ? 1 : last - first + 1,
        expiresAt: timestamp(clock() + KEPT_MS),
      })
      .where('id', '=', row.id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('film'));
  });
}

/** Once this resolves, nothing that happens to the shots or to the server changes what is exported. */
export async function queueExport(services: Needs, order: Order): Promise<ExportRow> {
  const row = await services.database.write((db) => addRow(db, order, services.clock()));
  try {
    return await copyAndQueue(services, row, order.request);
  } catch (error) {
    await services.database.write((db) => deleteExport(db, row.id));
    throw error;
  }
}
