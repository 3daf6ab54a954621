import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';
import { colors, radius, sizes, space } from './tokens';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tint?: string;
  /** Buttons at its end. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A line that informs or offers something, and blocks nothing. */
export function Notice({ icon, message, tint = colors.information, children, style }: NoticeProps) {
  return (
    <View style={[styles.notice, style]}>
      <View style={styles.passive}>
        <Icon icon={icon} color={tint} size={sizes.smallIcon} />
      </View>
      <View style={[styles.message, styles.passive]}>
        <Text role="status" aria-live="polite">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    paddingLeft: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, padding: space.md },
});
