import type { Graphics, Size } from '@pegbar/render';
import type { BitmapImages } from '../bitmaps/bitmap-images.ts';
import type { Selection } from '../selection/selection.ts';
import type { Cursor } from '../timeline/cursor.ts';
import type { LayerClaims } from '../together/layer-claims.ts';
import type { EditQueue } from './edit-queue.ts';
import type { History } from './history.ts';
import type { Previews } from './previews.ts';

/** What it takes to change the open shot. Commands and tools pick the parts that they use. */
export interface Editing {
  readonly canvasSize: Size;
  readonly graphics: Graphics;
  readonly images: BitmapImages;
  readonly previews: Previews;
  readonly cursor: Cursor;
  readonly selection: Selection;
  readonly queue: EditQueue;
  readonly history: History;
  readonly claims: LayerClaims;
  readonly newId: () => string;
  readonly random: () => number;
  readonly notify: (message: string) => void;
}
