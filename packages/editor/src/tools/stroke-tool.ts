import type { StrokeEngine } from '@pegbar/paint';
import { rectOfSize } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { layInk } from '../editing/lay-ink.ts';
import { paintTarget } from '../editing/paint-target.ts';
import { refusedDrag, type Tool } from './tool.ts';
import type { StrokeToolName, ToolSettings } from './tool-settings.ts';

/** The brush and the eraser. */
export function strokeTool(
  name: StrokeToolName,
  editing: Editing,
  strokes: StrokeEngine,
  settings: ToolSettings,
): Tool {
  return {
    begin(first) {
      const target = paintTarget(editing);
      if (typeof target === 'string') return refusedDrag(() => editing.notify(target));
      const { color, [name]: brush } = settings.state.getState();
      const style =
        name === 'eraser'
          ? ({ mode: 'erase', color: { hex: '#000000', alpha: 1 } } as const)
          : ({ mode: target.layer.alphaLocked ? 'alphaLocked' : 'paint', color } as const);
      const seed = Math.floor(editing.random() * 2 ** 32);
      const stroke = strokes.begin({ ...style, brush, seed }, rectOfSize(editing.canvasSize));
      stroke.add([first]);
      const wet = layInk(editing, target, stroke);
      return {
        move(samples) {
          stroke.add(samples);
          wet.redraw();
        },
        end() {
          stroke.end();
          wet.commit(() => stroke.dispose());
        },
        cancel() {
          wet.discard();
          stroke.dispose();
        },
      };
    },
  };
}
