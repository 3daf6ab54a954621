import { useEffect } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { importDropped } from '@/features/import/import-into-shot';
import { useSession } from '@/features/sign-in/session';
import { onFilesDropped } from '@/platform/dropped-files';
import { cancelImports } from './import-images';
import { noteOwnCopy, pasteOwnCopy } from './latest-copy';

/** Imports files that are dropped or pasted while the shot is open. Leaving it cancels every import. */
export function useImageDrop(): void {
  const editor = useEditor();
  const { api } = useSession();
  useEffect(() => {
    const stopListening = onFilesDropped(
      (files) => importDropped(api, editor, files),
      () => pasteOwnCopy(editor),
    );
    const stopNotingPixels = editor.clipboard.state.subscribe(noteOwnCopy);
    const stopNotingDrawings = editor.timeline.session.subscribe(
      ({ copied }, before) => copied !== before.copied && noteOwnCopy(),
    );
    return () => {
      stopListening();
      stopNotingPixels();
      stopNotingDrawings();
      cancelImports();
    };
  }, [api, editor]);
}
