import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { IconButton } from '@/ui/icon-button';
import { MessageSquare } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import type { MenuItem } from '@/ui/menu';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/tokens';
import { NoteComposer } from './note-composer';
import { NotesPanel } from './notes-panel';

const MOST_COUNTED = 99;

export const useOpenNoteCount = () =>
  useStore(useEditor().notes.placed, ({ inOrder }) => inOrder.filter(({ note }) => !note.resolved).length);

export function OpenNoteCount() {
  const count = useOpenNoteCount();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text size="small" strong tabular color={colors.backdrop} allowFontScaling={false} style={styles.count}>
        {Math.min(count, MOST_COUNTED)}
      </Text>
    </View>
  );
}

/** For the More menu of a phone, whose bar has no room for the button. */
export function useNotesItems(): MenuItem[] {
  const item = { ...useCommand('Notes'), icon: MessageSquare };
  return useLayoutClass() === 'phone' ? [item] : [];
}

/** Also holds the panel and the composer, which keys, marks and addresses open too. */
export function NotesButton() {
  const { notes, replica } = useEditor();
  const anchor = useRef<View>(null);
  const shotId = useStore(replica.state, ({ shot }) => shot.id);
  const isReading = useStore(notes.state, (state) => state.isReading);
  const writingAt = useStore(notes.state, (state) => state.writingAt);
  const command = useCommand('Notes');
  return (
    <>
      {useLayoutClass() !== 'phone' && (
        <IconButton {...command} ref={anchor} icon={MessageSquare} open={isReading}>
          <OpenNoteCount />
        </IconButton>
      )}
      {isReading && <NotesPanel anchor={anchor} onClose={() => notes.setReading(false)} />}
      {writingAt && (
        <NoteComposer
          shotId={shotId}
          {...writingAt}
          onClose={notes.stopWriting}
          onAdded={() => notes.read(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: 16,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.information,
  },
  count: { fontSize: 11, lineHeight: 16 },
});
