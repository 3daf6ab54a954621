import { drawToImage } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { brushWith } from '../built-in-brushes.ts';
import { line, newEngine, painted, sample } from '../testing/strokes.ts';

/** A picture twice as wide as it is high, with a colour for each half. */
function halves(left: string, right: string, width = 80) {
  return drawToImage(graphics, { x: 0, y: 0, width, height: width / 2 }, (canvas) => {
    canvas.clear(graphics.skia.Color(right));
    canvas.clipRect({ x: 0, y: 0, width: width / 2, height: width }, 1, false);
    canvas.clear(graphics.skia.Color(left));
  });
}

function dabOf(picture: ReturnType<typeof halves>, rotation = 0) {
  const engine = newEngine();
  expect(engine.hasTip('mine')).toBe(false);
  engine.addTip('mine', picture);
  picture.dispose();
  expect(engine.hasTip('mine')).toBe(true);
  return painted(brushWith({ tipKey: 'mine', width: 40, rotation }), [sample(100, 100)], { engine });
}

test('a picture with transparency gives its alpha, in its own proportions', () => {
  const dab = dabOf(halves('#FFFFFFFF', '#00000040'));
  expect([dab.rgba(90, 100), dab.alpha(110, 100)]).toEqual([[0, 0, 0, 255], 64]);
  expect(dab.column(90).thickness).toBeCloseTo(20, 0);
});

test.each([80, 1500])('an opaque picture %i px wide gives its darkness', (width) => {
  const dab = dabOf(halves('#FFFFFF', '#404040', width));
  expect([dab.alpha(90, 100), dab.alpha(110, 100)]).toEqual([0, 191]);
});

test('rotation turns a tip clockwise', () => {
  const dab = dabOf(halves('#FFFFFF', '#000000'), 90);
  expect([dab.alpha(100, 90), dab.alpha(100, 110)]).toEqual([0, 255]);
});

test('an unknown tip draws as the round one, until it is added', () => {
  const engine = newEngine();
  const paint = (tipKey: string) =>
    painted(brushWith({ tipKey, width: 12 }), line([20, 20], [90, 70]), { engine });
  expect(paint('late').largestDifferenceFrom(paint('round'))).toBe(0);
  engine.addTip('late', halves('#FFFFFF', '#000000'));
  expect(paint('late').largestDifferenceFrom(paint('round'))).toBe(255);
});
