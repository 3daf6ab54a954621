import { fractionSchema } from '@pegbar/model';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform.ts';
import { storedState } from '../stored-state.ts';

export const FILL_LIMITS = { gapPx: 32, growthPx: 32 } as const;

/** A reference goes by name, so that it holds from one drawing or shot to the next. */
const sourceSchema = z.union([
  z.object({ kind: z.enum(['drawing', 'currentLayer']) }),
  z.object({ kind: z.enum(['layer', 'sequence']), name: z.string() }),
]);
export type FillSource = z.infer<typeof sourceSchema>;

const settingsSchema = z.object({
  source: sourceSchema.catch({ kind: 'drawing' }),
  tolerance: fractionSchema.catch(0.1),
  gapPx: z.int().min(0).max(FILL_LIMITS.gapPx).catch(8),
  growthPx: z.int().min(0).max(FILL_LIMITS.growthPx).catch(8),
});
export type FillSettings = StoreApi<z.infer<typeof settingsSchema>>;

export function loadFillSettings(platform: Platform): Promise<FillSettings> {
  return storedState(platform, 'fill-settings', settingsSchema);
}
