import { peaksKey, type Shot } from '@pegbar/model';
import { makeWav } from '@pegbar/server/testing';
import { expect, test } from 'vitest';
import { openEditor } from '../open-editor.ts';
import { testStudio } from '../testing/shot-driver.ts';
import { OFFLINE } from '../testing/test-device.ts';
import { spanOf, waveformBars, type TrackGrip } from './index.ts';
import {
  countingSound,
  fileOf,
  FRAME,
  setLength,
  soundLoaded,
  STEP,
  tracksIn,
  watch,
  type TestShot,
} from './testing/sounding-shot.ts';

const { openShot } = testStudio();

function drag(shot: TestShot, grip: TrackGrip, ...stops: number[]) {
  const dragging = shot.editor.sound.drag(tracksIn(shot)[0]!, grip);
  for (const byFrames of stops) dragging.show(byFrames);
  dragging.commit();
  return spanOf(tracksIn(shot)[0]!);
}

/** Which frame of a counting sound a step to this frame plays. */
function heardAt(shot: TestShot, frame: number): number {
  shot.timeline.seek(frame + 100);
  shot.timeline.seek(frame);
  return shot.audio.valueAt(shot.audio.position() + FRAME / 2) / STEP;
}

test('a clip lands at the playhead, and each move and trim is one undo step that keeps the sound in its place', async () => {
  const shot = await openShot();
  shot.timeline.seek(5);
  await shot.editor.sound.importClip(countingSound(2));
  await soundLoaded(shot);
  expect(tracksIn(shot)).toMatchObject([{ name: 'count.wav' }]);
  expect([4, 5, 52, 53].map((frame) => heardAt(shot, frame))).toEqual([0, 1, 48, 0]);

  expect(drag(shot, 'whole', 1, 9, 6)).toEqual({ first: 11, last: 58 });
  expect(drag(shot, 'start', 2, 4)).toEqual({ first: 15, last: 58 });
  expect(drag(shot, 'end', -8)).toEqual({ first: 15, last: 50 });
  expect(drag(shot, 'whole', 3, 0)).toEqual({ first: 15, last: 50 });
  expect([14, 15, 50, 51].map((frame) => heardAt(shot, frame))).toEqual([0, 5, 40, 0]);
  shot.editor.sound.deleteClip(tracksIn(shot)[0]!.id);

  const undone = Array.from({ length: 5 }, () => {
    shot.editor.history.undo();
    return tracksIn(shot).map((track) => Object.values(spanOf(track)).join('-'))[0];
  });
  expect(undone).toEqual(['15-50', '15-58', '11-58', '5-52', undefined]);
});

test('a drag stops at the ends of the sound, and leaves a frame in the shot to take hold of', async () => {
  const shot = await openShot();
  await shot.editor.sound.importClip(countingSound(2));
  expect(drag(shot, 'end', 10)).toEqual({ first: 1, last: 48 });
  expect(drag(shot, 'whole', -100)).toEqual({ first: 1, last: 1 });
  expect(drag(shot, 'whole', 20)).toEqual({ first: 1, last: 21 });
  expect(drag(shot, 'start', 3)).toEqual({ first: 4, last: 21 });
  expect(drag(shot, 'end', -100)).toEqual({ first: 4, last: 4 });
});

test('clips add up, each in its own channels, across the seam between two pieces', async () => {
  const shot = await openShot();
  const stereo = makeWav({
    seconds: 6,
    channels: 2,
    valueAt: (_, channel) => (channel === 0 ? 0.25 : -0.125),
  });
  await shot.editor.sound.importClip(fileOf('stereo.wav', stereo));
  await shot.editor.sound.importClip(countingSound(6));
  shot.timeline.seek(119);
  await soundLoaded(shot, 2);
  shot.timeline.seek(120);
  const [left, right] = shot.audio.played.at(-1)!.samples;
  expect([left[FRAME - 1], right[FRAME - 1]]).toEqual([0.25 + 120 * STEP, -0.125 + 120 * STEP]);
  expect(left[FRAME]).toBeCloseTo(0.25 + 121 * STEP, 3);
});

