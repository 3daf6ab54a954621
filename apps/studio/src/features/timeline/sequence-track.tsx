import { repeatedFrames } from '@pegbar/editor';
import {
  celOf,
  drawingIndexAt,
  sequenceLength,
  shotLength,
  startFrames,
  type SequenceNode,
} from '@pegbar/model';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { KeyTicks } from '@/features/motion/key-marks';
import { Icon } from '@/ui/icon';
import { Plus } from '@/ui/icons';
import { sizes } from '@/ui/tokens';
import { DrawingBlock, NARROWEST_BLOCK } from './drawing-block';
import { NarrowBlocks, type PlacedDrawing } from './narrow-blocks';
import { Repeats } from './repeats';
import { SurfaceButton } from './surface-button';
import { useSurface } from './surface-context';
import { BLOCK_RADIUS, FAINT_LINE } from './timeline-styles';
import { ROW_HEIGHT, useFramesInSight, useFrameWidth, useLeftOfFrame } from './timeline-view';

function useDrawingsInSight(sequence: SequenceNode): PlacedDrawing[] {
  const { cursor, previews, timeline } = useEditor();
  // A drawing may be linked with one of another sequence, which changes without this one.
  const linkedCels = useStore(previews.state, timeline.linkedCels);
  const selected = useStore(cursor.state, (state) =>
    state.sequence?.id === sequence.id ? state.selectedDrawings : undefined,
  );
  const selectedIds = useMemo(() => new Set(selected?.map(({ id }) => id)), [selected]);
  const { first, last } = useFramesInSight();
  const [leftOf, frameWidth] = [useLeftOfFrame(), useFrameWidth()];
  if (first > sequenceLength(sequence)) return [];
  const [starts, from] = [startFrames(sequence), drawingIndexAt(sequence, first)];
  return sequence.drawings.slice(from, drawingIndexAt(sequence, last) + 1).map((drawing, i) => ({
    drawing,
    number: from + i + 1,
    left: leftOf(starts[from + i]!),
    width: drawing.holdFrames * frameWidth,
    selected: selectedIds.has(drawing.id),
    linkLetter: linkedCels.has(celOf(drawing)) ? timeline.celLetterOf(sequence, drawing) : undefined,
  }));
}

function AppendButton({ sequence }: { sequence: SequenceNode }) {
  const { timeline } = useEditor();
  const { first, last } = useFramesInSight();
  const leftOf = useLeftOfFrame();
  const left = leftOf(sequenceLength(sequence) + 1);
  if (!useMayEdit() || left + ROW_HEIGHT < leftOf(first) || left > leftOf(last + 1)) return null;
  return (
    <SurfaceButton
      label={`New drawing at the end of ${sequence.name}`}
      isCurrent={() => false}
      onActivate={() => timeline.addDrawing(sequence.id)}
      style={[styles.append, { left: left + 4 }]}
    >
      <Icon icon={Plus} size={sizes.smallIcon} />
    </SurfaceButton>
  );
}

/** One sequence's drawings. Only those in sight are rendered. */
export const SequenceTrack = memo(function SequenceTrack({
  sequence,
  top,
}: {
  sequence: SequenceNode;
  top: number;
}) {
  const repeated = useStore(useEditor().previews.state, ({ content }) =>
    repeatedFrames(sequence, shotLength(content)),
  );
  const carriedIds = useStore(useSurface().dragged, ({ carried }) =>
    carried?.kind === 'drawings' ? carried.ids : undefined,
  );
  const inSight = useDrawingsInSight(sequence);
  const length = sequenceLength(sequence);
  return (
    <View
      role="group"
      aria-label={sequence.name}
      style={[styles.track, sequence.hidden && styles.hidden, { top }]}
    >
      <NarrowBlocks blocks={inSight.filter(({ width }) => width < NARROWEST_BLOCK)} />
      {inSight
        .filter(({ width }) => width >= NARROWEST_BLOCK)
        .map((placed) => (
          <DrawingBlock
            key={placed.drawing.id}
            {...placed}
            carried={carriedIds?.has(placed.drawing.id) ?? false}
          />
        ))}
      {repeated > 0 ? (
        <Repeats first={length + 1} last={length + repeated} />
      ) : (
        !sequence.locked && <AppendButton sequence={sequence} />
      )}
      {sequence.keys && <KeyTicks keys={sequence.keys} />}
    </View>
  );
});

const styles = StyleSheet.create({
  track: { position: 'absolute', left: 0, right: 0, height: ROW_HEIGHT },
  hidden: { opacity: 0.45 },
  append: {
    position: 'absolute',
    top: 4,
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: FAINT_LINE,
    borderRadius: BLOCK_RADIUS,
  },
});
