import type { InkColor } from '@pegbar/paint';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius } from '@/ui/tokens';
import { Chequer } from './chequer';

const SIZE = 28;

export function isSameColor(a: InkColor, b: InkColor): boolean {
  return a.hex.toUpperCase() === b.hex.toUpperCase() && a.alpha === b.alpha;
}

export function describeColor({ hex, alpha }: InkColor): string {
  return alpha === 1 ? hex : `${hex} at ${Math.round(alpha * 100)}%`;
}

export function Swatch({ color, style }: { color: InkColor; style?: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.swatch, style]}>
      {color.alpha < 1 && <Chequer />}
      <View style={[StyleSheet.absoluteFill, { backgroundColor: color.hex, opacity: color.alpha }]} />
    </View>
  );
}

/** A swatch in a palette, ringed while it is the current colour. */
export function PaletteSwatch({ color, selected }: { color: InkColor; selected: boolean }) {
  return (
    <View style={[styles.ring, selected && styles.selected]}>
      <Swatch color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: SIZE,
    height: SIZE,
    borderRadius: radius.round,
    overflow: 'hidden',
    // Without it, a dark colour would be lost on the panel.
    boxShadow: `0 0 0 1px ${colors.pressed}`,
  },
  ring: { padding: 3, borderWidth: 2, borderRadius: radius.round, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
});