test('offline, a sound that was seen once still plays and shows, and its edits merge with those of others', async () => {
  const first = await openShot();
  await first.editor.sound.importClip(countingSound(12));
  await soundLoaded(first);
  await first.save();
  const other = await first.openElsewhere();
  drag(other, 'start', 10);
  await other.save();

  const shot = await first.openElsewhere({ store: first.store, network: OFFLINE });
  shot.timeline.seek(250);
  await soundLoaded(shot);
  drag(shot, 'whole', 5);
  expect(heardAt(shot, 250)).toBe(245);
  await expect(shot.editor.sound.importClip(countingSound(1))).rejects.toThrow('it cannot be reached');

  shot.network.intercept = undefined;
  await shot.save();
  expect(spanOf(tracksIn(shot)[0]!)).toEqual({ first: 16, last: 293 });
  expect(shot.messages).toEqual([]);
});

test('a file that is not sound, one that is too large, and a cancelled import change nothing', async () => {
  const shot = await openShot();
  const { importClip } = shot.editor.sound;
  await expect(importClip(fileOf('notes.wav', Buffer.from('Dear diary')))).rejects.toThrow(
    'That file is not a sound',
  );
  await expect(importClip({ ...countingSound(1), sizeBytes: 2 ** 31 })).rejects.toThrow('at most 1 GB');
  expect(await importClip(countingSound(1), AbortSignal.abort())).toBeUndefined();
  expect(shot.editor.history.state.getState().canUndo).toBe(false);
});

test('a shot fetches and plays only its stretch of the soundtrack, which slides only when it is lined up', async () => {
  const opening = await openShot();
  const { api } = opening;
  const shots = `/films/${opening.content().filmId}/shots`;
  await api.json('PATCH', `/shots/${opening.id}`, { cutFrames: 1_200 });
  const { id } = await api.json<Shot>('POST', shots, { name: '020' });
  const editor = await openEditor(opening.workspace, id);
  opening.editor.close();
  const shot = {
    ...opening,
    editor,
    timeline: editor.timeline,
    drawings: () => editor.cursor.current.sequence!.drawings,
  };
  setLength(shot, 48);

  await editor.sound.importSoundtrack(countingSound(120));
  await soundLoaded(shot);
  const pieces = shot.requests.flatMap((request) => /(\d+)\.wav$/.exec(request)?.[1] ?? []);
  expect(pieces.sort()).toEqual(['10', '11', '12']);
  editor.playback.play('forward');
  expect(watch(shot, 500).at(-1)).toEqual({ shown: 11, heard: 1_211 });

  await api.json('PATCH', `/shots/${opening.id}`, { cutFrames: 1_230 });
  await editor.sound.soundtrack.refresh();
  expect(heardAt(shot, 1)).toBe(1_201);
  await editor.sound.lineUp();
  expect(heardAt(shot, 1)).toBe(1_231);
  editor.history.undo();
  expect(heardAt(shot, 1)).toBe(1_201);

  await editor.sound.soundtrack.change(null);
  expect(tracksIn(shot)).toEqual([]);
});

test('the waveform has a tall bar where a click is, at any zoom, and follows the level', async () => {
  const shot = await openShot();
  shot.timeline.seek(3);
  const click = makeWav({ seconds: 2, valueAt: (sample) => (sample === 10.3 * FRAME ? 0.2 : 0) });
  const track = (await shot.editor.sound.importClip(fileOf('click.wav', click)))!;
  await soundLoaded(shot);
  const waveform = shot.editor.sound.files.getState().waveforms.get(peaksKey(track.sound.key))!;
  const tallBars = (barsInFrame: number, level = 1) =>
    waveformBars(waveform, { ...track, level }, { first: 11, last: 22 }, { fps: 24, barsInFrame }).filter(
      ({ height }) => height > 0,
    );
  expect(tallBars(2)).toEqual([{ atFrames: 2.25, height: 1 }]);
  expect(tallBars(0.25, 0.5)).toEqual([{ atFrames: 2, height: 0.5 }]);
});

test('a sound that is longer than its shot can be scrolled to and covered by a range, unless the shot is cut', async () => {
  const shot = await openShot();
  const { timeline, editor } = shot;
  await editor.sound.importClip(countingSound(5));
  timeline.viewport.resize({ namesWidth: 0, width: 420, height: 48 });
  timeline.viewport.scrollBy({ x: 1e6, y: 0 });
  expect(timeline.viewport.framesAt(105)).toBe(120);

  timeline.seek(30);
  timeline.toggleRange();
  expect(editor.playback.loop).toEqual({ first: 30, last: 53 });
  timeline.setRangeEnd('last', 500);
  expect(editor.playback.loop).toEqual({ first: 30, last: 120 });
  await timeline.setCutLength(40);
  timeline.setRangeEnd('last', 500);
  expect(editor.playback.state.getState().range).toEqual({ first: 30, last: 40 });
});
