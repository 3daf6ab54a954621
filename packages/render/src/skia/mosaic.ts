import type { SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import { intersectionOf, rectOfSize, shiftedBy, unionOf, widened, type Rect } from '../geometry.ts';
import { ClipOp, FilterMode, MipmapMode, SkiaBlend, TileMode } from './enums.ts';
import { readPixels, type Pixels, type SkiaApi } from './graphics.ts';

const CELL_PX = 256;
/** A tile also holds this much of its neighbours, so that smoothing leaves no seam down to an eighth of full size. */
const APRON_PX = 8;

interface Sampling {
  readonly filter: (typeof FilterMode)[keyof typeof FilterMode];
  readonly mipmaps: (typeof MipmapMode)[keyof typeof MipmapMode];
}

/** The pixels of one cell of a mosaic. Rectangles in this file are in the base's pixels, unless a method is public. */
class Tile {
  readonly image: SkImage;
  readonly cell: Rect;
  #shaded: (Sampling & { readonly shader: SkShader }) | undefined;

  constructor(image: SkImage, cell: Rect) {
    this.image = image;
    this.cell = cell;
  }

  width(): number {
    return CELL_PX + 2 * APRON_PX;
  }

  height(): number {
    return this.width();
  }

  /** Kept, since a screenful of tiles is drawn for every frame of a stroke. */
  shaderFor(skia: SkiaApi, { filter, mipmaps }: Sampling): SkShader {
    if (this.#shaded?.filter === filter && this.#shaded.mipmaps === mipmaps) return this.#shaded.shader;
    this.#shaded?.shader.dispose();
    const matrix = skia.Matrix([1, 0, this.cell.x - APRON_PX, 0, 1, this.cell.y - APRON_PX, 0, 0, 1]);
    const shader = this.image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, mipmaps, matrix);
    matrix.dispose();
    this.#shaded = { filter, mipmaps, shader };
    return shader;
  }

  dispose(): void {
    this.#shaded?.shader.dispose();
    this.image.dispose();
  }
}

/** A layer's pixels in memory. */
export type Raster = SkImage | Mosaic;

/** Takes memory, and may be part of several mosaics. Whoever keeps them disposes it after the last. */
export type RasterPart = Pick<SkImage, 'width' | 'height' | 'dispose'>;

const keyOf = ({ x, y }: Rect) => `${x} ${y}`;

/** The whole cells that a rectangle touches. */
function cellsOver({ x, y, width, height }: Rect): Rect {
  const [left, top] = [CELL_PX * Math.floor(x / CELL_PX), CELL_PX * Math.floor(y / CELL_PX)];
  const span = (px: number) => CELL_PX * Math.ceil(px / CELL_PX);
  return { x: left, y: top, width: span(x + width - left), height: span(y + height - top) };
}

function cellsIn({ x, y, width, height }: Rect): Rect[] {
  const columns = width / CELL_PX;
  return Array.from({ length: (columns * height) / CELL_PX }, (_, n) => ({
    x: x + (n % columns) * CELL_PX,
    y: y + Math.floor(n / columns) * CELL_PX,
    width: CELL_PX,
    height: CELL_PX,
  }));
}

/**
 * A large image with some of its cells replaced by tiles, so that a stroke on it copies, and sends to the GPU,
 * only the cells that it touched. It never changes, and owns none of its parts.
 */
export class Mosaic {
  readonly #base: SkImage;
  readonly #tiles: ReadonlyMap<string, Tile>;
  /** All is transparent beyond it. */
  readonly #extent: Rect;
  #bareRects: Rect[] | undefined;

  private constructor(base: SkImage, tiles: ReadonlyMap<string, Tile>, extent: Rect) {
    this.#base = base;
    this.#tiles = tiles;
    this.#extent = extent;
  }

  static of(raster: Raster): Mosaic {
    return raster instanceof Mosaic ? raster : new Mosaic(raster, new Map(), rectOfRaster(raster));
  }

  width(): number {
    return this.#extent.width;
  }

  height(): number {
    return this.#extent.height;
  }

  get parts(): RasterPart[] {
    return [this.#base, ...this.#tiles.values()];
  }

  /** All that `withTiles` may ask for, after a change within a rectangle. */
  windowAround(rect: Rect): Rect {
    return this.#fromBase(widened(this.#cellsNear(rect), APRON_PX));
  }

  /** With new tiles wherever a change shows. Its top left stays where it is, until it is cropped. */
  withTiles(changed: Rect, imageOf: (rect: Rect) => SkImage): Mosaic {
    const tiles = new Map(this.#tiles);
    for (const cell of cellsIn(this.#cellsNear(changed)))
      tiles.set(keyOf(cell), new Tile(imageOf(this.#fromBase(widened(cell, APRON_PX))), cell));
    return new Mosaic(this.#base, tiles, this.#extent);
  }

  /** The rectangle must hold all of its ink, and may reach past its edges. */
  croppedTo(rect: Rect): Mosaic {
    return new Mosaic(this.#base, this.#tiles, this.#toBase(rect));
  }

  pixelsIn(rect: Rect): Pixels {
    const area = this.#toBase(rect);
    const data = new Uint8Array(4 * area.width * area.height);
    for (const { image, at, shown } of this.#piecesIn(area)) {
      const rows = readPixels(image, shiftedBy(shown, -at.x, -at.y)).data;
      const rowBytes = 4 * shown.width;
      for (let row = 0; row < shown.height; row++) {
        const start = 4 * ((shown.y - area.y + row) * area.width + shown.x - area.x);
        data.set(rows.subarray(row * rowBytes, (row + 1) * rowBytes), start);
      }
    }
    return { width: area.width, height: area.height, data };
  }

  /** Copies a rectangle of it, pixel for pixel, to the same place on a transparent canvas. */
  copyTo(skia: SkiaApi, canvas: SkCanvas, rect: Rect): void {
    const paint = skia.Paint();
    paint.setBlendMode(SkiaBlend.Src);
    paint.setAntiAlias(false);
    for (const { image, at, shown } of this.#piecesIn(this.#toBase(rect))) {
      canvas.save();
      canvas.clipRect(this.#fromBase(shown), ClipOp.Intersect, false);
      canvas.drawImage(image, at.x - this.#extent.x, at.y - this.#extent.y, paint);
      canvas.restore();
    }
    paint.dispose();
  }

  /** As a decal. No pixel is drawn twice, so any blend mode works, if the paint does not smooth its edges. */
  draw(skia: SkiaApi, canvas: SkCanvas, rect: Rect, paint: SkPaint, sampling: Sampling): void {
    const area = this.#toBase(rect);
    canvas.save();
    canvas.translate(-this.#extent.x, -this.#extent.y);
    const { Decal } = TileMode;
    const baseShader = this.#base.makeShaderOptions(Decal, Decal, sampling.filter, sampling.mipmaps);
    paint.setShader(baseShader);
    for (const bare of this.#bare()) {
      const shown = intersectionOf(bare, area);
      if (shown) canvas.drawRect(shown, paint);
    }
    for (const tile of this.#tiles.values()) {
      const shown = intersectionOf(tile.cell, area);
      if (!shown) continue;
      paint.setShader(tile.shaderFor(skia, sampling));
      canvas.drawRect(shown, paint);
    }
    paint.setShader(null);
    baseShader.dispose();
    canvas.restore();
  }

  #toBase(rect: Rect): Rect {
    return shiftedBy(rect, this.#extent.x, this.#extent.y);
  }

  #fromBase(rect: Rect): Rect {
    return shiftedBy(rect, -this.#extent.x, -this.#extent.y);
  }

  /** The cells whose tiles hold any of a rectangle, in their aprons too. */
  #cellsNear(rect: Rect): Rect {
    return cellsOver(widened(this.#toBase(rect), APRON_PX));
  }

  /** Where the base shows, or its smoothed edge may: runs of cells that have no tile. */
  #bare(): Rect[] {
    if (this.#bareRects) return this.#bareRects;
    const runs: Rect[] = [];
    for (const cell of cellsIn(cellsOver(widened(rectOfRaster(this.#base), APRON_PX)))) {
      if (this.#tiles.has(keyOf(cell))) continue;
      const last = runs.at(-1);
      if (last?.y === cell.y && last.x + last.width === cell.x) runs[runs.length - 1] = unionOf(last, cell);
      else runs.push(cell);
    }
    return (this.#bareRects = runs);
  }

  #piecesIn(area: Rect) {
    const whole = rectOfRaster(this.#base);
    return [
      ...this.#bare().map((run) => ({ image: this.#base, at: whole, own: intersectionOf(run, whole) })),
      ...[...this.#tiles.values()].map(({ image, cell }) => ({
        image,
        at: widened(cell, APRON_PX),
        own: cell,
      })),
    ].flatMap(({ image, at, own }) => {
      const shown = own && intersectionOf(own, area);
      return shown ? { image, at, shown } : [];
    });
  }
}

export function rectOfRaster(raster: Raster): Rect {
  return rectOfSize({ width: raster.width(), height: raster.height() });
}

export function partsOfRaster(raster: Raster): RasterPart[] {
  return raster instanceof Mosaic ? raster.parts : [raster];
}

export function pixelsOfRaster(raster: Raster, rect: Rect): Pixels {
  return raster instanceof Mosaic ? raster.pixelsIn(rect) : readPixels(raster, rect);
}
