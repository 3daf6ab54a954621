import { exposureAt, sequenceLength, shotLength } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { colors } from '@/ui/tokens';
import { BLOCK_INSET, BLOCK_RADIUS } from './timeline-styles';
import { ROW_HEIGHT, useFramesInSight, useLeftOfFrame } from './timeline-view';

const NARROWEST_MARK = 4;

function useCurrentRowTop(): number | undefined {
  const { cursor, previews } = useEditor();
  const id = useStore(cursor.state, ({ sequence }) => sequence?.id);
  return useStore(previews.state, ({ content: { sequences } }) => {
    const position = sequences.findIndex((each) => each.id === id);
    return position < 0 ? undefined : (sequences.length - 1 - position) * ROW_HEIGHT;
  });
}

export function CurrentRow() {
  const top = useCurrentRowTop();
  return top !== undefined && <View style={[styles.row, { top }]} />;
}

/** Outlines the drawing under the playhead, with the handle that changes its hold. A repeat has no handle. */
export function CurrentBlock() {
  const { cursor, previews, playback } = useEditor();
  const mayEdit = useMayEdit();
  const top = useCurrentRowTop();
  const first = useStore(
    cursor.state,
    ({ sequence, frame }) =>
      sequence && exposureAt(sequence, frame, shotLength(previews.content))?.firstFrame,
  );
  const hold = useStore(cursor.state, ({ drawing }) => drawing?.holdFrames ?? 0);
  const canResize = useStore(
    cursor.state,
    ({ sequence, frame }) => sequence && !sequence.locked && frame <= sequenceLength(sequence),
  );
  const isPlaying = useStore(playback.state, ({ direction }) => direction !== undefined);
  const sight = useFramesInSight();
  const leftOf = useLeftOfFrame();
  if (top === undefined || first === undefined || first > sight.last || first + hold <= sight.first)
    return null;
  const width = Math.max(NARROWEST_MARK, leftOf(first + hold) - leftOf(first) - 2);
  return (
    <View style={[styles.place, { top: top + BLOCK_INSET, left: leftOf(first) + 1, width }]}>
      <View style={styles.outline} />
      {canResize && mayEdit && !isPlaying && <View style={styles.handle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT, backgroundColor: colors.panel },
  place: {
    position: 'absolute',
    height: ROW_HEIGHT - 2 * BLOCK_INSET,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: BLOCK_RADIUS,
  },
  handle: {
    position: 'absolute',
    right: -4,
    width: 9,
    height: 22,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.bar,
    backgroundColor: colors.accent,
  },
});
