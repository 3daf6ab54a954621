import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the user: through the share sheet on a device, and as a download in a browser. */
export async function saveFile(name: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

/** The share sheet interrupts whatever else one is doing, which a browser's download does not. */
export const SAVES_BY: 'sharing' | 'downloading' = 'sharing';

export interface Transfer {
  readonly signal: AbortSignal;
  /** From 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

let downloads: Directory | undefined;

/** An app that was handed a file may read it for a long time, so each stays until the next run's first download. */
function downloadsFolder(): Directory {
  if (!downloads) {
    downloads = new Directory(Paths.cache, 'downloads');
    if (downloads.exists) downloads.delete();
  }
  downloads.create({ idempotent: true });
  return downloads;
}

/** The same for a file on a server, which goes straight to disk. */
export async function saveDownload(
  name: string,
  url: string,
  { signal, onProgress }: Transfer,
): Promise<void> {
  const file = await File.downloadFileAsync(url, new File(downloadsFolder(), name), {
    idempotent: true,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) => totalBytes > 0 && onProgress(bytesWritten / totalBytes),
  }).catch((cause: unknown) => {
    throw new Error('The download failed. Check your connection and this device’s free space.', { cause });
  });
  await shareAsync(file.uri);
}
