import { descendantsOf, safeFileName, startFrames, type LayerNode } from '@pegbar/model';
import {
  drawToImage,
  drawWithSkia,
  rectOfRaster,
  rectOfSize,
  transformedBounds,
  unionOf,
} from '@pegbar/render';
import type { StrandedWork } from '@pegbar/sync';
import { stepsOfPicture } from '../editing/flatten.ts';
import type { Workspace } from '../workspace.ts';

const numbered = (number: number, digits: number, name: string) =>
  safeFileName(`${String(number).padStart(digits, '0')} ${name}`);

/**
 * Each painted layer as a PNG the size of the shot, by its path: sequence, frame, then layer from the bottom.
 * One that reaches beyond the frame also comes whole.
 */
export async function drawingFiles({ images, platform: { graphics } }: Workspace, work: StrandedWork) {
  const { content, isWanted } = work.artwork();
  const files: Record<string, Uint8Array> = {};
  /** Layers whose files were never on this device. */
  let missing = 0;

  async function add(path: string, layer: LayerNode): Promise<void> {
    if (layer.bitmapKey === null) return;
    const png = await images.encodePng(layer.bitmapKey).catch(() => undefined);
    if (!png) {
      missing++;
      return;
    }
    const bitmap = await graphics.decodeImage(png);
    const placed = drawToImage(graphics, rectOfSize(work.shot), (canvas) =>
      drawWithSkia(graphics.skia, canvas, stepsOfPicture(layer), { imageOf: () => bitmap }),
    );
    const reach = unionOf(rectOfSize(work.shot), transformedBounds(layer.transform, rectOfRaster(bitmap)));
    if (reach.width > work.shot.width || reach.height > work.shot.height) files[`${path} (whole).png`] = png;
    bitmap.dispose();
    files[`${path}.png`] = await graphics.encodePng(placed).finally(() => placed.dispose());
  }

  for (const [row, sequence] of content.sequences.entries()) {
    const frames = startFrames(sequence);
    for (const [index, { id, layers }] of sequence.drawings.entries()) {
      if (!isWanted(id)) continue;
      const folder = `${numbered(row + 1, 2, sequence.name)}/frame ${String(frames[index]).padStart(4, '0')}`;
      for (const [level, layer] of descendantsOf(layers, null).entries())
        await add(`${folder}/${numbered(level + 1, 2, layer.name)}`, layer);
    }
  }
  return { files, missing };
}
