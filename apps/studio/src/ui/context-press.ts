import type { GestureResponderEvent } from 'react-native';

interface WindowPoint {
  readonly x: number;
  readonly y: number;
}

/** The props that open a control's menu: by a long press, or in a browser by a right-click or the menu key. */
export function contextPress(open: (at: WindowPoint) => void) {
  return {
    onLongPress: ({ nativeEvent }: GestureResponderEvent) =>
      open({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
    onContextMenu(event: Pick<MouseEvent, 'preventDefault' | 'pageX' | 'pageY'>) {
      event.preventDefault();
      open({ x: event.pageX, y: event.pageY });
    },
  };
}
