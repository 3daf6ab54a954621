import { IDENTITY, type Transform } from '@pegbar/model';
import { drawToImage, intersectionOf, translation } from '@pegbar/render';
import { graphics, pixelAt } from '@pegbar/render/testing';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyInk, BitmapTooLargeError, type Bitmap } from './apply-ink.ts';
import { brushWith } from './built-in-brushes.ts';
import type { Ink } from './ink.ts';
import { AREA, line, newEngine, range, sample, Sheet, strokeOf } from './testing/strokes.ts';

const PEN = brushWith({ width: 10 });
const RED = [255, 0, 0, 255];
const INK = [0, 0, 0, 255];
const NOTHING = [0, 0, 0, 0];

function block(width: number, height: number, transform: Transform = IDENTITY, color = '#FF0000'): Bitmap {
  const image = drawToImage(graphics, { x: 0, y: 0, width, height }, (canvas) =>
    canvas.clear(graphics.skia.Color(color)),
  );
  return { image, transform };
}

function rectOf({ image, transform }: Bitmap) {
  expect(transform.slice(0, 4)).toEqual([1, 0, 0, 1]);
  return { x: transform[4], y: transform[5], width: image.width(), height: image.height() };
}

function shown(bitmap: Bitmap | undefined, rect = AREA): Sheet {
  return new Sheet((canvas) => {
    if (bitmap) canvas.drawImage(bitmap.image, bitmap.transform[4], bitmap.transform[5]);
  }, rect);
}

test('a first stroke makes a bitmap cropped to its ink', () => {
  const { bitmap, changed } = applyInk(graphics, undefined, strokeOf(PEN, line([100, 50], [200, 50])))!;
  expect(rectOf(bitmap!)).toEqual({ x: 95, y: 45, width: 110, height: 10 });
  expect(changed).toEqual(rectOf(bitmap!));
});

test('a 50 % stroke that crosses itself gives alpha 128, and a second over it 192', () => {
  const crossing = [sample(50, 50), sample(250, 250), sample(250, 50), sample(50, 250)];
  const stroke = strokeOf({ ...PEN, opacity: 0.5 }, crossing);
  const once = applyInk(graphics, undefined, stroke)!.bitmap;
  const twice = applyInk(graphics, once, stroke)!.bitmap;
  expect([shown(once).alpha(150, 150), shown(twice).alpha(150, 150)]).toEqual([128, 192]);
});

test('half-transparent white is unchanged after painting beside it and reopening 20 times', async () => {
  const color = { hex: '#FFFFFF', alpha: 0.5 };
  let bitmap = applyInk(graphics, undefined, strokeOf(PEN, [sample(20, 20)], { color }))!.bitmap!;
  for (const n of range(0, 20)) {
    const { image, transform } = applyInk(graphics, bitmap, strokeOf(PEN, [sample(27 + n, 20)]))!.bitmap!;
    bitmap = { image: await graphics.decodeImage(await graphics.encodePng(image)), transform };
  }
  expect(pixelAt(bitmap.image, 5, 5)).toEqual([255, 255, 255, 128]);
});

test('erasing crops to what is left, and erasing it all empties the layer', () => {
  const base = block(100, 20, translation(50, 50));
  const wipe = (x: number, width: number) =>
    strokeOf({ ...PEN, width }, line([x, 0], [x, 200]), { mode: 'erase' });
  const { bitmap, changed } = applyInk(graphics, base, wipe(130, 61))!;
  expect(rectOf(bitmap!)).toEqual({ x: 50, y: 50, width: 50, height: 20 });
  expect(changed).toEqual({ x: 99, y: 50, width: 51, height: 20 });
  expect(applyInk(graphics, base, wipe(100, 200))).toEqual({ bitmap: undefined, changed: rectOf(base) });
});

test('a half-opaque eraser takes half, however often it crosses itself', () => {
  const eraser = strokeOf({ ...PEN, opacity: 0.5 }, [sample(10, 10), sample(90, 10), sample(10, 10)], {
    mode: 'erase',
  });
  expect(shown(applyInk(graphics, block(100, 20), eraser)!.bitmap).alpha(50, 10)).toBe(127);
});

test('ink that changes no pixel reports no change', () => {
  const diagonal = applyInk(graphics, undefined, strokeOf(PEN, line([20, 20], [200, 200])))!.bitmap;
  for (const mode of ['erase', 'alphaLocked'] as const) {
    for (const base of [undefined, diagonal, block(5, 5), block(5, 5, [2, 0, 0, 2, 0.5, 0])]) {
      expect(applyInk(graphics, base, strokeOf(PEN, line([120, 40], [180, 100]), { mode }))).toBeUndefined();
    }
  }
  expect(applyInk(graphics, diagonal, strokeOf(PEN, []))).toBeUndefined();
  expect(applyInk(graphics, diagonal, strokeOf({ ...PEN, opacity: 0 }, [sample(300, 9)]))).toBeUndefined();
});

