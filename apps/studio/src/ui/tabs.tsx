import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, space } from './tokens';
import { Touchable } from './touchable';

interface TabsProps<Tab extends string> {
  tabs: readonly Tab[];
  selected: Tab;
  onSelect: (tab: Tab) => void;
  /** Controls at the row's end. */
  children?: ReactNode;
}

export function Tabs<Tab extends string>({ tabs, selected, onSelect, children }: TabsProps<Tab>) {
  return (
    <View style={styles.rule}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selected}
            onPress={() => onSelect(tab)}
            style={styles.tab}
          >
            <Text strong={tab === selected} secondary={tab !== selected}>
              {tab}
            </Text>
            {tab === selected && <View style={styles.underline} />}
          </Touchable>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { flexDirection: 'row', gap: space.lg, borderBottomWidth: 1, borderBottomColor: colors.panel },
  // The first label lines up with the content below, and its target reaches past it.
  tabs: { flexDirection: 'row', gap: space.xs, marginHorizontal: -space.md, marginBottom: -1 },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  underline: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 0,
    height: 2,
    backgroundColor: colors.accent,
  },
});
