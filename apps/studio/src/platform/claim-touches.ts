import type { View } from 'react-native';

/** A `ref` for a view that handles its own drags. On a device, its gesture handler is enough. */
export function claimTouches(_view: View | null): (() => void) | undefined {
  return undefined;
}
