import { LIMITS } from '@pegbar/model';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, timestamp } from '../../platform/clock.ts';
import { signedIn } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newAddress, newTeam } from '../../testing/new-team.ts';
import { hashOfLink, invitationAdmits, noteAdmission } from './admission.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ PEGBAR_PUBLIC_URL: 'https://pegbar.studio.test' });
});
afterAll(() => server.close());

const mailsTo = (email: string) => server.mail.filter((text) => text.startsWith(`\nMail to ${email}:`));
const statusesOf = async (requests: Promise<Response>[]) =>
  (await Promise.all(requests)).map(({ status }) => status).sort((a, b) => a - b);

describe('inviting', () => {
  test("a script lists a film's invitations, and revokes one by its status", async () => {
    const team = await newTeam(server);
    const { id, path, token } = await team.invite();
    const listPath = `/invitations?filmId=${team.filmId}`;
    expect(await team.admin.json('GET', listPath)).toMatchObject([{ id }]);
    expect((await (await team.member('artist')).problem('GET', listPath)).status).toBe(403);
    expect((await (await team.person()).problem('GET', listPath)).status).toBe(404);

    expect((await team.admin.problem('PATCH', path, { status: 'accepted' })).status).toBe(400);
    expect(await team.admin.json('PATCH', path, { status: 'revoked' })).toMatchObject({ status: 'revoked' });
    expect((await team.lookUp(token)).status).toBe(410);
  });

  test('the invited address sees the invitation, accepts it, and is an artist', async () => {
    const team = await newTeam(server);
    const { path, url } = await team.invite(' Bo@Example.com ');
    expect(url).toMatch(/^https:\/\/pegbar\.studio\.test\/invite\/[\w-]{43}$/);
    expect(mailsTo('bo@example.com')).toEqual([expect.stringContaining(`Link: ${url}\n`)]);

    const bo = await signedIn(server, 'bo@example.com');
    expect(await bo.json('GET', '/invitations')).toMatchObject([
      { filmTitle: 'Pilot', invitedByName: team.admin.user.displayName, role: 'artist', status: 'pending' },
    ]);
    expect(await bo.json('POST', `${path}/accept`)).toMatchObject({ status: 'accepted' });
    expect(await team.members()).toContainEqual(
      expect.objectContaining({ userId: bo.user.id, role: 'artist' }),
    );
    expect([await bo.json('GET', '/invitations'), await team.pending()]).toEqual([[], []]);
    expect(
      await team.admin.problem('POST', '/invitations', { filmId: team.filmId, email: 'BO@example.com' }),
    ).toMatchObject({
      status: 409,
      errors: [{ field: 'email' }],
    });
  });

  test('only admins invite, and nobody else learns of an invitation or its link', async () => {
    const team = await newTeam(server);
    const [artist, outsider, invited] = [
      await team.member('artist'),
      await team.person(),
      await team.person(),
    ];
    const { path, token } = await team.invite(invited.user.email);
    const body = { filmId: team.filmId, email: newAddress() };
    for (const [person, status] of [
      [artist, 403],
      [outsider, 404],
    ] as const) {
      const requests = [
        person.send('POST', '/invitations', body),
        person.send('GET', path),
        person.send('GET', `${path}/link`),
      ];
      expect(await statusesOf(requests)).toEqual([status, status, status]);
    }
    expect((await invited.problem('GET', `${path}/link`)).status).toBe(404);
    expect((await invited.problem('PATCH', path, { role: 'admin' })).status).toBe(404);
    const answers = [
      await invited.json('GET', path),
      await invited.json('GET', '/invitations'),
      await team.pending(),
    ];
    expect(JSON.stringify(answers)).not.toMatch(new RegExp(`${token}|linkSeed|linkHash`));
  });

  test('inviting a pending address again resends the same invitation and link', async () => {
    const team = await newTeam(server);
    const first = await team.invite(undefined, { role: 'admin' });
    server.advanceClock(13 * DAY_MS);
    expect(await team.invite(first.email)).toMatchObject({ id: first.id, url: first.url, role: 'admin' });
    server.advanceClock(2 * DAY_MS);
    expect((await team.lookUp(first.token)).status).toBe(200);
    expect(mailsTo(first.email)).toHaveLength(2);
  });

  test('racing invitations fill a film to 50 and no further, and a refused one sends no mail', async () => {
    const team = await newTeam(server);
    const emails = Array.from({ length: LIMITS.membersInFilm + 4 }, newAddress);
    const statuses = await statusesOf(
      emails.map((email) => team.admin.send('POST', '/invitations', { filmId: team.filmId, email })),
    );
    expect(statuses).toEqual([...Array(49).fill(201), ...Array(5).fill(422)]);
    expect(emails.flatMap(mailsTo)).toHaveLength(49);

    const [pending] = await team.pending();
    await team.invite(pending!.email);
    await team.admin.send('DELETE', `/invitations/${pending!.id}`);
    expect(await team.invite()).toMatchObject({ status: 'pending' });
  });

  test('mail to one address is limited for its sender, and not for a colleague', async () => {
    const team = await newTeam(server);
    const { path, email } = await team.invite();
    const resend = () => team.admin.send('POST', `${path}/resend`);
    expect(await statusesOf(Array.from({ length: 20 }, resend))).toEqual([...Array(19).fill(200), 429]);
    expect(mailsTo(email)).toHaveLength(20);
    await team.invite(email, { by: await team.member('admin') });
    server.advanceClock(60 * MINUTE_MS);
    expect((await resend()).status).toBe(200);
  });
});

