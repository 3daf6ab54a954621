import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Resource } from '@/features/server-data/resource';

/** For what no socket announces: fetches it again after each pause, while its screen is in view. */
export function useRefreshEvery(pauseMs: number | false, resource: Resource<unknown>): void {
  const refresh = useEffectEvent(resource.retry);
  const isInView = useIsFocused();
  useEffect(() => {
    if (!isInView || pauseMs === false) return undefined;
    const timer = setInterval(() => refresh(), pauseMs);
    return () => clearInterval(timer);
  }, [isInView, pauseMs]);
}
