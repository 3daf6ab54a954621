import type { Editor } from '@pegbar/editor';
import { useEditor } from '@/features/editor/editor-context';
import { useHardwareKeys } from '@/platform/hardware-keys';

function actionFor({ timeline, cursor }: Editor, combo: string): (() => void) | undefined {
  if (cursor.current.selectedDrawings.length === 0) return undefined;
  const copy = () => timeline.copyDrawings(timeline.selection.idsAtHand());
  const remove = () => timeline.deleteDrawing(timeline.selection.idsAtHand());
  const actions: Record<string, () => void> = {
    'mod+c': copy,
    'mod+x': () => (copy(), remove()),
    delete: remove,
    backspace: remove,
    escape: timeline.selection.clear,
    'mod+d': timeline.selection.clear,
  };
  return actions[combo];
}

/**
 * While drawings are selected, the keys that copy, clear and deselect pixels act on them instead.
 * A child listens before its parent, so these come ahead of the editor's own shortcuts.
 */
export function useSelectionKeys(): void {
  const editor = useEditor();
  useHardwareKeys(({ combo, down }) => {
    const action = down ? actionFor(editor, combo) : undefined;
    action?.();
    return action !== undefined;
  });
}
