import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows a provider's sign-in page. Gives the answer that our server passes on, or nothing if there is none yet. */
export async function visitProviderPage(url: string): Promise<string | undefined> {
  const result = await openAuthSessionAsync(url, 'pegbar://provider-return');
  return result.type === 'success' ? result.url.split('#')[1] : undefined;
}

/** A browser leaves for the provider's page, and the app starts again with the answer. */
export function takeProviderAnswer(): string | undefined {
  return undefined;
}
