import { z } from 'zod';
import { idSchema, nameSchema } from '../fields.ts';
import { bitmapKeySchema } from '../picture.ts';

/** `POST /films/{id}/model-sheets`. Its picture is uploaded first, as a layer's is. */
export const modelSheetInputSchema = z.object({ name: nameSchema, bitmapKey: bitmapKeySchema });
export type ModelSheetInput = z.infer<typeof modelSheetInputSchema>;

/** A reference image that a film's whole team draws from. It is in no shot, and so in no frame. */
export const modelSheetSchema = modelSheetInputSchema.extend({ id: idSchema, filmId: idSchema });
export type ModelSheet = z.infer<typeof modelSheetSchema>;

export const modelSheetsPath = (filmId: string) => `/films/${filmId}/model-sheets`;
