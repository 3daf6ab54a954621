import { layersIn, shotLength, type ShotContent, type ShotReel } from '@pegbar/model';
import { frameSteps, stepsFingerprint } from '@pegbar/render';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { ShotRow } from '../shots/shot-rows.ts';

/** Raise it whenever the same steps come to be drawn differently, so that stored pictures are passed over. */
const DRAWING_VERSION = 1;
/** A long shot is walked in slices, so that the server goes on answering. */
const FRAMES_IN_SLICE = 240;
/** Layers and holds: about 50 MB. */
const CACHED_RECORDS = 100_000;

export type PlannedShot = Pick<ShotRow, 'id' | 'filmId' | 'width' | 'height'>;

/** Which picture a shot, or one of its versions, shows when. Making one draws nothing. */
export interface ShotPlan {
  readonly shot: PlannedShot;
  readonly content: ShotContent;
  readonly holds: ShotReel['holds'];
  /** A frame that shows each picture. */
  readonly frames: ReadonlyMap<string, number>;
}

export async function planShot(shot: PlannedShot, content: ShotContent): Promise<ShotPlan> {
  const facts = JSON.stringify([DRAWING_VERSION, shot.id, shot.width, shot.height]);
  const holds: ShotReel['holds'][number][] = [];
  const lastFrame = Math.max(1, shotLength(content));
  for (let frame = 1, shown = ''; frame <= lastFrame; frame++) {
    const fingerprint = stepsFingerprint(frameSteps(content, frame, shot));
    if (fingerprint !== shown)
      holds.push({ picture: hash('sha256', facts + fingerprint).slice(0, 32), firstFrame: frame });
    shown = fingerprint;
    if (frame % FRAMES_IN_SLICE === 0) await nextTurn();
  }
  return { shot, content, holds, frames: new Map(holds.map((hold) => [hold.picture, hold.firstFrame])) };
}

/** Gives the plan that has a key, and makes it once however many ask. A key must never come to mean other content. */
export function createPlanCache() {
  const plans = new LRUCache<string, ShotPlan, () => Promise<ShotPlan>>({
    maxSize: CACHED_RECORDS,
    sizeCalculation: ({ content, holds }) =>
      Math.min(CACHED_RECORDS, layersIn(content.sequences).length + holds.length),
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: make }) => make(),
  });
  return (key: string, make: () => Promise<ShotPlan>) => plans.forceFetch(key, { context: make });
}
