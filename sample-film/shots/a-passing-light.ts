import { fireflyCycle } from '../art/firefly.ts';
import { HOP, type Pose } from '../art/frog-pose.ts';
import { curve, spots, type Spot } from '../art/geometry.ts';
import { paintReeds, paintSeats, rippleCycle } from '../art/pond.ts';
import { Sheet } from '../art/sheet.ts';
import type { Shot } from '../film-file.ts';
import { expose, flight, scenery, still } from './staging.ts';

const FRAMES = 72;
const SEAT: Spot = [470, 612];
const SCALE = 1.3;

const POSES: Record<string, Partial<Pose>> = {
  doze: { stretch: 0.9, tilt: 3, lids: [1, 1], scarf: [160, -60] },
  breathe: { stretch: 0.94, swell: 1.02, tilt: 1, lids: [1, 1], mouth: 'round', scarf: [164, -58] },
  peek: { stretch: 0.92, tilt: 1, lids: [1, 0.3], look: [1, 0], mouth: 'flat', scarf: [160, -60] },
  flinch: { stretch: 0.78, lids: [1, 1], mouth: 'flat', scarf: [185, -40] },
  take: {
    stretch: 1.24,
    tilt: -8,
    at: [-8, -10],
    arms: 'up',
    eyeSize: 1.16,
    look: [0.8, 0],
    mouth: 'round',
    scarf: [140, -30],
  },
  stare: {
    stretch: 1.08,
    tilt: -5,
    at: [-4, 0],
    eyeSize: 1.1,
    look: [1, -0.1],
    mouth: 'round',
    scarf: [205, -20],
  },
  grin: { tilt: -2, mouth: 'open', look: [0.9, -0.5], scarf: [178, -70] },
  dip: { stretch: 0.86, tilt: 2, at: [-5, 0], lids: [0.25, 0.25], scarf: [172, -50] },
  crouch: HOP.crouch,
  push: HOP.push,
  rise: { ...HOP.rise, at: [170, -160] },
  sail: { ...HOP.sail, at: [300, -222] },
  top: { ...HOP.top, at: [420, -238] },
  tip: { ...HOP.tip, at: [540, -212] },
  fall: { ...HOP.fall, at: [660, -140] },
};
const TIMESHEET =
  'doze*:6 breathe:6 doze:6 breathe:4 peek:8 flinch:2 take*:3 stare:7 grin:8 dip:2 crouch*:6 push:2 rise*:2 sail:2 top*:2 tip:2 fall:2';

function paintDrawOver() {
  const sheet = new Sheet({ x: 0, y: 0, width: 1280, height: 720 });
  for (const line of ['520,400 680,150 900,52 1110,110 1220,250', '1174,228 1222,254', '1222,254 1226,198'])
    sheet.stroke(curve(spots(line)), '#FF4D5E', {
      brush: 'Ink',
      width: 9,
      pressure: (share) => 0.6 + 0.4 * share,
    });
  return sheet.picture(16);
}

export async function aPassingLight(): Promise<Shot> {
  const frog = await expose(TIMESHEET, POSES, SEAT, SCALE);
  const path = spots('210,250 400,190 620,240 740,350 690,420 690,395 790,350 1040,250 1380,170');
  return {
    name: '010 A passing light',
    production: {
      stage: 'colour',
      status: 'inReview',
      brief:
        'A firefly wakes the frog. The breaths are linked drawings: paint on one, and its twin changes too.',
    },
    sequences: [
      ...scenery(FRAMES, 'dusk'),
      { name: 'Ripples', loop: true, drawings: await rippleCycle(SEAT, 200, 4) },
      {
        ...still('Lily pad', FRAMES, await paintSeats([SEAT], 200)),
        keys: [
          [59, 0, 0],
          [62, -12, 7],
          [67, -18, -3],
          [72, -20, 1],
        ].map(([frame = 1, x = 0, y = 0]) => ({ frame, x, y, easing: 'eased' })),
      },
      still(
        'Reeds',
        FRAMES,
        await paintReeds([
          [50, 470],
          [1230, 300],
        ]),
      ),
      { name: 'Firefly', loop: true, drawings: await fireflyCycle(1.1), keys: flight(1, 8, path) },
      { name: 'Frog', drawings: frog },
    ],
    soundtrackUse: { offsetFrames: 0 },
    notes: [
      {
        frame: 63,
        author: 'Sample note',
        text: 'Could the leap follow this higher arc? A note like this stays with its drawing. Reply to it, or resolve it.',
        drawOver: await paintDrawOver(),
      },
    ],
  };
}
