import { expect, test } from 'vitest';
import { testStudio } from '../../testing/index.ts';
import { openTimelineSurface } from './open-surface.ts';
import type { SurfaceInput } from './target.ts';
import { ROW_HEIGHT, RULER_HEIGHT } from './viewport.ts';

const { openShot } = testStudio();

const [NAMES, WIDTH, FRAME, RULER] = [200, 800, 21, 14];
type At = readonly [x: number, y: number];
type Keys = Pick<SurfaceInput, 'shift' | 'mod' | 'button'>;

const xOf = (frame: number) => NAMES + (frame - 0.5) * FRAME;
const yOf = (row: number) => RULER_HEIGHT + (row + 0.5) * ROW_HEIGHT;

/** Drawings on fours, in a timeline two rows high. */
async function openTimeline(drawings: number) {
  const shot = await openShot({ drawings });
  const { timeline, editor } = shot;
  const ids = shot.drawings().map(({ id }) => id);
  timeline.setHold(ids, 4);
  timeline.viewport.resize({ namesWidth: NAMES, width: WIDTH, height: 2 * ROW_HEIGHT });
  const surface = openTimelineSurface(editor, (at, length) => (at > length - 20 ? 500 : 0));

  function pass(ms: number): void {
    shot.wait(ms);
    shot.drawFrame();
  }
  function pointer(kind: SurfaceInput['kind'], id: number) {
    let last: At = [0, 0];
    function send(phase: SurfaceInput['phase'], [x, y] = last, keys: Keys = {}): void {
      last = [x, y];
      const sample = { x, y, pressure: 1, tiltX: 0, tiltY: 0, timeMs: shot.clock.now() };
      surface.pointer({ phase, id, kind, samples: [sample], ...keys });
    }
    function glide([toX, toY]: At, ms = 100): void {
      const [x, y] = last;
      for (let step = 1; step <= 10; step++) {
        pass(ms / 10);
        send('move', [x + ((toX - x) * step) / 10, y + ((toY - y) * step) / 10]);
      }
    }
    return {
      send,
      glide,
      tap: (at: At, keys?: Keys) => (send('down', at, keys), pass(50), send('up')),
      /** It rests before it lifts, so nothing is flung. */
      drag(from: At, to: At, { holdMs = 0, ms = 100 } = {}): void {
        send('down', from);
        pass(holdMs);
        glide(to, ms);
        pass(100);
        send('up');
      },
    };
  }

  const numbers = (list: readonly { id: string }[]) => list.map(({ id }) => ids.indexOf(id) + 1);
  return {
    ...shot,
    surface,
    pass,
    finger: pointer('touch', 1),
    thumb: pointer('touch', 2),
    mouse: pointer('mouse', 3),
    view: () => timeline.viewport.current,
    frame: () => editor.cursor.current.frame,
    order: () => numbers(shot.drawings()),
    selected: () => numbers(editor.cursor.current.selectedDrawings),
    menu: () => surface.menu.getState().open?.subject,
  };
}

test('a tap jumps, a drag on the ruler scrubs, and a drag on the rows only scrolls', async () => {
  const { finger, frame, view, order } = await openTimeline(12);
  finger.tap([xOf(10), yOf(0)]);
  expect(frame()).toBe(10);
  finger.drag([xOf(3), RULER], [xOf(30), RULER]);
  expect([frame(), view().scrollX]).toEqual([30, 0]);
  finger.drag([xOf(22), yOf(0)], [xOf(22) - 300, yOf(0)]);
  expect([frame(), view().scrollX, order()[5]]).toEqual([30, 300, 6]);
});

test('a flung view coasts, and the touch that stops it presses nothing', async () => {
  const { finger, pass, frame, view } = await openTimeline(40);
  finger.send('down', [700, yOf(0)]);
  finger.glide([500, yOf(0)]);
  finger.send('up');
  pass(100);
  const coasted = view().scrollX;
  expect(coasted).toBeGreaterThan(300);
  finger.tap([600, yOf(0)]);
  pass(100);
  expect([view().scrollX, frame()]).toEqual([coasted, 1]);
});

