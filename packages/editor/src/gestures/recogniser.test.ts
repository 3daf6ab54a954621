import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Gesture } from './gesture.ts';
import { by, gestureSurface, STROKE, VANISHED_DOT } from './testing/surface.ts';

const often = <T>(weight: number, arbitrary: fc.Arbitrary<T>) => ({ weight, arbitrary });
const nudge = fc.constantFrom(0, 0, 0, 2, -5, 30, -90);

const step = fc.record({
  action: fc.oneof(
    often(30, fc.constantFrom('down', 'down', 'move', 'move', 'up')),
    often(3, fc.constantFrom('cancel', 'hover', 'leave')),
    often(1, fc.constantFrom('wheel', 'panKey', 'reset')),
  ),
  pointer: fc.oneof(often(8, fc.nat(2)), often(1, fc.nat(6))),
  button: fc.constantFrom('main', 'main', 'middle', 'secondary', 'eraser'),
  dx: nudge,
  dy: nudge,
  waitMs: fc.oneof(often(8, fc.constantFrom(0, 8, 30)), often(1, fc.constantFrom(200, 600, 3500))),
  isHeardLate: fc.boolean(),
});

const LETTERS: Record<Gesture['type'], string> = {
  dragStart: '(',
  dragMove: 'm',
  dragEnd: ')',
  dragCancel: ')',
  transformStart: '[',
  transformChange: 'c',
  transformEnd: ']',
  undo: '.',
  redo: '.',
  clipboardMenu: '.',
  resetView: '.',
  hover: '',
};

test('whatever the input, gestures never overlap, each ends once, and the next one works', async () => {
  const seen = new Set<string>();
  const property = fc.property(fc.array(step, { maxLength: 80, size: 'max' }), (steps) => {
    const surface = gestureSurface();
    const { recogniser } = surface;
    const kinds = ['touch', 'touch', 'touch', 'touch', 'pen', 'pen', 'mouse'] as const;
    const pointers = kinds.map((kind, i) => surface.pointer(kind, [i * 40, 100]));

    for (const { action, pointer, button, dx, dy, waitMs, isHeardLate } of steps) {
      (isHeardLate ? surface.waitUnheard : surface.wait)(waitMs);
      const [x, y] = pointers[pointer]!.at();
      if (action === 'reset') recogniser.reset();
      else if (action === 'panKey') recogniser.setPanKeyHeld(dx === 0);
      else if (action === 'wheel') {
        recogniser.wheel({ x, y, deltaX: dx, deltaY: dy, ctrl: isHeardLate, shift: false, alt: false });
      } else pointers[pointer]!.send(action, [x + dx, y + dy], { button });
    }

    // Whatever is still down is never lifted.
    surface.wait(3000);
    const finger = surface.finger([0, 0]);
    surface.glide([finger], by(50, 0));
    finger.up();
    surface.lift(surface.fingers(2));
    surface.wait(3000);

    expect(surface.story().slice(-6)).toEqual([...STROKE, ...VANISHED_DOT, 'undo']);
    expect(surface.gestures.map(({ type }) => LETTERS[type]).join('')).toMatch(/^(\(m*\)|\[c*\]|\.)*$/);
    expect(surface.view().every(Number.isFinite)).toBe(true);
    for (const { type } of surface.gestures) seen.add(type);
  });

  await fc.assert(property, { seed: 24, numRuns: 1500 });
  expect([...seen].sort()).toEqual(Object.keys(LETTERS).sort());
});
