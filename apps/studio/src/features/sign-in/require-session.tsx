import { Redirect, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { visitQuery } from '@/features/editor/shot-address';
import { SessionContext, useSignInState } from './session';

/** Sends people to sign in, and back to this page afterwards. */
export function RequireSession({ children }: { children: ReactNode }) {
  const session = useSignInState((state) => state.session);
  const expired = useSignInState((state) => state.expired);
  const [wasSignedIn] = useState(session !== undefined);
  const params = useGlobalSearchParams();
  const page = usePathname() + visitQuery((name) => params[name]);
  // After signing out, the next person has no business on this page.
  const next = wasSignedIn && !expired ? '/' : page;
  if (!session) return <Redirect href={{ pathname: '/sign-in', params: next === '/' ? {} : { next } }} />;
  return (
    <SessionContext key={`${session.user.id} ${session.address}`} value={session}>
      {children}
    </SessionContext>
  );
}
