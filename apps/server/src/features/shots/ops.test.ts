import {
  blankDrawing,
  layersIn,
  newDrawing,
  newLayer,
  newSequence,
  picturesSeenIn,
  withChanges,
  type Op,
} from '@pegbar/model';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';
import { requireShot } from './shot-rows.ts';
import { takeOps } from './take-ops.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

const outboxId = randomUUID();
const from = (firstNumber: number, ...ops: Op[]) => ({ outbox: { id: outboxId, firstNumber }, ops });
const addDrawing = (sequenceId: string, drawing = blankDrawing(randomUUID)): Op => ({
  type: 'addDrawing',
  sequenceId,
  place: { after: null },
  drawing,
});

/** Also empties the cache, so that what is read next comes from the rows. */
async function restart() {
  await server.stop();
  await server.start();
}

test('the changes in an answer lead to the stored shot, which outlives a restart', async () => {
  const shot = await newShot(admin);
  const before = await shot.snapshot();
  const answer = await shot.send(
    from(1, shot.hold(12), addDrawing(shot.sequenceId), shot.paint(await shot.upload(1))),
  );
  expect(answer).toMatchObject({
    baseRevision: 1,
    applied: 3,
    notices: [],
    shot: { revision: 2, frameCount: 14 },
  });
  await restart();
  expect(await shot.snapshot(`?outboxId=${outboxId}`)).toEqual({
    shot: answer.shot,
    epoch: before.epoch,
    applied: 3,
    sequences: withChanges({ ...before, filmId: shot.filmId }, answer.changes).sequences,
    soundClips: [],
    soundtrackUse: before.soundtrackUse,
  });
});

test('ops that change nothing are taken, and leave the revision alone', async () => {
  const shot = await newShot(admin);
  const before = await shot.snapshot();
  expect(await shot.send(from(1, shot.hold(5), shot.hold(2)))).toMatchObject({
    applied: 2,
    shot: before.shot,
  });
});

test('concurrent batches each build on the one before', async () => {
  const shot = await newShot(admin);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => shot.send({ ops: [addDrawing(shot.sequenceId)] })),
  );
  expect(new Set(answers.map(({ baseRevision }) => baseRevision)).size).toBe(20);
  await restart();
  const { shot: record, sequences } = await shot.snapshot();
  expect(record).toMatchObject({ revision: 21, frameCount: 42 });
  expect(new Set(sequences[0]!.drawings.map(({ order }) => order)).size).toBe(21);
});

describe('an outbox', () => {
  test('can resend: what was taken is passed over, and the rest applies', async () => {
    const shot = await newShot(admin);
    await shot.send(from(1, shot.hold(3)));
    await shot.send({ ops: [shot.hold(9)] });
    expect(await shot.send(from(1, shot.hold(3)))).toMatchObject({
      applied: 1,
      shot: { frameCount: 9, revision: 3 },
    });
    const longer = await shot.send(from(1, shot.hold(3), addDrawing(shot.sequenceId)));
    expect(longer).toMatchObject({ applied: 2, notices: [], shot: { frameCount: 11 } });
    expect((await shot.send(from(1, shot.hold(3)))).applied).toBe(2);
  });

  test('may leap ahead, as it does after a backup is restored', async () => {
    const shot = await newShot(admin);
    expect((await shot.send(from(40))).applied).toBe(0);
    expect(await shot.send(from(40, shot.hold(4)))).toMatchObject({ applied: 40, shot: { frameCount: 4 } });
  });

  test("is counted apart from another person's with the same id", async () => {
    const shot = await newShot(admin);
    const artist = await signedIn(server, 'artist@example.com');
    await server.addMember(shot.filmId, artist.user.id, 'artist');
    await shot.send(from(100, shot.hold(3)));
    expect((await shot.snapshot(`?outboxId=${outboxId}`, artist)).applied).toBe(0);
    expect((await shot.send(from(1, shot.hold(7)), artist)).shot).toMatchObject({
      frameCount: 7,
      updatedBy: artist.user.id,
    });
  });

  test('is not jammed by late ops, and their pixels are kept', async () => {
    const shot = await newShot(admin);
    const [theirs, mine] = [await shot.upload(1), await shot.upload(2)];
    await shot.send(from(1, shot.paint(theirs)));
    const gone: Op = { type: 'setHold', drawingId: randomUUID(), holdFrames: 3 };
    expect(await shot.send(from(1, shot.paint(theirs), gone, shot.paint(mine), shot.hold(6)))).toMatchObject({
      applied: 4,
      shot: { frameCount: 6 },
      notices: [
        { index: 1, rescued: false },
        { index: 2, rescued: true },
      ],
    });
    expect(layersIn((await shot.snapshot()).sequences)).toMatchObject([
      theirs,
      { ...mine, conflictOf: shot.layerId },
    ]);
  });
});

