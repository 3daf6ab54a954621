import type { Secrets } from './secrets';

export const secrets: Secrets = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
  watch(key, listener) {
    // No key means that all were cleared.
    const onStorage = (event: StorageEvent) => (event.key ?? key) === key && listener();
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
