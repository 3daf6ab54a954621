import { imageFromPixels, type Point } from '@pegbar/render';
import { convertHsvToRgb } from 'culori/fn';
import { graphics } from '@/platform/graphics/graphics';
import { DISC, hueAt, SQUARE, type FieldShape } from './picker-geometry';

/** The pictures are smooth, so they lose nothing by being enlarged. */
const SIDE_PX = 96;

/** A picture that is made when it is first shown. `colorAt` gives premultiplied RGBA, from 0 to 1. */
function lazyPicture(colorAt: (point: Point) => readonly number[]): () => { uri: string } {
  let source: { uri: string } | undefined;
  const coordinate = (px: number) => (2 * px) / (SIDE_PX - 1) - 1;
  return () => {
    if (source) return source;
    const data = new Uint8Array(4 * SIDE_PX ** 2);
    for (let n = 0; n < SIDE_PX ** 2; n++) {
      const color = colorAt({ x: coordinate(n % SIDE_PX), y: coordinate(Math.floor(n / SIDE_PX)) });
      color.forEach((channel, i) => (data[4 * n + i] = Math.round(255 * channel)));
    }
    const image = imageFromPixels(graphics.skia, { width: SIDE_PX, height: SIDE_PX, data });
    source = { uri: `data:image/png;base64,${image.encodeToBase64()}` };
    image.dispose();
    return source;
  };
}

/** The white and black that, laid over any pure hue, give each point its saturation and value. */
function veilFor(shape: FieldShape) {
  return lazyPicture((point) => {
    const { s, v } = shape.hsvAt(point);
    const grey = v * (1 - s);
    return [grey, grey, grey, 1 - s * v];
  });
}

export const squareVeil = veilFor(SQUARE);
export const discVeil = veilFor(DISC);

export const hueWheel = lazyPicture((point) => {
  const { r, g, b } = convertHsvToRgb({ h: hueAt(point), s: 1, v: 1 });
  return [r, g, b, 1];
});
