import {
  NEW_PRODUCTION,
  progressByStage,
  STATUSES,
  type AssignedShot,
  type ImportedShots,
  type Shot,
  type SignedLink,
  type Version,
} from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { Client } from '../../testing/client.ts';
import { finishedExport } from '../../testing/finished-export.ts';
import { sendFiles } from '../../testing/import-form.ts';
import { newShot } from '../../testing/new-shot.ts';
import { newTeam } from '../../testing/new-team.ts';
import { openSocket } from '../../testing/socket-client.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function studio() {
  const team = await newTeam(server);
  const [artist, shot] = [await team.member('artist'), await newShot(team.admin, team.filmId)];
  const path = `/shots/${shot.id}`;
  const set = (patch: object, as: Client = team.admin) => as.json<Shot>('PATCH', path, patch);
  return { ...team, artist, shot, path, set, get: () => team.admin.json<Shot>('GET', path) };
}

const PLAN = { stage: 'rough', dueDate: '2028-02-29', brief: 'Take off.\nHold the look: 動画' };

test('an artist moves a shot as far as In review, and sets nothing else', async () => {
  const { artist, path, get } = await studio();
  const answer = async (patch: object) => (await artist.send('PATCH', path, patch)).status;
  const byStatus = [];
  for (const status of STATUSES) byStatus.push(await answer({ status }));
  expect(byStatus).toEqual([200, 200, 200, 403, 403]);
  const others = {
    ...PLAN,
    assigneeId: artist.user.id,
    name: 'Mine',
    cutFrames: 9,
    position: 0,
    afterShotId: null,
  };
  for (const [field, value] of Object.entries(others))
    expect([field, await answer({ status: 'todo', [field]: value })]).toEqual([field, 403]);
  expect(await get()).toMatchObject({ ...NEW_PRODUCTION, status: 'inReview', name: 'Opening' });
});

test('bad fields are refused by name, and change nothing', async () => {
  const { admin, person, path, get } = await studio();
  const before = await get();
  const bad = [
    ['status', 'done', 400],
    ['stage', 'ink', 400],
    ['dueDate', '2027-02-29', 400],
    ['dueDate', '2027-03-01T00:00:00Z', 400],
    ['brief', 'x'.repeat(2001), 400],
    ['brief', 'a\0b', 400],
    ['assigneeId', (await person()).user.id, 422],
  ] as const;
  for (const [field, value, status] of bad) {
    const problem = await admin.problem('PATCH', path, { name: 'Changed', [field]: value });
    expect(problem).toMatchObject({ status, errors: [{ field }] });
  }
  expect(await get()).toEqual(before);
});

test('In review, Retake and Approved each keep a named version of the artwork as it stood', async () => {
  const { admin, artist, shot, path, set } = await studio();
  await set({ stage: 'rough', status: 'inProgress' });
  await shot.send({ ops: [shot.hold(3)] }, artist);
  await set({ status: 'inReview' }, artist);
  await set({ status: 'inReview' }, artist);
  await set({ status: 'retake' });
  await shot.send({ ops: [shot.hold(5)] }, artist);
  await set({ status: 'approved' });
  const versions = await admin.json<Version[]>('GET', `${path}/versions`);
  expect(
    versions.map(({ name, frameCount, authors }) => [name, frameCount, authors.map((a) => a.userId)]),
  ).toEqual([
    ['Rough: Approved', 5, [artist.user.id]],
    ['Rough: Retake', 3, [artist.user.id]],
    ['Rough: In review', 3, [artist.user.id]],
  ]);
  expect(await set({ stage: 'cleanUp' })).toMatchObject({ stage: 'cleanUp', status: 'todo' });
});

test('a change of artwork reopens an approved shot, and other changes do not', async () => {
  const { shot, set, get } = await studio();
  await set({ status: 'approved' });
  await set({ name: 'Renamed', brief: 'Done' });
  await shot.send({ ops: [{ type: 'updateSoundtrackUse', set: { offsetFrames: 12 } }] });
  await shot.send({ ops: [shot.hold(9), shot.hold((await get()).frameCount)] });
  expect((await get()).status).toBe('approved');
  expect((await shot.send({ ops: [shot.hold(9)] })).shot.status).toBe('inProgress');
  expect((await get()).status).toBe('inProgress');
});

