import { emailSchema, type SignInOptions } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ownServerAddress } from '@/platform/own-server';
import { Button } from '@/ui/button';
import { Info } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';
import { hideToast } from '@/ui/toast';
import { ConsoleMailNote } from './console-mail-note';
import { ProviderButtons } from './provider-buttons';
import { serverAddressSchema } from './server-address';
import { SignInFrame } from './sign-in-frame';
import { fieldError, offerRetry, requestCode, type Attempt } from './sign-in-requests';
import { useSignInOptions } from './use-sign-in-options';

interface EmailStepProps {
  initial: Attempt;
  /** Why they are here again. */
  notice: string | undefined;
  onSent: (attempt: Attempt, options: SignInOptions) => void;
  children?: ReactNode;
}

export function EmailStep({ initial, notice, onSent, children }: EmailStepProps) {
  const [typedAddress, setTypedAddress] = useState(initial.address);
  const [typedEmail, setTypedEmail] = useState(initial.email);
  const [submitted, setSubmitted] = useState(false);
  const address = serverAddressSchema.safeParse(typedAddress);
  const email = emailSchema.safeParse(typedEmail);

  // Not while it is typed: half an address is another machine's.
  const [settledAddress, setSettledAddress] = useState(initial.address);
  const options = useSignInOptions(settledAddress);
  const sending = useMutation({ mutationFn: requestCode });

  function attemptAt(server: string): Attempt {
    const isElsewhere = server !== initial.address && initial.invitation !== undefined;
    return { ...initial, address: server, ...(isElsewhere && { invitation: undefined, next: '/' }) };
  }

  function send(attempt: Attempt) {
    hideToast();
    sending.mutate(attempt, {
      onSuccess: (answer) => onSent(attempt, answer),
      onError: (error) => offerRetry(error, () => send(attempt)),
    });
  }

  function submit() {
    setSubmitted(true);
    const server = ownServerAddress ?? address.data;
    if (server && email.success && !sending.isPending) send({ ...attemptAt(server), email: email.data });
  }

  return (
    <SignInFrame title="Sign in to Pegbar" message="Frame-by-frame animation, drawn together.">
      {notice !== undefined && <Notice icon={Info} message={notice} />}
      {ownServerAddress === undefined && (
        <TextField
          label="Server address"
          placeholder="192.168.1.20:4024"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typedAddress}
          onChangeText={(text) => {
            setTypedAddress(text);
            setSettledAddress('');
          }}
          onBlur={() => setSettledAddress(address.data ?? '')}
          onSubmit={submit}
          error={submitted ? fieldError(address.error) : undefined}
        />
      )}
      <TextField
        label="Email"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={ownServerAddress !== undefined}
        value={typedEmail}
        onChangeText={setTypedEmail}
        onSubmit={submit}
        error={submitted ? fieldError(email.error ?? sending.error) : undefined}
      />
      <Button label="Continue" kind="primary" busy={sending.isPending} onPress={submit} />
      {options?.mail === 'console' && <ConsoleMailNote />}
      {options && <ProviderButtons attempt={attemptAt(settledAddress)} options={options} />}
      {children}
    </SignInFrame>
  );
}
