import { expect, test } from '@jest/globals';
import { createGestureRecogniser, type Gesture } from '@pegbar/editor';
import { IDENTITY } from '@pegbar/model';
import { compose } from '@pegbar/render';
import { manualClock } from '@pegbar/sync/testing';
import { render, screen as rendered } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { PointerArea } from './pointer-area';
import type { Position } from './testing/native-screen';
import { glide, pointerDriver } from './testing/pointer-driver';

const { STYLUS, TOUCH } = PointerType;
const STROKE = ['dragStart', 'dragMove', 'dragEnd'];
const VANISHED_DOT = ['dragStart', 'dragCancel'];
const TRANSFORM = ['transformStart', 'transformChange', 'transformEnd'];

const row = (y: number, ...xs: number[]) => xs.map((x): Position => [x, y]);
const upright = (pressure: number) => ({ pressure, tiltX: 0, tiltY: 0 });

function mountArea({ penOnly = false } = {}) {
  const gestures: Gesture[] = [];
  const recogniser = createGestureRecogniser({
    clock: manualClock(),
    emit: (gesture) => gestures.push(gesture),
    penOnly: () => penOnly,
  });
  let renders = 0;
  render(
    <GestureHandlerRootView>
      <Profiler id="area" onRender={() => renders++}>
        <PointerArea label="Canvas" onPointer={recogniser.pointer} onWheel={recogniser.wheel} />
      </Profiler>
    </GestureHandlerRootView>,
  );
  return {
    ...pointerDriver(),
    gestures,
    renders: () => renders,
    story: () =>
      gestures
        .map(({ type }) => type)
        .filter((type, i, all) => !(type === all[i - 1] && /Move|Change/.test(type))),
    /** The samples of the last drag. */
    samples: () =>
      gestures
        .slice(gestures.map(({ type }) => type).lastIndexOf('dragStart'))
        .flatMap((each) =>
          each.type === 'dragStart' ? each.sample : each.type === 'dragMove' ? each.samples : [],
        ),
    view: () =>
      gestures
        .reduce(
          (view, each) => (each.type === 'transformChange' ? compose(each.change, view) : view),
          IDENTITY,
        )
        .map((value) => Math.round(value * 1000) / 1000 + 0),
  };
}

test('the area has its label, and a stroke renders nothing', async () => {
  const area = mountArea();
  expect(rendered.getByLabelText('Canvas')).toBe(rendered.getByTestId('canvas-input'));
  const before = area.renders();
  await area.penStroke(row(50, 0, 100));
  expect(area.story()).toEqual(STROKE);
  expect(area.renders()).toBe(before);
});

test('each position of a pen has the pressure, tilt and time of its own moment', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    const pen = screen.land(STYLUS, [10, 50], { pressure: 0.2, tiltX: 20, tiltY: -10 });
    for (const step of [1, 2]) {
      screen.wait(4);
      pen.at = [10 + step, 50];
      pen.stylus = { pressure: step / 2, tiltX: 20 + step, tiltY: -10 };
      screen.move([pen]);
    }
    screen.lift(pen);
  });
  const timeMs = area.samples()[0]?.timeMs ?? NaN;
  expect(area.gestures[0]).toMatchObject({ kind: 'pen', purpose: 'tool' });
  expect(area.samples()).toEqual([
    { x: 10, y: 50, pressure: 0.2, tiltX: 20, tiltY: -10, timeMs },
    { x: 11, y: 50, pressure: 0.5, tiltX: 21, tiltY: -10, timeMs: timeMs + 4 },
    { x: 12, y: 50, pressure: 1, tiltX: 22, tiltY: -10, timeMs: timeMs + 8 },
  ]);
});

test('a pen that lands with no pressure marks lightly, and may press harder without moving', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    const pen = screen.land(STYLUS, [10, 50], upright(0));
    pen.stylus = upright(0.9);
    screen.move([]);
    screen.lift(pen);
  });
  expect(area.samples().map(({ pressure }) => pressure)).toEqual([0.1, 0.9]);
});

test.each([
  { stroke: 'fingerStroke', kind: 'touch' },
  { stroke: 'mouseStroke', kind: 'mouse' },
] as const)('a $kind paints at full pressure, even after a light pen', async ({ stroke, kind }) => {
  const area = mountArea();
  await area.penStroke(row(10, 0), { pressure: 0.2 });
  await area[stroke](row(50, 0, 100));
  expect(area.gestures[2]).toMatchObject({ type: 'dragStart', purpose: 'tool', kind });
  expect(area.samples().map(({ x, pressure }) => [x, pressure])).toEqual(
    Array.from({ length: 11 }, (_, i) => [i * 10, 1]),
  );
});

test('in Pen only a finger samples', async () => {
  const area = mountArea({ penOnly: true });
  await area.tap(1);
  expect(area.gestures).toMatchObject([{ purpose: 'sample' }, { type: 'dragEnd' }]);
});

test('a tap with two fingers undoes, and with three redoes', async () => {
  const area = mountArea();
  await area.tap(2);
  await area.tap(3);
  expect(area.story()).toEqual([...VANISHED_DOT, 'undo', ...VANISHED_DOT, 'redo']);
});

