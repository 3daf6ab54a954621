import {
  ancestorsOf,
  childrenOf,
  descendantsOf,
  picturesSeenIn,
  withDependents,
  type DrawingNode,
  type LayerNode,
  type Step,
} from '@pegbar/model';

export type Layers = readonly LayerNode[];

/** The layers that lie beside one in its group, bottom first. Masks do not count: they go with their layers. */
export function levelOf(layers: Layers, groupId: string | null): LayerNode[] {
  return childrenOf(layers, groupId).filter(({ maskOf }) => maskOf === null);
}

export function layerBelow(layers: Layers, layer: LayerNode): LayerNode | undefined {
  const level = levelOf(layers, layer.parentGroupId);
  return level[level.indexOf(layer) - 1];
}

/** The layer or group that a clipped layer is clipped to. */
export function baseOf(layers: Layers, layer: LayerNode): LayerNode | undefined {
  const below = layer.clipped ? layerBelow(layers, layer) : undefined;
  return below?.clipped ? baseOf(layers, below) : below;
}

/** The named layers, bottom first, without those that go along with another of them anyway. */
export function outermost(layers: Layers, ids: readonly string[]): LayerNode[] {
  const isNamed = (id: string | null) => id !== null && ids.includes(id);
  return descendantsOf(layers, null).filter(
    (layer) =>
      isNamed(layer.id) &&
      !isNamed(layer.maskOf) &&
      !ancestorsOf(layers, layer).some(({ id }) => isNamed(id)),
  );
}

/** As `outermost`, where a mask stands for the layer that it masks. */
export function outermostWithTargets(layers: Layers, ids: readonly string[]): LayerNode[] {
  const targets = layers.filter(({ id }) => ids.includes(id)).map(({ id, maskOf }) => maskOf ?? id);
  return outermost(layers, targets);
}

export function deleteStep({ id: drawingId, layers }: DrawingNode, layer: LayerNode): Step {
  const saw = picturesSeenIn(withDependents(layers, layer));
  return { type: 'deleteLayer', drawingId, layerId: layer.id, saw };
}
