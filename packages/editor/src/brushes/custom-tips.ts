import { formatTipKey, LIMITS, type BrushTip } from '@pegbar/model';
import { DEFAULT_BRUSH, type StrokeEngine } from '@pegbar/paint';
import { ProblemError } from '@pegbar/sync';
import { createStore } from 'zustand/vanilla';
import { decodeImportedImage } from '../images/index.ts';
import type { Platform } from '../platform.ts';
import type { ToolSettings } from '../tools/tool-settings.ts';

const STORE_PREFIX = 'tip:';
const TOOLS = ['brush', 'eraser'] as const;

/** The tips that a user made from pictures. The server holds them, and the device keeps a copy of each. */
export class CustomTips {
  /** Changes whenever the stroke engine gains a tip. */
  readonly state = createStore(() => ({ loadedCount: 0 }));

  readonly #platform: Platform;
  readonly #strokes: StrokeEngine;
  readonly #settings: ToolSettings;
  readonly #loading = new Map<string, Promise<boolean>>();
  readonly #unsubscribe: () => void;
  #hasAll = false;
  #isDisposed = false;

  constructor(platform: Platform, strokes: StrokeEngine, settings: ToolSettings) {
    this.#platform = platform;
    this.#strokes = strokes;
    this.#settings = settings;
    for (const tool of TOOLS) void this.load(settings.state.getState()[tool].tipKey);
    this.#unsubscribe = settings.state.subscribe((state, before) => {
      for (const tool of TOOLS)
        if (state[tool].tipKey !== before[tool].tipKey) void this.#loadOrSay(state[tool].tipKey);
    });
  }

  /** Gives the stroke engine a tip, if it lacks it. False if neither the device nor the server has it to give. */
  load(key: string): Promise<boolean> {
    if (this.#strokes.hasTip(key)) return Promise.resolve(true);
    const loading =
      this.#loading.get(key) ??
      this.#fileOf(key)
        .then((png) => this.#giveToEngine(key, png))
        .catch(() => false)
        .finally(() => this.#loading.delete(key));
    this.#loading.set(key, loading);
    return loading;
  }

  /** Makes a tip of an image file, and gives its key. */
  async add(userId: string, file: Uint8Array): Promise<string> {
    const { graphics, api, newId } = this.#platform;
    const side = LIMITS.tipSidePx;
    const image = await decodeImportedImage({ graphics, api }, file, { width: side, height: side });
    const png = await graphics.encodePng(image).finally(() => image.dispose());
    const key = formatTipKey({ userId, tipId: newId() });
    await api.uploadPng(key, png);
    await this.#keep(key, png);
    await this.#giveToEngine(key, png);
    return key;
  }

  async remove(key: string): Promise<void> {
    const { api, store } = this.#platform;
    await api.json('DELETE', `/media/${key}`);
    for (const tool of TOOLS)
      if (this.#settings.state.getState()[tool].tipKey === key)
        this.#settings.adjust(tool, { tipKey: DEFAULT_BRUSH.tipKey });
    await store.write({ remove: [STORE_PREFIX + key] });
  }

  /** Makes the device's copies match the server's list, so that every saved brush works offline. */
  async fetchMissing(): Promise<void> {
    if (this.#hasAll) return;
    const { api, store } = this.#platform;
    // Read before the list, so that a tip that is added meanwhile is not taken for a deleted one.
    const strays = new Set(await store.keys(STORE_PREFIX));
    for (const { key } of await api.json<BrushTip[]>('GET', '/brush-tips'))
      if (!strays.delete(STORE_PREFIX + key)) await this.#fileOf(key).catch(unlessGone);
    if (strays.size > 0) await store.write({ remove: [...strays] });
    this.#hasAll = true;
  }

  /** Another device may have added or deleted tips since. */
  forgetList(): void {
    this.#hasAll = false;
  }

  dispose(): void {
    this.#isDisposed = true;
    this.#unsubscribe();
  }

  async #loadOrSay(key: string): Promise<void> {
    if (await this.load(key)) return;
    this.#platform.notify("This brush's tip is deleted or out of reach, so it draws with the round one.");
  }

  async #fileOf(key: string): Promise<Uint8Array> {
    const kept = await this.#platform.store.get(STORE_PREFIX + key);
    if (kept instanceof Uint8Array) return kept;
    const png = await this.#platform.api.download(`/media/${key}`);
    await this.#keep(key, png);
    return png;
  }

  /** A full device goes without its copy, and fetches the tip again next time. */
  async #keep(key: string, png: Uint8Array): Promise<void> {
    await this.#platform.store.write({ put: [[STORE_PREFIX + key, png]] }).catch(() => false);
  }

  async #giveToEngine(key: string, png: Uint8Array): Promise<true> {
    const image = await this.#platform.graphics.decodeImage(png);
    if (!this.#isDisposed) this.#strokes.addTip(key, image);
    image.dispose();
    this.state.setState(({ loadedCount }) => ({ loadedCount: loadedCount + 1 }));
    return true;
  }
}

function unlessGone(error: unknown): void {
  if (!(error instanceof ProblemError && error.problem.status === 404)) throw error;
}
