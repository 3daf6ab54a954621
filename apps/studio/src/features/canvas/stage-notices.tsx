import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ConflictBanner } from '@/features/conflicts/conflict-banner';
import { useConflicts } from '@/features/conflicts/use-conflicts';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { FullSizeOffer } from '@/features/image-import/full-size-offer';
import { NoteCorner } from '@/features/notes/note-corner';
import { IconButton } from '@/ui/icon-button';
import { FlipVertical2, GitCompareArrows, Scan } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/tokens';
import { StageViewButtons } from './stage-view-buttons';
import { RAIL_ROOM } from './width-rail';

const MESSAGES = {
  loading: 'Loading this frame',
  failed: 'Some layers of this frame could not be loaded. Trying again.',
};

/** The choice of view, the way back from a moved or mirrored view, word of a frame that is not all there, and conflicts. */
export function StageNotices({ side }: { side: 'left' | 'right' }) {
  const { screen, view } = useEditor();
  const images = useStore(screen.state, (state) => state.images);
  const fitted = useStore(view.state, (state) => state.fitted);
  const mirrored = useStore(view.state, (state) => state.mirrored);
  const [resetView, mirrorView] = [useCommand('Reset view'), useCommand('Mirror view')];
  const { conflicts, isOpen, open, putAway } = useConflicts();
  return (
    <>
      <View style={[styles.corner, { [side]: space.sm }]}>
        <StageViewButtons />
        {conflicts.length > 0 && !isOpen && (
          <IconButton
            label="Show conflicts"
            icon={GitCompareArrows}
            tint={colors.information}
            onPress={open}
            style={styles.button}
          />
        )}
        <NoteCorner />
        {!fitted && <IconButton {...resetView} icon={Scan} style={styles.button} />}
        {mirrored && <IconButton {...mirrorView} icon={FlipVertical2} selected />}
        {images !== 'loaded' && (
          <Text role="status" size="small" style={styles.message}>
            {MESSAGES[images]}
          </Text>
        )}
      </View>
      <View
        style={[styles.foot, styles.aboveCorner, side === 'left' ? styles.railOnRight : styles.railOnLeft]}
      >
        <FullSizeOffer />
      </View>
      {isOpen && (
        <View style={[styles.foot, side === 'left' ? styles.railOnRight : styles.railOnLeft]}>
          <ConflictBanner conflicts={conflicts} onPutAway={putAway} />
        </View>
      )}
    </>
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
  foot: {
    position: 'absolute',
    bottom: space.sm,
    zIndex: 1,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  aboveCorner: { bottom: sizes.target + 2 * space.sm },
  // Undo is on the rail.
  railOnRight: { left: space.sm, right: RAIL_ROOM },
  railOnLeft: { left: RAIL_ROOM, right: space.sm },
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
