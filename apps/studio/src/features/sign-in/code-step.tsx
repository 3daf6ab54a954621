import { signInCodeSchema, type SignInOptions } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { hideToast, showToast } from '@/ui/toast';
import { ConsoleMailNote } from './console-mail-note';
import { SignInFrame } from './sign-in-frame';
import { fieldError, offerRetry, requestCode, signInWith, type Attempt } from './sign-in-requests';

interface CodeStepProps {
  attempt: Attempt;
  options: SignInOptions;
  onChangeAddress: () => void;
}

export function CodeStep({ attempt, options, onChangeAddress }: CodeStepProps) {
  const { address, email } = attempt;
  const [typed, setTyped] = useState('');
  const verifying = useMutation({
    mutationFn: async (text: string) => signInWith(address, { email, code: signInCodeSchema.parse(text) }),
  });
  const resending = useMutation({ mutationFn: () => requestCode(attempt) });

  function verify() {
    if (verifying.isPending) return;
    hideToast();
    verifying.mutate(typed, { onError: (error) => offerRetry(error, verify) });
  }

  function resend() {
    verifying.reset();
    resending.mutate(undefined, {
      onSuccess: () => {
        setTyped('');
        showToast('A new code is on its way.');
      },
      onError: (error) => offerRetry(error, resend),
    });
  }

  return (
    <SignInFrame
      title="Enter your code"
      message={`The mail to ${email} has a code and a link. Type the six digits, or open the link.`}
    >
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          if (verifying.isError) verifying.reset();
          if (resending.isError) resending.reset();
        }}
        onSubmit={verify}
        error={fieldError(verifying.error ?? resending.error)}
        style={styles.code}
      />
      <Button label="Sign in" kind="primary" busy={verifying.isPending} onPress={verify} />
      {options.mail === 'console' ? (
        <ConsoleMailNote />
      ) : (
        <Text size="small" secondary>
          If this address needs an invitation, the mail says so. No mail? Look in your spam folder.
        </Text>
      )}
      <View style={styles.otherWays}>
        <Button label="Resend" kind="quiet" busy={resending.isPending} onPress={resend} />
        <Button label="Change address" kind="quiet" onPress={onChangeAddress} />
      </View>
    </SignInFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 22, letterSpacing: 6, fontVariant: ['tabular-nums'] },
  otherWays: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
