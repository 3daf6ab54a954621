import { brushSchema } from '@pegbar/model';
import { graphics } from '@pegbar/render/testing';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { brushWith, BUILT_IN_BRUSHES, BUILT_IN_ERASERS, DEFAULT_BRUSH } from '../built-in-brushes.ts';
import {
  AREA,
  begin,
  line,
  newEngine,
  painted,
  pathOf,
  range,
  sample,
  Sheet,
  sheetOf,
  spreadOf,
  strokeOf,
} from '../testing/strokes.ts';

const CROSSING = [sample(50, 50), sample(250, 250), sample(250, 50), sample(50, 250)];

const anyBrush = fc
  .tuple(fc.constantFrom(...BUILT_IN_BRUSHES, ...BUILT_IN_ERASERS), fc.integer({ min: 1, max: 150 }))
  .map(([{ brush }, width]) => ({ ...brush, width }));
const anySamples = fc
  .array(fc.tuple(fc.nat(4400), fc.nat(3400), fc.nat(100), fc.nat(70)), { minLength: 1, maxLength: 7 })
  .map((rows) =>
    rows.map(([x, y, force, tiltX], n) =>
      sample(x / 10 - 20, y / 10 - 20, { pressure: force / 100, tiltX, timeMs: 9 * n }),
    ),
  );

