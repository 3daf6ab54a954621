import { pictureOf, together, type DrawingNode, type LayerNode, type Step } from '@pegbar/model';
import type { Bitmap } from '@pegbar/paint';
import type { Editing } from '../editing/editing.ts';
import { newBitmapKey } from '../editing/pixel-edit.ts';

/** One drawing's part in work on many. */
export interface Repainting {
  readonly layer: LayerNode;
  readonly needs: readonly string[];
  /** The layer's new pixels, or nothing if the drawing is to be left as it is. */
  paint(): Bitmap | undefined;
}

export interface Progress {
  readonly done: number;
  readonly total: number;
}

/** Files are encoded while the next drawings are painted, but only so many wait in memory. */
const ENCODING_AT_ONCE = 3;

/**
 * Repaints a layer in each of many drawings, as one undo step. Each result goes to the device's store as it is made,
 * so memory holds only a few, and the shot changes only at the end. Gives the drawings that changed.
 */
export async function repaintEach(
  editing: Editing,
  drawings: readonly DrawingNode[],
  plan: (drawing: DrawingNode) => Repainting | undefined,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: Progress) => void },
): Promise<ReadonlySet<DrawingNode>> {
  const { images, queue, history } = editing;
  const keys: string[] = [];
  const steps: Step[] = [];
  const changed = new Set<DrawingNode>();
  const storing: Promise<unknown>[] = [];
  let wake = () => undefined as void;
  const claim = images.claim('edit', () => wake());
  signal.addEventListener('abort', () => wake());
  let isCommitted = false;

  try {
    const plans = drawings.map(plan);
    for (const [done, repainting] of plans.entries()) {
      onProgress({ done, total: plans.length });
      if (!repainting) continue;
      const { layer, needs } = repainting;
      claim.want([...needs, ...(plans[done + 1]?.needs ?? [])]);
      while (images.statusOf(needs) === 'loading' && !signal.aborted)
        await new Promise<void>((resolve) => (wake = resolve));
      if (signal.aborted) return new Set();
      if (images.statusOf(needs) === 'failed')
        throw new Error('Some drawings could not be loaded, so none was changed.');

      const bitmap = repainting.paint();
      if (!bitmap) continue;
      const picture = { bitmapKey: newBitmapKey(editing, layer), transform: bitmap.transform };
      keys.push(picture.bitmapKey);
      changed.add(drawings[done]!);
      steps.push({
        type: 'setBitmap',
        drawingId: drawings[done]!.id,
        layerId: layer.id,
        saw: pictureOf(layer),
        picture,
      });
      const stored = images.addAsFile(picture.bitmapKey, bitmap.image);
      // Its failure is met below, in its turn.
      stored.catch(() => undefined);
      storing.push(stored);
      await storing.at(-ENCODING_AT_ONCE);
    }
    await Promise.all(storing);
    if (signal.aborted || steps.length === 0) return new Set();
    isCommitted = await new Promise((resolve) => queue.add(() => resolve(history.commit(together(steps)))));
    if (!isCommitted) throw new Error('Someone changed one of the drawings meanwhile, so none was changed.');
    return changed;
  } finally {
    claim.release();
    if (!isCommitted) await Promise.allSettled(storing).then(() => images.discardFiles(keys));
  }
}
