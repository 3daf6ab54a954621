import { useEffect } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { PanelButton } from '@/features/editor/panel-button';
import { useResource } from '@/features/server-data/resource';
import { onReconnect } from '@/platform/reconnect';
import { SlidersHorizontal } from '@/ui/icons';
import { BrushPanel } from './brush-panel';
import { PRESETS_PATH } from './presets';
import { TIPS_PATH } from './tip-chooser';

export function BrushButton() {
  const { resume } = useEditor().brushes;
  // The user may have been at another device since.
  useEffect(() => {
    void resume();
    return onReconnect(() => void resume());
  }, [resume]);
  // Fetched with the shot, so that they are on the device if the connection goes before the panel opens.
  useResource(PRESETS_PATH);
  useResource(TIPS_PATH);
  return <PanelButton label="Brush settings" icon={SlidersHorizontal} panel={BrushPanel} />;
}
