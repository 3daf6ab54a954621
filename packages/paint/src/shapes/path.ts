import { distanceBetween, type Point } from '@pegbar/render';

export function pointBetween(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function lengthOf(path: readonly Point[]): number {
  return path.reduce((sum, point, n) => sum + distanceBetween(path[n - 1] ?? point, point), 0);
}

/** Drops the trembling of a slow or resting pen, which would add length to the path. The ends stay. */
export function thinned(path: readonly Point[], leastStepPx: number): Point[] {
  const kept = [path[0]!];
  for (const point of path) if (distanceBetween(kept.at(-1)!, point) >= leastStepPx) kept.push(point);
  return [...kept, path.at(-1)!];
}

/** `steps` + 1 points at equal distances along a path, so that the pen's speed no longer counts. */
export function evenlySpaced(path: readonly Point[], steps: number): Point[] {
  const stepPx = lengthOf(path) / steps;
  const spaced = [path[0]!];
  let passedPx = 0;
  for (let n = 1; n < path.length; n++) {
    const [from, to] = [path[n - 1]!, path[n]!];
    const piecePx = distanceBetween(from, to);
    while (spaced.length < steps && spaced.length * stepPx < passedPx + piecePx) {
      spaced.push(pointBetween(from, to, (spaced.length * stepPx - passedPx) / piecePx));
    }
    passedPx += piecePx;
  }
  return [...spaced, path.at(-1)!];
}

export function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const share = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  return distanceBetween(point, pointBetween(from, to, Math.min(1, Math.max(0, share))));
}

/** Each item of a ring with the one after it. */
export function pairsAround<T>(ring: readonly T[]): [T, T][] {
  return ring.map((item, n) => [item, ring[(n + 1) % ring.length]!]);
}

export function distanceToPolygon(point: Point, corners: readonly Point[]): number {
  return Math.min(...pairsAround(corners).map(([from, to]) => distanceToSegment(point, from, to)));
}
