import { SOCKET_CLOSED, soundClipFieldsSchema, type Op } from '@pegbar/model';
import Fastify from 'fastify';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { readdir } from 'node:fs/promises';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { beginRequest, recordsIn, requestFor, type Request } from '../../testing/access-requests.ts';
import { CALLERS, REAL_IDS, ROUTES } from '../../testing/access-table.ts';
import { clientOf, signedIn, type Person } from '../../testing/client.ts';
import { newAddress } from '../../testing/new-team.ts';
import { makePng } from '../../testing/png.ts';
import { openSocket } from '../../testing/socket-client.ts';
import { newScene, SAMPLE_BRUSH, type Scene } from '../../testing/studio-scene.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { SOCKET_ROUTES } from '../live/routes.ts';
import { membersOf } from './access.ts';
import { guardRoutes } from './guard.ts';

// The table of routes is in testing/access-table.ts.

const SOCKETS = ['/ws/films/{id}', '/ws/shots/{id}', '/ws/users/{id}'];
const routesWhere = (fits: (statuses: readonly number[], route: string) => boolean) =>
  Object.keys(ROUTES).filter((route) => fits(ROUTES[route]![0], route));

let server: TestServer;
/** The film that every refused request aims at. Nothing may change it. */
let target: Scene;
let targetAtFirst: unknown;
/** Another film, whose admin tries to reach into the first. */
let own: Scene;
let intruder: Person;

async function everythingIn(scene: Scene): Promise<Record<string, string>> {
  const answers: Record<string, string> = {};
  const ofFilm = (route: string) => route.startsWith('GET ') && recordsIn(route).length > 0;
  for (const route of routesWhere((_, each) => ofFilm(each) && !each.includes('/frames/'))) {
    const reader = await scene.callers[ROUTES[route]![0][4] === 200 ? 'admin' : 'artist']();
    answers[route] = await (await reader.send(...(await requestFor(route, scene, reader)))).text();
  }
  return answers;
}

beforeAll(async () => {
  server = await startTestServer({ PEGBAR_LOG_LEVEL: 'info' });
  [target, own] = [await newScene(server), await newScene(server)];
  intruder = await own.callers.admin();
  await target.callers.removed();
  for (const scene of [target, own]) {
    await scene.picture();
    for (const idIn of Object.values(REAL_IDS)) await idIn(scene);
  }
  targetAtFirst = await everythingIn(target);
});
afterAll(() => server.close());

async function socketOutcome(route: string, token: string | undefined, otherIds?: Record<string, string>) {
  const [, path] = await requestFor(`GET ${route}`, target, intruder, otherIds);
  const socket = await openSocket(server, path, token);
  if (token === undefined) socket.send({ type: 'ping' });
  await socket.next('welcome').catch(() => socket.closed);
  // Those who are refused hear nothing but the close code.
  return socket.messages[0]?.type ?? socket.closed;
}

test('the tables hold every route in the OpenAPI document, and every socket', async () => {
  const { paths } = await clientOf(server).json<{ paths: Record<string, object> }>('GET', '/openapi.json');
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(described.sort()).toEqual(Object.keys(ROUTES).sort());
  expect(SOCKET_ROUTES).toEqual(SOCKETS);
});

test.each(Object.keys(ROUTES))('%s lets in only those whom it should', async (route) => {
  const [expected] = ROUTES[route]!;
  const statuses = CALLERS.map(async (who, index) => {
    const mayChange = !route.startsWith('GET ') && expected[index]! < 400;
    const scene = mayChange ? await newScene(server) : target;
    const caller = await scene.callers[who]();
    return (await caller.send(...(await requestFor(route, scene, caller)))).status;
  });
  expect(await Promise.all(statuses)).toEqual(expected);
});

test.each(SOCKETS)('%s lets in only members, or its owner', async (route) => {
  const outcomes = [];
  for (const who of CALLERS) {
    const caller: Partial<Person> = await target.callers[who]();
    outcomes.push(await socketOutcome(route, caller.token));
  }
  const { signedOut, gone } = SOCKET_CLOSED;
  const forAdmin = route.includes('/users/') ? gone : 'welcome';
  expect(outcomes).toEqual([signedOut, gone, gone, 'welcome', forAdmin]);
  expect(await socketOutcome(route, intruder.token, { [recordsIn(route)[0]!]: 'not-an-id' })).toBe(gone);
});

