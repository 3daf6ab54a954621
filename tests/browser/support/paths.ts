/** In the page's CSS pixels. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Evenly spaced points from one to the other, both included. */
export function line(from: Point, to: Point, steps = 10): Point[] {
  return Array.from({ length: steps + 1 }, (_, i) => ({
    x: from.x + ((to.x - from.x) * i) / steps,
    y: from.y + ((to.y - from.y) * i) / steps,
  }));
}

/** Once around, clockwise from its right end. */
export function ellipse(centre: Point, radiusX: number, radiusY = radiusX, steps = 60): Point[] {
  return Array.from({ length: steps + 1 }, (_, i) => ({
    x: centre.x + radiusX * Math.cos((2 * Math.PI * i) / steps),
    y: centre.y + radiusY * Math.sin((2 * Math.PI * i) / steps),
  }));
}
