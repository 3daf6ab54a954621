import { distanceBetween, pixelBoundsOf, scaleOf, type Point } from '@pegbar/render';
import { drawGuide } from '../screen/guides.ts';
import type { Screen } from '../screen/screen.ts';
import type { View } from '../screen/view.ts';
import type { Editing } from '../editing/editing.ts';
import type { Tool } from '../tools/tool.ts';
import { withPath } from './selection.ts';

/** In the screen's points. Closer samples add nothing to an outline, and a smaller outline is a tap. */
const POINT_GAP = 2;
const TAP_SIZE = 6;
/** How far beyond the canvas a selection may reach, so that its mask stays a size that memory can hold. */
const MARGIN_PX = 1_024;

interface LassoParts extends Pick<Editing, 'graphics' | 'selection' | 'canvasSize'> {
  readonly screen: Screen;
  readonly view: View;
}

/** A drag selects what it goes around, and a tap deselects. */
export function lassoTool({ graphics, selection, canvasSize, screen, view }: LassoParts): Tool {
  let drawn: Point[] | undefined;

  selection.subscribe(screen.redraw);
  screen.addOverlay((canvas) => {
    const outline = drawn ?? selection.getState().outline;
    if (!outline) return;
    withPath(
      graphics.skia,
      outline.map((point) => view.toArea(point)),
      (path) => drawGuide(graphics.skia, (paint) => canvas.drawPath(path, paint), { dashed: true }),
    );
  });

  const nearCanvas = ({ x, y }: Point): Point => ({
    x: Math.max(-MARGIN_PX, Math.min(x, canvasSize.width + MARGIN_PX)),
    y: Math.max(-MARGIN_PX, Math.min(y, canvasSize.height + MARGIN_PX)),
  });

  return {
    begin(first) {
      const points = (drawn = [nearCanvas(first)]);
      const scale = scaleOf(view.transform);
      const stop = () => {
        drawn = undefined;
        screen.redraw();
      };
      return {
        move(samples) {
          for (const point of samples.map(nearCanvas)) {
            if (distanceBetween(point, points.at(-1)!) * scale >= POINT_GAP) points.push(point);
          }
          screen.redraw();
        },
        end() {
          const { width, height } = pixelBoundsOf(points);
          const isTap = points.length < 3 || Math.max(width, height) * scale < TAP_SIZE;
          selection.setState({ outline: isTap ? undefined : points });
          stop();
        },
        cancel: stop,
      };
    },
  };
}
