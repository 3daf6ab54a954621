import type { ServerApi } from '@pegbar/sync';
import type { Editing } from '../editing/editing.ts';
import type { CursorPlace } from '../timeline/cursor.ts';
import { addImageLayer } from './add-image-layer.ts';
import { decodeImportedImage } from './decode-imported-image.ts';
import { layerNameFor } from './layer-name.ts';
import { enlargeToFit } from './resize.ts';
import { wasShrunk, type ShrunkImage } from './shrunk-image.ts';

export { decodeImportedImage, type ShrunkImage };
export { fullSizeImport } from './keep-full-size.ts';

export interface ImageFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

interface ImportOptions {
  /** The layer to go above. Without it, the one that is current when the import starts. */
  readonly at?: CursorPlace | undefined;
  readonly signal?: AbortSignal | undefined;
  /** Is told of a layer that `keepFullSize` could make larger. */
  readonly onShrunk?: (shrunk: ShrunkImage) => void;
}

export function imageImport(editing: Editing, api: ServerApi) {
  const { graphics, canvasSize, cursor, queue } = editing;

  /** Gives the new layer's place, or nothing if it was cancelled or refused. Throws a sentence for the user. */
  return async function importImage(
    { name, bytes }: ImageFile,
    { at = cursor.place(), signal, onShrunk }: ImportOptions = {},
  ): Promise<CursorPlace | undefined> {
    const image = await decodeImportedImage({ graphics, api }, bytes, canvasSize, signal)
      .then((decoded) => enlargeToFit(graphics, decoded, canvasSize))
      .catch((error: unknown) => {
        if (!signal?.aborted) throw error;
      });
    if (!image) return undefined;
    const size = { width: image.width(), height: image.height() };
    return new Promise((resolve) => {
      queue.add(() => {
        if (signal?.aborted) image.dispose();
        const added = signal?.aborted ? undefined : addImageLayer(editing, layerNameFor(name), image, at);
        if (added && wasShrunk(bytes, size)) onShrunk?.({ ...added, size });
        resolve(added?.at);
      });
    });
  };
}
