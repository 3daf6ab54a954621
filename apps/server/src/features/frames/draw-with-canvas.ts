import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import {
  compose,
  drawSteps,
  intersectionOf,
  isWholePixelShift,
  smoothedRect,
  transformedBounds,
  translation,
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
import { mipmapLevel, type Bitmap } from './bitmap.ts';
import { releaseCanvas, releasePixels } from './release.ts';

type ColorType = 'unorm8' | 'float16';

export interface PlacedBitmap extends Point {
  readonly bitmap: Bitmap;
}

/** It owns what it decodes. A bitmap may be asked for several times in one picture. */
export interface CanvasSource {
  sizeOf(key: string): Size;
  decode(key: string): Promise<Bitmap>;
  /** A part of the bitmap that has all its ink. */
  inkOf(key: string): Rect;
  /** Decodes no more than it must to have that part, and says where it lies. */
  decodeInk(key: string): Promise<PlacedBitmap>;
  /** The bitmap may be freed from now on. */
  drawn(key: string): void;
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

function operationOf(operator: Operator) {
  if (operator === 'normal') return 'source-over';
  return operator === 'add' ? 'lighter' : operator;
}

function mixing({ context }: Sheet, mix: Mix, draw: (context: SKRSContext2D) => void): void {
  context.save();
  context.globalCompositeOperation = operationOf(mix.operator);
  context.globalAlpha = mix.opacity;
  draw(context);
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

/** In 8 bits native Skia rounds coarsely, and through groups that adds up to a picture unlike the app's. */
export function colorTypeFor(steps: readonly DrawStep[]): ColorType {
  return steps.every(({ type }) => type === 'bitmap') ? 'unorm8' : 'float16';
}

/** The whole pixels of the frame that a bitmap's ink can touch. */
export function inkBoundsOf({ key, transform }: BitmapStep, source: CanvasSource): Rect | undefined {
  const ink = source.inkOf(key);
  const placed = compose(transform, translation(ink.x, ink.y));
  const rect = smoothedRect(ink, placed);
  return rect && transformedBounds(placed, rect);
}

/**
 * The compositor's adapter for native Skia. It draws a frame, or a part of one, with no paper. The canvas that it
 * gives takes the frame's coordinates.
 */
export async function drawWithCanvas(
  steps: readonly DrawStep[],
  area: Size | Rect,
  source: CanvasSource,
): Promise<Canvas> {
  const rect = { x: 0, y: 0, ...area };
  const colorType = colorTypeFor(steps);
  const frame = newSheet(rect, colorType);
  const open: { sheet: Sheet; mix: Mix }[] = [];
  const top = () => open.at(-1)?.sheet ?? frame;
  const boundsOf = (bitmap: BitmapStep) => inkBoundsOf(bitmap, source);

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
    mixing(top(), mix, (context) => context.drawImage(sheet.canvas, sheet.rect.x, sheet.rect.y));
    releaseCanvas(sheet.canvas);
  }

  async function drawBitmap(step: BitmapStep, mix: Mix) {
    const { key, transform } = step;
    const bounds = boundsOf(step);
    if (!bounds || !intersectionOf(top().rect, bounds)) return;
    const level = mipmapLevel(source.sizeOf(key), transform);
    // Mipmaps are made of the whole bitmap, as the app's are.
    const { bitmap, x, y } =
      level === 0 ? await source.decodeInk(key) : { bitmap: await source.decode(key), x: 0, y: 0 };
    const placed = compose(transform, translation(x, y));
    const [larger, share] = [Math.floor(level), level % 1];
    if (isWholePixelShift(placed)) {
      mixing(top(), mix, (context) => bitmap.drawAt(context, placed[4], placed[5]));
    } else if (share === 0) {
      mixing(top(), mix, (context) => bitmap.drawMipmap(context, larger, placed));
    } else {
      beginGroup({ ...mix, bounds });
      for (const [i, opacity] of [1 - share, share].entries()) {
        mixing(top(), { operator: 'add', opacity }, (context) =>
          bitmap.drawMipmap(context, larger + i, placed),
        );
      }
      endGroup();
    }
    source.drawn(key);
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
  if (colorType === 'unorm8') return frame.canvas;
  const result = newSheet(rect, 'unorm8');
  result.context.drawImage(frame.canvas, rect.x, rect.y);
  releaseCanvas(frame.canvas);
  return result.canvas;
}

export function addPaper(canvas: Canvas): void {
  const context = canvas.getContext('2d');
  context.save();
  context.resetTransform();
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.restore();
}
