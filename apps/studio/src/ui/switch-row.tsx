import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, radius, space } from './tokens';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** An on-or-off setting. The whole row is its target. */
export function SwitchRow({ label, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Text size="small" secondary style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
  },
  label: { flex: 1 },
  track: { width: 40, padding: 2, borderRadius: radius.round, backgroundColor: colors.border },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.text },
});
