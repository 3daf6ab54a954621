import type { SignInOptions } from '@pegbar/model';
import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { ownServerAddress } from '@/platform/own-server';
import { takeProviderAnswer } from '@/platform/provider-page';
import { Button } from '@/ui/button';
import type { Arrival } from './arrival';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { LinkStep } from './link-step';
import { finishProviderVisit } from './provider-sign-in';
import { ProvingStep } from './proving-step';
import { savedAttempt, savedProviderVisit } from './saved-sign-in';
import { useSignInState } from './session';
import type { Attempt } from './sign-in-requests';

const FIRST_ACCOUNT = 'This link is for the first account on this server. Use any address of yours.';
const EXPIRED = 'Your sign-in has ended. Sign in again: the work on this device is safe.';

/** A browser that is back from a provider carries on with the page and the invitation that it left with. */
async function startingPoint({ server, email, next, invitation }: Arrival, isReturning: boolean) {
  const last = await savedAttempt.read();
  const visit = isReturning ? await savedProviderVisit.read() : undefined;
  const attempt: Attempt = {
    address: server ?? last?.address ?? '',
    email: email ?? last?.email ?? '',
    next: visit?.next ?? next,
    invitation: visit?.invitation ?? invitation,
  };
  return { attempt, isExpected: attempt.address === (ownServerAddress ?? last?.address) };
}

/** One arrival for each mounting. */
export function SignInScreen(props: { arrival: Arrival }) {
  const [arrival] = useState(props.arrival);
  const { session, expired } = useSignInState();
  const { token, server } = arrival;
  const [providerAnswer] = useState(takeProviderAnswer);
  const [apiOnArrival] = useState(session?.api);
  const [start, setStart] = useState<Awaited<ReturnType<typeof startingPoint>>>();
  const [sentWith, setSentWith] = useState<SignInOptions>();
  const [proof, setProof] = useState<{ refusal: string | undefined }>();
  useEffect(() => {
    void startingPoint(arrival, providerAnswer !== undefined).then(setStart);
  }, [arrival, providerAnswer]);
  if (!start) return null;

  const { attempt, isExpected } = start;
  const finish = (refusal?: string) => setProof({ refusal });
  if (!proof && token && server) {
    return <LinkStep {...{ arrival, server, token, isExpected }} onFinished={finish} />;
  }
  if (!proof && providerAnswer) {
    return (
      <ProvingStep prove={() => finishProviderVisit(attempt.address, providerAnswer)} onFinished={finish} />
    );
  }

  // The wanted page may hold an invitation's token, which is for its own server alone.
  if (session?.address === attempt.address) return <Redirect href={attempt.next} />;
  if (session && (session.api !== apiOnArrival || !server)) return <Redirect href="/" />;
  if (sentWith) {
    return <CodeStep attempt={attempt} options={sentWith} onChangeAddress={() => setSentWith(undefined)} />;
  }
  const isFirstAccount = attempt.invitation !== undefined && !attempt.next.startsWith('/invite/');
  const reason = isFirstAccount ? FIRST_ACCOUNT : expired ? EXPIRED : undefined;
  const elsewhere =
    session &&
    `This link is for another server. Signing in there leaves ${session.address}, whose work stays on this device.`;
  return (
    <EmailStep
      initial={attempt}
      notice={proof?.refusal ?? elsewhere ?? reason}
      onSent={(sent, options) => {
        setStart({ attempt: sent, isExpected: true });
        setSentWith(options);
      }}
    >
      {session && <Button label="Cancel" kind="quiet" onPress={() => router.replace('/')} />}
    </EmailStep>
  );
}
