import type { PointerInput, WheelInput } from '@pegbar/editor';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const POINTER_AREA_TEST_ID = 'canvas-input';

export interface PointerAreaProps {
  readonly label: string;
  readonly onPointer: (input: PointerInput) => void;
  /** Called only in a browser: gesture-handler reports no wheel. */
  readonly onWheel: (input: WheelInput) => void;
  readonly style?: StyleProp<ViewStyle>;
  /** A CSS cursor, used in a browser. */
  readonly cursor?: string;
  /** What is shown. The area takes all input over it, so buttons belong beside the area, not in it. */
  readonly children?: ReactNode;
}
