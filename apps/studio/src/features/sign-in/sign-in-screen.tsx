import type { SignInOptions } from '@pegbar/model';
import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { ownServerAddress } from '@/platform/own-server';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { LinkStep } from './link-step';
import { savedAttempt, type Attempt } from './saved-sign-in';
import { useSignInState } from './session';

const EXPIRED = 'Your sign-in has ended. Sign in again: the work on this device is safe.';

/** A page of this app, and never another site. */
const OWN_PAGE = /^(\/[\w-]+)+$/;

interface SignInScreenProps {
  /** From a sign-in link. */
  token?: string | undefined;
  /** The page that was wanted. */
  next?: string | undefined;
}

export function SignInScreen({ token, next }: SignInScreenProps) {
  const { session, expired } = useSignInState();
  const [last, setLast] = useState<Attempt>();
  const [sentWith, setSentWith] = useState<SignInOptions>();
  const [spentLink, setSpentLink] = useState<{ token: string; refusal: string | undefined }>();

  useEffect(() => {
    void savedAttempt.read().then((saved) => setLast(saved ?? { address: '', email: '', next: '/' }));
  }, []);
  if (!last) return null;

  // A link opens in a tab of its own, which knows the wanted page only from the saved attempt.
  const wanted = next ?? (token ? last.next : '/');
  const attempt = {
    email: last.email,
    address: ownServerAddress ?? last.address,
    next: OWN_PAGE.test(wanted) ? wanted : '/',
  };

  if (token && token !== spentLink?.token && attempt.address !== '') {
    const finish = (refusal?: string) => setSpentLink({ token, refusal });
    return <LinkStep key={token} address={attempt.address} token={token} onFinished={finish} />;
  }
  if (session) return <Redirect href={attempt.next} />;
  if (sentWith) {
    return <CodeStep attempt={attempt} options={sentWith} onChangeAddress={() => setSentWith(undefined)} />;
  }
  return (
    <EmailStep
      initial={attempt}
      notice={spentLink?.refusal ?? (expired ? EXPIRED : undefined)}
      onSent={(sent, options) => {
        setLast(sent);
        setSentWith(options);
      }}
    />
  );
}
