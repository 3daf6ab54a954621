import { useWindowDimensions } from 'react-native';

const TABLET_FROM_WIDTH = 700;
const TALL_FROM_HEIGHT = 500;

/** By the window's width, so a narrow split view or browser window counts as a phone. */
export function useLayoutClass(): 'phone' | 'tablet' {
  return useWindowDimensions().width < TABLET_FROM_WIDTH ? 'phone' : 'tablet';
}

/** As on a phone that lies on its side, where every row is taken from the canvas. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < TALL_FROM_HEIGHT;
}
