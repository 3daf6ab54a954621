import { Random } from '@pegbar/model/testing';
import type { Layer } from '../film-file.ts';
import { along, curve, oval, plus, spots, tube, type Spot } from './geometry.ts';
import { PALETTE } from './palette.ts';
import { Sheet } from './sheet.ts';

const HORIZON = 440;
const FRAME = { x: 0, y: 0, width: 1280, height: 720 };
const FULL = () => 1;
/** A wash is painted this much smaller than it is shown. */
const WASH_SCALE = 8;

/** Bands of airbrush, each a colour and how far down the frame it lies. */
async function paintWash(
  ground: string,
  bands: [hex: string, y: number, width: number][],
  top: number,
  bottom: number,
) {
  const area = {
    x: -4,
    y: top / WASH_SCALE,
    width: 1280 / WASH_SCALE + 8,
    height: (bottom - top) / WASH_SCALE,
  };
  const sheet = new Sheet(area);
  sheet.fill(oval([80, 45], 400), ground);
  for (const [hex, y, width] of bands) {
    const sweep = curve([
      [-80, y / WASH_SCALE],
      [240, y / WASH_SCALE],
    ]);
    sheet.stroke(sweep, hex, { brush: 'Soft airbrush', width: width / WASH_SCALE, pressure: FULL });
  }
  return sheet.picture('all', WASH_SCALE);
}

function streak(sheet: Sheet, [x, y]: Spot, length: number, hex: string, width: number, alpha = 1): void {
  const path = along(12, (share): Spot => [x + length * (share - 0.5), y]);
  sheet.stroke(path, hex, { brush: 'Ink', width, alpha });
}

/** The sun or the moon, and its path on the water. */
async function paintOrb([x, y]: Spot, radius: number, hex: string): Promise<Layer[]> {
  const [orb, glitter] = [new Sheet(FRAME), new Sheet(FRAME)];
  for (const size of [1.75, 1.35]) orb.fill(oval([x, y], size * radius), hex, { alpha: 0.13 });
  orb.fill(oval([x, y], radius), hex);
  const random = new Random(3);
  for (let row = 0; row < 13; row++) {
    const length = (radius * random.integer(150, 260) * (1 - row / 17)) / 100;
    streak(
      glitter,
      [x + random.integer(-26, 26), HORIZON + 40 + row * (9 + row / 2)],
      length,
      hex,
      4 + row / 5,
      0.75,
    );
  }
  return [
    { name: 'Glitter', ...(await glitter.picture(16)) },
    { name: 'Disc', ...(await orb.picture(16)) },
  ];
}

function paintClouds() {
  const sheet = new Sheet(FRAME);
  const clouds = [
    [230, 170, 300, '#D98BAE'],
    [1090, 130, 260, '#C987B4'],
    [760, 262, 330, '#FFC9AE'],
    [90, 290, 220, '#FFC0AB'],
  ] as const;
  for (const [x, y, length, hex] of clouds) {
    for (const [dx, dy, share, radius] of [
      [0, 0, 1, 9],
      [-0.1, -14, 0.5, 13],
      [0.3, 15, 0.7, 5],
    ] as const) {
      const spine = along(14, (t): Spot => [x + length * (dx + share * (t - 0.5)), y + dy]);
      sheet.fill(tube(spine, [1, radius * 0.8, radius, radius * 0.7, 1]), hex);
      sheet.stroke(
        spine.map((spot) => plus(spot, [10, radius / 2])),
        hex,
        { brush: 'Chalk', width: 14 },
      );
    }
  }
  return sheet.picture(16);
}

function paintStars(count: number, lowest: number) {
  const sheet = new Sheet(FRAME);
  const random = new Random(11);
  for (let n = 0; n < count; n++) {
    const [x, y] = [random.integer(10, 1270), random.integer(10, lowest)];
    sheet.fill(oval([x, y], random.integer(9, 20) / 10), PALETTE.White, { alpha: 1 - (0.7 * y) / lowest });
    if (n % 14 > 0) continue;
    for (const [dx, dy] of [
      [7, 0],
      [0, 9],
    ] as const)
      sheet.stroke(
        curve([
          [x - dx, y - dy],
          [x + dx, y + dy],
        ]),
        PALETTE.White,
        { brush: 'Ink', width: 2 },
      );
  }
  return sheet.picture(16);
}

