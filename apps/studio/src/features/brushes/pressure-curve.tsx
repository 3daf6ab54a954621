import type { StrokeToolName } from '@pegbar/editor';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';

const SIDE = 72;
const INSET = 8;
const POINTS = 32;

function pathOf(curve: number): string {
  const length = SIDE - 2 * INSET;
  const points = Array.from({ length: POINTS + 1 }, (_, n) => {
    const pressure = n / POINTS;
    return `${INSET + length * pressure} ${SIDE - INSET - length * pressure ** (3 ** curve)}`;
  });
  return `M${points.join('L')}`;
}

function feelOf(curve: number): readonly [name: string, meaning: string] {
  if (curve < 0) return ['Soft', 'A light hand goes further.'];
  if (curve > 0) return ['Firm', 'The pen must be pressed harder.'];
  return ['Even', 'The mark grows in step with the pressure.'];
}

/** How hard the pen is pressed, across, against how strong the mark is. */
export function PressureCurve({ tool }: { tool: StrokeToolName }) {
  const curve = useStore(useEditor().settings.state, (state) => state[tool].pressureCurve);
  const [name, meaning] = feelOf(curve);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.graph}>
        <Svg width={SIDE} height={SIDE}>
          <Path d={pathOf(0)} fill="none" stroke={colors.border} />
          <Path d={pathOf(curve)} fill="none" stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
        </Svg>
      </View>
      <View style={styles.words}>
        <Text strong>{name}</Text>
        <Text size="small" secondary>
          {meaning}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingTop: space.xs },
  graph: { borderRadius: radius.control, backgroundColor: colors.bar },
  words: { flex: 1 },
});
