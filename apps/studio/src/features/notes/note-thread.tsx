import type { PlacedNote } from '@pegbar/editor/notes';
import type { TeamMember } from '@pegbar/model';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Check, GitCompareArrows, RotateCcw } from '@/ui/icons';
import { SwitchRow } from '@/ui/switch-row';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { Byline } from './byline';
import { NoteText } from './note-text';
import { ReplyBox } from './reply-box';
import { tryChange } from './try-change';
import { WritingMenu } from './writing-menu';

function Remarks({ placed: { note, hasLostDrawing } }: { placed: PlacedNote }) {
  const images = useStore(useEditor().notes.drawOvers, (state) => state.images);
  const remarks = [
    hasLostDrawing && 'Its drawing has been deleted. The note stays where that was.',
    note.drawOver && images === 'failed' && 'The draw-over could not be loaded. Trying again.',
    note.unsent &&
      (note.unsent.refusal
        ? `Not sent. ${note.unsent.refusal}`
        : 'Waiting to send. It is safe on this device.'),
  ];
  return remarks
    .filter((remark) => typeof remark === 'string')
    .map((remark) => (
      <Text key={remark} role="status" size="small" secondary>
        {remark}
      </Text>
    ));
}

/** One note with its replies, and all that can be done with it. */
export function NoteThread({ placed, team }: { placed: PlacedNote; team: readonly TeamMember[] }) {
  const { notes } = useEditor();
  const { note } = placed;
  const isOnLightTable = useStore(notes.state, ({ onLightTable }) => onLightTable.includes(note.id));
  const { versionId } = note;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.thread}>
      <View>
        <View style={styles.byline}>
          <Byline writing={note}>
            <WritingMenu note={note} />
          </Byline>
        </View>
        {note.text !== '' && <NoteText text={note.text} team={team} />}
      </View>
      <Remarks placed={placed} />
      <View style={styles.actions}>
        <Button
          label={note.resolved ? 'Reopen' : 'Resolve'}
          icon={note.resolved ? RotateCcw : Check}
          onPress={() => tryChange(notes.list.setResolved(note.id, !note.resolved))}
          style={styles.action}
        />
        {versionId && (
          <Button
            label="Then and now"
            icon={GitCompareArrows}
            onPress={() => notes.compare({ versionId, frame: placed.frame })}
            style={styles.action}
          />
        )}
      </View>
      {note.drawOver && !note.resolved && (
        <SwitchRow
          label="Keep on the light table"
          value={isOnLightTable}
          onChange={(isOn) => notes.setOnLightTable(note.id, isOn)}
        />
      )}
      {note.replies.map((reply) => (
        <View key={reply.id} style={styles.reply}>
          <View style={styles.byline}>
            <Byline writing={reply}>
              <WritingMenu note={note} reply={reply} />
            </Byline>
          </View>
          <NoteText text={reply.text} team={team} />
        </View>
      ))}
      <ReplyBox noteId={note.id} team={team} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  byline: { height: sizes.target, justifyContent: 'center', marginRight: -space.md },
  actions: { flexDirection: 'row', gap: space.sm },
  action: { flexGrow: 1 },
  reply: { borderTopWidth: 1, borderTopColor: colors.border },
});
