import { descendantsOf, type DrawingNode } from '@pegbar/model';
import { recolor, rgbaOfHex, solidColorOf } from '@pegbar/paint';
import { imageFromPixels, invert, readPixels, transformPoint, type Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { rectOfImage } from '../move/pieces.ts';
import { layerNamed } from './named-layers.ts';
import type { Repainting } from './repaint-each.ts';

/** Fainter paint than this says too little about its own colour. */
const LEAST_ALPHA = 64;

/** The topmost visible layer with paint at a point, and that paint's colour. */
function paintAt({ images }: Editing, { layers }: DrawingNode, point: Point) {
  for (const layer of descendantsOf(layers, null).reverse()) {
    const image = layer.visible && layer.maskOf === null ? images.bitmapOf(layer)?.image : undefined;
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

/** Replaces the colour that was tapped, in the layer of that name in each drawing. Or says why it cannot. */
export function planRecolor(editing: Editing, tapped: DrawingNode, point: Point, hex: string) {
  const { graphics, images } = editing;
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
        const { image, transform } = images.bitmapOf(layer)!;
        const pixels = readPixels(image, rectOfImage(image));
        return (
          recolor(pixels, old.color, rgbaOfHex(hex)) && {
            image: imageFromPixels(graphics.skia, pixels),
            transform,
          }
        );
      },
    };
  };
}
