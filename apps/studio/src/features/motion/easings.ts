import type { Easing } from '@pegbar/model';

export const EASING_NAMES: Record<Easing, string> = {
  hold: 'Hold',
  linear: 'Linear',
  eased: 'Eased',
  easeIn: 'Slow start',
  easeOut: 'Slow end',
};