test('without an outbox, one refusal names its op and fails the whole batch', async () => {
  const shot = await newShot(admin);
  const before = await shot.snapshot();
  const refused: [unknown, number, string][] = [
    [addDrawing(randomUUID()), 409, 'ops.1'],
    [shot.paint(await shot.upload(2), shot.picture(1)), 409, 'ops.1'],
    [addDrawing(shot.sequenceId, newDrawing({ id: shot.drawingId })), 422, 'ops.1'],
    [shot.hold(241), 400, 'ops.1.holdFrames'],
    [{ type: 'explode' }, 400, 'ops.1.type'],
  ];
  for (const [op, status, field] of refused) {
    expect(await shot.refusal({ ops: [shot.hold(9), op] })).toMatchObject({ status, errors: [{ field }] });
  }
  expect((await shot.refusal({ ops: Array(501).fill(shot.hold(9)) })).detail).toContain('at most 500 ops');
  expect(await shot.snapshot()).toEqual(before);
});

describe('the files that ops name', () => {
  test('must be uploaded first, and nothing applies until they are', async () => {
    const shot = await newShot(admin);
    const batch = from(
      1,
      shot.hold(9),
      shot.paint(await shot.upload(1)),
      shot.paint(shot.picture(2), shot.picture(1)),
    );
    expect(await shot.refusal(batch)).toMatchObject({
      status: 409,
      missingFiles: [shot.picture(2).bitmapKey],
    });
    expect(await shot.snapshot(`?outboxId=${outboxId}`)).toMatchObject({ applied: 0, shot: { revision: 1 } });
    await shot.upload(2);
    expect(await shot.send(batch)).toMatchObject({ applied: 3, notices: [] });
  });

  test('are not asked for when their op was already taken', async () => {
    const shot = await newShot(admin);
    await shot.send(from(1, shot.hold(3)));
    expect((await shot.send(from(1, shot.paint(shot.picture(1)), shot.hold(4)))).applied).toBe(2);
  });

  test("cannot be another film's, and the answer is the same whether that file exists or not", async () => {
    const [shot, other] = [await newShot(admin), await newShot(admin)];
    const problem = await shot.refusal(from(1, shot.paint(await other.upload(1))));
    expect(problem).toMatchObject({ status: 400, errors: [{ field: 'ops.0' }] });
    expect(await shot.refusal(from(1, shot.paint(other.picture(2))))).toEqual(problem);
  });
});

describe("another shot's id", () => {
  test('is refused without an outbox', async () => {
    const [shot, other] = [await newShot(admin), await newShot(admin)];
    const ops = [shot.hold(9), addDrawing(shot.sequenceId, newDrawing({ id: other.drawingId }))];
    expect(await shot.refusal({ ops })).toMatchObject({ status: 422, errors: [{ field: 'ops.1' }] });
  });

  test('is replaced for an outbox, which keeps its work and leaves the other shot alone', async () => {
    const [shot, other] = [await newShot(admin), await newShot(admin)];
    const [untouched, picture] = [await other.snapshot(), await shot.upload(1)];
    const layers = [
      newLayer({ id: other.layerId, name: 'Group', kind: 'group' }),
      newLayer({ id: randomUUID(), name: 'Line', parentGroupId: other.layerId, ...picture }),
    ];
    const sequence = newSequence({ id: other.sequenceId, name: 'Twin' }, [
      newDrawing({ id: other.drawingId }, layers),
    ]);
    const answer = await shot.send(
      from(1, shot.hold(9), { type: 'addSequence', place: { after: null }, sequence }),
    );
    expect(answer).toMatchObject({ applied: 2, notices: [{ index: 1 }] });

    const cached = await shot.snapshot();
    await restart();
    expect(await shot.snapshot()).toEqual(cached);
    expect(await other.snapshot()).toEqual(untouched);
    const [group, line] = cached.sequences[0]!.drawings[0]!.layers;
    expect(line).toMatchObject({ ...picture, parentGroupId: group!.id });
    expect(JSON.stringify(cached)).not.toMatch(
      new RegExp(`${other.sequenceId}|${other.drawingId}|${other.layerId}`),
    );
  });

  test('cannot come from rescuing the same pixels in two shots', async () => {
    const home = await newShot(admin);
    const late = home.paint(await home.upload(1));
    const shots = [await newShot(admin, home.filmId), await newShot(admin, home.filmId)];
    for (const shot of shots)
      expect((await shot.send(from(1, late))).notices).toMatchObject([{ rescued: true }]);
    await restart();
    for (const shot of shots)
      expect(layersIn((await shot.snapshot()).sequences)[1]).toMatchObject(home.picture(1));
  });
});

