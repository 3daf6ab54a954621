import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useIsAnimating } from '@/features/motion/use-keys';
import { DragArea } from '@/ui/drag-area';
import { useIsShort } from '@/ui/layout-class';
import { colors, radius } from '@/ui/tokens';
import { FAINT_LINE } from './timeline-styles';
import { ROW_HEIGHT } from './timeline-view';

/** Shares of the window's height: what the rows take by themselves, and the most that they can be given. */
const USUAL_SHARE = 0.25;
const MOST_SHARE = 0.55;
/** Room for a second sequence or a sound, so that adding one does not move the canvas. */
const USUAL_ROWS = 2;
const DRAG_FROM_PT = 6;

function useMostHeight(): number {
  return Math.max(ROW_HEIGHT, useWindowDimensions().height * MOST_SHARE);
}

export function useRowsHeight(): number {
  const { timeline, previews, sound } = useEditor();
  const { collapsed, rowsHeight } = useStore(timeline.session);
  const count = useStore(previews.state, ({ content }) => content.sequences.length);
  const rowsThatFit = Math.floor((useWindowDimensions().height * USUAL_SHARE) / ROW_HEIGHT);
  const soundRows = useStore(sound.state, ({ tracks }) => Math.min(tracks.length, 1));
  const [most, isShort] = [useMostHeight(), useIsShort()];
  const keyRows = Number(useIsAnimating());
  if (collapsed) return 0;
  const rows = isShort
    ? Math.min(count, rowsThatFit - soundRows - keyRows)
    : Math.min(Math.max(count, USUAL_ROWS - soundRows), rowsThatFit);
  return Math.min(most, rowsHeight ?? Math.max(1, rows) * ROW_HEIGHT);
}

/** Lies behind the transport. A line follows the drag, since fitting the canvas anew at every move is slow. */
export function ResizeGrip() {
  const { timeline, input } = useEditor();
  const [height, most] = [useRowsHeight(), useMostHeight()];
  const [shown, show] = useState<number>();
  // A drop may come before the last move has rendered.
  const drag = useRef<{ fromY: number; height?: number }>({ fromY: 0 });

  function end(isDropped: boolean): void {
    const dropped = drag.current.height;
    show(undefined);
    if (!isDropped || dropped === undefined) return;
    timeline.session.setState(
      dropped === 0 ? { collapsed: true } : { collapsed: false, rowsHeight: dropped },
    );
  }

  return (
    <DragArea
      testID="timeline-grip"
      ignoreTouch={input.ignoresTouch}
      onDrag={({ y, first }) => {
        if (first) drag.current = { fromY: y };
        const rise = drag.current.fromY - y;
        if (drag.current.height === undefined && Math.abs(rise) < DRAG_FROM_PT) return;
        const rows = Math.max(
          0,
          Math.min(Math.round((height + rise) / ROW_HEIGHT), Math.floor(most / ROW_HEIGHT)),
        );
        show((drag.current.height = rows * ROW_HEIGHT));
      }}
      onDrop={() => end(true)}
      onCancel={() => end(false)}
      style={styles.area}
    >
      <View style={styles.pill} />
      {shown !== undefined && <View style={[styles.line, { top: height - shown - 1 }]} />}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, alignItems: 'center', cursor: 'pointer' },
  pill: { width: 36, height: 3, marginTop: 2, borderRadius: radius.round, backgroundColor: FAINT_LINE },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
