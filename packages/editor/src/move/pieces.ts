import { IDENTITY, type Transform } from '@pegbar/model';
import {
  shapeBounds,
  shapeSamples,
  strokeAreaAround,
  transformShape,
  type Bitmap,
  type Ink,
  type Shape,
  type Stroke,
  type StrokeEngine,
  type StrokeStyle,
} from '@pegbar/paint';
import {
  compose,
  drawWithSkia,
  smoothedRect,
  transformedBounds,
  type Graphics,
  type Rect,
} from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import { stepsOfPicture } from '../editing/flatten.ts';

/** Artwork that can be laid down again somewhere else, from its original. */
export interface Piece {
  /** Where it first lay. */
  readonly bounds: Rect;
  /** Valid until the next call, or until the piece is disposed. */
  inkAt(moved?: Transform): Ink;
  dispose(): void;
}

export function rectOfImage(image: SkImage): Rect {
  return { x: 0, y: 0, width: image.width(), height: image.height() };
}

/** Takes over the bitmap's image. */
export function bitmapPiece({ skia }: Graphics, { image, transform: first }: Bitmap): Piece {
  return {
    bounds: transformedBounds(first, rectOfImage(image)),
    inkAt(moved = IDENTITY) {
      const transform = compose(moved, first);
      const reach = smoothedRect(rectOfImage(image), transform);
      const steps = stepsOfPicture({ bitmapKey: 'piece', transform });
      return {
        mode: 'paint',
        bounds: reach && transformedBounds(transform, reach),
        draw: (canvas, sampling) => drawWithSkia(skia, canvas, steps, { imageOf: () => image, sampling }),
      };
    },
    dispose: () => image.dispose(),
  };
}

/** A shape is drawn anew each time, so its line keeps its width and stays sharp. */
export function shapePiece(strokes: StrokeEngine, style: StrokeStyle, shape: Shape, pressure: number): Piece {
  const exact = { ...style, brush: { ...style.brush, smoothing: 0 } };
  let stroke: Stroke | undefined;
  return {
    bounds: shapeBounds(shape),
    inkAt(moved = IDENTITY) {
      const placed = transformShape(shape, moved);
      stroke?.dispose();
      stroke = strokes.begin(exact, strokeAreaAround(shapeBounds(placed)));
      stroke.add(shapeSamples(placed, pressure));
      stroke.end();
      return stroke;
    },
    dispose: () => stroke?.dispose(),
  };
}
