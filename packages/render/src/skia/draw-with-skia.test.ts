import type { SkCanvas } from '@shopify/react-native-skia';
import { expect, test, vi } from 'vitest';
import { translation } from '../geometry.ts';
import { layerSteps } from '../steps/layer-steps.ts';
import {
  canvasKit,
  filled,
  graphics,
  largestDifference,
  pixelAt,
  pixelsOf,
  RANDOM_CANVAS,
  randomLayers,
  renderWithSkia,
  sceneOf,
  TRANSPARENT,
  type LayerSpec,
  type SkiaRun,
} from '../testing/index.ts';
import { drawPaperWithSkia, drawWithSkia } from './draw-with-skia.ts';
import { drawToImage, imageFromPixels, type Pixels } from './graphics.ts';

const { skia } = graphics;
const ONE_PIXEL = { width: 1, height: 1 };
const black = (width: number, height: number) => filled([0, 0, 0, 1], width, height);
const alphasOf = ({ data }: Pixels) => [...data].filter((_, i) => i % 4 === 3);

function render(specs: LayerSpec[], run: SkiaRun): Pixels {
  const { layers, bitmaps } = sceneOf(specs);
  return renderWithSkia(layerSteps(layers), bitmaps, run);
}

function zoomAndTurn(canvas: SkCanvas) {
  canvas.translate(20.3, 1.6);
  canvas.rotate(25, 0, 0);
  canvas.scale(1.7, 1.7);
}

test('the paper lies under the picture, unseen by blend modes, and ends at the canvas', () => {
  const { layers } = sceneOf([{ pixels: black(1, 1), blendMode: 'screen' }]);
  using red = imageFromPixels(skia, filled([255, 0, 0, 0.6]));
  using image = drawToImage(graphics, { x: 0, y: 0, width: 3, height: 1 }, (canvas) => {
    drawWithSkia(skia, canvas, layerSteps(layers), { imageOf: () => red });
    drawPaperWithSkia(skia, canvas, { width: 2, height: 1 });
  });
  expect([0, 1, 2].map((x) => pixelAt(image, x, 0))).toEqual([
    [255, 102, 102, 255],
    [255, 255, 255, 255],
    TRANSPARENT,
  ]);
});

test("a layer's transform places, turns and flips it", () => {
  const pixels = pixelsOf({ width: 2, height: 1 }, (x) => [0, 0, 0, x === 0 ? 1 : 0.2]);
  const size = { width: 2, height: 2 };
  expect(alphasOf(render([{ pixels, transform: translation(-1, 1) }], { size }))).toEqual([0, 0, 51, 0]);
  expect(alphasOf(render([{ pixels, transform: [0, 1, -1, 0, 2, 0] }], { size }))).toEqual([0, 255, 0, 51]);
  expect(alphasOf(render([{ pixels, transform: [-1, 0, 0, 1, 2, 0] }], { size }))).toEqual([51, 255, 0, 0]);
  expect(alphasOf(render([{ pixels, transform: [0, 0, 0, 0, 1, 1] }], { size }))).toEqual([0, 0, 0, 0]);
});

test('a cropped bitmap looks as it would uncropped, when the view is zoomed and turned', () => {
  const isInk = (x: number, y: number) => x >= 4 && x < 10 && y >= 4 && y < 10;
  const whole = { pixels: pixelsOf({ width: 14, height: 14 }, (x, y) => [0, 0, 0, isInk(x, y) ? 1 : 0]) };
  const cropped = { pixels: black(6, 6), transform: translation(4, 4) };
  const run = { size: { width: 48, height: 48 }, setView: zoomAndTurn };
  const expected = render([whole], run);
  expect(alphasOf(expected).filter((alpha) => alpha > 20 && alpha < 235).length).toBeGreaterThan(20);
  expect(largestDifference(render([cropped], run).data, expected.data)).toBeLessThanOrEqual(1);
  const inGroup = [cropped, { pixels: black(6, 6), clipped: true, blendMode: 'multiply' as const }];
  expect(largestDifference(render(inGroup, run).data, expected.data)).toBeLessThanOrEqual(1);
});

test('"pixels" shows square pixels where "smooth" blends them', () => {
  const layer = { pixels: black(1, 1), transform: translation(1, 0) };
  const run = { size: { width: 6, height: 1 }, setView: (canvas: SkCanvas) => canvas.scale(2, 1) };
  expect(alphasOf(render([layer], { ...run, sampling: 'pixels' }))).toEqual([0, 0, 255, 255, 0, 0]);
  expect(alphasOf(render([layer], run))).toEqual([0, 64, 191, 191, 64, 0]);
});

test('fine hatching becomes an even tone in a thumbnail', () => {
  const pixels = pixelsOf({ width: 256, height: 256 }, (x) => [0, 0, 0, x % 4 === 0 ? 1 : 0]);
  const setView = (canvas: SkCanvas) => {
    canvas.translate(-4, -4);
    canvas.scale(0.11, 0.11);
  };
  const alphas = alphasOf(render([{ pixels }], { size: { width: 16, height: 16 }, setView }));
  expect(largestDifference(alphas, Array(256).fill(64))).toBeLessThanOrEqual(2);
});

