import type { User } from '@pegbar/model';
import { createServerApi, type DeviceStore, type ServerApi } from '@pegbar/sync';
import { createContext, use } from 'react';
import { create } from 'zustand';
import { queryClient } from '@/features/server-data/query-client';
import { openDeviceStore } from '@/platform/device-store';
import { savedCredentials, type Credentials } from './saved-sign-in';

/** A sign-in this soon after the account was made is taken for its first. */
const NEW_ACCOUNT_MS = 2 * 60_000;

/** One person on one server. It changes only with their name, and `api` and `store` stay the same even then. */
export interface Session {
  readonly user: User;
  readonly address: string;
  readonly token: string;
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

const openStores = new Map<string, DeviceStore>();

function storeFor({ address, user }: Credentials): DeviceStore {
  const escape = (character: string) => `_${character.charCodeAt(0).toString(16)}_`;
  const name = `pegbar-${`${user.id} ${address}`.replace(/[^a-z0-9.-]/g, escape)}`;
  const store = openStores.get(name) ?? openDeviceStore(name);
  openStores.set(name, store);
  return store;
}

function sessionFor(credentials: Credentials): Session {
  const { address, token } = credentials;
  const api = createServerApi({
    address,
    token,
    // On a device the global fetch is Expo's, which sends and receives bytes.
    async fetch(url, init) {
      const response = await fetch(url, init);
      if (response.status === 401 && useSignInState.getState().session?.token === token)
        await endSession(true);
      return response;
    },
  });
  return { ...credentials, api, store: storeFor(credentials) };
}

function show(session: Session | undefined, { expired = false, offersName = false } = {}): void {
  queryClient.getQueryCache().clear();
  useSignInState.setState({ restored: true, session, expired, offersName });
}

async function restoreSession(): Promise<void> {
  const credentials = await savedCredentials.read();
  const { restored, session } = useSignInState.getState();
  if (restored && session?.token === credentials?.token) {
    if (session && credentials) useSignInState.setState({ session: { ...session, user: credentials.user } });
  } else show(credentials && sessionFor(credentials));
}

/** Needs no network. Signing in or out in one tab does so in all, so none goes on showing the last person's films. */
export function followSavedSession(): () => void {
  void restoreSession();
  return savedCredentials.watch(() => void restoreSession());
}

export async function beginSession(credentials: Credentials): Promise<void> {
  await savedCredentials.write(credentials);
  const offersName = Date.now() - Date.parse(credentials.user.createdAt) < NEW_ACCOUNT_MS;
  show(sessionFor(credentials), { offersName });
}

/** The device keeps the person's shots and unsent work for when they sign in again. */
async function endSession(expired: boolean): Promise<void> {
  const token = useSignInState.getState().session?.token;
  // Another tab may have signed in since.
  if ((await savedCredentials.read())?.token === token) await savedCredentials.remove();
  show(undefined, { expired });
}

export function signOut(): Promise<void> {
  return endSession(false);
}

export async function changeName(session: Session, displayName: string): Promise<void> {
  const user = await session.api.json<User>('PATCH', '/me', { displayName });
  if (useSignInState.getState().session?.token !== session.token) return;
  await savedCredentials.write({ address: session.address, token: session.token, user });
  useSignInState.setState({ session: { ...session, user }, offersName: false });
}

export function dismissNameOffer(): void {
  useSignInState.setState({ offersName: false });
}
