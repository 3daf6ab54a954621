import { useWindowDimensions } from 'react-native';

const TABLET_FROM_WIDTH = 700;

/** By the window's width, so a narrow split view or browser window counts as a phone. */
export function useLayoutClass(): 'phone' | 'tablet' {
  return useWindowDimensions().width < TABLET_FROM_WIDTH ? 'phone' : 'tablet';
}
