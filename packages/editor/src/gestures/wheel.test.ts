import { expect, test } from 'vitest';
import type { WheelInput } from './input.ts';
import { gestureSurface, rounded, TRANSFORM, turnDegOf } from './testing/surface.ts';

const STILL = { x: 100, y: 50, deltaX: 0, deltaY: 0, ctrl: false, shift: false, alt: false };

function viewAfter(wheel: Partial<WheelInput>) {
  const surface = gestureSurface();
  surface.recogniser.wheel({ ...STILL, ...wheel });
  expect(surface.story()).toEqual(TRANSFORM);
  return surface.view();
}

test('a notch of the wheel zooms by a fifth, at the pointer', () => {
  expect(rounded(viewAfter({ deltaY: -100 }))).toEqual([1.2, 0, 0, 1.2, -20, -10]);
});

test('a scroll on a trackpad pans', () => {
  expect(viewAfter({ deltaX: 4, deltaY: 9, fromTrackpad: true })).toEqual([1, 0, 0, 1, -4, -9]);
});

test('a pinch on a trackpad zooms by as much as the fingers, in either form', () => {
  const zoomed = [1.1, 0, 0, 1.1, -10, -5];
  expect(rounded(viewAfter({ ctrl: true, fromTrackpad: true, deltaY: -100 * Math.log(1.1) }))).toEqual(
    zoomed,
  );
  expect(rounded(viewAfter({ ctrl: true, pinchScale: 1.1 }))).toEqual(zoomed);
});

test('Ctrl with a notch of the wheel zooms by a modest step', () => {
  expect(viewAfter({ ctrl: true, deltaY: -100 })[0]).toBeCloseTo(1.28);
});

test('Shift pans sideways, and Alt turns', () => {
  expect(viewAfter({ shift: true, deltaY: 100 })).toEqual([1, 0, 0, 1, -100, 0]);
  expect(turnDegOf(viewAfter({ alt: true, deltaY: 100 }))).toBeCloseTo(15);
});

test('the view stays still under a stroke', () => {
  const surface = gestureSurface();
  surface.pen([0, 0]);
  surface.recogniser.wheel({ ...STILL, deltaY: 100 });
  expect(surface.story()).toEqual(['dragStart']);
});

test('a finger whose lift was lost does not block the wheel for good', () => {
  const surface = gestureSurface();
  surface.finger([0, 0]);
  surface.wait(3000);
  surface.recogniser.wheel({ ...STILL, deltaY: 100 });
  expect(surface.story().slice(-3)).toEqual(TRANSFORM);
});
