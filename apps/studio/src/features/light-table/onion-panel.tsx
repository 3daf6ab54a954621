import { View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { Panel } from '@/ui/panel';
import { SwitchRow } from '@/ui/switch-row';
import { OnionSide } from './onion-side';

export const ONION_PANEL_LABEL = 'Onion skin settings';

export function OnionPanel(props: OpenPanelProps) {
  const { onion } = useEditor().lightTable;
  const enabled = useStore(onion.state, (settings) => settings.enabled);
  return (
    <Panel {...props} title="Onion skin">
      <View>
        <SwitchRow label="Show skins" value={enabled} onChange={(on) => onion.setEnabled(on)} />
        <OnionSide side="before" />
        <OnionSide side="after" />
      </View>
    </Panel>
  );
}
