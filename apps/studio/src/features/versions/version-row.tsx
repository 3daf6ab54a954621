import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Bookmark } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const PICTURE_WIDTH = 88;

interface VersionRowProps {
  title: string;
  details: readonly string[];
  isNamed?: boolean;
  selected: boolean;
  onPress: () => void;
  /** Its picture. */
  children: ReactNode;
}

export function VersionRow({ title, details, isNamed, selected, onPress, children }: VersionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-label={[title, ...details].join(', ')}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.row, selected && styles.selected]}
    >
      <View style={styles.picture}>{children}</View>
      <View style={styles.words}>
        <View style={styles.title}>
          {isNamed && <Icon icon={Bookmark} size={14} color={colors.information} />}
          <Text strong numberOfLines={1} style={styles.words}>
            {title}
          </Text>
        </View>
        {details.map((detail) => (
          <Text key={detail} size="small" secondary tabular numberOfLines={1}>
            {detail}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm - 1,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.control },
  picture: {
    width: PICTURE_WIDTH,
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
