import type { Editor } from '@pegbar/editor';
import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';
import { useEditor } from '@/features/editor/editor-context';

function stillCursor({ cursor, playback }: Editor) {
  let shown = cursor.current;
  return {
    subscribe: (onChange: () => void) => {
      const stops = [cursor.state.subscribe(onChange), playback.state.subscribe(onChange)];
      return () => stops.forEach((stop) => stop());
    },
    read: () => {
      const now = cursor.current;
      const isSame =
        now.drawing === shown.drawing &&
        now.layer === shown.layer &&
        shallow(now.selectedLayers, shown.selectedLayers);
      if (!isSame && playback.direction === undefined) shown = now;
      return shown;
    },
  };
}

/** The current drawing and its selected layers. They stand still during playback, so that it renders nothing. */
export function useStillCursor(): Pick<Editor['cursor']['current'], 'drawing' | 'layer' | 'selectedLayers'> {
  const editor = useEditor();
  const { subscribe, read } = useMemo(() => stillCursor(editor), [editor]);
  return useSyncExternalStore(subscribe, read);
}
