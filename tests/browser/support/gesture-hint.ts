import type { BrowserContext } from '@playwright/test';
import { HINT_SHOWN_KEY } from '../../../apps/studio/src/features/first-visit/hint-key.ts';

/** Makes a browser one that has been in the editor before, so that no hint lies over the paper. */
export async function skipGestureHint(context: BrowserContext): Promise<void> {
  await context.addInitScript((key) => {
    // A blank page, or one of an error, has no storage.
    if (location.protocol.startsWith('http')) localStorage.setItem(key, 'true');
  }, HINT_SHOWN_KEY);
}
