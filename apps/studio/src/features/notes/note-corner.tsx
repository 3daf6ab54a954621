import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { IconButton } from '@/ui/icon-button';
import { MessageSquare, MessageSquareText, PencilOff } from '@/ui/icons';
import { colors } from '@/ui/tokens';
import { OpenNoteCount, useHasNotesButton, useOpenNoteCount } from './notes-button';

/** On the stage: the way to the note at the playhead, and to take draw-overs off the light table. */
export function NoteCorner() {
  const { notes } = useEditor();
  const { isAtNote, isTracing } = useStore(notes.sight);
  const isReading = useStore(notes.state, (state) => state.isReading);
  const [hasButton, count] = [useHasNotesButton(), useOpenNoteCount()];
  return (
    <>
      {isTracing && (
        <IconButton
          label="Take draw-overs off the light table"
          icon={PencilOff}
          onPress={() => notes.clearLightTable()}
          style={styles.button}
        />
      )}
      {!isReading && (isAtNote || (!hasButton && count > 0)) && (
        <IconButton
          label={isAtNote ? 'Read the note on this frame' : 'Notes'}
          icon={isAtNote ? MessageSquareText : MessageSquare}
          tint={isAtNote ? colors.information : undefined}
          onPress={() => notes.readAtPlayhead()}
          style={styles.button}
        >
          {!isAtNote && <OpenNoteCount />}
        </IconButton>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { backgroundColor: colors.panel } });
