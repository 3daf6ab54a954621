import { paintBank, paintDusk, paintHills, paintNight, paintNightTint } from '../art/distance.ts';
import { MIDDLE } from '../art/firefly.ts';
import type { Pose } from '../art/frog-pose.ts';
import { paintFrog } from '../art/frog.ts';
import { curve, type Spot } from '../art/geometry.ts';
import { paintPond } from '../art/pond.ts';
import type { Drawing, Keys, Layer, Sequence } from '../film-file.ts';

const [dusk, night, hills, bank, pond, tint] = await Promise.all([
  paintDusk(),
  paintNight(),
  paintHills(),
  paintBank(),
  paintPond(),
  paintNightTint(),
]);

export function still(name: string, frames: number, layers: readonly Layer[], parallax = 1): Sequence {
  return { name, parallax, drawings: [{ holdFrames: frames, layers }] };
}

export const byNight = (layers: readonly Layer[]) => layers.flatMap((layer) => [layer, tint]);

/** From the sky to the water under the frog. The further away, the less each follows the camera. */
export function scenery(frames: number, hour: 'dusk' | 'night'): Sequence[] {
  const lit = (layers: Layer[]) => (hour === 'dusk' ? layers : byNight(layers));
  return [
    still('Sky', frames, hour === 'dusk' ? dusk : night, 0),
    still('Hills', frames, lit(hills), 0.12),
    still('Far bank', frames, lit(bank), 0.4),
    still('Pond', frames, lit(pond)),
  ];
}

/**
 * Exposes poses as a timesheet lists them: "sit:6 blink:2 sit:8". A pose that comes again is a linked drawing, and
 * one with a star is a key.
 */
export async function expose(
  timesheet: string,
  poses: Record<string, Partial<Pose>>,
  ground: Spot,
  scale: number,
): Promise<Drawing[]> {
  const painted = new Map<string, Layer[]>();
  const drawings: Drawing[] = [];
  for (const entry of timesheet.split(' ')) {
    const [, cel = '', star, hold] = /^(\w+)(\*?):(\d+)$/.exec(entry)!;
    const layers = painted.get(cel) ?? (await paintFrog(poses[cel]!, ground, scale, Boolean(star)));
    painted.set(cel, layers);
    drawings.push({ cel, holdFrames: Number(hold), mark: star ? 'key' : undefined, layers });
  }
  return drawings;
}

/** Keys along a curve through places in the frame, which are reached `every` so many frames. */
export function flight(firstFrame: number, every: number, places: readonly Spot[]): Keys {
  const path = curve(places);
  const keyCount = ((places.length - 1) * every) / 2;
  return Array.from({ length: keyCount + 1 }, (_, n) => {
    const [x, y] = path[Math.round((n / keyCount) * (path.length - 1))]!;
    return { frame: firstFrame + 2 * n, x: Math.round(x - MIDDLE[0]), y: Math.round(y - MIDDLE[1]) };
  });
}
