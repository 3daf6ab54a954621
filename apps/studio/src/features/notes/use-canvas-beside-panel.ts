import type { Rect, Size } from '@pegbar/render';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { RAIL_ROOM } from '@/features/canvas/width-rail';
import { useEditor } from '@/features/editor/editor-context';
import { useLayoutClass } from '@/ui/layout-class';
import { space } from '@/ui/tokens';

export const PANEL_WIDTH = 340;
/** What the popover takes from the window's right. */
export const PANEL_ROOM = RAIL_ROOM + PANEL_WIDTH + space.lg;

/** Above a phone's sheet, and below or beside a popover. */
function roomLeftOf(whole: Rect, isPhone: boolean, window: Size): Rect {
  if (isPhone) return { ...whole, height: Math.min(whole.height, window.height / 3) };
  const height = whole.height / 2;
  if (whole.height > whole.width) return { ...whole, y: whole.y + height, height };
  const x = Math.min(whole.x, RAIL_ROOM);
  return { ...whole, x, width: window.width - PANEL_ROOM - x };
}

/** A note is read with its frame in sight, so the canvas makes way for the panel. */
export function useCanvasBesidePanel(): void {
  const { view } = useEditor();
  const isPhone = useLayoutClass() === 'phone';
  const { width, height } = useWindowDimensions();
  useEffect(() => {
    let whole = view.room;
    let rest: Rect | undefined;
    // The stage sets the whole room again whenever its size changes.
    function makeWay(): void {
      if (view.room === rest) return;
      whole = view.room;
      rest = roomLeftOf(whole, isPhone, { width, height });
      view.setRoom(rest);
    }
    makeWay();
    const unsubscribe = view.state.subscribe(makeWay);
    return () => {
      unsubscribe();
      if (view.room === rest) view.setRoom(whole);
    };
  }, [view, isPhone, width, height]);
}
