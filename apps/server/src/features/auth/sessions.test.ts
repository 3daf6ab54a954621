import { PROTOCOL, PROTOCOL_HEADER, type Session } from '@pegbar/model';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY_MS } from '../../platform/clock.ts';
import { clientOf, problemIn, signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';

const email = 'lotte@example.com';
let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const statusesOf = (...sessions: { token: string }[]) =>
  Promise.all(sessions.map(async ({ token }) => (await clientOf(server, token).send('GET', '/me')).status));

test('a token outlives a restart, and expires after 90 days unless it is renewed', async () => {
  const person = await signedIn(server, email);
  await server.stop();
  await server.start();
  server.advanceClock(89 * DAY_MS);
  const renewed = await person.json<Session>('POST', '/auth/renew');
  expect(await statusesOf(person, renewed)).toEqual([200, 200]);
  server.advanceClock(DAY_MS);
  await server.signIn('clears-old-sessions@example.com');
  expect(await statusesOf(person, renewed)).toEqual([401, 200]);
  expect((await person.problem('POST', '/auth/renew')).status).toBe(401);
  server.advanceClock(89 * DAY_MS);
  expect(await statusesOf(renewed)).toEqual([401]);
});

test('a token is refused if it is forged, unsigned or malformed', async () => {
  const claims = decodeJwt((await server.signIn(email)).token);
  const tokens = [
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
    new UnsecuredJWT(claims).encode(),
    'a.b.c',
  ];
  expect(await statusesOf(...tokens.map((token) => ({ token })))).toEqual([401, 401, 401]);
});

test('signing out ends every token of that sign-in, and no other', async () => {
  const [laptop, tablet] = [await signedIn(server, email), await signedIn(server, email)];
  server.advanceClock(DAY_MS);
  const renewed = await laptop.json<Session>('POST', '/auth/renew');
  await laptop.send('POST', '/auth/sign-out');
  expect(await statusesOf(laptop, renewed, tablet)).toEqual([401, 401, 200]);
});

test("signing out everywhere ends all of a person's sign-ins and unused links, and tells their sockets", async () => {
  const [laptop, tablet] = [await signedIn(server, email), await signedIn(server, email)];
  const colleague = await signedIn(server, 'ub@example.com');
  await clientOf(server).json('POST', '/auth/email', { email });
  let told = 0;
  server.services.bus.subscribe(`user:${laptop.user.id}`, () => told++);

  await laptop.send('POST', '/auth/sign-out-everywhere');
  expect(await statusesOf(laptop, tablet, colleague, await server.signIn(email))).toEqual([
    401, 401, 200, 200,
  ]);
  const token = /token=(\S+)/.exec(server.mail[0]!)![1];
  expect((await clientOf(server).problem('POST', '/auth/email/verify', { token })).status).toBe(400);
  expect(told).toBe(1);
});

test.each([
  [PROTOCOL - 1, 'This app is too old'],
  [PROTOCOL + 1, 'The server is too old'],
])('an app that speaks protocol %i is told: %s', async (protocol, reason) => {
  const headers = { [PROTOCOL_HEADER]: String(protocol) };
  const { status, detail } = await problemIn(await fetch(`${server.address}/me`, { headers }));
  expect([status, detail.startsWith(reason)]).toEqual([426, true]);
});
