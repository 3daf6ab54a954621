import { QueryClient, type QueryFilters } from '@tanstack/react-query';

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

/** For when a socket says that they have changed. */
export function refetchResources(hasChanged: (path: string) => boolean): void {
  const filters: QueryFilters = {
    queryKey: [RESOURCE_KEY],
    predicate: ({ queryKey }) => hasChanged(String(queryKey[1])),
  };
  const fetchAgain = () => queryClient.invalidateQueries(filters, { cancelRefetch: false });
  // An answer that is on its way may be from before the change. On a slow link, cancelling it would starve the list.
  void (queryClient.isFetching(filters) > 0 ? fetchAgain().then(fetchAgain) : fetchAgain());
}
