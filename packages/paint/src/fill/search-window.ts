import { intersectionOf, unionOf, widened, type Point, type Rect } from '@pegbar/render';

// A search looks only at a window of the picture, so that a small region costs little on a large canvas.

const FIRST_REACH_PX = 128;
/** Past this share of the picture, searching all of it costs less than risking another try. */
const LARGEST_SHARE = 0.4;

export function windowAround(pixel: Point, whole: Rect): Rect {
  return windowOver(widened({ ...pixel, width: 1, height: 1 }, FIRST_REACH_PX), whole);
}

/** Undefined if `window` shows all of `needed`. Otherwise it is grown on the sides where it falls short. */
export function windowToFit(needed: Rect, window: Rect, whole: Rect): Rect | undefined {
  const fit = unionOf(window, intersectionOf(needed, whole)!);
  if (fit.width === window.width && fit.height === window.height) return undefined;
  // What reaches every side is most likely the background.
  const covered = intersectionOf(needed, window)!;
  const isBackground = covered.width === window.width && covered.height === window.height;
  const stepPx = (isBackground ? 2 : 0.5) * Math.max(window.width, window.height);
  const stepIf = (fallsShort: boolean) => (fallsShort ? Math.ceil(stepPx) : 0);
  const [x, y] = [fit.x - stepIf(fit.x < window.x), fit.y - stepIf(fit.y < window.y)];
  const right = fit.x + fit.width + stepIf(fit.x + fit.width > window.x + window.width);
  const bottom = fit.y + fit.height + stepIf(fit.y + fit.height > window.y + window.height);
  return windowOver({ x, y, width: right - x, height: bottom - y }, whole);
}

/** Its sides fall between the words of a mask. */
function windowOver({ x, y, width, height }: Rect, whole: Rect): Rect {
  const [left, right] = [32 * Math.floor(x / 32), 32 * Math.ceil((x + width) / 32)];
  const window = intersectionOf(whole, { x: left, y, width: right - left, height })!;
  return window.width * window.height > LARGEST_SHARE * whole.width * whole.height ? whole : window;
}
