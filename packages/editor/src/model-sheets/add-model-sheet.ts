import { formatBitmapKey, LIMITS, modelSheetsPath, type ModelSheet } from '@pegbar/model';
import { decodeImportedImage, type ImageFile } from '../images/index.ts';
import { layerNameFor } from '../images/layer-name.ts';
import type { Platform } from '../platform.ts';

const LARGEST = { width: LIMITS.modelSheetSidePx, height: LIMITS.modelSheetSidePx };

/** It changes the film, so it needs the server. An error's message is a sentence for the user. */
export async function addModelSheet(
  platform: Platform,
  filmId: string,
  { name, bytes }: ImageFile,
): Promise<ModelSheet> {
  const { graphics, api, newId } = platform;
  const image = await decodeImportedImage(platform, bytes, LARGEST);
  const png = await graphics.encodePng(image).finally(() => image.dispose());
  const bitmapKey = formatBitmapKey({ filmId, layerId: newId(), revision: 1 });
  await api.uploadPng(bitmapKey, png);
  return api.json<ModelSheet>('POST', modelSheetsPath(filmId), { name: layerNameFor(name), bitmapKey });
}
