import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { colors, space } from './tokens';
import { Touchable } from './touchable';

interface ToggleButtonProps {
  label: string;
  on: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onChange: (on: boolean) => void;
}

/** A setting that is named by a word, and has the accent fill while it is on. */
export function ToggleButton({ label, on, disabled, style, onChange }: ToggleButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...{ 'aria-pressed': on }}
      accessibilityState={{ selected: on }}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={[styles.button, on && styles.on, style]}
    >
      <Text numberOfLines={1} color={on ? colors.onAccent : colors.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: space.md, backgroundColor: colors.control },
  on: { backgroundColor: colors.accent },
});
