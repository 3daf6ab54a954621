import type { Arrangement } from '@pegbar/editor/reel';
import type { Rect, Size } from '@pegbar/render';
import { space } from '@/ui/tokens';

const MARGIN = space.sm;

/** In a row or a column, whichever makes the two pictures larger. */
export function sideBySide(room: Size, shot: Size): Arrangement {
  const scaleFor = (columns: number, rows: number) =>
    Math.min(
      (room.width - (columns + 1) * MARGIN) / columns / shot.width,
      (room.height - (rows + 1) * MARGIN) / rows / shot.height,
    );
  const isRow = scaleFor(2, 1) >= scaleFor(1, 2);
  const scale = Math.max(0, scaleFor(2, 1), scaleFor(1, 2));
  const [width, height] = [shot.width * scale, shot.height * scale];
  const areaAt = (side: number): Rect => ({
    x: (room.width - width + (isRow ? side * (width + MARGIN) : 0)) / 2,
    y: (room.height - height + (isRow ? 0 : side * (height + MARGIN))) / 2,
    width,
    height,
  });
  return { areas: [areaAt(-1), areaAt(1)] };
}

export function overlaid(room: Size, mix: number | 'changes'): Arrangement {
  const area = { x: MARGIN, y: MARGIN, width: room.width - 2 * MARGIN, height: room.height - 2 * MARGIN };
  return { areas: [area, area], mix };
}
