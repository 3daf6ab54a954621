import { expect, test } from 'vitest';
import { testStudio, until } from '../testing/shot-driver.ts';
import { OFFLINE } from '../testing/test-device.ts';
import {
  countingSound,
  FRAME,
  setLength,
  soundLoaded,
  STEP,
  tracksIn,
  watch,
  type TestShot,
} from './testing/sounding-shot.ts';

const { openShot } = testStudio();

async function shotWithSound(frames = 48, seconds = 2) {
  const shot = await openShot();
  setLength(shot, frames);
  await shot.editor.sound.importClip(countingSound(seconds));
  await soundLoaded(shot);
  return shot;
}

const outOfStep = (moments: ReturnType<typeof watch>) =>
  moments.filter(({ shown, heard }) => shown !== heard);

function framesHeardFrom({ audio }: TestShot, start: number, samples: number): number[] {
  return Array.from({ length: samples }, (_, i) => audio.valueAt(start + i) / STEP);
}

test('for a minute, the picture shows the frame that is heard, through latency and a sound clock that runs fast', async () => {
  const shot = await shotWithSound(168, 7);
  shot.audio.set({ speed: 1.01, latencySamples: 9_600 });
  shot.editor.playback.play('forward');
  expect(watch(shot, 240).at(-1)).toEqual({ shown: 1, heard: 0 });
  await soundLoaded(shot);
  watch(shot, 2_000);
  await soundLoaded(shot);
  const moments = watch(shot, 60_000);
  expect(outOfStep(moments)).toEqual([]);
  expect(new Set(moments.map(({ shown }) => shown)).size).toBe(168);
});

test('a range loops with no sample missing or doubled, also when the thread stalls', async () => {
  const shot = await shotWithSound();
  shot.editor.playback.setRange({ first: 5, last: 11 });
  shot.editor.playback.play('forward');
  const start = shot.audio.played.find(({ stoppedAt }) => stoppedAt === Infinity)!.at;
  shot.audio.set({ speed: 16 });
  watch(shot, 200);
  const heard = framesHeardFrom(shot, start, 70 * FRAME);
  expect(heard.findIndex((frame, i) => frame !== 5 + (Math.floor(i / FRAME) % 7))).toBe(-1);
});

test('playing backward plays the sound backward, and pausing silences it', async () => {
  const shot = await shotWithSound();
  shot.editor.playback.play('backward');
  watch(shot, 100);
  const moments = watch(shot, 500);
  expect(outOfStep(moments)).toEqual([]);
  expect([moments[0]!.shown, moments.at(-1)!.shown]).toEqual([48, 36]);
  shot.editor.playback.pause();
  expect(new Set(framesHeardFrom(shot, shot.audio.position(), 48_000))).toEqual(new Set([0]));
});

test('a level or a mute that is set while playing is soon heard, and the picture goes on', async () => {
  const shot = await shotWithSound();
  const { sound, playback } = shot.editor;
  playback.play('forward');
  watch(shot, 200);
  sound.adjustLevel(tracksIn(shot)[0]!).show(0.5);
  const fading = watch(shot, 300);
  expect(fading.filter(({ shown, heard }) => heard !== shown && heard !== shown / 2)).toEqual([]);
  expect(fading.at(-1)).toEqual({ shown: 11, heard: 5.5 });
  sound.change(tracksIn(shot)[0]!, { muted: true });
  expect(watch(shot, 500).at(-1)).toEqual({ shown: 23, heard: 0 });
});

test('an output that is blocked holds the picture only briefly, and the sound joins in when it can', async () => {
  const shot = await shotWithSound();
  shot.audio.set({ speed: 0 });
  shot.editor.playback.play('forward');
  expect(watch(shot, 1_000).at(-1)!.shown).toBeGreaterThanOrEqual(16);
  shot.audio.set({ speed: 1 });
  const joining = watch(shot, 200).map(({ shown }) => shown);
  expect(joining).toEqual([...joining].sort((a, b) => a - b));
  expect(outOfStep(watch(shot, 1_000))).toEqual([]);
});

test('a sound that cannot be fetched is silent while the picture plays, until it can', async () => {
  const first = await shotWithSound();
  await first.save();
  const shot = await first.openElsewhere({
    network: (request, send) => (request.includes('/sounds/') ? OFFLINE(request, send) : send()),
  });
  await until(
    () => shot.requests.some((request) => request.endsWith('peaks.bin')) && shot.downloadsUnderWay() === 0,
  );
  shot.editor.playback.play('forward');
  expect(watch(shot, 1_000).at(-1)).toEqual({ shown: 23, heard: 0 });

  shot.network.intercept = undefined;
  await until(() => watch(shot, 10)[0]!.heard > 0);
  expect(outOfStep(watch(shot, 1_000))).toEqual([]);
});

test('a step plays that frame as a grain that starts and ends at silence, and cuts off the one before', async () => {
  const shot = await shotWithSound();
  shot.timeline.seek(30);
  shot.clock.advance(20);
  shot.timeline.seek(10);
  const grain = framesHeardFrom(shot, shot.audio.position(), 2 * FRAME + 1);
  expect([grain[0], grain[100], grain[FRAME - 1], ...grain.slice(-2)]).toEqual([0, 10, 10, 0, 0]);
  expect(Math.max(...grain.slice(1, FRAME).map((value, i) => Math.abs(value - grain[i]!)))).toBeLessThan(
    0.11,
  );

  shot.timeline.seek(49);
  shot.editor.sound.change(tracksIn(shot)[0]!, { muted: true });
  shot.timeline.seek(20);
  expect(shot.audio.played).toHaveLength(2);
  shot.clock.advance(60_000);
  expect(shot.audio.hardware.isAwake).toBe(false);
});

test('a clip that is longer than its shot can be looped whole', async () => {
  const shot = await shotWithSound(2);
  expect(shot.editor.playback.loop).toEqual({ first: 1, last: 2 });
  shot.editor.sound.loop(tracksIn(shot)[0]!);
  expect(watch(shot, 2_020).at(-1)).toEqual({ shown: 48, heard: 48 });
});
