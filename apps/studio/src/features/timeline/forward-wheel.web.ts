import type { WheelInput } from '@pegbar/editor';
import type { View } from 'react-native';
import { listenToWheel } from '@/platform/pointer/dom-wheel';

/** Reports the wheel over a part of a scroll view, unless the scroll view has a use for it. */
export function forwardWheel(
  view: View | null,
  report: (wheel: WheelInput) => void,
): (() => void) | undefined {
  const element: unknown = view;
  if (!(element instanceof HTMLElement)) return undefined;
  const mounted = new AbortController();
  function leaveScrolling(event: WheelEvent): void {
    const scroller = (event.currentTarget as HTMLElement).parentElement?.parentElement;
    const isVertical = Math.abs(event.deltaY) > Math.abs(event.deltaX) && !event.ctrlKey && !event.shiftKey;
    if (isVertical && scroller && scroller.scrollHeight > scroller.clientHeight)
      event.stopImmediatePropagation();
  }
  element.addEventListener('wheel', leaveScrolling, { signal: mounted.signal });
  listenToWheel(element, report, mounted.signal);
  return () => mounted.abort();
}
