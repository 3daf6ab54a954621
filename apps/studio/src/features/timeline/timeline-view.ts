import { ROW_HEIGHT, type ViewportState } from '@pegbar/editor';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';

export { ROW_HEIGHT };

/** What is rendered changes in steps of this many points, so that scrolling seldom renders a row again. */
const STRETCH = 256;
/** The tracks' container starts at a multiple of this, which keeps every position in it small. */
export const PAGE = 16_384;

export function useViewport<Part>(select: (view: ViewportState) => Part): Part {
  return useStore(useEditor().timeline.viewport.state, select);
}

/** Where the tracks' container starts, in points from the start of the shot. */
export const originOf = ({ scrollX }: ViewportState) => Math.floor(scrollX / PAGE) * PAGE;

/** Points a frame. It follows the zoom. */
export const useFrameWidth = (): number => useViewport(({ frameWidth }) => frameWidth);

/** From a frame to the x of its left edge inside the tracks' container. */
export function useLeftOfFrame(): (frame: number) => number {
  const [frameWidth, origin] = [useFrameWidth(), useViewport(originOf)];
  return useCallback((frame) => (frame - 1) * frameWidth - origin, [frameWidth, origin]);
}

/** The frames in sight, with a margin. */
export function useFramesInSight(): { first: number; last: number } {
  const stretchAt = (x: number) => Math.floor(x / STRETCH) * STRETCH;
  const first = useViewport(({ scrollX, frameWidth }) => Math.floor(stretchAt(scrollX) / frameWidth) + 1);
  const last = useViewport(({ scrollX, width, frameWidth }) =>
    Math.ceil((stretchAt(scrollX) + STRETCH + width) / frameWidth),
  );
  return { first, last };
}

/** The sequences in sight, top first, each with the y of its row. */
export function useRowsInSight() {
  const sequences = useStore(useEditor().previews.state, ({ content }) => content.sequences);
  const first = useViewport(({ scrollY }) => Math.floor(scrollY / ROW_HEIGHT));
  const end = useViewport(({ scrollY, height }) => Math.ceil((scrollY + height) / ROW_HEIGHT));
  return [...sequences]
    .reverse()
    .slice(first, end)
    .map((sequence, i) => ({ sequence, top: (first + i) * ROW_HEIGHT }));
}
