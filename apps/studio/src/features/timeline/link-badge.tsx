import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon';
import { Link } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

interface LinkBadgeProps {
  letter: string;
  withIcon?: boolean;
  style: StyleProp<ViewStyle>;
}

/** Drawings of a sequence that have the same letter are linked. */
export function LinkBadge({ letter, withIcon, style }: LinkBadgeProps) {
  return (
    <View aria-hidden style={[styles.badge, style]}>
      {withIcon && <Icon icon={Link} size={10} color={colors.backdrop} />}
      <Text size="small" strong color={colors.backdrop} maxFontSizeMultiplier={1} style={styles.letter}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    borderRadius: 4,
    backgroundColor: colors.information,
    pointerEvents: 'none',
  },
  letter: { lineHeight: 14 },
});
