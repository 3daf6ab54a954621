import { EventEmitter, once } from 'node:events';
import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startMailServer, startTestServer } from '../../testing/index.ts';
import { newTeam } from '../../testing/new-team.ts';
import { DAY_MS, MINUTE_MS, timestamp } from '../clock.ts';
import { readSettings } from '../settings/settings.ts';
import { SEND_MAIL } from './smtp-mailer.ts';

const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 10 });
const refusal = (responseCode: number, message = 'No') => Object.assign(new Error(message), { responseCode });

async function studio(options?: SMTPServerOptions, settings = (env: Record<string, string>) => env) {
  const post = await startMailServer(options);
  const server = await startTestServer(
    settings({ ...post.env, PEGBAR_PUBLIC_URL: 'https://pegbar.studio.test' }),
  );
  onTestFinished(() => server.close().then(() => post.stop()));
  const queue = () =>
    server.services.database.read((db) => db.selectFrom('queuedMails').selectAll().execute());
  return {
    post,
    server,
    queue,
    failures: (count: number) =>
      eventually(() =>
        expect(server.log.filter((line) => line.includes('was not sent')).length).toBeGreaterThanOrEqual(
          count,
        ),
      ),
    later(ms: number) {
      server.advanceClock(ms);
      return server.services.chores.run(SEND_MAIL);
    },
  };
}

test('an invitation arrives as text and HTML, in which titles and names stay text', async () => {
  const { post, server } = await studio();
  const title = '<a href="//x.test">Ü</a> & =?utf-8?Q?=0ABcc:_x@x.test?=\u2028.';
  const team = await newTeam(server, title);
  await team.admin.json('PATCH', '/me', { displayName: '<img src=x> \u202EAda' });
  const { url, email } = await team.invite();

  const mail = await post.take(email);
  expect(mail).toMatchObject({
    recipients: [email],
    link: url,
    subject: `Join “${title.replace('\u2028', ' ')}” on Pegbar`,
  });
  expect(mail.from?.value).toEqual([{ name: 'Pegbar', address: 'pegbar@studio.test' }]);
  expect(mail.text).toContain('invited by <img src=x> Ada to work on the film “<a href="//x.test">Ü</a> &');
  expect(String(mail.html).match(/<(a|img) [^>]*?"[^"]*"/g)).toEqual([`<a href="${url}"`]);
  expect(mail.html).toContain('&#60;img src=x&#62; Ada');
  expect(server.mail.join()).not.toContain(url);
});

test('a subject that looks like an encoded word arrives as it was written', async () => {
  const { post, server } = await studio();
  const mail = {
    to: 'ada@example.com',
    subject: '=?utf-8?Q?Other?=',
    paragraphs: [],
    expiresAt: timestamp(Date.now() + DAY_MS),
  };
  await server.services.database.write((db) => server.services.mailer.send(db, mail));
  expect((await post.take(mail.to)).subject).toBe(mail.subject);
});

test('mail waits, sealed, through an outage and a restart, unless it is withdrawn or out of date', async () => {
  const { post, server, queue, failures, later } = await studio();
  const team = await newTeam(server);
  await post.stop();
  const [kept, revoked] = [await team.invite(), await team.invite()];
  await team.admin.json('POST', '/auth/email', { email: team.admin.user.email });
  await failures(3);
  await team.admin.json('POST', `${kept.path}/resend`);
  await team.admin.send('DELETE', revoked.path);
  expect(await team.pending()).toMatchObject([{ mail: 'waiting' }]);
  const rows = await queue();
  expect(rows).toHaveLength(2);
  const stored = [
    JSON.stringify(rows),
    ...rows.map(({ sealed }) => Buffer.from(sealed!, 'base64')),
    ...server.log,
  ].join();
  expect(stored).not.toMatch(new RegExp(`${kept.token}|pegbar\\.studio\\.test|"code"`));

  await server.stop();
  server.advanceClock(16 * MINUTE_MS);
  await post.start();
  await server.start();
  expect((await post.take(kept.email)).link).toBe(kept.url);
  await eventually(async () => expect(await team.pending()).toMatchObject([{ mail: 'sent' }]));
  await later(DAY_MS);
  expect(post.received).toHaveLength(1);
});

test('"try later" is tried later, and "no such user" is not', async () => {
  const tries: string[] = [];
  const { post, server, failures, later } = await studio({
    onRcptTo({ address }, _session, done) {
      const isFirst = !tries.includes(address);
      tries.push(address);
      done(address === 'gone@example.com' ? refusal(550) : isFirst ? refusal(451) : null);
    },
  });
  const team = await newTeam(server);
  await team.invite('busy@example.com');
  await team.invite('gone@example.com');
  await failures(1);
  await later(MINUTE_MS);
  await post.take('busy@example.com');
  await eventually(async () =>
    expect(await team.pending()).toMatchObject([{ mail: 'sent' }, { mail: 'refused' }]),
  );
  await later(DAY_MS);
  expect(tries.filter((address) => address === 'gone@example.com')).toHaveLength(1);
});

test('recipients that never answer hold up no reply, no other mail and no stop', async () => {
  const hanging = new EventEmitter();
  let isSlow = true;
  const { post, server, later } = await studio({
    onRcptTo: ({ address }, _session, done) =>
      isSlow && address.startsWith('slow') ? hanging.emit(address) : done(),
  });
  const team = await newTeam(server);
  const slow = ['slow1@example.com', 'slow2@example.com', 'slow3@example.com'];
  await Promise.all(slow.flatMap((email) => [once(hanging, email), team.invite(email)]));
  const { email } = await team.invite();
  await later(2_000);
  await post.take(email);

  await server.stop();
  isSlow = false;
  await server.start();
  await Promise.all(slow.map((address) => post.take(address)));
  expect(post.received.flatMap(({ recipients }) => recipients).toSorted()).toEqual([email, ...slow]);
});

describe('a connection', () => {
  test.each([
    ['that offers no TLS', {}, 'smtp', /STARTTLS/],
    ['whose certificate is not trusted', { disabledCommands: [] }, 'smtp', /certificate/],
    ['on smtps whose certificate is not trusted', { secure: true }, 'smtps', /certificate/],
  ])('%s gets neither the password nor the mail', async (_what, options, scheme, reason) => {
    const onAuth = vi.fn<() => void>();
    const { post, server, failures } = await studio(
      { ...options, allowInsecureAuth: true, onAuth },
      (env) => ({
        ...env,
        PEGBAR_SMTP_URL: env['PEGBAR_SMTP_URL']!.replace('smtp://', `${scheme}://ada:secret@`),
        PEGBAR_SMTP_TLS: 'required',
      }),
    );
    await (await newTeam(server)).invite();
    await failures(1);
    expect(server.log.join()).toMatch(reason);
    expect([onAuth.mock.calls, post.received]).toEqual([[], []]);
  });

  test('whose password is refused keeps the mail for when that is put right', async () => {
    let password = 'other';
    const { post, server, failures, later } = await studio(
      {
        authOptional: false,
        allowInsecureAuth: true,
        onAuth: (auth, _session, done) =>
          auth.username === 'a@b' && auth.password === password
            ? done(null, { user: 1 })
            : done(refusal(535)),
      },
      (env) => ({
        ...env,
        PEGBAR_SMTP_URL: env['PEGBAR_SMTP_URL']!.replace('//', '//a%40b@'),
        PEGBAR_SMTP_PASSWORD: 'p/a%ss#',
      }),
    );
    const { email } = await (await newTeam(server)).invite();
    await failures(1);
    password = 'p/a%ss#';
    await later(MINUTE_MS);
    await post.take(email);
    expect(server.log.join()).not.toContain(password);
  });
});

test('the console prints a mail only if its write commits, and no text can add a line to it', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { database, mailer } = server.services;
  const mail = {
    to: 'ada@example.com',
    subject: 'A\nB',
    paragraphs: ['\x1b[2J\u2028Code: 1'],
    expiresAt: '',
  };
  const undone = database.write((db) =>
    mailer.send(db, mail).then(() => Promise.reject(new Error('Undone'))),
  );
  await Promise.all([
    expect(undone).rejects.toThrow('Undone'),
    database.write((db) => mailer.send(db, mail)),
  ]);
  expect(server.mail).toEqual(['\nMail to ada@example.com: A B\n   [2J Code: 1\n']);
});

