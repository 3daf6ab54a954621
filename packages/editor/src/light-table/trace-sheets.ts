import { LIMITS } from '@pegbar/model';
import { areAllZero, pixelWords, trim, type Bitmap } from '@pegbar/paint';
import {
  compose,
  drawToImage,
  FilterMode,
  MipmapMode,
  rectOfSize,
  transformedBounds,
  translation,
  type DrawStep,
} from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { inkOfSteps } from '../editing/flatten.ts';

type Parts = Pick<Editing, 'graphics' | 'images'>;

/** A drawing that is spread wider than the largest frame is traced smaller. */
const MOST_PIXELS = LIMITS.shotSidePx ** 2;

export const bytesOf = (sheets: readonly Bitmap[]) =>
  sheets.reduce((sum, { image }) => sum + image.width() * image.height() * 4, 0);

/**
 * Normal layers share a sheet. A layer with a blend mode gets its own, to be tinted by itself: blending is slow
 * without a GPU, and flat colour that multiplies a line must not cover it.
 */
function stepsBySheet(steps: readonly DrawStep[]): DrawStep[][] {
  const isNormal = (step: DrawStep) => step.type !== 'fade' && step.blend === 'normal';
  const blended = steps.filter((step) => !isNormal(step));
  return [
    steps.filter(isNormal),
    ...blended.map((step): DrawStep[] => [step.type === 'fade' ? step : { ...step, blend: 'normal' }]),
  ];
}

/** Quicker than `flatten`, which also works out what has changed. */
function sheetOf(parts: Parts, steps: readonly DrawStep[]): Bitmap | undefined {
  const ink = inkOfSteps(parts, steps);
  if (!ink.bounds) return undefined;
  const { width, height } = ink.bounds;
  const scale = Math.min(
    1,
    Math.sqrt(MOST_PIXELS / (width * height)),
    LIMITS.bitmapSidePx / Math.max(width, height),
  );
  const bounds = transformedBounds([scale, 0, 0, scale, 0, 0], ink.bounds);
  const surface = parts.graphics.makeSurface(bounds.width, bounds.height);
  try {
    const canvas = surface.getCanvas();
    canvas.translate(-bounds.x, -bounds.y);
    canvas.scale(scale, scale);
    ink.draw(canvas);
    const crop = trim(rectOfSize(bounds), (strip) => areAllZero(pixelWords(canvas, strip)));
    return (
      crop && {
        image: surface.makeImageSnapshot(crop),
        transform: compose(
          [1 / scale, 0, 0, 1 / scale, 0, 0],
          translation(bounds.x + crop.x, bounds.y + crop.y),
        ),
      }
    );
  } finally {
    surface.dispose();
  }
}

/** A drawing as a few bitmaps, cropped to their ink. Its images must be loaded. The caller disposes the sheets. */
export function traceSheets(parts: Parts, steps: readonly DrawStep[]): Bitmap[] {
  return stepsBySheet(steps).flatMap((sheetSteps) => sheetOf(parts, sheetSteps) ?? []);
}

/** The same sheet with fewer pixels. It takes the place of `sheet`, which is disposed. */
export function reducedSheet({ graphics }: Pick<Parts, 'graphics'>, sheet: Bitmap, scale: number): Bitmap {
  const reduce = (side: number) => Math.max(1, Math.floor(side * scale));
  const size = { width: reduce(sheet.image.width()), height: reduce(sheet.image.height()) };
  const [across, down] = [sheet.image.width() / size.width, sheet.image.height() / size.height];
  const image = drawToImage(graphics, rectOfSize(size), (canvas) => {
    canvas.scale(1 / across, 1 / down);
    canvas.drawImageOptions(sheet.image, 0, 0, FilterMode.Linear, MipmapMode.Nearest, null);
  });
  sheet.image.dispose();
  return { image, transform: compose(sheet.transform, [across, 0, 0, down, 0, 0]) };
}
