import { ProblemError, UnreachableError } from '@pegbar/sync';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { refreshResources } from './query-client';

const mayPass = (error: unknown) =>
  error instanceof UnreachableError || (error instanceof ProblemError && error.problem.status >= 500);

/** Makes a change that has no dialog of its own. A failure is shown, and one that may pass can be tried again. */
export async function changeResource(change: () => Promise<unknown>): Promise<void> {
  try {
    await change();
    await refreshResources();
  } catch (error) {
    const action = { label: 'Try again', onPress: () => void changeResource(change) };
    showToast(errorMessage(error), { error: true, ...(mayPass(error) && { action }) });
  }
}
