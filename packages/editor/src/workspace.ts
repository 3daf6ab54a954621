import { createStrokeEngine } from '@pegbar/paint';
import type { Graphics } from '@pegbar/render';
import { BitmapFiles, OpenShots, type Clock, type DeviceStore, type ServerApi } from '@pegbar/sync';
import { BitmapImages } from './bitmaps/bitmap-images.ts';
import { ToolSettings } from './tools/tool-settings.ts';

/** All that the editor takes from the platform that it runs on. */
export interface Platform {
  readonly graphics: Graphics;
  readonly store: DeviceStore;
  readonly api: ServerApi;
  readonly clock: Clock;
  readonly requestFrame: (run: () => void) => void;
  readonly newId: () => string;
  readonly random: () => number;
  /** Shows the user a short message. */
  readonly notify: (message: string) => void;
}

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** What a signed-in person's shots share, and what goes on when none is open. */
export async function openWorkspace(platform: Platform) {
  const { graphics, store, api, clock } = platform;
  const settings = await ToolSettings.load(store, clock);
  const files = new BitmapFiles(store, api);
  const images = new BitmapImages(graphics, files, clock);
  const strokes = createStrokeEngine(graphics);
  const shots = new OpenShots({
    ...platform,
    files,
    encode: (key) => images.encodePng(key),
    forget: (key) => images.forget(key),
  });
  return {
    platform,
    settings,
    images,
    strokes,
    shots,
    async close(): Promise<void> {
      await shots.close();
      images.dispose();
      strokes.dispose();
    },
  };
}
