import { Random } from '@pegbar/model/testing';
import { placed, type Drawing } from '../film-file.ts';
import { curve, oval, plus, spots, towards, type Spot } from './geometry.ts';
import { PALETTE } from './palette.ts';
import { Sheet } from './sheet.ts';

const AROUND_ORIGIN = { x: -64, y: -64, width: 128, height: 128 };
/** Keys count from here. */
export const MIDDLE: Spot = [640, 360];

async function paintGlow() {
  const sheet = new Sheet(AROUND_ORIGIN);
  for (const width of [124, 124, 100, 76, 52, 36])
    sheet.stroke([[0, 0]], '#FFD75E', { brush: 'Soft airbrush', width, pressure: () => 1 });
  return sheet.picture(256);
}

const glow = await paintGlow();

export const glowAt = (spot: Spot, scale: number) => ({
  name: 'Glow',
  blendMode: 'screen' as const,
  ...placed(glow, spot, scale),
});

/** A wing beat on the spot, in the middle of the frame. */
export function fireflyCycle(scale: number): Promise<Drawing[]> {
  const drawings = [-100, -140, -172].map(async (wing, i) => {
    const sheet = new Sheet(AROUND_ORIGIN);
    const sized = (outline: Spot[]) => outline.map(([x, y]): Spot => [x * scale, y * scale]);
    const paintWing = (degrees: number) =>
      sheet.fill(sized(oval(towards([8, -7], degrees, 14), 14, 6.5, degrees)), PALETTE.White, {
        alpha: 0.75,
      });
    paintWing(wing + 34);
    sheet.fill(sized(oval([-3, 2], 13, 10.5, -22)), PALETTE.Light);
    sheet.fill(sized(oval([-5, 3], 8, 6.5, -22)), PALETTE.White);
    for (const part of [oval([8, -3], 6, 8.5, -22), oval([16, -7], 7)]) sheet.fill(sized(part), PALETTE.Line);
    for (const feeler of ['18,-12 21,-20 27,-23', '20,-10 27,-15 32,-14'])
      sheet.stroke(sized(curve(spots(feeler))), PALETTE.Line, { brush: 'Ink', width: 2 * scale });
    sheet.fill(sized(oval([18, -8], 2.2)), PALETTE.White);
    paintWing(wing);
    const body = { name: 'Firefly', ...placed(await sheet.picture(16), MIDDLE) };
    return { holdFrames: 2, layers: [glowAt(plus(MIDDLE, [-4, 3]), scale * (1.7 - 0.08 * i)), body] };
  });
  return Promise.all(drawings);
}

/** Far ones, which pulse and circle. */
export function swarmCycle(): Promise<Drawing[]> {
  const drawings = Array.from({ length: 6 }, async (_, step) => {
    const sheet = new Sheet({ x: 0, y: 0, width: 1280, height: 720 });
    const random = new Random(5);
    for (let n = 0; n < 26; n++) {
      const degrees = 60 * step + random.integer(0, 359);
      const spot = towards([40 + 47 * n + random.integer(-18, 18), random.integer(230, 540)], degrees, 3);
      const radius = random.integer(20, 36) / 10 + Math.sin((degrees * Math.PI) / 180);
      sheet.fill(oval(spot, 3.2 * radius), PALETTE.Light, { alpha: 0.14 });
      sheet.fill(oval(spot, radius), PALETTE.Light);
    }
    return { holdFrames: 4, layers: [{ name: 'Lights', ...(await sheet.picture(16)) }] };
  });
  return Promise.all(drawings);
}
