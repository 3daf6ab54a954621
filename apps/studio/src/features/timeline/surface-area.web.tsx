import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { listenToPointers } from '@/platform/pointer/dom-pointers';
import { listenToWheel } from '@/platform/pointer/dom-wheel';
import type { SurfaceAreaProps } from './surface-area-props';

function listen(element: HTMLElement, input: SurfaceAreaProps['input'], signal: AbortSignal): void {
  // Ctrl with a click selects, but arrives as the secondary button, which on a Mac it is.
  let mod = false;
  const noteKeys = ({ button, ctrlKey, metaKey }: PointerEvent) =>
    (mod = button === 0 && (ctrlKey || metaKey));
  element.addEventListener('pointerdown', noteKeys, { capture: true, signal });

  listenToPointers(
    element,
    (pointer) => {
      if (pointer.phase === 'hover')
        element.style.cursor = input.isOnEdge(pointer.samples[0]!) ? 'col-resize' : '';
      if (mod) input.pointer({ ...pointer, mod, button: 'main' });
      else if (pointer.button !== 'secondary') input.pointer(pointer);
    },
    signal,
  );
  listenToWheel(element, input.wheel, signal);

  // Menus wait for this event: one that opened at the press would be under the pointer when it comes.
  element.addEventListener(
    'contextmenu',
    (event) => {
      // A long press, which the surface judges for itself.
      if ('pointerType' in event && event.pointerType === 'touch') return;
      const { left, top } = element.getBoundingClientRect();
      input.openMenuAt({ x: event.clientX - left, y: event.clientY - top });
    },
    { signal },
  );
}

export function SurfaceArea({ input, ...view }: SurfaceAreaProps) {
  const area = useRef<View>(null);
  useEffect(() => {
    const mounted = new AbortController();
    const element: unknown = area.current;
    if (element instanceof HTMLElement) listen(element, input, mounted.signal);
    return () => mounted.abort();
  }, [input]);
  return <View {...view} ref={area} />;
}
