import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';
import { colors, sizes, space } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: colors.accent, ink: colors.onAccent },
  secondary: { fill: colors.control, ink: colors.text },
  quiet: { fill: 'transparent', ink: colors.icon },
  danger: { fill: colors.danger, ink: colors.onAccent },
};

interface ButtonProps extends Pick<TouchableProps, 'ref' | 'style' | 'disabled'> {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({ label, onPress, kind = 'secondary', icon, busy, style, ...rest }: ButtonProps) {
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      aria-busy={busy}
      onPress={() => {
        if (!busy) onPress();
      }}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? (
        <ActivityIndicator color={ink} size="small" />
      ) : (
        icon && <Icon icon={icon} color={ink} size={sizes.smallIcon} />
      )}
      <Text strong color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  label: { flexShrink: 1 },
});
