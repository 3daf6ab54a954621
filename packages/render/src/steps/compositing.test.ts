import { BLEND_MODES, type BlendMode } from '@pegbar/model';
import { describe, expect, test } from 'vitest';
import { translation } from '../geometry.ts';
import {
  filled,
  largestDifference,
  RANDOM_CANVAS,
  randomLayers,
  renderWithSkia,
  sceneOf,
  type LayerSpec,
  type Rgba,
} from '../testing/index.ts';
import { referencePixel } from '../testing/reference.ts';
import { layerSteps } from './layer-steps.ts';

const paint = (color: Rgba, settings: LayerSpec = {}): LayerSpec => ({ pixels: filled(color), ...settings });
const red = (alpha = 1, settings?: LayerSpec) => paint([255, 0, 0, alpha], settings);
const blue = (alpha = 1, settings?: LayerSpec) => paint([0, 0, 255, alpha], settings);
const below = paint([204, 102, 51, 1]); // 0.8, 0.4, 0.2
const above = (settings: LayerSpec) => paint([102, 204, 153, 1], settings); // 0.4, 0.8, 0.6

/** `expected` is premultiplied, from 0 to 1. */
function expectPixel(specs: LayerSpec[], expected: number[]) {
  const { layers, bitmaps } = sceneOf(specs);
  const { data } = renderWithSkia(layerSteps(layers), bitmaps, { size: { width: 1, height: 1 } });
  const wanted = expected.map((value) => Math.round(value * 255));
  expect(largestDifference(data, wanted), `${data.join()} should be ${wanted.join()}`).toBeLessThanOrEqual(1);
}

const BLENDED: Record<BlendMode, number[]> = {
  normal: [0.4, 0.8, 0.6, 1],
  multiply: [0.32, 0.32, 0.12, 1],
  screen: [0.88, 0.88, 0.68, 1],
  overlay: [0.76, 0.64, 0.24, 1],
  add: [1, 1, 0.8, 1],
  darken: [0.4, 0.4, 0.2, 1],
  lighten: [0.8, 0.8, 0.6, 1],
};

describe.each(BLEND_MODES)('%s', (blendMode) => {
  const blended = BLENDED[blendMode];

  test('follows its formula', () => expectPixel([below, above({ blendMode })], blended));

  test('gives the layer itself where nothing lies below', () => {
    expectPixel([above({ blendMode, opacity: 0.5 })], [0.2, 0.4, 0.3, 0.5]);
  });

  test('reaches through a group, whose opacity fades the result', () => {
    const children = [above({ blendMode })];
    expectPixel([below, { children }], blended);
    const halfway = [0.8, 0.4, 0.2, 1].map((value, i) => (value + blended[i]!) / 2);
    expectPixel([below, { children, opacity: 0.5 }], halfway);
    expectPixel([below, { children, mask: red(0.5) }], halfway);
  });

  test('stays inside a flattened group', () => {
    expectPixel([below, { passThrough: false, children: [above({ blendMode })] }], BLENDED.normal);
  });

  test('applies to a flattened group as to a layer', () => {
    expectPixel([below, { passThrough: false, blendMode, children: [red(), above({})] }], blended);
  });

  test("recolours a soft base, and keeps the base's alpha", () => {
    const expected = blended.map((value) => value * 0.6);
    expectPixel([paint([204, 102, 51, 0.6]), above({ blendMode, clipped: true })], expected);
  });
});

describe('a group', () => {
  test('fades as a whole, so its lower layers do not show through', () => {
    expectPixel([{ opacity: 0.5, children: [red(), blue()] }], [0, 0, 0.5, 0.5]);
    expectPixel([{ opacity: 0.5, children: [red(), blue(1, { blendMode: 'screen' })] }], [0.5, 0, 0.5, 0.5]);
  });

  test('hides its layers with it', () => {
    expectPixel([red(), { visible: false, children: [blue()] }], [1, 0, 0, 1]);
  });

  test('ignores its blend mode while it passes through', () => {
    expectPixel([red(), { blendMode: 'multiply', children: [blue()] }], [0, 0, 1, 1]);
  });

  test('adds to the solid share of a soft backdrop and covers the rest, when it is faded', () => {
    const glow = { opacity: 0.5, children: [blue(1, { blendMode: 'add' })] };
    expectPixel([red(0.6), glow], [0.6, 0, 0.5, 0.8]);
  });
});

