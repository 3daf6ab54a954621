import { INBOX_ENTRIES_SHOWN, type Inbox, type Note } from '@pegbar/model';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS, timestamp } from '../../platform/clock.ts';
import type { Client, Person } from '../../testing/client.ts';
import { startMailServer } from '../../testing/mail-server.ts';
import { newShot } from '../../testing/new-shot.ts';
import { newTeam } from '../../testing/new-team.ts';
import { backUp } from '../../testing/restore.ts';
import { openSocket } from '../../testing/socket-client.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { mailDueEntries } from './inbox-mail.ts';
import { notify } from './notify.ts';
import { MAIL_INBOXES } from './routes.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const inboxOf = (person: Client) => person.json<Inbox>('GET', '/me/inbox');
const kindsIn = async (person: Client) => (await inboxOf(person)).entries.map(({ kind }) => kind);
const mailsTo = ({ user }: Person) => server.mail.filter((mail) => mail.includes(`Mail to ${user.email}`));

async function mailAfter(minutes: number): Promise<void> {
  server.advanceClock(minutes * MINUTE_MS);
  await server.services.chores.run(MAIL_INBOXES);
}

async function studio() {
  const team = await newTeam(server);
  await team.admin.json('PATCH', '/me', { displayName: 'Ada' });
  const [artist, shot] = [await team.member('artist'), await newShot(team.admin, team.filmId)];
  function set(patch: object, as: Client = team.admin) {
    // Entries are ordered by their time.
    server.advanceClock(1);
    return as.json('PATCH', `/shots/${shot.id}`, patch);
  }
  const assign = () => set({ assigneeId: artist.user.id, brief: 'Take\noff.' });
  return { ...team, artist, shot, set, assign };
}

test('each step reaches those whom it concerns, and never whoever took it', async () => {
  const { admin, member, artist, shot, set, assign } = await studio();
  const [otherAdmin, bystander] = [await member('admin'), await member('artist')];
  await assign();
  expect(await inboxOf(artist)).toMatchObject({
    unread: 1,
    entries: [
      { kind: 'assigned', actorName: 'Ada', shotId: shot.id, filmTitle: 'Pilot', excerpt: 'Take off.' },
    ],
  });
  await set({ status: 'inReview' }, artist);
  expect([await kindsIn(admin), await kindsIn(otherAdmin)]).toEqual([['inReview'], ['inReview']]);
  await set({ status: 'retake' });
  expect([await kindsIn(artist), await kindsIn(otherAdmin)]).toEqual([['retake', 'assigned'], []]);
  await set({ status: 'approved' });
  await set({ stage: 'rough', assigneeId: admin.user.id });
  expect([await kindsIn(artist), await kindsIn(admin), await kindsIn(bystander)]).toEqual([
    ['approved'],
    [],
    [],
  ]);
});

test('going back and forth leaves one request', async () => {
  const { admin, artist, set } = await studio();
  for (const status of ['inReview', 'inProgress', 'inReview', 'todo', 'inReview'])
    await set({ status }, artist);
  expect(await kindsIn(admin)).toEqual(['inReview']);
});

test('a retake opens at the first open note of this review, and with no assignee goes to who drew', async () => {
  const { admin, artist, shot, set } = await studio();
  const note = (frame: number, text: string) =>
    admin.json<Note>('POST', `/shots/${shot.id}/notes`, { sequenceId: shot.sequenceId, frame, text });
  await shot.send({ ops: [shot.hold(12)] }, artist);
  await note(2, 'From an earlier round');
  server.advanceClock(1);
  await set({ status: 'inReview' }, artist);
  await admin.json('PATCH', `/notes/${(await note(3, 'Never mind')).id}`, { resolved: true });
  const { id: noteId } = await note(7, 'Lift the wing');
  await note(9, 'And the tail');
  await set({ status: 'retake' });
  expect((await inboxOf(artist)).entries).toMatchObject([
    { kind: 'retake', noteId, frame: 7, excerpt: 'Lift the wing' },
  ]);
  await admin.send('DELETE', `/notes/${noteId}`);
  expect((await inboxOf(artist)).entries).toMatchObject([
    { kind: 'retake', noteId: null, frame: 7, excerpt: '' },
  ]);
});

test('the socket tells of new and read entries, and nobody marks another’s', async () => {
  const { admin, artist, set, assign } = await studio();
  const socket = await openSocket(server, `/ws/users/${artist.user.id}`, artist.token);
  await socket.next('welcome');
  await assign();
  await vi.waitFor(() => expect(socket.messages.slice(1)).toEqual([{ type: 'inbox' }]), 20_000);
  const [entry] = (await inboxOf(artist)).entries;
  await admin.json('POST', '/me/inbox/read', { ids: [entry!.id] });
  await set({ status: 'retake' });
  expect((await inboxOf(artist)).unread).toBe(2);
  const { unread, entries } = await artist.json<Inbox>('POST', '/me/inbox/read', {
    through: entry!.createdAt,
  });
  expect([unread, entries.map(({ readAt }) => readAt !== null)]).toEqual([1, [false, true]]);
  await vi.waitFor(() => expect(socket.messages).toHaveLength(4), 20_000);
});

test('entries go with the membership, and with the shot', async () => {
  const { admin, artist, memberPath, shot, set, assign } = await studio();
  await assign();
  await set({ status: 'inReview' }, artist);
  await admin.send('DELETE', memberPath(artist));
  await mailAfter(11);
  expect([await inboxOf(artist), mailsTo(artist)]).toEqual([{ unread: 0, entries: [] }, []]);
  expect(await kindsIn(admin)).toEqual(['inReview']);
  await admin.send('DELETE', `/shots/${shot.id}`);
  expect(await kindsIn(admin)).toEqual([]);
});

