import type { SignInOptions } from '@pegbar/model';
import { UnreachableError } from '@pegbar/sync';
import { skipToken, useQuery } from '@tanstack/react-query';
import { fetchSignInOptions } from './sign-in-requests';

const ASK_AGAIN_MS = 5_000;

/** Nothing until the server has answered. An empty address is not asked. */
export function useSignInOptions(address: string): SignInOptions | undefined {
  return useQuery({
    queryKey: ['sign-in options', address],
    queryFn: address === '' ? skipToken : () => fetchSignInOptions(address),
    refetchInterval: ({ state }) => state.error instanceof UnreachableError && ASK_AGAIN_MS,
  }).data;
}
