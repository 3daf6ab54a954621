import { createStrokeEngine } from '@pegbar/paint';
import { BitmapFiles, DeviceCache, NoteOutbox, OfflineShots, OpenShots } from '@pegbar/sync';
import { BitmapImages } from './bitmaps/bitmap-images.ts';
import { openBrushLibrary } from './brushes/index.ts';
import { loadFillSettings } from './fill/index.ts';
import { loadNotePen } from './notes/note-pen.ts';
import type { Platform } from './platform.ts';
import { loadPreferences } from './preferences.ts';
import { createClipboard } from './selection/clipboard.ts';
import { soundFilesOf } from './sound/sound-files-of.ts';
import { ToolSettings } from './tools/tool-settings.ts';

export type Workspace = Awaited<ReturnType<typeof openWorkspace>>;

/** What a signed-in person's shots share, and what goes on when none is open. */
export async function openWorkspace(device: Platform) {
  const cache = new DeviceCache(device);
  const platform: Platform = { ...device, store: cache.store };
  const { graphics, store, api, clock } = platform;
  const settings = await ToolSettings.load(platform);
  const files = new BitmapFiles(store, api);
  const images = new BitmapImages(graphics, files, clock);
  const strokes = createStrokeEngine(graphics);
  const brushes = openBrushLibrary(platform, strokes, settings);
  const fillSettings = await loadFillSettings(platform);
  const preferences = await loadPreferences(platform);
  const shots = new OpenShots({
    ...platform,
    files,
    encode: (key) => images.encodePng(key),
    forget: (key) => images.forget(key),
    holdFiles: cache.holdFiles,
  });
  const notes = await NoteOutbox.open({ ...platform, files, shots });
  const notePen = await loadNotePen(platform);
  const offline = new OfflineShots({ ...platform, cache, shots, soundFilesOf });
  return {
    platform,
    settings,
    brushes,
    fillSettings,
    preferences,
    clipboard: createClipboard(),
    images,
    strokes,
    shots,
    notes,
    notePen,
    cache,
    offline,
    async close(): Promise<void> {
      offline.stop();
      notes.close();
      await shots.close();
      await cache.close();
      brushes.dispose();
      images.dispose();
      strokes.dispose();
    },
  };
}
