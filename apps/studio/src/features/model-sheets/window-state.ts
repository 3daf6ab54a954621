import type { Point, Rect, Size } from '@pegbar/render';
import { create } from 'zustand';

const SMALLEST = { width: 264, height: 220 };
const USUAL = { width: 340, height: 320 };
const MARGIN = 12;
/** In an editor this wide, the flip strip stands at the side. */
const STRIP = { fromWidth: 600, room: 64 };

interface WindowState {
  readonly isOpen: boolean;
  /** In the editor's points, once it has been moved or resized. */
  readonly frame?: Rect;
  readonly sheetId?: string;
}

/** The window stays as it is from shot to shot, until the app closes. */
export const useSheetWindow = create<WindowState>(() => ({ isOpen: false }));

export const toggleSheetWindow = () => useSheetWindow.setState(({ isOpen }) => ({ isOpen: !isOpen }));

const within = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** Wholly within the room, which may have shrunk since. It starts at the top, away from the width slider. */
export function frameOn(room: Size, railSide: 'left' | 'right', wanted: Rect | undefined): Rect {
  const size = wanted ?? {
    width: Math.min(USUAL.width, 0.7 * room.width),
    height: Math.min(USUAL.height, 0.36 * room.height),
  };
  const width = within(size.width, SMALLEST.width, room.width);
  const height = within(size.height, SMALLEST.height, room.height);
  const inset = room.width >= STRIP.fromWidth ? STRIP.room : MARGIN;
  const { x, y } = wanted ?? { x: railSide === 'left' ? room.width - width - inset : inset, y: MARGIN };
  return { x: within(x, 0, room.width - width), y: within(y, 0, room.height - height), width, height };
}

export const moved = (frame: Rect, by: Point): Rect => ({ ...frame, x: frame.x + by.x, y: frame.y + by.y });

/** By its lower right corner, so the opposite one stays. */
export function resized(frame: Rect, by: Point, room: Size): Rect {
  return {
    ...frame,
    width: within(frame.width + by.x, SMALLEST.width, room.width - frame.x),
    height: within(frame.height + by.y, SMALLEST.height, room.height - frame.y),
  };
}
