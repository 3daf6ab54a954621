import { noteTextSchema, type TeamMember } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { errorMessage } from '@/ui/error-message';
import { IconButton } from '@/ui/icon-button';
import { Send } from '@/ui/icons';
import { space } from '@/ui/tokens';
import { MentionField } from './mention-field';

/** Keyed by its note. What is typed is still there when the panel is opened again. */
export function ReplyBox({ noteId, team }: { noteId: string; team: readonly TeamMember[] }) {
  const { list, typedReplies } = useEditor().notes;
  const [text, setText] = useState(typedReplies.get(noteId) ?? '');
  function type(typed: string): void {
    typedReplies.set(noteId, typed);
    setText(typed);
  }
  const sending = useMutation({
    mutationFn: async () => list.reply(noteId, noteTextSchema.parse(text)),
    onSuccess: () => type(''),
  });
  const canSend = text.trim() !== '' && !sending.isPending;
  const send = () => canSend && sending.mutate();
  return (
    <View style={styles.box}>
      <View style={styles.field}>
        <MentionField
          label="Reply"
          placeholder="Type @ to tell someone"
          team={team}
          lines={text.length > 28 || text.includes('\n') ? 3 : 1}
          text={text}
          error={sending.error ? errorMessage(sending.error) : undefined}
          onChange={type}
          onSubmit={send}
        />
      </View>
      <IconButton label="Send reply" icon={Send} disabled={!canSend} onPress={send} style={styles.send} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  field: { flex: 1 },
  // Level with the field, below its label.
  send: { marginTop: space.xl },
});
