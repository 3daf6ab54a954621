import type { PaletteColor } from '@pegbar/model';
import type { InkColor } from '@pegbar/paint';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { ImportPaletteButton } from '@/features/import/library-buttons';
import { changeResource } from '@/features/server-data/change-resource';
import { ListStatus } from '@/features/server-data/list-status';
import { useSession } from '@/features/sign-in/session';
import { useContextPress } from '@/ui/context-press';
import { IconButton } from '@/ui/icon-button';
import { Plus, Trash2 } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import type { Anchor } from '@/ui/overlay/anchored';
import { PanelSection } from '@/ui/panel-section';
import { showToast } from '@/ui/toast';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { usePersonalPalette } from './palettes';
import { describeColor, isSameColor, PaletteSwatch } from './swatch';

function SavedColor({ color, onDelete }: { color: PaletteColor; onDelete: () => void }) {
  const { settings } = useEditor();
  const selected = useStore(settings.state, (state) => isSameColor(state.color, color));
  const [menuAt, setMenuAt] = useState<Anchor>();
  return (
    <>
      <Touchable
        {...useContextPress(setMenuAt)}
        role="radio"
        aria-label={describeColor(color)}
        aria-checked={selected}
        onPress={() => settings.setColor(color)}
        style={styles.cell}
      >
        <PaletteSwatch color={color} selected={selected} />
      </Touchable>
      {menuAt && (
        <Menu
          label="Colour"
          caption={describeColor(color)}
          anchor={menuAt}
          items={[{ label: 'Delete', icon: Trash2, danger: true, onPress: onDelete }]}
          onClose={() => setMenuAt(undefined)}
        />
      )}
    </>
  );
}

export function PersonalPalette() {
  const { api } = useSession();
  const { settings } = useEditor();
  const palette = usePersonalPalette();
  const current = useStore(settings.state, ({ color }) =>
    palette.value?.find((saved) => isSameColor(saved, color)),
  );
  const changing = useMutation({ mutationFn: changeResource });

  const add = ({ hex, alpha }: InkColor) =>
    changing.mutate(() => api.json('POST', palette.path, { hex, alpha }));
  const remove = (color: PaletteColor) =>
    changing.mutate(async () => {
      await api.json('DELETE', `${palette.path}/${color.id}`);
      showToast(`Deleted ${describeColor(color)}.`, { action: { label: 'Undo', onPress: () => add(color) } });
    });

  return (
    <PanelSection
      title="My palette"
      actions={
        <>
          {current && (
            <IconButton
              label="Delete from my palette"
              icon={Trash2}
              disabled={changing.isPending}
              onPress={() => remove(current)}
            />
          )}
          <ImportPaletteButton label="Import to my palette" path={palette.path} />
          <IconButton
            label="Add to my palette"
            icon={Plus}
            disabled={changing.isPending || current !== undefined}
            onPress={() => add(settings.state.getState().color)}
          />
        </>
      }
    >
      <ListStatus list={palette} whenEmpty="Add the current colour to have it in all your films." />
      <View role="radiogroup" style={styles.grid}>
        {palette.value?.map((color) => (
          <SavedColor key={color.id} color={color} onDelete={() => remove(color)} />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.sm, marginRight: -space.md },
  cell: { alignItems: 'center', justifyContent: 'center' },
});
