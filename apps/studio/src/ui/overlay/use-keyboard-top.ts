import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Where the on-screen keyboard begins in the window. A device lays it over the app, where a browser shrinks the window. */
export function useKeyboardTop(): number {
  const [top, setTop] = useState(Infinity);
  useEffect(() => {
    const subscriptions = [
      // iOS gives 0 when its transitions are set to cross-fade.
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setTop(endCoordinates.screenY || Infinity),
      ),
      Keyboard.addListener('keyboardDidHide', () => setTop(Infinity)),
    ];
    return () => subscriptions.forEach((each) => each.remove());
  }, []);
  return top;
}
