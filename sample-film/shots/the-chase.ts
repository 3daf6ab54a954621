import { fireflyCycle } from '../art/firefly.ts';
import { HOP } from '../art/frog-pose.ts';
import { along, type Spot } from '../art/geometry.ts';
import { paintReeds, paintSeats, rippleCycle } from '../art/pond.ts';
import { Sheet } from '../art/sheet.ts';
import type { Shot } from '../film-file.ts';
import { expose, flight, scenery, still } from './staging.ts';

const [HOPS, HOP_FRAMES, HOP_PX, HOP_HEIGHT_PX] = [4, 18, 320, 210];
const FRAMES = HOPS * HOP_FRAMES;
const SEAT: Spot = [440, 616];
const TIMESHEET = 'land*:2 rebound:2 crouch*:2 push:2 rise:2 sail:2 top*:2 tip:2 fall:2';
/** How far along its arc the frog is on a hop's frames, counted from 0. It leaves the leaf after the push. */
const SPACING = [
  [0, 0],
  [7, 0],
  [8, 0.22],
  [10, 0.38],
  [12, 0.55],
  [14, 0.72],
  [16, 0.88],
  [17, 0.94],
] as const;

const onArc = (hop: number, share: number): Spot => [
  HOP_PX * (hop + share),
  -4 * HOP_HEIGHT_PX * share * (1 - share),
];
const eachHop = <Item>(make: (hop: number, firstFrame: number) => Item) =>
  along(HOPS, (_, hop) => make(hop, 1 + hop * HOP_FRAMES));

/** The arcs and their spacing, as an animator plans them. A guide is left out of exports. */
async function paintArcs() {
  const sheet = new Sheet({ x: 400, y: 240, width: 1400, height: 320 });
  const ofBody = (hop: number, share: number): Spot => {
    const [x, y] = onArc(hop, share);
    return [SEAT[0] + x, SEAT[1] - 88 + y];
  };
  eachHop((hop) => {
    sheet.stroke(
      along(40, (share) => ofBody(hop, share)),
      '#BFE3FF',
      { brush: 'Pencil', width: 4, pressure: () => 0.9 },
    );
    for (const [x, y] of SPACING.slice(2, -1).map(([, share]) => ofBody(hop, share)))
      sheet.stroke(
        along(5, (t): Spot => [x, y - 10 + 20 * t]),
        '#BFE3FF',
        { brush: 'Pencil', width: 4 },
      );
  });
  return [{ name: 'Rough', ...(await sheet.picture(16)) }];
}

export async function theChase(): Promise<Shot> {
  const seats = along(HOPS + 3, (_, n): Spot => [SEAT[0] + (n - 1) * HOP_PX, SEAT[1]]);
  const lure = along(10, (share, n): Spot => [770 + (HOPS * HOP_PX + 60) * share, n % 2 ? 130 + 6 * n : 215]);
  return {
    name: '020 The chase',
    production: {
      stage: 'colour',
      status: 'inProgress',
      brief: 'One hop, looped and carried along its arcs by keys. The camera pans over five planes.',
    },
    camera: [
      { frame: 1, x: 0 },
      { frame: FRAMES + 1, x: HOPS * HOP_PX },
    ],
    sequences: [
      ...scenery(FRAMES, 'dusk'),
      { ...still('Arcs', FRAMES, await paintArcs()), guide: true, opacity: 0.7 },
      {
        name: 'Ripples',
        loop: true,
        drawings: await rippleCycle(SEAT, 132, 3),
        keys: eachHop((hop, frame) => ({ frame, x: hop * HOP_PX, easing: 'hold' })),
      },
      still('Lily pads', FRAMES, await paintSeats(seats, 140)),
      still(
        'Reeds',
        FRAMES,
        await paintReeds([
          [30, 200],
          [660, 120],
          [1250, 150],
          [1850, 130],
          [2420, 140],
          [3160, 400],
        ]),
        1.5,
      ),
      { name: 'Firefly', loop: true, drawings: await fireflyCycle(1), keys: flight(1, 8, lure) },
      {
        name: 'Frog',
        loop: true,
        drawings: await expose(TIMESHEET, HOP, SEAT, 1),
        keys: eachHop((hop, firstFrame) =>
          SPACING.map(([frames, share]) => {
            const [x, y] = onArc(hop, share);
            return { frame: firstFrame + frames, x: Math.round(x), y: Math.round(y) };
          }),
        ).flat(),
      },
    ],
    soundtrackUse: { offsetFrames: 72 },
  };
}