test('random trees give the same pixels under a quarter turn of the view', () => {
  const side = RANDOM_CANVAS.width;
  const setView = (canvas: SkCanvas) => canvas.concat([0, -1, side, 1, 0, 0, 0, 0, 1]);
  for (let seed = 0; seed < 40; seed++) {
    const upright = render(randomLayers(seed), { size: RANDOM_CANVAS }).data;
    const { data } = render(randomLayers(seed), { size: RANDOM_CANVAS, setView, recorded: true });
    const turnedBack = upright.map((_, i) => {
      const [x, y] = [(i >> 2) % side, Math.floor((i >> 2) / side)];
      return data[(x * side + side - 1 - y) * 4 + (i % 4)]!;
    });
    expect(largestDifference(turnedBack, upright), `seed ${seed}`).toBeLessThanOrEqual(3);
  }
});

test('a live layer is blended, clipped and masked as its saved pixels would be', () => {
  for (let seed = 0; seed < 40; seed++) {
    const { layers, bitmaps } = sceneOf(randomLayers(seed));
    const live = new Map(layers.filter((_, i) => i % 2 === seed % 2).map((layer) => [layer.id, layer]));
    const drawLive = (layerId: string, canvas: SkCanvas) => {
      const { bitmapKey, transform } = live.get(layerId)!;
      if (bitmapKey === null) return;
      using image = imageFromPixels(skia, bitmaps.get(bitmapKey)!);
      canvas.translate(transform[4], transform[5]);
      canvas.drawImage(image, 0, 0);
    };
    const run = { size: RANDOM_CANVAS, recorded: true, drawLive };
    const drawn = renderWithSkia(layerSteps(layers, { liveLayerIds: new Set(live.keys()) }), bitmaps, run);
    const saved = renderWithSkia(layerSteps(layers), bitmaps, run);
    expect(largestDifference(drawn.data, saved.data), `seed ${seed}`).toBeLessThanOrEqual(3);
  }
});

test('erasing on a live layer leaves the layers below it', () => {
  const { layers, bitmaps } = sceneOf([{ pixels: black(1, 1) }, { id: 'live' }]);
  const steps = layerSteps(layers, { liveLayerIds: new Set(['live']) });
  const drawLive = (_: string, canvas: SkCanvas) => canvas.clear(skia.Color('#00000000'));
  expect(alphasOf(renderWithSkia(steps, bitmaps, { size: ONE_PIXEL, drawLive, recorded: true }))).toEqual([
    255,
  ]);
});

test('an image that is not loaded is left out, with whatever it masks or is the base of', () => {
  const red = { pixels: filled([255, 0, 0, 1]) };
  const missing = { pixels: black(1, 1), bitmapKey: 'missing' };
  const { layers, bitmaps } = sceneOf([
    { pixels: filled([0, 0, 255, 1]) },
    { ...missing, clipped: true },
    { ...red, mask: missing },
    missing,
    { ...red, clipped: true },
  ]);
  bitmaps.delete('missing');
  expect([...renderWithSkia(layerSteps(layers), bitmaps, { size: ONE_PIXEL }).data]).toEqual([
    0, 0, 255, 255,
  ]);
});

test('plain layers on whole pixels take the fast path, with no buffer', () => {
  const calls = ['drawImage', 'drawRect', 'saveLayer'].map((name) =>
    vi.spyOn(canvasKit.Canvas.prototype, name),
  );
  const specs = [
    { pixels: black(2, 2) },
    { pixels: black(2, 2), opacity: 0.5, transform: translation(3, 1) },
  ];
  render(specs, { size: ONE_PIXEL, setView: (canvas) => canvas.translate(-3, -1) });
  expect(calls.map(({ mock }) => mock.calls.length)).toEqual([2, 0, 0]);
  vi.restoreAllMocks();
});

test('drawing disposes each shader, makes no new paints, and leaves the canvas as it was', () => {
  const drawAll = () => {
    for (let seed = 0; seed < 20; seed++) {
      const { layers } = sceneOf(randomLayers(seed));
      drawWithSkia(skia, canvas, layerSteps(layers), { imageOf: () => image });
    }
  };
  using image = imageFromPixels(skia, black(9, 9));
  using surface = graphics.makeSurface(8, 8);
  const canvas = surface.getCanvas();
  zoomAndTurn(canvas);
  const matrix = canvas.getTotalMatrix().get();
  drawAll();
  const shaders = vi.spyOn(canvasKit.Image.prototype, 'makeShaderOptions');
  const paints = vi.spyOn(skia, 'Paint');
  drawAll();
  expect(new Set(shaders.mock.results.map(({ value }) => value.isDeleted()))).toEqual(new Set([true]));
  expect(paints).not.toHaveBeenCalled();
  expect(canvas.getTotalMatrix().get()).toEqual(matrix);
  expect(canvas.save()).toBe(1);
  vi.restoreAllMocks();
});
