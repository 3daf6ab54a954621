import type { WheelInput } from '@pegbar/editor';
import type { View } from 'react-native';

/** For the `ref` of what a scroll view holds. A device reports no wheel. */
export function forwardWheel(
  _view: View | null,
  _report: (wheel: WheelInput) => void,
): (() => void) | undefined {
  return undefined;
}
