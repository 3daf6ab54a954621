import type { TimelineSurface } from '@pegbar/editor';
import type { ViewProps } from 'react-native';

export interface SurfaceAreaProps extends Pick<ViewProps, 'style' | 'children' | 'onLayout'> {
  /** It must stay the same while the area is mounted. */
  readonly input: Pick<TimelineSurface, 'pointer' | 'wheel' | 'openMenuAt' | 'isOnEdge'>;
  readonly testID: string;
}
