import { LIMITS } from '@pegbar/model';
import { Fill, type FillPictures, type FillStyle } from '@pegbar/paint';
import { intersectionOf, pixelBoundsOf, unionOf, widened, type Point, type Rect } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { boundsOfSteps } from '../editing/flatten.ts';
import type { View } from '../screen/view.ts';
import { picturesOf, type FillScene } from './fill-scene.ts';

/** A fill keeps several copies of what it reads, so it reads no more than the largest frame holds. */
const MOST_PIXELS = LIMITS.shotSidePx ** 2;

export type FillView = Pick<View, 'frameInSequence' | 'showsStage'>;

export interface StartedFill {
  readonly fill: Fill;
  readonly pictures: FillPictures;
  /** Whether it has run out to the edge of what was read. */
  readonly isOpen: boolean;
}

/** As much of a rectangle, around a point, as a fill can read. */
function readablePart(rect: Rect, point: Point): Rect {
  const width = Math.min(
    rect.width,
    LIMITS.bitmapSidePx,
    Math.max(LIMITS.shotSidePx, Math.floor(MOST_PIXELS / rect.height)),
  );
  const height = Math.min(rect.height, LIMITS.bitmapSidePx, Math.floor(MOST_PIXELS / width));
  const start = (axis: 'x' | 'y', whole: number, part: number) =>
    Math.max(rect[axis], Math.min(Math.floor(point[axis] - part / 2), rect[axis] + whole - part));
  return { x: start('x', rect.width, width), y: start('y', rect.height, height), width, height };
}

function isWithin(inner: Rect, outer: Rect): boolean {
  const common = intersectionOf(inner, outer);
  return common?.width === inner.width && common.height === inner.height;
}

/**
 * Fills the region at a point. In the camera's view the frame's edge closes a region, but a closed shape that is
 * partly outside it is filled whole. On the whole stage, the edge of all the artwork closes it.
 */
export function startFill(
  editing: Editing,
  view: FillView,
  scene: FillScene,
  style: FillStyle,
  point: Point,
): StartedFill {
  function fillWithin(rect: Rect): StartedFill {
    const area = readablePart(rect, point);
    const pictures = picturesOf(editing, scene, area);
    const fill = new Fill(pictures, style);
    fill.add(point);
    return { fill, pictures, isOpen: fill.bounds !== undefined && !isWithin(fill.bounds, widened(area, -1)) };
  }

  const frame = view.frameInSequence;
  const stage = unionOf(boundsOfSteps(editing, scene.source), frame);
  const { outline } = editing.selection.getState();
  if (view.showsStage) return fillWithin(unionOf(outline && pixelBoundsOf(outline), stage));
  const framed = fillWithin(frame);
  if (!framed.isOpen || isWithin(stage, frame)) return framed;
  // With room around the artwork, only a closed shape stays clear of the edge.
  const whole = fillWithin(widened(stage, Math.ceil(style.growthPx) + 2));
  return whole.isOpen ? framed : whole;
}
