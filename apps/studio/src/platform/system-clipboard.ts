/** Only a browser pastes from other programs. Gives whether the system's clipboard was emptied. */
export function emptySystemClipboard(): boolean {
  return false;
}
