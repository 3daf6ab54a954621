import { createCanvas, Path2D } from '@napi-rs/canvas';
import type { Rect } from '@pegbar/render';
import type { BezierPath, LayerVectorMask } from 'ag-psd';
import { bytesOf, mapAlpha, type Bitmap } from '../layered/bitmap.ts';

const OPERATORS = {
  combine: 'source-over',
  subtract: 'destination-out',
  intersect: 'destination-in',
  exclude: 'xor',
} as const;

/** A knot's points are the control before it, its anchor, and the control after it. */
function trace(path: Path2D, { knots, open }: BezierPath): void {
  const [first, ...rest] = knots.map(({ points }) => points);
  if (!first) return;
  path.moveTo(first[2]!, first[3]!);
  let from = first;
  for (const to of open ? rest : [...rest, first]) {
    path.bezierCurveTo(from[4]!, from[5]!, to[0]!, to[1]!, to[2]!, to[3]!);
    from = to;
  }
  path.closePath();
}

/** A path with no operation of its own is part of the shape before it, such as the hole in an O. */
function shapesOf(paths: readonly BezierPath[]) {
  const shapes: { path: Path2D; first: BezierPath }[] = [];
  for (const each of paths) {
    if (each.operation || shapes.length === 0) shapes.push({ path: new Path2D(), first: each });
    trace(shapes.at(-1)!.path, each);
  }
  return shapes;
}

/** Its alpha reveals. */
export function drawVectorMask(
  { paths, invert, fillStartsWithAllPixels }: LayerVectorMask,
  area: Rect,
): Bitmap {
  const context = createCanvas(area.width, area.height).getContext('2d');
  const opening = paths[0]?.operation;
  if (paths.length === 0 ? fillStartsWithAllPixels : opening === 'subtract' || opening === 'intersect')
    context.fillRect(0, 0, area.width, area.height);
  context.translate(-area.x, -area.y);
  for (const { path, first } of shapesOf(paths)) {
    context.globalCompositeOperation = OPERATORS[first.operation ?? 'combine'];
    context.fill(path, first.fillRule === 'non-zero' ? 'nonzero' : 'evenodd');
  }
  const bitmap = { ...area, data: bytesOf(context.getImageData(0, 0, area.width, area.height).data) };
  return invert ? mapAlpha(bitmap, (alpha) => 255 - alpha) : bitmap;
}
