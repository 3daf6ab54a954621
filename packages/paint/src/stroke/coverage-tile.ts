import type { Graphics, Rect } from '@pegbar/render';
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';

/** Touched pixels are noted by the cell, with a row of cells in the bits of one integer. */
const CELL_PX = 8;
const CELLS_A_SIDE = 31;
export const TILE_PX = CELL_PX * CELLS_A_SIDE;
/** A tile also holds this much of its neighbours, so that filtering across its edge leaves no seam. */
export const APRON_PX = 4;

export class CoverageTile {
  /** The pixels that are its own, without the apron. */
  readonly rect: Rect;
  private readonly surface: SkSurface;
  private readonly canvas: SkCanvas;
  private readonly touchedCells = new Int32Array(CELLS_A_SIDE);
  private snapshot: SkImage | undefined;

  constructor(graphics: Graphics, x: number, y: number) {
    this.rect = { x, y, width: TILE_PX, height: TILE_PX };
    this.surface = graphics.makeSurface(TILE_PX + 2 * APRON_PX, TILE_PX + 2 * APRON_PX);
    this.canvas = this.surface.getCanvas();
    this.canvas.translate(APRON_PX - x, APRON_PX - y);
  }

  /** Gives the canvas, in the coverage's coordinates, for drawing within a box. */
  open(left: number, top: number, right: number, bottom: number): SkCanvas {
    if (this.snapshot) {
      this.snapshot.dispose();
      this.snapshot = undefined;
    }
    const { x, y } = this.rect;
    const columns = (-1 << cellAt(left - x)) & (-1 >>> (31 - cellAt(right - 1 - x)));
    for (let row = cellAt(top - y), lastRow = cellAt(bottom - 1 - y); row <= lastRow; row++) {
      this.touchedCells[row]! |= columns;
    }
    return this.canvas;
  }

  /** With the apron. It stays the same object, and so the same texture, until the tile is next opened. */
  image(): SkImage {
    return (this.snapshot ??= this.surface.makeImageSnapshot());
  }

  /** Rectangles that do not overlap, and hold all that was drawn. */
  touchedRects(): Rect[] {
    const rects: Rect[] = [];
    for (let row = 0, rows = 1; row < CELLS_A_SIDE; row += rows) {
      const cells = this.touchedCells[row]!;
      for (rows = 1; this.touchedCells[row + rows] === cells;) rows++;
      for (let column = 0; cells >>> column !== 0; column++) {
        const first = column;
        while ((cells >>> column) & 1) column++;
        if (column === first) continue;
        rects.push({
          x: this.rect.x + first * CELL_PX,
          y: this.rect.y + row * CELL_PX,
          width: (column - first) * CELL_PX,
          height: rows * CELL_PX,
        });
        if (column === CELLS_A_SIDE) break;
      }
    }
    return rects;
  }

  dispose(): void {
    this.snapshot?.dispose();
    this.surface.dispose();
  }
}

function cellAt(offsetPx: number): number {
  return offsetPx <= 0 ? 0 : offsetPx >= TILE_PX ? CELLS_A_SIDE - 1 : (offsetPx / CELL_PX) | 0;
}
