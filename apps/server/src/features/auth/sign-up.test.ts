import type { MemberFilm } from '@pegbar/model';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MINUTE_MS } from '../../platform/clock.ts';
import { clientOf, signedIn } from '../../testing/client.ts';
import { startTestServer } from '../../testing/index.ts';
import { startMailServer } from '../../testing/mail-server.ts';
import { signInAdvice } from './start-up-advice.ts';

/** A provider closes sign-up, and leaves the mail on the console, where these tests read it. */
const CLOSED = { PEGBAR_GOOGLE_CLIENT_IDS: 'client' };

async function studio(settings: Record<string, string>) {
  const server = await startTestServer(settings);
  onTestFinished(() => server.close());
  const post = (path: string, body: object, from = '203.0.113.1') =>
    fetch(server.address + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': from },
      body: JSON.stringify(body),
    });
  const lastLink = () => /sign-in\?token=([\w-]+)/.exec(server.mail.at(-1)!)?.[1];
  async function ask(email: string, invitation?: string) {
    await clientOf(server).json('POST', '/auth/email', { email, invitation });
    return lastLink();
  }
  const verify = async (token: string | undefined) => (await post('/auth/email/verify', { token })).status;
  async function getsIn(email: string, invitation?: string) {
    const token = await ask(email, invitation);
    return token !== undefined && (await verify(token)) === 200;
  }
  async function invite(email: string) {
    const admin = await signedIn(server, 'admin@example.com');
    const film = await admin.json<MemberFilm>('POST', '/films', { title: 'Pilot' });
    const { id } = await admin.json<{ id: string }>('POST', '/invitations', { filmId: film.id, email });
    const { url } = await admin.json<{ url: string }>('GET', `/invitations/${id}/link`);
    return { token: url.split('/').at(-1)!, revoke: () => admin.send('DELETE', `/invitations/${id}`) };
  }
  const advice = async () => (await signInAdvice(server.services)).join('\n');
  return { server, post, lastLink, ask, verify, getsIn, invite, advice };
}

describe('a new account', () => {
  test('comes first from the link on the console, which then admits nobody else', async () => {
    const { getsIn, advice } = await studio(CLOSED);
    const printed = await advice();
    expect(printed).toContain('PEGBAR_SIGN_UP=open');
    const [first, afterRestart] = [printed, await advice()].map((text) => /invitation=(\S+)/.exec(text)![1]);
    expect(await getsIn('stranger@example.com')).toBe(false);
    expect(await getsIn('owner@example.com', first)).toBe(true);
    expect(await getsIn('stranger@example.com', first)).toBe(false);
    expect(await getsIn('stranger@example.com', afterRestart)).toBe(false);
    expect(await getsIn('owner@example.com')).toBe(true);
    expect(await advice()).not.toContain('invitation=');
  });

  test('needs an invitation once there is a mail server, and the refusal arrives by mail', async () => {
    const inbox = await startMailServer();
    onTestFinished(() => inbox.stop());
    const { post, advice } = await studio(inbox.env);
    const email = 'owner@example.com';
    await post('/auth/email', { email });
    expect(await inbox.take(email)).toMatchObject({
      subject: expect.stringContaining('invitation'),
      code: '',
      link: '',
    });
    await post('/auth/email', { email, invitation: /invitation=(\S+)/.exec(await advice())![1] });
    expect((await post('/auth/email/verify', { email, code: (await inbox.take(email)).code })).status).toBe(
      200,
    );
  });

  test('may have an allowed domain, or any once sign-up is open', async () => {
    const { getsIn } = await studio({ ...CLOSED, PEGBAR_SIGN_UP_DOMAINS: 'Studio.test, other.test' });
    expect(await getsIn('ub@studio.test')).toBe(true);
    for (const email of ['ub@notstudio.test', 'ub@a.studio.test', 'studio.test@example.com']) {
      expect(await getsIn(email)).toBe(false);
    }
    expect(await (await studio({ ...CLOSED, PEGBAR_SIGN_UP: 'open' })).getsIn('ub@example.com')).toBe(true);
  });

  test("may be an invitation's address, or one other that has its link", async () => {
    const { invite, ask, verify, getsIn } = await studio(CLOSED);
    const { token } = await invite('mary@example.com');
    const links = [await ask('one@example.com', token), await ask('two@example.com', token)];
    expect((await Promise.all(links.map(verify))).sort()).toEqual([200, 403]);
    expect(await getsIn('three@example.com', token)).toBe(false);
    expect(await getsIn('mary@example.com')).toBe(true);
  });

  test('is refused if the invitation was revoked after its mail was sent', async () => {
    const { invite, ask, verify } = await studio(CLOSED);
    const { token, revoke } = await invite('mary@example.com');
    const link = await ask('mary@example.com', token);
    await revoke();
    expect(await verify(link)).toBe(403);
  });

  test('is told why not by mail, and no answer shows which addresses have accounts', async () => {
    const { server, post } = await studio(CLOSED);
    await server.signIn('member@example.com');
    async function answersFor(email: string) {
      const answers = [];
      for (let i = 0; i < 6; i++) answers.push(await (await post('/auth/email', { email })).text());
      const code = server.mail.at(-1)!.includes('Code: 000000') ? '000001' : '000000';
      for (let i = 0; i < 6; i++)
        answers.push(await (await post('/auth/email/verify', { email, code })).text());
      return answers;
    }
    expect(await answersFor('member@example.com')).toEqual(await answersFor('stranger@example.com'));
    expect(server.mail.at(-1)).toMatch(/Mail to stranger@example.com[^]*need an invitation/);
    expect(server.mail.at(-1)).not.toMatch(/Code:|Link:/);
  });
});