test('a pinch zooms about the fingers and moves nothing; only a quick, long vertical swipe resets it', async () => {
  const { finger, thumb, frame, view, timeline } = await openTimeline(12);
  function pinch(): void {
    finger.send('down', [560, yOf(0)]);
    thumb.send('down', [680, yOf(0)]);
    finger.glide([500, yOf(0)]);
    thumb.glide([740, yOf(0)]);
    finger.send('up');
    thumb.glide([600, yOf(0)]);
    thumb.send('up');
  }
  pinch();
  expect([view().frameWidth, timeline.viewport.framesAt(620), frame()]).toEqual([42, 20, 1]);
  finger.drag([600, yOf(0)], [600, yOf(0) - 60]);
  finger.drag([600, yOf(0)], [600, yOf(0) - 100], { ms: 900 });
  expect(view().frameWidth).toBe(42);
  finger.drag([600, yOf(0)], [600, yOf(0) - 100]);
  expect(view()).toMatchObject({ frameWidth: FRAME, scrollX: 0 });
  pinch();
  finger.drag([600, RULER], [605, RULER + 100]);
  expect([view().frameWidth, frame()]).toEqual([FRAME, 1]);
});

test('on rows that can scroll that way, a vertical swipe scrolls them', async () => {
  const { finger, view, timeline } = await openTimeline(1);
  for (let i = 0; i < 4; i++) timeline.addSequence();
  timeline.viewport.zoomBy(2);
  finger.drag([600, yOf(1)], [600, yOf(1) - 100]);
  expect(view()).toMatchObject({ frameWidth: 42, scrollY: 100 });
  finger.drag([600, yOf(0)], [600, yOf(0) + 100]);
  expect(view()).toMatchObject({ frameWidth: 42, scrollY: 0 });
  finger.drag([600, yOf(0)], [600, yOf(0) + 100]);
  expect(view().frameWidth).toBe(FRAME);
});

test('a long press opens the menu, and a drag from it closes the menu and reorders', async () => {
  const { finger, mouse, pass, menu, order, surface, drawings } = await openTimeline(4);
  finger.send('down', [xOf(6), yOf(0)]);
  pass(500);
  expect(menu()).toEqual({ of: 'drawing', drawingId: drawings()[1]!.id });
  finger.glide([xOf(15), yOf(0)]);
  expect([menu(), surface.dragged.getState().carried]).toMatchObject([undefined, { drop: { index: 4 } }]);
  finger.send('up');
  expect(order()).toEqual([1, 3, 4, 2]);

  mouse.drag([xOf(10), yOf(0)], [xOf(1), yOf(0)]);
  expect(order()).toEqual([4, 1, 3, 2]);
  mouse.drag([xOf(2), yOf(0)], [xOf(12), -200]);
  mouse.send('down', [xOf(2), yOf(0)]);
  mouse.glide([xOf(12), yOf(0)]);
  mouse.send('cancel');
  expect(order()).toEqual([4, 1, 3, 2]);
});

test('a drawing that is held at the edge scrolls the timeline, and lands beyond what was in sight', async () => {
  const { mouse, pass, order } = await openTimeline(20);
  mouse.send('down', [xOf(2), yOf(0)]);
  mouse.glide([NAMES + WIDTH - 5, yOf(0)]);
  for (let i = 0; i < 20; i++) pass(100);
  mouse.send('up');
  expect(order().at(-1)).toBe(1);
});

test('a dragged edge is previewed and makes one undo step; a finger takes only the current drawing’s', async () => {
  const { mouse, finger, holds, content, editor, view } = await openTimeline(3);
  const edgeAfter = (frame: number): At => [NAMES + frame * FRAME - 2, yOf(0)];
  mouse.send('down', edgeAfter(8));
  mouse.glide(edgeAfter(13));
  expect([holds(), content().sequences[0]!.drawings[1]!.holdFrames]).toEqual([[4, 9, 4], 4]);
  mouse.send('up');
  editor.history.undo();
  expect(holds()).toEqual([4, 4, 4]);

  finger.drag(edgeAfter(8), edgeAfter(6));
  expect(holds()).toEqual([4, 2, 4]);
  finger.drag(edgeAfter(4), [NAMES + 60, yOf(0)]);
  expect([holds(), view().scrollX > 0]).toEqual([[4, 2, 4], true]);
});