describe('clipping', () => {
  const clipped = { clipped: true };

  test('never thickens a soft edge, however many layers share the base', () => {
    expectPixel([red(0.4), blue(1, clipped), blue(1, clipped), blue(1, clipped)], [0, 0, 0.4, 0.4]);
  });

  test('uses the shared base, not the clipped layer in between', () => {
    expectPixel([red(), red(0, clipped), blue(0.5, clipped)], [0.5, 0, 0.5, 1]);
  });

  test("takes the base's opacity, visibility, mask and blend mode", () => {
    expectPixel([red(1, { opacity: 0.5 }), blue(1, clipped)], [0, 0, 0.5, 0.5]);
    expectPixel([below, red(1, { visible: false }), blue(1, clipped)], [0.8, 0.4, 0.2, 1]);
    expectPixel([red(1, { mask: red(0.4) }), blue(1, clipped)], [0, 0, 0.4, 0.4]);
    expectPixel([below, red(1, { blendMode: 'multiply' }), above(clipped)], BLENDED.multiply);
  });

  test('shows nothing on an empty base', () => expectPixel([red(), {}, blue(1, clipped)], [1, 0, 0, 1]));

  test('does nothing without a base, and does not look outside its group for one', () => {
    expectPixel([red(0.4, clipped), blue(1, clipped)], [0, 0, 1, 1]);
    expectPixel([red(0.4), { children: [blue(1, clipped)] }], [0, 0, 1, 1]);
  });

  test('never takes a mask as its base', () => {
    expectPixel([red(0.4, { mask: red(1) }), blue(1, clipped)], [0, 0, 0.4, 0.4]);
  });

  test('flattens a group that is a base', () => {
    const base = { children: [above({ blendMode: 'multiply' })] };
    expectPixel([below, base, blue(0.5, clipped)], [0.2, 0.4, 0.8, 1]);
  });

  test('lets a clipped group blend with the base', () => {
    const shadows = { clipped: true, children: [above({ blendMode: 'multiply' })] };
    expectPixel([paint([204, 102, 51, 0.5]), shadows], [0.16, 0.16, 0.06, 0.5]);
  });
});

describe('a mask', () => {
  test('reveals by its alpha and opacity, and is not drawn', () => {
    expectPixel([red(1, { mask: blue(0.8, { opacity: 0.5 }) })], [0.4, 0, 0, 0.4]);
  });

  test('leaves alone what lies below its target', () => {
    expectPixel([blue(), red(1, { mask: blue(0.4) })], [0.4, 0, 0.6, 1]);
  });

  test('is off while hidden', () => {
    expectPixel([red(1, { mask: blue(0.4, { visible: false }) })], [1, 0, 0, 1]);
  });

  test('reveals nothing when it is empty, or beyond its bitmap', () => {
    expectPixel([red(1, { mask: {} })], [0, 0, 0, 0]);
    expectPixel([red(1, { mask: blue(1, { transform: translation(1, 0) }) })], [0, 0, 0, 0]);
  });

  test('limits a group as a whole', () => {
    expectPixel([{ children: [red(), blue()], mask: red(0.4) }], [0, 0, 0.4, 0.4]);
  });
});

test.each([false, true])('random trees match the formulas at every pixel (recorded: %s)', (recorded) => {
  const { width, height } = RANDOM_CANVAS;
  for (let seed = 0; seed < 200; seed++) {
    // On a soft backdrop, a faded group follows the reference only for these modes: see `drawFade`.
    const specs = randomLayers(seed, { fadedModes: ['normal', 'multiply', 'screen'] });
    const { layers, bitmaps } = sceneOf(specs);
    const { data } = renderWithSkia(layerSteps(layers), bitmaps, { size: RANDOM_CANVAS, recorded });
    const expected = Array.from({ length: width * height }, (_, i) =>
      referencePixel(specs, i % width, Math.floor(i / width)),
    );
    expect.soft(largestDifference(data, expected.flat()), `seed ${seed}`).toBeLessThanOrEqual(3);
  }
});
