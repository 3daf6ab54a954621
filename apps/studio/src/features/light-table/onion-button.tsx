import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { PanelButton } from '@/features/editor/panel-button';
import { useCommand } from '@/features/editor/shortcuts';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Blend, ChevronDown } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import { colors, sizes } from '@/ui/tokens';
import { ONION_PANEL_LABEL, OnionPanel } from './onion-panel';

/** A phone's top bar has room only for the toggle, so there the panel opens from the light table's controls. */
export function OnionButton() {
  const enabled = useStore(useEditor().lightTable.onion.state, (settings) => settings.enabled);
  const isPhone = useLayoutClass() === 'phone';
  return (
    <>
      <IconButton
        {...useCommand('Onion skin')}
        icon={Blend}
        selected={enabled}
        tint={enabled ? colors.accent : undefined}
      />
      {!isPhone && (
        <PanelButton label={ONION_PANEL_LABEL} panel={OnionPanel}>
          <Icon icon={ChevronDown} size={sizes.smallIcon} color={colors.icon} />
        </PanelButton>
      )}
    </>
  );
}
