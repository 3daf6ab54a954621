import { useEffect, useLayoutEffect, useState } from 'react';
import { Lift, type HoldDragHandlers } from './hold-drag';

/** A lift that calls the latest handlers, and is cancelled if its item goes. */
export function useLift(handlers: HoldDragHandlers): Lift {
  const [lift] = useState(() => new Lift(handlers));
  useLayoutEffect(() => lift.reportTo(handlers));
  useEffect(() => () => lift.end('cancelled'), [lift]);
  return lift;
}