test.each(['shot', 'film'])('deleting a %s tells those whose entries go with it', async (what) => {
  const { admin, artist, filmId, shot, assign } = await studio();
  await assign();
  const socket = await openSocket(server, `/ws/users/${artist.user.id}`, artist.token);
  await socket.next('welcome');
  await admin.send('DELETE', what === 'shot' ? `/shots/${shot.id}` : `/films/${filmId}`);
  await socket.next('inbox');
  expect(await inboxOf(artist)).toEqual({ unread: 0, entries: [] });
});

test('words that were taken back are neither shown nor mailed', async () => {
  const { admin, artist, shot } = await studio();
  await artist.json('PATCH', '/me', { displayName: 'Bo' });
  const { id } = await admin.json<Note>('POST', `/shots/${shot.id}/notes`, { frame: 1, text: '@Bo awful' });
  await admin.json('PATCH', `/notes/${id}`, { text: '@Bo nearly there' });
  const { replies } = await admin.json<Note>('POST', `/notes/${id}/replies`, { text: '@Bo still awful' });
  await admin.send('DELETE', `/notes/${id}/replies/${replies[0]!.id}`);
  expect((await inboxOf(artist)).entries).toMatchObject([{ excerpt: '@Bo nearly there' }]);
  await mailAfter(11);
  expect(mailsTo(artist)).toEqual([expect.not.stringContaining('awful')]);
});

test('an inbox keeps only its newest entries', async () => {
  const { admin, artist, filmId, shot } = await studio();
  await server.services.database.write(async (db) => {
    for (let frame = 1; frame <= INBOX_ENTRIES_SHOWN + 2; frame++) {
      const edit = { userId: admin.user.id, at: timestamp(server.services.clock() + frame) };
      await notify(
        db,
        { id: shot.id, filmId, stage: 'rough' },
        { kind: 'reply', to: [artist.user.id], frame },
        edit,
      );
    }
  });
  const { unread, entries } = await inboxOf(artist);
  expect([unread, entries.at(-1)?.frame]).toEqual([INBOX_ENTRIES_SHOWN, 3]);
});

test('a mail server gets the mail, in which names and notes stay text', async () => {
  const post = await startMailServer();
  const sender = await startTestServer({ ...post.env, PEGBAR_PUBLIC_URL: 'https://pegbar.studio.test' });
  onTestFinished(() => sender.close().then(() => post.stop()));
  const { admin, member, filmId } = await newTeam(sender);
  const [artist, shot] = [await member('artist'), await newShot(admin, filmId)];
  const name = '<b>Ü</b>\u2028Bcc: x@x.test';
  await admin.json('PATCH', '/me', { displayName: 'Ada' });
  await admin.json('PATCH', `/shots/${shot.id}`, {
    name,
    assigneeId: artist.user.id,
    brief: '<img src="x">\r\nSoar',
  });
  sender.advanceClock(11 * MINUTE_MS);
  await sender.services.chores.run(MAIL_INBOXES);

  let mail = await post.take(artist.user.email);
  while (!mail.subject?.startsWith('Ada assigned')) mail = await post.take(artist.user.email);
  expect(mail).toMatchObject({
    recipients: [artist.user.email],
    subject: 'Ada assigned you “<b>Ü</b> Bcc: x@x.test” for Boards',
    link: `https://pegbar.studio.test/shot/${shot.id}?watch=1&frame=1`,
  });
  expect(mail.text).toContain('in “Pilot”: <img src="x"> Soar');
  expect(mail.html).not.toMatch(/<(b|img)\b/);
});

test('what stays unread goes in one mail, once, even from two processes', async () => {
  const { artist, set, assign } = await studio();
  await assign();
  await mailAfter(9);
  await set({ status: 'retake' });
  expect(mailsTo(artist)).toEqual([]);
  server.advanceClock(2 * MINUTE_MS);
  await Promise.all([mailDueEntries(server.services), mailDueEntries(server.services)]);
  await mailAfter(30);
  const [mail, ...more] = mailsTo(artist);
  expect(more).toEqual([]);
  expect(mail).toMatch(/2 updates in your Pegbar inbox\n {2}Link: \S+\/inbox\n/);
  expect(mail).toContain('Ada asked for a retake of “Opening”, in “Pilot”.');
  expect(mail).toContain('Ada assigned you “Opening” for Boards, in “Pilot”: Take off.');
});

test('no mail tells of what was read, or came while mail was off', async () => {
  const { artist, shot, set, assign } = await studio();
  await assign();
  await artist.json('POST', '/me/inbox/read', { ids: (await inboxOf(artist)).entries.map(({ id }) => id) });
  await mailAfter(11);
  await artist.json('PUT', '/me/inbox/settings', { email: false });
  await set({ status: 'retake' });
  await mailAfter(11);
  expect(await artist.json('GET', '/me/inbox/settings')).toEqual({ email: false });
  await artist.json('PUT', '/me/inbox/settings', { email: true });
  await mailAfter(11);
  expect(mailsTo(artist)).toEqual([]);

  await set({ status: 'approved' });
  await mailAfter(11);
  expect(mailsTo(artist)).toEqual([expect.stringContaining(`/shot/${shot.id}?watch=1&frame=1\n`)]);
});

test('a restored backup has the inbox and the assignment, and mails nothing again', async () => {
  const { artist, assign } = await studio();
  await assign();
  const restore = await backUp(server);
  await mailAfter(11);
  await restore();
  await mailAfter(11);
  expect([await kindsIn(artist), mailsTo(artist).length]).toEqual([['assigned'], 1]);
  expect(await artist.json('GET', '/me/shots')).toMatchObject([{ brief: 'Take\noff.' }]);
});
