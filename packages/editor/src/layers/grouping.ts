import {
  childrenOf,
  maskFor,
  newLayer,
  placeAfter,
  type DrawingNode,
  type LayerNode,
  type Step,
} from '@pegbar/model';
import { unusedName } from '../editing/unused-name.ts';
import type { LayerEdit } from './layer-edit.ts';
import { moveSteps } from './reorder.ts';
import { lookTheSame } from './same-picture.ts';
import { baseOf, deleteStep, levelOf, outermostWithTargets, type Layers } from './tree.ts';

/** The group takes the place of the highest of them. */
export function groupLayers(drawing: DrawingNode, ids: readonly string[], id: string): LayerEdit {
  const { layers } = drawing;
  const members = outermostWithTargets(layers, ids);
  const highest = members.at(-1);
  if (!highest) return { steps: [] };
  const { parentGroupId } = highest;
  // Clipped layers that leave their base outside go on being clipped to it, as a group.
  const clipped = members.every((member) => member.clipped);
  const layer = newLayer({ id, kind: 'group', name: unusedName('Group', layers), parentGroupId, clipped });
  const place = placeAfter(childrenOf(layers, parentGroupId), highest.id);
  const add: Step = { type: 'addLayer', drawingId: drawing.id, place, layer };
  return { steps: [add, ...moveSteps(drawing, members, { parentGroupId: id, after: null })], select: [id] };
}

export function ungroup(drawing: DrawingNode, group: LayerNode): LayerEdit {
  const members = levelOf(drawing.layers, group.id);
  const moves = moveSteps(drawing, members, { parentGroupId: group.parentGroupId, after: group.id });
  const emptied = { ...drawing, layers: drawing.layers.filter((each) => each.parentGroupId !== group.id) };
  return { steps: [...moves, deleteStep(emptied, group)], select: members.map(({ id }) => id) };
}

/** Why the picture would change or something be lost, if it would. */
export function ungroupWarning(layers: Layers, group: LayerNode, hasBackdrop: boolean): string | undefined {
  const { id, name, parentGroupId } = group;
  const members = childrenOf(layers, id);
  if (maskFor(layers, group)) return `The mask of “${name}” will be deleted, and what it hides will show.`;
  const ungrouped = layers.flatMap((layer) => {
    if (layer === group) return members.map((member) => ({ ...member, parentGroupId }));
    return members.includes(layer) ? [] : layer;
  });
  if (lookTheSame(layers, ungrouped, hasBackdrop)) return undefined;

  if (!group.visible) return `“${name}” is hidden, and its layers will show again.`;
  if (group.opacity < 1) return `“${name}” is faded, and its layers will show at their own strength.`;
  if (baseOf(layers, group)) return `“${name}” is clipped, and its layers will not be clipped as it is.`;
  const clipped = levelOf(layers, parentGroupId).find((layer) => baseOf(layers, layer) === group);
  if (clipped) return `“${clipped.name}” is clipped to “${name}”, and will be clipped to just one layer.`;
  if (members[0]?.clipped) return `“${members[0].name}” will become clipped to the layer below the group.`;
  return group.passThrough
    ? 'The layers around it will be clipped differently.'
    : `“${name}” blends as one picture, and its layers will each blend on their own.`;
}
