import { graphics } from '@pegbar/render/testing';
import type { SkImage } from '@shopify/react-native-skia';
import { expect, test } from 'vitest';
import { BUILT_IN_BRUSHES, BUILT_IN_ERASERS } from './built-in-brushes.ts';
import { brushPreview, tipPreview } from './previews.ts';
import { BLACK, newEngine, painted, line, Sheet } from './testing/strokes.ts';
import { BUILT_IN_TIPS } from './tips/built-in-tips.ts';

function expectDistinctAndVisible(images: SkImage[], size: { width: number; height: number }) {
  const sheets = images.map((image) => {
    expect({ width: image.width(), height: image.height() }).toEqual(size);
    return new Sheet((canvas) => canvas.drawImage(image, 0, 0), { x: 0, y: 0, ...size });
  });
  sheets.forEach((sheet, n) => {
    expect(sheet.totalInk()).toBeGreaterThan(10);
    expect(sheet.column(0).thickness + sheet.column(size.width - 1).thickness).toBe(0);
    for (const other of sheets.slice(0, n)) expect(sheet.largestDifferenceFrom(other)).toBeGreaterThan(60);
  });
}

test('each built-in brush and eraser has a preview of its own that fits the size', () => {
  const [engine, size] = [newEngine(), { width: 160, height: 48 }];
  for (const set of [BUILT_IN_BRUSHES, BUILT_IN_ERASERS]) {
    expectDistinctAndVisible(
      set.map(({ brush }) => brushPreview(graphics, engine, brush, { size, color: BLACK })),
      size,
    );
  }
});

test('each built-in tip has a picture of its own that fits the size', () => {
  const [engine, size] = [newEngine(), { width: 64, height: 64 }];
  expectDistinctAndVisible(
    BUILT_IN_TIPS.map(({ key }) => tipPreview(graphics, engine, key, { size, color: BLACK })),
    size,
  );
});

test.each([...BUILT_IN_BRUSHES, ...BUILT_IN_ERASERS])(
  '$name has a built-in tip, and marks at 1 px',
  ({ brush }) => {
    expect(newEngine().hasTip(brush.tipKey)).toBe(true);
    expect(painted({ ...brush, width: 1 }, line([20, 20], [220, 60])).totalInk()).toBeGreaterThan(5);
  },
);
