import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { IconButton } from '@/ui/icon-button';
import { Circle, Square, SwatchBook } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { Panel } from '@/ui/panel';
import { colors } from '@/ui/tokens';
import { ColorSliders } from './color-sliders';
import { FilmPalette } from './film-palette';
import { PersonalPalette } from './personal-palette';
import { pickerOf } from './picker-state';
import { CirclePicker, SquarePicker } from './pickers';

const VIEWS = [
  ['Square', Square],
  ['Circle', Circle],
  ['Palettes', SwatchBook],
] as const;

const PICKER_HEIGHTS = { tablet: 200, phone: 160 };

export function ColorPanel(props: OpenPanelProps) {
  const picker = pickerOf(useEditor().settings);
  const shown = useStore(picker, (state) => state.view);
  const height = PICKER_HEIGHTS[useLayoutClass()];
  const actions = VIEWS.map(([view, icon]) => (
    <IconButton
      key={view}
      label={view}
      icon={icon}
      selected={view === shown}
      tint={view === shown ? colors.accent : undefined}
      onPress={() => picker.setState({ view })}
    />
  ));
  return (
    <Panel {...props} title="Colour" width={332} actions={actions}>
      {shown === 'Square' && <SquarePicker height={height} />}
      {shown === 'Circle' && <CirclePicker height={height} />}
      {shown !== 'Palettes' && <ColorSliders />}
      <PersonalPalette />
      <FilmPalette />
    </Panel>
  );
}
