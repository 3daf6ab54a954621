import type { Editor } from '@pegbar/editor';
import type { ImageSource } from '@/platform/image-source';
import { errorMessage } from '@/ui/error-message';
import { hideToast, showToast } from '@/ui/toast';
import { readImageFile } from './pick-image';

/** A quick import shows nothing but its result. */
const PROGRESS_AFTER_MS = 400;
/** A toast times out, and another may replace it. */
const PROGRESS_AGAIN_MS = 5_000;

/** Imports run one after another, so that only one large image is in memory at a time. */
let turn = Promise.resolve();
let cancellation = new AbortController();

/** Layers that have already arrived stay. */
export function cancelImports(): void {
  cancellation.abort();
  cancellation = new AbortController();
}

function progressToast() {
  let message = '';
  let isShown = false;
  let timer = setTimeout(show, PROGRESS_AFTER_MS);

  function show(): void {
    isShown = true;
    showToast(message, { action: { label: 'Cancel', onPress: cancelImports } });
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

function reportFailures([first, ...others]: readonly { name: string; error: unknown }[]): void {
  if (!first) return;
  const more =
    others.length === 1 ? ' One other file failed too.' : ` ${others.length} other files failed too.`;
  const message = `“${first.name}” was not imported. ${errorMessage(first.error)}${others.length > 0 ? more : ''}`;
  // The button keeps a long message up for long enough to read it.
  showToast(message, { error: true, action: { label: 'OK', onPress: hideToast } });
}

/** Each becomes a layer above the one before it, on the drawing that is current now. */
export function importImages(editor: Editor, sources: readonly ImageSource[]): void {
  const { signal } = cancellation;
  let at = editor.cursor.place();
  turn = turn.then(async () => {
    const progress = progressToast();
    const failures = [];
    for (const [i, source] of sources.entries()) {
      if (signal.aborted) break;
      progress.say(
        `Importing “${source.name}”${sources.length > 1 ? ` (${i + 1} of ${sources.length})` : ''}…`,
      );
      try {
        at = (await editor.importImage(await readImageFile(source), { at, signal })) ?? at;
      } catch (error) {
        failures.push({ name: source.name, error });
      }
    }
    progress.end();
    reportFailures(failures);
  });
}
