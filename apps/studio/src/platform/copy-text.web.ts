function copyByCommand(text: string): boolean {
  let isCopied = false;
  const fill = (event: ClipboardEvent) => {
    event.clipboardData?.setData('text/plain', text);
    event.preventDefault();
    isCopied = true;
  };
  window.addEventListener('copy', fill);
  // oxlint-disable-next-line typescript/no-deprecated -- Its successor needs HTTPS.
  document.execCommand('copy');
  window.removeEventListener('copy', fill);
  return isCopied;
}

/** A plain HTTP page has no `navigator.clipboard`, and Expo's own fallback reports success whatever happens. */
export async function copyText(text: string): Promise<boolean> {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return copyByCommand(text);
  }
}
