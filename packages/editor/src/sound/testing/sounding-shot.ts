import { peaksKey } from '@pegbar/model';
import { makeWav } from '@pegbar/server/testing';
import { setTimeout as sleep } from 'node:timers/promises';
import { until, type testStudio } from '../../testing/shot-driver.ts';
import type { SoundFile } from '../import-sound.ts';

export type TestShot = Awaited<ReturnType<ReturnType<typeof testStudio>['openShot']>>;

export const FRAME = 2_000;

/** All through its frame N, this sound's value is N steps: so a sample says which frame is being heard. */
export const STEP = 8 / 2 ** 15;

export function fileOf(name: string, bytes: Uint8Array): SoundFile {
  return { name, sizeBytes: bytes.length, read: async () => bytes };
}

export function countingSound(seconds: number): SoundFile {
  return fileOf(
    'count.wav',
    makeWav({ seconds, valueAt: (sample) => (Math.floor(sample / FRAME) + 1) * STEP }),
  );
}

export const tracksIn = (shot: TestShot) => shot.editor.sound.state.getState().tracks;

/** Waits until the shot shows so many tracks, and has stopped fetching for them. */
export async function soundLoaded(shot: TestShot, count = 1): Promise<void> {
  const hasWaveforms = () =>
    tracksIn(shot).every(({ sound }) =>
      shot.editor.sound.files.getState().waveforms.has(peaksKey(sound.key)),
    );
  await until(() => tracksIn(shot).length === count && hasWaveforms());
  for (let seen = -1; seen !== shot.requests.length || shot.downloadsUnderWay() > 0; await sleep(1))
    seen = shot.requests.length;
}

export function setLength(shot: TestShot, holdFrames: number): void {
  shot.editor.history.commit({ type: 'setHold', drawingId: shot.drawings()[0]!.id, holdFrames });
}

/** Shows a frame every 10 ms for a while. Gives each with the frame of a counting sound that was heard then. */
export function watch(shot: TestShot, ms: number): { shown: number; heard: number }[] {
  return Array.from({ length: ms / 10 }, () => {
    shot.clock.advance(10);
    shot.editor.playback.advance();
    return { shown: shot.editor.cursor.current.frame, heard: shot.audio.valueAt(shot.audio.heard()) / STEP };
  });
}
