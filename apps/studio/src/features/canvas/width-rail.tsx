import { strokeToolOf } from '@pegbar/editor';
import { LIMITS } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useCommand } from '@/features/editor/shortcuts';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { IconButton } from '@/ui/icon-button';
import { Redo2, Undo2 } from '@/ui/icons';
import { useIsShort } from '@/ui/layout-class';
import { Slider } from '@/ui/slider';
import { logarithmicRange } from '@/ui/slider-range';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/tokens';

/** The width that the rail takes from the stage, with its margins. */
export const RAIL_ROOM = sizes.target + 2 + 2 * space.sm;

const WIDTHS = logarithmicRange(1, LIMITS.brushWidthPx, 1);

function WidthSlider() {
  const { settings, toolMode, input } = useEditor();
  const tool = useStore(toolMode.state, (state) => strokeToolOf(state.tool));
  const width = useStore(settings.state, (state) => state[tool].width);
  return (
    <>
      <Text size="small" tabular aria-hidden maxFontSizeMultiplier={1.2}>
        {width}
      </Text>
      <Slider
        vertical
        label="Brush width"
        {...WIDTHS}
        value={width}
        onChange={(next) => settings.setWidth(tool, next)}
        ignoreTouch={input.ignoresTouch}
        style={styles.slider}
      />
    </>
  );
}

function UndoButtons() {
  const { history, input } = useEditor();
  const canUndo = useStore(history.state, (state) => state.canUndo);
  const canRedo = useStore(history.state, (state) => state.canRedo);
  const mayEdit = useMayEdit();
  const [undo, redo] = [useCommand('Undo'), useCommand('Redo')];
  // A palm rests here while the pen draws.
  const unlessPalm = (press: () => void) => () => {
    if (!input.ignoresTouch()) press();
  };
  return (
    <>
      <IconButton {...undo} onPress={unlessPalm(undo.onPress)} icon={Undo2} disabled={!canUndo || !mayEdit} />
      <IconButton {...redo} onPress={unlessPalm(redo.onPress)} icon={Redo2} disabled={!canRedo || !mayEdit} />
    </>
  );
}

export function WidthRail({ side }: { side: 'left' | 'right' }) {
  // With no height for both, the buttons stand beside the slider.
  const isShort = useIsShort();
  return (
    <View style={[styles.side, { [side]: space.sm }]}>
      <View style={[styles.rail, isShort && styles.sideBySide]}>
        <View style={styles.width}>
          <WidthSlider />
        </View>
        <View>
          <UndoButtons />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  rail: {
    height: 360,
    maxHeight: '100%',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  sideBySide: { flexDirection: 'row-reverse' },
  width: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', paddingTop: space.sm },
  slider: { flex: 1 },
});
