import type { PlacedNote } from '@pegbar/editor/notes';
import type { TeamMember } from '@pegbar/model';
import { UnreachableError } from '@pegbar/sync';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { ListStatus } from '@/features/server-data/list-status';
import { errorMessage } from '@/ui/error-message';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { NoteRow } from './note-row';

interface NoteListProps {
  shown: readonly PlacedNote[];
  team: readonly TeamMember[];
  whenEmpty: string;
}

export function NoteList({ shown, team, whenEmpty }: NoteListProps) {
  const { list } = useEditor().notes;
  const { isKnown, error } = useStore(list.state);
  const failure = error instanceof Error ? error : null;
  const status = { value: isKnown ? shown : undefined, error: failure, retry: () => void list.refresh() };
  return (
    <FlatList
      aria-label="Notes"
      data={shown}
      keyExtractor={({ note }) => note.id}
      renderItem={({ item }) => <NoteRow placed={item} team={team} />}
      windowSize={3}
      contentContainerStyle={styles.rows}
      ListHeaderComponent={
        failure && (isKnown || shown.length > 0) ? (
          <Text role="status" size="small" secondary style={styles.status}>
            {failure instanceof UnreachableError
              ? 'No connection. What you write is kept on this device, and sent when it is back.'
              : errorMessage(failure)}
          </Text>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.status}>
          <ListStatus list={status} whenEmpty={whenEmpty} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { padding: space.sm }, status: { padding: space.sm } });
