import { IDENTITY } from '@pegbar/model';
import { scaleOf, transformPoint } from '@pegbar/render';
import { expect, test } from 'vitest';
import {
  about,
  by,
  gestureSurface,
  rounded,
  TRANSFORM,
  turnDegOf,
  VANISHED_DOT,
} from '../testing/surface.ts';

test('a tap undoes, and its wobble does not move the view', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers, by(11, 0));
  surface.wait(319);
  surface.lift(fingers);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'undo']);
});

test('a tap of 400 ms is too slow', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.wait(400);
  surface.lift(fingers);
  expect(surface.story()).toEqual(VANISHED_DOT);
});

test('fingers that travel 12 points pan instead', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers, by(12, 0));
  surface.lift(fingers);
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM]);
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 12, 0]);
});

test('after a pause, the view can be nudged by less than that', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.wait(400);
  surface.glide(fingers, by(3, 0));
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 3, 0]);
});

test('a tap is timed by its events, however late they arrive', () => {
  const surface = gestureSurface();
  const quick = surface.fingers(2);
  surface.clock.advance(2000);
  surface.lift(quick);
  const slow = surface.fingers(2);
  surface.waitUnheard(450);
  surface.lift(slow);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'undo', ...VANISHED_DOT]);
});

test('two fingers that the system cancels do not undo', () => {
  const surface = gestureSurface();
  for (const finger of surface.fingers(2)) finger.cancel();
  expect(surface.story()).toEqual(VANISHED_DOT);
});

test('a pinch keeps the picture under both fingers', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers, about([150, 100], { scale: 2 }));
  surface.glide(fingers, by(10, 30));
  expect(surface.gestures).toContainEqual({ type: 'transformStart', source: 'twoFingers' });
  expect(rounded(surface.view())).toEqual([2, 0, 0, 2, -140, -70]);
});

test('a pinch works while one finger rests and reports nothing', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers.slice(1), by(200, 0));
  expect(scaleOf(surface.view())).toBeGreaterThan(2.5);
  surface.lift(fingers);
  expect(scaleOf(surface.view())).toBeCloseTo(3);
  expect(transformPoint(surface.view(), { x: 100, y: 100 }).x).toBeCloseTo(100);
});

test('turning starts at 3 degrees, without a jump', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers, by(0, 50));
  const turn = (turnDeg: number) => surface.glide(fingers, about([150, 150], { turnDeg }));
  turn(2.9);
  expect(turnDegOf(surface.view())).toBe(0);
  turn(0.6);
  expect(turnDegOf(surface.view())).toBeCloseTo(0.5);
  turn(-200);
  expect(turnDegOf(surface.view())).toBeCloseTo(160.5);
});

test('a quick pan does not turn the view, though its fingers are reported one by one', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers, by(0, 300), 5);
  surface.lift(fingers);
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 0, 300]);
});

test('the finger left behind by a pinch never paints, and a new one joins it to carry on', () => {
  const surface = gestureSurface();
  const [left, right] = [surface.finger([100, 100]), surface.finger([200, 100])];
  surface.glide([left, right], by(0, 50));
  right.up();
  surface.glide([left], by(80, 0));
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM]);

  const fingers = [left, surface.finger([400, 150])];
  surface.glide(fingers, by(0, 50));
  surface.lift(fingers);
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM, ...TRANSFORM]);
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 0, 100]);
});

test('a third finger that lands in time takes back what two had moved', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.glide(fingers, by(30, 0));
  surface.glide([...fingers, surface.finger([330, 100])], by(100, 0));
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM, 'resetView']);
  expect(rounded(surface.view())).toEqual(IDENTITY);
});

test('a late third finger is ignored', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(2);
  surface.wait(300);
  surface.glide([...fingers, surface.finger([900, 900])], by(100, 0));
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 100, 0]);
});
