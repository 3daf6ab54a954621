import type { StrokeToolName } from '@pegbar/editor';
import { brushSchema, type Brush } from '@pegbar/model';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { logarithmicRange } from '@/ui/slider-range';
import { SliderRow } from '@/ui/slider-row';

type NumberSetting = { [Key in keyof Brush]: Brush[Key] extends number ? Key : never }[keyof Brush];

interface Presentation {
  readonly label: string;
  /** Left out for a fraction, which is shown as a percentage. */
  readonly unit?: string;
  readonly logarithmic?: true;
}

const SETTINGS: Record<NumberSetting, Presentation> = {
  width: { label: 'Width', unit: '', logarithmic: true },
  opacity: { label: 'Opacity' },
  flow: { label: 'Flow' },
  smoothing: { label: 'Smoothing' },
  spacing: { label: 'Spacing', logarithmic: true },
  rotation: { label: 'Rotation', unit: '°' },
  squash: { label: 'Squash' },
  pressureSize: { label: 'Pressure to size' },
  pressureOpacity: { label: 'Pressure to opacity' },
  pressureCurve: { label: 'Pressure curve' },
  tilt: { label: 'Tilt' },
  grain: { label: 'Grain' },
  grainSize: { label: 'Grain size' },
  scatter: { label: 'Scatter' },
  sizeJitter: { label: 'Size jitter' },
  rotationJitter: { label: 'Rotation jitter' },
};

/** The model's own limits, so that a slider can reach every allowed value and no other. */
function limitsOf(setting: NumberSetting): readonly [min: number, max: number] {
  const field = brushSchema.shape[setting];
  const { minValue, maxValue } = 'unwrap' in field ? field.unwrap() : field;
  return [minValue ?? 0, maxValue ?? 1];
}

function SettingSlider({ tool, setting }: { tool: StrokeToolName; setting: NumberSetting }) {
  const { settings } = useEditor();
  const value = useStore(settings.state, (state) => state[tool][setting]);
  const { label, unit = '%', logarithmic } = SETTINGS[setting];
  const factor = unit === '%' ? 100 : 1;
  const [min, max] = limitsOf(setting);
  return (
    <SliderRow
      label={label}
      unit={unit}
      {...(logarithmic
        ? logarithmicRange(min * factor, max * factor, 1)
        : { min: min * factor, max: max * factor, step: 1 })}
      value={Math.round(value * factor)}
      onChange={(shown) => settings.adjust(tool, { [setting]: shown / factor })}
    />
  );
}

export function SettingSliders({
  tool,
  settings,
}: {
  tool: StrokeToolName;
  settings: readonly NumberSetting[];
}) {
  return settings.map((setting) => <SettingSlider key={setting} tool={tool} setting={setting} />);
}
