import { nameSchema, type LayerNode } from '@pegbar/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { Button } from '@/ui/button';
import { Pause } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import type { Anchor } from '@/ui/overlay/anchored';
import { PromptDialog } from '@/ui/prompt-dialog';
import { Text } from '@/ui/text';
import { colors, space } from '@/ui/tokens';
import { idsWith } from './choose-rows';
import { LayerMenu } from './layer-menu';
import { DETAILS_HEIGHT, ROW_HEIGHT } from './list-layout';
import type { AskTo } from './question';
import { ScrollingRows } from './scrolling-rows';
import { useStillCursor } from './still-cursor';

export function LayerList({ askTo }: { askTo: AskTo }) {
  const editor = useEditor();
  const { drawing, layer: current, selectedLayers } = useStillCursor();
  const isPlaying = useStore(editor.playback.state, ({ direction }) => direction !== undefined);
  const isSheet = useLayoutClass() === 'phone';
  const [menu, setMenu] = useState<{ layer: LayerNode; anchor: Anchor }>();
  const [renamed, setRenamed] = useState<LayerNode>();

  if (!drawing || !current) {
    return (
      <Text secondary style={styles.empty}>
        {drawing
          ? 'This drawing has no layers. Add one, or just draw.'
          : 'This frame has no drawing yet. Draw to start one.'}
      </Text>
    );
  }
  return (
    <View style={[styles.list, isSheet && styles.inSheet]}>
      <ScrollingRows
        drawing={drawing}
        current={current}
        selected={selectedLayers}
        onMenu={(layer, anchor) => setMenu({ layer, anchor })}
      />
      {isPlaying && (
        <View style={styles.playing}>
          <Button label="Pause to edit layers" icon={Pause} onPress={() => editor.playback.pause()} />
        </View>
      )}
      {menu && (
        <LayerMenu
          {...menu}
          ids={idsWith(editor, menu.layer.id)}
          askTo={askTo}
          onRename={() => setRenamed(menu.layer)}
          onClose={() => setMenu(undefined)}
        />
      )}
      {renamed && (
        <PromptDialog
          title={renamed.kind === 'group' ? 'Rename group' : 'Rename layer'}
          label="Name"
          submitLabel="Rename"
          initialText={renamed.name}
          schema={nameSchema}
          onSubmit={(name) => editor.layers.update(renamed.id, { name })}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Ends above a tablet's timeline. The half row shows that there is more.
  list: { flexShrink: 1, maxHeight: 8.5 * ROW_HEIGHT + DETAILS_HEIGHT },
  // A sheet that grew with its rows would move its buttons from under the finger.
  inSheet: { height: 3.5 * ROW_HEIGHT + DETAILS_HEIGHT },
  empty: { padding: space.lg, paddingTop: space.xs },
  playing: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: `${colors.panel}E6`,
  },
});
