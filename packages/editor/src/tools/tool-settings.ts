import {
  brushSchema,
  LIMITS,
  toolSettingsRecordSchema,
  type Brush,
  type ToolSettingsRecord,
} from '@pegbar/model';
import { DEFAULT_BRUSH, DEFAULT_ERASER, type InkColor } from '@pegbar/paint';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Platform } from '../platform.ts';
import { storedState } from '../stored-state.ts';

const PARTS = ['brush', 'eraser', 'color'] as const;
type Part = (typeof PARTS)[number];

export type StrokeToolName = 'brush' | 'eraser';

const settingsSchema = z.object({
  brush: brushSchema.catch(DEFAULT_BRUSH),
  eraser: brushSchema.catch(DEFAULT_ERASER),
  color: toolSettingsRecordSchema.shape.color.catch({ hex: '#1E1B20', alpha: 1 }),
  /** The built-in or saved brush that each tool last took its settings from, on this device. */
  chosenIds: z.partialRecord(z.enum(['brush', 'eraser']), z.string()).catch({}),
  /** When each part that the server lacks was last changed. */
  unsentAtMs: z.partialRecord(z.enum(PARTS), z.number()).catch({}),
  /** The time of the latest change known here, whichever device made it. */
  latestAtMs: z.number().catch(0),
});
type ToolSettingsState = z.infer<typeof settingsSchema>;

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
    this.adjust(tool, { width: Math.max(1, Math.min(Math.round(widthPx), LIMITS.brushWidthPx)) });
  }

  adjust(tool: StrokeToolName, change: Partial<Brush>): void {
    this.#change(tool, brushSchema.parse({ ...this.state.getState()[tool], ...change }));
  }

  choose(tool: StrokeToolName, { id, brush }: { readonly id: string; readonly brush: Brush }): void {
    this.adjust(tool, brush);
    this.state.setState(({ chosenIds }) => ({ chosenIds: { ...chosenIds, [tool]: id } }));
  }

  setColor(change: Partial<InkColor>): void {
    const { hex, alpha } = { ...this.state.getState().color, ...change };
    this.#change('color', { hex, alpha });
  }

  /** What to send to the server, if it lacks anything. */
  unsentRecord(): ToolSettingsRecord | undefined {
    const { brush, eraser, color, unsentAtMs, latestAtMs } = this.state.getState();
    if (Object.keys(unsentAtMs).length === 0) return undefined;
    return { brush, eraser, color, changedAt: new Date(latestAtMs).toISOString() };
  }

  /** Takes each part of the server's settings, unless it was changed here later. */
  merge(record: ToolSettingsRecord): void {
    const recordAtMs = Date.parse(record.changedAt);
    const state = this.state.getState();
    const [unsentAtMs, chosenIds] = [{ ...state.unsentAtMs }, { ...state.chosenIds }];
    const taken: Partial<Pick<ToolSettingsState, Part>> = {};
    for (const part of PARTS) {
      if ((unsentAtMs[part] ?? 0) > recordAtMs) continue;
      delete unsentAtMs[part];
      if (shallow(state[part], record[part])) continue;
      Object.assign(taken, { [part]: record[part] });
      if (part !== 'color') delete chosenIds[part];
    }
    const latestAtMs = Math.max(state.latestAtMs, recordAtMs);
    this.state.setState({ ...taken, chosenIds, unsentAtMs, latestAtMs });
  }

  #change<Changed extends Part>(part: Changed, value: ToolSettingsState[Changed]): void {
    const state = this.state.getState();
    if (shallow(state[part], value)) return;
    // It comes after every change known here, even if this device's clock is slow.
    const latestAtMs = Math.max(Date.now(), state.latestAtMs + 1);
    this.state.setState({
      [part]: value,
      latestAtMs,
      unsentAtMs: { ...state.unsentAtMs, [part]: latestAtMs },
    });
  }
}
