import type { Inbox } from '@pegbar/model';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { realtimeFor } from '@/features/live/realtime';
import { refetchResources } from '@/features/server-data/query-client';
import { useResource, type Resource } from '@/features/server-data/resource';
import { useSession } from '@/features/sign-in/session';

/** What reaches the inbox is often a change to one's own shots. */
function refetch(): void {
  refetchResources((path) => path === '/me/inbox' || path === '/me/shots');
}

/** It keeps itself up to date while its screen is in view. */
export function useInbox(): Resource<Inbox> {
  const { api, user } = useSession();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const channel = realtimeFor(api).inbox(user.id, {
      onMessage: ({ type }) => type === 'pong' || refetch(),
      onDown: () => undefined,
    });
    return () => channel.close();
  }, [api, user.id, isFocused]);
  return useResource<Inbox>('/me/inbox');
}
