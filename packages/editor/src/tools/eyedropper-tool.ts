import {
  bitmapKeysIn,
  ClipOp,
  drawToImage,
  FilterMode,
  invert,
  MipmapMode,
  PaintStyle,
  readPixels,
  widened,
  type Point,
  type Rect,
  type SkiaApi,
} from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Editing } from '../editing/editing.ts';
import { drawFrame } from '../screen/draw-frame.ts';
import { drawGuide } from '../screen/guides.ts';
import type { Screen } from '../screen/screen.ts';
import { liesOutsideFrame, placementOf, unfadedSteps } from '../screen/staging.ts';
import type { View } from '../screen/view.ts';
import type { ToolMode } from './tool-mode.ts';
import type { ToolSettings } from './tool-settings.ts';
import type { Tool } from './tool.ts';

/** Pixels on each side of the sampled one. */
const AROUND_PX = 5;
const SIDE_PX = 2 * AROUND_PX + 1;
// In points.
const LOUPE_RADIUS = 44;
const RING_WIDTH = 12;
/** The loupe stands clear of the finger. */
const LOUPE_OFFSET = 84;

interface EyedropperParts extends Pick<
  Editing,
  'graphics' | 'images' | 'canvasSize' | 'previews' | 'cursor' | 'notify'
> {
  readonly screen: Screen;
  readonly view: View;
  readonly toolMode: ToolMode;
  readonly settings: ToolSettings;
}

interface Loupe {
  readonly at: Point;
  readonly pixels: SkImage;
  readonly hex: string;
}

/** Above the pointer, or else beside it, since the hand hides what is below. It is always whole. */
function loupeCentre({ x, y }: Point, room: Rect): Point {
  const reach = LOUPE_RADIUS + RING_WIDTH;
  const [left, right] = [room.x + reach, room.x + room.width - reach];
  if (y - LOUPE_OFFSET >= reach) return { x: Math.max(left, Math.min(x, right)), y: y - LOUPE_OFFSET };
  return { x: x - LOUPE_OFFSET >= left ? x - LOUPE_OFFSET : x + LOUPE_OFFSET, y: reach };
}

/** The ring shows the colour under the pointer above, and the current one below. */
function drawLoupe(skia: SkiaApi, canvas: SkCanvas, { at, pixels, hex }: Loupe, currentHex: string): void {
  const cell = (2 * LOUPE_RADIUS) / SIDE_PX;
  const circle = skia.Path.Circle(0, 0, LOUPE_RADIUS);
  const ring = skia.Paint();
  canvas.save();
  canvas.translate(at.x, at.y);

  canvas.save();
  canvas.clipPath(circle, ClipOp.Intersect, true);
  canvas.scale(cell, cell);
  canvas.drawImageOptions(pixels, -SIDE_PX / 2, -SIDE_PX / 2, FilterMode.Nearest, MipmapMode.None, ring);
  canvas.restore();

  const radius = LOUPE_RADIUS + RING_WIDTH / 2 - 1;
  const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  ring.setStyle(PaintStyle.Stroke);
  ring.setStrokeWidth(RING_WIDTH);
  ring.setColor(skia.Color(currentHex));
  canvas.drawOval(oval, ring);
  ring.setColor(skia.Color(hex));
  canvas.drawArc(oval, 180, 180, false, ring);
  drawGuide(skia, (paint) => {
    canvas.drawCircle(0, 0, LOUPE_RADIUS + RING_WIDTH, paint);
    canvas.drawRect({ x: -cell / 2, y: -cell / 2, width: cell, height: cell }, paint);
  });
  canvas.restore();
  ring.dispose();
  circle.dispose();
}

/** Takes the colour that the frame shows on its paper. Nothing changes until the pointer lifts. */
export function eyedropperTool(parts: EyedropperParts): Tool {
  const { graphics, images, canvasSize, previews, cursor, screen, view, toolMode, settings, notify } = parts;
  let loupe: Loupe | undefined;
  const steps = () => unfadedSteps(previews.content, cursor.current.frame, canvasSize);

  screen.addOverlay(
    (canvas) => loupe && drawLoupe(graphics.skia, canvas, loupe, settings.state.getState().color.hex),
  );

  function look(point: Point | undefined): void {
    loupe?.pixels.dispose();
    loupe = undefined;
    screen.redraw();
    if (!point) return;
    const pixel = { x: Math.floor(point.x), y: Math.floor(point.y), width: 1, height: 1 };
    if (!view.showsStage && liesOutsideFrame(parts, pixel)) return;
    const area = widened(pixel, AROUND_PX);
    // In the current sequence's own pixels, so that its colours come out exactly however it is placed.
    const transform = invert(placementOf(parts));
    const pixels = drawToImage(graphics, area, (canvas) =>
      drawFrame(canvas, { ...parts, steps: steps(), transform, outerPaperHex: '#FFFFFF' }),
    );
    const color = readPixels(pixels, { x: AROUND_PX, y: AROUND_PX, width: 1, height: 1 }).data.subarray(0, 3);
    const hex = `#${Array.from(color, (part) => part.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
    loupe = { at: loupeCentre(view.toArea(point), view.room), pixels, hex };
  }

  return {
    begin(first) {
      look(first);
      return {
        move: (samples) => look(samples.at(-1)),
        end() {
          const hex = loupe?.hex;
          look(undefined);
          if (hex === undefined) return;
          if (images.statusOf(bitmapKeysIn(steps())) !== 'loaded')
            return notify('This frame has not loaded yet. Try again in a moment.');
          settings.setColor({ hex });
          toolMode.colorWasSampled();
        },
        cancel: () => look(undefined),
      };
    },
  };
}
