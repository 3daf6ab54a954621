import type { Point, Rect, Size } from '@pegbar/render';
import { create } from 'zustand';

const SMALLEST = { width: 264, height: 180 };
const USUAL = { width: 340, height: 320 };
const MARGIN = 12;
/** On a stage this wide, the flip strip stands at the side. */
const STRIP = { fromStageWidth: 600, room: 64 };

interface WindowState {
  readonly isOpen: boolean;
  /** In the stage's points, once it has been moved or resized. */
  readonly frame?: Rect;
  readonly sheetId?: string;
}

/** The window stays as it is from shot to shot, until the app closes. */
export const useSheetWindow = create<WindowState>(() => ({ isOpen: false }));

export const toggleSheetWindow = () => useSheetWindow.setState(({ isOpen }) => ({ isOpen: !isOpen }));

const within = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** Wholly on the stage, which may have shrunk since. It starts at the top, away from the width slider. */
export function frameOn(stage: Size, railSide: 'left' | 'right', wanted: Rect | undefined): Rect {
  const size = wanted ?? {
    width: Math.min(USUAL.width, 0.7 * stage.width),
    height: Math.min(USUAL.height, stage.height / 2),
  };
  const width = within(size.width, SMALLEST.width, stage.width);
  const height = within(size.height, SMALLEST.height, stage.height);
  const inset = stage.width >= STRIP.fromStageWidth ? STRIP.room : MARGIN;
  const { x, y } = wanted ?? { x: railSide === 'left' ? stage.width - width - inset : inset, y: MARGIN };
  return { x: within(x, 0, stage.width - width), y: within(y, 0, stage.height - height), width, height };
}

export const moved = (frame: Rect, by: Point): Rect => ({ ...frame, x: frame.x + by.x, y: frame.y + by.y });

/** By its lower right corner, so the opposite one stays. */
export function resized(frame: Rect, by: Point, stage: Size): Rect {
  return {
    ...frame,
    width: within(frame.width + by.x, SMALLEST.width, stage.width - frame.x),
    height: within(frame.height + by.y, SMALLEST.height, stage.height - frame.y),
  };
}
