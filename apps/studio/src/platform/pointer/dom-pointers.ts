import type { PointerInput, PointerKind, PointerSample } from '@pegbar/editor';
import { penPressure } from './pen-pressure';

/** By `PointerEvent.button`. A mouse's Back and Forward buttons are left to the browser. */
const BUTTONS: Record<number, PointerInput['button']> = {
  0: 'main',
  1: 'middle',
  2: 'secondary',
  5: 'eraser',
};

/** Reports an element's pointer events until `signal` aborts. */
export function listenToPointers(
  element: HTMLElement,
  report: (input: PointerInput) => void,
  signal: AbortSignal,
): void {
  const down = new Map<number, { kind: PointerKind; latest: PointerSample }>();

  function send(phase: PointerInput['phase'], event: PointerEvent, button?: PointerInput['button']) {
    const [id, kind] = [event.pointerId, kindOf(event)];
    const box = element.getBoundingClientRect();
    let latest = down.get(id)?.latest;
    const samples = (phase === 'move' ? eventsWithin(event) : [event]).map(
      (each) => (latest = sampleOf(each, kind, box, latest)),
    );
    if (latest && (phase === 'down' || phase === 'move')) down.set(id, { kind, latest });
    else if (phase !== 'leave') down.delete(id);
    report({ phase, id, kind, samples, button, alt: event.altKey, shift: event.shiftKey });
  }

  /** A cancel's own position is often 0, 0, so the last known one stands in. */
  function cancelWhere(timeMs: number, isGone: (id: number, kind: PointerKind) => boolean) {
    for (const [id, { kind, latest }] of down) {
      if (!isGone(id, kind)) continue;
      down.delete(id);
      report({ phase: 'cancel', id, kind, samples: [{ ...latest, timeMs }] });
    }
  }

  function onDown(event: PointerEvent) {
    const button = buttonOf(event);
    if (!button) return;
    // A primary touch is the only one on the screen, so any others lifted unheard.
    if (kindOf(event) === 'touch' && event.isPrimary)
      cancelWhere(event.timeStamp, (_, kind) => kind === 'touch');
    // Only a real pointer can be captured.
    if (event.isTrusted) element.setPointerCapture(event.pointerId);
    send('down', event, button);
  }

  function onMove(event: PointerEvent) {
    const isTouch = kindOf(event) === 'touch';
    const isDown = down.has(event.pointerId) && (isTouch || event.buttons !== 0);
    if (isDown) send('move', event);
    else if (!isTouch) send('hover', event);
  }

  const onCancel = (event: PointerEvent) => cancelWhere(event.timeStamp, (id) => id === event.pointerId);
  const cancelAll = (event: Event) => cancelWhere(event.timeStamp, () => true);

  keepBrowserOut(element, signal);
  element.addEventListener('pointerdown', onDown, { signal });
  element.addEventListener('pointermove', onMove, { signal });
  element.addEventListener('pointerup', (event) => send('up', event), { signal });
  element.addEventListener('pointerleave', (event) => send('leave', event), { signal });
  element.addEventListener('pointercancel', onCancel, { signal });
  window.addEventListener('blur', cancelAll, { signal });
  document.addEventListener('visibilitychange', cancelAll, { signal });
  signal.addEventListener('abort', cancelAll);
}

/** Stops the browser scrolling, selecting and opening menus, and an iPad's Scribble swallowing quick strokes. */
function keepBrowserOut(element: HTMLElement, signal: AbortSignal) {
  for (const property of ['touch-action', 'user-select', '-webkit-user-select', '-webkit-touch-callout']) {
    element.style.setProperty(property, 'none');
  }
  const prevent = (event: Event) => event.cancelable && event.preventDefault();
  for (const type of ['touchstart', 'touchmove', 'touchend', 'contextmenu', 'dragstart']) {
    element.addEventListener(type, prevent, { passive: false, signal });
  }
  // The middle button would start scrolling. The main one must still take the focus from a text field.
  element.addEventListener('mousedown', (event) => event.button === 1 && prevent(event), { signal });
}

function kindOf({ pointerType }: PointerEvent): PointerKind {
  return pointerType === 'pen' || pointerType === 'touch' ? pointerType : 'mouse';
}

function buttonOf(event: PointerEvent): PointerInput['button'] {
  // Control with a click is a Mac's right-click.
  const isControlClick = event.button === 0 && event.ctrlKey && kindOf(event) === 'mouse';
  return isControlClick ? 'secondary' : BUTTONS[event.button];
}

/** A browser sends one move a frame. The samples in between are on offer only to pages served securely. */
function eventsWithin(event: PointerEvent): PointerEvent[] {
  const coalesced = typeof event.getCoalescedEvents === 'function' ? event.getCoalescedEvents() : [];
  return coalesced.length > 0 ? coalesced : [event];
}

function sampleOf(
  event: PointerEvent,
  kind: PointerKind,
  box: DOMRect,
  previous?: PointerSample,
): PointerSample {
  return {
    x: event.clientX - box.left,
    y: event.clientY - box.top,
    pressure: kind === 'pen' ? penPressure(event.pressure, previous?.pressure) : 1,
    tiltX: event.tiltX,
    tiltY: event.tiltY,
    timeMs: event.timeStamp,
  };
}
