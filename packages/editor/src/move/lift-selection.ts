import { NO_PICTURE } from '@pegbar/model';
import { applyInk } from '@pegbar/paint';
import type { Editing } from '../editing/editing.ts';
import { inkOfSteps, stepsOfPicture } from '../editing/flatten.ts';
import { newBitmapKey } from '../editing/pixel-edit.ts';
import { layersToClear, type SelectedLayers } from '../selection/selected-layers.ts';
import { eraserOf, partInside, type Outline } from '../selection/selection.ts';
import { Floating, type FloatingPart } from './floating.ts';
import { bitmapPiece } from './pieces.ts';

/** Parts each layer into what lies inside the outline and the rest, in memory only. Undefined if nothing lies inside. */
export function liftSelection(
  editing: Editing,
  layers: SelectedLayers,
  outline: Outline,
): Floating | undefined {
  const { graphics, images } = editing;
  const held = images.claim('edit');
  const keys = layers.painted.map(({ bitmapKey }) => bitmapKey);
  try {
    const parts = layersToClear(layers).flatMap((layer): FloatingPart | [] => {
      held.want(keys);
      const whole = inkOfSteps(editing, stepsOfPicture(layer));
      const lifted = applyInk(graphics, undefined, partInside(graphics, outline, whole))?.bitmap;
      if (!lifted) return [];
      const rest = applyInk(graphics, images.bitmapOf(layer), eraserOf(graphics, outline))?.bitmap;
      const piece = bitmapPiece(graphics, lifted);
      if (!rest) return { layerId: layer.id, piece, under: NO_PICTURE };
      const bitmapKey = newBitmapKey(editing, layer);
      images.add(bitmapKey, rest.image);
      keys.push(bitmapKey);
      return { layerId: layer.id, piece, under: { bitmapKey, transform: rest.transform } };
    });
    return parts.length > 0
      ? new Floating(editing, layers.drawing.id, parts, { carried: outline })
      : undefined;
  } finally {
    held.release();
  }
}