describe('a link', () => {
  test('works for any address, once, and an id without it does not', async () => {
    const team = await newTeam(server);
    const [{ path, token }, other] = [await team.invite(), await team.invite()];
    const [ada, bo] = [await team.person(), await team.person()];
    for (const body of [undefined, { token: other.token }]) {
      expect((await ada.problem('POST', `${path}/accept`, body)).status).toBe(404);
    }
    expect(await statusesOf([ada, bo].map((each) => each.send('POST', `${path}/accept`, { token })))).toEqual(
      [200, 410],
    );
    expect(await team.members()).toHaveLength(2);
  });

  test('signs nobody in, and admits one new account', async () => {
    const team = await newTeam(server);
    const { token, email, path } = await team.invite();
    expect(await (await team.lookUp(token)).json()).not.toHaveProperty('token');
    expect((await team.admin.problem('POST', '/auth/email/verify', { token })).status).toBe(400);

    const { database, clock } = server.services;
    const linkHash = hashOfLink(token);
    const admits = (claim: object) => database.read((db) => invitationAdmits(db, claim, timestamp(clock())));
    expect([await admits({ linkHash }), await admits({ email: newAddress() }), await admits({})]).toEqual([
      true,
      false,
      false,
    ]);
    await database.write((db) => noteAdmission(db, linkHash, timestamp(clock())));
    expect([await admits({ linkHash }), await admits({ email })]).toEqual([false, true]);
    await team.admin.send('DELETE', path);
    expect(await admits({ email })).toBe(false);
  });

  test('ends after 14 days, when the address can still accept, and a resend makes another', async () => {
    const team = await newTeam(server);
    const [invited, stranger] = [await team.person(), await team.person()];
    const [own, other] = [await team.invite(invited.user.email), await team.invite()];
    server.advanceClock(14 * DAY_MS);
    expect(await stranger.problem('POST', `${own.path}/accept`, { token: own.token })).toMatchObject({
      status: 410,
      detail: 'This link has expired.',
    });
    expect(await invited.json('POST', `${own.path}/accept`)).toMatchObject({ status: 'accepted' });
    const renewed = await team.invite(other.email);
    expect(await statusesOf([team.lookUp(renewed.token), team.lookUp(other.token)])).toEqual([200, 404]);
  });

  test('is never used up by a member, nor by someone with an invitation of their own', async () => {
    const team = await newTeam(server);
    const colleague = await team.person();
    const { path, token, id } = await team.invite(undefined, { role: 'admin' });
    await team.invite(colleague.user.email);
    for (const action of ['accept', 'decline']) {
      expect((await team.admin.problem('POST', `${path}/${action}`, { token })).status).toBe(409);
    }
    expect(await colleague.json('POST', `${path}/accept`, { token })).toMatchObject({ role: 'artist' });
    expect(await team.pending()).toMatchObject([{ id }]);
  });

  test('is dead once it is declined, revoked or used, also for someone who was then removed', async () => {
    const team = await newTeam(server);
    const invited = await team.person();
    for (const end of [
      (path: string) => invited.send('POST', `${path}/decline`),
      (path: string) => team.admin.send('DELETE', path),
      (path: string) =>
        invited
          .send('POST', `${path}/accept`)
          .then(() => team.admin.send('DELETE', team.memberPath(invited))),
    ]) {
      const { path, token } = await team.invite(invited.user.email);
      await end(path);
      const tries = [
        team.lookUp(token),
        invited.send('POST', `${path}/accept`, { token }),
        team.admin.send('POST', `${path}/resend`),
      ];
      expect(await statusesOf(tries)).toEqual([410, 410, 410]);
    }
    expect(await team.members()).toHaveLength(1);
  });

  test.each([
    ['removed', 'DELETE', undefined],
    ['demoted', 'PATCH', { role: 'artist' }],
  ])('is replaced when an admin is %s, and mailed again', async (_how, method, body) => {
    const team = await newTeam(server);
    const former = await team.member('admin');
    const theirs = await team.invite(undefined, { by: former, role: 'admin' });
    const ours = await team.invite(undefined, { role: 'admin' });
    await team.admin.send(method, team.memberPath(former), body);

    for (const [{ token, email }, role] of [
      [theirs, 'artist'],
      [ours, 'admin'],
    ] as const) {
      expect((await team.lookUp(token)).status).toBe(404);
      const newToken = /\/invite\/(\S+)/.exec(mailsTo(email)[1]!)![1]!;
      expect(await (await team.lookUp(newToken)).json()).toMatchObject({ email, role });
    }
  });
});
