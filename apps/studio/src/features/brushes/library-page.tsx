import type { StrokeToolName } from '@pegbar/editor';
import { StyleSheet, View } from 'react-native';
import { ImportBrushesButton } from '@/features/import/library-buttons';
import { ListStatus } from '@/features/server-data/list-status';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { BrushTile } from './brush-tile';
import { useChoices } from './presets';
import { SavedBrushTile } from './saved-brush-tile';

/** The user's own brushes come first, once there are any. */
export function LibraryPage({ tool }: { tool: StrokeToolName }) {
  const { builtIn, saved, current } = useChoices(tool);
  const sets = [
    { title: 'Saved', choices: saved.value ?? [], Tile: SavedBrushTile },
    { title: 'Built in', choices: builtIn, Tile: BrushTile },
  ].filter(({ choices }) => choices.length > 0);
  return (
    <View style={styles.page}>
      {sets.map(({ title, choices, Tile }) => (
        <View key={title} role="radiogroup" aria-label={title} style={styles.page}>
          {sets.length > 1 && (
            <Text size="small" strong role="heading">
              {title}
            </Text>
          )}
          <View style={styles.grid}>
            {choices.map((choice) => (
              <View key={choice.id} style={styles.cell}>
                <Tile tool={tool} choice={choice} current={current} />
              </View>
            ))}
          </View>
        </View>
      ))}
      <ListStatus
        list={saved}
        whenEmpty={`Tune any ${tool} and save it, to have it here on all your devices.`}
      />
      <ImportBrushesButton tool={tool} />
    </View>
  );
}

const GAP = space.xs;

const styles = StyleSheet.create({
  page: { gap: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { width: '50%', padding: GAP / 2 },
});
