import { BLEND_MODES, type BlendMode } from '@pegbar/model';
import type { BlendMode as PsdBlendMode } from 'ag-psd';

export function psdBlendMode(mode: BlendMode): PsdBlendMode {
  return mode === 'add' ? 'linear dodge' : mode;
}

export function ownBlendMode(mode: PsdBlendMode = 'normal'): BlendMode | undefined {
  return mode === 'pass through' ? 'normal' : BLEND_MODES.find((own) => psdBlendMode(own) === mode);
}
