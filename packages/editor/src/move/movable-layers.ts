import {
  IDENTITY,
  oneOfEachCel,
  pictureOf,
  together,
  type LayerNode,
  type Op,
  type Transform,
} from '@pegbar/model';
import { compose, rectOfRaster, transformedBounds, unionOf, type Rect } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { Box, Movable } from './movable.ts';
import { areUnchanged, movePreview } from './move-preview.ts';

export interface LayersOfDrawing {
  readonly id: string;
  readonly celId?: string | undefined;
  readonly layers: readonly LayerNode[];
}

export function boxOfLayers(
  { images }: Pick<Editing, 'images'>,
  layers: readonly LayerNode[],
): Box | undefined {
  const boxes = layers.flatMap((layer) => {
    // A mask is often as large as the canvas, and says nothing of where its layer's artwork is.
    const key = layers.some(({ id }) => id === layer.maskOf) ? null : layer.bitmapKey;
    const image = key === null ? undefined : images.rasterOf(key);
    return image ? { rect: rectOfRaster(image), transform: layer.transform } : [];
  });
  if (boxes.length <= 1) return boxes[0];
  const bounds = boxes.map(({ rect, transform }) => transformedBounds(transform, rect));
  return { rect: bounds.reduce<Rect>(unionOf, bounds[0]!), transform: IDENTITY };
}

const isPainted = ({ bitmapKey }: LayerNode) => bitmapKey !== null;

const movedPicture = ({ bitmapKey, transform }: LayerNode, change: Transform) => ({
  bitmapKey,
  transform: compose(change, transform),
});

function opToMove(drawings: readonly LayersOfDrawing[], change: Transform): Op {
  return together(
    oneOfEachCel(drawings).flatMap(({ id, layers }) =>
      layers.filter(isPainted).map((layer): Op => ({
        type: 'setBitmap',
        drawingId: id,
        layerId: layer.id,
        saw: pictureOf(layer),
        picture: movedPicture(layer, change),
      })),
    ),
  );
}

/** Whole layers move by their transforms alone: no pixel is resampled or cut off, however often they are moved. */
export function movableLayers(editing: Editing, drawings: readonly LayersOfDrawing[], box: Box): Movable {
  return {
    box,
    adjust() {
      const at = editing.cursor.place();
      const inSight = drawings.find(({ id }) => id === at.drawingId);
      const shown = inSight?.layers.filter(isPainted) ?? [];
      const preview = inSight && movePreview(editing, inSight.id, shown);
      return {
        show: (change) => preview?.show(shown.map((layer) => ({ picture: movedPicture(layer, change) }))),
        commit(change) {
          preview?.hide();
          if (drawings.every(({ id, layers }) => areUnchanged(editing, id, layers)))
            editing.history.commit(opToMove(drawings, change), { at });
        },
        cancel: () => preview?.hide(),
      };
    },
  };
}
