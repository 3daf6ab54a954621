import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePageMargin } from './page';
import { space } from './tokens';

const GAP = space.xl - space.xs;
const MIN_CARD_WIDTH = 228;

interface CardGridProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
}

/** Fills a page with as many columns as fit, and renders only the rows in and near view. */
export function CardGrid<Item extends { id: string }>({ items, renderCard }: CardGridProps<Item>) {
  const margin = usePageMargin();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right - 2 * margin;
  const columns = Math.max(1, Math.floor((width + GAP) / (MIN_CARD_WIDTH + GAP)));
  // FlatList's own columns cannot change while it shows, and a tablet turns.
  const rows = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );
  return (
    <FlatList
      data={rows}
      initialNumToRender={4}
      windowSize={2}
      contentContainerStyle={{ paddingHorizontal: margin - GAP / 2, paddingVertical: GAP / 2 }}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((item) => (
            <View key={item.id} style={[styles.cell, { width: `${100 / columns}%` }]}>
              {renderCard(item)}
            </View>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { padding: GAP / 2 } });
