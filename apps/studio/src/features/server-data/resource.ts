import { fetchResource, isGone, ProblemError, storedResource, UnreachableError } from '@pegbar/sync';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useSession } from '@/features/sign-in/session';
import { queryClient, RESOURCE_KEY } from './query-client';

const RETRY_MS = 5_000;

export interface Resource<Value> {
  /** The server's answer, or until there is one, the last that this device had. */
  readonly value: Value | undefined;
  readonly error: Error | null;
  readonly retry: () => void;
}

/** A proxy answers 502 for a server that is stopped. */
export const mayPass = (error: unknown) =>
  error instanceof UnreachableError || (error instanceof ProblemError && error.problem.status >= 500);

const copyKey = (path: string) => ['device copy', path];

/** Without this, the next failure of another kind would bring back what the person may no longer see. */
function forget(path: string): void {
  queryClient
    .getQueryCache()
    .find({ queryKey: [RESOURCE_KEY, path] })
    ?.setState({ data: undefined });
  queryClient.setQueryData(copyKey(path), null);
}

/** What the server answers to a GET. It is fetched again whenever its screen comes back into view. */
export function useResource<Value>(path: string): Resource<Value> {
  const session = useSession();
  const live = useQuery({
    queryKey: [RESOURCE_KEY, path],
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => mayPass(state.error) && RETRY_MS,
    queryFn: () =>
      fetchResource<Value>(session, path).catch((error: unknown) => {
        if (isGone(error)) forget(path);
        throw error;
      }),
  });
  // Read beside the request, so that one which hangs hides nothing.
  const copy = useQuery({
    queryKey: copyKey(path),
    enabled: live.data === undefined,
    queryFn: async () => (await storedResource<Value>(session.store, path)) ?? null,
  });
  // A query with no data drops its error while it tries again, which would make the offline notice blink.
  const [last, setLast] = useState<{ path: string; error: Error }>();
  if (live.error && live.error !== last?.error) setLast({ path, error: live.error });
  const isTryingAgain = live.data === undefined && last?.path === path;
  return {
    value: live.data ?? copy.data ?? undefined,
    error: live.error ?? (isTryingAgain ? last.error : null),
    retry() {
      setLast(undefined);
      void live.refetch();
    },
  };
}
