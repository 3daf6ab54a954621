import { soundClipFieldsSchema, type Op, type ShotSoundtrack, type Sound } from '@pegbar/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signedIn, type Person } from '../../testing/client.ts';
import { makeWav, startTestServer, type TestServer } from '../../testing/index.ts';
import { newShot } from '../../testing/new-shot.ts';

let server: TestServer;
let admin: Person;
beforeAll(async () => {
  server = await startTestServer();
  admin = await signedIn(server, 'admin@example.com');
});
afterAll(() => server.close());

const soundIn = (filmId: string) =>
  admin.json<Sound>('POST', `/films/${filmId}/sounds`, makeWav({ seconds: 1, valueAt: () => 0 }));

function addClip(sound: Sound, id = crypto.randomUUID()): Op {
  const clip = soundClipFieldsSchema.parse({ id, name: 'Voice', sound, outFrame: 24 });
  return { type: 'addSoundClip', place: { after: null }, clip };
}

test('shots are lined up with a first soundtrack, and nothing slides them after that', async () => {
  const first = await newShot(admin);
  const { filmId } = first;
  const shots = [first, await newShot(admin, filmId)];
  const offsets = () =>
    Promise.all(shots.map(async (shot) => (await shot.snapshot()).soundtrackUse.offsetFrames));
  const setSoundtrack = async (name: string) =>
    admin.json('PUT', `/films/${filmId}/soundtrack`, { name, sound: await soundIn(filmId) });
  const seenFromSecond = () => admin.json<ShotSoundtrack>('GET', `/shots/${shots[1]!.id}/soundtrack`);
  await first.send({ ops: [first.hold(30)] });
  expect(await offsets()).toEqual([null, null]);

  await setSoundtrack('Scratch');
  await first.send({ ops: [first.hold(40)] });
  shots.push(await newShot(admin, filmId));
  await setSoundtrack('Final');
  expect(await offsets()).toEqual([0, 30, 42]);
  expect(await seenFromSecond()).toMatchObject({
    soundtrack: { name: 'Final' },
    placeFrames: 40,
    mayChange: true,
  });

  await admin.send('DELETE', `/films/${filmId}/soundtrack`);
  expect((await seenFromSecond()).soundtrack).toBeNull();
  expect(await offsets()).toEqual([0, 30, 42]);
});

test("a clip or a soundtrack cannot name another film's sound, or one that is not there", async () => {
  const shot = await newShot(admin);
  const foreign = await soundIn((await newShot(admin)).filmId);
  const tooLong = { ...(await soundIn(shot.filmId)), samples: 480_000 };
  for (const sound of [foreign, tooLong]) {
    expect((await shot.refusal({ ops: [addClip(sound)] })).status).toBe(422);
    expect(
      (await admin.problem('PUT', `/films/${shot.filmId}/soundtrack`, { name: 'Score', sound })).status,
    ).toBe(422);
  }
  // An outbox must not jam, so there it is skipped.
  const { notices } = await shot.send({
    outbox: { id: crypto.randomUUID(), firstNumber: 1 },
    ops: [addClip(foreign)],
  });
  expect(notices).toMatchObject([{ message: 'A shot can only play sounds of its own film.' }]);
  expect((await shot.snapshot()).soundClips).toEqual([]);
});

test("clips and the shot's use of the soundtrack outlive a restart", async () => {
  const shot = await newShot(admin);
  const [sound, clipId] = [await soundIn(shot.filmId), crypto.randomUUID()];
  await shot.send({
    ops: [
      addClip(sound, clipId),
      { type: 'updateSoundClip', clipId, set: { inFrame: 3, level: 0.5 } },
      { type: 'updateSoundtrackUse', set: { offsetFrames: 7, muted: true } },
    ],
  });
  await server.stop();
  await server.start();
  expect(await shot.snapshot()).toMatchObject({
    soundClips: [{ id: clipId, sound, inFrame: 3, outFrame: 24, level: 0.5 }],
    soundtrackUse: { offsetFrames: 7, muted: true, level: 1 },
  });
});
