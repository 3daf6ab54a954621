import { childrenOf, placeAfter, type DrawingNode, type LayerNode } from '@pegbar/model';

/** Above a layer, and above its mask and what is clipped to it, which a layer in between would take over. */
export function placeAbove({ layers }: DrawingNode, layer: LayerNode | undefined) {
  const parentGroupId = layer?.parentGroupId ?? null;
  const siblings = childrenOf(layers, parentGroupId);
  let below = layer;
  for (const above of siblings.slice(siblings.indexOf(layer!) + 1)) {
    if (above.maskOf === null && !above.clipped) break;
    below = above;
  }
  return { parentGroupId, place: placeAfter(siblings, below?.id ?? null) };
}
