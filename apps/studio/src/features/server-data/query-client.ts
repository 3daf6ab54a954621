import { QueryClient } from '@tanstack/react-query';

// The browser's idea of "offline" says nothing of a server on this machine or this network, so always try.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});

export const RESOURCE_KEY = 'resource';

/** Fetches the lists that are on screen again. Call it after anything that changes them. */
export function refreshResources(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [RESOURCE_KEY] });
}
