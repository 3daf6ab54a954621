import type { ModelSheet } from '@pegbar/model';
import { downloadModelSheets } from '@pegbar/sync';
import type { ImageFile } from '../images/index.ts';
import type { Platform } from '../platform.ts';
import { addModelSheet } from './add-model-sheet.ts';
import { sheetThumbnails } from './sheet-images.ts';
import { SheetViewer, type ViewerParts } from './sheet-viewer.ts';

/** The film's reference images. They are no part of the shot, so they have no ops and no undo. */
export function modelSheets(platform: Platform, filmId: string, parts: ViewerParts) {
  return {
    viewer: new SheetViewer(platform, parts),
    thumbnailOf: sheetThumbnails(platform),
    add: (file: ImageFile) => addModelSheet(platform, filmId, file),
    download: (sheets: readonly ModelSheet[]) => downloadModelSheets(platform, sheets),
  };
}
