import type { StrokeToolName } from '@pegbar/editor';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { SwitchRow } from '@/ui/switch-row';
import { PressureCurve } from './pressure-curve';
import { SettingSliders } from './setting-sliders';
import { TipChooser } from './tip-chooser';

interface PageProps {
  tool: StrokeToolName;
}

export function StrokePage({ tool }: PageProps) {
  return <SettingSliders tool={tool} settings={['width', 'opacity', 'flow', 'smoothing']} />;
}

export function TipPage({ tool }: PageProps) {
  const { settings } = useEditor();
  const follows = useStore(settings.state, (state) => state[tool].followsStroke);
  return (
    <>
      <TipChooser tool={tool} />
      <SettingSliders tool={tool} settings={['spacing', 'rotation', 'squash']} />
      <SwitchRow
        label="Rotation follows the stroke"
        value={follows}
        onChange={(followsStroke) => settings.adjust(tool, { followsStroke })}
      />
    </>
  );
}

export function PenPage({ tool }: PageProps) {
  return (
    <>
      <SettingSliders tool={tool} settings={['pressureSize', 'pressureOpacity', 'tilt', 'pressureCurve']} />
      <PressureCurve tool={tool} />
    </>
  );
}

export function TexturePage({ tool }: PageProps) {
  return (
    <SettingSliders
      tool={tool}
      settings={['grain', 'grainSize', 'scatter', 'sizeJitter', 'rotationJitter']}
    />
  );
}
