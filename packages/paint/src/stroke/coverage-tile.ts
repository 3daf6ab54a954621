import type { Graphics, Rect } from '@pegbar/render';
import type { SkCanvas, SkImage, SkSurface } from '@shopify/react-native-skia';

/** Touched pixels are noted by the cell, with a row of cells in the bits of one integer. */
const CELL_PX = 8;
const CELLS_A_SIDE = 31;
export const TILE_PX = CELL_PX * CELLS_A_SIDE;
/** A tile also holds this much of its neighbours, so that filtering across its edge leaves no seam. */
export const APRON_PX = 4;

/** Up to here a disc touches about the same cells as its box. */
const SMALL_DAB_PX = 3 * CELL_PX;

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

  /** Gives the canvas, in the coverage's coordinates, for drawing within a box or the disc that fills it. */
  open(left: number, top: number, right: number, bottom: number, isDisc: boolean): SkCanvas {
    if (this.snapshot) {
      this.snapshot.dispose();
      this.snapshot = undefined;
    }
    const { x, y } = this.rect;
    const skipsCorners = isDisc && bottom - top > SMALL_DAB_PX;
    let columns = columnsBetween(left - x, right - x);
    for (let row = cellAt(top - y), lastRow = cellAt(bottom - 1 - y); row <= lastRow; row++) {
      if (skipsCorners) {
        const inset = discInset(top, bottom, y + row * CELL_PX);
        columns = columnsBetween(left + inset - x, right - inset - x);
      }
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

/** How far a disc's sides stay from its box's within a row of cells, less a margin for rounding and fringe. */
function discInset(top: number, bottom: number, rowTop: number): number {
  const radius = (bottom - top) / 2;
  const middle = top + radius;
  const offCentre = Math.min(radius, Math.max(0, rowTop - middle - 1, middle - rowTop - CELL_PX - 1));
  return Math.max(0, Math.floor(radius - Math.sqrt(radius * radius - offCentre * offCentre)) - 1);
}

function columnsBetween(leftPx: number, rightPx: number): number {
  return (-1 << cellAt(leftPx)) & (-1 >>> (31 - cellAt(rightPx - 1)));
}

function cellAt(offsetPx: number): number {
  return offsetPx <= 0 ? 0 : offsetPx >= TILE_PX ? CELLS_A_SIDE - 1 : (offsetPx / CELL_PX) | 0;
}
