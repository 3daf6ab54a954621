import {
  childrenOf,
  maskFor,
  newLayer,
  NO_PICTURE,
  placeOf,
  withDependents,
  type DrawingNode,
  type Step,
} from '@pegbar/model';
import { applyInk, type Bitmap } from '@pegbar/paint';
import { bitmapKeysIn, isWholePixelShift } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { inkOfSteps } from '../editing/flatten.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import type { LayerOutcome } from './layer-edit.ts';
import type { MergePlan } from './merge-plan.ts';
import { deleteStep, type Layers } from './tree.ts';

/** A scaled or turned layer is drawn with a soft edge, which reaches past its rectangle and is kept too. */
function bake(editing: Editing, layers: Layers, { sources, baked }: MergePlan): Bitmap | undefined {
  const ink = inkOfSteps(editing, baked);
  if (!ink.bounds) return undefined;
  const spreadsPx = sources
    .flatMap((source) => withDependents(layers, source))
    .map(({ transform }) => (isWholePixelShift(transform) ? 0 : 2 + Math.hypot(...transform.slice(0, 4))));
  const by = Math.ceil(Math.max(...spreadsPx));
  const { x, y, width, height } = ink.bounds;
  const bounds = { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
  return applyInk(editing.graphics, undefined, { ...ink, bounds })?.bitmap;
}

export function mergeLayers(editing: Editing, drawing: DrawingNode, plan: MergePlan): LayerOutcome {
  if (editing.images.statusOf(bitmapKeysIn(plan.baked)) !== 'loaded')
    return 'These layers have not loaded yet, so they cannot be merged.';
  const { id: drawingId, layers } = drawing;
  const { blendMode } = plan;
  const [lowest, ...rest] = plan.sources;
  const bitmap = bake(editing, layers, plan);
  const { journal, pictureFor, repaint } = pixelEdit(editing);
  const deletes = rest.map((source) => deleteStep(drawing, source));

  if (lowest.kind === 'group') {
    const { name, parentGroupId, clipped } = lowest;
    const id = editing.newId();
    const picture = pictureFor({ id, ...NO_PICTURE }, bitmap);
    const layer = newLayer({ id, name, parentGroupId, clipped, blendMode, ...picture });
    const place = placeOf(childrenOf(layers, parentGroupId), lowest);
    const add: Step = { type: 'addLayer', drawingId, place, layer };
    return { steps: [...deletes, deleteStep(drawing, lowest), add], journal, select: [id] };
  }

  const mask = maskFor(layers, lowest);
  const steps: Step[] = [
    ...deletes,
    ...(mask ? [deleteStep(drawing, mask)] : []),
    { type: 'updateLayer', drawingId, layerId: lowest.id, set: { opacity: 1, visible: true, blendMode } },
    repaint(drawingId, lowest, bitmap),
  ];
  return { steps, journal, select: [lowest.id] };
}
