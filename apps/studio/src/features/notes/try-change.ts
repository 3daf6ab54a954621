import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';

/** A change to a note fails only if the device cannot store it. */
export function tryChange(change: Promise<unknown>): void {
  change.catch((error: unknown) => showToast(errorMessage(error), { error: true }));
}
