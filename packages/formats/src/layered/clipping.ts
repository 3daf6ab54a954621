import { nameWithSuffix } from '@pegbar/model';
import { mapAlpha } from './bitmap.ts';
import { PLAIN_LAYER, type Pixels, type StackLayer } from './stack.ts';

/** A layer or group, and those that are clipped to it. */
export interface ClippingRun {
  readonly base: StackLayer;
  readonly clipped: readonly StackLayer[];
}

/** Spells out what other programs do not assume: with no base clipping does nothing, and a base is flattened. */
export function clippingRuns(siblings: readonly StackLayer[]): ClippingRun[] {
  const runs: { base: StackLayer; clipped: StackLayer[] }[] = [];
  for (const layer of siblings) {
    const run = runs.at(-1);
    if (layer.clipped && run && !run.base.clipped) run.clipped.push(layer);
    else runs.push({ base: layer, clipped: [] });
  }
  return runs.map(({ base, clipped }) => ({
    base: { ...base, clipped: false, passThrough: base.passThrough && !clipped.some(isShown) },
    clipped,
  }));
}

export function isShown({ visible }: StackLayer): boolean {
  return visible;
}

/** Whether a layer looks the same when it is drawn on nothing and then laid on what lies below. */
export function onlyCovers(layer: StackLayer): boolean {
  if (!layer.passThrough) return layer.blendMode === 'normal';
  return clippingRuns(layer.children ?? []).every(({ base }) => !base.visible || onlyCovers(base));
}

/** The same picture from one group that is drawn on nothing, which then takes the base's place. */
export function groupAround({ base }: ClippingRun, inner: (base: StackLayer) => StackLayer[]): StackLayer {
  const { name, visible, opacity, blendMode } = base;
  const children = inner({ ...base, ...PLAIN_LAYER, alphaLocked: base.alphaLocked });
  return { ...PLAIN_LAYER, name, visible, opacity, blendMode, children };
}

function solid(pixels: Pixels): Pixels {
  async function load() {
    const bitmap = await pixels.load();
    return bitmap && mapAlpha(bitmap, (alpha) => (alpha > 0 ? 255 : 0));
  }
  return { rect: pixels.rect, load };
}

/**
 * The same picture with no clipping, for what a format cannot clip. The clipped layers blend with an opaque copy
 * of the base, and the base's shape then masks them all, so a soft edge stays as it was.
 */
export function asMaskedGroup(run: ClippingRun): StackLayer {
  const { name, flattened } = run.base;
  const group = groupAround(run, (base) => [
    { ...PLAIN_LAYER, name: nameWithSuffix(name, 'backing'), pixels: flattened && solid(flattened) },
    base,
    ...run.clipped.map((layer) => ({ ...layer, clipped: false })),
  ]);
  return { ...group, mask: { ...PLAIN_LAYER, name: nameWithSuffix(name, 'shape'), pixels: flattened } };
}

/**
 * Krita draws nothing for a pass-through group that is all that a file or an isolated group holds. With nothing below it to
 * blend with, it looks the same isolated.
 */
export function withLoneGroupIsolated(contents: readonly StackLayer[]): readonly StackLayer[] {
  return contents.length === 1 ? [{ ...contents[0]!, passThrough: false }] : contents;
}
