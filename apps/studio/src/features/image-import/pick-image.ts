import type { ImageFile } from '@pegbar/editor';
import { imageBytesFlaw } from '@pegbar/render';
import { Linking } from 'react-native';
import { PhotosDeniedError, type ImageSource } from '@/platform/image-source';
import { pickImages } from '@/platform/pick-images';
import { showToast } from '@/ui/toast';

/** Opens the photo library. If that fails it tells the user why, and gives nothing. */
export async function chooseImages(howMany: 'one' | 'several'): Promise<ImageSource[]> {
  try {
    return await pickImages(howMany);
  } catch (error) {
    if (error instanceof PhotosDeniedError) {
      const action = { label: 'Open Settings', onPress: () => void Linking.openSettings() };
      showToast('Pegbar is not allowed to see your photos. Allow it in Settings.', { error: true, action });
    } else {
      showToast('The photo could not be opened. If it is in the cloud, check your connection.', {
        error: true,
      });
    }
    return [];
  }
}

export async function readImageFile(source: ImageSource): Promise<ImageFile> {
  const flaw = imageBytesFlaw(source.sizeBytes);
  if (flaw) throw new Error(flaw);
  const bytes = await source.read().catch((cause: unknown) => {
    throw new Error('That file could not be read.', { cause });
  });
  return { name: source.name, bytes };
}

/** Throws a sentence for the user if the chosen file cannot be read. */
export async function pickImage(): Promise<ImageFile | undefined> {
  const [source] = await chooseImages('one');
  return source && readImageFile(source);
}
