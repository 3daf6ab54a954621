import { nameSchema } from '@pegbar/model';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { changeResource } from '@/features/server-data/change-resource';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { useContextPress } from '@/ui/context-press';
import { IconButton } from '@/ui/icon-button';
import { EllipsisVertical, Pencil, Save, Trash2 } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { PromptDialog } from '@/ui/prompt-dialog';
import { BrushTile, type BrushTileProps } from './brush-tile';
import { PRESETS_PATH } from './presets';

export function SavedBrushTile(props: BrushTileProps) {
  const { tool, choice, current } = props;
  const { api } = useSession();
  const { settings } = useEditor();
  const more = useRef<View>(null);
  const [menuAt, setMenuAt] = useState<Anchor>();
  const [dialog, setDialog] = useState<'rename' | 'delete'>();
  const path = `${PRESETS_PATH}/${choice.id}`;

  function saveChanges(): void {
    const brush = settings.state.getState()[tool];
    void changeResource(() => api.json('PATCH', path, brush));
  }

  return (
    <View>
      <BrushTile {...props} {...useContextPress(setMenuAt)} besideButton />
      <IconButton
        ref={more}
        label={`Options for ${choice.name}`}
        icon={EllipsisVertical}
        onPress={() => setMenuAt(more)}
        style={styles.more}
      />
      {menuAt && (
        <Menu
          label={choice.name}
          caption={choice.name}
          anchor={menuAt}
          items={[
            { label: 'Save changes', icon: Save, disabled: current?.id !== choice.id, onPress: saveChanges },
            { label: 'Rename', icon: Pencil, onPress: () => setDialog('rename') },
            { label: 'Delete', icon: Trash2, danger: true, onPress: () => setDialog('delete') },
          ]}
          onClose={() => setMenuAt(undefined)}
        />
      )}
      {dialog === 'rename' && (
        <PromptDialog
          title={`Rename ${tool}`}
          label="Name"
          submitLabel="Rename"
          initialText={choice.name}
          schema={nameSchema}
          onSubmit={(name) => api.json('PATCH', path, { name }).then(refreshResources)}
          onClose={() => setDialog(undefined)}
        />
      )}
      {dialog === 'delete' && (
        <ConfirmDialog
          danger
          title={`Delete ${choice.name}?`}
          message="It is removed from all your devices."
          confirmLabel="Delete"
          onConfirm={() => void changeResource(() => api.json('DELETE', path))}
          onClose={() => setDialog(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { position: 'absolute', top: 0, right: 0 } });
