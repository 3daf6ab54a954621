import type { Editor } from '@pegbar/editor';
import { emptySystemClipboard } from '@/platform/system-clipboard';

let mayBeOlder = false;

/** A copy in Pegbar empties the system's clipboard, so an image that is found there afterwards is the later copy. */
export function noteOwnCopy(): void {
  mayBeOlder = !emptySystemClipboard();
}

/** True where the browser would not empty it. Pegbar's own copy then wins. */
export function systemClipboardMayBeOlder(): boolean {
  return mayBeOlder;
}

/** Pastes drawings or pixels, whichever Pegbar copied last. */
export function pasteOwnCopy({ timeline, clipboard }: Editor): void {
  if (timeline.session.getState().copied?.isLatestCopy()) timeline.pasteDrawings();
  else clipboard.paste();
}