describe('the limits on signing in', () => {
  test('stop a stranger flooding an inbox, and leave its owner a link that works', async () => {
    const { post, lastLink, verify, getsIn } = await studio({});
    const email = 'mary@example.com';
    for (let i = 0; i < 5; i++) expect((await post('/auth/email', { email })).status).toBe(200);
    const refusal = await post('/auth/email', { email }, '203.0.113.2');
    expect([refusal.status, Number(refusal.headers.get('retry-after')) > 0]).toEqual([429, true]);
    const link = lastLink();
    expect((await post('/auth/email', { email, app: true })).status).toBe(200);
    expect(await verify(link)).toBe(200);
    expect(await getsIn(email)).toBe(true);
  });

  test.each([
    ['127.0.0.1', 200],
    ['', 429],
  ])(
    'count only the unused mails of a network, as told by the trusted proxy "%s"',
    async (proxy, elsewhere) => {
      const { server, post, lastLink } = await studio({ PEGBAR_TRUSTED_PROXIES: proxy });
      const askFrom = async (from: string, name: string) =>
        (await post('/auth/email', { email: `${name}@example.com` }, from)).status;
      await askFrom('2001:db8::2', 'unused');
      await server.services.database.write((db) =>
        db.updateTable('allowances').set({ spent: 199 }).execute(),
      );
      for (const name of ['ada', 'bob', 'cy']) {
        expect(await askFrom('2001:db8::1', name)).toBe(200);
        await post('/auth/email/verify', { token: lastLink() }, '2001:db8::1');
      }
      expect(await askFrom('2001:db8::1', 'last')).toBe(200);
      expect(await askFrom('198.51.100.7, 2001:db8:0:0:1:2:3:4', 'over')).toBe(429);
      expect(await askFrom('2001:db8:0:1::1', 'elsewhere')).toBe(elsewhere);
      server.advanceClock(60 * MINUTE_MS);
      expect(await askFrom('2001:db8::1', 'later')).toBe(200);
    },
  );
});

test("a mail's link leads on to a page of this app, and never to another site", async () => {
  const { server, post } = await studio({});
  const email = 'mary@example.com';
  for (const next of ['//elsewhere.test', 'https://elsewhere.test', '/a/../b', '/a?b=//c']) {
    expect((await post('/auth/email', { email, next })).status).toBe(400);
  }
  await post('/auth/email', { email, next: '/invite/abc', app: true });
  expect(server.mail[0]).toContain('&next=%2Finvite%2Fabc&app=1');
});

test('only the apps that the settings name may open links', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const named = await studio({
    PEGBAR_IOS_APP_ID: 'TEAM.test.pegbar',
    PEGBAR_ANDROID_FINGERPRINTS: fingerprint,
  });
  const fileOf = (name: string) => clientOf(named.server).json('GET', `/.well-known/${name}`);
  expect(await fileOf('apple-app-site-association')).toMatchObject({
    applinks: { details: [{ appIDs: ['TEAM.test.pegbar'] }] },
  });
  expect(await fileOf('assetlinks.json')).toMatchObject([
    { target: { sha256_cert_fingerprints: [fingerprint] } },
  ]);
  expect(
    (await clientOf((await studio({})).server).problem('GET', '/.well-known/assetlinks.json')).status,
  ).toBe(404);
});
