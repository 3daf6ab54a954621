import type {
  GestureTouchEvent,
  PanGestureHandlerEventPayload,
  PointerType,
} from 'react-native-gesture-handler';

export type StylusData = PanGestureHandlerEventPayload['stylusData'];

/** One of gesture-handler's callbacks, as plain data that can cross from the UI thread. */
export type NativeEvent =
  | { type: 'down' | 'move' | 'up' | 'cancel'; touches: GestureTouchEvent }
  /** The pan began or changed. Its position is the centre of all touches, which a palm moves, so is not used. */
  | { type: 'pan'; stylus: StylusData }
  | { type: 'finish' }
  | { type: 'hover' | 'leave'; x: number; y: number; pointerType: PointerType };