test('deleting a sequence of 2,000 drawings can be undone', async () => {
  const shot = await newShot(admin);
  const picture = await shot.upload(1);
  const drawings = Array.from({ length: 2_000 }, () =>
    newDrawing(
      { id: randomUUID() },
      ['Rough', 'Colour', 'Line'].map((name) => newLayer({ id: randomUUID(), name, ...picture })),
    ),
  );
  const place = { after: null };
  await shot.send(
    from(1, {
      type: 'addSequence',
      place,
      sequence: newSequence({ id: randomUUID(), name: 'Long' }, drawings),
    }),
  );
  const { sequences } = await shot.snapshot();
  const sequence = sequences[0]!;

  await shot.send(
    from(2, { type: 'deleteSequence', sequenceId: sequence.id, saw: picturesSeenIn(layersIn([sequence])) }),
  );
  const layerRows = await server.services.database.read((db) =>
    db.selectFrom('layers').select('id').where('shotId', '=', shot.id).execute(),
  );
  expect(layerRows).toEqual([{ id: shot.layerId }]);

  await shot.send(from(3, { type: 'addSequence', place, sequence }));
  await restart();
  expect((await shot.snapshot()).sequences).toEqual(sequences);
});

test('an op does not read the shot again: what it leaves alone is the same object', async () => {
  const shot = await newShot(admin);
  const { database, contents } = server.services;
  const layer = () =>
    database.read(
      async (db) => layersIn((await contents.load(db, await requireShot(db, shot.id))).sequences)[0],
    );
  const before = await layer();
  await shot.send({ ops: [shot.hold(9)] });
  expect(await layer()).toBe(before);
  // Nor does one that was undone, as when it collides with another on PostgreSQL.
  const undone = database.write(async (db) => {
    const edit = { userId: admin.user.id, at: new Date().toISOString() };
    await takeOps(db, contents, await requireShot(db, shot.id), { ops: [shot.hold(3)] }, edit);
    throw new Error('Undone.');
  });
  await expect(undone).rejects.toThrow('Undone.');
  expect(await layer()).toBe(before);
});

test('a write that is undone leaves nothing in the cache', async () => {
  const shot = await newShot(admin);
  const before = await shot.snapshot();
  const { database } = server.services;
  const write = database.write.bind(database);
  const failing = vi
    .spyOn(database, 'write')
    .mockImplementation((work) => write((db) => work(db).then(() => Promise.reject(new Error('A fault.')))));
  expect((await shot.refusal(from(1, shot.hold(9)))).status).toBe(500);
  failing.mockRestore();
  // Renaming reaches the revision that the undone write had.
  await admin.json('PATCH', `/shots/${shot.id}`, { name: 'Renamed' });
  expect((await shot.snapshot()).sequences).toEqual(before.sequences);
});

test('a full database answers 507, changes nothing, and takes the ops once there is room', async () => {
  // A database of its own, since pages that other tests freed would be room.
  const small = await startTestServer({}, { embedded: true });
  onTestFinished(() => small.close());
  const shot = await newShot(await signedIn(small, 'admin@example.com'));
  const limitPages = (pages: number) =>
    small.services.database.write((db) => sql.raw(`pragma max_page_count = ${pages}`).execute(db));
  const batch = from(1, ...Array.from({ length: 500 }, () => addDrawing(shot.sequenceId)));
  await limitPages(1);
  expect(await shot.refusal(batch)).toMatchObject({ status: 507, detail: "The server's disk is full." });
  expect(await shot.snapshot(`?outboxId=${outboxId}`)).toMatchObject({ applied: 0, shot: { frameCount: 2 } });
  await limitPages(1_000_000);
  expect(await shot.send(batch)).toMatchObject({ applied: 500, shot: { frameCount: 1_002 } });
});
