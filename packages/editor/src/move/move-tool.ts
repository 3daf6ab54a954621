import { IDENTITY, type Transform } from '@pegbar/model';
import { compose, invert } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import type { Screen } from '../screen/screen.ts';
import type { View } from '../screen/view.ts';
import type { Playback } from '../timeline/playback.ts';
import { refusedDrag, type Drag, type DragStart, type Tool } from '../tools/tool.ts';
import { drawHandles } from './draw-handles.ts';
import { changeByDrag, handlesOf, nearestHandle, REACH, type Handle } from './handles.ts';
import type { Mover } from './mover.ts';

interface MoveParts extends Pick<Editing, 'graphics' | 'notify'> {
  readonly mover: Mover;
  readonly screen: Screen;
  readonly view: View;
  readonly playback: Playback;
}

/** Two fingers on the artwork. Changes are in the area's points. */
export interface Pinch {
  change(by: Transform): void;
  end(): void;
}

export interface MoveTool extends Tool {
  /** A drag of one of the handles, which works whatever the tool. Undefined if it starts on none. */
  beginOnHandle(start: DragStart): Drag | undefined;
  /** Undefined if there is nothing to move. */
  beginPinch(): Pinch | undefined;
}

export function moveTool({ graphics, notify, mover, screen, view, playback }: MoveParts): MoveTool {
  screen.addOverlay((canvas) => {
    const box = playback.direction ? undefined : mover.box;
    if (!box) return;
    const { corners, handles } = handlesOf(box, view.transform, view.room);
    drawHandles(graphics.skia, canvas, corners, handles);
  });
  playback.state.subscribe(screen.redraw);

  function drag(from: DragStart, handle?: Handle): Drag {
    const { box } = mover;
    const adjustment = mover.adjust();
    if (typeof adjustment === 'string') return refusedDrag(() => notify(adjustment));
    let change = IDENTITY;
    return {
      move(samples) {
        change = changeByDrag(box!, handle, from, samples.at(-1)!, from.shift);
        adjustment.show(change);
      },
      end: () => adjustment.commit(change),
      cancel: () => adjustment.cancel(),
    };
  }

  return {
    begin: drag,
    beginOnHandle(start) {
      const { box } = mover;
      const handle =
        box &&
        nearestHandle(
          handlesOf(box, view.transform, view.room).handles,
          view.toArea(start),
          REACH[start.kind],
        );
      return handle && drag(start, handle);
    },
    beginPinch() {
      const adjustment = mover.adjust();
      if (typeof adjustment === 'string') return undefined;
      const toArea = view.transform;
      let total = IDENTITY;
      const onCanvas = () => compose(invert(toArea), compose(total, toArea));
      return {
        change(by) {
          total = compose(by, total);
          adjustment.show(onCanvas());
        },
        end: () => adjustment.commit(onCanvas()),
      };
    },
  };
}
