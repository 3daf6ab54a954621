import { LIMITS, readAddressList } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent } from 'react-native';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { useSignInOptions } from '@/features/sign-in/use-sign-in-options';
import { Button } from '@/ui/button';
import { Terminal, UserPlus } from '@/ui/icons';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { inviteAll } from './invite-all';
import { InviteResults } from './invite-results';

const CONSOLE_MAIL =
  'This server sends no mail. It prints invitations on its console. You can also copy their links, and send them yourself.';

/** What pressing Invite will do, so that a misread address is seen before any mail leaves. */
function preview(addresses: readonly string[]): string {
  if (addresses.length === 0) return 'Type an address, or paste a list from a mail or a spreadsheet.';
  return `${counted(addresses.length, 'invitation')}: ${addresses.slice(0, LIMITS.membersInFilm).join(', ')}`;
}

export function InviteForm({ filmId }: { filmId: string }) {
  const { api } = useSession();
  const options = useSignInOptions(api.address);
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const { addresses, mistyped } = readAddressList(text);

  const inviting = useMutation({
    mutationFn: () => inviteAll(api, filmId, text),
    onSuccess(results) {
      // What failed stays, to be put right and sent again.
      setText(results.flatMap(({ outcome, subject }) => (outcome === 'failed' ? subject : [])).join('\n'));
      void refreshResources();
    },
  });

  function submit() {
    if (inviting.isPending) return;
    if (addresses.length + mistyped.length === 0)
      setError('Enter an email address, such as name@example.com.');
    else if (addresses.length > LIMITS.membersInFilm) {
      setError(
        `A film has at most ${LIMITS.membersInFilm} members, and this list has ${addresses.length} addresses.`,
      );
    } else inviting.mutate();
  }

  // In a browser, Enter would only start another line. Shift and Enter still does.
  function submitOnEnter(event: TextInputKeyPressEvent) {
    const key: unknown = event.nativeEvent;
    if (!(key instanceof KeyboardEvent) || key.key !== 'Enter' || key.shiftKey || key.isComposing) return;
    event.preventDefault();
    submit();
  }

  return (
    <View style={styles.form}>
      <TextField
        label="Email addresses"
        placeholder="name@example.com"
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        readOnly={inviting.isPending}
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmit={submit}
        {...(Platform.OS === 'web' && { onKeyPress: submitOnEnter })}
        style={styles.field}
      />
      <View style={styles.foot}>
        <Text size="small" secondary style={styles.preview}>
          {preview(addresses)}
        </Text>
        <Button label="Invite" kind="primary" icon={UserPlus} busy={inviting.isPending} onPress={submit} />
      </View>
      {inviting.data && <InviteResults results={inviting.data} onDismiss={inviting.reset} />}
      {options?.mail === 'console' && <Notice icon={Terminal} message={CONSOLE_MAIL} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm },
  field: { height: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  foot: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  preview: { flex: 1 },
});
