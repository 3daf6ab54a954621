import type { LayerNode } from './content.ts';
import { LIMITS } from './limits.ts';
import { hasDistinctOrders } from './order.ts';

type Layers = readonly LayerNode[];

/** The layers directly in a group, or at the top level for null. Bottom first. */
export function childrenOf(layers: Layers, groupId: string | null): LayerNode[] {
  return layers.filter(({ parentGroupId }) => parentGroupId === groupId);
}

/** Everything inside a group, or the whole drawing for null: bottom first, each group before its layers. */
export function descendantsOf(layers: Layers, groupId: string | null): LayerNode[] {
  return childrenOf(layers, groupId).flatMap((child) =>
    child.kind === 'group' ? [child, ...descendantsOf(layers, child.id)] : [child],
  );
}

/** The groups around a layer, innermost first. */
export function ancestorsOf(layers: Layers, layer: LayerNode): LayerNode[] {
  const parent = layers.find(({ id }) => id === layer.parentGroupId);
  return parent ? [parent, ...ancestorsOf(layers, parent)] : [];
}

export function maskFor(layers: Layers, target: LayerNode): LayerNode | undefined {
  return layers.find(({ maskOf }) => maskOf === target.id);
}

/** A layer with all that moves or is deleted along with it: its contents and its mask. */
export function withDependents(layers: Layers, layer: LayerNode): LayerNode[] {
  const mask = maskFor(layers, layer);
  return [layer, ...descendantsOf(layers, layer.id), ...(mask ? [mask] : [])];
}

function flawOf(layer: LayerNode, below: LayerNode | undefined, depth: number): string | undefined {
  if (layer.kind === 'group') {
    if (depth >= LIMITS.groupNesting) return `Groups nest at most ${LIMITS.groupNesting} deep.`;
    if (layer.bitmapKey !== null) return 'A group has no pixels of its own.';
    if (layer.maskOf !== null) return 'A group cannot be a mask.';
  }
  if (layer.maskOf === null) return undefined;
  if (layer.maskOf !== below?.id) return 'A mask must lie directly above the layer that it masks.';
  return below.maskOf === null ? undefined : 'A mask cannot be masked.';
}

/** Says what is wrong with a drawing's sorted layers, if anything. Their ids must already be distinct. */
export function layerTreeFlaw(layers: Layers): string | undefined {
  let reached = 0;
  const levels: { groupId: string | null; depth: number }[] = [{ groupId: null, depth: 0 }];
  for (const { groupId, depth } of levels) {
    const children = childrenOf(layers, groupId);
    if (!hasDistinctOrders(children)) return 'Two layers have the same order key.';
    for (const [i, layer] of children.entries()) {
      const flaw = flawOf(layer, children[i - 1], depth);
      if (flaw) return flaw;
      if (layer.kind === 'group') levels.push({ groupId: layer.id, depth: depth + 1 });
    }
    reached += children.length;
  }
  return reached === layers.length
    ? undefined
    : 'A layer must lie in a group of its drawing, outside itself.';
}
