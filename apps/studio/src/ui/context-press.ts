import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

interface WindowPoint {
  readonly x: number;
  readonly y: number;
}

/** The props that open a control's menu: by a long press, or in a browser by a right-click or the menu key. */
export function useContextPress(open: (at: WindowPoint) => void) {
  const heldLong = useRef(false);
  return {
    onLongPress({ nativeEvent }: GestureResponderEvent) {
      heldLong.current = true;
      open({ x: nativeEvent.pageX, y: nativeEvent.pageY });
    },
    onTouchStart: () => (heldLong.current = false),
    // A browser follows the lift with a click, which would land on the menu or close it.
    onTouchEnd: (event: GestureResponderEvent) => heldLong.current && event.preventDefault(),
    onContextMenu(event: Pick<MouseEvent, 'preventDefault' | 'pageX' | 'pageY'>) {
      event.preventDefault();
      open({ x: event.pageX, y: event.pageY });
    },
  };
}
