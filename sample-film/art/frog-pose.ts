import type { Spot } from './geometry.ts';

/** In the frog's own units, in which it is 200 tall. */
export interface Pose {
  /** How far the body is from where it sits. */
  readonly at: Spot;
  /** Above 1 it is stretched and below 1 squashed, along a line that leans by `axis`. Its bulk stays the same. */
  readonly stretch: number;
  readonly axis: number;
  readonly tilt: number;
  readonly swell: number;
  readonly legs: 'planted' | 'trailing' | 'tucked' | 'reaching';
  readonly arms: 'down' | 'back' | 'forward' | 'up' | 'out';
  /** How far each lid is down, or 'glad' for an eye that smiles. */
  readonly lids: readonly [near: number | 'glad', far: number | 'glad'];
  readonly eyeSize: number;
  readonly look: Spot;
  readonly mouth: 'smile' | 'flat' | 'full' | 'round' | 'open';
  /** Where the scarf's ends point, and how far they curl. They arrive a drawing or two after the body. */
  readonly scarf: readonly [degrees: number, curl: number];
  /** Where its tip is, from the ground under the frog. */
  readonly tongue?: Spot;
  readonly isLit?: boolean;
}

export const SITTING: Pose = {
  at: [0, 0],
  stretch: 1,
  axis: 0,
  tilt: 0,
  swell: 1,
  legs: 'planted',
  arms: 'down',
  lids: [0, 0],
  eyeSize: 1,
  look: [0.7, -0.5],
  mouth: 'smile',
  scarf: [165, -55],
};

/** One hop, on twos. The poses are drawn on the spot, for a shot to carry along an arc. */
export const HOP = {
  crouch: { stretch: 0.72, axis: -6, tilt: 5, at: [-10, 0], lids: [0.35, 0.35], scarf: [185, -60] },
  push: { stretch: 1.32, axis: 24, tilt: 8, at: [44, -62], arms: 'back', mouth: 'open', scarf: [135, 30] },
  rise: { stretch: 1.25, axis: 36, tilt: 8, legs: 'trailing', arms: 'back', mouth: 'open', scarf: [140, 5] },
  sail: {
    stretch: 1.08,
    axis: 55,
    tilt: 4,
    legs: 'trailing',
    arms: 'forward',
    mouth: 'open',
    scarf: [170, -35],
  },
  top: {
    stretch: 0.95,
    tilt: -6,
    legs: 'tucked',
    arms: 'out',
    mouth: 'open',
    lids: ['glad', 'glad'],
    scarf: [200, -55],
  },
  tip: {
    stretch: 1.04,
    axis: -35,
    tilt: -8,
    at: [0, -12],
    legs: 'tucked',
    arms: 'up',
    look: [0.8, 0.3],
    scarf: [225, -45],
  },
  fall: {
    stretch: 1.26,
    axis: -22,
    tilt: -8,
    at: [0, -44],
    legs: 'reaching',
    arms: 'up',
    look: [0.5, 0.8],
    mouth: 'round',
    scarf: [232, 10],
  },
  land: { stretch: 0.66, tilt: 3, at: [8, 0], lids: [1, 1], mouth: 'flat', scarf: [235, 55] },
  rebound: { stretch: 0.94, at: [2, 0], lids: [0.2, 0.2], scarf: [195, 70] },
} as const satisfies Record<string, Partial<Pose>>;
