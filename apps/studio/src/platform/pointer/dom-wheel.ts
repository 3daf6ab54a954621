import type { WheelInput } from '@pegbar/editor';

/** By `deltaMode`: pixels, lines (three to a notch) and pages (one to a notch). */
const POINTS_PER_UNIT = [1, 100 / 3, 100];
/** Events closer than this belong to one scroll, from one device. */
const SAME_SCROLL_MS = 200;
/** A scroll on a trackpad starts more gently than this. */
const NOTCH_PT = 40;
/** The older `wheelDeltaY` counts this much for each notch, even where the system softens `deltaY`. */
const LEGACY_NOTCH = 120;

/** Safari's report of a pinch. `scale` runs from the start of the pinch. */
type SafariGestureEvent = MouseEvent & { readonly scale: number };

/** Reports an element's wheel and trackpad until `signal` aborts, and keeps them from zooming the page. */
export function listenToWheel(
  element: HTMLElement,
  report: (input: WheelInput) => void,
  signal: AbortSignal,
): void {
  const options = { passive: false, signal };
  let scroll = { latestMs: -Infinity, fromTrackpad: false };
  let pinchScale = 1;

  function placeAndKeys({ clientX, clientY, shiftKey, altKey }: MouseEvent) {
    const box = element.getBoundingClientRect();
    return { x: clientX - box.left, y: clientY - box.top, shift: shiftKey, alt: altKey };
  }

  function onWheel(event: WheelEvent) {
    event.preventDefault();
    const unitPt = POINTS_PER_UNIT[event.deltaMode] ?? 1;
    const continues = event.timeStamp - scroll.latestMs < SAME_SCROLL_MS;
    const fromTrackpad = continues ? scroll.fromTrackpad : startsLikeTrackpad(event);
    scroll = { latestMs: event.timeStamp, fromTrackpad };
    report({
      ...placeAndKeys(event),
      deltaX: event.deltaX * unitPt,
      deltaY: event.deltaY * unitPt,
      ctrl: event.ctrlKey || event.metaKey,
      fromTrackpad,
    });
  }

  function onSafariPinch(event: Event) {
    event.preventDefault();
    const pinch = event as SafariGestureEvent;
    // On an iPad these events repeat what the fingers' own pointer events say.
    if (event.type === 'gesturechange' && navigator.maxTouchPoints === 0 && pinch.scale > 0) {
      report({
        ...placeAndKeys(pinch),
        deltaX: 0,
        deltaY: 0,
        ctrl: true,
        pinchScale: pinch.scale / pinchScale,
      });
    }
    pinchScale = pinch.scale || 1;
  }

  element.addEventListener('wheel', onWheel, options);
  for (const type of ['gesturestart', 'gesturechange', 'gestureend']) {
    element.addEventListener(type, onSafariPinch, options);
  }
}

/** No browser says which device scrolled, so this goes by the first event's shape. */
function startsLikeTrackpad(event: WheelEvent & { readonly wheelDeltaY?: number }): boolean {
  const { deltaMode, deltaX, deltaY, wheelDeltaY = 0 } = event;
  if (deltaMode !== WheelEvent.DOM_DELTA_PIXEL) return false;
  if (deltaX !== 0) return true;
  const isWholeNotches = wheelDeltaY !== 0 && wheelDeltaY % LEGACY_NOTCH === 0;
  return !isWholeNotches && Math.abs(deltaY) < NOTCH_PT;
}
