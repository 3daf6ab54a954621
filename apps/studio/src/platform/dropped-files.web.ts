import type { ChosenFile } from './chosen-file';
import { droppedFile, filesAmong } from './dropped-folders';
import type { ImageSource } from './image-source';

/** Reports files that are dropped or pasted on the page, and pastes without a file, until the returned function is called. */
export function onFilesDropped(
  receive: (files: (ImageSource & ChosenFile)[]) => void,
  onOtherPaste?: () => void,
): () => void {
  const listening = new AbortController();
  // On Linux the middle button, which moves the view here, also pastes.
  let isMiddleButton = false;

  function take(event: Event, data: DataTransfer | null): void {
    if (!data?.files.length) return;
    event.preventDefault();
    const files = Array.from(data.files, (file) => droppedFile(file));
    const entries = Array.from(data.items).flatMap((item) => item.webkitGetAsEntry() ?? []);
    if (!entries.some(({ isDirectory }) => isDirectory)) return receive(files);
    // A folder that cannot be listed goes on as a file, whose failure the user is then told of.
    filesAmong(entries).then(
      (found) => found.length > 0 && receive(found),
      () => receive(files),
    );
  }

  function acceptDrag(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Otherwise the browser would leave Pegbar to show the file.
    event.preventDefault();
    event.dataTransfer.dropEffect = 'copy';
  }

  function paste(event: ClipboardEvent): void {
    const isTyping = event.target instanceof Element && event.target.closest('input, textarea') !== null;
    if (isTyping || isMiddleButton) return;
    if (event.clipboardData?.files.length) take(event, event.clipboardData);
    else onOtherPaste?.();
  }

  const { signal } = listening;
  window.addEventListener('dragover', acceptDrag, { signal });
  window.addEventListener('drop', (event) => take(event, event.dataTransfer), { signal });
  window.addEventListener('pointerdown', ({ button }) => (isMiddleButton = button === 1), {
    signal,
    capture: true,
  });
  window.addEventListener('keydown', () => (isMiddleButton = false), { signal, capture: true });
  window.addEventListener('paste', paste, { signal });
  return () => listening.abort();
}
