import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { FINGER_SLOP_PT, HOLD_MS, MOUSE_SLOP_PT, type HoldDragAreaProps, type Lift } from './hold-drag';
import { useLift } from './use-lift';

interface Press {
  readonly down: PointerEvent;
  readonly over: AbortController;
  /** A tablet's pen scrolls as a finger does, and sends touch events too. A desk's pen is a mouse. */
  scrolls: boolean;
}

const pointOf = ({ clientX, clientY }: MouseEvent) => ({ x: clientX, y: clientY });

// gesture-handler cannot serve here: `touch-action` is fixed when a finger lands, so the list would either
// never scroll or take the drag away. Only a non-passive `touchmove` listener can decide later.
function listen(area: HTMLElement, lift: Lift, signal: AbortSignal): void {
  let press: Press | undefined;
  let wasLifted = false;

  function follow(current: Press): void {
    const { down, over } = current;
    const from = pointOf(down);
    const box = area.getBoundingClientRect();
    function begin(hasMoved: boolean) {
      clearTimeout(timer);
      wasLifted = true;
      lift.begin(from, { x: from.x - box.left, y: from.y - box.top }, hasMoved);
    }
    const timer = down.pointerType === 'mouse' ? undefined : setTimeout(() => begin(false), HOLD_MS);

    function end(how: 'released' | 'cancelled') {
      clearTimeout(timer);
      over.abort();
      press = undefined;
      lift.end(how);
    }
    // By the events' own times, since on a busy page the timer can overtake a tap or a scroll.
    const isEarly = (event: Event) => current.scrolls && event.timeStamp - down.timeStamp < HOLD_MS;
    function letGo() {
      wasLifted = false;
      end('cancelled');
    }

    function move(event: PointerEvent) {
      const to = pointOf(event);
      const distancePt = Math.hypot(to.x - from.x, to.y - from.y);
      if (isEarly(event)) return distancePt > FINGER_SLOP_PT && letGo();
      if (!lift.isHeld && distancePt > MOUSE_SLOP_PT) begin(!current.scrolls);
      return lift.moveTo(to);
    }

    const on = (type: 'pointermove' | 'pointerup' | 'pointercancel', run: (event: PointerEvent) => unknown) =>
      window.addEventListener(type, (event) => event.pointerId === down.pointerId && run(event), {
        capture: true,
        signal: over.signal,
      });
    on('pointermove', move);
    on('pointerup', (event) => (isEarly(event) ? letGo() : end('released')));
    on('pointercancel', () => end('cancelled'));
    signal.addEventListener('abort', () => end('cancelled'), { signal: over.signal });
  }

  const options = { signal, capture: true, passive: false };
  area.addEventListener(
    'pointerdown',
    (down) => {
      if (press || down.button !== 0) return;
      wasLifted = false;
      press = { down, over: new AbortController(), scrolls: down.pointerType === 'touch' };
      follow(press);
    },
    options,
  );
  area.addEventListener('touchstart', () => press && (press.scrolls = true), options);
  area.addEventListener('touchmove', (event) => lift.isHeld && event.preventDefault(), options);
  // A browser follows the lift with a click, which would press the item, or land on its menu.
  area.addEventListener(
    'touchend',
    (event) => wasLifted && event.cancelable && event.preventDefault(),
    options,
  );
  area.addEventListener(
    'click',
    (event) => wasLifted && event.detail > 0 && event.stopPropagation(),
    options,
  );
  area.addEventListener(
    'contextmenu',
    (event) => {
      event.preventDefault();
      // Android sends this during a long press, which may yet become a drag.
      if (press?.scrolls || lift.isHeld) return;
      lift.openMenu(pointOf(event));
    },
    options,
  );
}

export function HoldDragArea({ children, style, testID, ...handlers }: HoldDragAreaProps) {
  const lift = useLift(handlers);
  const area = useRef<View>(null);
  useEffect(() => {
    const mounted = new AbortController();
    const element: unknown = area.current;
    if (element instanceof HTMLElement) listen(element, lift, mounted.signal);
    return () => mounted.abort();
  }, [lift]);
  return (
    <View ref={area} testID={testID} style={style}>
      {children}
    </View>
  );
}