test('an outsider cannot tell a record that exists from one that does not', async () => {
  for (const route of routesWhere(([, outsider], each) => outsider === 404 && each.includes('{'))) {
    const problemWith = async (ids = {}) =>
      intruder.problem(...(await requestFor(route, target, intruder, ids)));
    const unknown = { [recordsIn(route)[0]!]: crypto.randomUUID() };
    expect([route, await problemWith(unknown)]).toEqual([route, await problemWith()]);
  }
});

describe("another film's ids and keys, inside a request that is otherwise allowed", () => {
  const nested = routesWhere(
    (_, route) =>
      !route.startsWith('PUT ') && recordsIn(route).filter((kind) => kind !== 'frames').length > 1,
  );

  test.each(nested)('in the address of %s', async (route) => {
    const caller = route.includes('/users/') ? await own.callers.artist() : intruder;
    const inner = recordsIn(route)[1]!;
    const request = await requestFor(route, own, caller, { [inner]: await REAL_IDS[inner]!(target) });
    // Deleting a tip that you do not have succeeds, and the last test sees that theirs is still there.
    expect((await caller.send(...request)).status).toBe(/^DELETE .*\/tips\//.test(route) ? 204 : 404);
  });

  async function requestsInto(): Promise<Record<string, readonly [status: number, ...Request]>> {
    const [mine, theirs] = [await own.shot(), await target.shot()];
    const [picture, sound, toSave] = [await target.picture(), await target.sound(), await own.shotToSave()];
    const { bitmapKey } = picture;
    const clip = soundClipFieldsSchema.parse({ id: crypto.randomUUID(), name: 'Voice', sound, outFrame: 2 });
    const addClip: Op = { type: 'addSoundClip', place: { after: null }, clip };
    const sequence = (await theirs.snapshot()).sequences[0]!;
    const addSequence: Op = { type: 'addSequence', place: { after: null }, sequence };
    const withTheirPicture = toSave.sequences.map((each) => ({
      ...each,
      drawings: each.drawings.map((one) => ({ ...one, layers: [{ ...one.layers[0], bitmapKey }] })),
    }));
    const [film, shot] = [`/films/${own.filmId}`, `/shots/${mine.id}`];
    const [ops, fromContent] = [`${shot}/ops`, `${film}/shots/from-content`];
    const outbox = () => ({ id: crypto.randomUUID(), firstNumber: 1 });
    const [invitation, { token }] = [await target.invitation(), await own.invitation()];
    const tipKey = `users/${await REAL_IDS.users!(target)}/tips/${await target.tipId()}.png`;

    return {
      'an op on their drawing': [409, 'POST', ops, { ops: [theirs.hold(9)] }],
      'an op with their bitmap': [400, 'POST', ops, { ops: [mine.paint(picture)] }],
      'an op with their sound': [422, 'POST', ops, { ops: [addClip] }],
      'an op that adds their ids': [422, 'POST', ops, { ops: [addSequence] }],
      'a late op with their bitmap': [400, 'POST', ops, { outbox: outbox(), ops: [mine.paint(picture)] }],
      // An outbox is never refused for these: they are skipped, or get new ids.
      'late ops': [200, 'POST', ops, { outbox: outbox(), ops: [theirs.hold(9), addClip, addSequence] }],
      'a layer with their bitmap': [400, 'PATCH', `/layers/${mine.layerId}`, { bitmapKey }],
      'a new layer with their bitmap': [400, 'POST', `/drawings/${mine.drawingId}/layers`, { bitmapKey }],
      'a layer in their group': [422, 'PATCH', `/layers/${mine.layerId}`, { parentGroupId: theirs.layerId }],
      'a mask of their layer': [422, 'PATCH', `/layers/${mine.layerId}`, { maskOf: theirs.layerId }],
      'a move to their sequence': [409, 'PATCH', `/drawings/${mine.drawingId}`, { sequenceId: sequence.id }],
      'their shot in an order': [409, 'POST', `${film}/shots/reorder`, { ids: [theirs.id] }],
      'a move behind their shot': [409, 'PATCH', shot, { afterShotId: theirs.id }],
      'a move to their film, which is ignored': [200, 'PATCH', shot, { filmId: target.filmId }],
      "a new shot with their shot's id": [422, 'POST', fromContent, { ...toSave, id: theirs.id }],
      'a new shot with their bitmap': [400, 'POST', fromContent, { ...toSave, sequences: withTheirPicture }],
      'a new shot with their sound': [400, 'POST', fromContent, { ...toSave, soundClips: [clip] }],
      'a new shot behind theirs, which comes last in your own film': [
        201,
        'POST',
        fromContent,
        { ...toSave, afterShotId: theirs.id, sequences: [sequence] },
      ],
      'their sound as the soundtrack': [422, 'PUT', `${film}/soundtrack`, { name: 'Score', sound }],
      'their invitation with your link': [404, 'POST', `${invitation.path}/accept`, { token }],
      'a brush with their tip': [201, 'POST', '/brush-presets', { ...SAMPLE_BRUSH, tool: 'brush', tipKey }],
      'their tip, once a brush names it': [404, 'GET', `/media/${tipKey}`, undefined],
    };
  }

  test('in a body', async () => {
    for (const [what, [status, ...request]] of Object.entries(await requestsInto())) {
      expect.soft([what, (await intruder.send(...request)).status]).toEqual([what, status]);
    }
    const content = JSON.stringify(await (await own.shot()).snapshot());
    expect(content).not.toContain(target.filmId);
    expect(content).not.toContain((await target.shot()).layerId);
  });
});

test('no address climbs out of its folder', async () => {
  const climbs = ['..', '../../..', '%2e%2e', '..%2f..%2f..', '..%5c..', '%252e%252e%252f', '%00'];
  const files = async () => readdir(server.dataDir, { recursive: true });
  const [before, artist] = [await files(), await own.callers.artist()];
  const requests = climbs.map((climb): Request => ['GET', `/${climb}/package.json`, undefined]);
  for (const route of routesWhere((_, each) => each.includes(' /media/'))) {
    for (const kind of recordsIn(route)) {
      for (const climb of climbs) requests.push(await requestFor(route, own, artist, { [kind]: climb }));
    }
  }
  const { bitmapKey } = await target.picture();
  for (const path of [
    `/media/films/${own.filmId}/../../${bitmapKey}`,
    `/${bitmapKey}`,
    '/media/../pegbar.db',
  ]) {
    requests.push(['GET', path, undefined]);
  }
  for (const request of requests) {
    const status = await beginRequest(server, artist.token, request).finish();
    expect(`${status} ${request[1]}`).toMatch(/^40[034] /);
  }
  expect(await files()).toEqual(before);
});

test.each([
  ['text', Buffer.from('<svg onload="alert(1)"/>')],
  ['half a PNG', makePng().subarray(0, 40)],
  ['a PNG that declares a huge picture', makePng({ width: 60_000, height: 60_000, rows: Buffer.alloc(9) })],
  ['a PNG that unpacks past its size', makePng({ rows: Buffer.alloc(8 * 2 ** 20) })],
])('%s is not stored', async (_, bytes) => {
  const artist = await own.callers.artist();
  for (const route of routesWhere((__, each) => each.startsWith('PUT /media/'))) {
    const [, path] = await requestFor(route, own, artist, { [recordsIn(route)[1]!]: crypto.randomUUID() });
    expect((await artist.problem('PUT', path, bytes)).status).toBe(400);
    expect((await artist.send('GET', path)).status).toBe(404);
  }
});

test('forged, unsigned, expired and signed-out tokens open nothing', async () => {
  const { user, token } = await target.callers.admin();
  const claims = decodeJwt(token);
  const signed = (secret: string, changes = {}) =>
    new SignJWT({ ...claims, ...changes }).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.from(secret));
  const { secret } = server.services.installation;
  const signedOut = await signedIn(server, user.email);
  await signedOut.send('POST', '/auth/sign-out');
  const tokens = {
    forged: await signed('another secret'),
    altered: token.replace(/[^.]+$/, intruder.token.split('.')[2]!),
    unsigned: new UnsecuredJWT(claims).encode(),
    expired: await signed(secret, { exp: claims.iat! - 1 }),
    'for another purpose': await signed(secret, { aud: 'pegbar:other' }),
    'signed out': signedOut.token,
  };
  // The same claims with the right secret do get in, so each token fails for its own flaw.
  expect((await clientOf(server, await signed(secret)).send('GET', '/me')).status).toBe(200);

  const [guarded, nobody] = [routesWhere(([anonymous]) => anonymous === 401), clientOf(server)];
  const requests = await Promise.all(guarded.map((route) => requestFor(route, target, nobody)));
  for (const [flaw, bad] of Object.entries(tokens)) {
    const answers = await Promise.all(requests.map((request) => clientOf(server, bad).send(...request)));
    const opened = guarded.filter((_, index) => answers[index]!.status !== 401);
    for (const route of SOCKETS) {
      if ((await socketOutcome(route, bad)) !== SOCKET_CLOSED.signedOut) opened.push(route);
    }
    expect({ flaw, opened }).toEqual({ flaw, opened: [] });
  }
});

