import { FILL_LIMITS } from '@pegbar/editor';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { PanelButton, type OpenPanelProps } from '@/features/editor/panel-button';
import { SlidersHorizontal } from '@/ui/icons';
import { Panel } from '@/ui/panel';
import { SliderRow } from '@/ui/slider-row';
import { SourceButton } from './source-button';

function FillPanel(panel: OpenPanelProps) {
  const { fillSettings } = useEditor();
  const { tolerance, gapPx, growthPx } = useStore(fillSettings);
  return (
    <Panel {...panel} title="Fill settings">
      <View>
        <SliderRow
          label="Close gaps"
          unit=" px"
          max={FILL_LIMITS.gapPx}
          // A gap is closed from both of its sides, a whole pixel at a time.
          step={2}
          value={gapPx}
          onChange={(value) => fillSettings.setState({ gapPx: value })}
        />
        <SliderRow
          label="Grow under line"
          unit=" px"
          max={FILL_LIMITS.growthPx}
          step={1}
          value={growthPx}
          onChange={(value) => fillSettings.setState({ growthPx: value })}
        />
        <SliderRow
          label="Tolerance"
          unit="%"
          max={100}
          step={1}
          value={Math.round(100 * tolerance)}
          onChange={(percent) => fillSettings.setState({ tolerance: percent / 100 })}
        />
      </View>
    </Panel>
  );
}

export function FillOptions() {
  return (
    <>
      <SourceButton />
      <PanelButton label="Fill settings" icon={SlidersHorizontal} panel={FillPanel} />
    </>
  );
}