export async function paintDusk(): Promise<Layer[]> {
  const sky = await paintWash(
    '#4A4593',
    [
      ['#9160AC', 250, 520],
      ['#EE8A9E', 370, 420],
      ['#FFC592', 450, 330],
    ],
    -8,
    728,
  );
  const water = await paintWash(
    '#34478C',
    [
      ['#8A68B0', 500, 400],
      ['#F2A0A4', 440, 230],
    ],
    HORIZON,
    728,
  );
  return [
    { name: 'Sky', ...sky },
    { name: 'Water', ...water },
    { name: 'Stars', ...(await paintStars(26, 130)) },
    ...(await paintOrb([930, 322], 74, '#FFF0C2')),
    { name: 'Clouds', opacity: 0.7, ...(await paintClouds()) },
  ];
}

export async function paintNight(): Promise<Layer[]> {
  const sky = await paintWash(
    '#1B1E52',
    [
      ['#353583', 290, 560],
      ['#7259A8', 450, 400],
    ],
    -8,
    728,
  );
  const water = await paintWash('#1A2660', [['#51489A', 450, 320]], HORIZON, 728);
  return [
    { name: 'Sky', ...sky },
    { name: 'Water', ...water },
    { name: 'Stars', ...(await paintStars(110, 330)) },
    ...(await paintOrb([1070, 130], 50, '#E9E8FF')),
  ];
}

export async function paintHills(): Promise<Layer[]> {
  const sheet = new Sheet({ x: -20, y: 240, width: 1560, height: HORIZON - 240 });
  const ranges = [
    ['#C77FA8', '#E49AAA', '-40,350 130,296 300,338 470,312 680,378 900,386 1130,332 1320,298 1580,362'],
    ['#9668A8', '#B577AA', '-40,384 160,398 380,358 600,404 860,420 1100,392 1330,368 1580,400'],
  ] as const;
  for (const [hex, lit, list] of ranges) {
    const ridge = curve(spots(list));
    const outline = [...ridge, ...spots('1580,460 -40,460')];
    sheet.fill(outline, hex);
    sheet.within(outline, () => sheet.stroke(ridge, lit, { brush: 'Chalk', width: 30, pressure: () => 0.7 }));
  }
  return [{ name: 'Hills', ...(await sheet.picture(16)) }];
}

/** Trees on the far bank, with a gap for the sunset, and their reflection. */
export async function paintBank(): Promise<Layer[]> {
  const area = { x: -20, y: 250, width: 1900, height: 320 };
  const [trees, mirror] = [new Sheet(area), new Sheet(area)];
  const random = new Random(8);
  function plant(outline: Spot[], hex: string): void {
    trees.fill(outline, hex);
    mirror.fill(
      outline.map(([x, y]): Spot => [x, HORIZON + 0.62 * (HORIZON - y)]),
      '#4A4590',
    );
  }
  for (const [hex, growth] of [
    ['#67549F', 1],
    ['#48458C', 0.68],
  ] as const) {
    for (let x = -20; x < 1900; x += random.integer(20, 44)) {
      const height = growth * (16 + random.integer(60, 130) * Math.max(0, Math.cos((x - 120) / 216)) ** 1.5);
      const isPoplar = height > 45 && random.integer(0, 2) === 0;
      const spine = curve([
        [x, HORIZON],
        [x + 3, HORIZON - 1.35 * height],
      ]);
      if (isPoplar) plant(tube(spine, [8, 17, 13, 1.5]), hex);
      else
        for (const [dx, share] of [
          [0, 0.62],
          [-18, 0.25],
          [18, 0.3],
        ] as const)
          plant(oval([x + dx, HORIZON - share * height * 0.9], 12 + height / 5, 6 + height / 4), hex);
    }
  }
  trees.erase(spots(`-40,${HORIZON + 2} 1900,${HORIZON + 2} 1900,600 -40,600`));
  for (let n = 0; n < 90; n++) {
    const [x, y] = [random.integer(0, 1880), HORIZON + random.integer(12, 100)];
    mirror.stroke(
      curve([
        [x, y],
        [x + random.integer(60, 200), y],
      ]),
      '#000000',
      { brush: 'Ink', width: 4, mode: 'erase' },
    );
  }
  for (let x = 40; x < 1880; x += random.integer(150, 260))
    streak(trees, [x, HORIZON + 3], random.integer(90, 200), '#FFD6BC', 2, 0.7);
  return [
    { name: 'Reflection', opacity: 0.5, ...(await mirror.picture(16)) },
    { name: 'Trees', ...(await trees.picture(16)) },
  ];
}

/** Darkens the layer under it, so that one painting serves for dusk and for night. */
export async function paintNightTint(): Promise<Layer> {
  const tint = await paintWash('#4462C4', [], -8, 728);
  return { name: 'Night', clipped: true, blendMode: 'multiply', opacity: 0.88, ...tint };
}
