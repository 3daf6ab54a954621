import { FLIP_REACH } from '@pegbar/editor';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { DragArea } from '@/ui/drag-area';
import { Text } from '@/ui/text';
import { colors, DISABLED_OPACITY, radius, sizes, space } from '@/ui/tokens';
import { signedOffset, spokenOffset } from './offset-names';

const OFFSETS = Array.from({ length: 2 * FLIP_REACH + 1 }, (_, i) => i - FLIP_REACH);
/** Close enough together that a thumb rocks from one to the next without sliding. */
const NOTCH = 32;

/** A thumb on it shows the drawing at that notch, until it lifts. It lies away from the pen's hand, so it fears no palm. */
export function FlipStrip({ vertical }: { vertical: boolean }) {
  const { flipper } = useEditor().lightTable;
  const { offset, before, after } = useStore(flipper.state);
  const release = () => flipper.release('thumb');
  useEffect(() => () => flipper.release('thumb'), [flipper]);
  const shown = offset ?? 0;

  /** Without a thumb to hold it, a flip lasts until it is stepped back. */
  function step(by: number): void {
    if (shown + by === 0) release();
    else flipper.hold('thumb', shown + by);
  }

  return (
    <DragArea
      accessible
      role="slider"
      aria-label="Flip"
      aria-valuemin={-before}
      aria-valuemax={after}
      aria-valuenow={shown}
      aria-valuetext={shown === 0 ? 'This drawing' : spokenOffset(shown)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
      onDrag={({ x, y, width, height }) =>
        flipper.hold('thumb', Math.floor((vertical ? y / height : x / width) * OFFSETS.length) - FLIP_REACH)
      }
      onDrop={release}
      onCancel={release}
      style={[styles.strip, !vertical && styles.level]}
    >
      {OFFSETS.map((each) => (
        <View
          key={each}
          style={[
            styles.notch,
            vertical ? styles.uprightNotch : styles.levelNotch,
            each === 0 && styles.home,
            each === offset && styles.held,
            (each < -before || each > after) && styles.absent,
          ]}
        >
          <Text
            size="small"
            tabular
            strong={each === shown}
            maxFontSizeMultiplier={1.2}
            color={each === offset ? colors.onAccent : each === 0 ? colors.text : colors.textSecondary}
          >
            {each === 0 ? 'Flip' : signedOffset(each)}
          </Text>
        </View>
      ))}
    </DragArea>
  );
}

const styles = StyleSheet.create({
  strip: { flexShrink: 1, padding: space.xs, cursor: 'pointer' },
  level: { flexDirection: 'row' },
  notch: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
  uprightNotch: { width: sizes.target - 2 * space.xs, height: NOTCH },
  levelNotch: { width: NOTCH, height: sizes.target - 2 * space.xs },
  home: { backgroundColor: colors.control },
  held: { backgroundColor: colors.accent },
  absent: { opacity: DISABLED_OPACITY },
});
