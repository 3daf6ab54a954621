import type { ImportedShots, Note, Shot, Version, VersionContent } from '@pegbar/model';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import { signedIn, type Person } from '../../testing/client.ts';
import { finishedExport } from '../../testing/finished-export.ts';
import { sendFiles } from '../../testing/import-form.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';
import { backUp } from '../../testing/restore.ts';
import { problemsIn, studioForThisTest } from '../../testing/small-studio.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { COLLECT_FILES } from '../media/collector.ts';
import { KEEP_VERSIONS, THIN_VERSIONS } from '../versions/upkeep.ts';

let server: TestServer;
let [ana, ben, cho]: Person[] = [];

beforeAll(async () => {
  server = await startTestServer();
  [ana, ben, cho] = await Promise.all(
    ['ana', 'ben', 'cho'].map((name) => signedIn(server, `${name}@example.com`)),
  );
});
afterAll(() => server.close());

async function after(ms: number, chore: string): Promise<void> {
  server.advanceClock(ms);
  await server.services.chores.run(chore);
}

async function uploadDrawOver(by: Person, filmId: string) {
  const drawOver = { key: `films/${filmId}/draw-overs/${randomUUID()}.png`, transform: [1, 0, 0, 1, 20, 30] };
  await by.json('PUT', `/media/${drawOver.key}`, makePng({ shade: 9 }));
  return drawOver;
}

/** Ana is its admin. Its second drawing is held for frames 3 to 6. */
async function reviewedShot() {
  const shot = await newShot(ana);
  for (const { user } of [ben, cho]) await server.addMember(shot.filmId, user.id, 'artist');
  await shot.send({ ops: [shot.hold(2)] });
  const second = await ana.json<{ id: string }>('POST', `/sequences/${shot.sequenceId}/drawings`, {
    holdFrames: 4,
  });
  const path = `/shots/${shot.id}/notes`;
  return {
    ...shot,
    path,
    secondId: second.id,
    add: (note: object = {}, by = ben) =>
      by.json<Note>('POST', path, { sequenceId: shot.sequenceId, frame: 4, text: 'Higher', ...note }),
    list: () => ana.json<Note[]>('GET', path),
  };
}

const frameOf = async ({ id }: Note) => (await ana.json<Note>('GET', `/notes/${id}`)).frame;

test('a note needs no lock, leaves the shot as it was, and follows its drawing until that is deleted and back', async () => {
  const shot = await reviewedShot();
  await ana.json('POST', `/shots/${shot.id}/lock`, {});
  const before = await shot.snapshot();
  const note = await shot.add();
  expect(note).toMatchObject({
    frame: 4,
    drawingId: shot.secondId,
    author: { userId: ben.user.id, name: 'Ben' },
  });
  expect(await shot.snapshot()).toEqual(before);

  await ana.json('PATCH', `/drawings/${shot.secondId}`, { position: 0 });
  expect(await frameOf(note)).toBe(2);
  await ana.json('PATCH', `/drawings/${shot.secondId}`, { position: 1 });
  await shot.send({ ops: [shot.hold(10)] });
  expect(await frameOf(note)).toBe(12);
  await ana.send('DELETE', `/drawings/${shot.secondId}`);
  expect(await shot.list()).toMatchObject([{ text: 'Higher', frame: 12 }]);
  await ana.json('POST', `/shots/${shot.id}/versions/${note.versionId}/restore`);
  expect(await frameOf(note)).toBe(4);
});

test('what is sent twice is kept once, and stays deleted', async () => {
  const shot = await reviewedShot();
  const [note, reply] = [
    { id: randomUUID(), frame: 1, text: 'Once' },
    { id: randomUUID(), text: 'Only' },
  ];
  const statuses = async () => [
    (await ben.send('POST', shot.path, note)).status,
    (await ben.send('POST', `/notes/${note.id}/replies`, reply)).status,
  ];
  expect([await statuses(), await statuses()]).toEqual([
    [201, 201],
    [200, 200],
  ]);
  expect(await shot.list()).toMatchObject([{ text: 'Once', replies: [{ text: 'Only' }] }]);
  expect((await cho.problem('POST', shot.path, note)).status).toBe(422);
  await ana.send('DELETE', `/notes/${note.id}/replies/${reply.id}`);
  expect(await statuses()).toEqual([200, 410]);
  await ana.send('DELETE', `/notes/${note.id}`);
  expect([await statuses(), await shot.list()]).toEqual([[410, 404], []]);
});

