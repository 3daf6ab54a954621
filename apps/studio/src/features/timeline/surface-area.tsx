import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { nativeGesture } from '@/platform/pointer/native-gesture';
import { translateNativeEvents } from '@/platform/pointer/native-pointers';
import type { SurfaceAreaProps } from './surface-area-props';

/** Takes every pen, finger and mouse over its children, which only show things. */
export function SurfaceArea({ input, ...view }: SurfaceAreaProps) {
  const [gesture] = useState(() => {
    const both = nativeGesture(translateNativeEvents(input.pointer));
    // They come with the canvas's names.
    both.toGestureArray().forEach((each) => each.withTestId(`${view.testID} ${each.handlerName}`));
    return both;
  });
  return (
    <GestureDetector gesture={gesture}>
      <View {...view} collapsable={false} />
    </GestureDetector>
  );
}
