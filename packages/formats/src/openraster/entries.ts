import {
  asMaskedGroup,
  clippingRuns,
  groupAround,
  isShown,
  onlyCovers,
  withLoneGroupIsolated,
  type ClippingRun,
} from '../layered/clipping.ts';
import type { StackLayer, StackMask } from '../layered/stack.ts';
import type { Loss } from '../shot-document.ts';
import { BLEND_OPERATORS, CLIP, MASK } from './operators.ts';

/** A layer or stack as OpenRaster holds it. */
export interface Entry extends StackMask {
  readonly operator: string;
  readonly isolated?: boolean;
  /** Only a stack has them. Bottom first. */
  readonly children?: readonly Entry[] | undefined;
}

/** An isolated stack takes the entry's place, so that the mask acts on nothing else. */
function masked(entry: Entry, mask: StackMask | undefined): Entry {
  if (!mask) return entry;
  const { name, visible, opacity, operator } = entry;
  const content = entry.children && entry.isolated ? entry.children : undefined;
  const children = content ?? [{ ...entry, visible: true, opacity: 1, operator: BLEND_OPERATORS.normal }];
  return {
    name,
    visible,
    opacity,
    operator,
    isolated: true,
    children: [...children, { ...mask, operator: MASK }],
  };
}

/** Fades and masks each layer of a pass-through stack, which OpenRaster cannot fade or mask as a whole. */
function spread(entry: Entry, opacity: number, mask: StackMask | undefined): Entry {
  if (!entry.children || entry.isolated) return masked({ ...entry, opacity: entry.opacity * opacity }, mask);
  return { ...entry, children: entry.children.map((child) => spread(child, opacity, mask)) };
}

function entryOf(layer: StackLayer, losses: Loss[]): Entry {
  const { name, visible, opacity, pixels, mask, clipped, blendMode } = layer;
  const isPlain = !clipped && opacity === 1 && !mask;
  const isolated = !layer.passThrough || (!isPlain && onlyCovers(layer));
  const contents = layer.children && (isolated ? withLoneGroupIsolated(layer.children) : layer.children);
  const operator = clipped && blendMode === 'normal' ? CLIP : BLEND_OPERATORS[blendMode];
  const entry = {
    name,
    visible,
    opacity,
    pixels,
    operator,
    isolated,
    children: contents && entriesOf(contents, losses),
  };
  if (isolated || isPlain) return masked(entry, mask);
  if (opacity < 1 || mask?.visible) {
    const message =
      "The group's opacity and mask went to each of its layers, so it may differ where they overlap.";
    losses.push({ where: name, message });
  }
  return spread({ ...entry, opacity: 1, operator: BLEND_OPERATORS.normal }, opacity, mask);
}

function entriesOfRun(run: ClippingRun, losses: Loss[]): Entry[] {
  const { base, clipped } = run;
  const shown = clipped.filter(isShown);
  if (shown.length === 0 && (clipped.length === 0 || base.passThrough))
    return [base, ...clipped].map((layer) => entryOf(layer, losses));
  if (!clipped.every(onlyCovers)) {
    losses.push({ where: base.name, message: 'Its clipping became a masked group, which looks the same.' });
    return [entryOf(asMaskedGroup(run), losses)];
  }
  const { children: layers = [], ...group } = groupAround(run, (inner) => [inner, ...clipped]);
  return [{ ...entryOf(group, losses), children: layers.map((layer) => entryOf(layer, losses)) }];
}

export function entriesOf(siblings: readonly StackLayer[], losses: Loss[]): Entry[] {
  return clippingRuns(siblings).flatMap((run) => entriesOfRun(run, losses));
}
