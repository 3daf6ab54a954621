import { strokeToolOf, type BrushChoice, type StrokeToolName } from '@pegbar/editor';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import type { TouchableProps } from '@/ui/touchable';
import { BrushPicture } from './brush-picture';
import { Tile } from './tile';

export interface BrushTileProps {
  tool: StrokeToolName;
  choice: BrushChoice;
  /** The choice in use, which may be another. */
  current: { readonly id: string; readonly edited: boolean } | undefined;
}

const PICTURE = { width: 132, height: 30, hex: colors.text };
/** What a button in the tile's corner takes from its picture. */
const BUTTON_ROOM = 28;

export function BrushTile(props: BrushTileProps & TouchableProps & { besideButton?: boolean }) {
  const { tool, choice, current, besideButton, ...press } = props;
  const { settings, toolMode } = useEditor();
  const room = besideButton ? BUTTON_ROOM : 0;
  const subject = useMemo(
    () => ({ ...PICTURE, width: PICTURE.width - room, brush: choice.brush }),
    [choice.brush, room],
  );
  const selected = current?.id === choice.id;

  function choose(): void {
    settings.choose(tool, choice);
    if (strokeToolOf(toolMode.tool) !== tool) toolMode.choose(tool);
  }

  return (
    <Tile {...press} aria-label={choice.name} selected={selected} onPress={choose} style={styles.tile}>
      <View style={{ marginRight: room }}>
        <BrushPicture subject={subject} />
      </View>
      <Text size="small" strong={selected} secondary={!selected} numberOfLines={1}>
        {choice.name}
        {selected && current.edited && (
          <Text size="small" secondary>
            {' · edited'}
          </Text>
        )}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { paddingHorizontal: space.sm, paddingVertical: space.xs } });
