import { z } from 'zod';
import { fractionSchema, hexColorSchema, nameSchema, timestampSchema } from '../fields.ts';
import { brushSchema } from '../records/brush.ts';
import { brushPresetSchema } from '../records/personal.ts';

/** `POST /brush-presets`. A PATCH takes any of these fields, and `position`. */
export const brushPresetInputSchema = brushSchema.extend({
  tool: brushPresetSchema.shape.tool,
  name: nameSchema.default('Saved brush'),
});

/** `GET` and `PUT /me/tool-settings`. Of two devices' settings, those that were changed later stand. */
export const toolSettingsRecordSchema = z.object({
  brush: brushSchema,
  eraser: brushSchema,
  color: z.object({ hex: hexColorSchema, alpha: fractionSchema }),
  changedAt: timestampSchema,
});
export type ToolSettingsRecord = z.infer<typeof toolSettingsRecordSchema>;

/** An entry of `GET /brush-tips`. The key is a brush's `tipKey`, and the file is at `/media/{key}`. */
export const brushTipSchema = z.object({ key: z.string() });
export type BrushTip = z.infer<typeof brushTipSchema>;

export function formatTipKey({ userId, tipId }: { userId: string; tipId: string }): string {
  return `users/${userId}/tips/${tipId}.png`;
}
