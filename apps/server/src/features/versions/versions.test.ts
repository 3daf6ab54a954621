import {
  mergeOp,
  restoreAnswerSchema,
  versionContentSchema,
  versionSchema,
  type Op,
  type Shot,
  type ShotContent,
  type ShotSnapshot,
  type Version,
} from '@pegbar/model';
import { Random, randomOp } from '@pegbar/model/testing';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../platform/clock.ts';
import { signedIn, type Person } from '../../testing/client.ts';
import { newShot } from '../../testing/new-shot.ts';
import { makePng } from '../../testing/png.ts';
import { startTestServer, type TestServer } from '../../testing/test-server.ts';
import { COLLECT_FILES } from '../media/collector.ts';
import { KEEP_VERSIONS, THIN_VERSIONS } from './upkeep.ts';

let server: TestServer;
let ana: Person;
let ben: Person;

beforeAll(async () => {
  server = await startTestServer();
  ana = await signedIn(server, 'ana@example.com');
  ben = await signedIn(server, 'ben@example.com');
});
afterAll(() => server.close());

const treeOf = ({ sequences, camera, soundClips, soundtrackUse }: Omit<ShotContent, 'filmId'>) => ({
  sequences,
  camera,
  soundClips,
  soundtrackUse,
});
const firstDrawing = ({ sequences }: Pick<ShotSnapshot, 'sequences'>) => sequences[0]!.drawings[0]!;

async function after(ms: number, chore: string): Promise<void> {
  server.advanceClock(ms);
  await server.services.chores.run(chore);
}

/** The clock moves to the start of an hour, so that what follows shares it. */
function startNextHour(): void {
  server.advanceClock(60 * MINUTE_MS - (server.services.clock() % (60 * MINUTE_MS)));
}

async function sharedShot() {
  const shot = await newShot(ana);
  await server.addMember(shot.filmId, ben.user.id, 'artist');
  const path = `/shots/${shot.id}/versions`;
  const list = async () => versionSchema.array().parse(await ana.json('GET', path));
  const contentOf = async ({ id }: { id: string }) =>
    versionContentSchema.parse(await ana.json('GET', `${path}/${id}/content`));
  return {
    ...shot,
    path,
    list,
    contentOf,
    name: (name: string, as = ana) => as.json<Version>('POST', path, { name }),
    lock: (method: 'POST' | 'DELETE', as = ana) =>
      as.send(method, `/shots/${shot.id}/lock`, method === 'POST' ? {} : undefined),
    setHold: (frames: number, as = ana) => shot.send({ ops: [shot.hold(frames)] }, as),
    restore: async (id: string, as = ana) =>
      restoreAnswerSchema.parse(await as.json('POST', `${path}/${id}/restore`)),
    /** Each version's reason and hold, oldest first. */
    async story() {
      const contents = await Promise.all((await list()).reverse().map(contentOf));
      return contents.map((each) => `${each.version.reason} ${firstDrawing(each).holdFrames}`);
    },
  };
}

