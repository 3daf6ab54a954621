import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { listenToPointers } from './dom-pointers';
import { listenToWheel } from './dom-wheel';
import { POINTER_AREA_TEST_ID, type PointerAreaProps } from './pointer-area-props';

/** Reports every pen, finger, mouse and wheel over its children, without rendering again. */
export function PointerArea({ label, onPointer, onWheel, style, cursor = '', children }: PointerAreaProps) {
  const view = useRef<View>(null);
  const reportPointer = useEffectEvent(onPointer);
  const reportWheel = useEffectEvent(onWheel);

  useEffect(() => {
    const element = view.current;
    if (!(element instanceof HTMLElement)) return undefined;
    const mounted = new AbortController();
    listenToPointers(element, (input) => reportPointer(input), mounted.signal);
    listenToWheel(element, (input) => reportWheel(input), mounted.signal);
    return () => mounted.abort();
  }, []);

  useEffect(() => {
    if (view.current instanceof HTMLElement) view.current.style.cursor = cursor;
  }, [cursor]);

  return (
    <View ref={view} role="img" aria-label={label} testID={POINTER_AREA_TEST_ID} style={style}>
      {children}
    </View>
  );
}
