import { PanelButton } from '@/features/editor/panel-button';
import { AcrossPanel } from './across-panel';

/** Work on layers and artwork across the selected drawings. No icon says that, so it has words. */
export function AcrossButton() {
  return <PanelButton label="Edit all" panel={AcrossPanel} />;
}