describe('keeping', () => {
  test('an editor who leaves a shot changed leaves a version, and one who only looked does not', async () => {
    const shot = await sharedShot();
    await shot.lock('POST', ben);
    await shot.setHold(4, ben);
    await shot.lock('DELETE', ben);
    await shot.lock('POST');
    await shot.lock('DELETE');
    expect(await shot.list()).toMatchObject([
      { number: 1, reason: 'left', frameCount: 4, authors: [{ name: ben.user.displayName }] },
    ]);
  });

  test('a script, or an editor whose lock runs out, leaves one after a quiet minute', async () => {
    const [scripted, crashed] = [await sharedShot(), await sharedShot()];
    await scripted.setHold(5);
    await crashed.lock('POST');
    await crashed.setHold(3);
    await after(MINUTE_MS / 2, KEEP_VERSIONS);
    expect(await scripted.story()).toEqual([]);
    await crashed.lock('POST');
    await after(MINUTE_MS / 2, KEEP_VERSIONS);
    expect([await scripted.story(), await crashed.story()]).toEqual([['left 5'], []]);
    await after(MINUTE_MS, KEEP_VERSIONS);
    expect([await scripted.story(), await crashed.story()]).toEqual([['left 5'], ['left 3']]);
  });

  test('steady work leaves one every ten minutes, with everyone who took part', async () => {
    const shot = await sharedShot();
    for (let minute = 1; minute <= 25; minute++) {
      await shot.setHold(minute, minute === 13 ? ben : ana);
      server.advanceClock(MINUTE_MS);
    }
    expect(await shot.story()).toEqual(['timed 10', 'timed 20']);
    const [second, first] = await shot.list();
    expect(first!.authors.map(({ userId }) => userId)).toEqual([ana.user.id]);
    expect(second!.authors.map(({ userId }) => userId)).toEqual([ana.user.id, ben.user.id]);
    const spanMs = Date.parse(second!.changedAt) - Date.parse(second!.startedAt);
    expect(Math.round(spanMs / MINUTE_MS)).toBe(9);
  });

  test('a late backlog leaves one, of the shot before it, and prompt work leaves none', async () => {
    const shot = await sharedShot();
    const sender = (as: Person, baseRevision: number) => {
      const outbox = { id: randomUUID(), firstNumber: 0, baseRevision };
      return (op: Op) =>
        shot.send({ outbox: { ...outbox, firstNumber: ++outbox.firstNumber }, ops: [op] }, as);
    };
    const { revision } = (await shot.snapshot()).shot;
    const [prompt, late] = [sender(ana, revision), sender(ben, revision)];
    for (const frames of [2, 3]) await prompt(shot.hold(frames));
    await prompt(shot.paint(await shot.upload(1)));
    expect(await shot.story()).toEqual([]);

    for (const frames of [7, 8]) await late(shot.hold(frames));
    await late(shot.paint(await shot.upload(2)));
    expect(await shot.story()).toEqual(['merge 3']);
  });

  test('people who draw together are not late', async () => {
    const shot = await sharedShot();
    await shot.lock('POST');
    await ana.json('PATCH', `/shots/${shot.id}/lock`, { together: true });
    for (const [i, person] of [ana, ben, ana, ben].entries()) {
      const outbox = { id: person.user.id, firstNumber: i + 1, baseRevision: i };
      await shot.send({ outbox, ops: [shot.hold(i + 2)] }, person);
    }
    expect(await shot.story()).toEqual([]);
  });

  test('a duplicate gets a version of how it began, at its first change', async () => {
    const shot = await sharedShot();
    await shot.send({ ops: [shot.paint(await shot.upload(1))] });
    const { id } = await ana.json<Shot>('POST', `/shots/${shot.id}/duplicate`);
    const drawingId = firstDrawing(await ana.json('GET', `/shots/${id}/content`)).id;
    await ana.json('POST', `/shots/${id}/ops`, { ops: [{ type: 'setHold', drawingId, holdFrames: 5 }] });
    expect(await ana.json('GET', `/shots/${id}/versions`)).toMatchObject([
      { reason: 'created', frameCount: 2 },
    ]);
  });

  test('naming takes over the newest version if nothing has changed, but never its name', async () => {
    const shot = await sharedShot();
    await shot.setHold(3);
    await after(MINUTE_MS, KEEP_VERSIONS);
    await shot.name('Roughs', ben);
    const { id } = await shot.name('For review');
    await ben.json('PATCH', `${shot.path}/${id}`, { name: 'Sent' });
    expect((await shot.list()).map(({ name }) => name)).toEqual(['Sent', 'Roughs']);
    expect(await ana.problem('POST', shot.path, { name: ' ' })).toMatchObject({ status: 400 });
  });
});

test('every version stays as it was kept, through random work and thinning', async () => {
  const [shot, random] = [await sharedShot(), new Random(7)];
  const kept = new Map<string, unknown>();
  const expectAllIntact = async () => {
    for (const version of (await shot.list()).filter(({ id }) => kept.has(id)))
      expect(treeOf(await shot.contentOf(version))).toEqual(kept.get(version.id));
  };
  startNextHour();
  for (let round = 0; round < 12; round++) {
    let content: ShotContent = { ...treeOf(await shot.snapshot()), filmId: shot.filmId };
    for (let batch = 0; batch < 2; batch++) {
      const ops = random.list(6, 6, () => {
        const op = JSON.parse(
          JSON.stringify(randomOp(content, random)).replaceAll(/"films\/[^"]+\.png"/g, 'null'),
        ) as Op;
        content = mergeOp(content, op).content;
        return op;
      });
      await shot.send({ outbox: { id: shot.id, firstNumber: 100 * round + 10 * batch + 1 }, ops });
    }
    const { id } = await shot.name(`Round ${round}`);
    kept.set(id, treeOf(await shot.snapshot()));
    if (round % 4 !== 1) await ana.json('PATCH', `${shot.path}/${id}`, { name: null });
  }
  await expectAllIntact();
  await after(2 * DAY_MS, THIN_VERSIONS);
  expect((await shot.list()).map(({ name }) => name)).toEqual([null, 'Round 9', 'Round 5', 'Round 1']);
  await expectAllIntact();
});

