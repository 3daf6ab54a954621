import type { ConfigContext } from 'expo/config';

// The model's list, which Expo cannot load from here. A test holds the two together.
const LINKED_PAGES = ['/sign-in', '/account', '/inbox', '/invite/', '/film/', '/shot/', '/reel/'];

/** An app can claim only the links of hosts that it was built for. With PEGBAR_PUBLIC_URL set, it claims that one's. */
export default function withAppLinks({ config }: ConfigContext): ConfigContext['config'] {
  const url = process.env.PEGBAR_PUBLIC_URL;
  if (!url?.startsWith('https://')) return config;
  const host = new URL(url).hostname;
  const data = LINKED_PAGES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix }));
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [{ action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data }],
    },
  };
}
