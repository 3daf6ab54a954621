import { signInOptionsSchema, type EmailProof, type SignInOptions } from '@pegbar/model';
import { createServerApi, ProblemError, UnreachableError } from '@pegbar/sync';
import { askForLocalNetwork } from '@/platform/local-network';
import { ownServerAddress } from '@/platform/own-server';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { savedAttempt } from './saved-sign-in';
import { beginSession, prepareToReach } from './session';

export interface Attempt {
  readonly address: string;
  readonly email: string;
  /** The page that was wanted. */
  readonly next: string;
  /** From a link of the server at `address`, and for that server alone. */
  readonly invitation: string | undefined;
}

export const serverAt = (address: string) => createServerApi({ address, fetch });

export async function fetchSignInOptions(address: string): Promise<SignInOptions> {
  const answer = await serverAt(address)
    .json('GET', '/auth/options')
    .catch((error: unknown) => {
      if (error instanceof ProblemError && error.problem.status === 404) return undefined;
      throw error;
    });
  const options = signInOptionsSchema.safeParse(answer).data;
  if (!options) throw new Error('There is no Pegbar server at this address.');
  return options;
}

/** Asks for the options first, so that nobody's email goes to something that is not a Pegbar server. */
export async function requestCode({ address, ...request }: Attempt): Promise<SignInOptions> {
  await prepareToReach(address);
  const options = await fetchSignInOptions(address);
  await serverAt(address).json('POST', '/auth/email', { ...request, app: ownServerAddress === undefined });
  await savedAttempt.write({ address, email: request.email });
  return options;
}

export async function signInWith(address: string, proof: EmailProof): Promise<void> {
  await prepareToReach(address);
  await beginSession(address, await serverAt(address).json('POST', '/auth/email/verify', proof));
}

/** An unreachable server is no fault of what was typed, so it gets a toast. */
export function offerRetry(error: unknown, retry: () => void): void {
  if (!(error instanceof UnreachableError)) return;
  // A name may lead to the local network too, which its look does not tell.
  void askForLocalNetwork();
  showToast(error.message, { error: true, action: { label: 'Retry', onPress: retry } });
}

/** Any other failure shows beside the field. */
export function fieldError(error: unknown): string | undefined {
  return error && !(error instanceof UnreachableError) ? errorMessage(error) : undefined;
}
