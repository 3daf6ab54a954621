import { expect, test } from 'vitest';
import { by, gestureSurface, STROKE, VANISHED_DOT } from '../testing/surface.ts';

test('a finger paints from the moment that it lands', () => {
  const surface = gestureSurface();
  const finger = surface.finger([10, 20]);
  expect(surface.gestures).toMatchObject([
    { type: 'dragStart', purpose: 'tool', kind: 'touch', sample: { x: 10, y: 20, pressure: 1 } },
  ]);
  finger.move([30, 40]);
  finger.up();
  expect(surface.gestures.slice(1)).toMatchObject([
    { type: 'dragMove', samples: [{ x: 30, y: 40 }] },
    { type: 'dragEnd' },
  ]);
});

test('a tap with one finger leaves its dot', () => {
  const surface = gestureSurface();
  surface.finger([10, 20]).up();
  expect(surface.story()).toEqual(['dragStart', 'dragEnd']);
});

test('in Pen only a finger samples, and the pen still paints', () => {
  const surface = gestureSurface({ penOnly: true });
  surface.finger([10, 20]).up();
  surface.pen([10, 20]).up();
  expect(surface.gestures).toMatchObject([{ purpose: 'sample' }, {}, { purpose: 'tool' }, {}]);
});

test.each([60, 250])('a second finger %i ms later makes the ink vanish', (delayMs) => {
  const surface = gestureSurface();
  surface.finger([100, 100]);
  surface.wait(delayMs);
  surface.finger([200, 100]);
  expect(surface.story()).toEqual(VANISHED_DOT);
});

test('a late second finger does not spoil the stroke, and never paints', () => {
  const surface = gestureSurface();
  const finger = surface.finger([100, 100]);
  surface.wait(251);
  const late = surface.finger([500, 500]);
  surface.glide([finger, late], by(50, 0), 2);
  finger.up();
  surface.glide([late], by(50, 0));
  late.up();
  expect(surface.gestures).toMatchObject([
    { type: 'dragStart' },
    { samples: [{ x: 125, y: 100 }] },
    { samples: [{ x: 150, y: 100 }] },
    { type: 'dragEnd' },
  ]);
});

test('a stroke that the system cancels keeps its ink', () => {
  const surface = gestureSurface();
  const finger = surface.finger([100, 100]);
  surface.glide([finger], by(50, 0));
  finger.send('cancel', [0, 0]);
  expect(surface.story()).toEqual(STROKE);
  expect(surface.gestures.at(-2)).toMatchObject({ samples: [{ x: 150, y: 100 }] });
});

test('a resting touch that the system cancels leaves no dot', () => {
  const surface = gestureSurface();
  const palm = surface.finger([100, 100]);
  surface.wait(600);
  palm.cancel();
  expect(surface.story()).toEqual(VANISHED_DOT);
});
