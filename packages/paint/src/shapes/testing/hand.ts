import type { Random } from '@pegbar/model/testing';
import type { Point } from '@pegbar/render';
import { evenlySpaced } from '../path.ts';

const STEPS = 400;

/** `count` points round the origin, on an ellipse or, with a `dent`, alternately inside it. */
export function ringOf(count: number, radiusX: number, radiusY = radiusX, dent = 1): Point[] {
  return Array.from({ length: count }, (_, n) => {
    const [turn, scale] = [(2 * Math.PI * n) / count, n % 2 === 1 ? dent : 1];
    return { x: scale * radiusX * Math.cos(turn), y: scale * radiusY * Math.sin(turn) };
  });
}

/** Goes round an outline from anywhere, either way, rounding its corners, and overshoots or stops short. */
export function drawLoop(random: Random, outline: readonly Point[], radiusPx: number): Point[] {
  const ring = evenlySpaced([...outline, outline[0]!], STEPS).slice(0, -1);
  if (random.chance(0.5)) ring.reverse();
  const [start, rounding] = [random.integer(0, STEPS - 1), random.integer(0, 6)];
  const path = Array.from({ length: STEPS + random.integer(-12, 40) }, (_, n) => {
    const near = Array.from({ length: 2 * rounding + 1 }, (_, k) => ring[(start + n + k) % STEPS]!);
    const mean = (axis: keyof Point) => near.reduce((sum, point) => sum + point[axis], 0) / near.length;
    return { x: mean('x'), y: mean('y') };
  });
  return drawPath(random, path, radiusPx);
}

/** Follows a path with wobble and tremor, at an uneven speed, and then rests. */
export function drawPath(random: Random, path: readonly Point[], radiusPx: number): Point[] {
  const wave = () => {
    const parts = [1.3, 3.1, 7.7].map((cycles) => ({ cycles, phase: 7 * random.fraction() }));
    return (t: number) =>
      parts.reduce((sum, { cycles, phase }) => sum + Math.sin(7 * cycles * t + phase) / Math.sqrt(cycles), 0);
  };
  const [wobbleX, wobbleY, speed] = [wave(), wave(), wave()];
  const tremor = () => 0.8 * (random.fraction() - 0.5);
  const spaced = evenlySpaced(path, STEPS);
  const at = (step: number) => ({
    x: spaced[step]!.x + 0.02 * radiusPx * wobbleX(step / STEPS) + tremor(),
    y: spaced[step]!.y + 0.02 * radiusPx * wobbleY(step / STEPS) + tremor(),
  });
  const drawn: Point[] = [];
  for (let step = 0; step < STEPS; step += Math.ceil(2 * 2 ** speed(step / STEPS))) drawn.push(at(step));
  return [...drawn, ...Array.from({ length: 140 }, () => at(STEPS))];
}
