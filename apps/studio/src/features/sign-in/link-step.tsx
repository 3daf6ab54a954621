import { router } from 'expo-router';
import { useState } from 'react';
import { openInApp } from '@/platform/open-in-app';
import { Button } from '@/ui/button';
import { appLink } from './app-links';
import type { Arrival } from './arrival';
import { ProvingStep } from './proving-step';
import { SignInFrame } from './sign-in-frame';
import { signInWith } from './sign-in-requests';

interface LinkStepProps {
  arrival: Arrival;
  server: string;
  token: string;
  /** The link is from the server that this device last asked. */
  isExpected: boolean;
  onFinished: (refusal?: string) => void;
}

/** A link works once, and only a POST from here spends it, so a mail scanner that fetches the page does not. */
export function LinkStep({ arrival, server, token, isExpected, onFinished }: LinkStepProps) {
  const [isAgreed, setAgreed] = useState(false);
  const agree = () => setAgreed(true);
  const open = arrival.app ? openInApp : undefined;

  if (!isAgreed && open) {
    return (
      <SignInFrame
        title="Where do you want to sign in?"
        message="You asked for this link in the Pegbar app. It works once."
      >
        <Button
          label="Open in the app"
          kind="primary"
          onPress={() => open(appLink(server, token, arrival.next))}
        />
        <Button label="Sign in here" onPress={agree} />
      </SignInFrame>
    );
  }
  if (!isAgreed && !isExpected) {
    return (
      <SignInFrame
        title="Sign in to this server?"
        message={`This link is from ${server}. Go on only if you asked for it: what you draw will be saved there.`}
      >
        <Button label="Sign in" kind="primary" onPress={agree} />
        <Button label="Cancel" onPress={() => router.replace('/')} />
      </SignInFrame>
    );
  }
  return <ProvingStep prove={() => signInWith(server, { token })} onFinished={onFinished} />;
}
