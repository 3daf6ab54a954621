import type { NamedLayer } from '@pegbar/editor';
import { nameSchema } from '@pegbar/model';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { IconButton } from '@/ui/icon-button';
import { ArrowDown, ArrowUp, Eye, EyeOff, Pencil, Trash2 } from '@/ui/icons';
import { PromptDialog } from '@/ui/prompt-dialog';
import { SliderRow } from '@/ui/slider-row';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface NamedLayerRowProps {
  layer: NamedLayer;
  /** How many drawings are selected. */
  of: number;
  isChosen: boolean;
}

function NamedLayerControls({ layer: { name, first } }: { layer: NamedLayer }) {
  const { across } = useEditor();
  const [draggedPercent, setDraggedPercent] = useState<number>();
  const [renaming, setRenaming] = useState(false);
  useEffect(() => () => across.previewOpacity(name, undefined), [across, name]);

  function rename(newName: string): void {
    across.changeLayer(name, { type: 'update', set: { name: newName } });
    across.chooseLayer(newName);
  }

  return (
    <View style={styles.controls}>
      <SliderRow
        label="Opacity"
        unit="%"
        max={100}
        step={1}
        value={draggedPercent ?? first.opacity * 100}
        onChange={(percent) => {
          setDraggedPercent(percent);
          across.previewOpacity(name, percent / 100);
        }}
        onCommit={(percent) => {
          across.changeLayer(name, { type: 'update', set: { opacity: percent / 100 } });
          setDraggedPercent(undefined);
        }}
      />
      <View style={styles.buttons}>
        <IconButton
          label="Move up"
          icon={ArrowUp}
          onPress={() => across.changeLayer(name, { type: 'move', direction: 'up' })}
        />
        <IconButton
          label="Move down"
          icon={ArrowDown}
          onPress={() => across.changeLayer(name, { type: 'move', direction: 'down' })}
        />
        <IconButton label="Rename" icon={Pencil} onPress={() => setRenaming(true)} />
        <IconButton
          label={`Delete ${name}`}
          icon={Trash2}
          tint={colors.danger}
          onPress={() => across.changeLayer(name, { type: 'delete' })}
        />
      </View>
      {renaming && (
        <PromptDialog
          title="Rename the layer"
          label="Name"
          submitLabel="Rename"
          initialText={name}
          schema={nameSchema}
          onSubmit={rename}
          onClose={() => setRenaming(false)}
        />
      )}
    </View>
  );
}

/** The layer of one name, in every selected drawing that has it. */
export function NamedLayerRow({ layer, of, isChosen }: NamedLayerRowProps) {
  const { across } = useEditor();
  const { name, first, drawingCount } = layer;
  return (
    <View style={[styles.row, isChosen && styles.chosen]}>
      <View style={styles.heading}>
        <Touchable
          aria-label={name}
          aria-current={isChosen}
          onPress={() => across.chooseLayer(name)}
          style={styles.name}
        >
          <Text strong={isChosen} numberOfLines={1}>
            {name}
          </Text>
          {drawingCount < of && (
            <Text size="small" secondary>
              In {drawingCount} of {of}
            </Text>
          )}
        </Touchable>
        <IconButton
          label={`${first.visible ? 'Hide' : 'Show'} ${name}`}
          icon={first.visible ? Eye : EyeOff}
          onPress={() => across.changeLayer(name, { type: 'update', set: { visible: !first.visible } })}
        />
      </View>
      {isChosen && <NamedLayerControls layer={layer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radius.control },
  chosen: { backgroundColor: `${colors.accent}22` },
  heading: { flexDirection: 'row' },
  name: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md },
  controls: { paddingHorizontal: space.md },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
