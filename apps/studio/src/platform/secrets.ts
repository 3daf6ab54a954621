import * as SecureStore from 'expo-secure-store';

/** Small values in the keychain. Some iOS releases refuse one over 2 KB. */
export interface Secrets {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** Reports a change made by another tab, until the returned function is called. */
  watch(key: string, listener: () => void): () => void;
}

export const secrets: Secrets = {
  get: (key) => SecureStore.getItemAsync(key),
  set: (key, value) => SecureStore.setItemAsync(key, value),
  remove: (key) => SecureStore.deleteItemAsync(key),
  watch: () => () => undefined,
};
