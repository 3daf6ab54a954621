/** A browser reads the file some time after the click. */
const DOWNLOAD_START_MS = 60_000;

export const SAVES_BY: 'sharing' | 'downloading' = 'downloading';

/** The browser shows its progress, and goes on with it after the page has closed. */
export function saveDownload(name: string, url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  return Promise.resolve();
}

export function saveFile(name: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return saveDownload(name, href);
}
