import { PanelButton } from '@/features/editor/panel-button';
import { Layers } from '@/ui/icons';
import { LayersPanel } from './layers-panel';

export function LayersButton() {
  return <PanelButton label="Layers" icon={Layers} panel={LayersPanel} />;
}
