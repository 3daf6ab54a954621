import { PanelButton } from '@/features/editor/panel-button';
import { Layers2 } from '@/ui/icons';
import { AcrossPanel } from './across-panel';

/** Work on layers and artwork across the selected drawings. */
export function AcrossButton() {
  return <PanelButton label="Edit all" icon={Layers2} panel={AcrossPanel} />;
}
