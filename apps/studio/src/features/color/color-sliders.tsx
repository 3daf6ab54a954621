import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { SliderRow } from '@/ui/slider-row';
import { Tabs } from '@/ui/tabs';
import { CHANNELS } from './channels';
import { Chequer } from './chequer';
import { Gradient } from './gradient';
import { HexField } from './hex-field';
import { pickerOf, useShade } from './picker-state';

/** The colour in numbers: its hex, a slider for each channel of the chosen model, and its opacity. */
export function ColorSliders() {
  const { settings } = useEditor();
  const picker = pickerOf(settings);
  const model = useStore(picker, (state) => state.model);
  const alpha = useStore(settings.state, ({ color }) => color.alpha);
  const [shade, setShade] = useShade();
  return (
    <View>
      <HexField
        leading={
          <View style={styles.tabs}>
            <Tabs
              tabs={['RGB', 'HSV', 'HSL']}
              selected={model}
              onSelect={(tab) => picker.setState({ model: tab })}
            />
          </View>
        }
      />
      {CHANNELS[model].map((channel) => (
        <SliderRow
          key={channel.name}
          label={channel.name}
          unit={channel.unit}
          max={channel.max}
          step={1}
          value={Math.round(channel.read(shade))}
          onChange={(value) => setShade(channel.write(shade, value))}
          track={<Gradient stops={channel.stops(shade)} />}
        />
      ))}
      <SliderRow
        label="Opacity"
        unit="%"
        max={100}
        step={1}
        value={Math.round(100 * alpha)}
        onChange={(value) => settings.setColor({ alpha: value / 100 })}
        track={
          <>
            <Chequer />
            <Gradient fadesIn stops={[shade.hex, shade.hex]} />
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { flex: 1 } });
