import type { LiveChange } from '@pegbar/editor';
import { useEffect, useRef } from 'react';

/** Holds a drag's change from its first value to its end, across the renders that it causes. */
export function useLiveChange<Value>(begin: () => LiveChange<Value>): LiveChange<Value> {
  const current = useRef<LiveChange<Value>>(undefined);
  useEffect(() => () => current.current?.cancel(), []);
  const end = (how: 'commit' | 'cancel') => () => {
    current.current?.[how]();
    current.current = undefined;
  };
  return {
    show(value) {
      current.current ??= begin();
      current.current.show(value);
    },
    commit: end('commit'),
    cancel: end('cancel'),
  };
}
