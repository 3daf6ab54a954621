import type { Clock } from '@pegbar/sync';
import type { PointerSample } from '../../gestures/index.ts';
import { HOLD_MS, TAP_TRAVEL_PT } from '../../gestures/thresholds.ts';
import { dragging, scrolling, swiping, type EdgeScrollSpeed, type Motion } from './motions.ts';
import type { Drag, Target } from './target.ts';
import type { Viewport } from './viewport.ts';

const MOUSE_TRAVEL_PT = 4;

export interface PressParts {
  readonly clock: Clock;
  readonly viewport: Viewport;
  readonly edgeScrollSpeed: EdgeScrollSpeed;
  readonly closeMenu: () => void;
}

/**
 * Decides, once, what one pointer means: a tap, a long press, a drag, a scroll or a swipe. Durations are judged
 * by the samples' times, since on a busy device the timer can overtake a tap.
 */
export function pressing(parts: PressParts, target: Target, from: PointerSample, isMouse: boolean): Motion {
  const { clock, viewport, edgeScrollSpeed, closeMenu } = parts;
  let motion: Motion | undefined;
  let showsMenu = false;

  function showMenu(shown: boolean): void {
    clock.clearTimeout(timer);
    if (shown !== showsMenu) (shown ? target.openMenu : closeMenu)?.();
    showsMenu = shown;
  }
  const timer = isMouse ? undefined : clock.setTimeout(() => showMenu(true), HOLD_MS);
  const isLong = ({ timeMs }: PointerSample) => !isMouse && timeMs - from.timeMs >= HOLD_MS;
  const drag = (start: (() => Drag) | undefined) =>
    start && dragging(viewport, start(), from, edgeScrollSpeed);

  function decide(sample: PointerSample): Motion {
    const [dx, dy] = [sample.x - from.x, sample.y - from.y];
    const { slide, carry } = target;
    if (isMouse && (slide ?? carry)) return drag(slide ?? carry)!;
    if (isLong(sample) && (carry ?? slide)) return drag(carry ?? slide)!;
    if (Math.abs(dx) >= Math.abs(dy)) return drag(slide) ?? scrolling(viewport, 'x', from);
    if (target.isRuler) return swiping(viewport, from, () => drag(slide));
    const { scrollY } = viewport.current;
    const canScroll = dy > 0 ? scrollY > 0 : scrollY < viewport.mostScrollY;
    return canScroll ? scrolling(viewport, 'y', from) : swiping(viewport, from, () => undefined);
  }

  return {
    move(sample) {
      const travel = Math.hypot(sample.x - from.x, sample.y - from.y);
      if (!motion && travel >= (isMouse ? MOUSE_TRAVEL_PT : TAP_TRAVEL_PT)) {
        showMenu(false);
        motion = decide(sample);
      }
      motion?.move(sample);
    },
    end(lift) {
      if (motion) return motion.end(lift);
      showMenu(lift !== undefined && isLong(lift));
      if (lift && !showsMenu) target.tap?.();
    },
  };
}
