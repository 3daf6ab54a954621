import { drawingIndexAt, sequenceLength, shotLength, startFrames, type SequenceNode } from '@pegbar/model';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Plus, Repeat } from '@/ui/icons';
import { pressX } from '@/ui/press-x';
import { Text } from '@/ui/text';
import { colors, sizes, space } from '@/ui/tokens';
import { DrawingBlock } from './drawing-block';
import { FRAME_WIDTH, frameAt, leftOfFrame, ROW_HEIGHT, useFramesInSight } from './timeline-view';

/** One sequence's drawings. Only those in sight are rendered. */
export const SequenceTrack = memo(function SequenceTrack({ sequence }: { sequence: SequenceNode }) {
  const { timeline, cursor, previews } = useEditor();
  const isCurrent = useStore(cursor.state, (state) => state.sequence?.id === sequence.id);
  const length = sequenceLength(sequence);
  const repeatedFrames = useStore(previews.state, ({ content }) =>
    sequence.loop && length > 0 ? shotLength(content) - length : 0,
  );
  const { first, last } = useFramesInSight();
  const starts = startFrames(sequence);
  const from = drawingIndexAt(sequence, first);
  const end = leftOfFrame(length + 1);

  return (
    <View role="group" aria-label={sequence.name} style={[styles.track, isCurrent && styles.current]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={(event) => timeline.seek(frameAt(pressX(event)), sequence.id)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.blocks, sequence.hidden && styles.hidden]}>
        {sequence.drawings.slice(from, drawingIndexAt(sequence, last) + 1).map((drawing, i) => (
          <DrawingBlock
            key={drawing.id}
            drawing={drawing}
            number={from + i + 1}
            firstFrame={starts[from + i]!}
            sequenceId={sequence.id}
          />
        ))}
      </View>
      {repeatedFrames > 0 ? (
        <View style={[styles.repeats, { left: end + 1, width: repeatedFrames * FRAME_WIDTH - 2 }]}>
          <Icon icon={Repeat} size={14} color={colors.textSecondary} />
          <Text size="small" secondary numberOfLines={1}>
            repeats
          </Text>
        </View>
      ) : (
        <IconButton
          label={`New drawing at the end of ${sequence.name}`}
          onPress={() => timeline.addDrawing(sequence.id)}
          style={[styles.append, { left: end + 2 }]}
        >
          <View style={styles.outline}>
            <Icon icon={Plus} size={sizes.smallIcon} />
          </View>
        </IconButton>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { height: ROW_HEIGHT },
  current: { backgroundColor: colors.panel },
  blocks: { flex: 1, pointerEvents: 'box-none' },
  hidden: { opacity: 0.45 },
  repeats: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: 7,
    overflow: 'hidden',
    backgroundColor: colors.hovered,
    pointerEvents: 'none',
  },
  append: { position: 'absolute', top: (ROW_HEIGHT - sizes.target) / 2 },
  outline: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: '#565A62',
    borderRadius: 7,
  },
});
