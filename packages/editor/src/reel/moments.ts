import type { FrameRange, ShotReel } from '@pegbar/model';
import { frameAfter } from '../timeline/playback.ts';
import { lastBegun, placeAt, type Clip, type Lane } from './lane.ts';

/** What one lane shows. It has no `picture` until its clip's reel has arrived. */
export interface Showing {
  readonly clip: Clip;
  readonly picture: string | undefined;
}

/** Frames in a row in which no lane's picture changes. */
export interface Moment {
  readonly lanes: readonly Showing[];
  readonly frames: number;
}

type ReelOf = (clip: Clip) => ShotReel | undefined;

function holdAt(lane: Lane, reelOf: ReelOf, laneFrame: number): Showing & { frames: number } {
  const { clip, frame } = placeAt(lane, laneFrame);
  const holds = reelOf(clip)?.holds ?? [];
  const index = lastBegun(holds, ({ firstFrame }) => firstFrame <= frame);
  const end = Math.min(holds[index + 1]?.firstFrame ?? Infinity, clip.frameCount + 1);
  return {
    clip,
    picture: holds[index]?.picture,
    frames: laneFrame > lane.frameCount ? Infinity : end - frame,
  };
}

export function momentAt(all: readonly Lane[], reelOf: ReelOf, frame: number): Moment {
  const lanes = all.map((lane) => holdAt(lane, reelOf, frame));
  return { lanes, frames: Math.min(...lanes.map(({ frames }) => frames)) };
}

/** What playing on from a frame would show, for so many frames or once round the loop. */
export function momentsFrom(
  lanes: readonly Lane[],
  reelOf: ReelOf,
  frame: number,
  frameCount: number,
  loop: FrameRange,
): Moment[] {
  const moments: Moment[] = [];
  for (let count = 0; count < Math.min(frameCount, loop.last - loop.first + 1);) {
    const at = frameAfter(frame, count, 'forward', loop);
    const moment = momentAt(lanes, reelOf, at);
    moments.push(moment);
    count += Math.min(moment.frames, loop.last + 1 - at);
  }
  return moments;
}
