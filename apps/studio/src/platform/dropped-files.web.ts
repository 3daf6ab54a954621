import { sourceOf } from './browser-file';
import type { ImageSource } from './image-source';

/** Reports files that are dropped or pasted anywhere on the page, until the returned function is called. */
export function onFilesDropped(receive: (files: ImageSource[]) => void): () => void {
  const listening = new AbortController();

  function take(event: Event, data: DataTransfer | null): void {
    if (!data?.files.length) return;
    event.preventDefault();
    receive(Array.from(data.files, sourceOf));
  }

  function acceptDrag(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser would leave Pegbar to show the file.
    event.preventDefault();
    event.dataTransfer.dropEffect = 'copy';
  }

  function paste(event: ClipboardEvent): void {
    const isTyping = event.target instanceof Element && event.target.closest('input, textarea') !== null;
    if (!isTyping) take(event, event.clipboardData);
  }

  const { signal } = listening;
  window.addEventListener('dragover', acceptDrag, { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  window.addEventListener('paste', paste, { signal });
  return () => listening.abort();
}
