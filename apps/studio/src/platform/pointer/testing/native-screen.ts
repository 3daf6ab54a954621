import { jest } from '@jest/globals';
import { DeviceEventEmitter, Platform } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { HOVER_TEST_ID, PAN_TEST_ID } from '../native-gesture';

export type Position = readonly [x: number, y: number];

export interface Stylus {
  pressure: number;
  tiltX: number;
  tiltY: number;
}

export interface NativeTouch {
  readonly id: number;
  readonly type: PointerType;
  at: Position;
  stylus?: Stylus;
}

const TOUCH_EVENTS = { down: 1, move: 2, up: 3, cancel: 4 };
const isAndroid = Platform.OS === 'android';

// Shared by all screens, because a recogniser may outlive one and its time must not run backwards.
let nowMs = 0;

/**
 * Plays gesture-handler's native half for the mounted PointerArea. The order and content of its events follow
 * that library's Pan handler for the platform under test, as read from its source.
 */
export function nativeScreen() {
  let touches: NativeTouch[] = [];
  let state: State = State.UNDETERMINED;
  let pointerType = PointerType.TOUCH;
  let stylusData: Stylus | undefined;

  function emit(testId: string, event: object) {
    const name = 'oldState' in event ? 'onGestureHandlerStateChange' : 'onGestureHandlerEvent';
    const { handlerTag } = getByGestureTestId(testId);
    const now = jest.spyOn(performance, 'now').mockReturnValue(nowMs);
    DeviceEventEmitter.emit(name, { handlerTag, ...event });
    now.mockRestore();
  }

  function emitTouches(type: keyof typeof TOUCH_EVENTS, changed: NativeTouch[]) {
    const data = ({ id, at: [x, y] }: NativeTouch) => ({ id, x, y, absoluteX: x, absoluteY: y + 60 });
    emit(PAN_TEST_ID, {
      state,
      pointerType,
      eventType: TOUCH_EVENTS[type],
      changedTouches: changed.map(data),
      allTouches: touches.map(data),
    });
  }

  function emitPan(next = state) {
    // Android reads the touch with the lowest id, and iOS any one. The oldest is the worst that iOS can pick.
    const read = isAndroid ? touches.find(({ id }) => touches.every((other) => id <= other.id)) : touches[0];
    if (read?.stylus) stylusData = { ...read.stylus };
    const centre = (axis: 0 | 1) => touches.reduce((sum, { at }) => sum + at[axis] / touches.length, 0);
    const pan = { x: centre(0), y: centre(1), state: next, pointerType, stylusData };
    if (next !== state) emit(PAN_TEST_ID, { ...pan, oldState: state });
    state = next;
    if (state === State.ACTIVE) emit(PAN_TEST_ID, pan);
  }

  function finish(ending: State) {
    touches = [];
    emitPan(ending);
    state = State.UNDETERMINED;
    stylusData = undefined;
  }

  return {
    wait(ms: number) {
      nowMs += ms;
    },
    land(type: PointerType, at: Position, stylus?: Stylus): NativeTouch {
      let id = 0;
      while (touches.some((touch) => touch.id === id)) id++;
      const touch = { id, type, at, stylus };
      const isFirst = touches.push(touch) === 1;
      if (isFirst) pointerType = type;
      const panLeads = isFirst && isAndroid && type !== PointerType.MOUSE;
      if (panLeads) emitPan(State.BEGAN);
      emitTouches('down', [touch]);
      if (!panLeads) emitPan(isFirst ? State.BEGAN : state);
      return touch;
    },
    /** Reports the touches' present positions and pressures. */
    move(moved: NativeTouch[]) {
      if (moved.length > 0) emitTouches('move', moved);
      emitPan(State.ACTIVE);
    },
    lift(touch: NativeTouch) {
      emitTouches('up', [touch]);
      touches = touches.filter((other) => other !== touch);
      if (touches.length > 0) emitPan();
      else finish(state === State.ACTIVE ? State.END : State.FAILED);
    },
    /** The system takes all the touches. */
    cancel() {
      emitTouches('cancel', touches);
      finish(State.CANCELLED);
    },
    /** The pan ends, with no word of its touches. */
    loseTouches: () => finish(State.CANCELLED),
    /** On Android, a button other than the main one gives touches but no pan. */
    clickWithoutPan(at: Position) {
      pointerType = PointerType.MOUSE;
      touches = [{ id: 0, type: pointerType, at }];
      emitTouches('down', touches);
      emitTouches('up', touches);
      touches = [];
    },
    hover(type: PointerType, [x, y]: Position) {
      emit(HOVER_TEST_ID, { x, y, state: State.ACTIVE, pointerType: type });
    },
    endHover(type: PointerType, [x, y]: Position) {
      emit(HOVER_TEST_ID, { x, y, state: State.END, oldState: State.ACTIVE, pointerType: type });
    },
  };
}

export type NativeScreen = ReturnType<typeof nativeScreen>;
