import type { Point } from '@pegbar/render';
import { isRelease, type Contact } from '../../gestures/contact.ts';
import type { WheelInput } from '../../gestures/index.ts';
import { rejectPalms } from '../../gestures/reject-palms.ts';
import { trackContacts } from '../../gestures/track-contacts.ts';
import { wheelChange } from '../../gestures/wheel.ts';
import { pinching, scrolling, type Motion } from './motions.ts';
import { pressing, type PressParts } from './press.ts';
import type { Landing, SurfaceInput, Target } from './target.ts';
import { RULER_HEIGHT } from './viewport.ts';

interface RecogniserParts extends PressParts {
  readonly targetAt: (landing: Landing) => Target;
  /** Whether a touch now would be the palm of a pen that is on the canvas. */
  readonly ignoresTouch: () => boolean;
}

/** The timeline's gestures. One pointer presses; a second finger turns that into a pinch. */
export function recogniseTimeline(parts: RecogniserParts) {
  const { clock, viewport, targetAt, ignoresTouch } = parts;
  /** The pointers that take part, oldest first. */
  const down = new Map<string, Contact>();
  let motion: Motion | undefined;
  let pinch: ReturnType<typeof pinching> | undefined;
  let mod = false;

  function cancel(): void {
    motion?.end();
    motion = pinch = undefined;
    down.clear();
    viewport.isHeld = false;
  }

  function begin({ kind, shift, button, latest }: Contact): Motion | undefined {
    // The touch that stops a fling presses nothing.
    const stopsFling = viewport.stop() && kind !== 'mouse';
    if (button === 'middle') return scrolling(viewport, 'x', latest);
    const target = targetAt({ ...latest, kind, shift, mod });
    if (button === 'secondary') {
      target.openMenu?.();
      return undefined;
    }
    return pressing(parts, stopsFling && !target.isRuler ? {} : target, latest, kind === 'mouse');
  }

  function land(contact: Contact): void {
    const [first] = down.values();
    if (contact.kind !== 'touch' || !first) {
      cancel();
      motion = begin(contact);
    } else if (first.kind === 'touch' && down.size === 1) {
      motion?.end();
      motion = undefined;
      pinch = pinching(viewport, first.latest, contact.latest);
    } else return;
    down.set(contact.key, contact);
    viewport.isHeld = true;
  }

  function take(contact: Contact): void {
    const { phase, key, kind, latest } = contact;
    const isPalm = kind === 'touch' && ignoresTouch();
    if (phase === 'down') return isPalm ? undefined : land(contact);
    if (!down.has(key)) return;
    if (isPalm) return cancel();
    if (isRelease(contact)) {
      motion?.end(phase === 'up' ? latest : undefined);
      motion = undefined;
      return cancel();
    }
    down.set(key, contact);
    const [a, b] = down.values();
    if (a && b) pinch?.(a.latest, b.latest);
    else motion?.move(latest);
  }

  const palms = rejectPalms(clock, take);
  const contacts = trackContacts(clock, (contact) => palms.take(contact));

  return {
    cancel,
    pointer: (input: SurfaceInput): void => {
      const latest = input.samples.at(-1);
      mod = input.mod ?? false;
      if (latest) contacts.take(input, latest);
    },
    /** For a browser, where a right-click and the menu key are one event. */
    openMenuAt: (at: Point): void => {
      cancel();
      targetAt({ ...at, kind: 'mouse' }).openMenu?.();
    },
    /** A wheel scrolls the rows if they scroll, and otherwise the frames. With Ctrl, or on the ruler, it zooms. */
    wheel: (wheel: WheelInput): void => {
      const { x, y, deltaX, deltaY, ctrl, shift, fromTrackpad } = wheel;
      if (down.size === 0) viewport.stop();
      if (ctrl || (y < RULER_HEIGHT && !fromTrackpad && !shift && deltaY !== 0)) {
        const [scale] = wheelChange({ ...wheel, alt: false });
        return viewport.zoomTo(viewport.current.frameWidth * scale, viewport.framesAt(x), x);
      }
      const isSideways = Math.abs(deltaX) > Math.abs(deltaY);
      if (!isSideways && !shift && viewport.mostScrollY > 0) viewport.scrollBy({ x: 0, y: deltaY });
      else viewport.scrollBy({ x: isSideways ? deltaX : deltaY, y: 0 });
    },
  };
}
