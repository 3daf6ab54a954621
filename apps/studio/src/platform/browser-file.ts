import type { ImageSource } from './image-source';

export function sourceOf(file: File): ImageSource {
  return {
    name: file.name,
    sizeBytes: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}
