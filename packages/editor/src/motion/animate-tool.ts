import { IDENTITY, LIMITS, type Transform } from '@pegbar/model';
import { about, compose, distanceBetween, invert, transformPoint, type Point } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { drawHandles } from '../move/draw-handles.ts';
import { handlesOf, nearestHandle, REACH, shift, turn, type Handle } from '../move/handles.ts';
import type { Pinch } from '../move/move-tool.ts';
import type { Screen } from '../screen/screen.ts';
import type { Playback } from '../timeline/playback.ts';
import type { ToolMode } from '../tools/tool-mode.ts';
import { refusedDrag, type Drag, type DragStart, type Tool } from '../tools/tool.ts';
import { drawPath } from './draw-path.ts';
import { within } from './key-edits.ts';
import { pivotInArea, poseFollower, rigAtPlayhead, type Rig, type RigParts } from './rig.ts';

/** A press that goes less far, in points, is a tap and sets no key. */
const TAP_TRAVEL = { touch: 6, pen: 3, mouse: 2 };
/** Nearer to the pivot than this, the least move of a corner would scale by any amount. */
const LEAST_ARM = 4;

interface AnimateParts extends RigParts, Pick<Editing, 'graphics' | 'cursor' | 'notify'> {
  readonly screen: Screen;
  readonly playback: Playback;
  readonly toolMode: ToolMode;
}

/** Unlike other tools it takes the area's points, since it moves the very pixels that theirs are counted in. */
export interface AnimateTool extends Tool {
  /** Undefined unless the tool is in use, and may move something. */
  beginPinch(): Pinch | undefined;
}

function changeByHand(pivot: Point, handle: Handle | undefined, from: DragStart, to: Point): Transform {
  if (handle?.role === 'turn') return turn(pivot, from, to, from.shift);
  if (handle?.role !== 'scale') return shift(from, to, from.shift);
  const armTo = (point: Point) => Math.max(LEAST_ARM, distanceBetween(pivot, point));
  const factor = armTo(to) / armTo(from);
  return about(pivot, [factor, 0, 0, factor, 0, 0]);
}

export function animateTool(parts: AnimateParts): AnimateTool {
  const { graphics, canvasSize, cursor, notify, screen, view, playback, toolMode, commands } = parts;
  const isShowing = () => toolMode.tool === 'animate' && !playback.direction;

  /** A key scales evenly, so the sides have no handles. */
  function handlesFor({ box }: Rig) {
    const { corners, handles } = handlesOf(box, IDENTITY, view.room);
    return { corners, handles: handles.filter((each) => each.role !== 'scale' || each.u * each.v !== 0) };
  }

  screen.addOverlay((canvas) => {
    if (!isShowing()) return;
    const rig = rigAtPlayhead(parts);
    drawPath(graphics.skia, canvas, rig, cursor.current.frame);
    if (commands.state.getState().placesPivot || commands.reasonNotToChange(commands.here())) return;
    const { corners, handles } = handlesFor(rig);
    drawHandles(graphics.skia, canvas, corners, handles);
  });
  for (const store of [cursor.state, commands.state]) store.subscribe(() => isShowing() && screen.redraw());
  toolMode.state.subscribe(({ tool }, before) => {
    if (before.tool === 'animate') commands.state.setState({ placesPivot: false });
    if (tool === 'animate' || before.tool === 'animate') screen.redraw();
  });

  function placePivot(sequenceId: string, first: Point): Drag {
    const toSequence = invert(rigAtPlayhead(parts).box.transform);
    const pivot = commands.adjustPivot(sequenceId);
    const offset = (pixels: number, side: number) =>
      within(Math.round(pixels - side / 2) + 0, LIMITS.keyOffsetPx);
    function moveTo(at: Point): void {
      const { x, y } = transformPoint(toSequence, at);
      pivot.show({ x: offset(x, canvasSize.width), y: offset(y, canvasSize.height) });
    }
    moveTo(first);
    return {
      move: (samples) => moveTo(samples.at(-1)!),
      end() {
        pivot.commit();
        commands.state.setState({ placesPivot: false });
      },
      cancel: pivot.cancel,
    };
  }

  /** A key on the path that is nearer than the pivot is now. */
  function frameOfKeyAt(rig: Rig, at: DragStart): number | undefined {
    const distanceTo = (pose: Point) => distanceBetween(pivotInArea(rig, pose), at);
    const [nearest] = [...rig.keys].sort((a, b) => distanceTo(a) - distanceTo(b));
    return nearest && distanceTo(nearest) < Math.min(REACH[at.kind], distanceTo(rig.pose))
      ? nearest.frame
      : undefined;
  }

  function begin(from: DragStart): Drag {
    const place = commands.here();
    const reason = commands.reasonNotToChange(place);
    if (reason !== undefined) return refusedDrag(() => notify(reason));
    if (commands.state.getState().placesPivot && place.track !== null) return placePivot(place.track, from);

    const seen = rigAtPlayhead(parts);
    const handle = nearestHandle(handlesFor(seen).handles, from, REACH[from.kind]);
    const keyFrame = handle ? undefined : frameOfKeyAt(seen, from);
    if (keyFrame !== undefined) cursor.seek(keyFrame);
    const rig = rigAtPlayhead(parts);
    const [follow, adjustment] = [poseFollower(rig), commands.adjust()];
    let hasMoved = false;
    return {
      move(samples) {
        const to = samples.at(-1)!;
        hasMoved ||= distanceBetween(from, to) >= TAP_TRAVEL[from.kind];
        if (hasMoved) adjustment.show(follow(changeByHand(pivotInArea(rig, rig.pose), handle, from, to)));
      },
      end: adjustment.commit,
      cancel() {
        adjustment.cancel();
        cursor.seek(place.frame);
      },
    };
  }

  return {
    begin,
    beginPinch() {
      if (!isShowing() || commands.reasonNotToChange(commands.here()) !== undefined) return undefined;
      const [follow, adjustment] = [poseFollower(rigAtPlayhead(parts)), commands.adjust()];
      let total = IDENTITY;
      return {
        change: (by) => adjustment.show(follow((total = compose(by, total)))),
        end: adjustment.commit,
      };
    },
  };
}