describe('restoring', () => {
  test('it keeps the shot first, keeps ids, and can be taken back by its op or by that version', async () => {
    const shot = await sharedShot();
    await shot.send({ ops: [shot.paint(await shot.upload(1)), shot.hold(6)] });
    const [good, wanted] = [await shot.name('Good'), treeOf(await shot.snapshot())];
    const saw = { [shot.layerId]: shot.picture(1) };
    await shot.send({ ops: [{ type: 'deleteSequence', sequenceId: shot.sequenceId, saw }] });
    const ruined = treeOf(await shot.snapshot());

    const { undo } = await shot.restore(good.id, ben);
    expect(treeOf(await shot.snapshot())).toEqual(wanted);
    expect(await shot.list()).toMatchObject([{ id: undo!.versionId, reason: 'restore' }, { name: 'Good' }]);
    expect(await shot.restore(good.id)).toMatchObject({ undo: null });

    await shot.send({ ops: [undo!.op] });
    expect(treeOf(await shot.snapshot())).toEqual(ruined);
    await shot.restore(good.id);
    await shot.restore(undo!.versionId);
    expect(treeOf(await shot.snapshot())).toEqual(ruined);
  });

  test('it obeys the lock, and then keeps and changes nothing', async () => {
    const shot = await sharedShot();
    const { id } = await shot.name('Blank');
    await shot.lock('POST', ben);
    await shot.setHold(3, ben);
    expect(await ana.problem('POST', `${shot.path}/${id}/restore`)).toMatchObject({ status: 423 });
    expect(await shot.story()).toEqual(['named 2']);
    expect(firstDrawing(await shot.snapshot()).holdFrames).toBe(3);
  });

  test('an admin opens a version as the next shot, which looks the same and outlives it', async () => {
    const shot = await sharedShot();
    const png = makePng({ width: 200, height: 200, shade: 128 });
    await ana.json('PUT', `/media/${shot.picture(1).bitmapKey}`, png);
    await shot.send({ ops: [shot.paint(shot.picture(1))] });
    const { id } = await shot.name('Painted');
    const frame = async (of: string) =>
      Buffer.from(await (await ana.send('GET', `${of}/frames/1.png?width=64`)).bytes());
    const painted = await frame(`/shots/${shot.id}`);
    await shot.send({ ops: [{ type: 'updateDrawing', drawingId: shot.drawingId, set: { hidden: true } }] });
    expect(await frame(`/shots/${shot.id}`)).not.toEqual(painted);
    expect(await frame(`${shot.path}/${id}`)).toEqual(painted);

    expect(await ben.problem('POST', `${shot.path}/${id}/duplicate`)).toMatchObject({ status: 403 });
    const copy = await ana.json<Shot>('POST', `${shot.path}/${id}/duplicate`);
    expect(copy).toMatchObject({ name: 'Opening v1', position: 1 });
    await ana.send('DELETE', `/shots/${shot.id}`);
    expect(await frame(`/shots/${copy.id}`)).toEqual(painted);
  });

  test("a version cannot be reached through another shot's address", async () => {
    const [own, other] = [await sharedShot(), await sharedShot()];
    const path = `${own.path}/${(await other.name('Secret')).id}`;
    const answers = await Promise.all([
      ...['', '/content', '/frames/1.png'].map((end) => ana.problem('GET', path + end)),
      ...['/restore', '/duplicate'].map((end) => ana.problem('POST', path + end)),
      ana.problem('PATCH', path, { name: 'Mine' }),
    ]);
    expect(new Set(answers.map(({ detail }) => detail))).toEqual(new Set(['There is no such version.']));
  });
});

test('files stay for as long as a version shows them, and go with it or with the shot', async () => {
  const shot = await sharedShot();
  const stored = async () => {
    const files = [1, 2, 3, 4].map((revision) =>
      server.services.files.read(shot.picture(revision).bitmapKey!),
    );
    return (await Promise.all(files)).flatMap((file, i) => (file ? i + 1 : []));
  };
  startNextHour();
  for (const [i, person] of [ana, ben, ana, ana].entries()) {
    await shot.send({ ops: [shot.paint(await shot.upload(i + 1), i ? shot.picture(i) : undefined)] }, person);
    await (i === 0 ? shot.name('First') : i < 3 && after(MINUTE_MS, KEEP_VERSIONS));
  }
  await after(120 * MINUTE_MS, COLLECT_FILES);
  expect(await stored()).toEqual([1, 2, 3, 4]);

  await after(0, KEEP_VERSIONS);
  await after(2 * DAY_MS, THIN_VERSIONS);
  await after(31 * DAY_MS, COLLECT_FILES);
  expect(await stored()).toEqual([1, 3, 4]);

  const [, third] = await ana.json<Version[]>('GET', shot.path);
  expect(third!.authors.map(({ userId }) => userId)).toEqual([ben.user.id, ana.user.id]);
  await ana.send('DELETE', `/shots/${shot.id}`);
  expect(await stored()).toEqual([]);
});
