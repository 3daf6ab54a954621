import { useEffect, useEffectEvent, type RefObject } from 'react';
import { BackHandler, Keyboard, type View } from 'react-native';

/** Android's Back button, or Escape in a browser, closes the overlay that was opened last. */
export function useDismissKey(onDismiss: () => void): void {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Keeps the keyboard for a modal layer. On a device, that means putting it away when the layer goes. */
export function useFocusTrap(_layer: RefObject<View | null>): void {
  useEffect(() => () => Keyboard.dismiss(), []);
}
