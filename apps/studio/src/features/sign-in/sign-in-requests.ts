import { sessionSchema, signInOptionsSchema, type EmailProof, type SignInOptions } from '@pegbar/model';
import { createServerApi, ProblemError, UnreachableError } from '@pegbar/sync';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { savedAttempt, type Attempt } from './saved-sign-in';
import { beginSession } from './session';

const serverAt = (address: string) => createServerApi({ address, fetch });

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
export async function requestCode(attempt: Attempt): Promise<SignInOptions> {
  const options = await fetchSignInOptions(attempt.address);
  await serverAt(attempt.address).json('POST', '/auth/email', { email: attempt.email });
  await savedAttempt.write(attempt);
  return options;
}

export async function signInWith(address: string, proof: EmailProof): Promise<void> {
  const answer = await serverAt(address).json('POST', '/auth/email/verify', proof);
  await beginSession({ ...sessionSchema.parse(answer), address });
}

/** An unreachable server is no fault of what was typed, so it gets a toast. */
export function offerRetry(error: unknown, retry: () => void): void {
  if (!(error instanceof UnreachableError)) return;
  showToast(error.message, { error: true, action: { label: 'Retry', onPress: retry } });
}

/** Any other failure shows beside the field. */
export function fieldError(error: unknown): string | undefined {
  return error && !(error instanceof UnreachableError) ? errorMessage(error) : undefined;
}
