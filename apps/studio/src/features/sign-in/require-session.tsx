import { Redirect, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionContext, useSignInState } from './session';

/** Sends people to sign in, and back to this page afterwards. */
export function RequireSession({ children }: { children: ReactNode }) {
  const session = useSignInState((state) => state.session);
  const next = usePathname();
  if (!session) return <Redirect href={{ pathname: '/sign-in', params: next === '/' ? {} : { next } }} />;
  return (
    <SessionContext key={`${session.user.id} ${session.address}`} value={session}>
      {children}
    </SessionContext>
  );
}
