import { ClipOp, type Graphics, type Rect, type Size } from '@pegbar/render';
import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

const letOthersRun = () => new Promise((resolve) => setTimeout(resolve, 0));

/** Makes a large image a little at a time, so that the pen and the screen get their turns. */
export async function drawInBands(
  graphics: Graphics,
  size: Size,
  bandPixels: number,
  draw: (canvas: SkCanvas, band: Rect) => void,
): Promise<SkImage> {
  const bandRows = Math.ceil(bandPixels / size.width);
  const surface = graphics.makeSurface(size.width, size.height);
  const canvas = surface.getCanvas();
  for (let y = 0; y < size.height; y += bandRows) {
    await letOthersRun();
    const band = { x: 0, y, width: size.width, height: bandRows };
    canvas.save();
    canvas.clipRect(band, ClipOp.Intersect, false);
    draw(canvas, band);
    canvas.restore();
  }
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}
