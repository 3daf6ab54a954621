import { ProblemError, UnreachableError } from '@pegbar/sync';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useSession } from '@/features/sign-in/session';
import { RESOURCE_KEY } from './query-client';

const RETRY_MS = 5_000;

export interface Resource<Value> {
  /** The server's answer, or until there is one, the last that this device had. */
  readonly value: Value | undefined;
  readonly error: Error | null;
  readonly retry: () => void;
}

const isGone = (error: unknown) => error instanceof ProblemError && error.problem.status === 404;

/** What the server answers to a GET. It is fetched again whenever its screen comes back into view. */
export function useResource<Value>(path: string): Resource<Value> {
  const { api, store } = useSession();
  const storeKey = `resource:${path}`;
  const live = useQuery({
    queryKey: [RESOURCE_KEY, path],
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => state.error instanceof UnreachableError && RETRY_MS,
    async queryFn() {
      // The copy is a convenience: a full device must not hide the server's answer.
      try {
        const value = await api.json<Value>('GET', path);
        store.write({ put: [[storeKey, JSON.stringify(value)]] }).catch(() => false);
        return value;
      } catch (error) {
        if (isGone(error)) store.write({ remove: [storeKey] }).catch(() => false);
        throw error;
      }
    },
  });
  const copy = useQuery({
    queryKey: ['device copy', path],
    enabled: live.data === undefined,
    async queryFn() {
      const stored = await store.get(storeKey);
      return typeof stored === 'string' ? (JSON.parse(stored) as Value) : null;
    },
  });
  return {
    value: isGone(live.error) ? undefined : (live.data ?? copy.data ?? undefined),
    error: live.error,
    retry: () => void live.refetch(),
  };
}
