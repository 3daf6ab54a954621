import { IDENTITY, layersIn, shotLength } from '@pegbar/model';
import { readPixels, rectOfSize } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import sharp from 'sharp';
import { until } from '../../packages/editor/src/testing/index.ts';
import { ROOM, SHOT_SIZE, type Shot } from './player.ts';

const MOST_FRAMES = 16;

const framesOf = (shot: Shot) =>
  Array.from({ length: Math.min(shotLength(shot.content()), MOST_FRAMES) }, (_, i) => i + 1);

/** A display of the room's size, for the device to draw on. */
export function smallDisplay(shot: Shot) {
  const { screen, view, cursor } = shot.editor;
  const surface = graphics.makeSurface(ROOM.width, ROOM.height);
  let wholeFrame: number | undefined;
  view.setRoom(ROOM);
  screen.showOn({
    pixelRatio: 1,
    label: (frame) => (wholeFrame = frame),
    draw(paint) {
      surface.getCanvas().clear(Float32Array.of(0, 0, 0, 0));
      paint(surface.getCanvas());
    },
  });

  /** What the display shows inside the frame, for the shot's first frames. */
  async function film(): Promise<Uint8Array[]> {
    const pictures: Uint8Array[] = [];
    for (const frame of framesOf(shot)) {
      cursor.seek(frame + 1, shot.content().sequences[0]?.id);
      wholeFrame = undefined;
      cursor.seek(frame);
      await until(() => wholeFrame === frame, shot.drawFrame);
      const image = surface.makeImageSnapshot();
      pictures.push(readPixels(image, rectOfSize(SHOT_SIZE)).data);
      image.dispose();
    }
    return pictures;
  }

  return { film, dispose: () => surface.dispose() };
}

/** The same frames, as the server's own compositor draws them. */
export async function serversFilm(shot: Shot): Promise<Uint8Array[]> {
  const pictures: Uint8Array[] = [];
  for (const frame of framesOf(shot)) {
    const png = await shot.api.download(`/shots/${shot.id}/frames/${frame}.png?guides`);
    pictures.push(await sharp(png).ensureAlpha().raw().toBuffer());
  }
  return pictures;
}

/** The pixels of every layer, also those that are hidden or lie outside the frame. */
export async function layerPixels({ content, workspace: { images } }: Shot): Promise<Uint8Array[]> {
  const keys = [...new Set(layersIn(content().sequences).flatMap(({ bitmapKey }) => bitmapKey ?? []))].sort();
  const claim = images.claim('edit');
  const pixels: Uint8Array[] = [];
  for (const key of keys) {
    claim.want([key]);
    await until(() => images.statusOf([key]) !== 'loading');
    const image = images.get(key)!;
    pixels.push(readPixels(image, rectOfSize({ width: image.width(), height: image.height() })).data);
  }
  claim.release();
  return pixels;
}

/** For each picture, the largest difference in any channel of any pixel. */
export function differencesOf(film: readonly Uint8Array[], other: readonly Uint8Array[]): number[] {
  return film.map((picture, frame) =>
    picture.reduce((most, value, i) => Math.max(most, Math.abs(value - other[frame]![i]!)), 0),
  );
}

/** Puts away all that the screen shows besides the artwork, and shows that at its own size. */
export function showOnlyArtwork({ editor, timeline }: Shot): void {
  const { view, lightTable, notes } = editor;
  editor.toolMode.choose('fill');
  editor.mover.letGo();
  editor.clipboard.deselect();
  editor.preferences.setState({ showsSafeAreas: false });
  if (lightTable.shifter.isShifting) lightTable.shifter.toggle();
  lightTable.onion.setEnabled(false);
  notes.setReading(false);
  notes.clearLightTable();
  timeline.repeating.setState({ isOpen: false });
  view.showStage(false);
  view.state.setState({ transform: IDENTITY, fitted: false, mirrored: false });
}
