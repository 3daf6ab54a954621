import {
  emptyContent,
  type DrawingNode,
  type SequenceNode,
  type ShotContent,
  SHOT_DEFAULTS,
} from '@pegbar/model';
import { expect, test } from 'vitest';
import { translation } from '../geometry.ts';
import { filled, renderWithSkia, sceneOf, type LayerSpec } from '../testing/index.ts';
import { bitmapKeysIn, stepsFingerprint } from './draw-step.ts';
import { frameSteps, withoutGuides } from './frame-steps.ts';
import { layerSteps } from './layer-steps.ts';

const ink = (bitmapKey: string, settings?: LayerSpec) => ({
  bitmapKey,
  pixels: filled([0, 0, 0, 1]),
  ...settings,
});

function drawing(layer: LayerSpec, holdFrames = 1, hidden = false): DrawingNode {
  return { id: 'drawing', order: 'a0', holdFrames, hidden, layers: sceneOf([layer]).layers };
}

function shot(...sequences: Partial<SequenceNode>[]): ShotContent {
  const blank = {
    id: 'sequence',
    name: 'Sequence',
    order: 'a0',
    hidden: false,
    loop: false,
    opacity: 1,
    recovered: false,
  };
  return {
    ...emptyContent('film'),
    sequences: sequences.map((each) => ({ ...blank, drawings: [], ...each })),
  };
}

test('a frame shows the held drawing of each visible sequence, bottom first', () => {
  const content = shot(
    { drawings: [drawing(ink('a')), drawing(ink('b'))], loop: true },
    { drawings: [drawing(ink('c'), 2), drawing(ink('d'), 1, true), drawing(ink('e'))] },
    { drawings: [drawing(ink('f'), 5)], hidden: true },
  );
  const shown = [1, 2, 3, 4, 5, 6].map((frame) =>
    bitmapKeysIn(frameSteps(content, frame, SHOT_DEFAULTS)).join(''),
  );
  expect(shown).toEqual(['ac', 'bc', 'a', 'be', 'a', '']);
});

test('a blend mode sees lower sequences', () => {
  const content = shot(
    { drawings: [drawing(ink('yellow'))] },
    { drawings: [drawing(ink('cyan', { blendMode: 'multiply' }))] },
  );
  const bitmaps = new Map([
    ['yellow', filled([255, 255, 0, 1])],
    ['cyan', filled([0, 255, 255, 1])],
  ]);
  const { data } = renderWithSkia(frameSteps(content, 1, SHOT_DEFAULTS), bitmaps, {
    size: { width: 1, height: 1 },
  });
  expect([...data]).toEqual([0, 255, 0, 255]);
});

test("a sequence's opacity fades its layers as one picture, and a guide is left out of delivery", () => {
  const layers = sceneOf([ink('red'), ink('blue')]).layers;
  const content = shot({ opacity: 0.5, guide: true, drawings: [{ ...drawing(ink('red')), layers }] });
  const bitmaps = new Map([
    ['red', filled([255, 0, 0, 1])],
    ['blue', filled([0, 0, 255, 1])],
  ]);
  const { data } = renderWithSkia(frameSteps(content, 1, SHOT_DEFAULTS), bitmaps, {
    size: { width: 1, height: 1 },
  });
  expect([data[0], Math.round(data[3]! / 2.55)]).toEqual([0, 50]);
  expect(frameSteps(withoutGuides(content), 1, SHOT_DEFAULTS)).toEqual([]);
});

test('a fingerprint follows the picture, not the layers that make it', () => {
  const fingerprint = (...specs: LayerSpec[]) => stepsFingerprint(layerSteps(sceneOf(specs).layers));
  const plain = fingerprint(ink('a'));
  expect(fingerprint({}, { children: [ink('a', { name: 'Copy' })] }, ink('b', { visible: false }))).toBe(
    plain,
  );
  const changed = [
    ink('b'),
    ink('a', { opacity: 0.5 }),
    ink('a', { blendMode: 'screen' }),
    ink('a', { transform: translation(1, 0) }),
    ink('a', { mask: ink('b') }),
  ];
  expect(new Set([plain, ...changed.map((spec) => fingerprint(spec))]).size).toBe(6);
});

test('the files needed include masks and bases, once each, and none that are hidden or live', () => {
  const { layers } = sceneOf([
    ink('base', { mask: ink('mask') }),
    ink('shade', { clipped: true }),
    { children: [ink('base'), ink('hidden', { visible: false }), ink('live', { id: 'live' })], opacity: 0.5 },
  ]);
  expect(bitmapKeysIn(layerSteps(layers, { liveLayerIds: new Set(['live']) }))).toEqual([
    'mask',
    'base',
    'shade',
  ]);
});

test('ordinary layers and groups need no buffer of their own', () => {
  const { layers } = sceneOf([
    ink('a', { opacity: 0.5, blendMode: 'multiply' }),
    { children: [ink('b'), ink('c', { blendMode: 'add' })] },
    { passThrough: false, children: [ink('d'), ink('e')] },
    { opacity: 0.5, children: [ink('f')] },
  ]);
  expect(layerSteps(layers).map(({ type }) => type)).toEqual(Array(6).fill('bitmap'));
});
