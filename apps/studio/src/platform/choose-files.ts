import { getDocumentAsync } from 'expo-document-picker';
import type { ChosenFile } from './chosen-file';

/** Of any type, since the system knows few of those that Pegbar reads. */
export async function chooseFiles(): Promise<ChosenFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({
    name,
    sizeBytes: size,
    // React Native's forms take a file's address where a browser's take a Blob.
    part: { uri, name: 'file', type: 'application/octet-stream' } as unknown as Blob,
  }));
}
