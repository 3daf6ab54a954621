import Fastify from 'fastify';
import { request } from 'node:http';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, signedIn, type Client, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';
import { membersOf } from './access.ts';
import { guardRoutes } from './guard.ts';

type Statuses = readonly [anonymous: number, outsider: number, artist: number, admin: number];
const anyone = (status = 200): Statuses => [status, status, status, status];
const users = (status = 200): Statuses => [401, status, status, status];
const members = (status = 200): Statuses => [401, 404, status, status];
const admins = (status = 200): Statuses => [401, 404, 403, status];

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
};

let server: TestServer;
let outsider: Person;
let callers: Client[];
let shot: Awaited<ReturnType<typeof newShot>>;

beforeAll(async () => {
  server = await startTestServer();
  const [admin, artist] = [
    await signedIn(server, 'admin@example.com'),
    await signedIn(server, 'artist@example.com'),
  ];
  outsider = await signedIn(server, 'outsider@example.com');
  callers = [clientOf(server), outsider, artist, admin];
  shot = await newShot(admin);
  await shot.upload(1);
  await server.addMember(shot.filmId, artist.user.id, 'artist');
  // Being the admin of another film must count for nothing.
  await newShot(outsider);
});
afterAll(() => server.close());

function requestFor(route: string, { filmId, id }: { filmId: string; id: string }) {
  return route
    .replace(/films\/\{(id|filmId)\}/, `films/${filmId}`)
    .replace('shots/{id}', `shots/${id}`)
    .replace('{layerId}', shot.layerId)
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
  for (const caller of callers) statuses.push((await caller.send(...requestFor(route, shot), body)).status);
  expect(statuses).toEqual(expected);
});

test('an outsider cannot tell a film or shot that exists from one that does not', async () => {
  for (const [route, [[, status], body]] of Object.entries(ROUTES)) {
    if (status !== 404) continue;
    const answer = await outsider.problem(...requestFor(route, shot), body);
    for (const id of [crypto.randomUUID(), 'not-an-id']) {
      expect(await outsider.problem(...requestFor(route, { filmId: id, id }), body)).toEqual(answer);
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
  guardRoutes(app, server.services.database, server.services.tokens);
  expect(() => app.get('/notes/:id', () => 'secret')).toThrow('GET /notes/:id must say who may call it');
  const config = { access: membersOf('shot') };
  expect(() => app.get('/notes/:idOfNote', { config }, () => 'secret')).toThrow('has no parameter "id"');
});
