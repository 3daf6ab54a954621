import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '@/features/editor/editor-context';
import { changeResource } from '@/features/server-data/change-resource';
import { RecordMenu } from '@/features/server-data/record-menu';
import { useSession } from '@/features/sign-in/session';
import { useContextPress } from '@/ui/context-press';
import { IconButton } from '@/ui/icon-button';
import { EllipsisVertical, Save } from '@/ui/icons';
import type { Anchor } from '@/ui/overlay/anchored';
import { BrushTile, type BrushTileProps } from './brush-tile';
import { PRESETS_PATH } from './presets';

export function SavedBrushTile(props: BrushTileProps) {
  const { tool, choice, current } = props;
  const { api } = useSession();
  const { settings } = useEditor();
  const more = useRef<View>(null);
  const [menuAt, setMenuAt] = useState<Anchor>();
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
      <RecordMenu
        path={path}
        name={choice.name}
        noun={tool}
        consequence="It is removed from all your devices."
        items={[
          { label: 'Save changes', icon: Save, disabled: current?.id !== choice.id, onPress: saveChanges },
        ]}
        anchor={menuAt}
        onClose={() => setMenuAt(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ more: { position: 'absolute', top: 0, right: 0 } });
