import { withDependents, type BlendMode, type LayerNode } from '@pegbar/model';
import { layerSteps, type DrawStep } from '@pegbar/render';
import { baseOf, layerBelow, outermostWithTargets, type Layers } from './tree.ts';

export interface MergePlan {
  /** Bottom first. The lowest takes the result. */
  readonly sources: readonly [LayerNode, ...LayerNode[]];
  /** What the merged layer's pixels show. */
  readonly baked: readonly DrawStep[];
  readonly blendMode: BlendMode;
  /** The drawing, with a group that looks just like the merged layer in that layer's place. */
  readonly foreseen: Layers;
}

/** A group is flattened, a mask is applied to its layer, and any other single layer merges down. */
function sourcesOf(layers: Layers, ids: readonly string[]): MergePlan['sources'] | string {
  const [lowest, ...rest] = outermostWithTargets(layers, ids);
  if (!lowest) return 'Choose the layers to merge.';
  const namesMask = layers.some(({ id, maskOf }) => maskOf === lowest.id && ids.includes(id));
  if (rest.length > 0 || lowest.kind === 'group' || namesMask) return [lowest, ...rest];
  const below = layerBelow(layers, lowest);
  return below ? [below, lowest] : `“${lowest.name}” has no layer below it to merge into.`;
}

/** The mode that all of the parts share, or else the lowest layer's. */
function blendOfResult(lowest: LayerNode, baked: readonly DrawStep[]): BlendMode {
  const [shared, ...others] = new Set(baked.map((step) => (step.type === 'fade' ? undefined : step.blend)));
  if (shared && others.length === 0) return shared;
  return lowest.kind === 'group' && lowest.passThrough ? 'normal' : lowest.blendMode;
}

/** Gives the reason if there is nothing to merge. */
export function planMerge(layers: Layers, ids: readonly string[]): MergePlan | string {
  const sources = sourcesOf(layers, ids);
  if (typeof sources === 'string') return sources;
  const [lowest] = sources;
  const gatheredIn = (parentGroupId: string | null) =>
    sources.flatMap((source) => {
      const base = baseOf(layers, source);
      const clipped = base !== undefined && sources.includes(base);
      return withDependents(layers, source).map((layer) => {
        if (layer === source) return { ...layer, parentGroupId, clipped };
        return layer.maskOf === source.id ? { ...layer, parentGroupId } : layer;
      });
    });

  const baked = layerSteps(gatheredIn(null));
  const blendMode = blendOfResult(lowest, baked);
  const settings = { opacity: 1, visible: true, blendMode, passThrough: false };
  const result: LayerNode = { ...lowest, ...settings, id: 'merged', kind: 'group' };
  const taken = gatheredIn(result.id);
  const takenIds = new Set(taken.map(({ id }) => id));
  const others = layers.flatMap((layer) => (layer === lowest ? result : takenIds.has(layer.id) ? [] : layer));
  return { sources, baked, blendMode, foreseen: [...others, ...taken] };
}
