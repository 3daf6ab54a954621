import type { Point } from '@pegbar/render';
import type { History } from '../editing/history.ts';
import type { EmitGesture, Gesture } from '../gestures/index.ts';
import type { AnimateTool } from '../motion/animate-tool.ts';
import type { MoveTool, Pinch } from '../move/move-tool.ts';
import type { Mover } from '../move/mover.ts';
import type { Preferences } from '../preferences.ts';
import type { View } from '../screen/view.ts';
import type { Playback } from '../timeline/playback.ts';
import type { BrushOutline } from './brush-outline.ts';
import type { ToolMode, ToolName } from './tool-mode.ts';
import type { Drag, DragStart, Tool } from './tool.ts';

interface GestureTargets {
  readonly tools: Record<ToolName, Tool> & { readonly move: MoveTool; readonly animate: AnimateTool };
  readonly toolMode: ToolMode;
  readonly mover: Mover;
  readonly view: View;
  readonly history: History;
  readonly playback: Playback;
  readonly outline: BrushOutline;
  readonly preferences: Preferences;
  readonly lightTable: { beginDrag(first: DragStart): Drag | undefined; beginPinch(): Pinch | undefined };
  readonly across: { beginDrag(first: DragStart): Drag | undefined };
  readonly openClipboardMenu: (at: Point) => void;
}

const TOOL_FOR_PURPOSE = { tool: undefined, erase: 'eraser', sample: 'eyedropper' } as const;

/** Hands each gesture to the part of the editor that it is meant for. */
export function routeGestures(targets: GestureTargets): EmitGesture {
  const { tools, toolMode, mover, view, history, playback, outline, preferences, lightTable, across } =
    targets;
  let drag: Drag | undefined;
  let pinch: Pinch | undefined;

  function beginDrag({ purpose, kind, shift, sample }: Extract<Gesture, { type: 'dragStart' }>): Drag {
    const interrupted = playback.direction;
    playback.pause();
    outline.moveTo(undefined);
    const first = { ...view.sampleOnCanvas(sample), kind, shift };
    // A finger that may not paint may still move things.
    const isMoving = (toolMode.tool === 'move' || toolMode.tool === 'animate') && kind === 'touch';
    const tool = (isMoving ? undefined : TOOL_FOR_PURPOSE[purpose]) ?? toolMode.tool;
    const onHandle = interrupted
      ? undefined
      : (lightTable.beginDrag(first) ??
        (purpose === 'sample' && kind !== 'touch' ? undefined : across.beginDrag(first)) ??
        tools.move.beginOnHandle(first));
    const isNextAction = !onHandle && tool !== 'move';
    // A finger may yet turn out to be the first of a pinch.
    if (isNextAction && kind !== 'touch') mover.settle();
    const takesArea = !onHandle && tool === 'animate';
    const started = onHandle ?? tools[tool].begin(takesArea ? { ...first, ...sample } : first);
    return {
      move: (samples) => started.move(takesArea ? samples : samples.map((each) => view.sampleOnCanvas(each))),
      end(timeMs) {
        if (isNextAction) mover.settle();
        started.end(timeMs);
        if (kind === 'pen' && !preferences.getState().hasUsedPen) preferences.setState({ hasUsedPen: true });
      },
      cancel() {
        started.cancel();
        // A pinch does not stop the film.
        if (interrupted) playback.play(interrupted);
      },
    };
  }

  const pinchMovesArtwork = () =>
    !playback.direction &&
    (toolMode.tool === 'move' || (toolMode.tool === 'shape' && mover.box !== undefined));

  const beginPinch = () =>
    lightTable.beginPinch() ?? (pinchMovesArtwork() ? tools.move.beginPinch() : tools.animate.beginPinch());

  return (gesture) => {
    switch (gesture.type) {
      case 'dragStart':
        drag = beginDrag(gesture);
        break;
      case 'dragMove':
        drag?.move(gesture.samples);
        break;
      case 'dragEnd':
        drag?.end(gesture.timeMs);
        drag = undefined;
        break;
      case 'dragCancel':
        drag?.cancel();
        drag = undefined;
        break;
      case 'transformStart':
        pinch = gesture.source === 'twoFingers' ? beginPinch() : undefined;
        break;
      case 'transformChange':
        (pinch ?? view).change(gesture.change);
        break;
      case 'transformEnd':
        pinch?.end();
        pinch = undefined;
        break;
      case 'resetView':
        view.reset();
        break;
      case 'undo':
      case 'redo':
        history[gesture.type]();
        break;
      case 'clipboardMenu':
        targets.openClipboardMenu(gesture.at);
        break;
      case 'hover':
        outline.moveTo(gesture.at);
    }
  };
}
