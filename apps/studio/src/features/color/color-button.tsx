import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { PanelButton } from '@/features/editor/panel-button';
import { colors } from '@/ui/tokens';
import { ColorPanel } from './color-panel';
import { useFilmPalette, usePersonalPalette } from './palettes';
import { Swatch } from './swatch';

function CurrentColor() {
  const color = useStore(useEditor().settings.state, (state) => state.color);
  return <Swatch color={color} style={styles.swatch} />;
}

export function ColorButton() {
  // Fetched with the shot, so that they are on the device if the connection goes before the panel opens.
  usePersonalPalette();
  useFilmPalette();
  return (
    <PanelButton label="Colour" panel={ColorPanel}>
      <CurrentColor />
    </PanelButton>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 26, height: 26, boxShadow: `0 0 0 2px ${colors.text}` },
});
