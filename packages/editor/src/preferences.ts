import { z } from 'zod';
import type { Platform } from './platform.ts';
import { storedState } from './stored-state.ts';

const preferencesSchema = z.object({
  /** A finger samples a colour instead of painting. */
  penOnly: z.boolean().catch(false),
  /** Turns true at the first pen stroke, which is when Pen only is offered. */
  hasUsedPen: z.boolean().catch(false),
  railSide: z.enum(['left', 'right']).catch('right'),
  showsSafeAreas: z.boolean().catch(false),
  showsThirds: z.boolean().catch(false),
});

export type Preferences = Awaited<ReturnType<typeof loadPreferences>>;

/** How this device is held and used, which says nothing of the person's other devices. */
export function loadPreferences(platform: Platform) {
  return storedState(platform, 'preferences', preferencesSchema);
}
