import type { MemberFilm, Nonce, Provider, Session } from '@pegbar/model';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../../platform/clock.ts';
import { clientOf, signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { AUDIENCES, startProviderStandIn, type ProviderStandIn } from '../../testing/provider-stand-in.ts';
import { REVOKE_APPLE_GRANTS } from './apple-grants.ts';

let standIn: ProviderStandIn;
let open: TestServer;
beforeAll(async () => {
  standIn = await startProviderStandIn();
  open = await startTestServer({ ...standIn.settings, PEGBAR_SIGN_UP: 'open', PEGBAR_LOG_LEVEL: 'info' });
});
afterAll(() => Promise.all([open.close(), standIn.close()]));

async function serverWith(settings: Record<string, string>) {
  const server = await startTestServer({ ...standIn.settings, ...settings });
  onTestFinished(() => server.close());
  return server;
}

const nonceFor = (provider: Provider, server = open) =>
  clientOf(server).json<Nonce>('POST', '/auth/nonce', { provider });

async function proofOf(provider: Provider, claims: JWTPayload, server = open) {
  const { nonce, nonceSecret } = await nonceFor(provider, server);
  return { idToken: await standIn.idToken(provider, { sub: 'someone', nonce, ...claims }), nonceSecret };
}

const statusOf = async (provider: Provider, proof: object, server = open) =>
  (await clientOf(server).send('POST', `/auth/${provider}`, proof)).status;

const signIn = async (provider: Provider, claims: JWTPayload, extras = {}, server = open) =>
  clientOf(server).json<Session>('POST', `/auth/${provider}`, {
    ...(await proofOf(provider, claims, server)),
    ...extras,
  });

describe.each(['apple', 'google'] as const)('a token from %s', (provider) => {
  const other = provider === 'apple' ? 'google' : 'apple';

  test('signs in by its subject, whatever address it names later', async () => {
    const email = `first.${provider}@gmail.com`;
    const first = await signIn(provider, { sub: 'same', email, email_verified: true });
    const later = await signIn(provider, { sub: 'same', email: 'later@gmail.com', email_verified: true });
    expect(first.user.email).toBe(email);
    expect(await clientOf(open, later.token).json('GET', '/me')).toEqual(first.user);
  });

  test.each([
    ['another issuer', { iss: 'https://issuer.test' }],
    ['another audience', { aud: 'someone.else' }],
    ["the other provider's audience", { aud: AUDIENCES[other] }],
    ['a second audience', { aud: [AUDIENCES[provider], 'someone.else'] }],
    ['a past expiry', { exp: 1_000 }],
    ['no expiry', { exp: undefined }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: '' }],
  ])('is refused with %s', async (_flaw, claims) => {
    expect(await statusOf(provider, await proofOf(provider, claims as JWTPayload))).toBe(401);
  });

  test('is refused if forged, unsigned or malformed, which does not spoil the real one', async () => {
    const proof = await proofOf(provider, {});
    const claims = decodeJwt(proof.idToken);
    const forgeries = [
      await standIn.idToken(provider, claims, (await generateKeyPair('RS256')).privateKey),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256', kid: 'key' }).sign(new Uint8Array(32)),
      new UnsecuredJWT(claims).encode(),
      'a.b.c',
    ];
    for (const idToken of forgeries) expect(await statusOf(provider, { ...proof, idToken })).toBe(401);
    expect(await statusOf(provider, proof)).toBe(200);
    expect(open.log.join('')).not.toMatch(new RegExp(`eyJ|${proof.nonceSecret}`));
  });

  test("works once, and only with its own nonce's secret", async () => {
    const [proof, foreign] = [await proofOf(provider, {}), await nonceFor(other)];
    const { nonceSecret } = await nonceFor(provider);
    expect(await statusOf(provider, { ...proof, nonceSecret })).toBe(401);
    expect(await statusOf(provider, { ...proof, nonceSecret: decodeJwt(proof.idToken)['nonce'] })).toBe(401);
    const idToken = await standIn.idToken(provider, { sub: 'someone', nonce: foreign.nonce });
    expect(await statusOf(provider, { idToken, nonceSecret: foreign.nonceSecret })).toBe(401);
    const replays = await Promise.all([1, 2, 3].map(() => statusOf(provider, proof)));
    expect(replays.sort()).toEqual([200, 401, 401]);
  });
});

test('a nonce lasts 15 minutes', async () => {
  const server = await serverWith({ PEGBAR_SIGN_UP: 'open' });
  const proof = await proofOf('google', {}, server);
  server.advanceClock(15 * MINUTE_MS);
  expect(await statusOf('google', proof, server)).toBe(401);
});

test.each([
  ['apple', 'a@studio.test', { email_verified: true }, true],
  ['apple', 'b@studio.test', { email_verified: 'true' }, true],
  ['apple', 'c@studio.test', { email_verified: 'false' }, false],
  ['apple', 'd@gmail.com', {}, false],
  ['google', 'E@gmail.com', { iss: 'accounts.google.com', aud: 'other.google.test' }, true],
  ['google', 'f@studio.test', { email_verified: true, hd: 'studio.test' }, true],
  ['google', 'g@studio.test', { email_verified: true }, false],
  ['google', 'h@studio.test', { email_verified: false, hd: 'studio.test' }, false],
  ['google', 'i@notgmail.com', { email_verified: true }, false],
] as const)(
  '%s, for %s with %j, joins the account of that address: %s',
  async (provider, email, claims, joins) => {
    const owner = await open.signIn(email);
    const { user } = await signIn(provider, { sub: email, email, ...claims });
    expect([user.id === owner.user.id, user.email.includes('@')]).toEqual([joins, joins]);
  },
);

