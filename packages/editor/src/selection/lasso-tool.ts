import { IDENTITY, LIMITS } from '@pegbar/model';
import { distanceBetween, scaleOf, transformPoint, unionOf, type Point, type Rect } from '@pegbar/render';
import { dequal } from 'dequal/lite';
import { drawGuide } from '../screen/guides.ts';
import type { Screen } from '../screen/screen.ts';
import { between, placementOf } from '../screen/staging.ts';
import type { View } from '../screen/view.ts';
import type { Editing } from '../editing/editing.ts';
import type { Tool } from '../tools/tool.ts';
import { withPath } from './selection.ts';

/** In the screen's points. Closer samples add nothing to an outline, and a smaller outline is a tap. */
const POINT_GAP = 2;
const TAP_SIZE = 6;
/** A selection is no larger than a layer can be, so that its mask stays a size that memory can hold. */
const REACH_PX = LIMITS.bitmapSidePx;

interface LassoParts extends Pick<Editing, 'graphics' | 'selection' | 'canvasSize' | 'previews' | 'cursor'> {
  readonly screen: Screen;
  readonly view: View;
}

/** A drag selects what it goes around, and a tap deselects. */
export function lassoTool(parts: LassoParts): Tool {
  const { graphics, selection, cursor, screen, view } = parts;
  let drawn: Point[] | undefined;

  selection.subscribe(screen.redraw);
  screen.addOverlay((canvas) => {
    const outline = drawn ?? selection.getState().outline;
    if (!outline) return;
    const { transform } = view;
    withPath(
      graphics.skia,
      outline.map((point) => transformPoint(transform, point)),
      (path) => drawGuide(graphics.skia, (paint) => canvas.drawPath(path, paint), { dashed: true }),
    );
  });

  // What is selected stays where it is seen, though each sequence has its own pixels.
  cursor.state.subscribe(({ sequence }, before) => {
    const { outline } = selection.getState();
    if (!outline || !before.sequence || sequence?.id === before.sequence.id) return;
    const moved = between(placementOf(parts, before.sequence), placementOf(parts));
    if (!dequal(moved, IDENTITY))
      selection.setState({ outline: outline.map((point) => transformPoint(moved, point)) });
  });

  return {
    begin(first) {
      const points = (drawn = [{ x: first.x, y: first.y }]);
      let covered: Rect = { x: first.x, y: first.y, width: 0, height: 0 };
      const withinReach = ({ x, y }: Point): Point => ({
        x: Math.max(covered.x + covered.width - REACH_PX, Math.min(x, covered.x + REACH_PX)),
        y: Math.max(covered.y + covered.height - REACH_PX, Math.min(y, covered.y + REACH_PX)),
      });
      const scale = scaleOf(view.transform);
      const stop = () => {
        drawn = undefined;
        screen.redraw();
      };
      return {
        move(samples) {
          for (const sample of samples) {
            const point = withinReach(sample);
            if (distanceBetween(point, points.at(-1)!) * scale < POINT_GAP) continue;
            points.push(point);
            covered = unionOf(covered, { ...point, width: 0, height: 0 });
          }
          screen.redraw();
        },
        end() {
          const { width, height } = covered;
          const isTap = points.length < 3 || Math.max(width, height) * scale < TAP_SIZE;
          selection.setState({ outline: isTap ? undefined : points });
          stop();
        },
        cancel: stop,
      };
    },
  };
}
