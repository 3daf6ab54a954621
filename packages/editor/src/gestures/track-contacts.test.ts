import { expect, test } from 'vitest';
import { by, gestureSurface, STROKE, VANISHED_DOT } from './testing/surface.ts';

test('input from a pointer that never landed is ignored', () => {
  const surface = gestureSurface();
  const stray = surface.pointer('touch', [0, 0]);
  stray.move([50, 50]);
  stray.up();
  expect(surface.gestures).toEqual([]);
});

test('a pen that lands again, under any id, ends the stroke whose lift was lost', () => {
  const surface = gestureSurface();
  surface.glide([surface.pen([0, 0])], by(50, 0));
  surface.pen([0, 100]);
  expect(surface.story()).toEqual([...STROKE, 'dragStart']);
});

test('a finger that lands again under the same id does too', () => {
  const surface = gestureSurface();
  const finger = surface.finger([0, 0]);
  surface.glide([finger], by(50, 0));
  finger.send('down', [0, 100]);
  expect(surface.story()).toEqual([...STROKE, 'dragStart']);
});

test('a mouse that hovers has been released', () => {
  const surface = gestureSurface();
  const mouse = surface.mouse([0, 0]);
  surface.glide([mouse], by(50, 0));
  mouse.send('hover');
  expect(surface.story()).toEqual([...STROKE, 'hover']);
});

test.each(['pen', 'mouse', 'finger'] as const)('a %s that falls silent stops blocking touches', (kind) => {
  const surface = gestureSurface();
  surface.glide([surface[kind]([0, 0])], by(50, 0));
  surface.wait(3000);
  expect(surface.recogniser.ignoresTouch()).toBe(false);
  surface.lift(surface.fingers(2));
  expect(surface.story()).toEqual([...STROKE, ...VANISHED_DOT, 'undo']);
});

test('a tap with a lost lift is not acted on later', () => {
  const surface = gestureSurface();
  surface.lift(surface.fingers(3).slice(1));
  surface.wait(3000);
  surface.finger([0, 0]);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'dragStart']);
});

test.each(['pen', 'finger'] as const)('a reset keeps the ink of a %s, and forgets it', (kind) => {
  const surface = gestureSurface();
  const pointer = surface[kind]([0, 0]);
  surface.glide([pointer], by(50, 0));
  surface.recogniser.reset();
  surface.glide([pointer], by(50, 0));
  pointer.up();
  expect(surface.story()).toEqual(STROKE);
});

test('a reset stops a hold', () => {
  const surface = gestureSurface();
  surface.fingers(3);
  surface.recogniser.reset();
  surface.wait(1000);
  expect(surface.story()).toEqual(VANISHED_DOT);
});
