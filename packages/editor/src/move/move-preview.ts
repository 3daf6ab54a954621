import { findDrawing, findLayer, samePicture, type LayerNode, type Picture } from '@pegbar/model';
import type { Ink } from '@pegbar/paint';
import { drawWithSkia } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { stepsOfPicture } from '../editing/flatten.ts';
import type { PreviewHandle } from '../editing/previews.ts';

/** What a layer is to show: a picture whose image is in memory, and perhaps ink on it. */
interface Look {
  readonly picture: Picture;
  readonly ink?: Ink;
}

const NOTHING = Float32Array.of(0, 0, 0, 0);

/** Whether the layers are still there with these pixels. An undo in the middle of a drag, say, changes that. */
export function areUnchanged(
  { previews }: Pick<Editing, 'previews'>,
  drawingId: string,
  layers: readonly LayerNode[],
): boolean {
  const drawing = findDrawing(previews.content, drawingId)?.drawing;
  return layers.every((layer) => {
    const now = drawing && findLayer(drawing, layer.id);
    return now !== undefined && samePicture(now, layer);
  });
}

/**
 * Shows a move on the screen alone. The shot's content stays as it is, so panels do not render for each sample,
 * and a command in the middle of the drag cannot copy a picture that will never be saved.
 */
export function movePreview(editing: Editing, drawingId: string, layers: readonly LayerNode[]) {
  const { graphics, images, previews } = editing;
  const handles: PreviewHandle[] = [];
  let endClaims: (() => void)[] | undefined;

  const inkOf = (layer: LayerNode, { picture, ink }: Look): Ink => ({
    mode: 'paint',
    bounds: undefined,
    draw(canvas, sampling) {
      if (!areUnchanged(editing, drawingId, [layer])) return;
      canvas.clear(NOTHING);
      drawWithSkia(graphics.skia, canvas, stepsOfPicture(picture), {
        imageOf: (key) => images.rasterOf(key),
        sampling,
      });
      ink?.draw(canvas, sampling);
    },
  });

  return {
    /** Takes a look for each layer. */
    show(looks: readonly Look[]): void {
      // As under a pen, or someone's stroke meanwhile would end the move.
      endClaims ??= layers.map(({ id }) => editing.claims.beginStroke({ drawingId, layerId: id }));
      layers.forEach((layer, i) => {
        const ink = inkOf(layer, looks[i]!);
        if (handles[i]) handles[i].swapInk(ink);
        else handles[i] = previews.show({ ink: { drawingId, layerId: layer.id, ink } });
      });
    },
    hide(): void {
      for (const handle of handles.splice(0)) handle.remove();
      for (const end of endClaims ?? []) end();
      endClaims = undefined;
    },
  };
}
