import type { Rect } from '@pegbar/render';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { RAIL_ROOM } from '@/features/canvas/width-rail';
import { useEditor } from '@/features/editor/editor-context';
import { useLayoutClass } from '@/ui/layout-class';
import { space } from '@/ui/tokens';

export const PANEL_WIDTH = 340;

/** Above a phone's sheet, and below or beside a popover. */
function roomLeftOf(whole: Rect, isPhone: boolean, windowWidth: number): Rect {
  const height = whole.height / 2;
  if (isPhone) return { ...whole, height };
  if (whole.height > whole.width) return { ...whole, y: whole.y + height, height };
  const x = Math.min(whole.x, RAIL_ROOM);
  return { ...whole, x, width: windowWidth - RAIL_ROOM - PANEL_WIDTH - space.lg - x };
}

/** A note is read with its frame in sight, so the canvas makes way for the panel. */
export function useCanvasBesidePanel(): void {
  const { view } = useEditor();
  const isPhone = useLayoutClass() === 'phone';
  const { width } = useWindowDimensions();
  useEffect(() => {
    let whole = view.room;
    let rest: Rect | undefined;
    // The stage sets the whole room again whenever its size changes.
    function makeWay(): void {
      if (view.room === rest) return;
      whole = view.room;
      rest = roomLeftOf(whole, isPhone, width);
      view.setRoom(rest);
    }
    makeWay();
    const unsubscribe = view.state.subscribe(makeWay);
    return () => {
      unsubscribe();
      if (view.room === rest) view.setRoom(whole);
    };
  }, [view, isPhone, width]);
}
