import { together, type DrawingNode, type FrameRange, type SequenceNode } from '@pegbar/model';
import type { Point } from '@pegbar/render';
import type { StoreApi } from 'zustand/vanilla';
import type { Editing } from '../../editing/editing.ts';
import { holdSteps } from '../ops/drawing-ops.ts';
import { nearestHold } from '../ops/keep-timing.ts';
import type { Playback } from '../playback.ts';
import type { TimelineCommands } from '../timeline-commands.ts';
import { nearestGap, sequenceInRow } from './hit-test.ts';
import type { Drag } from './target.ts';
import { ROW_HEIGHT, RULER_HEIGHT } from './viewport.ts';

/** What is being dragged. Rows count from 0 at the top, and `at` is a point of the timeline. */
export type Carried =
  | { readonly kind: 'edge'; readonly at: Point; readonly holdFrames: number }
  | {
      readonly kind: 'sequence';
      readonly at: Point;
      readonly sequence: SequenceNode;
      readonly gapRow: number;
    }
  | {
      readonly kind: 'drawings';
      readonly at: Point;
      readonly drawing: DrawingNode;
      readonly ids: ReadonlySet<string>;
      /** None while they are held well away from the rows, where letting go changes nothing. */
      readonly drop:
        { readonly row: number; readonly sequence: SequenceNode; readonly index: number } | undefined;
    };

export interface DragParts extends Pick<Editing, 'cursor' | 'previews'> {
  readonly timeline: TimelineCommands;
  readonly playback: Playback;
}

export function timelineDrags(
  { timeline, playback, cursor, previews }: DragParts,
  state: StoreApi<{ readonly carried: Carried | undefined }>,
) {
  const { viewport } = timeline;
  const show = (carried: Carried | undefined) => state.setState({ carried });

  /** A pointer that has left the tracks counts as at their edge. */
  function framesAt(x: number): number {
    const { namesWidth, width } = viewport.current;
    return viewport.framesAt(Math.max(namesWidth, Math.min(x, namesWidth + width - 1)));
  }
  const rowsAt = (y: number) =>
    viewport.rowsAt(Math.max(RULER_HEIGHT, Math.min(y, RULER_HEIGHT + viewport.current.height - 1)));

  return {
    scrub: (): Drag => ({
      scrolls: ['x'],
      moveTo: ({ x }) => timeline.seek(Math.floor(framesAt(x)) + 1),
      end: () => undefined,
    }),

    rangeEnd(end: keyof FrameRange, from: Point): Drag {
      const before = playback.state.getState().range;
      const grip = viewport.framesAt(from.x) - playback.loop[end];
      return {
        scrolls: ['x'],
        moveTo: ({ x }) => timeline.setRangeEnd(end, Math.round(viewport.framesAt(x) - grip)),
        end: (how) => how === 'cancelled' && playback.setRange(before),
      };
    },

    edge(sequence: SequenceNode, index: number, from: Point): Drag {
      const drawing = sequence.drawings[index]!;
      const { keepTiming } = timeline.session.getState();
      const grip = viewport.framesAt(from.x) - drawing.holdFrames;
      let { holdFrames } = drawing;
      playback.pause();
      cursor.showDrawing(drawing.id);
      const preview = previews.show({});
      return {
        scrolls: ['x'],
        moveTo(at) {
          const wanted = nearestHold(sequence.drawings, index, framesAt(at.x) - grip, keepTiming);
          if (wanted !== holdFrames) {
            holdFrames = wanted;
            preview.update({
              op: together(holdSteps({ sequence, ids: new Set([drawing.id]) }, wanted, keepTiming)),
            });
            cursor.showDrawing(drawing.id);
          }
          show({ kind: 'edge', at: { x: at.x, y: from.y }, holdFrames });
        },
        end(how) {
          preview.remove();
          show(undefined);
          if (how === 'dropped') timeline.setHold(drawing.id, holdFrames);
        },
      };
    },

    drawings(drawing: DrawingNode): Drag {
      const ids = new Set(timeline.selection.idsAlongWith(drawing.id));
      let drop: Extract<Carried, { kind: 'drawings' }>['drop'];
      return {
        scrolls: ['x', 'y'],
        moveTo(at) {
          const row = Math.min(Math.floor(rowsAt(at.y)), previews.content.sequences.length - 1);
          const sequence = at.y > -ROW_HEIGHT ? sequenceInRow(previews.content, row) : undefined;
          drop = sequence && { row, sequence, index: nearestGap(sequence, framesAt(at.x)) };
          show({ kind: 'drawings', at, drawing, ids, drop });
        },
        end(how) {
          show(undefined);
          if (how === 'dropped' && drop)
            timeline.moveDrawings([...ids], { sequenceId: drop.sequence.id, index: drop.index });
        },
      };
    },

    sequence(sequence: SequenceNode, from: Point): Drag {
      const row = Math.floor(viewport.rowsAt(from.y));
      let gapRow = row;
      return {
        scrolls: ['y'],
        moveTo(at) {
          gapRow = Math.min(Math.round(rowsAt(at.y)), previews.content.sequences.length);
          show({ kind: 'sequence', at, sequence, gapRow });
        },
        end(how) {
          show(undefined);
          if (how === 'dropped') timeline.moveSequence(sequence.id, gapRow > row ? gapRow - 1 : gapRow);
        },
      };
    },
  };
}
