import { StyleSheet, View } from 'react-native';
import { HUE } from '@/features/color/channels';
import { Gradient } from '@/features/color/gradient';
import { BLACK, withHex, withHue } from '@/features/color/shade';
import { PaletteSwatch } from '@/features/color/swatch';
import { Slider } from '@/ui/slider';
import { Touchable } from '@/ui/touchable';

const TINTS = {
  Red: '#E5383B',
  Orange: '#F07F13',
  Green: '#0FA38F',
  Blue: '#2F7DE1',
  Violet: '#9B4DE0',
  Slate: '#566070',
};

export function TintChooser({ hex, onChange }: { hex: string; onChange: (hex: string) => void }) {
  const shade = withHex(BLACK, hex);
  return (
    <View>
      <View role="radiogroup" aria-label="Colours" style={styles.tints}>
        {Object.entries(TINTS).map(([name, tint]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={tint === shade.hex}
            onPress={() => onChange(tint)}
            style={styles.tint}
          >
            <PaletteSwatch color={{ hex: tint, alpha: 1 }} selected={tint === shade.hex} />
          </Touchable>
        ))}
      </View>
      <Slider
        label="Hue"
        max={HUE.max - 1}
        step={1}
        value={shade.hue}
        onChange={(hue) => onChange(withHue(shade, hue).hex)}
        track={<Gradient stops={HUE.stops(shade)} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tints: { flexDirection: 'row', justifyContent: 'space-between' },
  tint: { alignItems: 'center', justifyContent: 'center' },
});
