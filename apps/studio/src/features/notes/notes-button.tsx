import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { IconButton } from '@/ui/icon-button';
import { MessageSquare } from '@/ui/icons';
import type { MenuItem } from '@/ui/menu';
import { Text } from '@/ui/text';
import { colors, radius } from '@/ui/tokens';
import { NotesPanel } from './notes-panel';

const MOST_COUNTED = 99;
/** In a narrower window the bar has no room for it, and notes are under More and on the stage. */
const BUTTON_FROM_WIDTH = 820;

export const useHasNotesButton = () => useWindowDimensions().width >= BUTTON_FROM_WIDTH;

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

export function useNotesItems(): MenuItem[] {
  const item = { ...useCommand('Notes'), icon: MessageSquare };
  return useHasNotesButton() ? [] : [item];
}

/** Also holds the panel, which keys and addresses open too. */
export function NotesButton() {
  const { notes } = useEditor();
  const anchor = useRef<View>(null);
  const isReading = useStore(notes.state, (state) => state.isReading);
  const command = useCommand('Notes');
  return (
    <>
      {useHasNotesButton() ? (
        <IconButton {...command} ref={anchor} icon={MessageSquare} open={isReading}>
          <OpenNoteCount />
        </IconButton>
      ) : (
        <View ref={anchor} collapsable={false} style={styles.anchor} />
      )}
      {isReading && <NotesPanel anchor={anchor} onClose={() => notes.setReading(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { alignSelf: 'stretch' },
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
