import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { IconButton } from '@/ui/icon-button';
import { FlipVertical2, Scan } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

const MESSAGES = {
  loading: 'Loading this frame',
  failed: 'Some layers of this frame could not be loaded. Trying again.',
};

/** The way back from a moved or mirrored view, and word of a frame that is not all there. */
export function StageNotices({ side }: { side: 'left' | 'right' }) {
  const { screen, view } = useEditor();
  const images = useStore(screen.state, (state) => state.images);
  const fitted = useStore(view.state, (state) => state.fitted);
  const mirrored = useStore(view.state, (state) => state.mirrored);
  const [resetView, mirrorView] = [useCommand('Reset view'), useCommand('Mirror view')];
  return (
    <View style={[styles.corner, { [side]: space.sm }]}>
      {!fitted && <IconButton {...resetView} icon={Scan} style={styles.button} />}
      {mirrored && <IconButton {...mirrorView} icon={FlipVertical2} selected />}
      {images !== 'loaded' && (
        <Text role="status" size="small" style={styles.message}>
          {MESSAGES[images]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: space.sm,
    maxWidth: '75%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  button: { backgroundColor: colors.panel },
  message: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
