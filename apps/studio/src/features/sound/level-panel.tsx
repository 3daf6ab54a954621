import type { SoundTrack } from '@pegbar/editor';
import { LIMITS } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { Panel } from '@/ui/panel';
import { SliderRow } from '@/ui/slider-row';
import { useLiveChange } from './use-live-change';

export function LevelPanel({ track, ...panel }: OpenPanelProps & { track: SoundTrack }) {
  const { sound } = useEditor();
  const level = useLiveChange(() => sound.adjustLevel(track));
  return (
    <Panel title={track.name} {...panel}>
      <SliderRow
        label="Level"
        unit="%"
        max={100 * LIMITS.soundLevel}
        step={5}
        value={100 * track.level}
        onChange={(percent) => level.show(percent / 100)}
        onCommit={level.commit}
      />
    </Panel>
  );
}
