import type { StrokeSample } from '@pegbar/paint';
import type { History } from '../editing/history.ts';
import type { EmitGesture, PointerSample } from '../gestures/index.ts';
import type { View } from '../screen/view.ts';
import type { Direction, Playback } from '../timeline/playback.ts';
import type { BrushOutline } from './brush-outline.ts';
import type { ToolMode, ToolName } from './tool-mode.ts';
import type { Drag, Tool } from './tool.ts';

interface GestureTargets {
  readonly tools: Record<ToolName, Tool>;
  readonly toolMode: ToolMode;
  readonly view: View;
  readonly history: History;
  readonly playback: Playback;
  readonly outline: BrushOutline;
}

/** Hands each gesture to the part of the editor that it is meant for. */
export function routeGestures({
  tools,
  toolMode,
  view,
  history,
  playback,
  outline,
}: GestureTargets): EmitGesture {
  let drag: Drag | undefined;
  let interrupted: Direction | undefined;
  const onCanvas = (sample: PointerSample): StrokeSample => ({ ...sample, ...view.toCanvas(sample) });

  return (gesture) => {
    switch (gesture.type) {
      case 'dragStart':
        interrupted = playback.direction;
        playback.pause();
        outline.moveTo(undefined);
        drag = tools[gesture.purpose === 'erase' ? 'eraser' : toolMode.tool].begin(onCanvas(gesture.sample));
        break;
      case 'dragMove':
        drag?.move(gesture.samples.map(onCanvas));
        break;
      case 'dragEnd':
        drag?.end();
        drag = undefined;
        break;
      case 'dragCancel':
        drag?.cancel();
        drag = undefined;
        // It was the first finger of a pinch, which does not stop the film.
        if (interrupted) playback.play(interrupted);
        break;
      case 'transformChange':
        view.change(gesture.change);
        break;
      case 'resetView':
        view.reset();
        break;
      case 'undo':
      case 'redo':
        history[gesture.type]();
        break;
      case 'hover':
        outline.moveTo(gesture.at);
        break;
      case 'transformStart':
      case 'transformEnd':
      case 'clipboardMenu':
    }
  };
}
