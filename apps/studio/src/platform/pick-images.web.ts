import { sourceOf } from './browser-file';
import type { ImageSource } from './image-source';

/** expo-image-picker's own refuses a file whose type the browser does not know, as Windows does not know HEIC. */
export function pickImages(howMany: 'one' | 'several'): Promise<ImageSource[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: howMany === 'several',
    hidden: true,
  });
  // Safari sends no events to an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      resolve(Array.from(input.files ?? [], sourceOf));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
