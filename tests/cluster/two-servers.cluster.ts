import { LIMITS, SOCKET_CLOSED, type ExportJob, type Session, type SignedLink } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { clientOf, type Client, type Person } from '../../apps/server/src/testing/client.ts';
import { finishedExport } from '../../apps/server/src/testing/finished-export.ts';
import { newShot } from '../../apps/server/src/testing/new-shot.ts';
import { newAddress, newTeam } from '../../apps/server/src/testing/new-team.ts';
import { makePng } from '../../apps/server/src/testing/png.ts';
import { problemsIn } from '../../apps/server/src/testing/small-studio.ts';
import { openSocket } from '../../apps/server/src/testing/socket-client.ts';
import { startTestServer, type TestServer } from '../../apps/server/src/testing/test-server.ts';
import { ServerProcess } from '../browser/support/server-process.ts';

// One server runs here, and one in a process of its own that makes no exports. They share only the engines.

let here: TestServer;
let other: ServerProcess;
let there: { address: string };
beforeAll(async () => {
  here = await startTestServer();
  other = await ServerProcess.create({ ...here.env, PEGBAR_SERVERS_RENDER: 'off' });
  await other.start();
  there = { address: `http://127.0.0.1:${other.port}` };
});
afterAll(async () => {
  await other?.dispose();
  await here?.close();
});

const away = ({ token }: Person) => clientOf(there, token);
/** The same person, at each server in turn. */
const either = (person: Person, turn: number): Client => (turn % 2 === 0 ? person : away(person));
const statusesOf = async (answers: Promise<Response>[]) =>
  (await Promise.all(answers)).map(({ status }) => status).sort((a, b) => a - b);

async function sharedShot() {
  const team = await newTeam(here);
  const [artist, shot] = [await team.member('artist'), await newShot(team.admin, team.filmId)];
  async function enter(server: { address: string }, { token }: Person) {
    const socket = await openSocket(server, `/ws/shots/${shot.id}`, token);
    await socket.next('welcome');
    return socket;
  }
  return { ...team, artist, shot, enter };
}

test('a sign-in that starts at one server ends at the other, works once, and is signed out at both', async () => {
  const email = newAddress();
  await clientOf(there).json('POST', '/auth/email', { email });
  const proof = { email, code: (await other.signInMail(email)).code };
  const { token } = await clientOf(here).json<Session>('POST', '/auth/email/verify', proof);
  expect((await clientOf(there).send('POST', '/auth/email/verify', proof)).ok).toBe(false);
  expect(await clientOf(there, token).json('GET', '/me')).toMatchObject({ email });
  await clientOf(here, token).send('POST', '/auth/sign-out');
  expect((await clientOf(there, token).send('GET', '/me')).status).toBe(401);
});

test('presence, strokes, saves and a removal reach the sockets of the other server', async () => {
  const { admin, artist, shot, enter, memberPath } = await sharedShot();
  const near = await enter(here, admin);
  const far = await enter(there, artist);
  await Promise.all([
    far.next('presence', { userId: admin.user.id }),
    near.next('presence', { userId: artist.user.id }),
  ]);

  for (let from = 0; from < 20; from++)
    near.send({ type: 'strokeSamples', strokeId: 0, from, samples: [1, 2, 1, 0, 0, 0] });
  await far.next('strokeSamples', { from: 19 });
  expect(far.all('strokeSamples').map(({ from }) => from)).toEqual([...Array(20).keys()]);

  const { shot: saved } = await shot.send({ ops: [shot.hold(7)] });
  expect((await far.next('update')).shot.revision).toBe(saved.revision);
  await admin.send('DELETE', memberPath(artist));
  expect(await far.closed).toBe(SOCKET_CLOSED.gone);
  await near.next('left');
});

test('of two who race for a lock, or for a layer, one gets it', async () => {
  const { admin, artist, shot, enter } = await sharedShot();
  const [path, people] = [`/shots/${shot.id}/lock`, [admin, away(artist)]];
  const statuses = await Promise.all(
    people.map(async (person) => (await person.send('POST', path, {})).status),
  );
  expect(new Set(statuses)).toEqual(new Set([200, 423]));
  const [holder, loser] = [people[statuses.indexOf(200)]!, people[statuses.indexOf(423)]!];
  expect((await loser.send('POST', `/shots/${shot.id}/ops`, { ops: [shot.hold(3)] })).status).toBe(423);

  await holder.json('PATCH', path, { together: true });
  const sockets = [await enter(here, admin), await enter(there, artist)];
  for (const socket of sockets) {
    socket.send({ type: 'claim', serial: 1, layers: [{ drawingId: shot.drawingId, layerId: shot.layerId }] });
  }
  const heard = [];
  for (const socket of [...sockets, ...sockets]) heard.push((await socket.next('claims')).claims);
  expect(heard).toEqual(Array(4).fill([heard[0]![0]]));
});

