import type { PlacedNote } from '@pegbar/editor/notes';
import type { TeamMember } from '@pegbar/model';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Icon } from '@/ui/icon';
import { CloudAlert, CloudUpload, MessageSquare, Pencil, Trash2, type LucideIcon } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { Byline } from './byline';
import { NoteText } from './note-text';
import { useAuthorName } from './use-author-name';

function factsOf({ note: { drawOver, replies, unsent }, hasLostDrawing }: PlacedNote) {
  const facts: { icon: LucideIcon; words: string; color?: string }[] = [];
  if (drawOver) facts.push({ icon: Pencil, words: 'Draw-over' });
  if (replies.length > 0)
    facts.push({
      icon: MessageSquare,
      words: replies.length === 1 ? '1 reply' : `${replies.length} replies`,
    });
  if (hasLostDrawing) facts.push({ icon: Trash2, words: 'Drawing deleted' });
  if (unsent?.refusal) facts.push({ icon: CloudAlert, words: 'Not sent', color: colors.danger });
  else if (unsent) facts.push({ icon: CloudUpload, words: 'Waiting to send', color: colors.information });
  return facts;
}

/** Only this renders as the playhead passes. */
function FrameLabel({ frame }: { frame: number }) {
  const isAtPlayhead = useStore(useEditor().cursor.state, (state) => state.frame === frame);
  return (
    <Text
      size="small"
      strong
      tabular
      color={isAtPlayhead ? colors.accent : colors.textSecondary}
      style={styles.frame}
    >
      frame {frame}
    </Text>
  );
}

export const NoteRow = memo(function NoteRow({
  placed,
  team,
}: {
  placed: PlacedNote;
  team: readonly TeamMember[];
}) {
  const { notes } = useEditor();
  const { note, frame } = placed;
  const facts = factsOf(placed);
  const gist = [note.text.slice(0, 80), ...facts.map(({ words }) => words)].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={`Frame ${frame}, ${useAuthorName(note.author)}: ${gist}`}
      onPress={() => notes.select(note.id)}
      style={styles.row}
    >
      <Byline writing={note}>
        <FrameLabel frame={frame} />
      </Byline>
      {note.text !== '' && <NoteText text={note.text} team={team} lines={3} />}
      {facts.length > 0 && (
        <View style={styles.facts}>
          {facts.map(({ icon, words, color = colors.textSecondary }) => (
            <View key={words} style={styles.fact}>
              <Icon icon={icon} size={14} color={color} />
              <Text size="small" color={color}>
                {words}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.sm, paddingVertical: space.md, gap: space.sm },
  frame: { flexShrink: 0 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
