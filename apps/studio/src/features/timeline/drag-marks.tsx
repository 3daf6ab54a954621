import { RULER_HEIGHT } from '@pegbar/editor';
import { startFrames } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Thumbnail } from '@/features/canvas/thumbnail';
import { Text } from '@/ui/text';
import { colors, floatingSurface, radius, space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { useSurface } from './surface-context';
import { ROW_HEIGHT, useViewport } from './timeline-view';

const THICKNESS = 4;
const TAG = { width: 220, height: 44 };
/** Far enough to be seen past a finger. */
const TAG_ABOVE = 36;

/** Where what is being dragged would land, and a tag at the pointer that says what it is. */
export function DragMarks() {
  const carried = useStore(useSurface().dragged, (state) => state.carried);
  const view = useViewport((state) => carried && state);
  if (!carried || !view) return null;
  const { namesWidth, width, height, frameWidth, scrollX, scrollY } = view;
  const topOfRow = (row: number) => RULER_HEIGHT + row * ROW_HEIGHT - scrollY;
  const within = (value: number, from: number, length: number) =>
    Math.max(from, Math.min(value, from + length));

  function dropMark() {
    if (carried?.kind === 'sequence') {
      const top = within(topOfRow(carried.gapRow) - THICKNESS / 2, RULER_HEIGHT, height - THICKNESS);
      return { top, left: 0, right: 0, height: THICKNESS };
    }
    if (carried?.kind !== 'drawings' || !carried.drop) return undefined;
    const { sequence, index, row } = carried.drop;
    const x = namesWidth + (startFrames(sequence)[index]! - 1) * frameWidth - scrollX;
    const left = within(x - THICKNESS / 2, namesWidth - THICKNESS / 2, width - THICKNESS);
    return { top: topOfRow(row) - 2, left, width: THICKNESS, height: ROW_HEIGHT + 4 };
  }

  const mark = dropMark();
  const x = within(carried.at.x, TAG.width / 4, namesWidth + width - TAG.width / 2) - TAG.width / 2;
  return (
    <View style={styles.marks}>
      {mark && <View testID="drop-mark" style={[styles.drop, mark]} />}
      <View style={[styles.tagPlace, { left: x, top: carried.at.y - TAG_ABOVE - TAG.height }]}>
        <View style={styles.tag}>
          {carried.kind === 'drawings' && (
            <Thumbnail layers={carried.drawing.layers} style={styles.picture} />
          )}
          {(carried.kind !== 'drawings' || carried.ids.size > 1) && (
            <Text strong tabular numberOfLines={1} style={styles.words}>
              {carried.kind === 'edge' && counted(carried.holdFrames, 'frame')}
              {carried.kind === 'sequence' && carried.sequence.name}
              {carried.kind === 'drawings' && carried.ids.size}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  drop: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: `0 0 0 2px ${colors.bar}`,
  },
  tagPlace: { position: 'absolute', ...TAG, alignItems: 'center' },
  tag: {
    ...floatingSurface,
    flex: 1,
    maxWidth: TAG.width,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    borderColor: colors.accent,
  },
  picture: { width: 56, height: 34 },
  words: { flexShrink: 1, paddingHorizontal: space.sm },
});