test("anyone resolves, and only its author rewords. An artist cannot delete another's", async () => {
  const shot = await reviewedShot();
  const path = `/notes/${(await shot.add()).id}`;
  const { replies } = await ben.json<Note>('POST', `${path}/replies`, { text: 'Or lower' });
  const refused = [
    await ana.problem('PATCH', path, { text: 'Mine now' }),
    await cho.problem('DELETE', path),
    await cho.problem('DELETE', `${path}/replies/${replies[0]!.id}`),
  ];
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403]);
  const counts = () => cho.json('GET', `/films/${shot.filmId}/note-counts`);
  expect(await counts()).toEqual([{ shotId: shot.id, unresolved: 1 }]);
  await cho.json('PATCH', path, { resolved: true });
  expect(await ben.json('PATCH', path, { text: 'Much higher' })).toMatchObject({
    text: 'Much higher',
    resolved: true,
    replies,
  });
  expect(await counts()).toEqual([]);
});

test('bad input names its field, and nothing is kept', async () => {
  const [shot, other] = [await reviewedShot(), await newShot(ana)];
  const cases: [object, number, string | undefined][] = [
    [{ frame: 30.999 }, 400, 'frame'],
    [{ frame: 0 }, 400, 'frame'],
    [{ text: '  ' }, 400, 'text'],
    [{ text: 'a\0b' }, 400, 'text'],
    [{ text: 'x'.repeat(4_001) }, 400, 'text'],
    [{ sequenceId: other.sequenceId }, 422, 'sequenceId'],
    [{ drawOver: await uploadDrawOver(ana, other.filmId) }, 400, 'drawOver.key'],
    [{ drawOver: { key: `films/${shot.filmId}/draw-overs/${randomUUID()}.png` } }, 409, undefined],
  ];
  for (const [fields, ...expected] of cases) {
    const { status, errors } = await ben.problem('POST', shot.path, { frame: 1, text: 'Fine', ...fields });
    expect([status, errors?.[0]?.field]).toEqual(expected);
  }
  expect(await shot.list()).toEqual([]);
});

test('those mentioned are told once, a reply tells the thread, and a deleted note leaves no entry', async () => {
  const shot = await reviewedShot();
  const toldOf = () =>
    server.services.database.read(async (db) => {
      const entries = await db.selectFrom('inboxEntries').selectAll().where('shotId', '=', shot.id).execute();
      const nameOf = (id: string) => [ana, ben, cho].find(({ user }) => user.id === id)!.user.displayName;
      return entries.map(({ userId, kind, frame }) => `${nameOf(userId)} ${kind} ${frame}`).sort();
    });
  const path = `/notes/${(await shot.add({ text: '@ana look, says @Ben' })).id}`;
  await ben.json('PATCH', path, { text: '@Ana, look!' });
  expect(await toldOf()).toEqual(['Ana mention 4']);
  await ana.json('POST', `${path}/replies`, { text: 'One for @Cho' });
  expect(await toldOf()).toEqual(['Ana mention 4', 'Ben reply 4', 'Cho mention 4']);
  await ben.send('DELETE', path);
  expect(await toldOf()).toEqual([]);
});

