/** Unlike `navigator.clipboard`, this works on a studio's plain HTTP server too, and never asks for permission. */
export function emptySystemClipboard(): boolean {
  let isEmptied = false;
  const replaceContents = (event: ClipboardEvent) => {
    event.clipboardData?.setData('application/x-pegbar', 'copied');
    event.preventDefault();
    isEmptied = true;
  };
  window.addEventListener('copy', replaceContents);
  // oxlint-disable-next-line typescript/no-deprecated -- Its successor needs HTTPS.
  document.execCommand('copy');
  window.removeEventListener('copy', replaceContents);
  return isEmptied;
}
