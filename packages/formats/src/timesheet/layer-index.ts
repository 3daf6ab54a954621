import { newLayer, type LayerFields, type LayerNode } from '@pegbar/model';

type Layers = readonly LayerNode[];

/** A whole cut has far more layers than a drawing, for which the model's searches are made. */
export function layerIndex(layers: Layers) {
  const byId = new Map(layers.map((layer) => [layer.id, layer]));
  const masks = new Map(layers.flatMap((layer) => (layer.maskOf ? [[layer.maskOf, layer] as const] : [])));
  const children = new Map<string | null, LayerNode[]>();
  for (const layer of layers.filter(({ maskOf }) => maskOf === null)) {
    if (!children.has(layer.parentGroupId)) children.set(layer.parentGroupId, []);
    children.get(layer.parentGroupId)!.push(layer);
  }

  /** Bottom first, without masks. */
  const itemsIn = (groupId: string | null): Layers => children.get(groupId) ?? [];
  const maskOn = ({ id }: LayerNode): Layers => (masks.has(id) ? [masks.get(id)!] : []);
  const wholeOf = (items: Layers): LayerNode[] =>
    items.flatMap((item) => [item, ...wholeOf(itemsIn(item.id)), ...maskOn(item)]);

  /** Innermost first. */
  function foldersAround({ parentGroupId }: LayerNode): LayerNode[] {
    const parent = byId.get(parentGroupId ?? '');
    return parent ? [parent, ...foldersAround(parent)] : [];
  }

  const blending = new Set(
    layers
      .filter(({ blendMode }) => blendMode !== 'normal')
      .flatMap((layer) => [layer, ...foldersAround(layer)]),
  );
  const changesItsLayers = (group: LayerNode) =>
    group.opacity < 1 || masks.has(group.id) || (!group.passThrough && blending.has(group));

  /** Some siblings as a drawing's layers, inside those of their folders that change how they look. */
  function liftedOut(siblings: Layers): LayerFields[] {
    const folders = foldersAround(siblings[0]!).filter(changesItsLayers);
    const kept = new Set([...folders.toReversed(), ...wholeOf(siblings), ...folders.flatMap(maskOn)]);
    // Without their order keys, since layers of several levels may now be siblings.
    return [...kept].map((layer) =>
      newLayer({
        ...layer,
        visible: layer.visible || folders.includes(layer),
        parentGroupId: foldersAround(layer).find((group) => kept.has(group))?.id ?? null,
      }),
    );
  }

  return {
    groups: wholeOf(itemsIn(null)).filter(({ kind }) => kind === 'group'),
    itemsIn,
    foldersAround,
    liftedOut,
  };
}

export type LayerIndex = ReturnType<typeof layerIndex>;
