import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/tokens';

export const PORTRAIT_SIZE = 36;

export function TeamList({
  label,
  heading,
  children,
}: {
  label: string;
  heading: string;
  children: ReactNode;
}) {
  return (
    <View style={styles.list}>
      <Text size="small" strong secondary tabular role="heading" aria-level={2}>
        {heading}
      </Text>
      <View role="list" aria-label={label} style={styles.list}>
        {children}
      </View>
    </View>
  );
}

interface TeamRowProps {
  portrait: ReactNode;
  name: ReactNode;
  detail: ReactNode;
  /** The role and the controls. */
  children: ReactNode;
}

export function TeamRow({ portrait, name, detail, children }: TeamRowProps) {
  return (
    <View role="listitem" style={styles.row}>
      {portrait}
      <View style={styles.words}>
        <Text strong numberOfLines={2}>
          {name}
        </Text>
        <Text size="small" secondary numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.bar,
  },
  words: { flex: 1, gap: 2 },
  controls: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target },
});
