import {
  childrenOf,
  maskFor,
  newLayer,
  NO_PICTURE,
  placeOf,
  type DrawingNode,
  type Step,
} from '@pegbar/model';
import { bitmapKeysIn } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { flatten } from '../editing/flatten.ts';
import { pixelEdit } from '../editing/pixel-edit.ts';
import type { LayerOutcome } from './layer-edit.ts';
import type { MergePlan } from './merge-plan.ts';
import { deleteStep } from './tree.ts';

export function mergeLayers(editing: Editing, drawing: DrawingNode, plan: MergePlan): LayerOutcome {
  if (editing.images.statusOf(bitmapKeysIn(plan.baked)) !== 'loaded')
    return 'These layers have not loaded yet, so they cannot be merged.';
  const { id: drawingId, layers } = drawing;
  const { blendMode } = plan;
  const [lowest, ...rest] = plan.sources;
  const bitmap = flatten(editing, plan.baked);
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
