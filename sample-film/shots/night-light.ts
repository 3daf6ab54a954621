import { fireflyCycle, glowAt, swarmCycle } from '../art/firefly.ts';
import type { Pose } from '../art/frog-pose.ts';
import { spots, type Spot } from '../art/geometry.ts';
import { paintReeds, paintSeats, rippleCycle } from '../art/pond.ts';
import type { Keys, Shot } from '../film-file.ts';
import { byNight, expose, flight, scenery, still } from './staging.ts';

const FRAMES = 120;
const SEAT: Spot = [540, 622];
const SCALE = 1.65;

const full = { mouth: 'full', isLit: true } as const;
const POSES: Record<string, Partial<Pose>> = {
  watch: { tilt: -3, look: [0.9, -0.6] },
  blink: { stretch: 0.97, tilt: -3, lids: [1, 1] },
  aim: {
    stretch: 0.84,
    tilt: -9,
    at: [-14, 0],
    lids: [0.4, 0.4],
    look: [1, -0.1],
    mouth: 'flat',
    scarf: [150, -50],
  },
  lash: {
    stretch: 1.16,
    axis: 30,
    tilt: 2,
    at: [22, -6],
    mouth: 'open',
    tongue: [230, -215],
    scarf: [178, -10],
  },
  reel: { stretch: 1.06, axis: 20, at: [10, 0], mouth: 'open', tongue: [135, -150], scarf: [205, -20] },
  gulp: { stretch: 0.8, tilt: -4, at: [-6, 0], lids: [1, 1], mouth: 'full', scarf: [200, 30] },
  swallow: { stretch: 1.1, lids: [1, 1], mouth: 'flat', scarf: [160, -20] },
  pleased: { stretch: 0.97, tilt: -3, lids: ['glad', 'glad'], scarf: [168, -62] },
  lit: { stretch: 0.97, tilt: -3, lids: ['glad', 'glad'], scarf: [168, -62], isLit: true },
  notice: { stretch: 1.03, tilt: 7, arms: 'out', eyeSize: 1.1, look: [0.1, 1], mouth: 'round', isLit: true },
  swell: { ...full, swell: 1.1, stretch: 0.94, arms: 'out', eyeSize: 1.1, look: [0, 0], scarf: [180, -50] },
  float: {
    ...full,
    swell: 1.18,
    at: [0, -16],
    tilt: -5,
    legs: 'tucked',
    arms: 'up',
    eyeSize: 1.14,
    look: [0, 0],
    scarf: [160, -50],
  },
  squeeze: { ...full, swell: 1.05, stretch: 0.74, lids: [1, 1], scarf: [215, 20] },
  hiccup: {
    stretch: 1.28,
    axis: 8,
    tilt: -14,
    at: [0, -16],
    arms: 'up',
    lids: [1, 1],
    mouth: 'open',
    scarf: [135, -10],
  },
  drop: { stretch: 0.88, tilt: -4, lids: [0.3, 0.3], mouth: 'round', scarf: [210, 10] },
  wonder: { stretch: 1.04, tilt: -9, eyeSize: 1.05, look: [0.6, -0.9], mouth: 'open', scarf: [180, -70] },
};
const TIMESHEET = [
  'watch*:8 blink:2 watch:4 aim:8 lash*:3 reel:2 gulp:4 swallow:3 pleased:10',
  'lit:3 pleased:2 lit:4 notice*:9 swell:3 float:9 squeeze:4 hiccup*:4 drop:3',
  'wonder:15 blink:2 watch:8 pleased:10',
].join(' ');

const fades = (list: string): Keys =>
  spots(list).map(([frame, opacity]) => ({ frame, opacity, easing: 'hold' }));

export async function nightLight(): Promise<Shot> {
  const hover = flight(1, 4, spots('985,300 950,250 895,262 905,305 935,290 934,262'));
  const caught: Keys = [
    { frame: 25, x: 296, y: -100, easing: 'hold' },
    { frame: 26, x: 140, y: 6, easing: 'hold' },
    { frame: 28, opacity: 0, easing: 'hold' },
  ];
  const freed = flight(79, 6, spots('590,360 720,190 850,170 880,260 790,270 780,170 860,150 900,230'));
  return {
    name: '030 Night light',
    production: {
      stage: 'colour',
      status: 'inProgress',
      brief: 'Caught, swallowed, and let go. The keys of the frog keep their roughs, on a hidden layer.',
    },
    sequences: [
      ...scenery(FRAMES, 'night'),
      {
        name: 'Swarm',
        loop: true,
        drawings: await swarmCycle(),
        keys: [
          { frame: 84, opacity: 0 },
          { frame: 104, opacity: 1 },
        ],
      },
      still(
        'Reeds',
        FRAMES,
        byNight(
          await paintReeds([
            [60, 420],
            [1230, 460],
          ]),
        ),
      ),
      { name: 'Ripples', loop: true, opacity: 0.6, drawings: await rippleCycle(SEAT, 250, 4) },
      still('Lily pad', FRAMES, await paintSeats([SEAT], 250)),
      {
        ...still('Glow', FRAMES, [glowAt([570, 500], 8)]),
        keys: fades('1,0 45,0.8 48,0 50,0.8 63,0.9 66,1 79,0.3 81,0'),
      },
      {
        name: 'Firefly',
        loop: true,
        drawings: await fireflyCycle(1.35),
        keys: [...hover, ...caught, ...freed],
      },
      { name: 'Frog', drawings: await expose(TIMESHEET, POSES, SEAT, SCALE) },
    ],
    soundtrackUse: { offsetFrames: 144 },
  };
}
