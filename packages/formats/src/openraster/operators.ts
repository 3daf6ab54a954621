import type { BlendMode } from '@pegbar/model';

export const MEDIA_TYPE = 'image/openraster';

export const BLEND_OPERATORS: Record<BlendMode, string> = {
  normal: 'svg:src-over',
  multiply: 'svg:multiply',
  screen: 'svg:screen',
  overlay: 'svg:overlay',
  add: 'svg:plus',
  darken: 'svg:darken',
  lighten: 'svg:lighten',
};

// OpenRaster has no masks or clipping. These act on all that lies below them in an isolated stack.
export const MASK = 'svg:dst-in';
export const ERASE = 'svg:dst-out';
export const CLIP = 'svg:src-atop';
