import { createCanvas, type Canvas, type Image, type SKRSContext2D } from '@napi-rs/canvas';
import {
  drawSteps,
  intersectionOf,
  isWholePixelShift,
  rectOfSize,
  smoothedRect,
  transformedBounds,
  type BitmapStep,
  type DrawStep,
  type Group,
  type Mix,
  type Operator,
  type Rect,
  type Size,
  type StepCanvas,
} from '@pegbar/render';
import { drawSmoothly } from './smooth-bitmap.ts';

export interface CanvasSource {
  /** A bitmap with no size is left out. */
  sizeOf(key: string): Size | undefined;
  decode(key: string): Promise<Image>;
}

/** A canvas that lies at `rect` in the frame, and takes the frame's coordinates. */
interface Sheet {
  readonly rect: Rect;
  readonly canvas: Canvas;
  readonly context: SKRSContext2D;
}

const ONE_PIXEL: Size = { width: 1, height: 1 };

function newSheet(rect: Rect, colorType: 'unorm8' | 'float16'): Sheet {
  const canvas = createCanvas(rect.width, rect.height);
  const context = canvas.getContext('2d', { colorType });
  context.translate(-rect.x, -rect.y);
  return { rect, canvas, context };
}

function operationOf(operator: Operator) {
  if (operator === 'normal') return 'source-over';
  return operator === 'add' ? 'lighter' : operator;
}

function mixInto({ context }: Sheet, picture: Image | Canvas, x: number, y: number, mix: Mix): void {
  context.save();
  context.globalCompositeOperation = operationOf(mix.operator);
  context.globalAlpha = mix.opacity;
  context.drawImage(picture, x, y);
  context.restore();
}

function copySolid(from: Sheet, to: Sheet): void {
  const { x, y, width, height } = to.rect;
  const pixels = from.context.getImageData(x - from.rect.x, y - from.rect.y, width, height);
  const { data } = pixels;
  for (let i = 3; i < data.length; i += 4) data[i] = 255;
  to.context.putImageData(pixels, 0, 0);
}

/** The compositor's adapter for native Skia. The canvas that it gives has no paper. */
export async function drawWithCanvas(
  steps: readonly DrawStep[],
  size: Size,
  source: CanvasSource,
): Promise<Canvas> {
  // In 8 bits native Skia rounds coarsely, and through groups that adds up to a picture unlike the app's.
  const isFlat = steps.every((step) => step.type === 'bitmap' && isWholePixelShift(step.transform));
  const frame = newSheet(rectOfSize(size), isFlat ? 'unorm8' : 'float16');
  const open: { sheet: Sheet; mix: Mix }[] = [];
  const top = () => open.at(-1)?.sheet ?? frame;

  function boundsOf({ key, transform }: BitmapStep) {
    const bitmap = source.sizeOf(key);
    const rect = bitmap && smoothedRect(bitmap, transform);
    return rect && transformedBounds(transform, rect);
  }

  function beginGroup(group: Group) {
    const below = top();
    const shown = intersectionOf(below.rect, group.bounds);
    // A canvas cannot be empty, so a group that cannot show gets a pixel beside the sheet below.
    const sheet = newSheet(shown ?? { ...ONE_PIXEL, x: below.rect.x - 1, y: below.rect.y - 1 }, 'float16');
    if (group.onSolidBackdrop) copySolid(below, sheet);
    open.push({ sheet, mix: group });
  }

  function endGroup() {
    const { sheet, mix } = open.pop()!;
    mixInto(top(), sheet.canvas, sheet.rect.x, sheet.rect.y, mix);
  }

  async function drawBitmap(bitmap: BitmapStep, mix: Mix) {
    const { key, transform } = bitmap;
    const bounds = boundsOf(bitmap);
    if (!bounds || !intersectionOf(top().rect, bounds)) return;
    const image = await source.decode(key);
    if (isWholePixelShift(transform)) return mixInto(top(), image, transform[4], transform[5], mix);
    beginGroup({ ...mix, bounds });
    drawSmoothly(top().context, image, transform);
    endGroup();
  }

  // The compositor cannot wait, so its calls are noted and then made in turn. Each bitmap is thus decoded
  // just before it is drawn and can be freed just after, however many layers the frame has.
  const calls: (() => void | Promise<void>)[] = [];
  const canvas: StepCanvas = {
    boundsOf,
    drawBitmap: (bitmap, mix) => calls.push(() => drawBitmap(bitmap, mix)),
    beginGroup: (group) => calls.push(() => beginGroup(group)),
    endGroup: () => calls.push(endGroup),
  };
  drawSteps(canvas, steps);
  for (const call of calls) await call();
  if (isFlat) return frame.canvas;
  const result = newSheet(frame.rect, 'unorm8');
  result.context.drawImage(frame.canvas, 0, 0);
  return result.canvas;
}
