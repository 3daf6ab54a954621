import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

export const FRAME_WIDTH = 21;
export const ROW_HEIGHT = 48;

/** The part of the frames that is in sight, in points. */
export interface TimelineView {
  readonly scrollX: number;
  readonly width: number;
}

export const TimelineViewContext = createContext<StoreApi<TimelineView> | undefined>(undefined);

export function useTimelineView<Part>(select: (view: TimelineView) => Part): Part {
  const view = use(TimelineViewContext);
  if (!view) throw new Error('This belongs in the timeline.');
  return useStore(view, select);
}

export const leftOfFrame = (frame: number) => (frame - 1) * FRAME_WIDTH;
export const frameAt = (x: number) => Math.floor(x / FRAME_WIDTH) + 1;

const FRAMES_IN_A_STRETCH = 12;

/** The frames in sight, with a margin. It changes in steps, so that scrolling seldom renders a row again. */
export function useFramesInSight(): { first: number; last: number } {
  const stretchAt = (x: number) => Math.floor(frameAt(x) / FRAMES_IN_A_STRETCH);
  const first = useTimelineView(({ scrollX }) => Math.max(1, (stretchAt(scrollX) - 1) * FRAMES_IN_A_STRETCH));
  const last = useTimelineView(
    ({ scrollX, width }) => (stretchAt(scrollX + width) + 2) * FRAMES_IN_A_STRETCH,
  );
  return { first, last };
}

/** Points a frame. It follows the zoom. */
export const useFrameWidth = (): number => FRAME_WIDTH;

/** From a frame to the x of its left edge inside the tracks' container. */
export const useLeftOfFrame = (): ((frame: number) => number) => leftOfFrame;