test('the film and the open shot hear of a change', async () => {
  const { artist, filmId, path, set } = await studio();
  const film = await openSocket(server, `/ws/films/${filmId}`, artist.token);
  const inShot = await openSocket(server, `/ws${path}`, artist.token);
  await Promise.all([film.next('welcome'), inShot.next('welcome')]);
  const shot = await set({ ...PLAN, status: 'retake' });
  expect([(await film.next('shot')).shot, (await inShot.next('update')).shot]).toEqual([shot, shot]);
});

test('My shots spans films, soonest due first, and a member who leaves loses only that film’s', async () => {
  const [first, second] = [await studio(), await studio()];
  const { artist } = first;
  const assigneeId = artist.user.id;
  await server.addMember(second.filmId, assigneeId, 'artist');
  const done = await newShot(first.admin, first.filmId);
  await first.admin.json('PATCH', `/shots/${done.id}`, { assigneeId, status: 'approved' });
  await first.set({ assigneeId });
  await second.set({ assigneeId, dueDate: '2027-05-01' });
  const mine = async () => (await artist.json<AssignedShot[]>('GET', '/me/shots')).map(({ id }) => id);
  expect(await mine()).toEqual([second.shot.id, first.shot.id]);

  await first.admin.send('DELETE', first.memberPath(artist));
  expect([await mine(), (await first.get()).assigneeId]).toEqual([[second.shot.id], null]);
  expect((await artist.send('DELETE', '/me')).status).toBe(204);
  expect((await second.get()).assigneeId).toBeNull();
});

test('a duplicate is new work in the same stage, and a .pegbar file carries all but the assignee', async () => {
  const { admin, artist, filmId, path, set } = await studio();
  await set({ ...PLAN, status: 'retake', assigneeId: artist.user.id });
  expect(await admin.json('POST', `${path}/duplicate`)).toMatchObject({
    ...NEW_PRODUCTION,
    stage: PLAN.stage,
    brief: PLAN.brief,
  });

  const { id } = await finishedExport(admin, path, { format: 'pegbar' });
  const link = await admin.json<SignedLink>('POST', `/exports/${id}/link`);
  const file = await (await fetch(server.address + link.path)).bytes();
  const answer = await sendFiles(server, admin, `/films/${filmId}/shots/import`, { 'a.pegbar': file });
  const { shots } = (await answer.json()) as ImportedShots;
  expect(shots).toMatchObject([{ ...PLAN, status: 'retake', assigneeId: null }]);
});

test('the CSV keeps what people typed as text', async () => {
  const { admin, artist, filmId, set } = await studio();
  await artist.json('PATCH', '/me', { displayName: '@SUM(A1)' });
  const brief = '-2+3, "then"\n=cmd|x';
  await set({
    name: '=1+1',
    stage: 'cleanUp',
    assigneeId: artist.user.id,
    dueDate: '2027-03-31',
    brief,
    cutFrames: 30,
  });
  const names = ['010', '1-2', '1e3', 'true', 'March 5', '+1', '＝A1', '010 Dawn', 'Été'];
  for (const name of names) await admin.json('POST', `/films/${filmId}/shots`, { name });

  const answer = await artist.send('GET', `/films/${filmId}/shots.csv`);
  expect(answer.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  const [header, row, ...rest] = Buffer.from(await answer.bytes())
    .toString()
    .trimEnd()
    .split('\r\n');
  expect(header).toBe('\uFEFF"Number","Shot","Stage","Status","Assignee","Due","Frames","Seconds","Brief"');
  expect(row).toBe(
    `1,"'=1+1\t","Clean-up","To do","'@SUM(A1)","2027-03-31",30,1.25,"'-2+3, ""then""\n=cmd|x"`,
  );
  expect(rest.map((line) => line.split('"')[1])).toEqual([
    '010\t',
    '1-2\t',
    '1e3\t',
    'true\t',
    'March 5\t',
    "'+1\t",
    "'＝A1",
    '010 Dawn',
    'Été',
  ]);
});

test('progress counts frames, and a stage as done for the shots that have passed it', () => {
  const progress = progressByStage([
    { stage: 'boards', status: 'todo', frameCount: 1 },
    { stage: 'rough', status: 'approved', frameCount: 10 },
    { stage: 'rough', status: 'retake', frameCount: 100 },
    { stage: 'colour', status: 'inReview', frameCount: 1000 },
  ]);
  expect(progress.map(({ doneFrames }) => doneFrames)).toEqual([1110, 1010, 1000, 0]);
  expect([progress[1]!.frames.retake, progress[3]!.frames.inReview]).toEqual([100, 1000]);
});
