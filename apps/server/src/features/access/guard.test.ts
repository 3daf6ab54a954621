import type { Sound } from '@pegbar/model';
import Fastify from 'fastify';
import { request } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, signedIn, type Client, type Person } from '../../testing/client.ts';
import { makeWav, startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';
import { membersOf } from './access.ts';
import { guardRoutes } from './guard.ts';

type Statuses = readonly [anonymous: number, outsider: number, artist: number, admin: number];
const anyone = (status = 200): Statuses => [status, status, status, status];
const users = (status = 200): Statuses => [401, status, status, status];
const members = (status = 200): Statuses => [401, 404, status, status];
const admins = (status = 200): Statuses => [401, 404, 403, status];
/** For what the artist has made for their own use. */
const owner = (status = 200): Statuses => [401, 404, status, 404];

const brush = { tipKey: 'round', width: 8, spacing: 0.1, rotation: 0, squash: 1, opacity: 1 };
const color = { hex: '#3A7BD5', alpha: 1 };
const wav = makeWav({ seconds: 0.1, valueAt: () => 0 });
/** It gets its sound once there is a film. */
const soundtrack: { name: string; sound?: Sound } = { name: 'Score' };

/** Every route of the API, with what each kind of caller gets for a well-formed request. */
const ROUTES: Record<string, readonly [Statuses, body?: unknown]> = {
  'GET /health': [anyone()],
  'GET /openapi.json': [anyone()],
  'GET /auth/options': [anyone()],
  'POST /auth/email': [anyone(), { email: 'new@example.com' }],
  'POST /auth/email/verify': [anyone(400), { token: 'not-from-a-mail' }],
  'GET /me': [users()],
  'PATCH /me': [users(), { displayName: 'Ub' }],
  'GET /films': [users()],
  'POST /films': [users(201), { title: 'Pilot' }],
  'GET /films/{id}': [members()],
  'PATCH /films/{id}': [admins(), { title: 'Renamed' }],
  'GET /films/{id}/members': [members()],
  'GET /films/{id}/shots': [members()],
  'POST /films/{id}/shots': [admins(201), { name: 'Next' }],
  'GET /shots/{id}': [members()],
  'PATCH /shots/{id}': [admins(), { name: 'Renamed' }],
  'GET /shots/{id}/content': [members()],
  'POST /shots/{id}/ops': [members(), { ops: [] }],
  'GET /shots/{id}/frames/{n}.png': [members()],
  'PUT /media/films/{filmId}/layers/{layerId}/{revision}.png': [members(), makePng()],
  'GET /media/films/{filmId}/layers/{layerId}/{revision}.png': [members()],
  'GET /shots/{id}/onion-settings': [members()],
  'PUT /shots/{id}/onion-settings': [members(), { before: 2, after: 1, entries: [] }],
  'POST /films/{id}/sounds': [members(201), wav],
  'GET /media/films/{filmId}/sounds/{soundId}/{n}.wav': [members()],
  'GET /media/films/{filmId}/sounds/{soundId}/peaks.bin': [members()],
  'GET /shots/{id}/soundtrack': [members()],
  'PUT /films/{id}/soundtrack': [admins(), soundtrack],
  'DELETE /films/{id}/soundtrack': [admins(204)],
  'GET /palette-colors': [users()],
  'POST /palette-colors': [users(201), color],
  'GET /palette-colors/{id}': [owner()],
  'PATCH /palette-colors/{id}': [owner(), { alpha: 0.5 }],
  'DELETE /palette-colors/{id}': [owner(204)],
  'GET /films/{id}/colors': [members()],
  'POST /films/{id}/colors': [members(201), { ...color, name: 'Sky' }],
  'GET /film-colors/{id}': [members()],
  'PATCH /film-colors/{id}': [members(), { name: 'Sea' }],
  'DELETE /film-colors/{id}': [members(204)],
  'GET /brush-presets': [users()],
  'POST /brush-presets': [users(201), { ...brush, tool: 'brush' }],
  'GET /brush-presets/{id}': [owner()],
  'PATCH /brush-presets/{id}': [owner(), { width: 9 }],
  'DELETE /brush-presets/{id}': [owner(204)],
  'GET /me/tool-settings': [users()],
  'PUT /me/tool-settings': [users(), { brush, eraser: brush, color, changedAt: '2027-01-01T00:00:00Z' }],
  'POST /images/convert': [users(), makePng()],
  'GET /brush-tips': [users()],
  'PUT /media/users/{userId}/tips/{tipId}.png': [owner(), makePng()],
  'GET /media/users/{userId}/tips/{tipId}.png': [owner()],
  'DELETE /media/users/{userId}/tips/{tipId}.png': [owner(204)],
};

let server: TestServer;
let outsider: Person;
let artist: Person;
let callers: Client[];
let shot: Awaited<ReturnType<typeof newShot>>;

beforeAll(async () => {
  server = await startTestServer();
  const admin = await signedIn(server, 'admin@example.com');
  artist = await signedIn(server, 'artist@example.com');
  outsider = await signedIn(server, 'outsider@example.com');
  callers = [clientOf(server), outsider, artist, admin];
  shot = await newShot(admin);
  await shot.upload(1);
  soundtrack.sound = await admin.json<Sound>('POST', `/films/${shot.filmId}/sounds`, wav);
  await server.addMember(shot.filmId, artist.user.id, 'artist');
  // Being the admin of another film must count for nothing.
  await newShot(outsider);
});
afterAll(() => server.close());

async function artistMakes(route: string): Promise<string> {
  const path = route.replace('{id}', shot.filmId);
  return (await artist.json<{ id: string }>('POST', path, ROUTES[`POST ${route}`]![1])).id;
}

/** By the word before it in an address: the id of a real record. Those that a route deletes are made anew. */
const REAL_IDS: Record<string, () => string | Promise<string>> = {
  films: () => shot.filmId,
  shots: () => shot.id,
  users: () => artist.user.id,
  'palette-colors': () => artistMakes('/palette-colors'),
  'film-colors': () => artistMakes('/films/{id}/colors'),
  'brush-presets': () => artistMakes('/brush-presets'),
};

async function requestFor(route: string, otherId?: string) {
  const [guarded = '', kind = ''] = /([a-z-]+)\/\{\w+\}/.exec(route) ?? [];
  const id = otherId ?? (await REAL_IDS[kind]?.());
  return route
    .replace(guarded, guarded && `${kind}/${id}`)
    .replace(/\{(layerId|tipId)\}/, shot.layerId)
    .replace('{soundId}', soundtrack.sound!.key.split('/').at(-1)!)
    .replace('{n}.wav', '0.wav')
    .replace(/\{(revision|n)\}/, '1')
    .split(' ') as [method: string, path: string];
}

test('the table holds every route in the OpenAPI document', async () => {
  const { paths } = await clientOf(server).json<{ paths: Record<string, object> }>('GET', '/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(described.sort()).toEqual(Object.keys(ROUTES).sort());
});

test.each(Object.entries(ROUTES))('%s lets in only those whom it should', async (route, [expected, body]) => {
  const statuses = [];
  for (const caller of callers) statuses.push((await caller.send(...(await requestFor(route)), body)).status);
  expect(statuses).toEqual(expected);
});

test('an outsider cannot tell a record that exists from one that does not', async () => {
  for (const [route, [[, status], body]] of Object.entries(ROUTES)) {
    if (status !== 404) continue;
    const answer = await outsider.problem(...(await requestFor(route)), body);
    for (const id of [crypto.randomUUID(), 'not-an-id']) {
      expect(await outsider.problem(...(await requestFor(route, id)), body)).toEqual(answer);
    }
  }
});

test('HEAD is guarded as GET is', async () => {
  expect((await outsider.send('HEAD', `/media/${shot.picture(1).bitmapKey}`)).status).toBe(404);
});

test('a request is refused before its body has arrived', async () => {
  const upload = request(`${server.address}/media/${shot.picture(2).bitmapKey}`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${outsider.token}`,
      'content-type': 'image/png',
      'content-length': 1e6,
    },
  });
  upload.flushHeaders();
  const status = await new Promise((resolve) =>
    upload.on('response', ({ statusCode }) => resolve(statusCode)),
  );
  upload.destroy();
  expect(status).toBe(404);
});

test('a route cannot be added without its access, or with one that names no parameter of it', () => {
  const app = Fastify();
  guardRoutes(app, server.services);
  expect(() => app.get('/notes/:id', () => 'secret')).toThrow('GET /notes/:id must say who may call it');
  const config = { access: membersOf('shot') };
  expect(() => app.get('/notes/:idOfNote', { config }, () => 'secret')).toThrow('has no parameter "id"');
});
