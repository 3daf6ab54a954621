import { useEffect } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { onFilesDropped } from '@/platform/dropped-files';
import { cancelImports, importImages } from './import-images';
import { noteOwnCopy } from './latest-copy';

/** Imports files that are dropped or pasted while the shot is open. Leaving it cancels every import. */
export function useImageDrop(): void {
  const editor = useEditor();
  useEffect(() => {
    const stopListening = onFilesDropped((files) => importImages(editor, files), editor.clipboard.paste);
    const stopNoting = editor.clipboard.state.subscribe(noteOwnCopy);
    return () => {
      stopListening();
      stopNoting();
      cancelImports();
    };
  }, [editor]);
}
