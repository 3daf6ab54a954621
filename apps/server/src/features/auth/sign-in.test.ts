import { sessionSchema, type Session } from '@pegbar/model';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import { clientOf, signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';

const email = 'lotte@example.com';
let server: TestServer;
beforeEach(async () => {
  server = await startTestServer({ PEGBAR_LOG_LEVEL: 'info' });
});
afterEach(() => server.close());

async function askForMail(address = email) {
  const answer = await clientOf(server).json('POST', '/auth/email', { email: address });
  const [, code, token] = /Code: (\d{6})\n.*Link: \S+\/sign-in\?token=(\S+)/.exec(server.mail.at(-1)!)!;
  return { answer, code: code!, token: token!, wrongCode: code === '000000' ? '000001' : '000000' };
}
const verify = (proof: object) => clientOf(server).send('POST', '/auth/email/verify', proof);
const statusOf = async (proof: object) => (await verify(proof)).status;

describe('signing in by mail', () => {
  test('the code signs in, and the first sign-in takes the name from the address', async () => {
    const { code } = await askForMail('  Lotte.Reiniger+film@Example.com ');
    const proof = { email: 'lotte.reiniger+film@example.com', code: `${code.slice(0, 3)} ${code.slice(3)}` };
    const { token, user } = sessionSchema.parse(await (await verify(proof)).json());
    expect(user).toMatchObject({ displayName: 'Lotte Reiniger', email: proof.email });
    expect(await clientOf(server, token).json('GET', '/me')).toEqual(user);
    expect(decodeProtectedHeader(token).alg).toBe('HS256');
    expect(decodeJwt(token).sub).toBe(user.id);
  });

  test.each(['---@example.com', `${'a'.repeat(79)}.b@example.com`])(
    '%s gets a valid name',
    async (address) => {
      expect((await server.signIn(address)).user.displayName).toMatch(/^\S{1,80}$/);
    },
  );

  test('the link signs in to the same account, and only a POST spends it', async () => {
    const { user } = await server.signIn(email);
    const { token } = await askForMail();
    await fetch(`${server.address}/sign-in?token=${token}`);
    await fetch(`${server.address}/auth/email/verify?token=${token}`);
    expect((await clientOf(server).json<Session>('POST', '/auth/email/verify', { token })).user).toEqual(
      user,
    );
  });

  test('a mail works once, however many requests race for it', async () => {
    const { token, code } = await askForMail();
    const statuses = await Promise.all(
      [{ token }, { email, code }, { token }, { email, code }].map(statusOf),
    );
    expect(statuses.sort()).toEqual([200, 400, 400, 400]);
  });

  test('a mail lasts 15 minutes', async () => {
    const [early, late] = [await askForMail('early@example.com'), await askForMail()];
    server.advanceClock(14 * MINUTE_MS);
    expect(await statusOf({ token: early.token })).toBe(200);
    server.advanceClock(MINUTE_MS);
    expect(await statusOf({ token: late.token })).toBe(400);
    expect(await statusOf({ email, code: late.code })).toBe(400);
  });

  test("one address's code does not sign in another", async () => {
    const { code } = await askForMail();
    expect(await statusOf({ email: 'other@example.com', code })).toBe(400);
  });

  test('the fifth try of a code still works', async () => {
    const { code, wrongCode } = await askForMail();
    for (let i = 0; i < 4; i++) expect(await statusOf({ email, code: wrongCode })).toBe(400);
    expect(await statusOf({ email, code })).toBe(200);
  });

  test('five wrong tries end a code, but not its link', async () => {
    const { code, wrongCode, token } = await askForMail();
    await Promise.all(Array.from({ length: 5 }, () => statusOf({ email, code: wrongCode })));
    expect(await statusOf({ email, code })).toBe(429);
    expect(await statusOf({ token })).toBe(200);
  });

  test('after 20 wrong codes only links work, until a day has passed', async () => {
    for (let mails = 0; mails < 4; mails++) {
      const { wrongCode } = await askForMail();
      for (let i = 0; i < 5; i++) expect(await statusOf({ email, code: wrongCode })).toBe(400);
    }
    const { code, token } = await askForMail();
    expect(await statusOf({ email, code })).toBe(429);
    expect(await statusOf({ token })).toBe(200);
    expect((await server.signIn('other@example.com')).user.email).toBe('other@example.com');
    server.advanceClock(DAY_MS);
    expect(await statusOf({ email, code: (await askForMail()).code })).toBe(200);
  });

  test('a newer mail replaces the code, and leaves the earlier link working', async () => {
    const first = await askForMail();
    expect(await statusOf({ token: (await askForMail()).token })).toBe(200);
    expect(await statusOf({ email, code: first.code })).toBe(400);
    expect(await statusOf({ token: first.token })).toBe(200);
  });

  test('no link, code or token is in an answer, the database or the log', async () => {
    const { answer, token, code } = await askForMail();
    expect(answer).toEqual({ mail: 'console' });
    const rows = await server.services.database.read((db) =>
      db.selectFrom('signInMails').selectAll().execute(),
    );
    expect(rows).toHaveLength(1);
    expect(Object.values(rows[0]!).filter((value) => value === token || value === code)).toEqual([]);

    const person = await signedIn(server, email);
    for (const path of [`/sign-in?token=${token}`, `/invite/${token}`, `/${token}/%zz`])
      await person.send('GET', path);
    const log = server.log.join('');
    expect(log).toContain('"route":"/invite/:token"');
    expect(log).not.toContain(token);
    expect(log).not.toContain(person.token);
  });

  test('links use the public address', async () => {
    await server.close();
    server = await startTestServer({ PEGBAR_PUBLIC_URL: 'https://pegbar.example.com/' });
    await askForMail();
    expect(server.mail[0]).toContain('Link: https://pegbar.example.com/sign-in?token=');
  });

  test.each([
    [{ email }, ['code']],
    [{ code: '123456' }, ['email']],
    [{ email, code: '12' }, ['code']],
    [{ email: 5, code: 5 }, ['email', 'code']],
    [{ token: 5 }, ['token']],
    [{ token: '' }, ['token']],
  ])('the proof %j is refused for %j', async (proof, fields) => {
    const { status, errors } = await clientOf(server).problem('POST', '/auth/email/verify', proof);
    expect([status, errors?.map(({ field }) => field)]).toEqual([400, fields]);
  });
});

test('people can change their name, and nothing else', async () => {
  const person = await signedIn(server, email);
  await person.json('PATCH', '/me', { displayName: ' 宮崎 駿 ', email: 'other@example.com' });
  expect(await person.json('GET', '/me')).toEqual({ ...person.user, displayName: '宮崎 駿' });
});
