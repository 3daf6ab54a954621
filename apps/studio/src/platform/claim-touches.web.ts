import type { View } from 'react-native';

const preventDefault = (event: Event) => event.preventDefault();

/** Despite `touch-action`, Chrome takes a quick drag for a fling, and swallows the next tap as the one that stops it. */
export function claimTouches(view: View | null): (() => void) | undefined {
  const element: unknown = view;
  if (!(element instanceof HTMLElement)) return undefined;
  element.addEventListener('touchmove', preventDefault, { passive: false });
  return () => element.removeEventListener('touchmove', preventDefault);
}
