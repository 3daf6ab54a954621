import { Random } from '@pegbar/model/testing';
import type { Drawing, Layer } from '../film-file.ts';
import { along, between, curve, oval, plus, times, towards, tube, type Spot } from './geometry.ts';
import { PALETTE } from './palette.ts';
import { Sheet } from './sheet.ts';

const FLATNESS = 0.23;
const STAGE = { x: -40, y: 440, width: 2680, height: 300 };

function paintPad(sheet: Sheet, centre: Spot, radius: number, notch: number, hex: string): void {
  const rim = (degrees: number, share = 1): Spot => {
    const [x, y] = towards([0, 0], degrees, radius * share * (1 + 0.015 * Math.sin(degrees / 9)));
    return plus(centre, [x, y * FLATNESS]);
  };
  const outline = [...along(70, (share) => rim(notch + 9 + 342 * share)), rim(notch, 0.45)];
  const lowered = (by: number) => outline.map((spot) => plus(spot, [0, radius * by]));
  sheet.fill(oval(plus(centre, [0, radius * 0.09]), radius * 1.06, radius * FLATNESS), '#232C6B', {
    alpha: 0.45,
  });
  sheet.fill(lowered(0.05), '#1F5F6E');
  sheet.fill(outline, hex);
  if (radius < 70) return;
  sheet.within(outline, () => {
    sheet.stroke(
      along(30, (share) => rim(200 + 170 * share, 0.95)),
      '#8FD6A0',
      { brush: 'Chalk', width: radius / 9 },
    );
    for (let degrees = notch + 36; degrees < notch + 340; degrees += 36)
      sheet.stroke(curve([rim(degrees, 0.15), rim(degrees + 4, 0.85)]), '#2C8880', {
        brush: 'Ink',
        width: 3,
      });
  });
}

function paintLotus(sheet: Sheet, base: Spot, size: number): void {
  const rows = [
    ['#E0709C', [-78, -42, 0, 42, 78]],
    ['#FFA9BE', [-60, 60, -22, 22]],
    ['#FFDDE0', [0]],
  ] as const;
  for (const [row, [hex, leans]] of rows.entries()) {
    for (const lean of leans) {
      const spine = curve([base, towards(base, lean - 90, size * (1 - 0.13 * row))]);
      sheet.fill(
        tube(
          spine,
          [0.08, 0.2, 0.17, 0.005].map((share) => share * size),
        ),
        hex,
      );
    }
  }
}

/** The water for two frames' width, with the leaves and flowers that the frog passes. */
export async function paintPond(): Promise<Layer[]> {
  const [water, lilies] = [new Sheet(STAGE), new Sheet(STAGE)];
  const random = new Random(21);
  for (let n = 0; n < 90; n++) {
    const [x, y] = [random.integer(-40, 2600), random.integer(520, 715)];
    const path = curve([
      [x, y],
      [x + random.integer(50, 170), y],
    ]);
    water.stroke(path, n % 3 ? '#C9A2D8' : '#2A3577', {
      brush: 'Ink',
      width: 2 + (y - 500) / 90,
      alpha: 0.5,
    });
  }
  for (let x = 190, n = 0; x < 2640; x += random.integer(190, 300), n++) {
    const centre: Spot = [x, random.integer(526, 552)];
    paintPad(lilies, centre, random.integer(44, 62), random.integer(20, 160), '#3F8A96');
    paintPad(lilies, plus(centre, [random.integer(60, 90), -14]), 28, random.integer(20, 160), '#4C86A0');
    if (n % 3 === 0) paintLotus(lilies, plus(centre, [0, 2]), 46);
    if (n % 2 === 0)
      paintPad(
        lilies,
        [x + 120, random.integer(708, 722)],
        random.integer(72, 96),
        random.integer(200, 340),
        '#2A8580',
      );
  }
  return [
    { name: 'Water', ...(await water.picture(16)) },
    { name: 'Lilies', ...(await lilies.picture(256)) },
  ];
}

/** Leaves for the frog to sit on. */
export async function paintSeats(centres: readonly Spot[], radius: number): Promise<Layer[]> {
  const sheet = new Sheet(STAGE);
  for (const [i, centre] of centres.entries())
    paintPad(
      sheet,
      centre,
      radius * (1 - 0.13 * (i % 3) ** 0.5),
      [42, 130, 75, 300][i % 4]!,
      PALETTE['Lily pad'],
    );
  return [{ name: 'Lily pad', ...(await sheet.picture(16)) }];
}

/** Two rings that spread from a leaf and thin away. The first ends where the second began, so it loops. */
export function rippleCycle(centre: Spot, radius: number, holdFrames: number): Promise<Drawing[]> {
  const drawings = Array.from({ length: 6 }, async (_, step) => {
    const sheet = new Sheet(STAGE);
    for (const age of [step / 12, step / 12 + 0.5]) {
      const reach = radius * (1 + 0.55 * age);
      const ring = oval(plus(centre, [0, radius * 0.06]), reach, reach * FLATNESS);
      for (const arc of [ring.slice(0, 9), ring.slice(10, 25), ring.slice(34)])
        sheet.stroke(arc, '#F3CFE0', { brush: 'Ink', width: 5 - 3 * age, alpha: 0.8 * (1 - age) });
    }
    return { holdFrames, layers: [{ name: 'Rings', ...(await sheet.picture(16)) }] };
  });
  return Promise.all(drawings);
}

/** Clumps in the foreground, each at an `x` and with a height. */
export async function paintReeds(
  clumps: readonly (readonly [x: number, height: number])[],
): Promise<Layer[]> {
  const sheet = new Sheet({ x: -40, y: 160, width: clumps.at(-1)![0] + 260, height: 580 });
  const random = new Random(4);
  for (const [x, height] of clumps) {
    for (const [hex, count] of [
      ['#2C3572', 6],
      [PALETTE.Reeds, 8],
    ] as const) {
      for (let n = 0; n < count; n++) {
        const side = (2 * n) / (count - 1) - 1;
        const root: Spot = [x + 50 * side, 750];
        const isRush = height > 250 && (n === 2 || n === 5) && count === 8;
        const tall = height * (isRush ? 1.1 - n / 25 : random.integer(45, 92) / 100);
        const tip = plus(root, times([side * (isRush ? 0.1 : 0.36) + random.integer(-8, 8) / 100, -1], tall));
        const spine = curve([root, [between(root, tip, 0.28)[0], between(root, tip, 0.55)[1]], tip]);
        if (isRush)
          sheet.stroke(spine, hex, { brush: 'Ink', width: 7, pressure: (share) => 1 - 0.7 * share });
        sheet.fill(
          isRush
            ? tube(spine.slice(14, 19), [10, 11, 9])
            : tube(
                spine,
                [7, 9, 6, 0.4].map((radius) => radius * Math.min(1, height / 260)),
              ),
          hex,
        );
      }
    }
  }
  return [{ name: 'Reeds', ...(await sheet.picture(16)) }];
}
