import type { FilmColor } from '@pegbar/model';
import type { InkColor } from '@pegbar/paint';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { changeResource } from '@/features/server-data/change-resource';
import { RecordMenu } from '@/features/server-data/record-menu';
import { useSession } from '@/features/sign-in/session';
import { useContextPress } from '@/ui/context-press';
import { IconButton } from '@/ui/icon-button';
import { EllipsisVertical, PaintBucket } from '@/ui/icons';
import type { Anchor } from '@/ui/overlay/anchored';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { describeColor, isSameColor, PaletteSwatch } from './swatch';

export function FilmColorRow({ color }: { color: FilmColor }) {
  const { api } = useSession();
  const { settings } = useEditor();
  const selected = useStore(settings.state, (state) => isSameColor(state.color, color));
  const more = useRef<View>(null);
  const [menuAt, setMenuAt] = useState<Anchor>();
  const path = `/film-colors/${color.id}`;

  function recolor(): void {
    const paint = ({ hex, alpha }: InkColor) => api.json('PATCH', path, { hex, alpha });
    const undo = { label: 'Undo', onPress: () => void changeResource(() => paint(color)) };
    const current = settings.state.getState().color;
    void changeResource(async () => {
      await paint(current);
      showToast(`${color.name} is now ${describeColor(current)}.`, { action: undo });
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        {...useContextPress(setMenuAt)}
        role="radio"
        aria-label={color.name}
        aria-checked={selected}
        onPress={() => settings.setColor(color)}
        style={styles.choice}
      >
        <PaletteSwatch color={color} selected={selected} />
        <Text strong={selected} numberOfLines={1} style={styles.name}>
          {color.name}
        </Text>
        <Text size="small" secondary tabular>
          {describeColor(color)}
        </Text>
      </Touchable>
      <IconButton
        ref={more}
        label={`Options for ${color.name}`}
        icon={EllipsisVertical}
        open={menuAt !== undefined}
        onPress={() => setMenuAt(more)}
      />
      <RecordMenu
        path={path}
        name={color.name}
        noun="colour"
        consequence="It leaves the palette of everyone on this film. Drawings keep their colours."
        items={[{ label: 'Set to current colour', icon: PaintBucket, disabled: selected, onPress: recolor }]}
        anchor={menuAt}
        onClose={() => setMenuAt(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -space.sm, marginRight: -space.md },
  choice: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: 3 },
  name: { flex: 1 },
});
