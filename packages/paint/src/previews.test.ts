import { rectOfSize } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { BUILT_IN_BRUSHES, BUILT_IN_ERASERS, type NamedBrush } from './built-in-brushes.ts';
import { brushPreview, tipPreview } from './previews.ts';
import type { StrokeEngine } from './stroke/stroke-engine.ts';
import { BLACK, line, newEngine, painted, Sheet } from './testing/strokes.ts';
import { BUILT_IN_TIPS } from './tips/built-in-tips.ts';

const WIDE = { size: { width: 160, height: 48 }, color: BLACK };
const SQUARE = { size: { width: 64, height: 64 }, color: BLACK };

const strokesOf = (set: readonly NamedBrush[]) => (engine: StrokeEngine) =>
  set.map(({ brush }) => brushPreview(graphics, engine, brush, WIDE));
const tips = (engine: StrokeEngine) =>
  BUILT_IN_TIPS.map(({ key }) => tipPreview(graphics, engine, key, SQUARE));

test.each([
  ['brush', strokesOf(BUILT_IN_BRUSHES), WIDE.size],
  ['eraser', strokesOf(BUILT_IN_ERASERS), WIDE.size],
  ['tip', tips, SQUARE.size],
])('each built-in %s has a preview of its own that fits the size', (_, draw, size) => {
  const sheets = draw(newEngine()).map((image) => {
    expect({ width: image.width(), height: image.height() }).toEqual(size);
    return new Sheet((canvas) => canvas.drawImage(image, 0, 0), rectOfSize(size));
  });
  sheets.forEach((sheet, n) => {
    expect(sheet.totalInk()).toBeGreaterThan(10);
    expect(sheet.column(0).thickness + sheet.column(size.width - 1).thickness).toBe(0);
    for (const other of sheets.slice(0, n)) expect(sheet.largestDifferenceFrom(other)).toBeGreaterThan(60);
  });
});

test.each([...BUILT_IN_BRUSHES, ...BUILT_IN_ERASERS])(
  '$name has a built-in tip, and marks at 1 px',
  ({ brush }) => {
    expect(newEngine().hasTip(brush.tipKey)).toBe(true);
    expect(painted({ ...brush, width: 1 }, line([20, 20], [220, 60])).totalInk()).toBeGreaterThan(5);
  },
);