test('alpha lock changes the colour and keeps the alpha', () => {
  const base = block(40, 40, translation(50, 50), '#FF000080');
  const stroke = strokeOf(PEN, line([0, 70], [200, 70]), {
    mode: 'alphaLocked',
    color: { hex: '#0000FF', alpha: 1 },
  });
  const { bitmap } = applyInk(graphics, base, stroke)!;
  expect(rectOf(bitmap!)).toEqual(rectOf(base));
  expect([pixelAt(bitmap!.image, 20, 20), pixelAt(bitmap!.image, 20, 2)]).toEqual([
    [0, 0, 255, 128],
    [255, 0, 0, 128],
  ]);
});

test('pixels that lie off the canvas are kept', () => {
  const { bitmap, changed } = applyInk(
    graphics,
    block(20, 20, translation(-1000, 40)),
    strokeOf(PEN, [sample(50, 50)]),
  )!;
  expect(rectOf(bitmap!)).toEqual({ x: -1000, y: 40, width: 1055, height: 20 });
  expect(changed).toEqual({ x: 45, y: 45, width: 10, height: 10 });
  expect([pixelAt(bitmap!.image, 0, 0), pixelAt(bitmap!.image, 1050, 10)]).toEqual([RED, INK]);
});

test('ink lands under the pen on a layer that was scaled and turned', () => {
  const base = block(40, 10, [0, 2, -2, 0, 120, 100]);
  const { bitmap, changed } = applyInk(graphics, base, strokeOf(PEN, [sample(110, 120)]))!;
  const sheet = shown(bitmap);
  expect([sheet.rgba(110, 120), sheet.rgba(110, 170), sheet.rgba(150, 105)]).toEqual([INK, RED, NOTHING]);
  // With the soft edge that the screen gave it.
  expect(rectOf(bitmap!)).toEqual({ x: 99, y: 99, width: 22, height: 82 });
  expect(changed).toEqual({ x: 98, y: 98, width: 24, height: 84 });
});

test('a layer that would pass the size limit is refused, not cropped', () => {
  const faraway = block(10, 10, translation(-8190, 0));
  const paint = () => applyInk(graphics, faraway, strokeOf(PEN, [sample(50, 50)]));
  expect(paint).toThrow(BitmapTooLargeError);
  expect(paint).toThrow('8245 by 55 pixels, and the limit is 8192');
});

test('any ink can be applied, and loose bounds are tightened', () => {
  const paint = graphics.skia.Paint();
  const box = { x: 171, y: 93, width: 3, height: 130 };
  const ink: Ink = { bounds: AREA, mode: 'paint', draw: (canvas) => canvas.drawRect(box, paint) };
  const { bitmap, changed } = applyInk(graphics, undefined, ink)!;
  expect([rectOf(bitmap!), changed]).toEqual([box, box]);
});

test('the result is what the screen showed, and differs from the base only where it says', async () => {
  const engine = newEngine();
  const point = fc.tuple(fc.nat(120), fc.nat(90));
  const strokes = fc.record({
    from: point,
    to: point,
    width: fc.integer({ min: 1, max: 70 }),
    tipKey: fc.constantFrom('round', 'soft', 'crumbs'),
    mode: fc.constantFrom('paint', 'erase', 'alphaLocked'),
    hex: fc.constantFrom('#3A7BD5', '#FFCC00'),
  });
  const area = { x: 0, y: 0, width: 120, height: 90 };
  await fc.assert(
    fc.property(fc.array(strokes, { minLength: 3, maxLength: 6 }), (steps) => {
      let base: Bitmap | undefined;
      for (const { from, to, width, tipKey, mode, hex } of steps) {
        const stroke = strokeOf(brushWith({ tipKey, width }), line(from, to), {
          engine,
          area,
          mode,
          color: { hex, alpha: 1 },
        });
        const old = base;
        const screen = new Sheet((canvas) => {
          if (old) canvas.drawImage(old.image, old.transform[4], old.transform[5]);
          stroke.draw(canvas);
        }, area);
        const result = applyInk(graphics, old, stroke);
        base = result ? result.bitmap : old;
        const [before, after] = [shown(old, area), shown(base, area)];
        expect(after.largestDifferenceFrom(screen)).toBe(0);
        const strays = range(0, area.width * area.height).filter((n) => {
          const pixel = { x: n % area.width, y: Math.floor(n / area.width), width: 1, height: 1 };
          const differs = before.data.readInt32LE(4 * n) !== after.data.readInt32LE(4 * n);
          return differs && !(result && intersectionOf(result.changed, pixel));
        });
        expect(strays).toEqual([]);
      }
    }),
    { seed: 3, numRuns: 20 },
  );
});
