/** In development the page comes from Metro, and the setting names the server. */
export const ownServerAddress: string | undefined =
  process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '') || location.origin;
