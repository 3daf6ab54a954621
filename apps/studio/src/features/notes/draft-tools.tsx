import { BUILT_IN_CHOICES } from '@pegbar/editor';
import { NOTE_INKS, type NoteDraft } from '@pegbar/editor/notes';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { PaletteSwatch } from '@/features/color/swatch';
import { IconButton } from '@/ui/icon-button';
import { Eraser, Redo2, Undo2 } from '@/ui/icons';
import { Select } from '@/ui/select-field';
import { Slider } from '@/ui/slider';
import { logarithmicRange } from '@/ui/slider-range';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

const WIDTHS = logarithmicRange(1, 200, 1);

export function DraftTools({ draft: { pen, pad, state, settings } }: { draft: NoteDraft }) {
  const { brush, brushName, hex } = useStore(pen);
  const { canUndo, canRedo } = useStore(pad.state);
  const isErasing = useStore(state, (each) => each.isErasing);
  function takeUp(change: Partial<ReturnType<typeof pen.getState>>): void {
    pen.setState(change);
    state.setState({ isErasing: false });
  }
  const brushes = [...BUILT_IN_CHOICES.brush, { name: 'My brush', brush: settings.state.getState().brush }];
  return (
    <View style={styles.tools}>
      <View style={[styles.row, styles.spread]}>
        <View style={styles.row}>
          {Object.entries(NOTE_INKS).map(([name, ink]) => (
            <IconButton
              key={name}
              label={name}
              selected={ink === hex && !isErasing}
              tint={ink}
              onPress={() => takeUp({ hex: ink })}
            >
              <PaletteSwatch color={{ hex: ink, alpha: 1 }} selected={ink === hex && !isErasing} />
            </IconButton>
          ))}
          <IconButton
            label="Eraser"
            icon={Eraser}
            selected={isErasing}
            onPress={() => state.setState({ isErasing: !isErasing })}
          />
        </View>
        <View style={styles.row}>
          <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={() => pad.undo()} />
          <IconButton label="Redo" icon={Redo2} disabled={!canRedo} onPress={() => pad.redo()} />
        </View>
      </View>
      <View style={[styles.row, styles.spaced]}>
        <View style={styles.brush}>
          <Select
            label="Brush"
            value={brushName}
            choices={brushes.map(({ name }) => ({ value: name, label: name }))}
            onChange={(name) =>
              takeUp({ brushName: name, brush: brushes.find((each) => each.name === name)!.brush })
            }
          />
        </View>
        <Slider
          label="Draw-over width"
          {...WIDTHS}
          value={brush.width}
          onChange={(width) => pen.setState({ brush: { ...brush, width } })}
          style={styles.slider}
        />
        <Text size="small" secondary tabular style={styles.width}>
          {brush.width} px
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { flexWrap: 'wrap', justifyContent: 'space-between' },
  spaced: { gap: space.sm },
  brush: { flex: 1 },
  slider: { flex: 1.4 },
  width: { minWidth: 40, textAlign: 'right' },
});