test('Shift selects a run and Ctrl one more; a click elsewhere ends it, but a tap adds to it', async () => {
  const { mouse, finger, selected, order } = await openTimeline(8);
  const block = (number: number): At => [xOf(4 * number - 2), yOf(0)];
  mouse.tap(block(2));
  mouse.tap(block(4), { shift: true });
  mouse.tap(block(3), { mod: true });
  mouse.tap(block(7), { mod: true });
  expect(selected()).toEqual([2, 4, 7]);
  finger.tap(block(8));
  finger.tap(block(2));
  expect(selected()).toEqual([4, 7, 8]);
  mouse.drag(block(7), [xOf(1), yOf(0)]);
  expect([order(), selected()]).toEqual([
    [4, 7, 8, 1, 2, 3, 5, 6],
    [4, 7, 8],
  ]);
  mouse.tap([xOf(36), yOf(0)]);
  expect(selected()).toEqual([]);
});

test('names reorder their sequences, and drawings move between rows', async () => {
  const { finger, mouse, timeline, content } = await openTimeline(2);
  timeline.addSequence();
  finger.drag([50, yOf(0)], [50, yOf(1) + 20], { holdMs: 500 });
  mouse.drag([xOf(2), yOf(0)], [xOf(9), yOf(1)]);
  expect(
    content().sequences.map(({ name, drawings }) => [name, drawings.map(({ holdFrames }) => holdFrames)]),
  ).toEqual([
    ['Sequence 2', [2, 4]],
    ['Sequence 1', [4]],
  ]);
});

test('the ends of the playback range are dragged on the ruler, and stay within the shot', async () => {
  const { finger, timeline, editor, frame } = await openTimeline(8);
  timeline.seek(3);
  timeline.toggleRange();
  expect(editor.playback.loop).toEqual({ first: 3, last: 26 });
  finger.drag([NAMES + 2 * FRAME - 5, RULER], [NAMES + 8 * FRAME - 5, RULER]);
  finger.drag([NAMES + 26 * FRAME + 5, RULER], [NAMES + 36 * FRAME, RULER]);
  expect([editor.playback.state.getState().range, frame()]).toEqual([{ first: 9, last: 32 }, 3]);
});

test('a palm does nothing while the pen is on the canvas', async () => {
  const { finger, editor, clock, frame } = await openTimeline(4);
  const sample = { x: 100, y: 100, pressure: 1, tiltX: 0, tiltY: 0, timeMs: clock.now() };
  editor.input.pointer({ phase: 'down', id: 9, kind: 'pen', samples: [sample] });
  finger.tap([xOf(10), yOf(0)]);
  expect(frame()).toBe(1);
});

test('the wheel scrolls, and with Ctrl zooms about the pointer', async () => {
  const { surface, view, timeline } = await openTimeline(20);
  const wheel = { x: 600, y: yOf(0), deltaX: 0, deltaY: 100, ctrl: false, shift: false, alt: false };
  surface.wheel(wheel);
  expect(view().scrollX).toBe(100);
  const under = timeline.viewport.framesAt(600);
  surface.wheel({ ...wheel, deltaY: -100, ctrl: true });
  expect(view().frameWidth).toBeGreaterThan(FRAME);
  expect(timeline.viewport.framesAt(600)).toBeCloseTo(under);
});

test('in playback the view turns a page when the playhead leaves it, and is otherwise still', async () => {
  const { editor, timeline, pass, view } = await openTimeline(20);
  let changes = 0;
  timeline.viewport.state.subscribe(() => changes++);
  editor.playback.play('forward');
  for (let i = 0; i < 60; i++) pass(42);
  expect([changes, view().scrollX]).toEqual([1, 38 * FRAME - WIDTH / 5]);
});

test('a playhead that was in sight stays in sight when the device is turned', async () => {
  const { timeline, view } = await openTimeline(12);
  const turn = (width: number) => timeline.viewport.resize({ namesWidth: NAMES, width, height: ROW_HEIGHT });
  timeline.seek(35);
  turn(10 * FRAME);
  expect(view().scrollX).toBe(32 * FRAME);
  timeline.viewport.scrollTo({ x: 0 });
  turn(WIDTH / 2);
  expect(view().scrollX).toBe(0);
});
