import { setStringAsync } from 'expo-clipboard';

/** Gives whether the text is now on the system's clipboard. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
