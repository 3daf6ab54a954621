import { createCanvas, Image, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Transform } from '@pegbar/model';
import { compose, invert, translation, type Size } from '@pegbar/render/compositor';
import { releaseCanvas } from './release.ts';

// The app draws a resampled bitmap with Skia's decal edges and mipmaps. Here a clear margin stands for those edges,
// and the mipmaps are made by hand, in the way that Skia makes them.

/** Wide enough for `drawImage`'s own hard edge to lie where nothing shows. */
const MARGIN_PX = 2;
/**
 * Skia has a shortcut for upright bitmaps that places them only to a sixteenth of a pixel, so a slow pan would step.
 * It does not take it for one that leans, however little.
 */
const LEANING: Transform = [1, 1e-9, 0, 1, 0, 0];

/** Pixels of `size`, which lie `inset` from each edge of their picture. */
interface Level {
  readonly picture: Image | Canvas;
  readonly size: Size;
  readonly inset: number;
}

export const bytesOf = ({ width, height }: Size) => 4 * width * height;

function release({ picture }: Level): void {
  if (picture instanceof Image) picture.src = '';
  else releaseCanvas(picture);
}

function redrawn({ picture, inset }: Level, size: Size, transform: Transform): Level {
  const canvas = createCanvas(size.width + 2 * MARGIN_PX, size.height + 2 * MARGIN_PX);
  const context = canvas.getContext('2d');
  context.rect(MARGIN_PX, MARGIN_PX, size.width, size.height);
  context.clip();
  context.imageSmoothingQuality = 'low';
  context.transform(...compose(translation(MARGIN_PX, MARGIN_PX), transform));
  context.drawImage(picture, -inset, -inset);
  return { picture: canvas, size, inset: MARGIN_PX };
}

function halved(level: Level): Level {
  // An odd side is first made even by averaging neighbours, which gives the weights 1, 2, 1 in the end.
  const [oddX = 0, oddY = 0] = [level.size.width, level.size.height].map((side) => (side > 1 ? side % 2 : 0));
  const size = { width: level.size.width - oddX, height: level.size.height - oddY };
  const even = oddX || oddY ? redrawn(level, size, translation(-oddX / 2, -oddY / 2)) : level;
  const [width, height] = [Math.ceil(size.width / 2), Math.ceil(size.height / 2)];
  const half = redrawn(even, { width, height }, [width / size.width, 0, 0, height / size.height, 0, 0]);
  if (even !== level) release(even);
  return half;
}

/** How many times to halve a bitmap before drawing it. A fraction mixes two sizes. */
export function mipmapLevel({ width, height }: Size, transform: Transform): number {
  const [a, b, c, d] = invert(transform);
  const level = Math.log2(Math.max(Math.hypot(a, b), Math.hypot(c, d))) - 0.5;
  return Math.max(0, Math.min(level, Math.floor(Math.log2(Math.max(width, height)))));
}

/** A decoded picture, and what is made to draw it smoothly: a camera move asks for the same on every frame. */
export class Bitmap {
  /** Each is half as large as the one before. */
  readonly #levels: [Level, ...Level[]];

  /** It takes the picture over, and frees it. */
  constructor(picture: Image | Canvas) {
    this.#levels = [{ picture, size: { width: picture.width, height: picture.height }, inset: 0 }];
  }

  get bytes(): number {
    return this.#levels.reduce((sum, { size }) => sum + bytesOf(size), 0);
  }

  /** On whole pixels. */
  drawAt(context: SKRSContext2D, x: number, y: number): void {
    const [{ picture, inset }] = this.#levels;
    context.drawImage(picture, x - inset, y - inset);
  }

  /** One of its sizes, scaled, turned or finely shifted. This changes the context's transform. */
  drawMipmap(context: SKRSContext2D, level: number, transform: Transform): void {
    const levels = this.#levels;
    const [whole] = levels;
    if (level === 0 && whole.inset === 0) {
      levels[0] = redrawn(whole, whole.size, translation(0, 0));
      release(whole);
    }
    while (levels.length <= level) levels.push(halved(levels.at(-1)!));
    const { picture, size, inset } = levels[level]!;
    const enlarged: Transform = [whole.size.width / size.width, 0, 0, whole.size.height / size.height, 0, 0];
    context.imageSmoothingQuality = 'low';
    context.transform(...compose(compose(transform, enlarged), LEANING));
    context.drawImage(picture, -inset, -inset);
  }

  release(): void {
    this.#levels.forEach(release);
  }
}
