import { IDENTITY, pictureOf, together, type Op, type Transform } from '@pegbar/model';
import { compose, transformedBounds, unionOf, type Rect } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { PreviewHandle } from '../editing/previews.ts';
import type { SelectedLayers } from '../selection/selected-layers.ts';
import type { Box, Movable } from './movable.ts';
import { rectOfImage } from './pieces.ts';

export function boxOfLayers(
  { images }: Pick<Editing, 'images'>,
  { painted }: SelectedLayers,
): Box | undefined {
  const boxes = painted.flatMap(({ bitmapKey, transform, maskOf }) => {
    // A mask is often as large as the canvas, and says nothing of where its layer's artwork is.
    const image = painted.some(({ id }) => id === maskOf) ? undefined : images.get(bitmapKey);
    return image ? { rect: rectOfImage(image), transform } : [];
  });
  if (boxes.length <= 1) return boxes[0];
  const bounds = boxes.map(({ rect, transform }) => transformedBounds(transform, rect));
  return { rect: bounds.reduce<Rect>(unionOf, bounds[0]!), transform: IDENTITY };
}

/** Whole layers move by their transforms alone: no pixel is resampled or cut off, however often they are moved. */
export function movableLayers(editing: Editing, { drawing, painted }: SelectedLayers, box: Box): Movable {
  const { previews, history, cursor } = editing;
  const opFor = (change: Transform): Op =>
    together(
      painted.map((layer) => ({
        type: 'setBitmap',
        drawingId: drawing.id,
        layerId: layer.id,
        saw: pictureOf(layer),
        picture: { bitmapKey: layer.bitmapKey, transform: compose(change, layer.transform) },
      })),
    );
  return {
    box,
    adjust() {
      const at = cursor.place();
      let preview: PreviewHandle | undefined;
      return {
        show(change) {
          if (preview) preview.update({ op: opFor(change) });
          else preview = previews.show({ op: opFor(change) });
        },
        commit(change) {
          preview?.remove();
          history.commit(opFor(change), { at });
        },
        cancel: () => preview?.remove(),
      };
    },
  };
}