test('a request that was let in is refused if its sender is removed while its body arrives', async () => {
  const slowRoutes = routesWhere(
    ([, outsider, , , admin], route) => outsider === 404 && admin !== 404 && ROUTES[route]![1] !== undefined,
  );
  const leaver = await signedIn(server, newAddress());
  const scene = await newScene(server);
  await server.addMember(scene.filmId, leaver.user.id, 'admin');
  const requests: Request[] = [];
  for (const route of slowRoutes) requests.push(await requestFor(route, scene, leaver));

  const reads = vi.spyOn(server.services.database, 'read');
  const slow = requests.map((request) => beginRequest(server, leaver.token, request));
  await vi.waitFor(
    () => expect(reads.mock.settledResults.length).toBeGreaterThanOrEqual(slow.length),
    10_000,
  );
  reads.mockRestore();
  await (await scene.callers.admin()).send('DELETE', `/films/${scene.filmId}/members/${leaver.user.id}`);

  const statuses = await Promise.all(slow.map((each) => each.finish()));
  expect(slowRoutes.filter((_, index) => statuses[index] !== 404)).toEqual([]);
});

test('HEAD is guarded as GET is', async () => {
  expect((await intruder.send('HEAD', `/media/${(await target.picture()).bitmapKey}`)).status).toBe(404);
});

