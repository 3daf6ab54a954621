import { RULER_HEIGHT } from '@pegbar/editor';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Icon } from '@/ui/icon';
import { Scissors } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { CLIPPED } from './timeline-styles';
import { useViewport } from './timeline-view';

const FLAG_WIDTH = 64;

/** How far into the tracks a time lies, in frames since the start. Out of sight it stays just outside. */
function useX(frames: number) {
  const x = useViewport(({ scrollX, frameWidth, width }) =>
    Math.max(-1, Math.min(frames * frameWidth - scrollX, width + 1)),
  );
  return { x, isInSight: useViewport(({ width }) => x >= 0 && x <= width) };
}

function Playhead({ left }: { left: number }) {
  const frame = useStore(useEditor().cursor.state, (state) => state.frame);
  const { x, isInSight } = useX(frame - 0.5);
  if (!isInSight) return null;
  return (
    <View aria-hidden style={[styles.playhead, { transform: [{ translateX: left + x - FLAG_WIDTH / 2 }] }]}>
      <Text size="small" strong tabular color={colors.onAccent} maxFontSizeMultiplier={1} style={styles.flag}>
        {frame}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

function BeyondTheCut({ left, cutFrames }: { left: number; cutFrames: number }) {
  const { x, isInSight } = useX(cutFrames);
  return (
    <View style={[styles.beyond, isInSight && styles.cut, { left: left + Math.max(0, x) }]}>
      {isInSight && (
        <View accessible role="img" aria-label={`Cut after frame ${cutFrames}`} style={styles.scissors}>
          <Icon icon={Scissors} size={14} color={colors.danger} />
        </View>
      )}
    </View>
  );
}

/** What runs down through the ruler and every row, the sound's too. */
export function OverTracks({ left }: { left: number }) {
  const cutFrames = useStore(useEditor().previews.state, ({ content }) => content.cutFrames);
  return (
    <View style={[styles.over, CLIPPED]}>
      {typeof cutFrames === 'number' && <BeyondTheCut left={left} cutFrames={cutFrames} />}
      <Playhead left={left} />
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: 'absolute', inset: 0, pointerEvents: 'none' },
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
  beyond: { position: 'absolute', top: 4, bottom: 0, right: 0, backgroundColor: `${colors.backdrop}A6` },
  cut: { borderLeftWidth: 1, borderColor: colors.danger },
  scissors: {
    width: 24,
    height: RULER_HEIGHT - 6,
    justifyContent: 'center',
    paddingLeft: space.xs,
    backgroundColor: colors.backdrop,
  },
});
