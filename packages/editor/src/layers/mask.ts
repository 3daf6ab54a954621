import { maskFor, type DrawingNode, type LayerNode, type Step } from '@pegbar/model';
import { rectOfSize, unionOf, type DrawStep } from '@pegbar/render';
import { applyInk } from '@pegbar/paint';
import type { Editing } from '../editing/editing.ts';
import { boundsOfSteps, stepsOfSelected } from '../editing/flatten.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import type { LayerOutcome } from './layer-edit.ts';
import { layerBelow, type Layers } from './tree.ts';

/** Only a mask's alpha counts. Grey lets its thumbnail show what has been erased. */
const FILL = Float32Array.of(0.6, 0.6, 0.6, 1);

/** What an empty layer must be filled over, to hide nothing when it becomes a mask. */
export function stepsToReveal(layers: Layers, layer: LayerNode): DrawStep[] {
  const target = layer.bitmapKey === null ? layerBelow(layers, layer) : undefined;
  return target ? stepsOfSelected(layers, [target]) : [];
}

export function makeMask(editing: Editing, drawing: DrawingNode, layer: LayerNode): LayerOutcome {
  const { id: drawingId, layers } = drawing;
  if (layer.maskOf !== null) return undefined;
  if (layer.kind === 'group') return 'A group cannot be a mask. Merge it into one layer first.';
  const target = layerBelow(layers, layer);
  if (!target) return `A mask limits the layer below it, and “${layer.name}” has none.`;
  if (maskFor(layers, layer)) return `“${layer.name}” has a mask of its own, so it cannot be one.`;
  if (maskFor(layers, target)) return `“${target.name}” already has a mask.`;

  const link: Step = { type: 'updateLayer', drawingId, layerId: layer.id, set: { maskOf: target.id } };
  if (layer.bitmapKey !== null) return { steps: [link] };
  const bounds = unionOf(
    boundsOfSteps(editing, stepsToReveal(layers, layer)),
    rectOfSize(editing.canvasSize),
  );
  const filled = applyInk(editing.graphics, undefined, {
    mode: 'paint',
    bounds,
    draw: (canvas) => canvas.clear(FILL),
  });
  const { journal, repaint } = pixelEdit(editing);
  return { steps: [link, repaint(drawingId, layer, filled?.bitmap)], journal };
}
