import {
  ancestorsOf,
  descendantsOf,
  exposureAt,
  findDrawing,
  findLayer,
  placementAt,
  shotLength,
  type SequenceNode,
  type LayerNode,
} from '@pegbar/model';
import type { FillPictures } from '@pegbar/paint';
import {
  bitmapKeysIn,
  drawWithSkia,
  layerSteps,
  placedSteps,
  readPixels,
  rectOfSize,
  stepsFingerprint,
  type DrawStep,
  type Pixels,
  type Rect,
} from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { stepsOfSelected } from '../editing/flatten.ts';
import type { PaintTarget } from '../editing/paint-target.ts';
import { between } from '../screen/staging.ts';
import type { FillSource } from './fill-settings.ts';

/** How to draw each of the pictures that a fill reads. Paper and onion skins are in none of them. */
export type FillScene = Record<'source' | 'layer' | 'beneath', readonly DrawStep[]>;

/** The scene as the shot is now, or the reason why there is none. */
export function fillScene(
  { previews: { content }, canvasSize }: Pick<Editing, 'previews' | 'canvasSize'>,
  target: PaintTarget,
  source: FillSource,
): FillScene | string {
  const found = findDrawing(content, target.drawingId);
  const current = found && findLayer(found.drawing, target.layer.id);
  if (!current) return `“${target.layer.name}” has been deleted, so nothing was filled.`;
  const { layers } = found.drawing;
  const { bitmapKey: key, transform } = current;
  const layer: DrawStep[] = key ? [{ type: 'bitmap', key, transform, blend: 'normal', opacity: 1 }] : [];
  const reading = (steps: DrawStep[]) => ({ source: steps, layer, beneath: [] });

  switch (source.kind) {
    case 'drawing':
      return { source: layerSteps(layers), layer, beneath: stepsBelow(current, layers) };
    case 'currentLayer':
      return reading(layer);
    case 'layer': {
      const named = descendantsOf(layers, null).filter(({ name }) => name === source.name);
      if (named.length === 0) return `Fill reads the layer “${source.name}”, and this drawing has none.`;
      // A line that is faded or hidden, to see the colour better, still holds it.
      const shown = layers.map((each) =>
        named.includes(each) ? { ...each, visible: true, opacity: 1 } : each,
      );
      const references = shown.filter(({ name }) => name === source.name);
      return reading(stepsOfSelected(shown, references));
    }
    case 'sequence': {
      const sequence = content.sequences.find(({ name }) => name === source.name);
      if (!sequence) return `Fill reads the sequence “${source.name}”, and this shot has none.`;
      const exposed = exposureAt(sequence, target.at.frame, shotLength(content))?.drawing;
      if (!exposed) return `Fill reads the sequence “${source.name}”, which has no drawing at this frame.`;
      const placed = (each: SequenceNode) =>
        placementAt(content, each, target.at.frame, canvasSize).transform;
      const seenFromHere = { transform: between(placed(sequence), placed(found.sequence)), opacity: 1 };
      return reading(placedSteps(layerSteps(exposed.layers), seenFromHere));
    }
  }
}

function stepsBelow(layer: LayerNode, layers: readonly LayerNode[]): DrawStep[] {
  const bottomFirst = descendantsOf(layers, null);
  const below = bottomFirst.slice(0, bottomFirst.indexOf(layer));
  return layerSteps([...new Set([...below, ...ancestorsOf(layers, layer)])]);
}

export function keysOfScene({ source, layer, beneath }: FillScene): string[] {
  return bitmapKeysIn([...source, ...layer, ...beneath]);
}

/** The scene's images must be loaded. */
export function picturesOf(
  { graphics, images }: Pick<Editing, 'graphics' | 'images'>,
  scene: FillScene,
  area: Rect,
): FillPictures {
  const pixelsOf = (steps: readonly DrawStep[]): Pixels => {
    const { width, height } = area;
    if (steps.length === 0) return { width, height, data: new Uint8Array(4 * width * height) };
    const surface = graphics.makeSurface(width, height);
    try {
      surface.getCanvas().translate(-area.x, -area.y);
      drawWithSkia(graphics.skia, surface.getCanvas(), steps, { imageOf: (key) => images.rasterOf(key) });
      return readPixels(surface.getCanvas(), rectOfSize(area));
    } finally {
      surface.dispose();
    }
  };
  const layer = pixelsOf(scene.layer);
  return {
    origin: area,
    layer,
    source: stepsFingerprint(scene.source) === stepsFingerprint(scene.layer) ? layer : pixelsOf(scene.source),
    beneath: scene.beneath.length > 0 ? pixelsOf(scene.beneath) : undefined,
  };
}
