import {
  cornersOf,
  PaintStyle,
  rectOfSize,
  transformPoint,
  type Point,
  type Rect,
  type Size,
} from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { Preferences } from '../preferences.ts';
import { withPath } from '../selection/selection.ts';
import { drawGuide } from './guides.ts';
import type { Screen } from './screen.ts';
import type { View } from './view.ts';

/** Shares of the frame's width and height, as broadcasters set them for 16:9 (EBU R 95). */
const ACTION_SAFE = 0.93;
const TITLE_SAFE = 0.9;
/** A colour that skies and fields do not have. */
const GUIDE_COLOR = '#E0218AB0';

interface GuideParts extends Pick<Editing, 'graphics' | 'canvasSize'> {
  readonly screen: Screen;
  readonly view: View;
  readonly preferences: Preferences;
}

function middleOf({ width, height }: Size, share: number): Rect {
  const inset = (1 - share) / 2;
  return { x: inset * width, y: inset * height, width: share * width, height: share * height };
}

function thirdsOf({ width, height }: Size): Point[][] {
  return [1 / 3, 2 / 3].flatMap((share) => [
    [0, height].map((y) => ({ x: share * width, y })),
    [0, width].map((x) => ({ x, y: share * height })),
  ]);
}

/** Draws the safe areas, the thirds and, on the whole stage, the frame's outline. They move with the camera. */
export function showFrameGuides({ graphics: { skia }, canvasSize, screen, view, preferences }: GuideParts) {
  const inArea = (points: readonly Point[]) => {
    const { frameTransform } = view;
    return points.map((point) => transformPoint(frameTransform, point));
  };

  screen.addOverlay((canvas) => {
    if (view.showsStage) {
      withPath(skia, inArea(cornersOf(rectOfSize(canvasSize))), (path) =>
        drawGuide(skia, (paint) => canvas.drawPath(path, paint), { weight: 2 }),
      );
    }
    const { showsSafeAreas, showsThirds } = preferences.getState();
    if (!showsSafeAreas && !showsThirds) return;
    const paint = skia.Paint();
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(1);
    paint.setColor(skia.Color(GUIDE_COLOR));
    for (const share of showsSafeAreas ? [ACTION_SAFE, TITLE_SAFE] : [])
      withPath(skia, inArea(cornersOf(middleOf(canvasSize, share))), (path) => canvas.drawPath(path, paint));
    for (const [from, to] of showsThirds ? thirdsOf(canvasSize).map(inArea) : [])
      canvas.drawLine(from!.x, from!.y, to!.x, to!.y, paint);
    paint.dispose();
  });
  return { dispose: preferences.subscribe(screen.redraw) };
}
