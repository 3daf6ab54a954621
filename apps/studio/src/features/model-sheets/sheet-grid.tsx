import type { ModelSheet } from '@pegbar/model';
import { useEffect, useState } from 'react';
import { FlatList, Image, StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const LEAST_TILE_WIDTH = 104;

function SheetThumbnail({ bitmapKey }: { bitmapKey: string }) {
  const { thumbnailOf } = useEditor().modelSheets;
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    let isInSight = true;
    void thumbnailOf(bitmapKey, () => isInSight).then(setUri);
    return () => void (isInSight = false);
  }, [thumbnailOf, bitmapKey]);
  return (
    <View aria-hidden style={[styles.thumbnail, uri !== undefined && styles.paper]}>
      {uri !== undefined && <Image source={{ uri }} resizeMode="contain" style={styles.image} />}
    </View>
  );
}

interface SheetGridProps {
  sheets: readonly ModelSheet[];
  shownId: string;
  width: number;
  onChoose: (sheetId: string) => void;
}

export function SheetGrid({ sheets, shownId, width, onChoose }: SheetGridProps) {
  const columns = Math.max(1, Math.floor(width / LEAST_TILE_WIDTH));
  return (
    <FlatList
      // A list cannot change its number of columns.
      key={columns}
      data={sheets}
      numColumns={columns}
      keyExtractor={({ id }) => id}
      extraData={shownId}
      initialNumToRender={4}
      windowSize={3}
      style={styles.grid}
      contentContainerStyle={styles.tiles}
      renderItem={({ item: { id, name, bitmapKey } }) => (
        <Touchable
          aria-label={name}
          aria-current={id === shownId}
          onPress={() => onChoose(id)}
          style={[styles.tile, { width: `${100 / columns}%` }, id === shownId && styles.shown]}
        >
          <SheetThumbnail bitmapKey={bitmapKey} />
          <Text size="small" numberOfLines={1}>
            {name}
          </Text>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // No colour: behind an opaque list, Chromium without a GPU leaves out a patch of the canvas.
  grid: { flex: 1 },
  tiles: { padding: space.xs },
  tile: { padding: space.xs, gap: space.xs, borderWidth: 2, borderColor: 'transparent' },
  shown: { borderColor: colors.accent },
  thumbnail: { aspectRatio: 7 / 5, borderRadius: 6, overflow: 'hidden', backgroundColor: colors.control },
  paper: { backgroundColor: colors.paper },
  image: { flex: 1 },
});
