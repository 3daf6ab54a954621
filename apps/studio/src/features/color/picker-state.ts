import type { Editor } from '@pegbar/editor';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { BLACK, withHex, type Shade } from './shade';

interface PickerState {
  readonly shade: Shade;
  readonly view: 'Square' | 'Circle' | 'Palettes';
  readonly model: 'RGB' | 'HSV' | 'HSL';
}

const pickers = new WeakMap<Editor['settings'], StoreApi<PickerState>>();

/** Lasts as long as the settings, and follows their colour while the panel is closed too. */
export function pickerOf(settings: Editor['settings']): StoreApi<PickerState> {
  const known = pickers.get(settings);
  if (known) return known;
  const shade = withHex(BLACK, settings.state.getState().color.hex);
  const picker = createStore<PickerState>(() => ({ shade, view: 'Square', model: 'RGB' }));
  settings.state.subscribe(({ color }) =>
    picker.setState((state) => ({ shade: withHex(state.shade, color.hex) })),
  );
  pickers.set(settings, picker);
  return picker;
}

export function useShade(): readonly [Shade, (shade: Shade) => void] {
  const { settings } = useEditor();
  const picker = pickerOf(settings);
  function setShade(shade: Shade): void {
    picker.setState({ shade });
    settings.setColor({ hex: shade.hex });
  }
  return [useStore(picker, (state) => state.shade), setShade];
}
