import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { refreshResources } from './query-client';
import { mayPass } from './resource';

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
