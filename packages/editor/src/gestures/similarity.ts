import type { Transform } from '@pegbar/model';
import { compose, type Point, translation } from '@pegbar/render';

/** Scales and turns about `from`, and carries it to `to`. A positive angle is clockwise on screen. */
export function similarity(from: Point, to: Point, scale: number, angleDeg: number): Transform {
  const radians = (angleDeg * Math.PI) / 180;
  const [cos, sin] = [scale * Math.cos(radians), scale * Math.sin(radians)];
  return compose([cos, sin, -sin, cos, to.x, to.y], translation(-from.x, -from.y));
}
