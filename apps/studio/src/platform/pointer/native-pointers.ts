import type { PointerInput, PointerKind } from '@pegbar/editor';
import { type GestureTouchEvent, PointerType } from 'react-native-gesture-handler';
import type { NativeEvent, StylusData } from './native-event';
import { kindOfLanding, type Sighting } from './native-pointer-kind';
import { penPressure } from './pen-pressure';

/** For a pen whose pressure cannot be read, as on Android when a palm landed first. */
const UNREAD_PEN = { pressure: 0.5, tiltX: 0, tiltY: 0 };
const NO_PEN = { pressure: 1, tiltX: 0, tiltY: 0 };
/** Touches count from 0, and iOS gives -1 to those beyond the twelve that it follows. */
const HOVER_ID = -2;

interface Pointer {
  readonly id: number;
  readonly kind: PointerKind;
  readonly at: Sighting;
}

/**
 * Translates gesture-handler's events for the recogniser.
 *
 * Positions come in touch events, and pressure and tilt in the pan event that follows each of them, so a pen's
 * position waits for that. Only Android's first touch is the other way round: there the pan begins first.
 */
export function translateNativeEvents(report: (input: PointerInput) => void) {
  const down = new Map<number, Pointer>();
  let waiting: { phase: 'down' | 'move'; pointer: Pointer } | undefined;
  let reading: typeof UNREAD_PEN | undefined;
  let panHasBegun = false;
  let penHasLanded = false;
  let penHover: Sighting | undefined;

  const penDown = () => [...down.values()].find(({ kind }) => kind === 'pen');

  function send(phase: PointerInput['phase'], { id, kind, at }: Pointer, button?: PointerInput['button']) {
    const force = kind === 'pen' ? (reading ?? UNREAD_PEN) : NO_PEN;
    report({ phase, id, kind, samples: [{ ...at, ...force }], button });
  }

  function sendWaiting() {
    if (!waiting) return;
    const { phase, pointer } = waiting;
    waiting = undefined;
    // Android's pan begins for a mouse's main button only, though every button gives touches.
    send(phase, pointer, pointer.kind === 'mouse' && !panHasBegun ? 'secondary' : undefined);
  }

  function land(pointer: Pointer) {
    down.set(pointer.id, pointer);
    penHasLanded ||= pointer.kind === 'pen';
    const isKnown = pointer.kind === 'touch' || (panHasBegun && down.size === 1);
    if (isKnown) send('down', pointer);
    else waiting = { phase: 'down', pointer };
  }

  function cancelWhere(timeMs: number, isGone: (id: number) => boolean) {
    for (const pointer of down.values()) {
      if (!isGone(pointer.id)) continue;
      down.delete(pointer.id);
      send('cancel', { ...pointer, at: { ...pointer.at, timeMs } });
    }
  }

  function onTouches(phase: 'down' | 'move' | 'up' | 'cancel', touches: GestureTouchEvent, timeMs: number) {
    sendWaiting();
    const changed = touches.changedTouches.filter(({ id }) => id >= 0);
    const isIn = (list: readonly { id: number }[], id: number) => list.some((touch) => touch.id === id);
    // A pointer that is missing from the list, or whose id is being used again, has lifted unheard.
    cancelWhere(timeMs, (id) => !isIn(touches.allTouches, id) || (phase === 'down' && isIn(changed, id)));

    for (const { id, x, y } of changed) {
      const at = { x, y, timeMs };
      const known = down.get(id);
      if (phase === 'down') {
        const kind = kindOfLanding(at, touches.pointerType, { penIsDown: !!penDown(), penHover });
        land({ id, kind, at });
      } else if (known) {
        const pointer = { ...known, at };
        if (phase === 'move') down.set(id, pointer);
        else down.delete(id);
        if (phase === 'move' && pointer.kind === 'pen') waiting = { phase, pointer };
        else send(phase, pointer);
      }
    }
  }

  function onPan(stylus: StylusData, timeMs: number) {
    panHasBegun = true;
    if (!stylus) return sendWaiting();

    const before = reading?.pressure;
    reading = { pressure: penPressure(stylus.pressure, before), tiltX: stylus.tiltX, tiltY: stylus.tiltY };
    const [pen, newest] = [penDown(), [...down.values()].at(-1)];
    if (pen && !waiting && reading.pressure !== before) {
      // Android sends no touch event for a pen that presses harder without moving.
      waiting = { phase: 'move', pointer: { ...pen, at: { ...pen.at, timeMs } } };
    } else if (!penHasLanded && newest && down.size > 1) {
      // Stylus data proves that one of the touches is a pen, and a palm lands before its pen.
      land({ ...newest, kind: 'pen' });
    }
    sendWaiting();
  }

  function onFinish(timeMs: number) {
    sendWaiting();
    cancelWhere(timeMs, () => true);
    reading = undefined;
    panHasBegun = penHasLanded = false;
  }

  function onHover(phase: 'hover' | 'leave', at: Sighting, pointerType: PointerType) {
    const kind = pointerType === PointerType.STYLUS ? 'pen' : 'mouse';
    if (kind === 'pen' && phase === 'hover') penHover = at;
    // Android's hover handler goes on reporting while the pointer is down.
    if (phase === 'leave' || down.size === 0) send(phase, { id: HOVER_ID, kind, at });
  }

  return (event: NativeEvent, timeMs: number): void => {
    if (event.type === 'pan') onPan(event.stylus, timeMs);
    else if (event.type === 'finish') onFinish(timeMs);
    else if ('touches' in event) onTouches(event.type, event.touches, timeMs);
    else onHover(event.type, { x: event.x, y: event.y, timeMs }, event.pointerType);
  };
}
