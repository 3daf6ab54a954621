import { findDrawing, findLayer, LIMITS, pictureOf } from '@pegbar/model';
import { rectOfRaster, transformPoint, translation } from '@pegbar/render';
import type { ServerApi } from '@pegbar/sync';
import type { Editing } from '../editing/editing.ts';
import { newBitmapKey } from '../editing/pixel-edit.ts';
import { decodeImportedImage } from './decode-imported-image.ts';
import { wasShrunk, type ShrunkImage } from './shrunk-image.ts';

const LARGEST = { width: LIMITS.bitmapSidePx, height: LIMITS.bitmapSidePx };
const inMb = (bytes: number) => Math.ceil(bytes / 2 ** 20);

export function fullSizeImport(editing: Editing, api: ServerApi) {
  const { graphics, images, previews, queue, history } = editing;

  /**
   * Gives a layer that was shrunk to fit all of its file's pixels, as one undo step.
   * Gives a sentence for the user if it could not keep them all, and throws one if it failed.
   */
  return async function keepFullSize(
    shrunk: ShrunkImage,
    bytes: Uint8Array,
    signal?: AbortSignal,
  ): Promise<string | undefined> {
    const { at, picture: fitted, size } = shrunk;
    const image = await decodeImportedImage({ graphics, api }, bytes, LARGEST, signal);
    const whole = rectOfRaster(image);
    const centre = transformPoint(fitted.transform, { x: size.width / 2, y: size.height / 2 });
    const transform = translation(
      Math.round(centre.x - whole.width / 2),
      Math.round(centre.y - whole.height / 2),
    );
    const bitmapKey = newBitmapKey(editing, { id: at.layerId, ...fitted });

    function commit(): boolean {
      const drawing = findDrawing(previews.content, at.drawingId)?.drawing;
      if (signal?.aborted || !drawing || !findLayer(drawing, at.layerId)) return false;
      const { drawingId, layerId } = at;
      // It is refused if the layer has been painted on meanwhile.
      const step = { drawingId, layerId, saw: pictureOf(fitted), picture: { bitmapKey, transform } };
      return history.commit({ type: 'setBitmap', ...step }, { at });
    }

    let isKept = false;
    try {
      const fileBytes = await images.addAsFile(bitmapKey, image);
      if (fileBytes > LIMITS.bitmapBytes) {
        const most = inMb(LIMITS.bitmapBytes);
        throw new Error(`At full size it takes ${inMb(fileBytes)} MB, and a layer is at most ${most} MB.`);
      }
      isKept = await new Promise((resolve) => queue.add(() => resolve(commit())));
    } finally {
      if (!isKept) await images.discardFiles([bitmapKey]);
    }
    const most = LIMITS.bitmapSidePx.toLocaleString('en');
    const isCutDown = isKept && wasShrunk(bytes, whole);
    return isCutDown
      ? `A layer is at most ${most} px a side, so the image is as large as that allows.`
      : undefined;
  };
}
