import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { nativeGesture } from './native-gesture';
import { translateNativeEvents } from './native-pointers';
import { POINTER_AREA_TEST_ID, type PointerAreaProps } from './pointer-area-props';

/** Reports every pen, finger and mouse over its children, without rendering again. */
export function PointerArea({ label, onPointer, style, children }: PointerAreaProps) {
  const [{ gesture, reportTo }] = useState(() => nativeInput(onPointer));
  useLayoutEffect(() => reportTo(onPointer), [reportTo, onPointer]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        testID={POINTER_AREA_TEST_ID}
        collapsable={false}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** Lasts as long as the area, so that a new handler in the middle of a stroke loses none of it. */
function nativeInput(first: PointerAreaProps['onPointer']) {
  let report = first;
  return {
    gesture: nativeGesture(translateNativeEvents((input) => report(input))),
    reportTo: (next: typeof first) => void (report = next),
  };
}
