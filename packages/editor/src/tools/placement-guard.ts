import { cameraAt, placementAt } from '@pegbar/model';
import { scaleOf } from '@pegbar/render';
import type { Editing } from '../editing/editing.ts';
import { paintTarget } from '../editing/paint-target.ts';
import type { View } from '../screen/view.ts';
import { refusedDrag, type Tool } from './tool.ts';

/** Points to a pixel. Below this, a flick of the pen would be thousands of pixels long, and too thin to see. */
const LEAST_SCALE = 0.02;
const LEAST_OPACITY = 0.05;

const TOO_SMALL =
  'This sequence is too small here to paint on. Zoom in, or go to a frame where it is larger.';
const FADED = 'Keys fade this frame out, so your paint does not show. Show the whole stage to see it.';

/** For a tool that paints. Keys can shrink or fade a sequence until the artist cannot see what they do to it. */
export function mindingPlacement(editing: Editing, view: View, tool: Tool): Tool {
  const { previews, cursor, canvasSize, notify } = editing;

  function isFadedOut(): boolean {
    const [{ content }, { sequence = {}, frame }] = [previews, cursor.current];
    const own = placementAt(content, sequence, frame, canvasSize);
    return !view.showsStage && own.opacity * cameraAt(content, frame, canvasSize).opacity < LEAST_OPACITY;
  }

  return {
    begin(first) {
      if (scaleOf(view.transform) < LEAST_SCALE) return refusedDrag(() => notify(TOO_SMALL));
      if (!isFadedOut() || typeof paintTarget(editing) === 'string') return tool.begin(first);
      const drag = tool.begin(first);
      return {
        ...drag,
        end(timeMs) {
          drag.end(timeMs);
          notify(FADED);
        },
      };
    },
  };
}
