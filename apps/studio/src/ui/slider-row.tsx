import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from './slider';
import { Text } from './text';
import { space } from './tokens';

interface SliderRowProps extends Omit<ComponentProps<typeof Slider>, 'vertical' | 'style'> {
  /** Follows the number, such as `%`. */
  unit?: string;
}

/** A slider between its name and its value, rounded. */
export function SliderRow({ unit = '', ...slider }: SliderRowProps) {
  return (
    <View style={styles.row}>
      <Text size="small" secondary aria-hidden numberOfLines={2} style={styles.label}>
        {slider.label}
      </Text>
      <Slider {...slider} style={styles.slider} />
      <Text tabular aria-hidden numberOfLines={1} style={styles.value}>
        {Math.round(slider.value)}
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { width: 68 },
  slider: { flex: 1 },
  value: { minWidth: 50, textAlign: 'right' },
});
