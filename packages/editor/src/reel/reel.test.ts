import type { Shot } from '@pegbar/model';
import { UnreachableError } from '@pegbar/sync';
import { expect, test } from 'vitest';
import { countingSound, setLength, STEP } from '../sound/testing/sounding-shot.ts';
import { drive, testStudio, until } from '../testing/shot-driver.ts';
import { OFFLINE } from '../testing/test-device.ts';
import { versionCommands } from '../versions/index.ts';
import { laneOf, placeAt } from './index.ts';
import { drawLine, filmProgramme, watchReel } from './testing/watched-reel.ts';

const { openShot, server } = testStudio();

/** Frames 1 to 12 show a line at 100 and 13 to 24 one at 200. Frames 25 to 48 are a second shot, with one at 300. */
async function twoShots() {
  const first = await openShot();
  setLength(first, 12);
  drawLine(first, 100);
  first.timeline.addDrawing();
  drawLine(first, 200);
  await first.save();
  const { id } = await first.api.json<Shot>('POST', `/films/${first.content().filmId}/shots`, {
    name: '020',
  });
  const second = await drive(server(), first.api.token()!, id);
  setLength(second, 24);
  drawLine(second, 300);
  await second.save();
  return { first, second };
}

test('every one of 1,440 frames is a whole frame of its shot, wherever a drag ends', async () => {
  const shot = await openShot();
  const frameCounts = [1, 239, 0, 31, 689, 480];
  const lane = laneOf(
    frameCounts.map((frameCount) => ({ path: `/shots/${shot.id}`, revision: 0, frameCount })),
  );
  const { player, state } = await watchReel(shot, { lanes: [lane], soundtrack: null });
  const expected = frameCounts.flatMap((count) => Array.from({ length: count }, (_, i) => i + 1));
  const reached = expected.map((_, i) => {
    player.scrub(i + 1 + (i % 2 ? -0.001 : 0.49));
    return [state().frame, placeAt(lane, state().frame).frame];
  });
  expect(reached).toEqual(expected.map((frame, i) => [i + 1, frame]));
});

test('it shows the right picture on both sides of a cut, and goes from shot to shot', async () => {
  const { first } = await twoShots();
  const { player, state, linesAt } = await watchReel(first, await filmProgramme(first));
  const seen = [];
  for (const frame of [12, 13, 24, 25, 999]) seen.push(await linesAt(frame));
  expect(seen).toEqual([[100], [200], [200], [300], [300]]);
  const skipped = ([-1, -1, 1, 1] as const).map((direction) => (player.skip(direction), state().frame));
  expect(skipped).toEqual([25, 1, 25, 48]);
});

test('it plays through a cut without waiting, with each shot’s sound cut off at its end, and stops', async () => {
  const { first, second } = await twoShots();
  await first.editor.sound.importSoundtrack(countingSound(3));
  first.editor.cursor.seek(23);
  await first.editor.sound.importClip(countingSound(1));
  await first.save();
  await second.editor.replica.refresh();
  second.editor.history.commit({ type: 'updateSoundtrackUse', set: { offsetFrames: 40 } });
  await second.save();

  const reel = await watchReel(first, await filmProgramme(first));
  await reel.linesAt(25);
  await reel.linesAt(13);
  await until(() => reel.downloadsUnderWay() === 0);
  await reel.linesAt(1);
  reel.player.play();
  await until(() => !reel.state().isWaiting);
  const played = new Map<number, { lines: number[]; heard: number }>();
  reel.run(2_200, () => {
    const { frame, isPlaying, isWaiting } = reel.state();
    expect(isWaiting).toBe(false);
    if (isPlaying)
      played.set(frame, { lines: reel.lines(), heard: reel.audio.valueAt(reel.audio.heard()) / STEP });
  });

  expect([...played.values()]).toEqual(
    Array.from({ length: 48 }, (_, i) => i + 1).map((frame) => ({
      lines: [frame <= 12 ? 100 : frame <= 24 ? 200 : 300],
      heard: frame <= 24 ? frame + Math.max(0, frame - 22) : frame - 24 + 40,
    })),
  );
  expect(reel.state()).toMatchObject({ frame: 48, isPlaying: false });
});

test('a change fetches only the picture that changed, and the playhead stays on its frame of its shot', async () => {
  const { first } = await twoShots();
  const reel = await watchReel(first, await filmProgramme(first));
  for (const frame of [1, 13, 30]) await reel.linesAt(frame);
  const before = reel.picturesAskedFor().length;

  drawLine(first, 400);
  setLength(first, 20);
  await first.save();
  reel.player.setProgramme(await filmProgramme(first));
  expect(reel.state()).toMatchObject({ frame: 38, frameCount: 56 });
  reel.player.scrub(21);
  await until(() => reel.lines().includes(400));
  expect([await reel.linesAt(20), await reel.linesAt(21)]).toEqual([[100], [200, 400]]);
  expect(reel.picturesAskedFor().slice(before)).toEqual([expect.stringContaining(first.id)]);
});

