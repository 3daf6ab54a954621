import { ancestorsOf, descendantsOf, type DrawingNode } from '@pegbar/model';
import { applyInk, recolor, rgbaOfHex, solidColorOf, type Bitmap } from '@pegbar/paint';
import { imageFromPixels, invert, readPixels, transformPoint, type Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { bitmapPiece, rectOfImage } from '../move/pieces.ts';
import { eraserOf, partInside, type Outline } from '../selection/selection.ts';
import { layerNamed } from './named-layers.ts';
import type { Repainting } from './repaint-each.ts';

/** Fainter paint than this says too little about its own colour. */
const LEAST_ALPHA = 64;

/** The topmost visible layer with paint at a point, and that paint's colour. */
function paintAt({ images }: Editing, { layers }: DrawingNode, point: Point) {
  for (const layer of descendantsOf(layers, null).reverse()) {
    const isShown = [layer, ...ancestorsOf(layers, layer)].every(({ visible }) => visible);
    const image = isShown && layer.maskOf === null ? images.bitmapOf(layer)?.image : undefined;
    if (!image) continue;
    const { x, y } = transformPoint(invert(layer.transform), point);
    if (!(x >= 0 && y >= 0 && x < image.width() && y < image.height())) continue;
    const [r = 0, g = 0, b = 0, alpha = 0] = readPixels(image, {
      x: Math.floor(x),
      y: Math.floor(y),
      width: 1,
      height: 1,
    }).data;
    if (alpha >= LEAST_ALPHA)
      return { name: layer.name, color: solidColorOf(r | (g << 8) | (b << 16) | (alpha << 24)) };
  }
  return undefined;
}

/** `before`, with `after` in its place inside an outline. Takes over the image of `after`. */
function changedInside(
  { graphics }: Editing,
  outline: Outline,
  before: Bitmap,
  after: Bitmap,
): Bitmap | undefined {
  const whole = bitmapPiece(graphics, after);
  const inside = applyInk(graphics, undefined, partInside(graphics, outline, whole.inkAt()))?.bitmap;
  whole.dispose();
  if (!inside) return undefined;
  const part = bitmapPiece(graphics, inside);
  const changed = applyInk(graphics, before, {
    mode: 'paint',
    bounds: part.bounds,
    draw(canvas) {
      eraserOf(graphics, outline).draw(canvas);
      part.inkAt().draw(canvas);
    },
  });
  part.dispose();
  return changed?.bitmap;
}

/** Replaces the colour that was tapped, in the layer of that name in each drawing. Or says why it cannot. */
export function planRecolor(editing: Editing, tapped: DrawingNode, point: Point, hex: string) {
  const { graphics, images } = editing;
  const { outline } = editing.selection.getState();
  const old = paintAt(editing, tapped, point);
  if (!old) return 'There is no paint there. Tap the colour that you want to replace.';
  if (old.color === rgbaOfHex(hex)) return 'That is the current colour already. Choose the new colour first.';
  return (drawing: DrawingNode): Repainting | undefined => {
    const layer = layerNamed(drawing, old.name);
    if (!layer?.bitmapKey) return undefined;
    return {
      layer,
      needs: [layer.bitmapKey],
      paint() {
        const before = images.bitmapOf(layer)!;
        const pixels = readPixels(before.image, rectOfImage(before.image));
        if (!recolor(pixels, old.color, rgbaOfHex(hex))) return undefined;
        const after = { ...before, image: imageFromPixels(graphics.skia, pixels) };
        return outline ? changedInside(editing, outline, before, after) : after;
      },
    };
  };
}