test('a three-finger tap that the system takes still redoes', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    for (const at of row(100, 100, 160, 220)) screen.land(TOUCH, at);
    screen.wait(80);
    screen.cancel();
  });
  expect(area.story()).toEqual([...VANISHED_DOT, 'redo']);
});

test('a three-finger hold opens the clipboard menu', async () => {
  const area = mountArea();
  await area.hold(3);
  expect(area.gestures.slice(2)).toEqual([{ type: 'clipboardMenu', at: { x: 160, y: 100 } }]);
});

test('two fingers pan and zoom', async () => {
  const area = mountArea();
  await area.drag(row(100, 100, 200), row(300, 100, 300));
  expect(area.story()).toEqual([...VANISHED_DOT, ...TRANSFORM]);
  expect(area.view()).toEqual([2, 0, 0, 2, -100, 100]);
});

test('two fingers turn the view', async () => {
  const area = mountArea();
  await area.drag(row(100, 100, 200), [...row(50, 150), ...row(150, 150)]);
  const [cos = 1, sin = 0] = area.view();
  expect((Math.atan2(sin, cos) * 180) / Math.PI).toBeCloseTo(87, 1);
});

test('a three-finger pinch zooms', async () => {
  const area = mountArea();
  await area.drag(row(100, 100, 200, 300), row(100, 0, 200, 400));
  expect(area.gestures[2]).toEqual({ type: 'transformStart', source: 'threeFingers' });
  expect(area.view()).toEqual([2, 0, 0, 2, -200, -100]);
});

test('a three-finger swipe resets the view', async () => {
  const area = mountArea();
  await area.drag(row(100, 100, 160, 220), row(100, 300, 360, 420));
  expect(area.story()).toEqual([...VANISHED_DOT, 'resetView']);
});

test('a pinch whose second finger lands 60 ms late leaves no ink', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    const first = screen.land(TOUCH, [100, 100]);
    screen.wait(60);
    const fingers = [first, screen.land(TOUCH, [200, 100])];
    glide(screen, fingers, row(100, 50, 250));
    for (const finger of fingers) screen.lift(finger);
  });
  expect(area.story()).toEqual([...VANISHED_DOT, ...TRANSFORM]);
});

test('a palm that rests through two pen strokes bends neither', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    const first = screen.land(STYLUS, [0, 50], upright(0.7));
    const palm = screen.land(TOUCH, [400, 400]);
    glide(screen, [first, palm], [...row(50, 100), ...row(450, 450)]);
    screen.lift(first);
    screen.wait(300);
    const second = screen.land(STYLUS, [0, 80], upright(0.7));
    glide(screen, [second, palm], [...row(80, 100), ...row(400, 400)]);
    screen.lift(second);
    screen.lift(palm);
  });
  expect(area.story()).toEqual([...STROKE, ...STROKE]);
  expect(area.samples().map(({ y, pressure }) => [y, pressure])).toEqual(Array(11).fill([80, 0.7]));
});

test('a pen that lands after its palm is known by where it hovered', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    const palm = screen.land(TOUCH, [400, 400]);
    screen.hover(STYLUS, [2, 48]);
    screen.wait(30);
    const pen = screen.land(STYLUS, [0, 50], upright(0.7));
    glide(screen, [pen], row(50, 100));
    screen.lift(pen);
    screen.lift(palm);
  });
  expect(area.story()).toEqual([...VANISHED_DOT, ...STROKE]);
  expect(area.gestures[2]).toMatchObject({ kind: 'pen', sample: { x: 0, y: 50 } });
});

test('a pen that lands after its palm is known by its stylus data', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    const palm = screen.land(TOUCH, [400, 400]);
    const pen = screen.land(STYLUS, [0, 50]);
    // The pan reports the pen's readings for the gesture as a whole.
    palm.stylus = upright(0.7);
    glide(screen, [pen], row(50, 100));
    screen.lift(pen);
    screen.lift(palm);
  });
  expect(area.story()).toEqual([...VANISHED_DOT, ...STROKE]);
  expect(area.samples().at(-1)).toMatchObject({ x: 100, y: 50, pressure: 0.7 });
});

test.each(['cancel', 'loseTouches'] as const)(
  'a pen stroke that ends in "%s" keeps its ink',
  async (ending) => {
    const area = mountArea();
    await area.perform((screen) => {
      glide(screen, [screen.land(STYLUS, [0, 50], upright(0.7))], row(50, 100));
      screen[ending]();
    });
    await area.tap(2);
    expect(area.story()).toEqual([...STROKE, ...VANISHED_DOT, 'undo']);
  },
);

test('a right-click opens the clipboard menu', async () => {
  const area = mountArea();
  await area.perform((screen) => screen.clickWithoutPan([30, 40]));
  expect(area.gestures).toEqual([{ type: 'clipboardMenu', at: { x: 30, y: 40 } }]);
});

test('a hovering pen is followed until it leaves', async () => {
  const area = mountArea();
  await area.perform((screen) => {
    screen.hover(STYLUS, [30, 40]);
    screen.endHover(STYLUS, [30, 40]);
  });
  expect(area.gestures).toEqual([
    { type: 'hover', at: { x: 30, y: 40 } },
    { type: 'hover', at: undefined },
  ]);
});
