import type { ImageSource } from './image-source';

/** Files are dropped and pasted only in a browser. */
export function onFilesDropped(
  _receive: (files: ImageSource[]) => void,
  _onOtherPaste: () => void,
): () => void {
  return () => undefined;
}
