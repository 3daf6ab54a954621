import { useEffect } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { onFilesDropped } from '@/platform/dropped-files';
import { cancelImports, importImages } from './import-images';
import { noteOwnCopy, pasteOwnCopy } from './latest-copy';

/** Imports files that are dropped or pasted while the shot is open. Leaving it cancels every import. */
export function useImageDrop(): void {
  const editor = useEditor();
  useEffect(() => {
    const stopListening = onFilesDropped(
      (files) => importImages(editor, files),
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
  }, [editor]);
}
