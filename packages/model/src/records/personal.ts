import { z } from 'zod';
import { fractionSchema, hexColorSchema, idSchema, nameSchema, positionSchema } from '../fields.ts';
import { LIMITS } from '../limits.ts';
import { brushSchema } from './brush.ts';

export const paletteColorSchema = z.object({
  id: idSchema,
  userId: z.string(),
  hex: hexColorSchema,
  alpha: fractionSchema,
  position: positionSchema,
});
export type PaletteColor = z.infer<typeof paletteColorSchema>;

/** A colour of a film's own palette, which its whole team shares. */
export const filmColorSchema = paletteColorSchema
  .omit({ userId: true })
  .extend({ filmId: idSchema, name: nameSchema });
export type FilmColor = z.infer<typeof filmColorSchema>;

export const brushPresetSchema = brushSchema.extend({
  id: idSchema,
  userId: z.string(),
  tool: z.enum(['brush', 'eraser']),
  name: nameSchema,
  position: positionSchema,
});
export type BrushPreset = z.infer<typeof brushPresetSchema>;

const skinCount = z.int().min(0).max(LIMITS.onionSkinsASide);

export const onionSettingsSchema = z.object({
  before: skinCount,
  after: skinCount,
  entries: z
    .array(
      z.object({
        offset: z.int().min(-LIMITS.onionSkinsASide).max(LIMITS.onionSkinsASide),
        opacity: fractionSchema,
        colorHex: hexColorSchema,
      }),
    )
    .max(2 * LIMITS.onionSkinsASide),
});
export type OnionSettings = z.infer<typeof onionSettingsSchema>;
