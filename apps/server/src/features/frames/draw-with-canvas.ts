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
  type Point,
  type Rect,
  type Size,
  type StepCanvas,
} from '@pegbar/render/compositor';
import { releaseCanvas, releasePixels } from './release.ts';
import { drawSmoothly } from './smooth-bitmap.ts';

type ColorType = 'unorm8' | 'float16';

export interface PlacedPicture extends Point {
  readonly picture: Image | Canvas;
}

export interface CanvasSource {
  /** A bitmap with no size is left out. */
  sizeOf(key: string): Size | undefined;
  decode(key: string): Promise<Image>;
  /** A part of the bitmap that has all its ink, and where that lies in it. */
  decodeInk?(key: string): Promise<PlacedPicture>;
  /** Where a frame's canvases are kept for the next call, which then draws over the one that this call gives. */
  readonly spares?: Partial<Record<ColorType, Canvas>>;
}

/** A canvas that lies at `rect` in the frame, and takes the frame's coordinates. */
interface Sheet {
  readonly rect: Rect;
  readonly canvas: Canvas;
  readonly context: SKRSContext2D;
}

const ONE_PIXEL: Size = { width: 1, height: 1 };

function newSheet(rect: Rect, colorType: ColorType): Sheet {
  const canvas = createCanvas(rect.width, rect.height);
  const context = canvas.getContext('2d', { colorType });
  context.translate(-rect.x, -rect.y);
  return { rect, canvas, context };
}

function frameSheet(size: Size, colorType: ColorType, spares: CanvasSource['spares'] = {}): Sheet {
  const [rect, spare] = [rectOfSize(size), spares[colorType]];
  if (spare?.width === size.width && spare.height === size.height) {
    const context = spare.getContext('2d');
    context.clearRect(0, 0, size.width, size.height);
    return { rect, canvas: spare, context };
  }
  if (spare) releaseCanvas(spare);
  const sheet = newSheet(rect, colorType);
  spares[colorType] = sheet.canvas;
  return sheet;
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
  releasePixels(data);
}

/** The compositor's adapter for native Skia. The canvas that it gives has no paper. */
export async function drawWithCanvas(
  steps: readonly DrawStep[],
  size: Size,
  source: CanvasSource,
): Promise<Canvas> {
  // In 8 bits native Skia rounds coarsely, and through groups that adds up to a picture unlike the app's.
  const isFlat = steps.every((step) => step.type === 'bitmap' && isWholePixelShift(step.transform));
  const result = frameSheet(size, 'unorm8', source.spares);
  const frame = isFlat ? result : frameSheet(size, 'float16', source.spares);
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
    releaseCanvas(sheet.canvas);
  }

  async function drawBitmap(bitmap: BitmapStep, mix: Mix) {
    const { key, transform } = bitmap;
    const bounds = boundsOf(bitmap);
    if (!bounds || !intersectionOf(top().rect, bounds)) return;
    if (isWholePixelShift(transform)) {
      const ink = (await source.decodeInk?.(key)) ?? { picture: await source.decode(key), x: 0, y: 0 };
      return mixInto(top(), ink.picture, transform[4] + ink.x, transform[5] + ink.y, mix);
    }
    const image = await source.decode(key);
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
  if (isFlat) return result.canvas;
  result.context.drawImage(frame.canvas, 0, 0);
  if (!source.spares) releaseCanvas(frame.canvas);
  return result.canvas;
}

export function addPaper(canvas: Canvas): void {
  const context = canvas.getContext('2d');
  context.save();
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.restore();
}
