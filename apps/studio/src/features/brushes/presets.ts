import { BUILT_IN_CHOICES, currentChoice, savedChoices, type StrokeToolName } from '@pegbar/editor';
import type { BrushPreset } from '@pegbar/model';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useResource } from '@/features/server-data/resource';

export const PRESETS_PATH = '/brush-presets';

/** A tool's built-in and saved brushes, and which of them is in use. */
export function useChoices(tool: StrokeToolName) {
  const { settings } = useEditor();
  const presets = useResource<BrushPreset[]>(PRESETS_PATH);
  const saved = useMemo(() => presets.value && savedChoices(tool, presets.value), [tool, presets.value]);
  const brush = useStore(settings.state, (state) => state[tool]);
  const chosenId = useStore(settings.state, (state) => state.chosenIds[tool]);
  const builtIn = BUILT_IN_CHOICES[tool];
  return {
    builtIn,
    saved: { ...presets, value: saved },
    current: currentChoice([...(saved ?? []), ...builtIn], brush, chosenId),
  };
}
