/** A browser reads the file some time after the click. */
const DOWNLOAD_START_MS = 60_000;

export function saveFile(name: string, bytes: Uint8Array, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}
