import { expect, test } from 'vitest';
import { createGestureRecogniser } from '../recogniser.ts';
import { about, by, gestureSurface, rounded, TRANSFORM, VANISHED_DOT } from '../testing/surface.ts';

test.each(['up', 'cancel'] as const)('a tap that ends in "%s" redoes, once', (ending) => {
  const surface = gestureSurface();
  const fingers = surface.fingers(3);
  surface.wait(100);
  for (const finger of fingers) finger[ending]();
  surface.wait(1000);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'redo']);
});

test('fingers that land and lift one after another still redo, and never undo', () => {
  const surface = gestureSurface();
  const fingers = [100, 200, 300].map((x) => {
    surface.wait(80);
    return surface.finger([x, 100]);
  });
  for (const finger of fingers) {
    surface.wait(50);
    finger.up();
  }
  expect(surface.story()).toEqual([...VANISHED_DOT, 'redo']);
});

test('a hold opens the clipboard menu after 500 ms, and then nothing else happens', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(3);
  surface.wait(499);
  expect(surface.story()).toEqual(VANISHED_DOT);
  surface.wait(1);
  surface.glide(fingers, by(200, 0));
  surface.lift(fingers);
  expect(surface.gestures.slice(2)).toEqual([{ type: 'clipboardMenu', at: { x: 200, y: 100 } }]);
});

test('a hold whose events all arrive at once is still a hold', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(3);
  surface.waitUnheard(600);
  surface.lift(fingers);
  surface.wait(1000);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'clipboardMenu']);
});

test('a tap is not taken for a hold when a busy thread runs the timer before the lifts', () => {
  const timers = new Set<() => void>();
  const types: string[] = [];
  let nowMs = 0;
  const recogniser = createGestureRecogniser({
    clock: {
      now: () => nowMs,
      setTimeout: (run) => timers.add(run) && run,
      clearTimeout: (run) => timers.delete(run as () => void),
    },
    emit: ({ type }) => types.push(type),
    penOnly: () => false,
  });
  function send(phase: 'down' | 'up', timeMs: number) {
    for (const id of [1, 2, 3]) {
      const samples = [{ x: id * 100, y: 0, pressure: 1, tiltX: 0, tiltY: 0, timeMs }];
      recogniser.pointer({ phase, id, kind: 'touch', samples });
    }
  }

  send('down', 0);
  nowMs = 900;
  expect(timers.size).toBe(1);
  [...timers][0]!();
  send('up', 100);
  expect(types).toEqual([...VANISHED_DOT, 'redo']);
});

test('fingers that have wandered neither hold nor tap', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(3);
  surface.glide(fingers, by(30, 0));
  surface.wait(600);
  surface.lift(fingers);
  expect(surface.story()).toEqual(VANISHED_DOT);
});

test('a swipe resets the view at 80 points, once', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(3);
  surface.glide(fingers, by(79, 0), 2);
  expect(surface.story()).toEqual(VANISHED_DOT);
  surface.glide(fingers, by(1, 0), 1);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'resetView']);
  surface.glide(fingers, by(200, 0));
  surface.lift(fingers);
  expect(surface.story()).toEqual([...VANISHED_DOT, 'resetView']);
});

test('a pinch begins when the spread has changed by 12 %', () => {
  const surface = gestureSurface();
  const fingers = [0, 200, 400].map((x) => surface.finger([x, 100]));
  surface.glide(fingers, about([200, 100], { scale: 0.89 }));
  expect(surface.story()).toEqual(VANISHED_DOT);
  surface.glide(fingers, about([200, 100], { scale: 0.98 }));
  expect(surface.gestures[2]).toEqual({ type: 'transformStart', source: 'threeFingers' });
});

test('a pinch zooms about the fingers, never turns, and does not become a swipe', () => {
  const surface = gestureSurface();
  const fingers = surface.fingers(3);
  surface.glide(fingers, about([200, 100], { scale: 2, turnDeg: 30 }));
  expect(rounded(surface.view())).toEqual([2, 0, 0, 2, -200, -100]);
  surface.glide(fingers, by(200, 0));
  surface.lift(fingers);
  expect(surface.story()).toEqual([...VANISHED_DOT, ...TRANSFORM]);
});

test.each([100, 700])('four fingers down for %i ms do nothing', (downMs) => {
  const surface = gestureSurface();
  const fingers = surface.fingers(4);
  surface.wait(downMs);
  surface.lift(fingers);
  expect(surface.story()).toEqual(VANISHED_DOT);
});
