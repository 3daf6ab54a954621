import type { SoundFile } from '@pegbar/editor';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The system's picker hands over only what is chosen, so it needs no permission. */
export async function pickSound(): Promise<SoundFile | undefined> {
  // expo-file-system's own picker does not tell a file's name on Android.
  const [asset] = (await getDocumentAsync({ type: ['audio/*', 'application/ogg'] })).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, read: () => file.bytes() };
}
