import {
  drawToImage,
  drawWithSkia,
  partsOfRaster,
  pixelsOfRaster,
  rectOfRaster,
  translation,
} from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { applyInk, applyInkInTiles, BitmapTooLargeError, suitsTiles } from './apply-ink.ts';
import { brushWith } from './built-in-brushes.ts';
import { createStrokeEngine } from './stroke/stroke-engine.ts';
import { line } from './testing/strokes.ts';

const engine = createStrokeEngine(graphics);

function strokeOf(from, to, { mode = 'paint', width = 30, hex = '#2040C0', opacity = 1 } = {}) {
  const style = { brush: brushWith({ width, opacity }), mode, color: { hex, alpha: 1 }, seed: 1 };
  const stroke = engine.begin(style, { x: -2_000, y: -2_000, width: 12_000, height: 4_000 });
  stroke.add(line(from, to));
  stroke.end();
  return stroke;
}

function block(width, height, x = 0, y = 0) {
  const image = drawToImage(graphics, { x: 0, y: 0, width, height }, (canvas) =>
    canvas.clear(graphics.skia.Color('#E0B070C0')),
  );
  return { image, transform: translation(x, y) };
}

const bytesOf = ({ image }) => Buffer.from(pixelsOfRaster(image, rectOfRaster(image)).data);

const STROKES = [
  [[20, 20], [560, 300], { opacity: 0.5 }],
  [[-300, -90], [100, 249], { hex: '#C02020' }],
  [[240, 0], [240, 400], { mode: 'erase' }],
  [[-400, 100], [900, 100], { mode: 'alphaLocked', hex: '#20C020' }],
  [[-330, -120], [-150, 60], { mode: 'erase', width: 200 }],
  [[590, -100], [590, 500], { mode: 'erase', width: 100 }],
  [[700, 600], [500, 200], {}],
];

function paintedBothWays() {
  let [whole, tiled] = [block(600, 300, -7, 5), block(600, 300, -7, 5)];
  return STROKES.map((each) => {
    const stroke = strokeOf(...each);
    const [plain, inTiles] = [applyInk(graphics, whole, stroke), applyInkInTiles(graphics, tiled, stroke)];
    [whole, tiled] = [plain.bitmap, inTiles.bitmap];
    return { plain, inTiles };
  });
}

test('painting in tiles gives the same pixels and the same crop, as a layer grows and shrinks', () => {
  for (const { plain, inTiles } of paintedBothWays()) {
    expect(inTiles.changed).toEqual(plain.changed);
    expect(inTiles.bitmap.transform).toEqual(plain.bitmap.transform);
    expect(rectOfRaster(inTiles.bitmap.image)).toEqual(rectOfRaster(plain.bitmap.image));
    expect(bytesOf(inTiles.bitmap).equals(bytesOf(plain.bitmap))).toBe(true);
  }
});

test.each([
  ['as it is', [1, 0, 0, 1, 200, 100]],
  ['by a fraction of a pixel', [1, 0, 0, 1, 200.3, 100.6]],
  ['turned and enlarged', [1.2, 0.5, -0.5, 1.2, 100, -50]],
])('tiles leave no seam when they are shown %s', (_, view) => {
  const { plain, inTiles } = paintedBothWays()[2];
  const shown = ({ image, transform }) => {
    const step = { type: 'bitmap', key: 'key', transform, blend: 'multiply', opacity: 0.8 };
    const [a, b, c, d, e, f] = view;
    const picture = drawToImage(graphics, { x: 0, y: 0, width: 850, height: 450 }, (canvas) => {
      canvas.concat([a, c, e, b, d, f, 0, 0, 1]);
      drawWithSkia(graphics.skia, canvas, [step], { imageOf: () => image });
    });
    return bytesOf({ image: picture });
  };
  const [expected, actual] = [shown(plain.bitmap), shown(inTiles.bitmap)];
  expect(expected.some((level) => level > 0)).toBe(true);
  expect(actual.reduce((most, level, i) => Math.max(most, Math.abs(level - expected[i])), 0)).toBeLessThan(3);
});

test('a stroke on a wide background makes only the tiles that it touches', () => {
  const [wide, stroke] = [block(3840, 720), strokeOf([1100, 100], [1200, 140])];
  expect([suitsTiles(wide, stroke), suitsTiles(block(1280, 720), stroke)]).toEqual([true, false]);
  const parts = partsOfRaster(applyInkInTiles(graphics, wide, stroke).bitmap.image);
  expect(parts.map((part) => (part === wide.image ? 'shared' : part.width()))).toEqual(['shared', 272]);
});

test('erasing all of it leaves no bitmap, and the limit holds', () => {
  const eraser = strokeOf([0, 20], [300, 20], { mode: 'erase', width: 200 });
  expect(applyInkInTiles(graphics, block(300, 40), eraser).bitmap).toBeUndefined();
  const far = strokeOf([8_200, 20], [8_210, 20]);
  expect(() => applyInkInTiles(graphics, block(300, 40), far)).toThrow(BitmapTooLargeError);
});
