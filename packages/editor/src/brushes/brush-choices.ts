import { brushSchema, type Brush, type BrushPreset } from '@pegbar/model';
import { BUILT_IN_BRUSHES, BUILT_IN_ERASERS, type NamedBrush } from '@pegbar/paint';
import { shallow } from 'zustand/vanilla/shallow';
import type { StrokeToolName } from '../tools/tool-settings.ts';

/** A built-in or saved brush. */
export interface BrushChoice extends NamedBrush {
  readonly id: string;
}

const builtIn = (brushes: readonly NamedBrush[]) => brushes.map((named) => ({ ...named, id: named.name }));

export const BUILT_IN_CHOICES: Record<StrokeToolName, readonly BrushChoice[]> = {
  brush: builtIn(BUILT_IN_BRUSHES),
  eraser: builtIn(BUILT_IN_ERASERS),
};

export function savedChoices(tool: StrokeToolName, presets: readonly BrushPreset[]): BrushChoice[] {
  return presets
    .filter((preset) => preset.tool === tool)
    .map((preset) => ({ id: preset.id, name: preset.name, brush: brushSchema.parse(preset) }));
}

/**
 * Which choice a tool's settings came from: the one last chosen on this device, or else one that they match.
 * Artists change the width all the time, so that alone is not an edit.
 */
export function currentChoice(choices: readonly BrushChoice[], brush: Brush, chosenId: string | undefined) {
  const matches = (choice: BrushChoice) => shallow({ ...choice.brush, width: brush.width }, brush);
  const choice =
    choices.find(({ id }) => id === chosenId) ??
    choices.find((candidate) => shallow(candidate.brush, brush)) ??
    choices.find(matches);
  return choice && { ...choice, edited: !matches(choice) };
}