test('the pixels are the same however samples are batched and whatever is cached', async () => {
  const engine = newEngine();
  await fc.assert(
    fc.property(anyBrush, anySamples, fc.array(fc.nat(3), { maxLength: 5 }), (brush, samples, batchSizes) => {
      const stroke = begin(brush, { engine });
      const unsent = [...samples];
      for (const size of batchSizes) {
        stroke.add(unsent.splice(0, size));
        sheetOf(stroke, { x: 0, y: 0, width: 1, height: 1 });
      }
      stroke.add(unsent);
      stroke.end();
      expect(sheetOf(stroke).largestDifferenceFrom(painted(brush, samples))).toBe(0);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('drawing sparsely, or only within the bounds, loses no pixel', async () => {
  const engine = newEngine();
  await fc.assert(
    fc.property(anyBrush, anySamples, (brush, samples) => {
      const stroke = strokeOf(brush, samples, { engine });
      const sparse = new Sheet((canvas) => {
        canvas.clipRect(stroke.bounds ?? { ...AREA, width: 0 }, 1, false);
        stroke.drawSparsely(canvas);
      });
      expect(sparse.largestDifferenceFrom(sheetOf(stroke))).toBe(0);
    }),
    { seed: 2, numRuns: 40 },
  );
});

describe('the path', () => {
  test('ink appears at pen-down, even with full smoothing', () => {
    const stroke = begin(brushWith({ width: 10, smoothing: 1 }));
    expect(stroke.bounds).toBeUndefined();
    stroke.add([sample(100, 100)]);
    expect(stroke.bounds).toEqual({ x: 95, y: 95, width: 10, height: 10 });
    expect(sheetOf(stroke).alpha(100, 100)).toBe(255);
  });

  test('a tap leaves one dab, at the most pressure that it reached', () => {
    const tap = [0.1, 0.6, 1, 0.3, 0].map((pressure, n) => sample(100, 100, { pressure, timeMs: 8 * n }));
    const sheet = painted(brushWith({ width: 20, flow: 0.4, pressureSize: 1 }), tap);
    expect(sheet.alpha(100, 100)).toBe(102);
    expect(sheet.totalInk() / 0.4 / (Math.PI * 100)).toBeCloseTo(1, 1);
  });

  test('a 1 px tap shows wherever it falls', () => {
    for (const offset of [0, 0.25, 0.5]) {
      expect(painted(brushWith({ width: 1 }), [sample(9 + offset, 9 + offset)]).totalInk()).toBeGreaterThan(
        0.9,
      );
    }
  });

  test('spacing is carried between samples', () => {
    const sheet = painted(
      brushWith({ width: 10, spacing: 2 }),
      pathOf(30, (t) => ({ x: 20 + 210 * t, y: 50 })),
    );
    for (const x of range(0, 11).map((n) => 20 + 20 * n)) {
      expect([sheet.alpha(x - 4, 50), sheet.alpha(x + 3, 50), sheet.alpha(x + 10, 50)]).toEqual([
        255, 255, 0,
      ]);
    }
  });

  test('a fast curve has no corners', () => {
    const onCircle = (turns: number) => ({
      x: 200 + 120 * Math.cos(2 * Math.PI * turns),
      y: 150 + 120 * Math.sin(2 * Math.PI * turns),
    });
    const sheet = painted(brushWith({ width: 4 }), pathOf(12, onCircle));
    // Straight lines would pass 4 px inside these points.
    for (const { x, y } of range(1, 11).map((n) => onCircle((n + 0.5) / 12))) {
      expect(sheet.alpha(Math.floor(x), Math.floor(y))).toBe(255);
    }
  });

  test('a right angle stays one, with straight sides', () => {
    const sheet = painted(brushWith({ width: 2 }), [sample(50, 50), sample(200, 50), sample(200, 200)]);
    expect(sheet.column(150).middle).toBeCloseTo(50, 1);
    expect(sheet.alpha(199, 100)).toBeGreaterThan(230);
  });

  const tremor = (hz: number) =>
    pathOf(hz, (t) => ({ x: 20 + 360 * t, y: 150 + 6 * Math.sin(2 * Math.PI * 10 * t), timeMs: 1000 * t }));
  const swayOf = (smoothing: number, hz: number) => {
    const sheet = painted(brushWith({ width: 2, smoothing }), tremor(hz));
    return spreadOf(range(150, 300).map((x) => sheet.column(x).middle));
  };

  test('smoothing calms a tremor alike at any sample rate', () => {
    expect(swayOf(0, 240)).toBeGreaterThan(11.5);
    expect(swayOf(1, 240)).toBeLessThan(2.6);
    expect(Math.abs(swayOf(1, 60) - swayOf(1, 240))).toBeLessThan(0.35);
  });

  test('smoothed ink trails the pen, and catches up at pen-up', () => {
    const stroke = begin(brushWith({ width: 6, smoothing: 1 }));
    stroke.add(line([20, 50], [300, 50]));
    expect(sheetOf(stroke).alpha(280, 50)).toBe(0);
    stroke.end();
    expect(stroke.bounds).toEqual({ x: 17, y: 47, width: 286, height: 6 });
  });

  test('broken and wild samples are survived, and samples after pen-up ignored', () => {
    const stroke = strokeOf(DEFAULT_BRUSH, [
      sample(50, 50),
      sample(NaN, 9),
      sample(Infinity, 9),
      sample(1e12, 50),
    ]);
    stroke.add([sample(50, 250)]);
    expect(stroke.bounds).toEqual({ x: 46, y: 46, width: 354, height: 8 });
  });
});

describe('the line', () => {
  test.each([1, 2, 3, 8, 24, 25, 60])('%i px wide keeps its width and does not wobble', (width) => {
    const sheet = painted(brushWith({ width }), line([10, 100], [390, 107]));
    for (const x of range(60, 340)) {
      const { thickness, middle } = sheet.column(x);
      expect(Math.abs(thickness - width)).toBeLessThan(0.2);
      expect(Math.abs(middle - (100 + (7 * (x - 9.5)) / 380))).toBeLessThan(0.15);
    }
  });

  test('a pressure ramp widens without steps', () => {
    const ramp = pathOf(40, (t) => ({ x: 400 * t, y: 150.3, pressure: t }));
    const sheet = painted(brushWith({ width: 40, pressureSize: 1 }), ramp);
    for (const x of range(15, 370))
      expect(Math.abs(sheet.column(x).thickness - (x + 0.5) / 10)).toBeLessThan(0.3);
  });

  test('a pressure ramp darkens evenly', () => {
    const ramp = pathOf(40, (t) => ({ x: 400 * t, y: 150, pressure: t }));
    const sheet = painted(brushWith({ width: 10, pressureOpacity: 1 }), ramp);
    for (const x of range(20, 380)) expect(Math.abs(sheet.alpha(x, 150) - (255 * x) / 400)).toBeLessThan(14);
  });

  test('the pressure curve changes what half pressure gives', () => {
    const widths = [-1, 0, 1].map((pressureCurve) => {
      const brush = brushWith({ width: 40, pressureSize: 1, pressureCurve });
      return Math.round(painted(brush, line([20, 99], [300, 99], { pressure: 0.5 })).column(150).thickness);
    });
    expect(widths).toEqual([32, 20, 5]);
  });

  test('a pen on its side makes a broader, lighter mark, if the brush has tilt', () => {
    const leaning = line([20, 100], [300, 100], { tiltX: 50, tiltY: -50 });
    const sheet = painted(brushWith({ width: 10, tilt: 1 }), leaning);
    expect(sheet.alpha(150, 117)).toBeGreaterThan(30);
    expect(Math.abs(sheet.alpha(150, 100) - 128)).toBeLessThan(10);
    expect(painted(brushWith({ width: 10 }), leaning).column(150).thickness).toBeCloseTo(10, 0);
  });

  test('a squashed tip keeps its rotation, or turns with the stroke from its first dab', () => {
    const nib = brushWith({ width: 40, squash: 0.2, rotation: 90 });
    const downwards = line([100, 50], [100, 250]);
    expect(strokeOf(nib, downwards).bounds!.width).toBeLessThanOrEqual(10);
    const { width, y } = strokeOf({ ...nib, followsStroke: true }, downwards).bounds!;
    expect(width).toBeGreaterThanOrEqual(40);
    expect(y).toBeGreaterThanOrEqual(45);
  });

  test('the seed decides the jitter', () => {
    const brush = brushWith({ width: 12, spacing: 1, scatter: 1, sizeJitter: 0.5 });
    const [a, again, b] = [7, 7, 8].map((seed) => painted(brush, line([20, 99], [300, 99]), { seed }));
    expect([a!.largestDifferenceFrom(again!), a!.largestDifferenceFrom(b!)]).toEqual([0, 255]);
  });

  test('grain belongs to the paper, not to the stroke', () => {
    const chalk = brushWith({ width: 40, grain: 1 });
    const across = painted(chalk, line([20, 100], [300, 100]));
    const down = painted(chalk, line([150, 20], [150, 250]), { seed: 9, area: { ...AREA, x: 13 } });
    const tooth = range(135, 165).map((x) => across.alpha(x, 100));
    expect(range(135, 165).map((x) => down.alpha(x, 100))).toEqual(tooth);
    expect(spreadOf(tooth)).toBeGreaterThan(150);
  });

  test.each([64, 200])('a soft %i px dab has its profile, though it is stamped smaller', (width) => {
    const sheet = painted(brushWith({ tipKey: 'soft', width }), [sample(200, 150)]);
    for (const x of range(0, Math.floor(0.45 * width))) {
      const ideal = 255 * (1 - ((x + 0.5) / (width / 2)) ** 2);
      expect(Math.abs(sheet.alpha(200 + x, 150) - ideal)).toBeLessThan(3);
    }
  });
});

describe('colour', () => {
  test("opacity times the colour's alpha caps a stroke that crosses itself", () => {
    const sheet = painted(brushWith({ width: 20, opacity: 0.5 }), CROSSING, {
      color: { hex: '#000000', alpha: 0.8 },
    });
    expect([sheet.alpha(100, 100), sheet.alpha(150, 150)]).toEqual([102, 102]);
  });

  test('flow builds up where a stroke crosses itself', () => {
    const sheet = painted(brushWith({ width: 20, flow: 0.03 }), CROSSING);
    expect(sheet.alpha(150, 150)).toBeGreaterThan(1.4 * sheet.alpha(100, 100));
  });

  test('a low flow keeps the true colour', () => {
    const scrub = pathOf(12, (t) => ({ x: 200 + 80 * Math.cos(12 * Math.PI * t), y: 150 }));
    const sheet = painted(brushWith({ tipKey: 'soft', width: 60, flow: 0.01 }), scrub, {
      color: { hex: '#3A7BD5', alpha: 1 },
    });
    expect(sheet.alpha(200, 150)).toBeGreaterThan(120);
    for (const y of range(120, 180)) {
      const [r, g, b, alpha] = sheet.rgba(200, y) as [number, number, number, number];
      const errors = [r - (0x3a * alpha) / 255, g - (0x7b * alpha) / 255, b - (0xd5 * alpha) / 255];
      expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(1);
    }
  });
});

describe('on screen', () => {
  test.each([
    [0.3, 'smooth'],
    [1.37, 'smooth'],
    [8, 'pixels'],
  ] as const)('tiles leave no seam when turned and zoomed by %f', (zoom, sampling) => {
    const area = { x: 0, y: 0, width: 600, height: 600 };
    const stroke = strokeOf(brushWith({ width: 400, opacity: 0.5 }), [sample(248, 248)], { area });
    const view = new Sheet(
      (canvas) => {
        canvas.rotate(31, 0, 0);
        canvas.scale(zoom, zoom);
        canvas.translate(-248.3, -247.6);
        stroke.draw(canvas, sampling);
      },
      { x: -30, y: -30, width: 60, height: 60 },
    );
    expect(new Set(view.data.filter((_, n) => n % 4 === 3))).toEqual(new Set([128]));
  });

  test('a line is unbroken where it passes from tile to tile', () => {
    const stroke = strokeOf(brushWith({ width: 3 }), line([10, 248.3], [390, 248.3]));
    const view = new Sheet((canvas) => {
      canvas.scale(4, 4);
      canvas.translate(-200, -210);
      stroke.draw(canvas);
    });
    expect(spreadOf(range(0, 400).map((x) => view.column(x).thickness))).toBeLessThan(0.1);
  });

  test('a recorded frame keeps what it showed, even once the stroke is disposed', () => {
    const stroke = begin(brushWith({ width: 10 }));
    stroke.add([sample(50, 50)]);
    const recorder = graphics.skia.PictureRecorder();
    stroke.draw(recorder.beginRecording(AREA));
    const frame = recorder.finishRecordingAsPicture();
    stroke.add(line([50, 50], [150, 50]));
    stroke.dispose();
    const sheet = new Sheet((canvas) => canvas.drawPicture(frame));
    expect([sheet.alpha(50, 50), sheet.alpha(100, 50)]).toEqual([255, 0]);
  });

  test('ink is clipped to an area of any size and place', () => {
    const area = { x: -3000, y: 120, width: 3107, height: 33 };
    const stroke = strokeOf(brushWith({ tipKey: 'soft', width: 200 }), line([0, 130], [300, 130]), { area });
    const sheet = sheetOf(stroke);
    expect([sheet.alpha(106, 120), sheet.alpha(106, 152)]).toEqual([255, 255]);
    expect([sheet.alpha(107, 130), sheet.alpha(50, 119), sheet.alpha(50, 153)]).toEqual([0, 0, 0]);
    expect(strokeOf(DEFAULT_BRUSH, line([0, 20], [300, 20]), { area }).bounds).toBeUndefined();
  });

  test('strokes that are alive together do not disturb each other', () => {
    const engine = newEngine();
    const paths = [line([20, 20], [300, 200]), line([20, 200], [300, 20], { pressure: 0.5 })];
    const strokes = paths.map(() => begin(DEFAULT_BRUSH, { engine }));
    for (const n of range(0, 21)) strokes.forEach((stroke, which) => stroke.add([paths[which]![n]!]));
    strokes.forEach((stroke, which) => {
      stroke.end();
      expect(sheetOf(stroke).largestDifferenceFrom(painted(DEFAULT_BRUSH, paths[which]!))).toBe(0);
    });
  });
});

test('a brush of only the six basic settings is a plain stamp', () => {
  const brush = brushSchema.parse({
    tipKey: 'round',
    width: 10,
    spacing: 0.1,
    rotation: 0,
    squash: 1,
    opacity: 1,
  });
  const sheet = painted(brush, line([20, 50], [200, 50], { pressure: 0.2 }));
  expect(sheet.column(100).thickness).toBeCloseTo(10, 0);
});