test("a new account takes the provider's name, if that is a valid one", async () => {
  const nameOf = async (...args: Parameters<typeof signIn>) => (await signIn(...args)).user.displayName;
  expect(await nameOf('google', { sub: 'n1', name: '宮崎 駿' })).toBe('宮崎 駿');
  expect(await nameOf('apple', { sub: 'n2' }, { name: 'Mary Blair' })).toBe('Mary Blair');
  expect(await nameOf('apple', { sub: 'n3', email: 'ub.iwerks@studio.test' }, { name: 'x'.repeat(81) })).toBe(
    'Ub Iwerks',
  );
  expect(await nameOf('apple', { sub: 'n4' })).toBe('Artist');
});

test('with sign-up closed and mail on the console, a provider admits only the invited', async () => {
  const server = await serverWith({ PEGBAR_SIGN_UP_DOMAINS: 'studio.test' });
  const tryAs = async (claims: JWTPayload, invitation?: string) =>
    statusOf('apple', { ...(await proofOf('apple', claims, server)), invitation }, server);
  expect(await tryAs({ sub: 'first', email: 'first@gmail.com', email_verified: true })).toBe(403);

  const admin = await signedIn(server, 'admin@example.com');
  const film = await admin.json<MemberFilm>('POST', '/films', { title: 'Pilot' });
  const { id } = await admin.json<{ id: string }>('POST', '/invitations', {
    filmId: film.id,
    email: 'mary@example.com',
  });
  const token = (await admin.json<{ url: string }>('GET', `/invitations/${id}/link`)).url.split('/').at(-1);
  expect([
    await tryAs({ sub: 'unproven', email: 'mary@example.com', email_verified: false }),
    await tryAs({ sub: 'unproven', email: 'ub@studio.test', email_verified: false }),
    await tryAs({ sub: 'hidden' }, 'not-a-link'),
    await tryAs({ sub: 'hidden' }, token),
    await tryAs({ sub: 'second' }, token),
    await tryAs({ sub: 'hidden' }),
    await tryAs({ sub: 'mary', email: 'mary@example.com', email_verified: true }),
    await tryAs({ sub: 'ub', email: 'ub@studio.test', email_verified: true }),
  ]).toEqual([403, 403, 403, 200, 403, 200, 200, 200]);
});

test('a provider that is off, or out of reach, says so', async () => {
  const server = await serverWith({
    PEGBAR_GOOGLE_CLIENT_IDS: '',
    PEGBAR_PUBLIC_URL: 'http://192.168.1.20:4024',
  });
  expect(await clientOf(server).json('GET', '/auth/options')).toMatchObject({
    providers: [],
    appleInApp: true,
  });
  expect(await statusOf('google', await proofOf('google', {}), server)).toBe(400);
  standIn.isDown = true;
  onTestFinished(() => void (standIn.isDown = false));
  expect(await statusOf('apple', await proofOf('apple', {}, server), server)).toBe(502);
  expect(server.log.join('')).not.toContain('eyJ');
});

test("a provider's answer is passed on to our own page or app, and nowhere else", async () => {
  const pageFor = async (state: string) => {
    const body = new URLSearchParams({
      state,
      id_token: 'a.b.c',
      user: '{"name":{"firstName":"A&server=x"}}',
    });
    const { headers } = await fetch(`${open.address}/auth/apple/return`, {
      method: 'POST',
      body,
      redirect: 'manual',
    });
    const [page, answer] = headers.get('location')!.split('#');
    return { page, ...Object.fromEntries(new URLSearchParams(answer)) };
  };
  const server = open.services.publicUrl();
  const answer = { provider: 'apple', server, idToken: 'a.b.c', name: 'A&server=x' };
  expect(await pageFor('app')).toEqual({ page: 'pegbar://provider-return', ...answer });
  expect(await pageFor('https://elsewhere.test')).toEqual({ page: `${server}/sign-in`, ...answer });
});

test("deleting an account revokes Apple's token, also if Apple is down at the time", async () => {
  await signIn('apple', { sub: 'stays' }, { authorizationCode: 'code-stays' });
  const claims = { sub: 'leaves', aud: AUDIENCES.appleInBrowser };
  const { token, user } = await signIn('apple', claims, { authorizationCode: 'code-leaves' });
  await signIn('apple', claims, { authorizationCode: 'code-stays' });
  standIn.isDown = true;
  expect((await clientOf(open, token).send('DELETE', '/me')).status).toBe(204);
  await open.services.chores.run(REVOKE_APPLE_GRANTS);
  standIn.isDown = false;
  expect(standIn.revoked).toEqual([]);

  await open.services.chores.run(REVOKE_APPLE_GRANTS);
  await open.services.chores.run(REVOKE_APPLE_GRANTS);
  expect(standIn.revoked).toEqual(['refresh-leaves']);
  expect(open.log.join('')).not.toMatch(/eyJ|refresh-leaves/);
  expect((await signIn('apple', claims)).user.id).not.toBe(user.id);
});
