import { AlphaType, ColorType } from '@pegbar/render';
import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';
import { RAIL_ROOM } from '@/features/canvas/width-rail';
import { display } from './native-display';
import type { ServerProcess } from './server';
import { addShot, createFilm, launchApp, press, signIn } from './studio';

// The presets' window is 750 points wide, a tablet. This stage leaves the canvas at its own size.
const MARGIN = 24;
const STAGE = { x: 0, y: 0, width: 1280 + 2 * RAIL_ROOM, height: 720 + 2 * MARGIN };

/** Where a pixel of the shot is in the drawing area. */
export const at = (x: number, y: number): [number, number] => [RAIL_ROOM + x, MARGIN + y];

/** Nothing lays views out under Jest, so this does it for the stage. */
export async function showEditor(): Promise<void> {
  fireEvent(await screen.findByTestId('stage'), 'layout', { nativeEvent: { layout: STAGE } });
}

export async function openNewShot(server: ServerProcess, email = 'ada@example.com'): Promise<void> {
  launchApp();
  await signIn(server, email);
  await createFilm('Pilot');
  await addShot('Ball');
  await press('Ball');
  await showEditor();
}

/** The colour that the native view was last given for a pixel of the shot. */
export function shownColor(x: number, y: number): number[] {
  const surface = Skia.Surface.Make(1, 1)!;
  const canvas = surface.getCanvas();
  const [left, top] = at(x, y);
  canvas.clear(Skia.Color('#00000000'));
  canvas.translate(-left, -top);
  if (display.picture) canvas.drawPicture(display.picture);
  const info = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const color = [...canvas.readPixels(0, 0, info)!];
  surface.dispose();
  return color;
}
