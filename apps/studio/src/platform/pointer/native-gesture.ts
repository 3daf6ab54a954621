import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { NativeEvent } from './native-event';
import { POINTER_AREA_TEST_ID } from './pointer-area-props';

export const PAN_TEST_ID = `${POINTER_AREA_TEST_ID}-pan`;
export const HOVER_TEST_ID = `${POINTER_AREA_TEST_ID}-hover`;

/**
 * Passes on all that gesture-handler sees. Its events carry no time, and on their way to a busy JS thread they
 * may be merged, so they are taken and stamped on the UI thread.
 */
export function nativeGesture(receive: (event: NativeEvent, timeMs: number) => void) {
  const forward = (event: NativeEvent) => {
    'worklet';
    scheduleOnRN(receive, event, performance.now());
  };

  // Stylus data flows only while the pan is active, so it must not wait for any distance.
  const pan = Gesture.Pan()
    .withTestId(PAN_TEST_ID)
    .minDistance(0)
    .onTouchesDown((touches) => forward({ type: 'down', touches }))
    .onTouchesMove((touches) => forward({ type: 'move', touches }))
    .onTouchesUp((touches) => forward({ type: 'up', touches }))
    .onTouchesCancelled((touches) => forward({ type: 'cancel', touches }))
    .onBegin(({ stylusData }) => forward({ type: 'pan', stylus: stylusData }))
    .onUpdate(({ stylusData }) => forward({ type: 'pan', stylus: stylusData }))
    .onFinalize(() => forward({ type: 'finish' }));

  const hover = Gesture.Hover()
    .withTestId(HOVER_TEST_ID)
    .onUpdate(({ x, y, pointerType }) => forward({ type: 'hover', x, y, pointerType }))
    .onFinalize(({ x, y, pointerType }) => forward({ type: 'leave', x, y, pointerType }));

  return Gesture.Simultaneous(pan, hover);
}
