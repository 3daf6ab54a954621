import { useEffect } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { useLayoutClass } from '@/ui/layout-class';
import { space } from '@/ui/tokens';

export const PANEL_WIDTH = 340;
/** Narrower than this, the canvas is better left partly covered. */
const LEAST_CANVAS_WIDTH = 520;

/** A note is read with its frame in sight, so the canvas makes way: above a phone's sheet, and beside a popover. */
export function useCanvasBesidePanel(): void {
  const { view } = useEditor();
  const isPhone = useLayoutClass() === 'phone';
  useEffect(() => {
    let whole = view.room;
    let rest: typeof whole | undefined;
    // The stage sets the whole room again whenever its size changes.
    function makeWay(): void {
      if (view.room === rest) return;
      whole = view.room;
      const width = whole.width - PANEL_WIDTH - space.lg;
      if (isPhone) rest = { ...whole, height: whole.height / 2 };
      else rest = width < LEAST_CANVAS_WIDTH ? whole : { ...whole, width };
      view.setRoom(rest);
    }
    makeWay();
    const unsubscribe = view.state.subscribe(makeWay);
    return () => {
      unsubscribe();
      if (view.room === rest) view.setRoom(whole);
    };
  }, [view, isPhone]);
}
