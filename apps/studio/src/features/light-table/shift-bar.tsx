import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { colors, floatingSurface, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { signedOffset, spokenOffset } from './offset-names';

/** Shown while a skin is being shifted: which one, the way back to the pegs, and the way back to drawing. */
export function ShiftBar({ chosenId }: { chosenId: string }) {
  const { lightTable, toolMode, across } = useEditor();
  const { shifter } = lightTable;
  const skins = useStore(lightTable.skins, (state) => state.skins);
  const isShifted = useStore(shifter.state, ({ shifts }) => shifts.has(chosenId));
  // Picking up a tool is the natural way to say "now I trace".
  useEffect(() => toolMode.state.subscribe(() => shifter.choose(undefined)), [toolMode, shifter]);
  useEffect(() => across.state.subscribe(() => shifter.choose(undefined)), [across, shifter]);
  return (
    <View role="toolbar" aria-label="Shift and trace" style={styles.bar}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Skin to shift"
        showsHorizontalScrollIndicator={false}
        style={styles.skins}
      >
        {[...skins]
          .sort((one, other) => one.offset - other.offset)
          .map(({ drawingId, offset, colorHex }) => (
            <Touchable
              key={drawingId}
              role="radio"
              aria-label={spokenOffset(offset)}
              aria-checked={drawingId === chosenId}
              onPress={() => shifter.choose(drawingId)}
              style={[styles.skin, drawingId === chosenId && styles.chosen]}
            >
              <Text
                tabular
                strong={drawingId === chosenId}
                color={drawingId === chosenId ? colors.accent : colors.text}
              >
                {signedOffset(offset)}
              </Text>
              <View style={[styles.tint, { backgroundColor: colorHex }]} />
            </Touchable>
          ))}
      </ScrollView>
      <Button kind="quiet" label="Reset" disabled={!isShifted} onPress={() => shifter.reset(chosenId)} />
      <Button kind="primary" label="Trace" onPress={() => shifter.choose(undefined)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...floatingSurface, maxWidth: '100%', flexDirection: 'row', padding: space.xs },
  skins: { flexGrow: 0, flexShrink: 1 },
  skin: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  chosen: { backgroundColor: colors.control },
  tint: { width: 16, height: 3, borderRadius: radius.round },
});
