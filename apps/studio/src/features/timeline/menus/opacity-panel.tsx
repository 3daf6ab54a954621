import { findSequence } from '@pegbar/model';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { Panel } from '@/ui/panel';
import { SliderRow } from '@/ui/slider-row';

export function OpacityPanel({ sequenceId, ...panel }: OpenPanelProps & { sequenceId: string }) {
  const { timeline, previews } = useEditor();
  const sequence = useStore(previews.state, ({ content }) => findSequence(content, sequenceId));
  useEffect(() => timeline.endOpacityPreview, [timeline]);
  if (!sequence) return null;
  return (
    <Panel {...panel} title={sequence.name}>
      <SliderRow
        label="Opacity"
        unit="%"
        max={100}
        step={1}
        value={Math.round(sequence.opacity * 100)}
        onChange={(percent) => timeline.previewOpacity(sequenceId, percent / 100)}
        onCommit={(percent) => timeline.updateSequence(sequenceId, { opacity: percent / 100 })}
      />
    </Panel>
  );
}
