import type { Transform } from '@pegbar/model';
import { translation } from '@pegbar/render';
import type { WheelInput } from './input.ts';
import { similarity } from './similarity.ts';

/** One notch of a wheel, about 100 points, zooms by a fifth or turns by 15 degrees. */
const WHEEL_ZOOM_PER_PT = Math.log(1.2) / 100;
const WHEEL_TURN_DEG_PER_PT = 15 / 100;
/** Browsers report a pinch by the factor s as a scroll of -100 ln s. */
const PINCH_ZOOM_PER_PT = 1 / 100;
/** Ctrl with a wheel looks like a pinch, but its notches are far larger than a pinch's steps. */
const MAX_PINCH_STEP_PT = 25;

/** How a turn of the wheel, or a scroll or pinch on a trackpad, moves the view. */
export function wheelChange(wheel: WheelInput): Transform {
  const { deltaX, deltaY } = wheel;
  const zoom = (scale: number) => similarity(wheel, wheel, scale, 0);

  if (wheel.pinchScale !== undefined) return zoom(wheel.pinchScale);
  if (wheel.ctrl) {
    const stepPt = Math.max(-MAX_PINCH_STEP_PT, Math.min(MAX_PINCH_STEP_PT, deltaY));
    return zoom(Math.exp(-stepPt * PINCH_ZOOM_PER_PT));
  }
  if (wheel.alt) return similarity(wheel, wheel, 1, deltaY * WHEEL_TURN_DEG_PER_PT);
  if (wheel.fromTrackpad) return translation(-deltaX, -deltaY);
  // Some systems turn Shift with a wheel into a sideways scroll themselves.
  if (wheel.shift || deltaY === 0) return translation(-(deltaX || deltaY), 0);
  return zoom(Math.exp(-deltaY * WHEEL_ZOOM_PER_PT));
}
