import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';

/** Shows why a request about the lock failed, if it does. */
export function tryLock(request: Promise<void>): Promise<void> {
  return request.catch((error: unknown) => showToast(errorMessage(error), { error: true }));
}
