import type { Editor } from '@pegbar/editor';
import type { ImageSource } from '@/platform/image-source';
import { errorMessage } from '@/ui/error-message';
import { progressToast } from '@/ui/progress-toast';
import { hideToast, showToast } from '@/ui/toast';
import { readImageFile } from './pick-image';

/** Imports run one after another, so that only one large image is in memory at a time. */
let turn = Promise.resolve();
let cancellation = new AbortController();

/** Layers that have already arrived stay. */
export function cancelImports(): void {
  cancellation.abort();
  cancellation = new AbortController();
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
    const progress = progressToast(cancelImports);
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
