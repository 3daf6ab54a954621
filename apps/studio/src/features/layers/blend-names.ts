import type { BlendMode, LayerNode } from '@pegbar/model';

export const BLEND_NAMES: Record<BlendMode, string> = {
  normal: 'Normal',
  multiply: 'Multiply',
  screen: 'Screen',
  overlay: 'Overlay',
  add: 'Add',
  darken: 'Darken',
  lighten: 'Lighten',
};

export const PASS_THROUGH = 'Pass through';

export function blendNameOf({ kind, passThrough, blendMode }: LayerNode): string {
  return kind === 'group' && passThrough ? PASS_THROUGH : BLEND_NAMES[blendMode];
}
