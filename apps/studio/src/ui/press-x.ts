import type { GestureResponderEvent } from 'react-native';

/** How far from its control's left edge a press was. A browser reports a click, and a key press counts as 0. */
export function pressX({ nativeEvent }: GestureResponderEvent): number {
  const { locationX, offsetX }: { locationX?: number; offsetX?: number } = nativeEvent;
  return Math.max(0, locationX ?? offsetX ?? 0);
}
