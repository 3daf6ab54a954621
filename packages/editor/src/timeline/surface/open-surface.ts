import type { Point } from '@pegbar/render';
import { createStore } from 'zustand/vanilla';
import type { GestureRecogniser } from '../../gestures/index.ts';
import { timelineDrags, type Carried, type DragParts } from './drags.ts';
import { hitTest, type Hit } from './hit-test.ts';
import type { EdgeScrollSpeed } from './motions.ts';
import { recogniseTimeline } from './recognise.ts';
import type { Landing, Target } from './target.ts';

export type MenuSubject =
  | { readonly of: 'ruler'; readonly frame: number }
  | { readonly of: 'sequence'; readonly sequenceId: string }
  | { readonly of: 'drawing'; readonly drawingId: string };

export type TimelineSurface = ReturnType<typeof openTimelineSurface>;

/** The names, ruler and tracks as one surface: it takes pointers, and says what to show for them. */
export function openTimelineSurface(
  editor: DragParts & { readonly input: GestureRecogniser },
  edgeScrollSpeed: EdgeScrollSpeed,
) {
  const { timeline, cursor, previews, playback, input } = editor;
  const { viewport, selection } = timeline;
  const dragged = createStore<{ readonly carried: Carried | undefined }>(() => ({ carried: undefined }));
  const menu = createStore<{ open: { subject: MenuSubject; at: Point } | undefined }>(() => ({
    open: undefined,
  }));
  const drags = timelineDrags(editor, dragged);
  const openMenu = (subject: MenuSubject, at: Point) => menu.setState({ open: { subject, at } });
  const closeMenu = () => menu.setState({ open: undefined });

  function hitAt(at: Point, isMouse: boolean): Hit {
    const range = playback.state.getState().range && playback.loop;
    const currentDrawingId = cursor.current.drawing?.id;
    return hitTest({ viewport, content: previews.content, range, currentDrawingId }, at, isMouse);
  }

  function tapTrack(
    { sequence, frame, index }: Extract<Hit, { on: 'track' }>,
    { kind, shift, mod }: Landing,
  ): void {
    const id = index === undefined ? undefined : sequence.drawings[index]!.id;
    const { selectedDrawings, sequence: current } = cursor.current;
    const isSelecting = selectedDrawings.length > 0 && current?.id === sequence.id;
    playback.pause();
    if (id !== undefined && shift) selection.extendTo(id);
    else if (id !== undefined && mod) selection.toggle(id);
    else if (id !== undefined && isSelecting && (kind !== 'mouse' || selection.isPicking()))
      selection.pick(id);
    else if (!selectedDrawings.some((drawing) => drawing.id === id)) selection.clear();
    timeline.seek(frame, sequence.id);
  }

  function targetAt(at: Landing): Target {
    const hit = hitAt(at, at.kind === 'mouse');
    if (hit.on === 'nothing') return {};
    if (hit.on === 'ruler') {
      const { frame, rangeEnd } = hit;
      return {
        isRuler: true,
        tap: () => timeline.seek(frame),
        openMenu: () => openMenu({ of: 'ruler', frame }, at),
        slide: rangeEnd ? () => drags.rangeEnd(rangeEnd, at) : drags.scrub,
      };
    }

    const { sequence } = hit;
    const openSequenceMenu = () => openMenu({ of: 'sequence', sequenceId: sequence.id }, at);
    if (hit.on === 'name') {
      const isCurrent = cursor.current.sequence?.id === sequence.id;
      return {
        tap: isCurrent ? openSequenceMenu : () => cursor.seek(cursor.current.frame, sequence.id),
        openMenu: openSequenceMenu,
        carry: () => drags.sequence(sequence, at),
      };
    }

    const { edgeOf } = hit;
    const slide =
      edgeOf === undefined || sequence.locked ? undefined : () => drags.edge(sequence, edgeOf, at);
    if (hit.on === 'append')
      return { tap: () => timeline.addDrawing(sequence.id), openMenu: openSequenceMenu, slide };
    const drawing = hit.index === undefined ? undefined : sequence.drawings[hit.index];
    return {
      tap: () => tapTrack(hit, at),
      openMenu: drawing ? () => openMenu({ of: 'drawing', drawingId: drawing.id }, at) : openSequenceMenu,
      slide,
      carry: drawing && (() => drags.drawings(drawing)),
    };
  }

  const { clock } = viewport;
  return {
    dragged,
    menu,
    openMenu,
    closeMenu,
    ...recogniseTimeline({
      clock,
      viewport,
      targetAt,
      closeMenu,
      edgeScrollSpeed,
      ignoresTouch: input.ignoresTouch,
    }),
    /** Whether a mouse there would take hold of an edge. */
    isOnEdge(at: Point): boolean {
      const hit = hitAt(at, true);
      if (hit.on === 'ruler') return hit.rangeEnd !== undefined;
      return 'edgeOf' in hit && hit.edgeOf !== undefined && !hit.sequence.locked;
    },
  };
}
