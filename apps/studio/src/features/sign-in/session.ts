import { provenEmail, sessionSchema, type User } from '@pegbar/model';
import { createServerApi, type DeviceStore, type ServerApi } from '@pegbar/sync';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { queryClient } from '@/features/server-data/query-client';
import { askForLocalNetwork } from '@/platform/local-network';
import { storeFor } from './device-stores';
import { savedAttempt, savedCredentials, type Credentials } from './saved-sign-in';

/** A sign-in this soon after the account was made is taken for its first. */
const NEW_ACCOUNT_MS = 2 * 60_000;
/** A token lasts 90 days, so a device that goes offline has at least 89 of them left. */
const RENEW_AFTER_MS = 24 * 60 * 60_000;
const RENEW_AGAIN_MS = 10 * 60_000;

/** One person on one server. It changes only with their name, and `api` and `store` stay the same even then. */
export interface Session {
  readonly user: User;
  readonly address: string;
  readonly api: ServerApi;
  readonly store: DeviceStore;
}

interface SignInState {
  readonly restored: boolean;
  readonly session: Session | undefined;
  /** The server ended the last session, by refusing its token. */
  readonly expired: boolean;
  /** The account is new, and still has the name that it took from its address. */
  readonly offersName: boolean;
}

export const useSignInState = create<SignInState>(() => ({
  restored: false,
  session: undefined,
  expired: false,
  offersName: false,
}));

export const SessionContext = createContext<Session | undefined>(undefined);

/** For the screens behind the sign-in, which is all but the sign-in screen. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen needs someone to be signed in.');
  return session;
}

/** Of the present session. Its token changes with each renewal, which no screen needs to hear of. */
let held: { credentials: Credentials; renewing: boolean } | undefined;

function sessionFor(credentials: Credentials): Session {
  const own = { credentials, renewing: false };
  held = own;
  const { address, user } = credentials;
  const api = createServerApi({
    address,
    token: () => own.credentials.token,
    // On a device the global fetch is Expo's, which sends and receives bytes.
    async fetch(url, init) {
      const { token } = own.credentials;
      const response = await fetch(url, init);
      if (held !== own) return response;
      if (response.status === 401 && own.credentials.token === token) await endSession({ expired: true });
      else if (response.ok) void renewIfDue(own, api);
      return response;
    },
  });
  return { user, address, api, store: storeFor(credentials) };
}

/** Rides on any answer from the server. If it fails, the token in hand still has months to run. */
async function renewIfDue(own: NonNullable<typeof held>, api: ServerApi): Promise<void> {
  if (own.renewing || Math.abs(Date.now() - own.credentials.issuedMs) < RENEW_AFTER_MS) return;
  own.renewing = true;
  try {
    await amend(own, { ...sessionSchema.parse(await api.json('POST', '/auth/renew')), issuedMs: Date.now() });
  } catch {
    own.credentials = { ...own.credentials, issuedMs: Date.now() - RENEW_AFTER_MS + RENEW_AGAIN_MS };
  }
  own.renewing = false;
}

/** Another tab may have signed out, or in as someone else, while the server was answering. */
async function amend(own: typeof held, change: Partial<Credentials>): Promise<void> {
  const saved = await savedCredentials.read();
  if (!own || !saved || held !== own || !isSamePerson(saved, own.credentials)) return;
  await savedCredentials.write({ ...saved, ...change });
  if (held === own) adopt({ ...saved, ...change });
}

function isSamePerson(a: Credentials, b: Credentials): boolean {
  return a.address === b.address && a.user.id === b.user.id;
}

function adopt(credentials: Credentials | undefined, { expired = false, offersName = false } = {}): void {
  const { session } = useSignInState.getState();
  if (session && held && credentials && isSamePerson(credentials, held.credentials)) {
    held.credentials = credentials;
    const isRenamed = credentials.user.displayName !== session.user.displayName;
    if (isRenamed) useSignInState.setState({ session: { ...session, user: credentials.user } });
    return;
  }
  held = undefined;
  queryClient.getQueryCache().clear();
  useSignInState.setState({
    restored: true,
    session: credentials && sessionFor(credentials),
    expired,
    offersName,
  });
}

/** Plain HTTP is for a server on the studio's own network. */
export async function prepareToReach(address: string): Promise<void> {
  if (address.startsWith('http:')) await askForLocalNetwork();
}

async function restoreSession(): Promise<void> {
  const credentials = await savedCredentials.read();
  adopt(credentials);
  if (credentials) await prepareToReach(credentials.address);
}

/** Needs no network. Signing in or out in one tab does so in all, so none goes on showing the last person's films. */
export function followSavedSession(): () => void {
  void restoreSession();
  return savedCredentials.watch(() => void restoreSession());
}

export async function beginSession(address: string, answer: unknown): Promise<void> {
  const credentials = { ...sessionSchema.parse(answer), address, issuedMs: Date.now() };
  await savedCredentials.write(credentials);
  await savedAttempt.write({ address, email: provenEmail(credentials.user.email) ?? '' });
  adopt(credentials, { offersName: Date.now() - Date.parse(credentials.user.createdAt) < NEW_ACCOUNT_MS });
}

/** On this device only, which keeps the person's shots and unsent work for when they sign in again. */
export async function endSession({ expired = false } = {}): Promise<void> {
  const own = held;
  const saved = await savedCredentials.read();
  // If the server's refusal got here first, it was no surprise.
  if (!held && !expired) useSignInState.setState({ expired });
  if (!own || held !== own) return;
  // Another tab may have signed in since, or renewed the token that was refused.
  const isOurs =
    saved && (expired ? saved.token === own.credentials.token : isSamePerson(saved, own.credentials));
  if (saved && !isOurs) return adopt(saved);
  await savedCredentials.remove();
  adopt(undefined, { expired });
}

export async function changeName({ api }: Session, displayName: string): Promise<void> {
  const own = held;
  await amend(own, { user: await api.json<User>('PATCH', '/me', { displayName }) });
  dismissNameOffer();
}

export function dismissNameOffer(): void {
  useSignInState.setState({ offersName: false });
}
