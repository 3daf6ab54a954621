import { expect, test } from 'vitest';
import { by, gestureSurface, rounded, STROKE, TRANSFORM } from './testing/surface.ts';

test('every sample of a pen reaches the drag, in order', () => {
  const { recogniser, gestures } = gestureSurface();
  const sample = (x: number) => ({ x, y: 0, pressure: x / 10, tiltX: 30, tiltY: -5, timeMs: x });
  recogniser.pointer({ phase: 'down', id: 1, kind: 'pen', samples: [1, 2].map(sample), shift: true });
  recogniser.pointer({ phase: 'move', id: 1, kind: 'pen', samples: [3, 4].map(sample) });
  recogniser.pointer({ phase: 'up', id: 1, kind: 'pen', samples: [sample(5)] });
  expect(gestures).toEqual([
    { type: 'dragStart', purpose: 'tool', kind: 'pen', sample: sample(1), shift: true },
    { type: 'dragMove', samples: [sample(2)] },
    { type: 'dragMove', samples: [3, 4].map(sample) },
    { type: 'dragMove', samples: [sample(5)] },
    { type: 'dragEnd', timeMs: 5 },
  ]);
});

test('the eraser end erases, and Alt samples', () => {
  const surface = gestureSurface();
  surface.pen([0, 0], { button: 'eraser' }).up();
  surface.mouse([0, 0], { alt: true }).up();
  expect(surface.gestures).toMatchObject([{ purpose: 'erase' }, {}, { purpose: 'sample' }, {}]);
});

test.each(['pen', 'mouse'] as const)('a %s that the system cancels keeps its ink', (kind) => {
  const surface = gestureSurface();
  const pointer = surface[kind]([50, 50]);
  pointer.move([52, 50]);
  pointer.send('cancel', [0, 0]);
  expect(surface.gestures).toMatchObject([{ kind }, { samples: [{ x: 52 }] }, { type: 'dragEnd' }]);
});

test('the middle button pans', () => {
  const surface = gestureSurface();
  const mouse = surface.mouse([0, 0], { button: 'middle' });
  surface.glide([mouse], by(30, -20));
  mouse.up();
  expect(surface.story()).toEqual(TRANSFORM);
  expect(surface.gestures[0]).toEqual({ type: 'transformStart', source: 'mouse' });
  expect(rounded(surface.view())).toEqual([1, 0, 0, 1, 30, -20]);
});

test.each(['pen', 'mouse'] as const)('the pan key counts as it was when the %s landed', (kind) => {
  const surface = gestureSurface();
  for (const held of [true, false]) {
    surface.recogniser.setPanKeyHeld(held);
    const pointer = surface[kind]([0, 0]);
    surface.recogniser.setPanKeyHeld(!held);
    surface.glide([pointer], by(30, 0));
    pointer.up();
  }
  expect(surface.story()).toEqual([...TRANSFORM, ...STROKE]);
});

test('a right-click opens the clipboard menu, unless it is cancelled', () => {
  const surface = gestureSurface();
  surface.mouse([40, 50], { button: 'secondary' }).up();
  surface.mouse([60, 70], { button: 'secondary' }).cancel();
  expect(surface.gestures).toEqual([{ type: 'clipboardMenu', at: { x: 40, y: 50 } }]);
});

test('a pen takes over from a mouse, and neither a mouse nor a finger disturbs it', () => {
  const surface = gestureSurface();
  const mouse = surface.mouse([0, 0]);
  surface.finger([5, 5]).up();
  const pen = surface.pen([0, 0]);
  mouse.up();
  surface.mouse([9, 9]).up();
  surface.glide([pen], by(30, 0));
  pen.up();
  expect(surface.story()).toEqual(['dragStart', 'dragEnd', ...STROKE]);
});

test('a hovering pointer is followed until it leaves', () => {
  const surface = gestureSurface();
  const pen = surface.pointer('pen', [7, 8]);
  pen.send('hover');
  pen.send('leave');
  expect(surface.gestures).toEqual([
    { type: 'hover', at: { x: 7, y: 8 } },
    { type: 'hover', at: undefined },
  ]);
});
