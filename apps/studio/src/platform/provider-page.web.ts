/** The page itself goes there, so no pop-up is needed, and none of the provider's scripts run beside our token. */
export async function visitProviderPage(url: string): Promise<string | undefined> {
  location.assign(url);
  return undefined;
}

let answer = location.hash.startsWith('#provider=') ? location.hash.slice(1) : undefined;

export function takeProviderAnswer(): string | undefined {
  const taken = answer;
  answer = undefined;
  return taken;
}
