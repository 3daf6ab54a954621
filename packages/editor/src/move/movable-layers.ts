import { IDENTITY, pictureOf, together, type LayerNode, type Op, type Transform } from '@pegbar/model';
import { compose, transformedBounds, unionOf, type Rect } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { PreviewHandle } from '../editing/previews.ts';
import type { Box, Movable } from './movable.ts';
import { rectOfImage } from './pieces.ts';

export interface LayersOfDrawing {
  readonly id: string;
  readonly layers: readonly LayerNode[];
}

export function boxOfLayers(
  { images }: Pick<Editing, 'images'>,
  layers: readonly LayerNode[],
): Box | undefined {
  const boxes = layers.flatMap((layer) => {
    // A mask is often as large as the canvas, and says nothing of where its layer's artwork is.
    const image = layers.some(({ id }) => id === layer.maskOf) ? undefined : images.bitmapOf(layer)?.image;
    return image ? { rect: rectOfImage(image), transform: layer.transform } : [];
  });
  if (boxes.length <= 1) return boxes[0];
  const bounds = boxes.map(({ rect, transform }) => transformedBounds(transform, rect));
  return { rect: bounds.reduce<Rect>(unionOf, bounds[0]!), transform: IDENTITY };
}

function opToMove(drawings: readonly LayersOfDrawing[], change: Transform): Op {
  return together(
    drawings.flatMap(({ id, layers }) =>
      layers
        .filter(({ bitmapKey }) => bitmapKey !== null)
        .map((layer): Op => ({
          type: 'setBitmap',
          drawingId: id,
          layerId: layer.id,
          saw: pictureOf(layer),
          picture: { bitmapKey: layer.bitmapKey, transform: compose(change, layer.transform) },
        })),
    ),
  );
}

/** Whole layers move by their transforms alone: no pixel is resampled or cut off, however often they are moved. */
export function movableLayers(
  { previews, history, cursor }: Editing,
  drawings: readonly LayersOfDrawing[],
  box: Box,
): Movable {
  return {
    box,
    adjust() {
      const at = cursor.place();
      const inSight = drawings.filter(({ id }) => id === at.drawingId);
      let preview: PreviewHandle | undefined;
      return {
        show(change) {
          if (preview) preview.update({ op: opToMove(inSight, change) });
          else preview = previews.show({ op: opToMove(inSight, change) });
        },
        commit(change) {
          preview?.remove();
          history.commit(opToMove(drawings, change), { at });
        },
        cancel: () => preview?.remove(),
      };
    },
  };
}
