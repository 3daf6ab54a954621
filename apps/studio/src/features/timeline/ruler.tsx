import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { DragArea } from '@/ui/drag-area';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { FRAME_WIDTH, frameAt, leftOfFrame, useFramesInSight, useTimelineView } from './timeline-view';

const HEIGHT = 28;
const FLAG_WIDTH = 48;

const Ticks = memo(function Ticks({ fps }: { fps: number }) {
  const { first, last } = useFramesInSight();
  return Array.from({ length: last - first + 1 }, (_, i) => {
    const frame = first + i;
    const elapsed = frame - 1;
    const isSecond = elapsed % fps === 0;
    const height = isSecond ? 18 : elapsed % (fps / 2) === 0 ? 9 : 4;
    return (
      <View
        key={frame}
        style={[styles.tick, isSecond && styles.second, { left: leftOfFrame(frame), height }]}
      >
        {isSecond && (
          <Text size="small" secondary tabular numberOfLines={1} style={styles.secondLabel}>
            {elapsed / fps}s
          </Text>
        )}
      </View>
    );
  });
});

/** A drag on it scrubs. */
export function Ruler({ left }: { left: number }) {
  const { timeline, replica, input } = useEditor();
  const fps = useStore(replica.state, ({ shot }) => shot.fps);
  const scrollX = useTimelineView((view) => view.scrollX);
  return (
    <DragArea
      role="group"
      aria-label="Ruler"
      ignoreTouch={input.ignoresTouch}
      onDrag={({ x, width }) => timeline.seek(frameAt(scrollX + Math.max(-FRAME_WIDTH, Math.min(x, width))))}
      onDrop={() => undefined}
      onCancel={() => undefined}
      style={[styles.ruler, { marginLeft: left }]}
    >
      <View aria-hidden style={[styles.ticks, { transform: [{ translateX: -scrollX }] }]}>
        <Ticks fps={fps} />
      </View>
    </DragArea>
  );
}

export function Playhead({ left }: { left: number }) {
  const frame = useStore(useEditor().cursor.state, (state) => state.frame);
  const x = useTimelineView(({ scrollX }) => leftOfFrame(frame) + FRAME_WIDTH / 2 - scrollX);
  if (x < 0) return null;
  return (
    <View aria-hidden style={styles.playheadArea}>
      <View style={[styles.playhead, { transform: [{ translateX: left + x - FLAG_WIDTH / 2 }] }]}>
        <Text
          size="small"
          strong
          tabular
          color={colors.onAccent}
          maxFontSizeMultiplier={1}
          style={styles.flag}
        >
          {frame}
        </Text>
        <View style={styles.line} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: HEIGHT, overflow: 'hidden', cursor: 'pointer' },
  ticks: { flex: 1, pointerEvents: 'none' },
  tick: { position: 'absolute', bottom: 0, width: 1, backgroundColor: '#565A62' },
  second: { backgroundColor: colors.textSecondary },
  secondLabel: { position: 'absolute', left: 5, top: -3, width: 60, maxWidth: 60 },
  playheadArea: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  playhead: { flex: 1, width: FLAG_WIDTH, alignItems: 'center', marginTop: 4 },
  flag: {
    minWidth: 28,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 6,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.accent },
});