describe('its version', () => {
  async function holdIn({ shotId, versionId }: Note) {
    const { sequences } = await ana.json<VersionContent>(
      'GET',
      `/shots/${shotId}/versions/${versionId}/content`,
    );
    return sequences[0]!.drawings[0]!.holdFrames;
  }

  test('is the shot as its author saw it, even when the note comes late', async () => {
    const shot = await reviewedShot();
    await after(2 * MINUTE_MS, KEEP_VERSIONS);
    const { updatedAt } = await ana.json<Shot>('PATCH', `/shots/${shot.id}`, { name: 'Renamed' });
    server.advanceClock(MINUTE_MS);
    await shot.send({ ops: [shot.hold(7)] });
    const notes = [await shot.add({ shotUpdatedAt: updatedAt }), await shot.add(), await shot.add()];
    expect(await Promise.all(notes.map(holdIn))).toEqual([2, 7, 7]);
    expect(await ana.json<Version[]>('GET', `/shots/${shot.id}/versions`)).toHaveLength(2);
  });

  test('and its draw-over stay until the note is deleted', async () => {
    const shot = await reviewedShot();
    const drawOver = await uploadDrawOver(ben, shot.filmId);
    server.advanceClock(60 * MINUTE_MS - (server.services.clock() % (60 * MINUTE_MS)));
    const note = await shot.add({ drawOver });
    for (const frames of [5, 6]) {
      await shot.send({ ops: [shot.hold(frames)] });
      await after(2 * MINUTE_MS, KEEP_VERSIONS);
    }
    async function leftAfterAMonth() {
      await after(31 * DAY_MS, THIN_VERSIONS);
      await after(0, COLLECT_FILES);
      [ana, ben, cho] = await Promise.all([ana, ben, cho].map(({ user }) => signedIn(server, user.email)));
      const versions = await ana.json<Version[]>('GET', `/shots/${shot.id}/versions`);
      return [versions.length, (await ana.send('GET', `/media/${drawOver.key}`)).status];
    }
    expect([await leftAfterAMonth(), await holdIn(note)]).toEqual([[2, 200], 2]);
    await ben.send('DELETE', `/notes/${note.id}`);
    expect(await leftAfterAMonth()).toEqual([1, 404]);
  });
});

test('notes pass the check, and come back from a backup and from a .pegbar', async () => {
  const { server: own, admin, shot } = await studioForThisTest();
  const path = `/shots/${shot.id}/notes`;
  const drawOver = await uploadDrawOver(admin, shot.filmId);
  const { id } = await admin.json<Note>('POST', path, { frame: 3, text: '=1+1 <b>\n高く', drawOver });
  await admin.json('POST', `/notes/${id}/replies`, { text: 'Done' });
  await admin.json('PATCH', `/notes/${id}`, { resolved: true });
  await admin.json('POST', path, {
    sequenceId: shot.sequenceId,
    frame: 2,
    drawingId: randomUUID(),
    text: 'Gone',
  });
  const notes = await admin.json<Note[]>('GET', path);

  const restore = await backUp(own);
  await admin.send('DELETE', `/shots/${shot.id}`);
  await restore();
  expect(await admin.json('GET', path)).toEqual(notes);

  const job = await finishedExport(admin, `/shots/${shot.id}`, { format: 'pegbar' });
  const link = await admin.json<{ path: string }>('POST', `/exports/${job.id}/link`);
  const file = new Uint8Array(await (await fetch(own.address + link.path)).arrayBuffer());
  const answer = await sendFiles(own, admin, `/films/${shot.filmId}/shots/import`, { 'shot.pegbar': file });
  const [copy] = ((await answer.json()) as ImportedShots).shots;
  const [sequence] = await admin.json<{ id: string }[]>('GET', `/shots/${copy!.id}/sequences`);
  await admin.json('POST', `/sequences/${sequence!.id}/drawings`, { holdFrames: 4, position: 0 });
  const imported = await admin.json<Note[]>('GET', `/shots/${copy!.id}/notes`);
  const author = { userId: null, name: 'Admin' };
  const { text, createdAt } = notes[0]!;
  expect(imported).toMatchObject([
    {
      author,
      text,
      createdAt,
      frame: 7,
      resolved: true,
      drawOver: { transform: drawOver.transform },
      replies: [{ author, text: 'Done' }],
    },
    { text: 'Gone', frame: 2, resolved: false, drawOver: null },
  ]);
  const png = await admin.send('GET', `/media/${imported[0]!.drawOver!.key}`);
  expect(Buffer.from(await png.arrayBuffer())).toEqual(makePng({ shade: 9 }));
  expect(await problemsIn(own)).toEqual([]);
});
