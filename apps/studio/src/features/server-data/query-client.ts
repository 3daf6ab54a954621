import { QueryClient } from '@tanstack/react-query';

// The browser's idea of "offline" says nothing of a server on this machine or this network, so always try.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export const RESOURCE_KEY = 'resource';

/** Fetches the lists again, also those off screen, whose copies the device shows when offline. Call it after a change. */
export function refreshResources(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RESOURCE_KEY], refetchType: 'all' });
}
