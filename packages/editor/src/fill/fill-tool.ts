import type { Editing } from '../editing/editing.ts';
import { layInk } from '../editing/lay-ink.ts';
import { paintTarget } from '../editing/paint-target.ts';
import { LAND_TOGETHER_MS } from '../gestures/thresholds.ts';
import type { ToolSettings } from '../tools/tool-settings.ts';
import { refusedDrag, type Tool } from '../tools/tool.ts';
import type { FillSettings } from './fill-settings.ts';
import { fillTrail } from './fill-trail.ts';
import type { FillView } from './start-fill.ts';

/** Fills each region that a tap or a drag touches, as one undo step. */
export function fillTool(
  editing: Editing,
  view: FillView,
  settings: ToolSettings,
  fillSettings: FillSettings,
): Tool {
  const { queue, notify } = editing;
  return {
    begin(first) {
      const target = paintTarget(editing);
      if (typeof target === 'string') return refusedDrag(() => notify(target));
      const { source, ...rules } = fillSettings.getState();
      const style = {
        ...rules,
        color: settings.state.getState().color,
        isAlphaLocked: target.layer.alphaLocked,
        isBlended: target.layer.blendMode !== 'normal',
      };
      const trail = fillTrail(editing, view, target, source, style, first);
      const wet = layInk(editing, target, trail.ink);
      let isWaiting = false;

      function showSoon(): void {
        if (isWaiting) return;
        isWaiting = true;
        queue.add(() => {
          isWaiting = false;
          trail.catchUp();
          wet.redraw();
        }, trail.needs);
      }

      // For a while a finger may be the first of a pinch, which a fill would make stutter.
      const showFromMs = first.kind === 'touch' ? first.timeMs + LAND_TOGETHER_MS : -Infinity;
      if (first.timeMs > showFromMs) showSoon();

      return {
        move(samples) {
          for (const sample of samples) trail.extendTo(sample);
          if (samples.some(({ timeMs }) => timeMs > showFromMs)) showSoon();
        },
        end() {
          queue.add(() => {
            const problem = trail.catchUp();
            if (problem) notify(problem);
          }, trail.needs);
          // Straight after it in the queue, so that nothing can change the layer in between.
          wet.commit(() => trail.dispose());
        },
        cancel() {
          wet.discard();
          trail.dispose();
        },
      };
    },
  };
}
