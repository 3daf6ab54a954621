import { StyleSheet } from 'react-native';
import { colors } from '@/ui/tokens';
import { Touchable, type TouchableProps } from '@/ui/touchable';

/** One of a set of brushes or tips, of which one is in use. */
export function Tile({ selected, style, ...rest }: TouchableProps & { selected: boolean }) {
  return (
    <Touchable
      {...rest}
      role="radio"
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'center', borderWidth: 2, borderColor: 'transparent', backgroundColor: colors.bar },
  selected: { borderColor: colors.accent },
});
