import { namedLayersIn, type ArtworkTask } from '@pegbar/editor';
import { nameSchema } from '@pegbar/model';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Move, PaintBucket, Plus, Replace } from '@/ui/icons';
import { Panel } from '@/ui/panel';
import { PromptDialog } from '@/ui/prompt-dialog';
import { space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { NamedLayerRow } from './named-layer-row';

const TASKS = [
  { task: 'move', label: 'Move the artwork', icon: Move },
  { task: 'fill', label: 'Fill at one point', icon: PaintBucket },
  { task: 'recolor', label: 'Replace a colour', icon: Replace },
] as const;

export function AcrossPanel({ anchor, onClose }: OpenPanelProps) {
  const { across, cursor } = useEditor();
  const drawings = useStore(cursor.state, (state) => state.selectedDrawings);
  const currentName = useStore(cursor.state, ({ layer }) => layer?.name);
  const layers = useMemo(() => namedLayersIn(drawings), [drawings]);
  const chosenName = (layers.find(({ name }) => name === currentName) ?? layers[0])?.name;
  const [naming, setNaming] = useState(false);

  function start(task: ArtworkTask): void {
    if (chosenName !== undefined) across.chooseLayer(chosenName);
    across.start(task);
    onClose();
  }

  function add(name: string): void {
    across.changeLayer(chosenName, { type: 'add', name });
    across.chooseLayer(name);
  }

  return (
    <Panel
      title={`Edit ${counted(drawings.length, 'drawing')}`}
      anchor={anchor}
      onClose={onClose}
      actions={<IconButton label="Add a layer to all" icon={Plus} onPress={() => setNaming(true)} />}
    >
      <View style={styles.list}>
        {layers.map((layer) => (
          <NamedLayerRow
            key={layer.name}
            layer={layer}
            of={drawings.length}
            isChosen={layer.name === chosenName}
          />
        ))}
      </View>
      <View style={styles.list}>
        {TASKS.map(({ task, label, icon }) => (
          <Button key={task} label={label} icon={icon} onPress={() => start(task)} style={styles.task} />
        ))}
      </View>
      {naming && (
        <PromptDialog
          title="Add a layer to all"
          label="Name"
          submitLabel="Add"
          schema={nameSchema}
          onSubmit={add}
          onClose={() => setNaming(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ list: { gap: space.xs }, task: { justifyContent: 'flex-start' } });