describe('the settings', () => {
  const read = (url: string, more = {}) =>
    readSettings({ PEGBAR_SMTP_URL: url, PEGBAR_MAIL_FROM: 'a@b.test', ...more }, {}).mail;

  test('ask for TLS everywhere but on this machine', () => {
    expect(read('smtp://mail.example.com')).toMatchObject({ port: 587, tls: 'starttls' });
    expect(read('smtp://127.0.0.1.example.com')).toMatchObject({ tls: 'starttls' });
    expect(read('smtps://mail.example.com')).toMatchObject({ port: 465, tls: 'at-once' });
    expect(read('smtp://[::1]:25')).toMatchObject({ host: '::1', port: 25, tls: 'off' });
    expect(read('smtp://relay:25', { PEGBAR_SMTP_TLS: 'off' })).toMatchObject({ tls: 'off' });
  });

  test.each([
    ['mail.example.com:587', {}, /^PEGBAR_SMTP_URL must be like/],
    ['smtp://ada:hunter#2@mail.example.com', {}, /^PEGBAR_SMTP_URL must be like(?!.*hunter)/],
    ['smtp://mail.example.com?ignoreTLS=true', {}, /^PEGBAR_SMTP_URL must be like/],
    ['smtp://ada@mail.example.com', {}, /both a user and a password/],
    ['smtp://mail.example.com', { PEGBAR_MAIL_FROM: '' }, /^PEGBAR_MAIL_FROM must name/],
    ['smtp://mail.example.com', { PEGBAR_MAIL_FROM: 'a@b.test, c@d.test' }, /one address/],
    ['', {}, /^PEGBAR_SMTP_URL must be set/],
  ])('refuse %s with %o', (url, more, message) => {
    expect(() => read(url, more)).toThrow(message);
  });
});
