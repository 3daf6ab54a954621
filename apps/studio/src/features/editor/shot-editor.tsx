import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Stage } from '@/features/canvas/stage';
import { Timeline } from '@/features/timeline/timeline';
import { colors } from '@/ui/tokens';
import { useShortcuts } from './shortcuts';
import { TopBar } from './top-bar';

export function ShotEditor() {
  useShortcuts();
  return (
    <SafeAreaView style={styles.editor}>
      <TopBar />
      <Stage />
      <Timeline />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1, backgroundColor: colors.bar, userSelect: 'none' } });
