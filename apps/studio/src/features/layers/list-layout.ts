export const ROW_HEIGHT = 52;
/** The settings under the current row. */
export const DETAILS_HEIGHT = 96;
export const INDENT = 16;
const FULL_INDENTS = 4;
const DEEP_INDENT = 2;
/** Rows drawn beyond each end of what shows, so that a fling meets no blank. */
const SPARE_ROWS = 6;

/** Deep groups step in less, so that their rows keep room for a name. */
export function indentOf(depth: number): number {
  return Math.min(depth, FULL_INDENTS) * INDENT + Math.max(0, depth - FULL_INDENTS) * DEEP_INDENT;
}

export type ListLayout = ReturnType<typeof listLayout>;

/** Rows of one height, of which the one at `openIndex` (or none, for -1) has its settings under it. */
export function listLayout(count: number, openIndex: number) {
  const topOf = (index: number) =>
    index * ROW_HEIGHT + (openIndex >= 0 && index > openIndex ? DETAILS_HEIGHT : 0);

  /** In rows from the top. All of the settings count as the very end of their row. */
  function rowAt(y: number): number {
    const pastOpenRow = openIndex < 0 ? 0 : y - (openIndex + 1) * ROW_HEIGHT;
    return (y - Math.max(0, Math.min(pastOpenRow, DETAILS_HEIGHT))) / ROW_HEIGHT;
  }

  /** The rows to draw, from `first` up to but not including `end`. */
  function drawnAt(scrollY: number, viewHeight: number) {
    return {
      first: Math.floor(rowAt(scrollY)) - SPARE_ROWS,
      end: Math.ceil(rowAt(scrollY + viewHeight)) + SPARE_ROWS,
    };
  }

  return { height: topOf(count), topOf, rowAt, drawnAt };
}
