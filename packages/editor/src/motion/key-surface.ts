import { keysOf, type Track } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { WheelInput } from '../gestures/index.ts';
import { REACH } from '../move/handles.ts';
import type { Editor } from '../open-editor.ts';
import type { EdgeScrollSpeed } from '../timeline/surface/motions.ts';
import { recogniseTimeline } from '../timeline/surface/recognise.ts';
import type { Drag, Landing, Target } from '../timeline/surface/target.ts';
import { RULER_HEIGHT } from '../timeline/surface/viewport.ts';
import type { KeyPlace } from './key-edits.ts';

export const KEY_ROW_HEIGHT = 44;

export type KeySurface = ReturnType<typeof openKeySurface>;

/** A row of keys in the timeline. It scrolls and zooms with the drawings above it. */
export function openKeySurface(
  { motion, timeline: { viewport }, previews, cursor, input }: Editor,
  track: Track,
  edgeScrollSpeed: EdgeScrollSpeed,
) {
  const menu = createStore<{ open: { place: KeyPlace; at: Point } | undefined }>(() => ({ open: undefined }));
  const closeMenu = () => menu.setState({ open: undefined });

  /** The nearest key within reach, or else the frame itself. On a row's name, it is the playhead's. */
  function placeAt({ x, kind }: Landing): KeyPlace & { readonly isKey: boolean } {
    const { namesWidth, frameWidth } = viewport.current;
    if (x < namesWidth) return { track, frame: cursor.current.frame, isKey: false };
    const distanceTo = (frame: number) => Math.abs(frame - 0.5 - viewport.framesAt(x)) * frameWidth;
    const [nearest] = keysOf(previews.content, track)
      .map(({ frame }) => frame)
      .filter((frame) => distanceTo(frame) <= Math.max(REACH[kind], frameWidth / 2))
      .sort((a, b) => distanceTo(a) - distanceTo(b));
    return { track, frame: nearest ?? Math.floor(viewport.framesAt(x)) + 1, isKey: nearest !== undefined };
  }

  function slide(place: KeyPlace, from: Point): Drag {
    const [grip, retiming] = [viewport.framesAt(from.x) - place.frame, motion.retime(place)];
    return {
      scrolls: ['x'],
      moveTo: ({ x }) => retiming.show(viewport.framesAt(x) - grip),
      end: (how) => (how === 'dropped' ? retiming.commit() : retiming.cancel()),
    };
  }

  function targetAt(at: Landing): Target {
    const place = placeAt(at);
    return {
      tap: () =>
        place.isKey || at.x < viewport.current.namesWidth
          ? motion.animate(track, place.frame)
          : motion.goTo(place),
      openMenu: () => menu.setState({ open: { place, at } }),
      slide:
        place.isKey && motion.reasonNotToChange(place) === undefined ? () => slide(place, at) : undefined,
    };
  }

  const { clock } = viewport;
  const { ignoresTouch } = input;
  const gestures = recogniseTimeline({ clock, viewport, targetAt, closeMenu, edgeScrollSpeed, ignoresTouch });
  return {
    ...gestures,
    menu,
    closeMenu,
    // The sequences' rows are not under the pointer, so any turn of the wheel goes sideways.
    wheel: (turn: WheelInput) => gestures.wheel({ ...turn, y: RULER_HEIGHT, shift: true }),
    isOnEdge: (at: Point) => placeAt({ ...at, kind: 'mouse' }).isKey,
  };
}
