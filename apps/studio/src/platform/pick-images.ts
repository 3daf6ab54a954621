import { File } from 'expo-file-system';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { PhotosDeniedError, type ImageSource } from './image-source';

/**
 * The system's picker hands over only what is chosen, so no permission is asked for first. A permission that
 * is denied matters only if the picker then fails.
 */
export async function pickImages(howMany: 'one' | 'several'): Promise<ImageSource[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: howMany === 'several',
      orderedSelection: true,
      // Anything less is compressed again, which on Android also drops transparency.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return (assets ?? []).map(({ uri, fileName }) => {
      const file = new File(uri);
      return { name: fileName ?? 'Photo', sizeBytes: file.size, read: () => file.bytes() };
    });
  } catch (error) {
    const { status } = await getMediaLibraryPermissionsAsync();
    throw status === PermissionStatus.DENIED ? new PhotosDeniedError() : error;
  }
}
