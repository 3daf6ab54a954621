import type { Editor, ShrunkImage } from '@pegbar/editor';
import { create } from 'zustand';
import type { ImageSource } from '@/platform/image-source';
import { errorMessage } from '@/ui/error-message';
import { progressToast } from '@/ui/progress-toast';
import { hideToast, showToast } from '@/ui/toast';
import { readImageFile } from './pick-image';

interface ShrunkImport {
  readonly source: ImageSource;
  readonly shrunk: ShrunkImage;
}

/** Those of the latest import that "Keep full size" is offered for. */
export const useShrunkImports = create<{ imports: readonly ShrunkImport[] }>(() => ({ imports: [] }));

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
    useShrunkImports.setState({ imports: [] });
    for (const [i, source] of sources.entries()) {
      if (signal.aborted) break;
      progress.say(
        `Importing “${source.name}”${sources.length > 1 ? ` (${i + 1} of ${sources.length})` : ''}…`,
      );
      const onShrunk = (shrunk: ShrunkImage) =>
        useShrunkImports.setState(({ imports }) => ({ imports: [...imports, { source, shrunk }] }));
      try {
        at = (await editor.importImage(await readImageFile(source), { at, signal, onShrunk })) ?? at;
      } catch (error) {
        failures.push({ name: source.name, error });
      }
    }
    progress.end();
    reportFailures(failures);
  });
}

/** Then it shows the whole stage, since most of the image now lies outside the frame. */
export function keepFullSize(editor: Editor, { source, shrunk }: ShrunkImport): void {
  const { signal } = cancellation;
  turn = turn.then(async () => {
    const progress = progressToast(cancelImports);
    progress.say(`Importing “${source.name}” at full size…`);
    try {
      const said = await editor
        .keepFullSize(shrunk, (await readImageFile(source)).bytes, signal)
        .finally(() => progress.end());
      if (said) showToast(said);
      if (!signal.aborted) editor.view.showStage(true);
    } catch (error) {
      progress.end();
      const message = `“${source.name}” stays fitted. ${errorMessage(error)}`;
      if (!signal.aborted) showToast(message, { error: true, action: { label: 'OK', onPress: hideToast } });
    }
  });
}
