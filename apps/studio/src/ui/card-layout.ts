import type { Point } from '@pegbar/render';
import { space } from './tokens';

export const CARD_GAP = space.xl - space.xs;
const MIN_CARD_WIDTH = 228;

export type CardLayout = ReturnType<typeof cardLayout>;

const within = (value: number, count: number) => Math.max(0, Math.min(value, count - 1));

/** Where equal cards lie in as many columns as fit `width`. A card is a 16:9 picture with words below it. */
export function cardLayout(count: number, width: number, wordsHeight: number) {
  const columns = Math.max(1, Math.floor((width + CARD_GAP) / (MIN_CARD_WIDTH + CARD_GAP)));
  const columnWidth = (width + CARD_GAP) / columns;
  const cardWidth = columnWidth - CARD_GAP;
  const rowHeight = Math.ceil((cardWidth * 9) / 16 + wordsHeight) + CARD_GAP;
  const rows = Math.ceil(count / columns);
  return {
    columns,
    cardWidth,
    rowHeight,
    height: rows * rowHeight + CARD_GAP,

    cornerOf: (index: number): Point => ({
      x: (index % columns) * columnWidth,
      y: Math.floor(index / columns) * rowHeight + CARD_GAP,
    }),

    /** Of the nearest place. */
    indexAt({ x, y }: Point): number {
      const column = within(Math.floor((x + CARD_GAP / 2) / columnWidth), columns);
      const row = within(Math.floor((y - CARD_GAP / 2) / rowHeight), rows);
      return within(row * columns + column, count);
    },

    /** The cards in sight, and a row or two on either side. */
    drawnAt: (scrollY: number, viewHeight: number) => ({
      first: Math.max(0, Math.floor(scrollY / rowHeight) - 1) * columns,
      end: Math.min(count, (Math.ceil((scrollY + viewHeight) / rowHeight) + 2) * columns),
    }),
  };
}
