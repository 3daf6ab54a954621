import type { Picture } from '@pegbar/model';
import { readImageHeader, type Size } from '@pegbar/render';
import type { CursorPlace } from '../timeline/cursor.ts';

/** A layer whose image was made smaller, to fit the frame. */
export interface ShrunkImage {
  readonly at: CursorPlace & { readonly drawingId: string; readonly layerId: string };
  readonly picture: Picture;
  readonly size: Size;
}

/** By area, since a file may lie on its side. */
export function wasShrunk(file: Uint8Array, { width, height }: Size): boolean {
  const header = readImageHeader(file);
  return typeof header !== 'string' && header.megapixels > (width * height) / 1e6;
}
