import { BLEND_MODES, type BlendMode } from '@pegbar/model';
import type { Rect, Size } from '@pegbar/render';
import { blankBitmap, copyInto, mapAlpha } from '../layered/bitmap.ts';
import { otherBlendMode } from '../layered/losses.ts';
import { areaToReveal, PLAIN_LAYER, type StackLayer, type StackMask } from '../layered/stack.ts';
import { BLEND_OPERATORS, CLIP, ERASE, MASK } from './operators.ts';

export interface Laying {
  readonly operator: string;
  /** It leaves the alpha below it alone, whatever its operator. */
  readonly preservesAlpha: boolean;
  /** Whether its stack is drawn on nothing. */
  readonly isIsolated: boolean;
  readonly stackName: string;
  readonly canvas: Size;
  readonly report: (message: string) => void;
}

/** The layers as one, since a mask or a clipped layer acts on only one. */
function gathered(below: readonly StackLayer[], { stackName }: Laying): StackLayer {
  return { ...PLAIN_LAYER, name: stackName, children: below };
}

function isOneRun(layers: readonly StackLayer[]): boolean {
  return layers.length > 0 && layers.every(({ clipped }, i) => clipped === i > 0);
}

/** The mask that hides what an eraser layer erases. */
function inverted({ name, visible, opacity, pixels }: StackLayer, rect: Rect): StackMask {
  const load = async () =>
    mapAlpha(copyInto(blankBitmap(rect), await pixels?.load()), (alpha) => 255 - alpha * opacity);
  return { name, visible, opacity: 1, pixels: { rect, load } };
}

function maskedBy(below: readonly StackLayer[], layer: StackLayer, laying: Laying): StackLayer {
  const target = below.length === 1 && !below[0]!.mask ? below[0]! : gathered(below, laying);
  const { name, visible, opacity, pixels } = layer;
  if (laying.operator === MASK) return { ...target, mask: { name, visible, opacity, pixels } };
  laying.report('This eraser layer became a mask of the layers below it.');
  return { ...target, mask: inverted(layer, areaToReveal(target, laying.canvas)) };
}

function blendModeOf({ operator, report }: Laying): BlendMode {
  const mode = operator === CLIP ? 'normal' : BLEND_MODES.find((each) => BLEND_OPERATORS[each] === operator);
  if (!mode) report(otherBlendMode(operator));
  return mode ?? 'normal';
}

/** Adds a layer to the top of a stack, turning its operator into a blend mode, clipping or a mask. */
export function layOn(below: readonly StackLayer[], layer: StackLayer, laying: Laying): StackLayer[] {
  const masks = (laying.operator === MASK || laying.operator === ERASE) && !layer.children;
  const clips = laying.operator === CLIP || laying.preservesAlpha;
  if ((masks || clips) && layer.visible && !laying.isIsolated)
    laying.report('It now acts only on the layers below it in its own group.');
  if (masks) return [maskedBy(below, layer, laying)];
  const blended = { ...layer, blendMode: blendModeOf(laying) };
  if (!clips) return [...below, blended];
  // A hidden layer must not gather those below it into a group, which would cut them off from their backdrop.
  const base = isOneRun(below) || !layer.visible ? below : [gathered(below, laying)];
  return [...base, { ...blended, clipped: base.length > 0 }];
}

/** A stack that only keeps a layer's mask or clipping to itself bears that layer's name, and can go. */
export function unwrapped(siblings: readonly StackLayer[]): StackLayer[] {
  return siblings.flatMap((layer, i) => {
    if (!layer.children) return [layer];
    const children = unwrapped(layer.children);
    const [base, ...clipped] = children;
    const standsAlone = !layer.mask && !layer.clipped && !siblings[i + 1]?.clipped;
    const isWrapper =
      !layer.passThrough &&
      isOneRun(children) &&
      base?.name === layer.name &&
      base.visible &&
      base.opacity === 1 &&
      (clipped.length > 0 ? standsAlone : base.mask && !layer.mask);
    if (!isWrapper) return [{ ...layer, children }];
    return [{ ...layer, pixels: base.pixels, children: base.children, mask: base.mask }, ...clipped];
  });
}
