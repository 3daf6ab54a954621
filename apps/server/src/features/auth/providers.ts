import type { Provider } from '@pegbar/model';
import type { SignInSettings } from '../../platform/settings/sign-in-settings.ts';

/** What either provider may say of a person's address. */
export interface AddressClaims {
  readonly email?: string | undefined;
  readonly email_verified?: unknown;
  /** Google's: the domain of a Workspace account. */
  readonly hd?: unknown;
}

export interface ProviderFacts {
  readonly id: Provider;
  readonly issuers: string[];
  readonly audiences: string[];
  readonly keysUrl: string;
  /** Its sign-in page, and what to ask of it. Nothing if no client is set up for browsers. */
  readonly browser: { readonly url: string; readonly query: Record<string, string> } | undefined;
  vouchesFor(claims: AddressClaims): boolean;
}

export const APPLE = 'https://appleid.apple.com';

const isTrue = (claim: unknown) => claim === true || claim === 'true';

/** Those that are switched on. */
export function providersIn({ apple, googleClientIds, standIn }: SignInSettings): ProviderFacts[] {
  const providers: ProviderFacts[] = [];
  if (apple) {
    providers.push({
      id: 'apple',
      issuers: [APPLE],
      audiences: [apple.bundleId, apple.servicesId].filter((id) => id !== undefined),
      keysUrl: `${standIn ?? APPLE}/auth/keys`,
      browser: apple.servicesId
        ? {
            url: `${standIn ?? APPLE}/auth/authorize`,
            query: { client_id: apple.servicesId, response_type: 'code id_token', scope: 'name email' },
          }
        : undefined,
      vouchesFor: (claims) => isTrue(claims.email_verified),
    });
  }
  if (googleClientIds[0]) {
    providers.push({
      id: 'google',
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audiences: googleClientIds,
      keysUrl: `${standIn ?? 'https://www.googleapis.com'}/oauth2/v3/certs`,
      browser: {
        url: `${standIn ?? 'https://accounts.google.com'}/o/oauth2/v2/auth`,
        query: {
          client_id: googleClientIds[0],
          response_type: 'id_token',
          scope: 'openid email profile',
          prompt: 'select_account',
        },
      },
      // Google once checked any other address, which may have changed hands since.
      vouchesFor: ({ email, email_verified, hd }) =>
        email?.endsWith('@gmail.com') === true || (isTrue(email_verified) && Boolean(hd)),
    });
  }
  return providers;
}

/** Providers send a browser back only to HTTPS, or to the machine that it runs on. */
export function takesReturns(publicUrl: string): boolean {
  return publicUrl.startsWith('https:') || new URL(publicUrl).hostname === 'localhost';
}

export function returnUrl(publicUrl: string, provider: Provider): string {
  return `${publicUrl}/auth/${provider}/return`;
}
