import type { BrowserContext } from '@playwright/test';

/** Makes a browser one that has been in the editor before, so that no hint lies over the paper. */
export async function skipGestureHint(context: BrowserContext): Promise<void> {
  await context.addInitScript(() => {
    // A blank page, or one of an error, has no storage.
    if (location.protocol.startsWith('http')) localStorage.setItem('pegbar.gesture-hint-shown', 'true');
  });
}
