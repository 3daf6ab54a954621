import { sourceOf } from './browser-file';
import type { ChosenFile } from './chosen-file';
import type { ImageSource } from './image-source';

export const droppedFile = (file: File, name = file.name): ImageSource & ChosenFile => ({
  ...sourceOf(file),
  name,
  part: file,
});

/** A browser lists a folder a hundred entries at a time. */
async function entriesOf(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  for (;;) {
    const some = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (some.length === 0) return entries;
    entries.push(...some);
  }
}

/** The files of a drop in a browser, with those in its folders, which are named by their paths. */
export async function filesAmong(entries: readonly FileSystemEntry[]): Promise<(ImageSource & ChosenFile)[]> {
  const lists = entries.map(async (entry) => {
    if (entry.isDirectory) return filesAmong(await entriesOf(entry as FileSystemDirectoryEntry));
    const file = await new Promise<File>((resolve, reject) =>
      (entry as FileSystemFileEntry).file(resolve, reject),
    );
    return [droppedFile(file, entry.fullPath.slice(1))];
  });
  return (await Promise.all(lists)).flat();
}
