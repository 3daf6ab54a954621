import { PROVIDER_NAMES, type Provider, type SignInOptions } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { appleSheet } from '@/platform/apple-sheet';
import { Button } from '@/ui/button';
import { CircleAlert } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { hideToast } from '@/ui/toast';
import { colors, space } from '@/ui/tokens';
import { signInAtPage, signInWithSheet } from './provider-sign-in';
import { fieldError, offerRetry, type Attempt } from './sign-in-requests';

function QuietLine({ children }: { children: string }) {
  return (
    <Text size="small" secondary style={styles.line}>
      {children}
    </Text>
  );
}

export function ProviderButtons({ attempt, options }: { attempt: Attempt; options: SignInOptions }) {
  const sheet = options.appleInApp ? appleSheet : undefined;
  const pages = options.providers.filter((provider) => !(sheet && provider === 'apple'));
  const signingIn = useMutation({
    mutationFn: (provider: Provider) =>
      sheet && provider === 'apple' ? signInWithSheet(sheet, attempt) : signInAtPage(provider, attempt),
  });
  const refusal = fieldError(signingIn.error);

  function begin(provider: Provider) {
    if (signingIn.isPending) return;
    hideToast();
    signingIn.mutate(provider, { onError: (error) => offerRetry(error, () => begin(provider)) });
  }

  if (!sheet && pages.length === 0) {
    return <QuietLine>This server can switch on Apple and Google sign-in.</QuietLine>;
  }
  if (attempt.address !== options.publicUrl) {
    return <QuietLine>{`For other ways to sign in, use ${options.publicUrl}`}</QuietLine>;
  }
  return (
    <View style={styles.ways}>
      <View style={styles.divider}>
        <View style={styles.rule} />
        <QuietLine>or</QuietLine>
        <View style={styles.rule} />
      </View>
      {sheet && <sheet.Button onPress={() => begin('apple')} />}
      {pages.map((provider) => (
        <Button
          key={provider}
          label={`Sign in with ${PROVIDER_NAMES[provider]}`}
          busy={signingIn.isPending && signingIn.variables === provider}
          onPress={() => begin(provider)}
        />
      ))}
      {refusal !== undefined && <Notice icon={CircleAlert} tint={colors.danger} message={refusal} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.sm },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginBottom: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  line: { textAlign: 'center' },
});
