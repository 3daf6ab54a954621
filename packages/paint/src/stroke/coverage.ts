import { intersectionOf, type Graphics, type Rect } from '@pegbar/render';
import type { SkCanvas } from '@shopify/react-native-skia';
import { APRON_PX, CoverageTile, TILE_PX } from './coverage-tile.ts';

/**
 * How much of each pixel a stroke covers, held as alpha alone, so that building up faint dabs cannot shift
 * the colour. Tiles are made as they are touched, and a frame copies only those that changed.
 *
 * Its own coordinates start at the area's top left, and one of its pixels spans `scale` canvas pixels.
 */
export class Coverage {
  readonly area: Rect;
  readonly scale: number;
  readonly tiles: CoverageTile[] = [];
  private readonly graphics: Graphics;
  private readonly width: number;
  private readonly height: number;
  private readonly columns: number;
  private readonly grid: (CoverageTile | undefined)[];
  /** Enlarging spreads each pixel into its neighbours. */
  private readonly spread: number;
  private left = Infinity;
  private top = Infinity;
  private right = -Infinity;
  private bottom = -Infinity;

  constructor(graphics: Graphics, area: Rect, scale: number) {
    this.graphics = graphics;
    this.area = area;
    this.scale = scale;
    this.spread = scale > 1 ? 1 : 0;
    this.width = Math.ceil(area.width / scale);
    this.height = Math.ceil(area.height / scale);
    this.columns = Math.ceil(this.width / TILE_PX);
    this.grid = Array<undefined>(this.columns * Math.ceil(this.height / TILE_PX));
  }

  /** In canvas coordinates. */
  get bounds(): Rect | undefined {
    if (this.tiles.length === 0) return undefined;
    const { left: x, top: y } = this;
    return this.onCanvas({ x, y, width: this.right - x, height: this.bottom - y });
  }

  /** The part of the area that a rectangle of these pixels lies on. */
  onCanvas({ x, y, width, height }: Rect): Rect | undefined {
    const { area, scale } = this;
    const rect = {
      x: area.x + x * scale,
      y: area.y + y * scale,
      width: width * scale,
      height: height * scale,
    };
    return intersectionOf(rect, area);
  }

  /** Whether anything within `reach` of a point could show. */
  isNear(x: number, y: number, reach: number): boolean {
    return x + reach > 0 && y + reach > 0 && x - reach < this.width && y - reach < this.height;
  }

  /** Lets `draw` paint on each tile under a box of whole pixels, or only on the disc that fills the box. */
  paint(
    left: number,
    top: number,
    right: number,
    bottom: number,
    isDisc: boolean,
    draw: (canvas: SkCanvas) => void,
  ): void {
    left -= this.spread;
    top -= this.spread;
    right += this.spread;
    bottom += this.spread;
    if (left < this.left) this.left = left;
    if (top < this.top) this.top = top;
    if (right > this.right) this.right = right;
    if (bottom > this.bottom) this.bottom = bottom;

    const firstColumn = (Math.max(0, left - APRON_PX) / TILE_PX) | 0;
    const endX = Math.min(this.width, right + APRON_PX);
    const endY = Math.min(this.height, bottom + APRON_PX);
    for (let row = (Math.max(0, top - APRON_PX) / TILE_PX) | 0; row * TILE_PX < endY; row++) {
      for (let column = firstColumn; column * TILE_PX < endX; column++) {
        const tile = this.grid[row * this.columns + column] ?? this.addTile(column, row);
        draw(tile.open(left, top, right, bottom, isDisc));
      }
    }
  }

  /** Also releases every tile. */
  clear(): void {
    for (const tile of this.tiles.splice(0)) tile.dispose();
    this.grid.fill(undefined);
    this.left = this.top = Infinity;
    this.right = this.bottom = -Infinity;
  }

  private addTile(column: number, row: number): CoverageTile {
    const tile = new CoverageTile(this.graphics, column * TILE_PX, row * TILE_PX);
    this.grid[row * this.columns + column] = tile;
    this.tiles.push(tile);
    return tile;
  }
}