test('a request is refused before its body has arrived', async () => {
  const path = `/media/${(await target.shot()).picture(2).bitmapKey}`;
  const upload = beginRequest(server, intruder.token, ['PUT', path, makePng()]);
  expect(await upload.status).toBe(404);
  await upload.finish();
});

test('a route cannot be added without its access, or with one that names no parameter of it', () => {
  const app = Fastify();
  guardRoutes(app, server.services);
  expect(() => app.get('/notes/:id', () => 'secret')).toThrow('GET /notes/:id must say who may call it');
  const config = { access: membersOf('shot') };
  expect(() => app.get('/notes/:idOfNote', { config }, () => 'secret')).toThrow('has no parameter "id"');
});

test('after all that, the film is as it was, and no log line holds a token', async () => {
  expect(await everythingIn(target)).toEqual(targetAtFirst);

  const nobody = clientOf(server);
  await nobody.json('POST', '/auth/email', { email: newAddress() });
  const mailed = /token=([\w-]+)/.exec(server.mail.at(-1)!)![1]!;
  const { token: invited } = await target.invitation();
  const pages = [
    `/sign-in?token=${mailed}`,
    `/invite/${invited}`,
    `/invite/${invited}/x`,
    `/invite/${invited}%`,
  ];
  for (const page of [...pages, `/me?token=${intruder.token}`]) await nobody.send('GET', page);
  await nobody.json('POST', '/auth/email/verify', { token: mailed });

  expect(server.log.join('')).toContain('/invite/:token');
  // Every JWT starts so, and every other token has 43 such characters.
  expect(server.log.filter((line) => /eyJ|[\w-]{43}/.test(line))).toEqual([]);
});
