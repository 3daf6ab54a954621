import { poseAt, type Key } from '@pegbar/model';
import { PointMode, StrokeCap, type Point, type SkiaApi } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import { drawGuide } from '../screen/guides.ts';
import { withPath } from '../selection/selection.ts';
import { pivotInArea, type Rig } from './rig.ts';

const [LIGHT, DARK, ACCENT] = ['#FFFFFF', '#141517', '#FFB02E'];
/** A longer move shows those around the playhead. */
const MOST_DOTS = 1_200;
const DOT_WIDTH = 4;
const KEY_RADIUS = 6;
const PIVOT_RADIUS = 9;

function framesToDot(keys: readonly Key[], playhead: number): number[] {
  const [start, end] = [keys[0]?.frame ?? 1, keys.at(-1)?.frame ?? 0];
  const first = Math.max(start, Math.min(playhead - MOST_DOTS / 2, end - MOST_DOTS));
  return Array.from({ length: Math.min(end - first, MOST_DOTS) + 1 }, (_, i) => first + i);
}

const diamond = ({ x, y }: Point, radius: number) => [
  { x, y: y - radius },
  { x: x + radius, y },
  { x, y: y + radius },
  { x: x - radius, y },
];

/** The way that the pivot goes: a dot for each frame, a diamond for each key, and a ring where it is now. */
export function drawPath(skia: SkiaApi, canvas: SkCanvas, rig: Rig, playhead: number): void {
  const { keys, pose } = rig;
  const corners = keys.map((key) => pivotInArea(rig, key));
  const dots = framesToDot(keys, playhead).map((frame) => pivotInArea(rig, poseAt(keys, frame)));
  const { x, y } = pivotInArea(rig, pose);
  drawGuide(skia, (line) => {
    if (corners.length > 1) canvas.drawPoints(PointMode.Polygon, corners, line);
    canvas.drawCircle(x, y, PIVOT_RADIUS, line);
  });

  const paint = skia.Paint();
  paint.setStrokeCap(StrokeCap.Round);
  for (const [color, width] of [
    [LIGHT, DOT_WIDTH + 2.5],
    [DARK, DOT_WIDTH],
  ] as const) {
    paint.setColor(skia.Color(color));
    paint.setStrokeWidth(width);
    if (dots.length > 0) canvas.drawPoints(PointMode.Points, dots, paint);
  }
  const fill = (color: string, at: Point, radius: number) => {
    paint.setColor(skia.Color(color));
    withPath(skia, diamond(at, radius), (path) => canvas.drawPath(path, paint));
  };
  for (const corner of corners) {
    fill(DARK, corner, KEY_RADIUS + 2);
    fill(LIGHT, corner, KEY_RADIUS);
  }
  if (keys.some(({ frame }) => frame === playhead)) fill(ACCENT, { x, y }, KEY_RADIUS);
  paint.dispose();
}
