import { IDENTITY } from '@pegbar/model';
import { expect, test } from 'vitest';
import { by, gestureSurface, rounded, STROKE, TRANSFORM, VANISHED_DOT } from './testing/surface.ts';

test('palms before, during and just after a pen stroke give one clean stroke, even if they stay', () => {
  const surface = gestureSurface();
  const palms = [surface.finger([500, 500])];
  surface.wait(40);
  const pen = surface.pen([100, 100]);
  palms.push(surface.finger([550, 520]));
  surface.glide([pen, ...palms], by(100, 0));
  pen.up();
  surface.wait(149);
  palms.push(surface.finger([600, 540]));
  surface.wait(1000);
  surface.glide(palms, by(100, 0));
  surface.lift(palms);

  expect(surface.story()).toEqual([...VANISHED_DOT, ...STROKE]);
  const heights = surface.gestures.flatMap((each) => (each.type === 'dragMove' ? each.samples : []));
  expect(heights.map(({ y }) => y)).toEqual(Array(10).fill(100));
});

test('two palm touches around a quick dot do not undo it', () => {
  const surface = gestureSurface();
  const palms = surface.fingers(2);
  surface.pen([10, 10]).up();
  surface.lift(palms);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'dragStart', 'dragEnd']);
});

test('three palm touches under a pen do not open the menu', () => {
  const surface = gestureSurface();
  surface.fingers(3);
  surface.pen([10, 10]);
  surface.wait(1000);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'dragStart']);
});

test('a palm that slides as it settles leaves the view where it was', () => {
  const surface = gestureSurface();
  surface.glide(surface.fingers(2), by(20, 5));
  surface.pen([10, 10]);
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM, 'dragStart']);
  expect(rounded(surface.view())).toEqual(IDENTITY);
});

test('a deliberate pan stays when the pen lands', () => {
  const surface = gestureSurface();
  surface.glide(surface.fingers(2), by(200, 0), 60);
  surface.pen([10, 10]);
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM, 'dragStart']);
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 200, 0]);
});

test('a pen that lands cancels the stroke of a finger, however old', () => {
  const surface = gestureSurface();
  surface.glide([surface.finger([100, 100])], by(100, 0));
  surface.wait(5000);
  surface.pen([10, 10]);
  expect(surface.story()).toEqual(['dragStart', 'dragMove', 'dragCancel', 'dragStart']);
});

test('fingers work again 150 ms after the pen, beside a palm that still rests', () => {
  const surface = gestureSurface();
  const pen = surface.pen([10, 10]);
  surface.finger([500, 500]);
  pen.up();
  surface.wait(150);
  surface.lift(surface.fingers(2));
  expect(surface.story().at(-1)).toBe('undo');
});

test('a palm is judged by when it landed, not by when it was heard of', () => {
  const surface = gestureSurface();
  surface.pen([10, 10]).up();
  surface.clock.advance(1000);
  surface.finger([500, 500]).up();
  expect(surface.story()).toEqual(['dragStart', 'dragEnd']);
});

test('other controls are told to ignore touches while the pen is down, and for 150 ms after', () => {
  const { recogniser, pen, wait } = gestureSurface();
  expect(recogniser.ignoresTouch()).toBe(false);
  const stroke = pen([10, 10]);
  wait(1000);
  expect(recogniser.ignoresTouch()).toBe(true);
  stroke.up();
  wait(149);
  expect(recogniser.ignoresTouch()).toBe(true);
  wait(1);
  expect(recogniser.ignoresTouch()).toBe(false);
});
