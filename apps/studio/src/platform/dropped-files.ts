import type { ChosenFile } from './chosen-file';
import type { ImageSource } from './image-source';

/** Files are dropped and pasted only in a browser. */
export function onFilesDropped(
  _receive: (files: (ImageSource & ChosenFile)[]) => void,
  _onOtherPaste?: () => void,
): () => void {
  return () => undefined;
}
