import {
  childrenOf,
  copyOfLayers,
  nameWithSuffix,
  newLayer,
  placeAfter,
  withDependents,
  type DrawingNode,
  type LayerNode,
  type Step,
} from '@pegbar/model';
import { unusedName } from '../editing/unused-name.ts';
import type { LayerEdit } from './layer-edit.ts';
import { deleteStep, levelOf, outermost } from './tree.ts';

/** Above the current layer, or on top inside the current group. */
export function addLayer(drawing: DrawingNode, current: LayerNode | undefined, id: string): LayerEdit {
  const { layers } = drawing;
  const parentGroupId = current?.kind === 'group' ? current.id : (current?.parentGroupId ?? null);
  const level = levelOf(layers, parentGroupId);
  const below = level.find((each) => each.id === (current?.maskOf ?? current?.id)) ?? level.at(-1);
  const above = below && level[level.indexOf(below) + 1];
  // Unclipped, it would become the empty base of the clipped layers above it, and they would vanish.
  const clipped = above?.clipped ?? false;
  const layer = newLayer({ id, name: unusedName('Layer', layers), parentGroupId, clipped });
  const place = placeAfter(childrenOf(layers, parentGroupId), below?.id ?? null);
  return { steps: [{ type: 'addLayer', drawingId: drawing.id, place, layer }], select: [id] };
}

/** Each copy lies above its original, with copies of its contents and its mask. A lone mask gives plain pixels. */
export function duplicateLayers(
  drawing: DrawingNode,
  ids: readonly string[],
  newId: () => string,
): LayerEdit {
  const { id: drawingId, layers } = drawing;
  const steps: Step[] = [];
  const select: string[] = [];
  for (const original of outermost(layers, ids)) {
    const named = { ...original, name: nameWithSuffix(original.name, 'copy'), maskOf: null };
    const copies = copyOfLayers([named, ...withDependents(layers, original).slice(1)], newId);
    const lastInGroup = new Map([[original.parentGroupId, original.id]]);
    for (const layer of copies) {
      const place = { after: lastInGroup.get(layer.parentGroupId) ?? null, order: layer.order };
      steps.push({ type: 'addLayer', drawingId, place, layer });
      lastInGroup.set(layer.parentGroupId, layer.id);
    }
    select.push(copies[0]!.id);
  }
  return { steps, select };
}

/** If the current layer goes too, its nearest neighbour takes over. */
export function deleteLayers(drawing: DrawingNode, ids: readonly string[], currentId?: string): LayerEdit {
  const { layers } = drawing;
  const doomed = outermost(layers, ids);
  const gone = new Set(doomed.flatMap((layer) => withDependents(layers, layer)));
  const [lowest] = doomed;
  if (!lowest) return { steps: [] };
  const siblings = childrenOf(layers, lowest.parentGroupId);
  const index = siblings.indexOf(lowest);
  const candidates = [
    ...layers.filter(({ id }) => id === currentId),
    ...[...siblings.slice(0, index).reverse(), ...siblings.slice(index)].filter(({ maskOf }) => !maskOf),
    ...layers.filter(({ id }) => id === lowest.parentGroupId),
  ];
  const heir = candidates.find((layer) => !gone.has(layer));
  return { steps: doomed.map((layer) => deleteStep(drawing, layer)), select: heir ? [heir.id] : [] };
}
