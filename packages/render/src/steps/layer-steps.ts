import { childrenOf, maskFor, type LayerNode } from '@pegbar/model';
import type { Blending, DrawStep } from './draw-step.ts';
import { clippedTo, flattened, passedThrough, UNCHANGED } from './grouping.ts';

export interface StepOptions {
  /** Layers whose pixels the caller draws itself, such as under a stroke, even if they have no bitmap. */
  readonly liveLayerIds?: ReadonlySet<string>;
}

interface Scope extends StepOptions {
  readonly layers: readonly LayerNode[];
}

/** A layer or group, with the visible layers that are clipped to it. */
interface ClippingRun {
  readonly base: LayerNode;
  readonly clipped: LayerNode[];
}

function clippingRuns(siblings: readonly LayerNode[]): ClippingRun[] {
  const runs: ClippingRun[] = [];
  for (const layer of siblings) {
    if (layer.maskOf !== null) continue;
    const run = runs[runs.length - 1];
    // Clipped layers with no unclipped one below them stand alone.
    if (!layer.clipped || !run || run.base.clipped) runs.push({ base: layer, clipped: [] });
    else if (layer.visible) run.clipped.push(layer);
  }
  return runs;
}

function passesThrough(layer: LayerNode): boolean {
  return layer.kind === 'group' && layer.passThrough;
}

/** A layer's pixels or a group's layers, before its own mask, opacity and blend mode. */
function contentSteps(scope: Scope, layer: LayerNode): DrawStep[] {
  const { id, bitmapKey, transform } = layer;
  if (layer.kind === 'group') return levelSteps(scope, id);
  if (scope.liveLayerIds?.has(id)) return [{ type: 'live', layerId: id, ...UNCHANGED }];
  return bitmapKey === null ? [] : [{ type: 'bitmap', key: bitmapKey, transform, ...UNCHANGED }];
}

/** Hands a layer's content and its mask to `combine`, unless nothing of the layer can show. */
function ifShown(
  scope: Scope,
  layer: LayerNode,
  combine: (content: DrawStep[], mask?: DrawStep) => DrawStep[],
): DrawStep[] {
  if (!layer.visible || layer.opacity === 0) return [];
  const maskLayer = maskFor(scope.layers, layer);
  if (!maskLayer?.visible) return combine(contentSteps(scope, layer));
  const [mask] = flattened(contentSteps(scope, maskLayer), { blend: 'normal', opacity: maskLayer.opacity });
  return mask ? combine(contentSteps(scope, layer), mask) : [];
}

function loneSteps(scope: Scope, layer: LayerNode): DrawStep[] {
  return ifShown(scope, layer, (content, mask) =>
    passesThrough(layer)
      ? passedThrough(content, layer.opacity, mask)
      : flattened(content, blendingOf(layer), mask),
  );
}

function blendingOf(layer: LayerNode): Blending {
  return { blend: passesThrough(layer) ? 'normal' : layer.blendMode, opacity: layer.opacity };
}

function runSteps(scope: Scope, { base, clipped }: ClippingRun): DrawStep[] {
  if (clipped.length === 0) return loneSteps(scope, base);
  return ifShown(scope, base, (content, mask) =>
    clippedTo(
      flattened(content, UNCHANGED, mask),
      clipped.flatMap((layer) => loneSteps(scope, layer)),
      blendingOf(base),
    ),
  );
}

function levelSteps(scope: Scope, groupId: string | null): DrawStep[] {
  return clippingRuns(childrenOf(scope.layers, groupId)).flatMap((run) => runSteps(scope, run));
}

/** One drawing, to be drawn on whatever lies below it. */
export function layerSteps(layers: readonly LayerNode[], options: StepOptions = {}): DrawStep[] {
  return levelSteps({ ...options, layers }, null);
}
