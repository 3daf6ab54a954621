import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Stage } from '@/features/canvas/stage';
import { useImageDrop } from '@/features/image-import/use-image-drop';
import { ImportDialog } from '@/features/import/import-dialog';
import { BesideNotes } from '@/features/notes/beside-notes';
import { NoteDialogs } from '@/features/notes/note-dialogs';
import { SheetWindow } from '@/features/model-sheets/sheet-window';
import { ApprovalQuestion } from '@/features/production/approval-question';
import { Timeline } from '@/features/timeline/timeline';
import { HistoryHost } from '@/features/versions/history-host';
import { colors } from '@/ui/tokens';
import { OnePanelAtATime } from './panel-button';
import { useShortcuts } from './shortcuts';
import { ShotNotices } from './shot-notices';
import { TopBar } from './top-bar';

export function ShotEditor() {
  useShortcuts();
  useImageDrop();
  return (
    <SafeAreaView style={styles.editor}>
      <OnePanelAtATime>
        <HistoryHost>
          <TopBar />
        </HistoryHost>
        <View style={styles.middle}>
          <View style={styles.middle}>
            <Stage />
            <BesideNotes>
              <ShotNotices />
            </BesideNotes>
          </View>
          <Timeline />
          <SheetWindow />
        </View>
      </OnePanelAtATime>
      <ImportDialog />
      <NoteDialogs />
      <ApprovalQuestion />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, backgroundColor: colors.bar, userSelect: 'none' },
  middle: { flex: 1 },
});
