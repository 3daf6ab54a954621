import { ancestorsOf, descendantsOf, maskFor, withDependents, type LayerNode } from '@pegbar/model';
import type { MergePlan } from './merge-plan.ts';
import { lookTheSame } from './same-picture.ts';
import { baseOf, type Layers } from './tree.ts';

/** Names the likeliest cause, once it is known that the picture changes. */
function causeOfChange(layers: Layers, { sources, blendMode }: MergePlan, taken: Layers): string {
  const [lowest] = sources;
  const isShared = (group: LayerNode) => sources.every((each) => ancestorsOf(layers, each).includes(group));
  const around = sources.flatMap((source) => ancestorsOf(layers, source));
  const crossed = around.filter((group) => !isShared(group));
  const acting = crossed.find(
    (group) => !group.visible || group.opacity < 1 || !group.passThrough || maskFor(layers, group),
  );
  if (acting) return `Only some of these layers are in “${acting.name}”, which changes how they look.`;

  const bottomFirst = descendantsOf(layers, null);
  const between = bottomFirst
    .slice(bottomFirst.indexOf(lowest), bottomFirst.indexOf(sources.at(-1)!))
    .find((layer) => layer.visible && layer.bitmapKey && !layer.maskOf && !taken.includes(layer));
  if (between) return `“${between.name}” lies between these layers, and will end up above them all.`;

  const base = baseOf(layers, lowest);
  const stray = sources.find((source) => {
    const own = baseOf(layers, source);
    return own !== base && (base !== undefined || !sources.includes(own!));
  });
  if (stray) return `“${stray.name}” and “${lowest.name}” are not clipped to the same layer.`;

  const follower = layers.find((layer) => {
    const own = layer.visible && !taken.includes(layer) ? baseOf(layers, layer) : undefined;
    return own !== undefined && own !== lowest && sources.includes(own);
  });
  if (follower) return `“${follower.name}” is not selected, and will be clipped to the whole merged layer.`;

  const blending = taken.filter((layer) => !layer.maskOf && !(layer.kind === 'group' && layer.passThrough));
  const blended =
    blending.find((layer) => layer.blendMode !== 'normal' && layer.blendMode !== blendMode) ??
    blending.find((layer) => layer.blendMode !== 'normal');
  return blended
    ? `“${blended.name}” blends with artwork below that is not being merged, and one layer cannot keep that look.`
    : 'The layers around these will be clipped differently.';
}

/** Why a merge would change the picture or lose something, if it would. */
export function mergeWarning(layers: Layers, plan: MergePlan, hasBackdrop: boolean): string | undefined {
  const taken = plan.sources.flatMap((source) => withDependents(layers, source));
  const unseen = taken.find(({ visible, opacity }) => !visible || opacity === 0);
  if (unseen) return `“${unseen.name}” is hidden, so what it holds will be lost.`;

  // Layers in a hidden group must still look the same once it is shown.
  const around = new Set(plan.sources.flatMap((source) => ancestorsOf(layers, source)));
  const shown = (all: Layers) =>
    all.map((layer) => (around.has(layer) ? { ...layer, visible: true } : layer));
  const isKept =
    lookTheSame(layers, plan.foreseen, hasBackdrop) &&
    lookTheSame(shown(layers), shown(plan.foreseen), hasBackdrop);
  return isKept ? undefined : causeOfChange(layers, plan, taken);
}
