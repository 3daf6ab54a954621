import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { IconButton } from '@/ui/icon-button';
import { Panel } from '@/ui/panel';
import { colors, radius } from '@/ui/tokens';

const STARTER_COLORS = {
  Black: '#1E1B20',
  Grey: '#8A8D93',
  White: '#FFFFFF',
  Red: '#D93A3A',
  Orange: '#F2784B',
  Yellow: '#F9C846',
  Green: '#4FA96B',
  Blue: '#3A7BD5',
  Purple: '#8B5FC9',
  Brown: '#8A5A3C',
};

export function ColorButton() {
  const { settings } = useEditor();
  const hex = useStore(settings.state, ({ color }) => color.hex);
  const anchor = useRef<View>(null);
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton ref={anchor} label="Colour" open={open} onPress={() => setOpen(!open)}>
        <View style={[styles.swatch, { backgroundColor: hex }]} />
      </IconButton>
      {open && (
        <Panel title="Colour" anchor={anchor} width={254} onClose={() => setOpen(false)}>
          <View style={styles.grid}>
            {Object.entries(STARTER_COLORS).map(([name, color]) => (
              <IconButton
                key={name}
                label={name}
                selected={color === hex}
                onPress={() => settings.setColor({ hex: color })}
              >
                <View style={[styles.swatch, { backgroundColor: color }]} />
              </IconButton>
            ))}
          </View>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 28, height: 28, borderRadius: radius.round, borderWidth: 2, borderColor: colors.text },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
