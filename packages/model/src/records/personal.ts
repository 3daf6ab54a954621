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

const MOST_SKINS = LIMITS.onionSkinsASide;
const SKIN_RANGE = `Show 0 to ${MOST_SKINS} drawings.`;
const skinCount = z.int(SKIN_RANGE).min(0, SKIN_RANGE).max(MOST_SKINS, SKIN_RANGE);

const onionEntrySchema = z.object({
  /** In drawings: -1 is the one before the current one. */
  offset: z.int().min(-MOST_SKINS).max(MOST_SKINS),
  opacity: fractionSchema,
  colorHex: hexColorSchema,
});
export type OnionEntry = z.infer<typeof onionEntrySchema>;

export const onionSettingsSchema = z.object({
  enabled: z.boolean().default(true),
  before: skinCount,
  after: skinCount,
  /** An offset that has no entry looks as it did at the start. */
  entries: z.array(onionEntrySchema).max(2 * MOST_SKINS),
});
export type OnionSettings = z.infer<typeof onionSettingsSchema>;

const FIRST_OPACITIES = [0.5, 0.38, 0.3, 0.24, 0.19, 0.15];

export const FIRST_ONION_SETTINGS: OnionSettings = {
  enabled: false,
  before: 1,
  after: 0,
  entries: FIRST_OPACITIES.flatMap((opacity, i) => [
    { offset: -1 - i, opacity, colorHex: '#E5383B' },
    { offset: 1 + i, opacity, colorHex: '#0FA38F' },
  ]),
};

export function onionEntryAt({ entries }: OnionSettings, offset: number): OnionEntry {
  return [...entries, ...FIRST_ONION_SETTINGS.entries].find((entry) => entry.offset === offset)!;
}
