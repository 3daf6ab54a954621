import { shotLength } from '@pegbar/model';
import { useEditor } from '@/features/editor/editor-context';
import type { MenuItem } from '@/ui/menu';
import { exportItem, openExport } from './subject';

export function useEditorExportItem(): MenuItem {
  const { replica, cursor, playback, queue } = useEditor();
  return exportItem(() => {
    playback.pause();
    // Behind the edits that are still waiting for an image, so that they are part of the export.
    queue.add(() => {
      const { shot, content } = replica.state.getState();
      const { frame, drawing } = cursor.state.getState();
      openExport({
        name: shot.name,
        filmId: shot.filmId,
        shot: { id: shot.id, frameCount: shotLength(content) },
        place: { frame, range: playback.state.getState().range, drawingId: drawing?.id },
      });
    });
  });
}
