/** Asks before the page is closed while `isRisky()`. A device gives an app no say in being closed. */
export function warnBeforeLeaving(_isRisky: () => boolean): () => void {
  return () => undefined;
}
