import { brushSchema, fractionSchema, hexColorSchema, LIMITS } from '@pegbar/model';
import { DEFAULT_BRUSH, DEFAULT_ERASER } from '@pegbar/paint';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import type { Platform } from '../platform.ts';
import { storedState } from '../stored-state.ts';

const settingsSchema = z.object({
  brush: brushSchema.catch(DEFAULT_BRUSH),
  eraser: brushSchema.catch(DEFAULT_ERASER),
  color: z.object({ hex: hexColorSchema, alpha: fractionSchema }).catch({ hex: '#1E1B20', alpha: 1 }),
});
export type ToolSettingsState = z.infer<typeof settingsSchema>;

export type StrokeToolName = 'brush' | 'eraser';

/** The user's brush, eraser and colour, which outlast the shot and the app's run. */
export class ToolSettings {
  readonly state: StoreApi<ToolSettingsState>;

  private constructor(state: StoreApi<ToolSettingsState>) {
    this.state = state;
  }

  static async load(platform: Platform): Promise<ToolSettings> {
    return new ToolSettings(await storedState(platform, 'tool-settings', settingsSchema));
  }

  setWidth(tool: StrokeToolName, widthPx: number): void {
    const width = Math.max(1, Math.min(Math.round(widthPx), LIMITS.brushWidthPx));
    this.state.setState((settings) => ({ [tool]: { ...settings[tool], width } }));
  }

  setColor(color: Partial<ToolSettingsState['color']>): void {
    this.state.setState((settings) => ({ color: { ...settings.color, ...color } }));
  }
}
