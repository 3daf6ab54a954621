import { LINKED_PAGES } from '@pegbar/model';
import { visitQuery } from '@/features/editor/shot-address';

const LINK = /^(?:pegbar:\/\/\/?|(https?:\/\/[^/?#]+)\/?)([^?#]*)(?:\?([^#]*))?/i;
const HOLDS_SECRET = /^(sign-in$|invite\/)/;

const isLinked = (path: string) =>
  LINKED_PAGES.some((page) => (page.endsWith('/') ? path.startsWith(page) : path === page));

/** The link that passes a mail's sign-in link from a browser to the installed app. */
export function appLink(server: string, token: string, next: string): string {
  return `pegbar://sign-in?${new URLSearchParams({ token, next, server }).toString()}`;
}

/**
 * Where a link from outside leads. The router forgets a link's host, and would hand its token to whichever server
 * the app is signed in to. So links go through the sign-in screen, with their server named.
 */
export function routeForLink({ path: link, initial }: { path: string; initial: boolean }): string | null {
  const [, origin, page, search] = LINK.exec(link) ?? [];
  // The sign-in that opened the provider's page hears of this by itself.
  if (page?.startsWith('provider-return')) return initial ? '/' : null;
  if (page === undefined || !isLinked(`/${page}`)) return link;

  const query = new URLSearchParams(search);
  const server = origin ?? query.get('server');
  if (!server) return HOLDS_SECRET.test(page) ? '/' : link;
  const next = `/${page}${visitQuery((name) => query.get(name))}`;
  if (page !== 'sign-in') return `/sign-in?${new URLSearchParams({ server, next }).toString()}`;
  query.set('server', server);
  return `/sign-in?${query.toString()}`;
}