test('racing batches each get a revision of their own, and one that is sent to both servers is taken once', async () => {
  const { admin, shot } = await sharedShot();
  const start = (await shot.snapshot()).shot.revision;
  const batches = Array.from({ length: 12 }, (_, i) => ({
    outbox: { id: randomUUID(), firstNumber: 1 },
    ops: [shot.hold(i + 10)],
  }));
  const answers = await Promise.all(
    batches.flatMap((batch) => [0, 1].map((i) => shot.send(batch, either(admin, i)))),
  );
  const taken = answers.filter((answer) => answer.shot.revision > answer.baseRevision);
  expect(taken.map(({ baseRevision }) => baseRevision - start).sort((a, b) => a - b)).toEqual([
    ...Array(12).keys(),
  ]);
  // Each server has the shot in its cache, from different moments.
  const seen = await shot.snapshot();
  expect([seen.shot.revision, await shot.snapshot('', away(admin) as Person)]).toEqual([start + 12, seen]);
});

test('of racing uploads to one key, one picture wins', async () => {
  const { admin, shot } = await sharedShot();
  for (let revision = 1; revision <= 5; revision++) {
    const path = `/media/${shot.picture(revision).bitmapKey}`;
    const pngs = [1, 2, 3, 4].map((shade) => makePng({ shade }));
    const answers = pngs.map((png, i) => either(admin, i).send('PUT', path, png));
    expect(await statusesOf(answers)).toEqual([200, 409, 409, 409]);
    const winner = pngs[(await Promise.all(answers)).findIndex(({ ok }) => ok)];
    expect(Buffer.from(await (await admin.send('GET', path)).bytes())).toEqual(winner);
  }
});

test('two admins who step down at once leave one, and racing invitations stop at 50', async () => {
  for (let round = 0; round < 5; round++) {
    const team = await newTeam(here);
    const admins = [team.admin, await team.member('admin')];
    await Promise.all(
      admins.map((each, i) => either(each, i).send('PATCH', team.memberPath(each), { role: 'artist' })),
    );
    expect((await team.members()).map(({ role }) => role).sort()).toEqual(['admin', 'artist']);
  }
  const { admin, filmId } = await newTeam(here);
  const invite = (_: unknown, i: number) =>
    either(admin, i).send('POST', '/invitations', { filmId, email: newAddress() });
  const statuses = await statusesOf(Array.from({ length: LIMITS.membersInFilm + 4 }, invite));
  expect(statuses).toEqual([...Array(49).fill(201), ...Array(5).fill(422)]);
});

test('a rate limit counts the requests of both servers', async () => {
  const team = await newTeam(here);
  const { path } = await team.invite();
  const resends = Array.from({ length: 22 }, (_, i) => either(team.admin, i).send('POST', `${path}/resend`));
  expect(await statusesOf(resends)).toEqual([...Array(19).fill(200), 429, 429, 429]);
});

test('a file that is collected as an op comes to name it either stays, or is asked for again', async () => {
  const { admin, shot: keeper } = await sharedShot();
  for (let round = 0; round < 8; round++) {
    const doomed = await newShot(admin, keeper.filmId);
    const picture = await doomed.upload(1);
    await doomed.send({ ops: [doomed.paint(picture)] });
    const heir = await newShot(admin, keeper.filmId);
    const [named] = await Promise.all([
      either(admin, round).send('POST', `/shots/${heir.id}/ops`, { ops: [heir.paint(picture)] }),
      either(admin, round + 1).send('DELETE', `/shots/${doomed.id}`),
    ]);
    expect([200, 409]).toContain(named.status);
  }
  expect(await problemsIn(here)).toEqual([]);
});

test('an export that one server is asked for is made by the other, and downloads from both', async () => {
  const { admin, shot } = await sharedShot();
  const job: ExportJob = await finishedExport(away(admin), `/shots/${shot.id}`, { format: 'pegbar' });
  const { path } = await admin.json<SignedLink>('POST', `/exports/${job.id}/link`);
  const [near, far] = await Promise.all(
    [here, there].map(async ({ address }) => (await fetch(address + path)).bytes()),
  );
  expect([near!.length, far]).toEqual([job.sizeBytes, near]);
  await expect(readdir(join(other.dataFolder, 'exports'))).rejects.toThrow('ENOENT');
});
