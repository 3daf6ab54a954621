import { hideToast, showToast } from './toast';

/** Quick work shows nothing but its result. */
const PROGRESS_AFTER_MS = 400;
/** A toast times out, and another may replace it. */
const PROGRESS_AGAIN_MS = 5_000;

/** Says what is under way, with a Cancel button, until it is ended. */
export function progressToast(onCancel: () => void) {
  let message = '';
  let isShown = false;
  let timer = setTimeout(show, PROGRESS_AFTER_MS);

  function show(): void {
    isShown = true;
    showToast(message, { action: { label: 'Cancel', onPress: onCancel } });
    clearTimeout(timer);
    timer = setTimeout(show, PROGRESS_AGAIN_MS);
  }

  return {
    say(text: string): void {
      message = text;
      if (isShown) show();
    },
    end(): void {
      clearTimeout(timer);
      if (isShown) hideToast();
    },
  };
}
