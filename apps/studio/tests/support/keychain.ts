/** What expo-secure-store holds. */
export const keychain = new Map<string, string>();
