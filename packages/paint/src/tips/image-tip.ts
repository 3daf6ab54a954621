import { LIMITS } from '@pegbar/model';
import { drawToImage, FilterMode, MipmapMode, readPixels, rectOfSize, type Graphics } from '@pegbar/render';
import type { SkImage } from '@shopify/react-native-skia';
import type { Tip } from './tip.ts';

/** Alpha becomes one minus luma. */
const DARKNESS_TO_ALPHA = [...Array<number>(15).fill(0), -0.2126, -0.7152, -0.0722, 0, 1];

/** A tip from a picture, which keeps its proportions: its longer side is the brush's width. */
export function imageTip(graphics: Graphics, key: string, picture: SkImage): Tip {
  const image = shapeOf(graphics, picture);
  const source = rectOfSize({ width: image.width(), height: image.height() });
  const sidePx = Math.max(source.width, source.height);
  const paint = graphics.skia.Paint();
  paint.setAntiAlias(true);
  return {
    key,
    outline: 'box',
    fringePx: 0.5,
    detailPx: Math.max(256, sidePx),
    cachedUpToPx: Infinity,
    sizesAnOctave: 64,
    draw(canvas, { width, height, alpha }) {
      paint.setAlphaf(alpha);
      canvas.scale(width / sidePx, height / sidePx);
      const [x, y] = [-source.width / 2, -source.height / 2];
      canvas.drawImageOptions(image, x, y, FilterMode.Linear, MipmapMode.Nearest, paint);
    },
    dispose() {
      paint.dispose();
      image.dispose();
    },
  };
}

/** A copy, no larger than the widest brush, whose alpha is the tip. */
function shapeOf(graphics: Graphics, picture: SkImage): SkImage {
  const { skia } = graphics;
  const fit = Math.min(1, LIMITS.brushWidthPx / Math.max(picture.width(), picture.height()));
  const rect = rectOfSize({
    width: Math.ceil(picture.width() * fit),
    height: Math.ceil(picture.height() * fit),
  });
  const paint = skia.Paint();
  paint.setAntiAlias(false);
  const copy = drawToImage(graphics, rect, (canvas) => {
    canvas.scale(rect.width / picture.width(), rect.height / picture.height());
    canvas.drawImageOptions(picture, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint);
  });
  if (hasTransparency(readPixels(copy, rect).data)) {
    paint.dispose();
    return copy;
  }
  const filter = skia.ColorFilter.MakeMatrix(DARKNESS_TO_ALPHA);
  paint.setColorFilter(filter);
  const darkness = drawToImage(graphics, rect, (canvas) => canvas.drawImage(copy, 0, 0, paint));
  for (const spent of [filter, paint, copy]) spent.dispose();
  return darkness;
}

function hasTransparency(rgba: Uint8Array): boolean {
  for (let n = 3, count = rgba.length; n < count; n += 4) if (rgba[n] !== 255) return true;
  return false;
}
