import { useState } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { chooseImages, readImageFile } from '@/features/image-import/pick-image';
import { refreshResources } from '@/features/server-data/query-client';
import { errorMessage } from '@/ui/error-message';
import { showToast } from '@/ui/toast';
import { useSheetWindow } from './window-state';

/** Asks for images, and adds each to the film. The last one is then shown. */
export function useAddSheets() {
  const { modelSheets } = useEditor();
  const [isAdding, setAdding] = useState(false);

  async function add(): Promise<void> {
    const sources = await chooseImages('several');
    setAdding(true);
    for (const source of sources) {
      try {
        const { id } = await modelSheets.add(await readImageFile(source));
        await refreshResources();
        useSheetWindow.setState({ sheetId: id });
      } catch (error) {
        showToast(`“${source.name}” was not added. ${errorMessage(error)}`, { error: true });
      }
    }
    setAdding(false);
  }

  return { isAdding, add: () => void add() };
}
