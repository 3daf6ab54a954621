import { sourceOf } from './browser-file';
import { pickFiles } from './browser-picker';
import type { ImageSource } from './image-source';

/** expo-image-picker's own refuses a file whose type the browser does not know, as Windows does not know HEIC. */
export async function pickImages(howMany: 'one' | 'several'): Promise<ImageSource[]> {
  return (await pickFiles('image/*,.heic,.heif', howMany === 'several')).map(sourceOf);
}
