import { useMemo } from 'react';
import { View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { HOLD_MS, MOUSE_SLOP_PT, type HoldDragAreaProps, type Lift } from './hold-drag';
import { useLift } from './use-lift';

function gestureFor(lift: Lift, testID: string) {
  function lifting(pan: PanGesture, hasMoved: boolean) {
    const begin = ({ absoluteX, absoluteY, x, y }: PanGestureHandlerEventPayload) =>
      lift.begin({ x: absoluteX, y: absoluteY }, { x, y }, hasMoved);
    const move = (x: number, y: number) => lift.moveTo({ x, y });
    const end = (isReleased: boolean) => lift.end(isReleased ? 'released' : 'cancelled');
    return pan
      .maxPointers(1)
      .onStart((event) => {
        'worklet';
        scheduleOnRN(begin, event);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        scheduleOnRN(move, absoluteX, absoluteY);
      })
      .onEnd((_, isReleased) => {
        'worklet';
        scheduleOnRN(end, isReleased);
      });
  }

  // Only a worklet can fail a gesture, and it must do so before a finger's scroll could activate it.
  const mouse = PointerType.MOUSE;
  const byMouse = Gesture.Pan()
    .minDistance(MOUSE_SLOP_PT)
    .onTouchesDown(({ pointerType }, gesture) => {
      'worklet';
      if (pointerType !== mouse) gesture.fail();
    });
  return Gesture.Race(
    lifting(Gesture.Pan().withTestId(testID).activateAfterLongPress(HOLD_MS), false),
    lifting(byMouse, true),
  );
}

/**
 * An item of a scrolling list that can be picked up: by a finger or a pen after a long press, by a mouse at once.
 * Taps still reach the controls inside it. It must stay mounted while it is held.
 */
export function HoldDragArea({ children, style, testID, ...handlers }: HoldDragAreaProps) {
  const lift = useLift(handlers);
  const gesture = useMemo(() => gestureFor(lift, testID), [lift, testID]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
