import { act } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { type NativeScreen, nativeScreen, type NativeTouch, type Position } from './native-screen';

const FRAME_MS = 8;
const STEPS = 10;
/** Long enough that no gesture is taken for the palm of the one before. */
const PAUSE_MS = 500;

/** Moves touches together, in straight lines, to the given places. */
export function glide(screen: NativeScreen, touches: NativeTouch[], to: readonly Position[]) {
  const paths = touches.map((touch, i) => ({ touch, start: touch.at, end: to[i] ?? touch.at }));
  for (let step = 1; step <= STEPS; step++) {
    screen.wait(FRAME_MS);
    for (const { touch, start, end } of paths) {
      const between = (axis: 0 | 1) => start[axis] + ((end[axis] - start[axis]) * step) / STEPS;
      touch.at = [between(0), between(1)];
    }
    screen.move(touches);
  }
}

/** Uses the mounted PointerArea as a person would. Positions are the area's points. No real time passes. */
export function pointerDriver() {
  const screen = nativeScreen();

  /** Plays any run of native events, and waits until the area has reported them. */
  async function perform(play: (screen: NativeScreen) => void) {
    await act(async () => {
      screen.wait(PAUSE_MS);
      play(screen);
    });
  }

  function stroke(type: PointerType, [start, ...rest]: readonly Position[], pressure?: number) {
    if (!start) throw new Error('A stroke needs at least one position.');
    return perform(() => {
      const stylus = pressure === undefined ? undefined : { pressure, tiltX: 0, tiltY: 0 };
      const touch = screen.land(type, start, stylus);
      for (const position of rest) glide(screen, [touch], [position]);
      screen.lift(touch);
    });
  }

  function withFingers(places: readonly Position[], play: (fingers: NativeTouch[]) => void) {
    return perform(() => {
      const fingers = places.map((at) => screen.land(PointerType.TOUCH, at));
      play(fingers);
      for (const finger of fingers) screen.lift(finger);
    });
  }

  const row = (count: number) => Array.from({ length: count }, (_, i): Position => [100 + 60 * i, 100]);

  return {
    perform,
    penStroke: (path: readonly Position[], { pressure = 1 } = {}) =>
      stroke(PointerType.STYLUS, path, pressure),
    fingerStroke: (path: readonly Position[]) => stroke(PointerType.TOUCH, path),
    mouseStroke: (path: readonly Position[]) => stroke(PointerType.MOUSE, path),
    tap: (fingerCount: number) => withFingers(row(fingerCount), () => screen.wait(80)),
    hold: (fingerCount: number) => withFingers(row(fingerCount), () => screen.wait(700)),
    /** One finger for each place in `from`. */
    drag: (from: readonly Position[], to: readonly Position[]) =>
      withFingers(from, (fingers) => glide(screen, fingers, to)),
  };
}
