import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, sizes, space } from './tokens';

interface PanelSectionProps {
  title: string;
  /** Icon buttons at the end of the title's row. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A titled part of a panel, under a rule that spans it. */
export function PanelSection({ title, actions, children }: PanelSectionProps) {
  return (
    <View role="group" aria-label={title}>
      <View style={styles.header}>
        <Text size="small" strong role="heading" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target + 1,
    marginHorizontal: -space.lg,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  title: { flex: 1 },
});
