import type { Provider } from '@pegbar/model';
import { decodeJwt, exportJWK, generateKeyPair, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const ISSUERS = { apple: 'https://appleid.apple.com', google: 'https://accounts.google.com' };
export const AUDIENCES = {
  apple: 'test.pegbar.app',
  appleInBrowser: 'test.pegbar.web',
  google: 'web.google.test',
};

export type ProviderStandIn = Awaited<ReturnType<typeof startProviderStandIn>>;

/**
 * Apple's and Google's keys, sign-in pages and Apple's token routes, on a loopback port. It is written from their
 * documentation, so it shows that we handle what we expect, and not that we expect the right thing.
 */
export async function startProviderStandIn() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const keys = JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), kid: 'key', alg: 'RS256' }] });
  const teamKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const folder = await mkdtemp(join(tmpdir(), 'pegbar-test-'));
  await writeFile(join(folder, 'key.p8'), teamKey.privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const state = {
    /** Who is signed in at the provider's page. */
    person: { sub: 'nobody' } as JWTPayload,
    isDown: false,
    revoked: [] as string[],
  };

  function idToken(provider: Provider, claims: JWTPayload, key = privateKey): Promise<string> {
    const exp = Math.floor(Date.now() / 1000) + 3600;
    return new SignJWT({ iss: ISSUERS[provider], aud: AUDIENCES[provider], exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'key' })
      .sign(key);
  }

  async function signInPage(provider: Provider, query: URLSearchParams): Promise<string> {
    if (query.get('response_mode') !== 'form_post') throw new Error('invalid_request');
    const token = await idToken(provider, {
      ...state.person,
      aud: query.get('client_id')!,
      nonce: query.get('nonce'),
    });
    const user = '{"name":{"firstName":"Lotte","lastName":"Reiniger"}}';
    const form = (label: string, fields: Record<string, string>) =>
      `<form method="post" action="${query.get('redirect_uri')}">${Object.entries({
        state: query.get('state'),
        ...fields,
      })
        .map(([name, value]) => `<input type="hidden" name="${name}" value='${value}'>`)
        .join('')}<button>${label}</button></form>`;
    const allowed = {
      id_token: token,
      ...(provider === 'apple' && { code: `code-${decodeJwt(token).sub}`, user }),
    };
    const error = provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied';
    return form('Allow', allowed) + form('Cancel', { error });
  }

  /** A code is `code-` and a subject, and buys the refresh token `refresh-` and that subject. */
  async function appleTokenRoute(path: string, form: URLSearchParams): Promise<string> {
    const subject = form.get('client_id')!;
    await jwtVerify(form.get('client_secret')!, teamKey.publicKey, {
      issuer: 'TEAM',
      audience: ISSUERS.apple,
      subject,
    });
    if (path === '/auth/revoke') {
      state.revoked.push(form.get('token')!);
      return '';
    }
    if (form.has('redirect_uri') !== (subject === AUDIENCES.appleInBrowser)) throw new Error('invalid_grant');
    const sub = form.get('code')!.replace('code-', '');
    return JSON.stringify({ refresh_token: `refresh-${sub}`, id_token: await idToken('apple', { sub }) });
  }

  async function answer({ pathname, searchParams }: URL, body: string): Promise<string> {
    if (state.isDown) throw new Error('unavailable');
    if (['/auth/keys', '/oauth2/v3/certs'].includes(pathname)) return keys;
    if (pathname === '/auth/authorize') return signInPage('apple', searchParams);
    if (pathname === '/o/oauth2/v2/auth') return signInPage('google', searchParams);
    return appleTokenRoute(pathname, new URLSearchParams(body));
  }

  const server = createServer((request, response) => {
    text(request)
      .then((body) => answer(new URL(request.url!, 'http://127.0.0.1'), body))
      .then((body) =>
        response.setHeader('content-type', body[0] === '<' ? 'text/html' : 'application/json').end(body),
      )
      .catch((error: Error) => response.writeHead(400).end(JSON.stringify({ error: error.message })));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(state, {
    idToken,
    /** They switch both providers on. */
    settings: {
      PEGBAR_SIGN_IN_STAND_IN: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      PEGBAR_GOOGLE_CLIENT_IDS: `${AUDIENCES.google},other.google.test`,
      PEGBAR_APPLE_BUNDLE_ID: AUDIENCES.apple,
      PEGBAR_APPLE_SERVICES_ID: AUDIENCES.appleInBrowser,
      PEGBAR_APPLE_TEAM_ID: 'TEAM',
      PEGBAR_APPLE_KEY_ID: 'KEY',
      PEGBAR_APPLE_KEY_FILE: join(folder, 'key.p8'),
    },
    async close() {
      server.close().closeAllConnections();
      await rm(folder, { recursive: true, force: true });
    },
  });
}
