import { childrenOf, placeAfter, type DrawingNode, type LayerNode, type Step } from '@pegbar/model';
import type { LayerEdit } from './layer-edit.ts';
import { layerBelow, levelOf, outermostWithTargets, type Layers } from './tree.ts';

/** In a group or at the top level, directly above a layer and its mask, or at the bottom if `after` is null. */
export interface LayerSlot {
  readonly parentGroupId: string | null;
  readonly after: string | null;
}

/** Puts layers in a slot, one above the other. */
export function moveSteps({ id: drawingId, layers }: DrawingNode, moved: Layers, slot: LayerSlot): Step[] {
  const { parentGroupId, after } = slot;
  const staying = childrenOf(layers, parentGroupId).filter((each) => !moved.includes(each));
  return moved.map(({ id: layerId }, i) => {
    const place = i === 0 ? placeAfter(staying, after) : { after: moved[i - 1]!.id };
    return { type: 'moveLayer', drawingId, layerId, parentGroupId, place };
  });
}

function slotUnder(layers: Layers, layer: LayerNode): LayerSlot {
  return { parentGroupId: layer.parentGroupId, after: layerBelow(layers, layer)?.id ?? null };
}

function slotOver({ id, parentGroupId }: LayerNode): LayerSlot {
  return { parentGroupId, after: id };
}

export function moveLayers(drawing: DrawingNode, ids: readonly string[], slot: LayerSlot): LayerEdit {
  const moved = outermostWithTargets(drawing.layers, ids);
  const isThereAlready = moved.every((layer, i) => {
    const { parentGroupId, after } = slotUnder(drawing.layers, layer);
    return parentGroupId === slot.parentGroupId && after === (moved[i - 1]?.id ?? slot.after);
  });
  return { steps: isThereAlready ? [] : moveSteps(drawing, moved, slot) };
}

/** One step up or down the list: past a layer, into a group, or out of one. None at the end of the list. */
export function nextSlot(
  layers: Layers,
  ids: readonly string[],
  direction: 'up' | 'down',
): LayerSlot | undefined {
  const isUp = direction === 'up';
  const leader = outermostWithTargets(layers, ids).at(isUp ? -1 : 0);
  if (!leader) return undefined;
  const level = levelOf(layers, leader.parentGroupId);
  const neighbour = level[level.indexOf(leader) + (isUp ? 1 : -1)];
  if (neighbour?.kind === 'group') {
    const top = levelOf(layers, neighbour.id).at(-1);
    return { parentGroupId: neighbour.id, after: isUp ? null : (top?.id ?? null) };
  }
  const passed = neighbour ?? layers.find(({ id }) => id === leader.parentGroupId);
  return passed && (isUp ? slotOver(passed) : slotUnder(layers, passed));
}
