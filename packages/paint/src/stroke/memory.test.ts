import { drawToImage, type Graphics } from '@pegbar/render';
import { graphics } from '@pegbar/render/testing';
import { expect, test } from 'vitest';
import { applyInk } from '../apply-ink.ts';
import { brushWith, BUILT_IN_BRUSHES } from '../built-in-brushes.ts';
import { line, pathOf, range, sample, sheetOf, strokeOf } from '../testing/strokes.ts';
import { createStrokeEngine } from './stroke-engine.ts';

interface SkiaObject {
  __typename__: string;
  dispose(): void;
}

/** Real graphics that also list every Skia object made through them and not yet disposed. */
function watchedGraphics() {
  const alive = new Set<SkiaObject>();
  const proxies = new WeakMap<object, unknown>();
  function watch<T>(value: T): T {
    if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return value;
    if (proxies.has(value)) return proxies.get(value) as T;
    const proxy = new Proxy(value, {
      get(target, key) {
        const member: unknown = Reflect.get(target, key);
        if (key === 'ref') return member;
        if (typeof member !== 'function') return watch(member);
        return (...args: unknown[]) => {
          if (key === 'dispose') alive.delete(target as SkiaObject);
          const result = member.apply(target, args);
          // A canvas belongs to its surface.
          if (result?.__typename__ && result.__typename__ !== 'Canvas') alive.add(result);
          return watch(result);
        };
      },
    });
    proxies.set(value, proxy);
    return proxy;
  }
  return { watched: watch<Graphics>(graphics), alive };
}

const square = () =>
  drawToImage(graphics, { x: 0, y: 0, width: 8, height: 8 }, (canvas) =>
    canvas.clear(graphics.skia.Color('#000000')),
  );

test('nothing of Skia outlives the engine', () => {
  const { watched, alive } = watchedGraphics();
  const enlarged = () => ({ image: square(), transform: [2, 0, 0, 2, 0, 0] }) as const;
  // The compositor makes one paint at its first use, and keeps it for as long as Skia lasts.
  applyInk(watched, enlarged(), { mode: 'paint', bounds: { x: 0, y: 0, width: 1, height: 1 }, draw() {} });
  expect(alive.size).toBe(1);
  alive.clear();

  const engine = createStrokeEngine(watched);
  engine.addTip('picture', square());
  for (const brush of [
    ...BUILT_IN_BRUSHES.map((entry) => entry.brush),
    brushWith({ tipKey: 'picture', width: 9 }),
  ]) {
    const stroke = strokeOf(brush, line([230, 50], [270, 60]), { engine });
    sheetOf(stroke);
    applyInk(watched, enlarged(), stroke)!.bitmap!.image.dispose();
  }
  expect(alive.size).toBeGreaterThan(100);
  engine.dispose();
  expect([...alive].map((object) => object.__typename__)).toEqual([]);
});

test('cached dabs stay within their budget, and a stroke outlives the eviction of its own', () => {
  const { watched, alive } = watchedGraphics();
  const engine = createStrokeEngine(watched);
  const brush = brushWith({
    tipKey: 'spatter',
    width: 160,
    spacing: 0.01,
    rotationJitter: 1,
    sizeJitter: 0.2,
  });
  const samples = pathOf(4, (t) => ({ x: 200 + 100 * Math.cos(4 * Math.PI * t), y: 150 }));
  const [first, second] = range(0, 2).map(() => strokeOf(brush, [sample(9, 9), ...samples], { engine }));
  expect(sheetOf(first!).largestDifferenceFrom(sheetOf(second!))).toBe(0);
  first!.dispose();
  second!.dispose();

  const images = [...alive].filter((object) => object.__typename__ === 'Image') as ReturnType<
    typeof square
  >[];
  const mebibytes = images.reduce((sum, image) => sum + 4 * image.width() * image.height(), 0) / 2 ** 20;
  expect(mebibytes).toBeGreaterThan(20);
  expect(mebibytes).toBeLessThanOrEqual(24);
  engine.dispose();
});
