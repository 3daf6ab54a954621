import { brushSchema, fractionSchema, hexColorSchema, LIMITS } from '@pegbar/model';
import { DEFAULT_BRUSH, DEFAULT_ERASER } from '@pegbar/paint';
import type { Clock, DeviceStore } from '@pegbar/sync';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

const STORE_KEY = 'tool-settings';
const SAVE_AFTER_MS = 300;

const settingsSchema = z.object({
  brush: brushSchema.catch(DEFAULT_BRUSH),
  eraser: brushSchema.catch(DEFAULT_ERASER),
  color: z.object({ hex: hexColorSchema, alpha: fractionSchema }).catch({ hex: '#1E1B20', alpha: 1 }),
});
export type ToolSettingsState = z.infer<typeof settingsSchema>;

export type StrokeToolName = 'brush' | 'eraser';

/** The user's brush, eraser and colour, which outlast the shot and the app's run. */
export class ToolSettings {
  readonly state;

  private constructor(initial: ToolSettingsState, store: DeviceStore, clock: Clock) {
    this.state = createStore(() => initial);
    let timer: unknown;
    this.state.subscribe((settings) => {
      clock.clearTimeout(timer);
      // On a full device the settings last only until the app closes; saving is what reports a full device.
      const save = () =>
        void store.write({ put: [[STORE_KEY, JSON.stringify(settings)]] }).catch(() => undefined);
      timer = clock.setTimeout(save, SAVE_AFTER_MS);
    });
  }

  static async load(store: DeviceStore, clock: Clock): Promise<ToolSettings> {
    const stored = (await store.get(STORE_KEY)) as string | undefined;
    return new ToolSettings(settingsSchema.parse(JSON.parse(stored ?? '{}')), store, clock);
  }

  setWidth(tool: StrokeToolName, widthPx: number): void {
    const width = Math.max(1, Math.min(Math.round(widthPx), LIMITS.brushWidthPx));
    this.state.setState((settings) => ({ [tool]: { ...settings[tool], width } }));
  }

  setColor(color: Partial<ToolSettingsState['color']>): void {
    this.state.setState((settings) => ({ color: { ...settings.color, ...color } }));
  }
}