test('a picture that was painted over before word of it came is replaced', async () => {
  const { first } = await twoShots();
  const reel = await watchReel(first, await filmProgramme(first));
  await reel.linesAt(1);
  drawLine(first, 400);
  await first.save();
  expect(await reel.linesAt(13)).toEqual([200, 400]);
  expect(reel.state().error).toBeUndefined();
});

test('without the server it waits and says why, and then plays on without losing a frame', async () => {
  const { first } = await twoShots();
  const reel = await watchReel(first, await filmProgramme(first));
  reel.network.intercept = (request, send) => (request.includes(first.id) ? send() : OFFLINE(request, send));
  reel.player.play();
  await until(() => !reel.state().isWaiting);
  await until(() => reel.downloadsUnderWay() === 0);
  reel.run(2_000);
  await until(() => reel.state().error !== undefined);
  expect(reel.state()).toMatchObject({ frame: 25, isWaiting: true, error: expect.any(UnreachableError) });

  reel.network.intercept = undefined;
  await until(
    () => !reel.state().isWaiting,
    () => reel.clock.advance(100),
  );
  expect([reel.state().frame, reel.state().error, reel.lines()]).toEqual([25, undefined, [300]]);
});

test.each([
  ['link', ['?size=small', '']],
  ['server', ['']],
])('after a stall with a slow %s, a picture is played and then stopped on as %j', async (slow, queries) => {
  const { first, second } = await twoShots();
  await first.api.json('PATCH', `/shots/${first.id}`, { cutFrames: 480 });
  const reel = await watchReel(first, await filmProgramme(first));
  reel.network.intercept = async (_request, send) => {
    const response = await send();
    const bytes = await response.clone().arrayBuffer();
    if (slow === 'server') reel.clock.advance(2_000);
    response.arrayBuffer = async () => {
      if (slow === 'link') reel.clock.advance(2_000);
      return bytes;
    };
    return response;
  };
  await reel.linesAt(13);
  await until(() => reel.downloadsUnderWay() === 0);
  reel.network.intercept = undefined;
  reel.player.play();
  await until(() => !reel.state().isWaiting);
  reel.clock.advance(20_000);
  reel.drawFrame();
  await until(() => !reel.state().isWaiting && reel.lines().includes(300));
  await reel.linesAt(490);
  const asked = reel.requests.filter((request) => request.includes(`${second.id}/reel/pictures`));
  expect(asked.map((request) => request.split('.jpg')[1])).toEqual(queries);
});

test('a shot loops by itself', async () => {
  const { first } = await twoShots();
  const reel = await watchReel(first, await filmProgramme(first));
  await reel.linesAt(1);
  await reel.linesAt(20);
  reel.player.setLooping(true);
  reel.player.play();
  reel.run(500);
  expect(reel.state()).toMatchObject({ frame: 8, isPlaying: true });
});

test('two versions show the same frame, faded together or with their changes coloured', async () => {
  const shot = await openShot();
  drawLine(shot, 100);
  const bare = await versionCommands(shot.editor, shot.api).nameCurrent('Bare');
  shot.editor.history.commit({ type: 'setHold', drawingId: shot.drawings()[0]!.id, holdFrames: 6 });
  drawLine(shot, 200);
  await shot.save();
  const [now] = (await filmProgramme(shot)).lanes;
  const version = laneOf([{ ...bare, path: `/shots/${shot.id}/versions/${bare.id}` }]);
  const reel = await watchReel(shot, { lanes: [version, now!], soundtrack: null });
  await reel.linesAt(6);
  const near = (...channels: number[]) => channels.map((value) => expect.closeTo(value, -1.6));

  reel.player.screen.arrange({ areas: [reel.area, reel.area], mix: 0.5 });
  expect([100, 200, 300].map(reel.colorAt)).toEqual([
    near(30, 27, 32),
    near(142, 141, 143),
    near(255, 255, 255),
  ]);
  reel.player.screen.arrange({ areas: [reel.area, reel.area], mix: 'changes' });
  expect([100, 200, 300].map(reel.colorAt)).toEqual([
    near(28, 28, 28),
    near(28, 164, 255),
    near(255, 255, 255),
  ]);
});

test('sound that starts late in a silent film is heard on its frame', async () => {
  const { first, second } = await twoShots();
  await first.api.json('PATCH', `/shots/${first.id}`, { cutFrames: 600 });
  await second.editor.sound.importClip(countingSound(1));
  await second.save();
  const reel = await watchReel(first, await filmProgramme(first));
  await reel.linesAt(601);
  await until(
    () => reel.requests.some((request) => request.endsWith('.wav')) && reel.downloadsUnderWay() === 0,
  );
  await reel.linesAt(300);
  reel.player.play();
  await until(() => !reel.state().isWaiting);
  while (reel.state().frame < 605 && !reel.state().isWaiting) reel.run(10);
  expect([reel.state().frame, reel.audio.valueAt(reel.audio.heard()) / STEP]).toEqual([605, 5]);
});
