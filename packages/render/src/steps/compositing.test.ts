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

/** Premultiplied, from 0 to 1. */
function colorOf(specs: LayerSpec[]): number[] {
  const { layers, bitmaps } = sceneOf(specs);
  const { data } = renderWithSkia(layerSteps(layers), bitmaps, { size: { width: 1, height: 1 } });
  return [...data].map((value) => value / 255);
}

/** Within 0.005, which is one 8-bit step. */
const near = (color: number[]) => color.map((value) => expect.closeTo(value, 2));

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

  test('follows its formula', () => expect(colorOf([below, above({ blendMode })])).toEqual(near(blended)));

  test('gives the layer itself where nothing lies below', () => {
    expect(colorOf([above({ blendMode, opacity: 0.5 })])).toEqual(near([0.2, 0.4, 0.3, 0.5]));
  });

  test('reaches through a group, whose opacity fades the result', () => {
    const children = [above({ blendMode })];
    expect(colorOf([below, { children }])).toEqual(near(blended));
    const halfway = [0.8, 0.4, 0.2, 1].map((value, i) => (value + blended[i]!) / 2);
    expect(colorOf([below, { children, opacity: 0.5 }])).toEqual(near(halfway));
    expect(colorOf([below, { children, mask: red(0.5) }])).toEqual(near(halfway));
  });

  test('stays inside a flattened group', () => {
    expect(colorOf([below, { passThrough: false, children: [above({ blendMode })] }])).toEqual(
      near(BLENDED.normal),
    );
  });

  test('applies to a flattened group as to a layer', () => {
    expect(colorOf([below, { passThrough: false, blendMode, children: [red(), above({})] }])).toEqual(
      near(blended),
    );
  });

  test("recolours a soft base, and keeps the base's alpha", () => {
    const expected = blended.map((value) => value * 0.6);
    expect(colorOf([paint([204, 102, 51, 0.6]), above({ blendMode, clipped: true })])).toEqual(
      near(expected),
    );
  });
});

describe('a group', () => {
  test('fades as a whole, so its lower layers do not show through', () => {
    expect(colorOf([{ opacity: 0.5, children: [red(), blue()] }])).toEqual(near([0, 0, 0.5, 0.5]));
    expect(colorOf([{ opacity: 0.5, children: [red(), blue(1, { blendMode: 'screen' })] }])).toEqual(
      near([0.5, 0, 0.5, 0.5]),
    );
  });

  test('hides its layers with it', () => {
    expect(colorOf([red(), { visible: false, children: [blue()] }])).toEqual(near([1, 0, 0, 1]));
  });

  test('ignores its blend mode while it passes through', () => {
    expect(colorOf([red(), { blendMode: 'multiply', children: [blue()] }])).toEqual(near([0, 0, 1, 1]));
  });

  test('adds to the solid share of a soft backdrop and covers the rest, when it is faded', () => {
    const glow = { opacity: 0.5, children: [blue(1, { blendMode: 'add' })] };
    expect(colorOf([red(0.6), glow])).toEqual(near([0.6, 0, 0.5, 0.8]));
  });
});

describe('clipping', () => {
  const clipped = { clipped: true };

  test('never thickens a soft edge, however many layers share the base', () => {
    expect(colorOf([red(0.4), blue(1, clipped), blue(1, clipped), blue(1, clipped)])).toEqual(
      near([0, 0, 0.4, 0.4]),
    );
  });

  test('uses the shared base, not the clipped layer in between', () => {
    expect(colorOf([red(), red(0, clipped), blue(0.5, clipped)])).toEqual(near([0.5, 0, 0.5, 1]));
  });

  test("takes the base's opacity, visibility, mask and blend mode", () => {
    expect(colorOf([red(1, { opacity: 0.5 }), blue(1, clipped)])).toEqual(near([0, 0, 0.5, 0.5]));
    expect(colorOf([below, red(1, { visible: false }), blue(1, clipped)])).toEqual(near([0.8, 0.4, 0.2, 1]));
    expect(colorOf([red(1, { mask: red(0.4) }), blue(1, clipped)])).toEqual(near([0, 0, 0.4, 0.4]));
    expect(colorOf([below, red(1, { blendMode: 'multiply' }), above(clipped)])).toEqual(
      near(BLENDED.multiply),
    );
  });

  test('shows nothing on an empty base', () =>
    expect(colorOf([red(), {}, blue(1, clipped)])).toEqual(near([1, 0, 0, 1])));

  test('does nothing without a base, and does not look outside its group for one', () => {
    expect(colorOf([red(0.4, clipped), blue(1, clipped)])).toEqual(near([0, 0, 1, 1]));
    expect(colorOf([red(0.4), { children: [blue(1, clipped)] }])).toEqual(near([0, 0, 1, 1]));
  });

  test('never takes a mask as its base', () => {
    expect(colorOf([red(0.4, { mask: red(1) }), blue(1, clipped)])).toEqual(near([0, 0, 0.4, 0.4]));
  });

  test('flattens a group that is a base', () => {
    const base = { children: [above({ blendMode: 'multiply' })] };
    expect(colorOf([below, base, blue(0.5, clipped)])).toEqual(near([0.2, 0.4, 0.8, 1]));
  });

  test('lets a clipped group blend with the base', () => {
    const shadows = { clipped: true, children: [above({ blendMode: 'multiply' })] };
    expect(colorOf([paint([204, 102, 51, 0.5]), shadows])).toEqual(near([0.16, 0.16, 0.06, 0.5]));
  });
});

describe('a mask', () => {
  test('reveals by its alpha and opacity, and is not drawn', () => {
    expect(colorOf([red(1, { mask: blue(0.8, { opacity: 0.5 }) })])).toEqual(near([0.4, 0, 0, 0.4]));
  });

  test('leaves alone what lies below its target', () => {
    expect(colorOf([blue(), red(1, { mask: blue(0.4) })])).toEqual(near([0.4, 0, 0.6, 1]));
  });

  test('is off while hidden', () => {
    expect(colorOf([red(1, { mask: blue(0.4, { visible: false }) })])).toEqual(near([1, 0, 0, 1]));
  });

  test('reveals nothing when it is empty, or beyond its bitmap', () => {
    expect(colorOf([red(1, { mask: {} })])).toEqual(near([0, 0, 0, 0]));
    expect(colorOf([red(1, { mask: blue(1, { transform: translation(1, 0) }) })])).toEqual(
      near([0, 0, 0, 0]),
    );
  });

  test('limits a group as a whole', () => {
    expect(colorOf([{ children: [red(), blue()], mask: red(0.4) }])).toEqual(near([0, 0, 0.4, 0.4]));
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
