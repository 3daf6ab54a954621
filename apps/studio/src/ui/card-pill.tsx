import { StyleSheet, View } from 'react-native';
import { useCardRemark } from './card-remark';
import { Icon } from './icon';
import type { LucideIcon } from './icons';
import { Text } from './text';
import { colors, radius, space } from './tokens';

/** A short fact that lies on a card's picture. */
export function CardPill({ icon, color, label }: { icon: LucideIcon; color: string; label: string }) {
  useCardRemark(label);
  return (
    <View style={styles.pill}>
      <Icon icon={icon} color={color} size={14} />
      <Text size="small" strong tabular numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  label: { flexShrink: 1 },
});
